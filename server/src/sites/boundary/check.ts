import {
  polygonsOf,
  type Boundary,
  type Position,
} from '@mining-permits/contract/boundary';
import {
  formatPosition,
  inIndia,
  looksSwapped,
} from '@mining-permits/contract/coordinates';
import { MAX_BOUNDARY_POINTS } from '@mining-permits/contract/limits';
import type { LatLng } from '@mining-permits/contract/places';
import { Refusal } from '../../refusal';
import { findCrossings } from './crossings';
import { boundaryOf, merged, pathsOf, squareMetres } from './geometry';

const MIN_SQUARE_METRES = 100;

export function checkInIndia(point: LatLng, field: string): void {
  if (inIndia(point)) return;
  const position = formatPosition(point);
  if (Math.abs(point.lat) > 180 || Math.abs(point.lng) > 180) {
    throw new Refusal('not_degrees', { field });
  }
  throw new Refusal(
    looksSwapped(point) ? 'coordinates_swapped' : 'outside_india',
    { position, field }
  );
}

export function listOf(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  throw new Refusal('boundary_malformed', { field: 'boundary' });
}

/** Without its height. */
export function positionOf(value: unknown): Position {
  const [lng, lat] = listOf(value);
  if (Number.isFinite(lng) && Number.isFinite(lat))
    return [Number(lng), Number(lat)];
  throw new Refusal('boundary_malformed', { field: 'boundary' });
}

function closedRing(value: unknown): Position[] {
  const ring = listOf(value).map(positionOf);
  for (const [lng, lat] of ring)
    checkInIndia({ lat: lat!, lng: lng! }, 'boundary');
  if (ring.length < 3)
    throw new Refusal('boundary_few_points', { field: 'boundary' });
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ring[0]!];
}

export function checkPointCount(points: number): void {
  if (points > MAX_BOUNDARY_POINTS) {
    throw new Refusal('boundary_many_points', {
      limit: MAX_BOUNDARY_POINTS,
      field: 'boundary',
    });
  }
}

/**
 * The boundary as it is stored: closed, without heights, and with overlapping
 * pieces joined. Its coordinates may be anything that a request can hold.
 */
export function checkedBoundary(sent: Boundary): Boundary {
  const polygons = polygonsOf(sent).map(rings => listOf(rings).map(closedRing));
  // A ring's closing point repeats its first.
  checkPointCount(
    polygons.flat().reduce((sum, ring) => sum + ring.length - 1, 0)
  );
  const boundary = boundaryOf(polygons.filter(rings => rings.length));
  const { kink, tooIntricate } = findCrossings(pathsOf(boundary));
  if (kink)
    throw new Refusal('boundary_crosses_itself', {
      position: formatPosition(kink),
      field: 'boundary',
    });
  if (tooIntricate)
    throw new Refusal('boundary_intricate', { field: 'boundary' });
  const land = merged(boundary);
  const size = squareMetres(land);
  if (size < MIN_SQUARE_METRES) {
    throw new Refusal('boundary_too_small', {
      size: Math.round(size),
      limit: MIN_SQUARE_METRES,
      field: 'boundary',
    });
  }
  // A sound single ring keeps its pillars as they were given.
  const [ring, ...others] = polygons.flat();
  const sound =
    !others.length &&
    polygonsOf(land).length === 1 &&
    new Set(ring!.map(String)).size === ring!.length - 1;
  return sound ? boundary : land;
}
