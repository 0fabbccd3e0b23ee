import { hash } from 'node:crypto';
import type { LatLng } from '@mining-permits/contract/places';
import { readingKey } from '@mining-permits/contract/plates';
import { toKg } from '@mining-permits/contract/quantities';
import type { NewEvent } from '@mining-permits/contract/schemas/events';
import { MINUTE_MS, parseInstant } from '@mining-permits/contract/time';
import { newId } from '../../db/columns';
import type { checkpointEvents } from '../../db/tables/surveillance';
import { Refusal } from '../../refusal';
import type { Gate } from '../gates/gates';
import { weigh } from '../rules/weighing';

export type EventRow = typeof checkpointEvents.$inferSelect;

/** An event as it came from its gate, ready to be judged. */
export interface Arrival {
  event: EventRow;
  /** The plate as it was spelled, which look-alike swaps start from. */
  reading: string;
  wrongClock: boolean;
}

const CLOCK_AHEAD_MS = 5 * MINUTE_MS;

// Devices send zero for "unknown".
const weighedKg = (tonnes?: number | null): number | null =>
  tonnes ? toKg(tonnes) : null;
const located = (point?: LatLng | null): LatLng | null =>
  point && (point.lat || point.lng) ? point : null;

/** The same identity at the same gate always gives the same id. */
function idFor(gate: Gate, identity: string): string {
  const hex = hash('sha256', `${gate.id} ${identity}`);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

export function arrivalOf(
  input: NewEvent,
  gate: Gate,
  now: Date,
  photoDigest?: string
): Arrival {
  const reading = input.vehicleRegNo ?? '';
  const regNo = readingKey(reading) || null;
  if (!regNo && !photoDigest)
    throw new Refusal('event_needs_plate', { field: 'vehicleRegNo' });
  const stated = input.capturedAt ? parseInstant(input.capturedAt) : undefined;
  if (stated === null)
    throw new Refusal('event_bad_time', { field: 'capturedAt' });
  const wrongClock = stated !== undefined && +stated - +now > CLOCK_AHEAD_MS;

  const identity =
    input.id == null
      ? stated && `seen ${regNo ?? photoDigest} ${+stated}`
      : `id ${input.id}`;
  const { lat, lng } = located(input.location) ?? gate.location;
  const event: EventRow = {
    id: identity ? idFor(gate, identity) : newId(),
    checkpointId: gate.id,
    regNo,
    firstReading: null,
    capturedAt: stated && !wrongClock ? stated : now,
    lat,
    lng,
    weightKg: weighedKg(input.weightTonnes),
    grossKg: weighedKg(input.grossTonnes),
    loaded: input.loaded ?? null,
    goodsVehicle: input.goodsVehicle ?? null,
    loadingPoint: located(input.loadingPoint),
    netKg: null,
    load: 'unknown',
    permitId: null,
    passageAt: null,
    isScan: false,
  };
  if (!regNo) {
    const { netKg, load } = weigh(event, null);
    Object.assign(event, { netKg, load });
  }
  return { event, reading, wrongClock };
}
