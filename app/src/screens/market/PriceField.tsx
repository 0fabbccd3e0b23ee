import { MAX_PRICE_PER_TONNE } from '@mining-permits/contract/market';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type FieldProps, NumberField } from '../../components';

export const PriceField = <Values extends FieldValues>(
  field: FieldProps<Values, number> & { min?: number }
): ReactElement => (
  <NumberField decimals={2} max={MAX_PRICE_PER_TONNE} unit="₹" {...field} />
);
