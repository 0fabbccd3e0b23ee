import type { AlertState } from '@mining-permits/contract/enums';
import type { RefusalCode } from '@mining-permits/contract/phrases/catalogue';
import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type {
  Alert,
  BulkOutcome,
} from '@mining-permits/contract/schemas/alerts';
import { and, eq, inArray } from 'drizzle-orm';
import { users } from '../../db/tables/accounts';
import { alerts, alertSteps } from '../../db/tables/surveillance';
import { found, Refusal } from '../../refusal';
import type { Actor, Context } from '../../services';
import { updateVehicle } from '../../vehicles/changes';
import { vehicleWithPlate } from '../../vehicles/queries';
import { whereDistrict } from '../district';
import { announce } from './news';
import {
  presentAlert,
  selectAlerts,
  type AlertRow,
  type AlertView,
} from './present';

export const MOVES = {
  acknowledge: 'acknowledged',
  escalate: 'escalated',
  resolve: 'resolved',
} as const;
export type Move = keyof typeof MOVES;

/** Only the directorate may close or alter an escalated alert. */
export const isBeyond = (officer: Actor, state: AlertState): boolean =>
  state === 'escalated' && !hasRole(officer, DIRECTORATE);

/** Why the officer cannot make this move from that state, if there is a reason. */
export function objectionTo(
  move: Move,
  state: AlertState,
  officer: Actor
): RefusalCode | undefined {
  if (state === 'resolved') return 'alert_resolved';
  if (state === 'escalated') {
    if (move !== 'resolve') return 'alert_escalated';
    return isBeyond(officer, state) ? 'alert_for_directorate' : undefined;
  }
  return state === MOVES[move] ? 'alert_acknowledged' : undefined;
}

export async function visibleAlert(
  { db, actor }: Context,
  id: string
): Promise<AlertView> {
  const [view] = await selectAlerts(db).where(
    and(eq(alerts.id, id), whereDistrict(alerts.district, actor))
  );
  return found(view);
}

export async function addStep(
  { db, actor, now }: Context,
  alert: Pick<AlertRow, 'id'> | Pick<AlertRow, 'id'>[],
  kind: (typeof alertSteps.$inferInsert)['kind'],
  note?: string
): Promise<void> {
  await db.insert(alertSteps).values(
    [alert].flat().map(({ id }) => ({
      alertId: id,
      at: now,
      kind,
      officerId: actor.id,
      note,
    }))
  );
}

/** Moves those that it may, and gives the refusal of each of the others. */
async function moveAll(
  context: Context,
  move: Move,
  ids: string[],
  note?: string
): Promise<Map<string, Refusal>> {
  const { db, actor, now } = context;
  const where = and(
    inArray(alerts.id, ids),
    whereDistrict(alerts.district, actor)
  );
  // Read after the lock, so that the second of two officers learns who was first.
  await db
    .select({ id: alerts.id })
    .from(alerts)
    .where(where)
    .orderBy(alerts.id)
    .for('update');
  const rows = await db
    .select({
      id: alerts.id,
      district: alerts.district,
      state: alerts.state,
      name: users.name,
    })
    .from(alerts)
    .leftJoin(users, eq(users.id, alerts.officerId))
    .where(where);

  const seen = new Set(rows.map(({ id }) => id));
  const refusals = new Map(
    ids.filter(id => !seen.has(id)).map(id => [id, new Refusal('not_found')])
  );
  for (const { id, state, name } of rows) {
    const objection = objectionTo(move, state, actor);
    if (objection) refusals.set(id, new Refusal(objection, { name }));
  }
  const moved = rows.filter(({ id }) => !refusals.has(id));
  if (moved.length > 0) {
    const state = MOVES[move];
    await db
      .update(alerts)
      .set({
        state,
        officerId: actor.id,
        note,
        resolvedAt: state === 'resolved' ? now : null,
      })
      .where(
        inArray(
          alerts.id,
          moved.map(({ id }) => id)
        )
      );
    await addStep(context, moved, state, note);
    await announce(db, 'changed', moved);
  }
  return refusals;
}

export async function moveAlert(
  context: Context,
  move: Move,
  id: string,
  note?: string
): Promise<Alert> {
  const refusal = (await moveAll(context, move, [id], note)).get(id);
  if (refusal) throw refusal;
  return presentAlert(await visibleAlert(context, id), context.language);
}

export async function resolveMany(
  context: Context,
  ids: string[],
  note: string
): Promise<BulkOutcome> {
  const refusals = await moveAll(context, 'resolve', ids, note);
  return {
    resolved: new Set(ids).size - refusals.size,
    skipped: [...refusals].map(([id, refusal]) => ({
      id,
      ...refusal.body(context.language),
    })),
  };
}

export async function blockVehicle(
  context: Context,
  id: string,
  note: string
): Promise<Alert> {
  const view = await visibleAlert(context, id);
  const vehicle = await vehicleWithPlate(context, view.alert.regNo);
  if (!vehicle) throw new Refusal('alert_vehicle_unregistered');
  await updateVehicle(context, vehicle.id, () => ({ blockReason: note }));
  await addStep(context, view.alert, 'vehicle_blocked', note);
  return presentAlert(view, context.language);
}
