import type { Language } from '@mining-permits/contract/enums';
import { toTonnes } from '@mining-permits/contract/quantities';
import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/store';
import {
  alerts,
  checkpointEvents,
  checkpoints,
  eventPhotos,
} from '../../db/tables/surveillance';
import { presentAlert, type AlertRow } from '../alerts/present';
import type { EventRow } from './arrival';

export type PhotoRow = typeof eventPhotos.$inferSelect;

export interface EventView {
  event: EventRow;
  gateName: string;
  photo: PhotoRow | null;
  alerts: AlertRow[];
}

export const selectEvents = (db: Db) =>
  db
    .select({
      event: checkpointEvents,
      gateName: checkpoints.name,
      district: checkpoints.district,
      photo: eventPhotos,
    })
    .from(checkpointEvents)
    .innerJoin(checkpoints, eq(checkpoints.id, checkpointEvents.checkpointId))
    .leftJoin(eventPhotos, eq(eventPhotos.eventId, checkpointEvents.id))
    .$dynamic();

export async function withAlerts<Row extends Omit<EventView, 'alerts'>>(
  db: Db,
  rows: Row[]
): Promise<(Row & EventView)[]> {
  if (rows.length === 0) return [];
  const raised = await db
    .select()
    .from(alerts)
    .where(
      inArray(
        alerts.eventId,
        rows.map(({ event }) => event.id)
      )
    )
    .orderBy(alerts.id);
  return rows.map(row => ({
    ...row,
    alerts: raised.filter(({ eventId }) => eventId === row.event.id),
  }));
}

export async function storedEvents(
  db: Db,
  ids: string[]
): Promise<Map<string, EventView>> {
  if (ids.length === 0) return new Map();
  const views = await withAlerts(
    db,
    await selectEvents(db).where(inArray(checkpointEvents.id, ids))
  );
  return new Map(views.map(view => [view.event.id, view]));
}

export const presentEvent = (
  { event, gateName, photo, alerts: raised }: EventView,
  language: Language
): CheckpointEvent => ({
  id: event.id,
  checkpointId: event.checkpointId,
  checkpointName: gateName,
  vehicleRegNo: event.regNo,
  firstReading: event.firstReading,
  capturedAt: event.capturedAt.toISOString(),
  weightTonnes: event.netKg && toTonnes(event.netKg),
  grossTonnes: event.grossKg && toTonnes(event.grossKg),
  load: event.load,
  photoUrl: photo?.url ?? null,
  location: { lat: event.lat, lng: event.lng },
  loadingPoint: event.loadingPoint,
  permitId: event.permitId,
  reading:
    photo?.readConfidence == null
      ? undefined
      : { plate: photo.readPlate, confidence: photo.readConfidence },
  alerts: raised.map(alert =>
    presentAlert({ alert, event, gateName }, language)
  ),
});
