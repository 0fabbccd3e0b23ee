import type { Language } from '@mining-permits/contract/enums';
import { readingKey } from '@mining-permits/contract/plates';
import type { RefusalBody } from '@mining-permits/contract/schemas/common';
import {
  NewEvent,
  type CheckpointEvent,
} from '@mining-permits/contract/schemas/events';
import { MINUTE_MS } from '@mining-permits/contract/time';
import { eq } from 'drizzle-orm';
import { newId } from '../../db/columns';
import type { Ticket } from '../../db/idempotency';
import type { Db } from '../../db/store';
import { checkpoints } from '../../db/tables/surveillance';
import { photoType } from '../../files/contentType';
import { diskShelf } from '../../files/disk';
import { fileUrlOf } from '../../files/records';
import { digestOf } from '../../http/multipart';
import { checker } from '../../http/validation';
import { outcomeOf, Refusal } from '../../refusal';
import type { Services } from '../../services';
import type { Gate } from '../gates/gates';
import { arrivalOf, type Arrival } from './arrival';
import { eventIngester, type Upload } from './ingest';
import type { LeaseMap } from './leaseMap';

export interface Sender {
  gate: Gate;
  language: Language;
  ticket?: Ticket;
}

/** Takes what a gate sends, unchecked, and answers once it is stored. */
export interface Intake {
  one(sender: Sender, input: unknown, photo?: Buffer): Promise<CheckpointEvent>;
  many(
    sender: Sender,
    inputs: unknown[]
  ): Promise<(CheckpointEvent | RefusalBody)[]>;
}

/** How stale a gate's "last heard" may be, so that it is not written each time. */
const HEARD_STEP_MS = MINUTE_MS;

const checkEvent = checker(NewEvent);

/** A gate that reuses an id for another truck must not lose that event unseen. */
function idClash(
  { reading }: Arrival,
  stored: CheckpointEvent
): Refusal | null {
  const plate = stored.firstReading ?? stored.vehicleRegNo;
  if (!reading || !plate || reading === plate) return null;
  return [plate, stored.vehicleRegNo, ''].includes(readingKey(reading))
    ? null
    : new Refusal('event_id_taken', { field: 'id', plate });
}

export function eventIntake(
  services: Services,
  leases: (db: Db) => Promise<LeaseMap>
): Intake {
  const { store, clock, settings } = services;
  const ingest = eventIngester(services, leases);
  const shelf = diskShelf(settings.dataDir);

  function read(
    input: unknown,
    gate: Gate,
    now: Date,
    photo?: Buffer
  ): Arrival {
    const event = checkEvent(input);
    if (event instanceof Refusal) throw event;
    return arrivalOf(event, gate, now, photo && digestOf(photo));
  }

  async function take(upload: Upload, now: Date): Promise<CheckpointEvent[]> {
    const { gate, arrivals } = upload;
    const isStale = (at: Date | null): boolean =>
      !at || +now - +at >= HEARD_STEP_MS;
    const wrongClock = arrivals.some(arrival => arrival.wrongClock);
    if (isStale(wrongClock ? gate.wrongClockAt : gate.lastHeardAt)) {
      await store.db
        .update(checkpoints)
        .set({ lastHeardAt: now, ...(wrongClock && { wrongClockAt: now }) })
        .where(eq(checkpoints.id, gate.id));
    }
    return ingest(upload);
  }

  return {
    async one(sender, input, bytes) {
      const now = clock();
      const arrival = read(input, sender.gate, now, bytes);
      const photo = bytes && {
        fileId: newId(),
        contentType: await photoType(bytes),
      };
      if (photo) await shelf.save(photo.fileId, bytes);
      const event = (
        await take({ ...sender, arrivals: [arrival], photo }, now)
      )[0]!;
      // A repeat keeps the first sending's photo.
      if (photo && event.photoUrl !== fileUrlOf(photo.fileId))
        await shelf.remove(photo.fileId);
      const clash = idClash(arrival, event);
      if (clash) throw clash;
      return event;
    },

    async many(sender, inputs) {
      const now = clock();
      const outcomes = inputs.map(input =>
        outcomeOf(() => read(input, sender.gate, now))
      );
      const arrivals = outcomes.filter(
        (outcome): outcome is Arrival => !(outcome instanceof Refusal)
      );
      const events = await take({ ...sender, arrivals }, now);
      let next = 0;
      return outcomes.map(outcome => {
        if (outcome instanceof Refusal) return outcome.body(sender.language);
        const event = events[next++]!;
        return idClash(outcome, event)?.body(sender.language) ?? event;
      });
    },
  };
}
