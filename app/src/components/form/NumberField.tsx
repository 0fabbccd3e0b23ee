import { MAX_TONNES } from '@mining-permits/contract/limits';
import {
  formatNumber,
  hasAtMostDecimals,
} from '@mining-permits/contract/quantities';
import { parseNumber } from '@mining-permits/contract/typing';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../atoms/Text';
import { TextField, type TextFieldProps } from './TextField';

type NumberFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps<Values>,
  'check'
> & {
  /** Above zero unless given. A negative one adds the minus key. */
  min?: number;
  max?: number;
  decimals?: number;
  unit?: string;
  check?: (value: number) => string | false | undefined;
};

export function NumberField<Values extends FieldValues>({
  min,
  max = Infinity,
  decimals = 0,
  unit,
  check,
  ...field
}: NumberFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const fault = (typed: string): string | false | undefined => {
    const value = parseNumber(typed);
    if (value === null) return t('form.number');
    if (min === undefined && value <= 0) return t('form.positive');
    if (min !== undefined && value < min) {
      return t('form.atLeast', { min: formatNumber(min) });
    }
    if (value > max) return t('form.atMost', { max: formatNumber(max) });
    if (hasAtMostDecimals(value, decimals)) return check?.(value);
    return decimals
      ? t('form.decimals', { places: decimals })
      : t('form.whole');
  };
  const keypad = decimals ? 'decimal-pad' : 'number-pad';
  return (
    <TextField
      keyboardType={(min ?? 0) < 0 ? 'numbers-and-punctuation' : keypad}
      maxLength={20}
      after={
        !!unit && (
          <Text variant="value" color="secondary">
            {unit}
          </Text>
        )
      }
      check={fault}
      {...field}
    />
  );
}

export function TonnesField<Values extends FieldValues>(
  props: NumberFieldProps<Values>
): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      decimals={3}
      max={MAX_TONNES}
      unit={t('common.tonneUnit')}
      {...props}
    />
  );
}
