import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Place } from '../../services/towns/places';
import { PlaceSheet, type PlaceSheetProps } from '../organisms/PlaceSheet';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';

/** Its value is a `Place`, or null while blank. */
export function PlaceField<Values extends FieldValues>({
  polygons,
  ...field
}: FieldProps<Values, Place> &
  Pick<PlaceSheetProps, 'polygons'>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      {({ value, onChange, invalid, ref }) => (
        <>
          <PickerButton
            ref={ref}
            icon="location-outline"
            label={field.label}
            value={value?.name}
            invalid={invalid}
            onPress={() => setOpen(true)}
          />
          {open && (
            <PlaceSheet
              title={field.label}
              value={value}
              polygons={polygons}
              onPick={onChange}
              onClose={() => setOpen(false)}
            />
          )}
        </>
      )}
    </Field>
  );
}
