import type { Language, VerdictResult } from '@mining-permits/contract/enums';
import type { Verdict } from '@mining-permits/contract/schemas/permits';
import { say } from '../../words';
import { cancellation, expiry, tripEnds, type Step } from '../timeline';
import type { PermitView } from '../view';

type Finding = Pick<Verdict, 'result' | 'reason' | 'warnings'>;

/** The first that fits is the result, and its step is the reason. */
function failure(
  permit: PermitView,
  ends: Step[],
  now: Date
): [VerdictResult, Step] | null {
  const cancelled = cancellation(permit);
  if (cancelled) return ['cancelled', cancelled];
  if (permit.validUntil <= now) return ['expired', expiry(permit)];
  return ends[0] ? ['overused', ends[0]] : null;
}

export function judgePermit(
  permit: PermitView,
  now: Date,
  language: Language
): Finding {
  const dated = ({ at, key, params }: Step): string =>
    say(language, 'verdict.dated', { at, what: say(language, key, params) });
  const ends = tripEnds(permit);
  const [result, cause] = failure(permit, ends, now) ?? ['valid'];

  const warnings = ends.filter(step => step !== cause).map(dated);
  if (permit.vehicleBlockReason !== null)
    warnings.push(say(language, 'warning.vehicle_blocked'));
  if (permit.issuerStatus === 'suspended')
    warnings.push(say(language, 'warning.issuer_suspended'));
  if (!permit.vehicleCheckedAt)
    warnings.push(say(language, 'warning.rc_unchecked'));

  return {
    result,
    reason: cause
      ? dated(cause)
      : say(language, 'verdict.valid', { until: permit.validUntil }),
    warnings,
  };
}
