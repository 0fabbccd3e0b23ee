import { eq } from 'drizzle-orm';
import { lockPlates } from '../../db/locks';
import type { Db } from '../../db/store';
import { checkpointEvents } from '../../db/tables/surveillance';
import type { AlertRow } from '../alerts/present';
import { draftAlerts, markScans, raiseAlerts } from './consequences';
import type { EventRow } from './arrival';
import { historiesOf } from './history';
import { judgeAll, type Judgement } from './judge';
import type { LeaseMap } from './leaseMap';
import { identify } from './plates';
import { selectEvents } from './present';

/** What judging a stored event works with. */
export interface Bench {
  db: Db;
  now: Date;
  leases: LeaseMap;
}

/**
 * Judges a stored event as it now stands beside all the others, under another
 * plate if one is given, and saves the event. Its plate must be locked.
 */
export async function judgeAgain(
  { db, leases }: Bench,
  eventId: string,
  newPlate?: string
): Promise<Judgement> {
  const [row] = await selectEvents(db).where(eq(checkpointEvents.id, eventId));
  const { event: stored, gateName: name, district } = row!;
  const [identity] = await identify(db, [newPlate ?? stored.regNo!]);
  const event = { ...stored, regNo: identity!.plate };
  if (event.regNo !== stored.regNo) event.firstReading ??= stored.regNo;
  const save = (columns: Partial<EventRow>) =>
    db
      .update(checkpointEvents)
      .set(columns)
      .where(eq(checkpointEvents.id, eventId));
  // Out of any passage, it is not among its own plate's sightings.
  await save({ passageAt: null });
  const [history] = await historiesOf(db, [event]);
  const [judgement] = judgeAll(
    [
      {
        event,
        gate: { name, district },
        identity: identity!,
        history: history!,
      },
    ],
    leases
  );
  await save(event);
  await markScans(db, [judgement!]);
  return judgement!;
}

/**
 * Takes the locks for giving an event this plate, and gives the plate that the
 * event has under them.
 */
export async function lockForPlate(
  db: Db,
  eventId: string,
  reading: string
): Promise<string | null> {
  const [identity] = await identify(db, [reading]);
  const plateNow = async (): Promise<string | null> =>
    (
      await db
        .select({ regNo: checkpointEvents.regNo })
        .from(checkpointEvents)
        .where(eq(checkpointEvents.id, eventId))
    )[0]!.regNo;
  for (let plate = await plateNow(); ;) {
    await lockPlates(db, [plate ?? eventId, identity!.plate]);
    const locked = await plateNow();
    if (locked === plate) return plate;
    plate = locked;
  }
}

/** Judges an event that came with no plate, unless it has been given one since. */
export async function givePlate(
  bench: Bench,
  eventId: string,
  reading: string
): Promise<AlertRow[]> {
  if (await lockForPlate(bench.db, eventId, reading)) return [];
  const judgement = await judgeAgain(bench, eventId, reading);
  return raiseAlerts(
    bench.db,
    await draftAlerts(bench.db, [judgement], bench.now)
  );
}
