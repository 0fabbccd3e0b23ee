import type { PermitState } from '@mining-permits/contract/enums';
import { MAX_VALIDITY_HOURS } from '@mining-permits/contract/limits';
import { HOUR_MS } from '@mining-permits/contract/time';
import { and, eq, gt, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import { permits } from '../db/tables/permits';

export type PermitRow = typeof permits.$inferSelect;
export type Trip = Pick<PermitRow, 'state' | 'validUntil' | 'unloadedAt'>;

const OPEN_STATES = ['issued', 'in_transit'] as const;

const isOpen = ({ state }: Trip): boolean =>
  state === 'issued' || state === 'in_transit';

export const stateAt = (trip: Trip, now: Date): PermitState =>
  isOpen(trip) && trip.validUntil <= now ? 'expired' : trip.state;

export const isLive = (trip: Trip, now: Date): boolean =>
  isOpen(trip) && trip.validUntil > now && !trip.unloadedAt;

// The same, as SQL. The bound on `issuedAt` keeps an index scan out of history.
const unexpired = (now: Date): SQL | undefined =>
  and(
    gt(permits.validUntil, now),
    gt(permits.issuedAt, new Date(now.getTime() - MAX_VALIDITY_HOURS * HOUR_MS))
  );

export const whereOpen = inArray(permits.state, OPEN_STATES);

export const whereLive = (now: Date): SQL | undefined =>
  and(whereOpen, unexpired(now), isNull(permits.unloadedAt));

export function whereState(state: PermitState, now: Date): SQL | undefined {
  if (state === 'expired') return and(whereOpen, lte(permits.validUntil, now));
  const final = state === 'delivered' || state === 'cancelled';
  return and(eq(permits.state, state), final ? undefined : unexpired(now));
}

/** What marking a trip unloaded changes. A named receiver has yet to confirm. */
export const unloading = (
  { receiverId }: Pick<PermitRow, 'receiverId'>,
  by: string,
  as: NonNullable<PermitRow['unloadedAs']>,
  now: Date
): Partial<PermitRow> => ({
  state: receiverId ? 'in_transit' : 'delivered',
  unloadedAt: now,
  unloadedBy: by,
  unloadedAs: as,
});
