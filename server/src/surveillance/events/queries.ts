import { readingKey } from '@mining-permits/contract/plates';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  CheckpointEvent,
  EventQuery,
  NeedsPlateQuery,
} from '@mining-permits/contract/schemas/events';
import { and, eq, type SQL } from 'drizzle-orm';
import { pageOf } from '../../db/paging';
import {
  checkpointEvents,
  checkpoints,
  eventPhotos,
} from '../../db/tables/surveillance';
import { found } from '../../refusal';
import type { Actor, Context } from '../../services';
import { coversDistrict, whereDistrict } from '../district';
import { presentEvent, selectEvents, withAlerts } from './present';

type Row = Awaited<ReturnType<typeof selectEvents>>[number];

/** Another district's sighting is shown without its alerts or photo. */
async function presentRows(
  { db, actor, language }: Context,
  rows: Row[]
): Promise<CheckpointEvent[]> {
  return (await withAlerts(db, rows)).map(view =>
    presentEvent(
      coversDistrict(actor, view.district)
        ? view
        : { ...view, alerts: [], photo: null },
      language
    )
  );
}

export async function visibleEvent(
  { db, actor }: Context,
  id: string
): Promise<Row> {
  const [row] = await selectEvents(db).where(
    and(eq(checkpointEvents.id, id), whereDistrict(checkpoints.district, actor))
  );
  return found(row);
}

export const getEvent = async (
  context: Context,
  id: string
): Promise<CheckpointEvent> =>
  (await presentRows(context, [await visibleEvent(context, id)]))[0]!;

export async function vehicleHistory(
  context: Context,
  query: EventQuery
): Promise<Page<CheckpointEvent>> {
  const page = await pageOf(
    selectEvents(context.db),
    {
      where: eq(checkpointEvents.regNo, readingKey(query.vehicle)),
      by: [checkpointEvents.capturedAt, checkpointEvents.id],
      keyOf: ({ event }) => [event.capturedAt, event.id],
    },
    query
  );
  return { ...page, items: await presentRows(context, page.items) };
}

export const whereNeedsPlate = (
  actor: Actor,
  district?: string
): SQL | undefined =>
  and(
    eq(eventPhotos.state, 'needs_plate'),
    whereDistrict(eventPhotos.district, actor, district)
  );

export async function needingPlates(
  context: Context,
  query: NeedsPlateQuery
): Promise<Page<CheckpointEvent>> {
  const page = await pageOf(
    selectEvents(context.db),
    {
      where: whereNeedsPlate(context.actor, query.district),
      by: [eventPhotos.receivedAt, eventPhotos.eventId],
      keyOf: ({ photo }) => [photo!.receivedAt, photo!.eventId],
    },
    query
  );
  return { ...page, items: await presentRows(context, page.items) };
}
