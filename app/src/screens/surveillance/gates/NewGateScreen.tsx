import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type { KeyedCheckpoint } from '@mining-permits/contract/schemas/gates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DistrictField, FormScreen, TextField } from '../../../components';
import { PlaceField } from '../../../components/form/PlaceField';
import { NEW_GATE_DRAFT, useNewGate } from '../../../hooks/api/useGates';
import { useUser } from '../../../hooks/api/useSession';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigation/params';
import type { Place } from '../../../services/towns/places';
import { GateKey } from './GateKey';

export function NewGateScreen({
  navigation,
}: ScreenProps<'NewGate'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const stateWide = hasRole(user, DIRECTORATE);
  const write = useNewGate();
  const [added, setAdded] = useState<KeyedCheckpoint>();
  const form = useAppForm({
    defaults: {
      name: '',
      district: null as string | null,
      location: null as Place | null,
    },
    draft: NEW_GATE_DRAFT,
  });
  const onPress = form.submit(async ({ name, district, location }) =>
    setAdded(
      await write.mutateAsync({
        name,
        district: (stateWide ? district : user.district)!,
        location: location!.point,
      })
    )
  );

  if (added) return <GateKey gate={added} onDone={navigation.goBack} />;
  return (
    <FormScreen
      title={t('gates.add')}
      form={form}
      submit={{ label: t('gates.add'), onPress }}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('gates.name')}
        maxLength={100}
      />
      {stateWide && <DistrictField control={form.control} name="district" />}
      <PlaceField
        control={form.control}
        name="location"
        label={t('gates.location')}
        hint={t('gates.locationHint')}
      />
    </FormScreen>
  );
}
