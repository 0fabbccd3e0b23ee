import { MINUTE_MS } from '@mining-permits/contract/time';
import type { Rule } from './facts';

/** A permit that was live at the gate, and is cancelled now, was so after. */
export const cancelledAfterUse: Rule = ({ at, live }) => {
  if (!live || live.cancelledAt === null || live.voided) return null;
  return {
    says: 'evidence.cancelled_after_use',
    measured: Math.ceil((live.cancelledAt - at) / MINUTE_MS),
    limit: 0,
    values: { at, cancelled: live.cancelledAt },
  };
};
