import {
  complaintDistrict,
  MAX_ATTACHMENTS,
} from '@mining-permits/contract/eservices';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DistrictField,
  FormScreen,
  Notice,
  TextField,
} from '../../../components';
import { PhotosField } from '../../../components/form/PhotosField';
import { PlaceField } from '../../../components/form/PlaceField';
import { useSendFiling } from '../../../hooks/api/useFilings';
import { useUser } from '../../../hooks/api/useSession';
import { useAppForm } from '../../../hooks/useAppForm';
import { useAppNavigation } from '../../../navigation/params';
import { checked } from '../../../services/formChecks/checked';
import type { Place } from '../../../services/towns/places';

const DRAFT = 'complaint';

export function ComplaintForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const home = useUser().district!;
  const send = useSendFiling('complaints', DRAFT);
  const form = useAppForm({
    defaults: {
      text: '',
      location: null as Place | null,
      district: home,
      photos: [] as string[],
    },
    draft: DRAFT,
  });
  const { control, subscribe, setValue } = form;

  // Only picking a place proposes a district, so a draft keeps the one chosen.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, type, values: { location } }) => {
          if (name === 'location' && type === 'change' && location) {
            setValue('district', complaintDistrict(home, location.point));
          }
        },
      }),
    [subscribe, setValue, home]
  );

  const onPress = form.submit(async ({ text, location, ...rest }) => {
    const { id } = await send.mutateAsync(
      checked('complaint', {
        ...rest,
        text: text.trim(),
        location: location!.point,
      })
    );
    navigation.replace('ComplaintDetail', { id });
  });

  return (
    <FormScreen
      title={t('services.names.complaint')}
      form={form}
      submit={{ label: t('services.send'), onPress }}
    >
      <Notice
        icon="lock-closed-outline"
        message={t('services.about.complaint')}
      />
      <TextField
        control={control}
        name="text"
        label={t('services.fields.text')}
        multiline
      />
      <PlaceField
        control={control}
        name="location"
        label={t('services.fields.location')}
      />
      <DistrictField
        control={control}
        name="district"
        hint={t('services.hints.district')}
      />
      <PhotosField
        control={control}
        name="photos"
        label={t('services.fields.photos')}
        max={MAX_ATTACHMENTS}
        optional
      />
    </FormScreen>
  );
}
