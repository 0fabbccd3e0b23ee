import { DAY_MS, dayEnd, dayStart } from '@mining-permits/contract/time';
import { Refusal } from './refusal';

/** Both days are included. A fault is laid on `field`. */
export function checkPeriod(
  from: string,
  to: string,
  limit: number,
  field: string
): void {
  if (to < from) throw new Refusal('period_backwards', { field });
  if (dayEnd(to).getTime() - dayStart(from).getTime() > limit * DAY_MS) {
    throw new Refusal('period_too_long', { field, limit });
  }
}
