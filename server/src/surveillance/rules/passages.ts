import { MINUTE_MS } from '@mining-permits/contract/time';
import type { Sighting } from './facts';

const PASSAGE_MS = 10 * MINUTE_MS;

/**
 * The time that names an event's passage: that of the first of its events to
 * arrive, which is this one if no other is near enough.
 */
export function passageOf(
  event: Pick<Sighting, 'at' | 'gateId' | 'permitId'>,
  sightings: readonly Sighting[]
): number {
  let first = Infinity;
  for (const { gateId, permitId, passageAt } of sightings) {
    if (
      gateId === event.gateId &&
      permitId === event.permitId &&
      Math.abs(event.at - passageAt) <= PASSAGE_MS
    ) {
      first = Math.min(first, passageAt);
    }
  }
  return first === Infinity ? event.at : first;
}
