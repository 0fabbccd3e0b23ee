import { MAX_VALIDITY_HOURS } from '@mining-permits/contract/limits';
import { isOpen } from '@mining-permits/contract/permitState';
import { HOUR_MS } from '@mining-permits/contract/time';
import { and, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import { permits } from '../db/tables/permits';

export type PermitRow = typeof permits.$inferSelect;
export type Trip = Pick<PermitRow, 'state' | 'validUntil' | 'unloadedAt'>;

export const isLive = (trip: Trip, now: Date): boolean =>
  isOpen(trip.state) && trip.validUntil > now && !trip.unloadedAt;

// The same, as SQL. The bound on `issuedAt` keeps an index scan out of history.
export const whereUnexpired = (now: Date): SQL | undefined =>
  and(
    gt(permits.validUntil, now),
    gt(permits.issuedAt, new Date(now.getTime() - MAX_VALIDITY_HOURS * HOUR_MS))
  );

export const whereLive = (now: Date): SQL | undefined =>
  and(
    inArray(permits.state, permits.state.enumValues.filter(isOpen)),
    whereUnexpired(now),
    isNull(permits.unloadedAt)
  );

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
