import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/store';
import { eventPhotos } from '../../db/tables/surveillance';
import type { PhotoRow } from '../events/present';
import { READ_TIMEOUT_MS } from './thread';

/** Outlasts the slowest read, so a claim lapses only once its reader is gone. */
export const CLAIM_MS = 1.5 * READ_TIMEOUT_MS;

/** Takes the oldest unread photo that no process is reading. */
export async function claimPhoto(
  db: Db,
  now: Date
): Promise<PhotoRow | undefined> {
  const { eventId, state, claimedUntil, claims, receivedAt } = eventPhotos;
  const oldest = db
    .select({ eventId })
    .from(eventPhotos)
    .where(
      and(eq(state, 'unread'), or(isNull(claimedUntil), lte(claimedUntil, now)))
    )
    .orderBy(receivedAt, eventId)
    .limit(1)
    .for('update', { skipLocked: true });
  const [photo] = await db
    .update(eventPhotos)
    .set({
      claimedUntil: new Date(now.getTime() + CLAIM_MS),
      // Counted before reading, so that a photo which crashes the process counts too.
      claims: sql`${claims} + 1`,
    })
    .where(eq(eventId, oldest))
    .returning();
  return photo;
}
