import { DAY_MS, MINUTE_MS } from '@mining-permits/contract/time';
import type { Rule } from './facts';
import { closedBy } from './matching';

const RECENT_MS = 7 * DAY_MS;

export const expiredPermit: Rule = ({ at, matched, live }) => {
  if (live || !matched || closedBy(matched, at)) return null;
  const overdueMs = at - matched.validUntil;
  if (overdueMs > RECENT_MS) return null;
  return {
    says: 'evidence.expired',
    measured: Math.ceil(overdueMs / MINUTE_MS),
    limit: 0,
    values: { at, until: matched.validUntil },
  };
};
