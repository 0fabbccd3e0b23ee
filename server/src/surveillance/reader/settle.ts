import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/store';
import {
  alerts,
  checkpointEvents,
  eventPhotos,
} from '../../db/tables/surveillance';
import { announce } from '../alerts/news';
import { givePlate, lockForPlate, type Bench } from '../events/replate';
import type { Hint } from '../rules/hints';
import { isConfident, type Reading } from './reading';

/** Gives the photo's row, or nothing if another process has stored a reading. */
const storeReading = (
  db: Db,
  eventId: string,
  { plate, confidence }: Reading,
  next: 'done' | 'needs_plate'
) =>
  db
    .update(eventPhotos)
    .set({
      readPlate: plate,
      readConfidence: confidence,
      // An officer may have typed the plate while the photo was being read.
      state: sql`case ${eventPhotos.state} when 'unread' then ${next} else ${eventPhotos.state} end`,
    })
    .where(
      and(eq(eventPhotos.eventId, eventId), isNull(eventPhotos.readConfidence))
    )
    .returning();

async function hintAtPlate(
  db: Db,
  eventId: string,
  plate: string
): Promise<void> {
  const hint: Hint = { kind: 'photo_differs', values: { plate } };
  const hinted = await db
    .update(alerts)
    .set({
      hints: sql`${alerts.hints} || ${JSON.stringify([hint])}::text::jsonb`,
      hinted: true,
    })
    .where(
      and(
        eq(alerts.eventId, eventId),
        eq(alerts.kind, 'no_permit'),
        isNotNull(alerts.scope)
      )
    )
    .returning();
  await announce(db, 'changed', hinted);
}

async function settleUnsure(
  db: Db,
  eventId: string,
  reading: Reading
): Promise<void> {
  const hasPlate = await db.$count(
    checkpointEvents,
    and(eq(checkpointEvents.id, eventId), isNotNull(checkpointEvents.regNo))
  );
  const [photo] = await storeReading(
    db,
    eventId,
    reading,
    hasPlate ? 'done' : 'needs_plate'
  );
  if (photo?.state === 'needs_plate')
    await announce(db, 'changed', [{ id: eventId, district: photo.district }]);
}

/**
 * Stores a photo's reading. A confident one becomes the event's plate or, where
 * the event has another, a hint on its alert.
 */
export async function settleReading(
  bench: Bench,
  eventId: string,
  reading: Reading
): Promise<void> {
  const { db } = bench;
  if (!isConfident(reading)) return settleUnsure(db, eventId, reading);
  const given = await lockForPlate(db, eventId, reading.plate);
  const [photo] = await storeReading(db, eventId, reading, 'done');
  if (!photo) return;
  if (!given) await givePlate(bench, eventId, reading.plate);
  else if (given !== reading.plate)
    await hintAtPlate(db, eventId, reading.plate);
}
