import { kmBetween } from '@mining-permits/contract/places';
import { HOUR_MS, MINUTE_MS } from '@mining-permits/contract/time';
import type { Evidence, Rule } from './facts';

const SAME_PLACE_KM = 5;
const TOP_SPEED_KMH = 120;
/** More than the state's width. */
const FARTHEST_KM = 1000;
/** Sightings further apart than this can always be one truck's. */
export const CLONE_WINDOW_MS = Math.ceil(
  (FARTHEST_KM / TOP_SPEED_KMH) * HOUR_MS
);
/** Keeps the speed finite for two sightings at one instant. */
const CLOCK_TICK_MS = 1000;

export const clonedPlate: Rule = ({ at, point, sightings }) => {
  let fastest: Evidence | null = null;
  for (const other of sightings) {
    const km = kmBetween(point, other.point);
    if (km <= SAME_PLACE_KM) continue;
    const apartMs = Math.max(CLOCK_TICK_MS, Math.abs(at - other.at));
    const speed = km / (apartMs / HOUR_MS);
    if (speed <= (fastest?.measured ?? TOP_SPEED_KMH)) continue;
    fastest = {
      says: 'evidence.cloned',
      measured: Math.ceil(speed),
      limit: TOP_SPEED_KMH,
      values: {
        km: Math.round(km * 10) / 10,
        minutes: Math.ceil(apartMs / MINUTE_MS),
      },
      otherSighting: other.point,
    };
  }
  return fastest;
};
