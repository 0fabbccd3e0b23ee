import type { AlertAction } from '@mining-permits/contract/enums';
import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import { and, desc, eq, lte } from 'drizzle-orm';
import { users } from '../../db/tables/accounts';
import { siteTerms } from '../../db/tables/sites';
import { alertSteps } from '../../db/tables/surveillance';
import { permitsById } from '../../permits/queries';
import { presentPermit, type PermitView } from '../../permits/view';
import type { Context } from '../../services';
import { vehicleWithPlate } from '../../vehicles/queries';
import { remark } from '../../words';
import { getEvent } from '../events/queries';
import {
  isBeyond,
  MOVES,
  objectionTo,
  visibleAlert,
  type Move,
} from './actions';
import { presentAlert, type AlertView } from './present';

async function timelineOf(
  { db, language }: Context,
  { alert, gateName }: AlertView
): Promise<AlertDetail['timeline']> {
  const steps = await db
    .select({
      at: alertSteps.at,
      kind: alertSteps.kind,
      note: alertSteps.note,
      name: users.name,
    })
    .from(alertSteps)
    .innerJoin(users, eq(users.id, alertSteps.officerId))
    .where(eq(alertSteps.alertId, alert.id))
    .orderBy(alertSteps.seq);
  return [
    {
      at: alert.createdAt,
      kind: 'raised' as const,
      note: null,
      name: gateName,
    },
    ...steps,
  ].map(({ at, kind, note, name }) => {
    const namesPlate = kind === 'plate_corrected' || kind === 'withdrawn';
    return {
      ...remark(language, `alert.${kind}`, { name, plate: note }),
      at: at.toISOString(),
      note: namesPlate ? null : note,
    };
  });
}

/** The lease as it was when the permit was issued. */
async function boundaryOf(
  { db }: Context,
  permit: PermitView
): Promise<AlertDetail['boundary']> {
  const [terms] = await db
    .select({ boundary: siteTerms.boundary })
    .from(siteTerms)
    .where(
      and(
        eq(siteTerms.siteId, permit.sourceId),
        lte(siteTerms.approvedAt, permit.issuedAt)
      )
    )
    .orderBy(desc(siteTerms.approvedAt))
    .limit(1);
  return terms?.boundary ?? null;
}

export async function alertDetail(
  context: Context,
  id: string
): Promise<AlertDetail> {
  const { db, actor, now, language } = context;
  const view = await visibleAlert(context, id);
  const { alert } = view;
  const [event, timeline, vehicle, [permit]] = await Promise.all([
    getEvent(context, alert.eventId),
    timelineOf(context, view),
    vehicleWithPlate(context, alert.regNo),
    permitsById(db, { ids: [view.event.permitId] }),
  ]);
  const actions: AlertAction[] = (Object.keys(MOVES) as Move[]).filter(
    move => !objectionTo(move, alert.state, actor)
  );
  if (!isBeyond(actor, alert.state)) actions.push('correct_plate');
  if (vehicle && !vehicle.blocked) actions.push('block_vehicle');
  return {
    ...presentAlert(view, language),
    event,
    timeline,
    actions,
    permit: permit
      ? { ...presentPermit(permit, now), issuerName: permit.issuerName ?? '' }
      : null,
    vehicle: vehicle
      ? { ...vehicle, ownerName: vehicle.transporterName ?? '' }
      : null,
    boundary: permit ? await boundaryOf(context, permit) : null,
    otherSighting: alert.evidence.otherSighting ?? null,
  };
}
