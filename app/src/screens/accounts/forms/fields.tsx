import { type SiteKind, VEHICLE_CLASSES } from '@mining-permits/contract/enums';
import { MAX_VEHICLE_TONNES } from '@mining-permits/contract/limits';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  MineralField,
  PlateField,
  SelectField,
  TextField,
  TonnesField,
} from '../../../components';
import { PhotosField } from '../../../components/form/PhotosField';
import { PlaceField } from '../../../components/form/PlaceField';
import { BoundaryField } from './BoundaryField';
import type { Details } from './details';

interface FieldsProps {
  control: Control<Details>;
  /** The record exists, so its number is fixed. */
  changing?: boolean;
}

type LabelledProps = FieldsProps & { label: string };

const NumberOnPaper = (field: LabelledProps): ReactElement => (
  <TextField
    {...field}
    name="number"
    autoCapitalize="characters"
    autoCorrect={false}
    maxLength={60}
  />
);

const PhotoOfPaper = (field: LabelledProps): ReactElement => (
  <PhotosField {...field} name="papers" max={1} pdf optional />
);

export function SiteFields({
  kind,
  control,
  changing,
}: FieldsProps & { kind: SiteKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {!changing && (
        <NumberOnPaper control={control} label={t(`sites.${kind}.number`)} />
      )}
      <DateField control={control} name="validTo" label={t('sites.validTo')} />
      {kind === 'lease' ? (
        <>
          <MineralField control={control} name="mineral" />
          <TonnesField
            control={control}
            name="annualCapTonnes"
            label={t('sites.cap')}
          />
          <BoundaryField control={control} />
        </>
      ) : (
        <PlaceField
          control={control}
          name="location"
          label={t('sites.location')}
        />
      )}
      <PhotoOfPaper control={control} label={t(`sites.${kind}.paper`)} />
    </>
  );
}

export function VehicleFields({
  control,
  changing,
}: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const weight = { control, max: MAX_VEHICLE_TONNES };
  return (
    <>
      {!changing && (
        <PlateField
          control={control}
          name="regNo"
          label={t('vehicles.plate')}
        />
      )}
      <SelectField
        control={control}
        name="class"
        label={t('vehicles.class')}
        options={VEHICLE_CLASSES.map(value => ({
          value,
          label: t(`vehicles.classes.${value}`),
        }))}
      />
      <TonnesField
        {...weight}
        name="capacityTonnes"
        label={t('vehicles.capacity')}
        hint={t('vehicles.capacityHint')}
      />
      <TonnesField
        {...weight}
        name="tareTonnes"
        label={t('vehicles.tare')}
        optional
      />
      <PhotoOfPaper control={control} label={t('vehicles.rc')} />
    </>
  );
}

export function LetterFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <NumberOnPaper
        control={control}
        label={t('users.register.letterNumber')}
      />
      <PhotoOfPaper
        control={control}
        label={t('users.documents.kinds.authority_letter')}
      />
    </>
  );
}
