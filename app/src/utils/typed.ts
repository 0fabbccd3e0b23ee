import { parseDay } from '@mining-permits/contract/time';
import { parseNumber } from '@mining-permits/contract/typing';

// Fields hold text as it was typed. These read a field that has passed its
// checks; an optional one is read as `optional(values.tare, numberOf)`.

export const numberOf = (typed: string): number => parseNumber(typed) ?? NaN;

/** As YYYY-MM-DD. */
export const dayOf = (typed: string): string => parseDay(typed) ?? typed;

/** A YYYY-MM-DD day as a date field shows it. */
export const typedDay = (day: string): string =>
  day.split('-').reverse().join('/');

export const optional = <Value>(
  typed: string,
  read: (typed: string) => Value
): Value | undefined => (typed.trim() ? read(typed) : undefined);
