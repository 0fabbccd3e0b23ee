import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlateField } from '../../components';
import { ProtectedImage } from '../../components/organisms/Attachments';

interface PhotoAndPlateProps {
  photoUrl: string | null;
  control: Control<{ vehicleRegNo: string }>;
  onSubmitEditing?: () => void;
}

/** A gate's photo, over the field for the plate that an officer reads in it. */
export function PhotoAndPlate({
  photoUrl,
  ...field
}: PhotoAndPlateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!!photoUrl && (
        <ProtectedImage
          large
          fileUrl={photoUrl}
          label={t('alertDetail.photo')}
        />
      )}
      <PlateField
        {...field}
        name="vehicleRegNo"
        label={t('alertDetail.plate')}
      />
    </>
  );
}
