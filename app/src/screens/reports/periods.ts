import type { PermitReport } from '@mining-permits/contract/schemas/reports';
import {
  DAY_MS,
  dayStart,
  indianDay,
  indianYear,
} from '@mining-permits/contract/time';
import type { Days } from '../../components/organisms/DaysChip';

export const PRESETS = ['week', 'month', 'year', 'lastYear'] as const;

const shifted = (day: string, days: number): string =>
  indianDay(new Date(dayStart(day).getTime() + days * DAY_MS));

export function presetsAt(now: Date): Record<(typeof PRESETS)[number], Days> {
  const to = indianDay(now);
  const year = indianYear(now);
  return {
    week: { from: shifted(to, -6), to },
    month: { from: shifted(to, -29), to },
    year: { from: `${year}-01-01`, to },
    lastYear: { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  };
}

const MAX_DAILY_BARS = 45;

/** Tonnes for every day of a short period, or every month of a long one. */
export function trendOf({
  from,
  to,
  days,
}: Pick<PermitReport, 'from' | 'to' | 'days'>): {
  monthly: boolean;
  bars: { start: string; tonnes: number }[];
} {
  const monthly = shifted(from, MAX_DAILY_BARS) <= to;
  const startOf = (day: string): string =>
    monthly ? `${day.slice(0, 8)}01` : day;
  const sums = new Map<string, number>();
  for (let day = from; day <= to; day = shifted(day, 1))
    sums.set(startOf(day), 0);
  for (const { day, tonnes } of days)
    sums.set(startOf(day), sums.get(startOf(day))! + tonnes);
  return {
    monthly,
    bars: [...sums].map(([start, tonnes]) => ({ start, tonnes })),
  };
}
