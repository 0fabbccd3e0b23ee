import { type ReactElement, useState } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDistrictOptions, useMineralOptions } from '../../hooks/useOptions';
import { type Option, Segments } from '../molecules/Segments';
import { SwitchRow } from '../molecules/SwitchRow';
import { OptionSheet } from '../organisms/OptionSheet';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

interface ChoiceProps<Values extends FieldValues> extends FieldProps<
  Values,
  string | null
> {
  options: readonly Option[];
}

/** Opens a sheet, with a search once the list is long. Blank is null. */
export function SelectField<Values extends FieldValues>({
  options,
  ...field
}: ChoiceProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      {({ value, onChange, invalid, ref }) => (
        <>
          <PickerButton
            ref={ref}
            label={field.label}
            value={options.find(option => option.value === value)?.label}
            invalid={invalid}
            onPress={() => setOpen(true)}
          />
          <OptionSheet
            {...{ options, value, onChange }}
            visible={open}
            title={field.label}
            clear={
              field.optional
                ? { label: t('form.none'), onPress: () => onChange(null) }
                : undefined
            }
            onClose={() => setOpen(false)}
          />
        </>
      )}
    </Field>
  );
}

/** Two to four options, all in view. */
export function SegmentField<Values extends FieldValues>({
  options,
  ...field
}: ChoiceProps<Values>): ReactElement {
  return (
    <Field {...field}>
      {({ value, onChange }) => (
        <Segments label={field.label} {...{ options, value, onChange }} />
      )}
    </Field>
  );
}

type ListedProps<Values extends FieldValues> = Partial<ChoiceProps<Values>> &
  Pick<FieldProps<Values>, 'control' | 'name'>;

export function DistrictField<Values extends FieldValues>(
  field: ListedProps<Values>
): ReactElement {
  const { t } = useTranslation();
  const options = useDistrictOptions();
  return (
    <SelectField label={t('common.district')} options={options} {...field} />
  );
}

export function MineralField<Values extends FieldValues>(
  field: ListedProps<Values>
): ReactElement {
  const { t } = useTranslation();
  const options = useMineralOptions();
  return (
    <SelectField label={t('common.mineral')} options={options} {...field} />
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...row
}: Omit<FieldProps<Values>, 'optional' | 'check'>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange } }) => (
        <SwitchRow {...row} value={!!value} onChange={onChange} />
      )}
    />
  );
}
