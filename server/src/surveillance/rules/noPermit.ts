import { expiredPermit } from './expiredPermit';
import type { Evidence, Facts, Rule } from './facts';

export const noPermit: Rule = facts =>
  facts.live || expiredPermit(facts)
    ? null
    : { measured: 0, limit: 1, ...lastPermit(facts) };

function lastPermit({ at, matched }: Facts): Pick<Evidence, 'says' | 'values'> {
  if (!matched) return { says: 'evidence.no_permit', values: { at } };
  const { cancelledAt, endedAt, validUntil } = matched;
  if (cancelledAt !== null && cancelledAt <= at) {
    return { says: 'evidence.cancelled', values: { at, since: cancelledAt } };
  }
  const since = endedAt !== null && endedAt <= at ? endedAt : validUntil;
  return { says: 'evidence.ended', values: { at, since } };
}
