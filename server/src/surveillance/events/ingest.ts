import type { Language } from '@mining-permits/contract/enums';
import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import { batched } from '../../db/batched';
import {
  recallAnswers,
  rememberAnswers,
  type Ticket,
} from '../../db/idempotency';
import { lockPlates } from '../../db/locks';
import { bulkInsert } from '../../db/bulkInsert';
import { anyOf, hotTransaction, prepared } from '../../db/prepared';
import type { Db } from '../../db/store';
import { checkpointEvents } from '../../db/tables/surveillance';
import type { Refusal } from '../../refusal';
import type { Services } from '../../services';
import type { Gate } from '../gates/gates';
import type { Arrival } from './arrival';
import { draftAlerts, markScans, raiseAlerts } from './consequences';
import { historiesOf } from './history';
import { judgeAll, type Case } from './judge';
import type { LeaseMap } from './leaseMap';
import { recordPhoto, type Photo } from './photos';
import { identify } from './plates';
import { presentEvent, storedEvents, type EventView } from './present';

/** One request from one gate. */
export interface Upload {
  gate: Gate;
  arrivals: Arrival[];
  /** Of its only event. */
  photo?: Photo;
  language: Language;
  ticket?: Ticket;
}

type Outcome = CheckpointEvent[] | Refusal;
type Entry = Arrival & Pick<Upload, 'gate' | 'photo'>;

/** Batches this size seldom share a plate, so they seldom wait for each other. */
const EVENTS_A_BATCH = 200;
const LANES = 4;

const insertEvents = bulkInsert(checkpointEvents);
const selectKnown = prepared(db =>
  db
    .select({ id: checkpointEvents.id })
    .from(checkpointEvents)
    .where(anyOf(checkpointEvents.id, 'ids'))
);

/** Stores and judges the events that are new, and gives all of them by id. */
async function storeAll(
  tx: Db,
  entries: Entry[],
  leases: Promise<LeaseMap>,
  now: Date
): Promise<Map<string, EventView>> {
  const [identities, leaseMap] = await Promise.all([
    identify(
      tx,
      entries.map(({ reading }) => reading)
    ),
    leases,
  ]);
  const events = entries.map(({ event }, index) => {
    const plate = event.regNo && identities[index]!.plate;
    return {
      ...event,
      regNo: plate,
      firstReading: plate === event.regNo ? null : event.regNo,
    };
  });
  const [, known, histories] = await Promise.all([
    // An event with no plate yet is locked under its own id.
    lockPlates(
      tx,
      events.map(({ regNo, id }) => regNo ?? id)
    ),
    selectKnown(tx, { ids: events.map(({ id }) => id) }),
    historiesOf(tx, events),
  ]);

  const views = await storedEvents(
    tx,
    known.map(({ id }) => id)
  );
  const fresh: (Case & Pick<Entry, 'photo'>)[] = [];
  for (const [index, event] of events.entries()) {
    if (views.has(event.id)) continue;
    const { gate, photo } = entries[index]!;
    views.set(event.id, {
      event,
      gateName: gate.name,
      photo: null,
      alerts: [],
    });
    fresh.push({
      event,
      gate,
      photo,
      identity: identities[index]!,
      history: histories[index]!,
    });
  }

  const judgements = judgeAll(
    fresh.filter(({ event }) => event.regNo),
    leaseMap
  );
  const [drafts] = await Promise.all([
    draftAlerts(tx, judgements, now),
    insertEvents(
      tx,
      fresh.map(({ event }) => event)
    ),
    markScans(tx, judgements),
  ]);
  for (const alert of await raiseAlerts(tx, drafts))
    views.get(alert.eventId)!.alerts.push(alert);
  for (const { event, gate, photo } of fresh) {
    const view = views.get(event.id)!;
    if (photo)
      view.photo = await recordPhoto(tx, view, gate.district, photo, now);
  }
  return views;
}

async function ingestAll(
  tx: Db,
  uploads: Upload[],
  leases: (db: Db) => Promise<LeaseMap>,
  now: Date
): Promise<Outcome[]> {
  const earlier = await recallAnswers<CheckpointEvent[]>(
    tx,
    uploads.map(({ ticket }) => ticket)
  );
  const entries = uploads.flatMap(({ arrivals, gate, photo }, index) =>
    earlier[index]
      ? []
      : arrivals.map(({ event, reading, wrongClock }) => ({
          event,
          reading,
          wrongClock,
          gate,
          photo,
        }))
  );
  const views = await storeAll(tx, entries, leases(tx), now);
  const outcomes = uploads.map(
    ({ arrivals, language }, index) =>
      earlier[index] ??
      arrivals.map(({ event }) => presentEvent(views.get(event.id)!, language))
  );
  await rememberAnswers(
    tx,
    uploads.flatMap(({ ticket }, index) =>
      earlier[index] ? [] : { ticket, answer: outcomes[index], at: now }
    )
  );
  return outcomes;
}

export type Ingest = (upload: Upload) => Promise<CheckpointEvent[]>;

/** The one way in for events, single or batched, by group commit. */
export const eventIngester = (
  { store, clock }: Services,
  leases: (db: Db) => Promise<LeaseMap>
): Ingest =>
  batched<Upload, CheckpointEvent[]>(
    uploads =>
      hotTransaction(store, tx => ingestAll(tx, uploads, leases, clock())),
    {
      lanes: LANES,
      capacity: EVENTS_A_BATCH,
      weigh: ({ arrivals }) => arrivals.length,
      keyOf: ({ ticket }) => ticket?.slot ?? '',
    }
  );
