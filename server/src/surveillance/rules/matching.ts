import { MINUTE_MS } from '@mining-permits/contract/time';
import type { Facts, PermitFacts } from './facts';

/** How far behind ours a gate's clock may run. */
export const CLOCK_DRIFT_MS = 2 * MINUTE_MS;

/** Whether it had been cancelled, delivered or unloaded by then. */
export const closedBy = (permit: PermitFacts, at: number): boolean =>
  (permit.cancelledAt ?? Infinity) <= at || (permit.endedAt ?? Infinity) <= at;

/** Given the vehicle's last permit issued by `at`, and the one it got next. */
export function matchPermit(
  at: number,
  before: PermitFacts | null,
  after: PermitFacts | null
): Pick<Facts, 'matched' | 'live'> {
  if (before && at < before.validUntil && !closedBy(before, at)) {
    return { matched: before, live: before };
  }
  if (after && after.issuedAt - at <= CLOCK_DRIFT_MS) {
    return { matched: after, live: after };
  }
  return { matched: before, live: null };
}
