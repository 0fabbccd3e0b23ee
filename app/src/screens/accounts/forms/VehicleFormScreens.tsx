import { formatPlate } from '@mining-permits/contract/plates';
import type { Vehicle } from '@mining-permits/contract/schemas/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice } from '../../../components';
import { useVehicle, useVehicleSave } from '../../../hooks/api/useVehicles';
import { useAppForm } from '../../../hooks/useAppForm';
import { type ScreenProps, useAppNavigation } from '../../../navigation/params';
import { showToast } from '../../../services/toast';
import { BLANK, type Details, vehicleBody, vehicleDetails } from './details';
import { VehicleFields } from './fields';
import { WithRecord } from './WithRecord';

export function VehicleFormScreen({
  vehicle,
}: {
  vehicle?: Vehicle;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const draft = `vehicle-${vehicle?.id ?? 'new'}`;
  const save = useVehicleSave(vehicle?.id, draft);
  const form = useAppForm<Details>({
    defaults: { ...BLANK, ...(vehicle && vehicleDetails(vehicle)) },
    draft,
  });
  const onPress = form.submit(async details => {
    await save.mutateAsync(vehicleBody(details));
    showToast(t('common.saved'));
    navigation.goBack();
  });
  return (
    <FormScreen
      title={t(vehicle ? 'vehicles.edit' : 'vehicles.add')}
      subtitle={vehicle && formatPlate(vehicle.regNo)}
      form={form}
      submit={{ label: t('common.save'), onPress }}
    >
      {vehicle?.checked && (
        <Notice tone="info" message={t('vehicles.editHelp')} />
      )}
      <VehicleFields control={form.control} changing={!!vehicle} />
    </FormScreen>
  );
}

export function EditVehicleScreen({
  route,
}: ScreenProps<'EditVehicle'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithRecord title={t('vehicles.edit')} query={useVehicle(route.params.id)}>
      {vehicle => <VehicleFormScreen vehicle={vehicle} />}
    </WithRecord>
  );
}
