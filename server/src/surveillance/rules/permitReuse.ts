import { MINUTE_MS } from '@mining-permits/contract/time';
import type { Rule, Scan } from './facts';

/** A truck that queues, or turns back for a paper, is still on one trip. */
export const TRIPS_APART_MS = 45 * MINUTE_MS;
const LOADED_PASSAGES = 1;
/** One more, because an unweighed passage may be the empty return. */
const UNCLEARED_PASSAGES = 2;

/** The most of `scans`, with the one at `at`, that are all far enough apart. */
function spacedAround(at: number, scans: readonly Scan[]): number[] {
  const times = scans.map(scan => scan.at).sort((a, b) => a - b);
  const chain = [at];
  for (const time of times) {
    if (time - chain.at(-1)! >= TRIPS_APART_MS) chain.push(time);
  }
  for (const time of times.reverse()) {
    if (chain[0]! - time >= TRIPS_APART_MS) chain.unshift(time);
  }
  return chain;
}

/**
 * Spacing is measured between events. Which event opens a passage depends on
 * the order of arrival, and the finding must not.
 */
export const permitReuse: Rule = ({ at, live, scans, weighing }) => {
  if (!live || scans.every(scan => Math.abs(at - scan.at) < TRIPS_APART_MS))
    return null;
  const loaded = spacedAround(
    at,
    weighing.load === 'loaded' ? scans.filter(scan => scan.loaded) : []
  );
  const wasWeighed = loaded.length > LOADED_PASSAGES;
  const chain = wasWeighed ? loaded : spacedAround(at, scans);
  const limit = wasWeighed ? LOADED_PASSAGES : UNCLEARED_PASSAGES;
  if (chain.length <= limit) return null;
  return {
    says: wasWeighed ? 'evidence.reuse' : 'evidence.reuse_unweighed',
    measured: chain.length,
    limit,
    values: { first: chain[0]!, last: chain.at(-1)! },
  };
};
