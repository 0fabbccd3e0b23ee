import { looksSwapped } from '@mining-permits/contract/coordinates';
import {
  MAX_VALIDITY_HOURS,
  MIN_VALIDITY_HOURS,
} from '@mining-permits/contract/limits';
import { SOURCE_KIND } from '@mining-permits/contract/permitTerms';
import { kmBetween } from '@mining-permits/contract/places';
import { readingKey } from '@mining-permits/contract/plates';
import { toKg } from '@mining-permits/contract/quantities';
import { hasRole, RECEIVERS } from '@mining-permits/contract/roles';
import type { NewPermit } from '@mining-permits/contract/schemas/permits';
import { HOUR_MS, indianDay, indianYear } from '@mining-permits/contract/time';
import { Refusal } from '../../refusal';
import { checkInIndia } from '../../sites/boundary/check';
import { isLive } from '../state';
import type { IssueFacts, IssueRequest, LastTrip } from './facts';

/** No loaded truck covers its route's straight line faster. */
export const FASTEST_TRIP_KM_PER_HOUR = 60;

export type Source = NonNullable<IssueFacts['source']>;
export type Vehicle = NonNullable<IssueFacts['vehicle']>;

export function usableSource(
  { actor, input }: IssueRequest,
  { source }: IssueFacts,
  now: Date
): Source {
  const field = 'sourceId';
  if (source?.ownerId !== actor.id)
    throw new Refusal('source_not_usable', { field });
  if (source.kind !== SOURCE_KIND[input.type])
    throw new Refusal('source_wrong_kind', { field: 'type' });
  if (source.validTo < indianDay(now)) {
    throw new Refusal('source_ended', {
      field,
      number: source.number,
      day: source.validTo,
    });
  }
  if (source.mineral && source.mineral !== input.mineral) {
    throw new Refusal('source_wrong_mineral', {
      field: 'mineral',
      mineral: source.mineral,
    });
  }
  return source;
}

export function checkTerms(input: NewPermit): void {
  if (input.qtyTonnes <= 0)
    throw new Refusal('quantity_not_positive', { field: 'qtyTonnes' });
  const [min, max] = [MIN_VALIDITY_HOURS, MAX_VALIDITY_HOURS];
  if (input.validityHours < min || input.validityHours > max) {
    throw new Refusal('validity_out_of_range', {
      field: 'validityHours',
      min,
      max,
    });
  }
  for (const field of ['destPoint', 'loadingPoint'] as const) {
    const point = input[field];
    if (point && looksSwapped(point)) checkInIndia(point, field);
  }
  if (input.type !== 'ISTP' && (input.otherState ?? input.otherPassNo)) {
    throw new Refusal('other_state_needs_istp', { field: 'otherState' });
  }
}

export function fitVehicle(input: NewPermit, { vehicle }: IssueFacts): Vehicle {
  const field = 'vehicleRegNo';
  if (!input.vehicleId && !input.vehicleRegNo)
    throw new Refusal('field_required', { field });
  if (!vehicle) throw new Refusal('vehicle_not_registered', { field });
  if (input.vehicleRegNo && readingKey(input.vehicleRegNo) !== vehicle.regNo) {
    throw new Refusal('vehicle_ambiguous', { field });
  }
  if (!vehicle.carrierActive)
    throw new Refusal('carrier_not_active', { field });
  if (vehicle.blocked) throw new Refusal('vehicle_blocked', { field });
  if (toKg(input.qtyTonnes) > vehicle.capacityKg) {
    throw new Refusal('exceeds_capacity', {
      field: 'qtyTonnes',
      kg: vehicle.capacityKg,
    });
  }
  return vehicle;
}

export function checkCap(input: NewPermit, source: Source, now: Date): void {
  if (source.annualCapKg === null) return;
  const leftKg =
    source.annualCapKg - (source.issuedKgByYear?.[indianYear(now)] ?? 0);
  if (toKg(input.qtyTonnes) > leftKg) {
    throw new Refusal('exceeds_cap', {
      field: 'qtyTonnes',
      kg: Math.max(leftKg, 0),
    });
  }
}

/** The vehicle's live trip that this issue ends, or null if it is free. */
export function tripToEnd(
  input: NewPermit,
  { lastTrip }: IssueFacts,
  now: Date
): LastTrip | null {
  const field = 'vehicleRegNo';
  if (!lastTrip || !isLive(lastTrip, now)) return null;
  if (!input.endsPreviousTrip) {
    throw new Refusal('vehicle_busy', { field, until: lastTrip.validUntil });
  }
  const km = kmBetween(
    { lat: lastTrip.loadLat, lng: lastTrip.loadLng },
    { lat: lastTrip.destLat, lng: lastTrip.destLng }
  );
  const from = new Date(
    lastTrip.issuedAt.getTime() + (km / FASTEST_TRIP_KM_PER_HOUR) * HOUR_MS
  );
  if (now < from) throw new Refusal('trip_too_recent', { field, from });
  return lastTrip;
}

export function checkReceiver(
  { actor, input }: IssueRequest,
  { receiver }: IssueFacts
): void {
  const allowed =
    receiver?.status === 'active' &&
    hasRole(receiver, RECEIVERS) &&
    input.receiverId !== actor.id;
  if (input.receiverId && !allowed) {
    throw new Refusal('receiver_not_allowed', { field: 'receiverId' });
  }
}
