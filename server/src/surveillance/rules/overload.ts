import { toTonnes } from '@mining-permits/contract/quantities';
import type { Rule } from './facts';

const TOLERANCE_PERCENT = 5;

export const overload: Rule = ({ live, weighing: { netKg, doubtKg } }) => {
  if (!live || netKg === null) return null;
  const limitKg = Math.floor(
    (live.qtyKg * (100 + TOLERANCE_PERCENT)) / 100 + doubtKg
  );
  if (netKg <= limitKg) return null;
  return {
    says: doubtKg ? 'evidence.overload_gross' : 'evidence.overload',
    measured: toTonnes(netKg),
    limit: toTonnes(limitKg),
    values: { permitted: toTonnes(live.qtyKg) },
  };
};
