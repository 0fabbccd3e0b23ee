import type { Language } from '@mining-permits/contract/enums';
import type { Alert } from '@mining-permits/contract/schemas/alerts';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../db/store';
import {
  alerts,
  checkpointEvents,
  checkpoints,
} from '../../db/tables/surveillance';
import { remark, say } from '../../words';
import type { EventRow } from '../events/arrival';
import { RULES } from '../rules/index';

export type AlertRow = typeof alerts.$inferSelect;

export interface AlertView {
  alert: AlertRow;
  event: Pick<
    EventRow,
    'permitId' | 'checkpointId' | 'lat' | 'lng' | 'capturedAt'
  >;
  gateName: string;
}

const { permitId, checkpointId, lat, lng, capturedAt } = checkpointEvents;

export const selectAlerts = (db: Db) =>
  db
    .select({
      alert: alerts,
      event: { permitId, checkpointId, lat, lng, capturedAt },
      gateName: checkpoints.name,
    })
    .from(alerts)
    .innerJoin(checkpointEvents, eq(checkpointEvents.id, alerts.eventId))
    .innerJoin(checkpoints, eq(checkpoints.id, checkpointId))
    .$dynamic();

/** In the order asked for. */
export async function alertsById(db: Db, ids: string[]): Promise<AlertView[]> {
  if (ids.length === 0) return [];
  const views = new Map(
    (await selectAlerts(db).where(inArray(alerts.id, ids))).map(view => [
      view.alert.id,
      view,
    ])
  );
  return ids.flatMap(id => views.get(id) ?? []);
}

export function presentAlert(
  { alert, event, gateName }: AlertView,
  language: Language
): Alert {
  const { says, measured, limit, values } = alert.evidence;
  const { severity, unit } = RULES[alert.kind];
  return {
    id: alert.id,
    eventId: alert.eventId,
    kind: alert.kind,
    severity,
    district: alert.district,
    state: alert.state,
    officerId: alert.officerId,
    note: alert.note,
    vehicleRegNo: alert.regNo,
    permitId: event.permitId,
    checkpointId: event.checkpointId,
    checkpointName: gateName,
    location: { lat: event.lat, lng: event.lng },
    capturedAt: event.capturedAt.toISOString(),
    createdAt: alert.createdAt.toISOString(),
    evidence: {
      message: say(language, says, { measured, limit, ...values }),
      measured,
      limit,
      unit,
    },
    hints: alert.hints.map(hint =>
      remark(language, `hint.${hint.kind}`, hint.values)
    ),
  };
}
