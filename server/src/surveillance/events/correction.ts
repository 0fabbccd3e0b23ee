import { MAX_VALIDITY_HOURS } from '@mining-permits/contract/limits';
import { plateKey } from '@mining-permits/contract/plates';
import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import { HOUR_MS } from '@mining-permits/contract/time';
import { and, between, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { users } from '../../db/tables/accounts';
import { permits } from '../../db/tables/permits';
import {
  alerts,
  checkpointEvents,
  eventPhotos,
} from '../../db/tables/surveillance';
import { Refusal } from '../../refusal';
import type { Context } from '../../services';
import { say } from '../../words';
import { addStep, isBeyond } from '../alerts/actions';
import { announce } from '../alerts/news';
import type { AlertRow } from '../alerts/present';
import type { EventRow } from './arrival';
import { draftAlerts, raiseAlerts } from './consequences';
import type { LeaseMap } from './leaseMap';
import { getEvent, visibleEvent } from './queries';
import { judgeAgain, lockForPlate, type Bench } from './replate';
import { recountScans } from './scans';

type Desk = Context & Bench & { plate: string };

/** A correction must not be a way round an escalation. */
async function change(
  { db, actor }: Desk,
  alert: AlertRow,
  values: Partial<AlertRow>
): Promise<void> {
  if (isBeyond(actor, alert.state)) {
    const [by] = await db
      .select({ name: users.name })
      .from(users)
      .where(eq(users.id, alert.officerId!));
    throw new Refusal('alert_for_directorate', by);
  }
  await db.update(alerts).set(values).where(eq(alerts.id, alert.id));
}

/** Frees the alert's scope, and resolves it if nobody has. */
async function withdraw(desk: Desk, alert: AlertRow): Promise<void> {
  const { actor, now, language, plate } = desk;
  const resolution = {
    state: 'resolved',
    officerId: actor.id,
    resolvedAt: now,
    note: say(language, 'alert.withdrawn_note'),
  } as const;
  await change(desk, alert, {
    scope: null,
    ...(alert.state !== 'resolved' && resolution),
  });
  await addStep(desk, alert, 'withdrawn', plate);
  await announce(desk.db, 'changed', [alert]);
}

/** The event's own alerts follow it to the new plate, if they hold there too. */
async function moveAlerts(desk: Desk, eventId: string): Promise<void> {
  const { db, now, plate } = desk;
  const standing = await db
    .select()
    .from(alerts)
    .where(and(eq(alerts.eventId, eventId), isNotNull(alerts.scope)))
    .for('update');
  const drafts = await draftAlerts(
    db,
    [await judgeAgain(desk, eventId, plate)],
    now
  );
  for (const alert of standing) {
    const twin =
      alert.state !== 'resolved' &&
      drafts.find(({ kind }) => kind === alert.kind);
    const isRepeat =
      twin &&
      (await db.$count(
        alerts,
        and(
          eq(alerts.regNo, twin.regNo),
          eq(alerts.kind, twin.kind),
          eq(alerts.scope, twin.scope!)
        )
      )) > 0;
    if (twin && !isRepeat) {
      const { regNo, scope, evidence, hints, hinted } = twin;
      await change(desk, alert, { regNo, scope, evidence, hints, hinted });
      await addStep(desk, alert, 'plate_corrected', plate);
      await announce(db, 'changed', [alert]);
    } else {
      await withdraw(desk, alert);
    }
  }
  await raiseAlerts(db, drafts);
}

/**
 * The former plate's other events were judged with this one among them. Some of
 * their alerts rested on it, and the rest of its passage stood behind its alerts.
 */
async function reviewFormerPlate(desk: Desk, former: EventRow): Promise<void> {
  const { db, now } = desk;
  const reach = MAX_VALIDITY_HOURS * HOUR_MS;
  const nearby = and(
    eq(checkpointEvents.regNo, former.regNo!),
    between(
      checkpointEvents.capturedAt,
      new Date(+former.capturedAt - reach),
      new Date(+former.capturedAt + reach)
    )
  );
  const comparing = await db
    .select({ alert: alerts, permitId: checkpointEvents.permitId })
    .from(alerts)
    .innerJoin(checkpointEvents, eq(checkpointEvents.id, alerts.eventId))
    .where(
      and(
        nearby,
        inArray(alerts.kind, ['cloned_plate', 'permit_reuse']),
        isNotNull(alerts.scope)
      )
    );
  let stillReused = false;
  for (const { alert, permitId } of comparing) {
    const { findings } = await judgeAgain(desk, alert.eventId);
    if (!findings.some(({ kind }) => kind === alert.kind))
      await withdraw(desk, alert);
    else
      stillReused ||=
        alert.kind === 'permit_reuse' && permitId === former.permitId;
  }
  if (former.isScan && !stillReused) {
    await db
      .update(permits)
      .set({ reusedAt: null })
      .where(eq(permits.id, former.permitId!));
  }

  if (!former.passageAt) return;
  const passage = await db
    .select({ id: checkpointEvents.id })
    .from(checkpointEvents)
    .where(
      and(
        nearby,
        eq(checkpointEvents.checkpointId, former.checkpointId),
        eq(checkpointEvents.passageAt, former.passageAt),
        ne(checkpointEvents.id, former.id)
      )
    );
  for (const { id } of passage)
    await raiseAlerts(
      db,
      await draftAlerts(db, [await judgeAgain(desk, id)], now)
    );
}

/** An officer gives an event its plate, or corrects it. */
export async function correctPlate(
  context: Context,
  leases: LeaseMap,
  id: string,
  typed: string
): Promise<CheckpointEvent> {
  const plate = plateKey(typed);
  if (!plate) throw new Refusal('event_not_a_plate', { field: 'vehicleRegNo' });
  const desk = { ...context, leases, plate };
  await visibleEvent(context, id);
  await lockForPlate(context.db, id, plate);
  const { event: former, district } = await visibleEvent(context, id);
  if (former.regNo !== plate) {
    await moveAlerts(desk, id);
    if (former.regNo) await reviewFormerPlate(desk, former);
    if (former.isScan) await recountScans(context.db, former.permitId!);
    await context.db
      .update(eventPhotos)
      .set({ state: 'done' })
      .where(eq(eventPhotos.eventId, id));
    await announce(context.db, 'changed', [{ id, district }]);
  }
  return getEvent(context, id);
}

export async function dismissPhoto(
  context: Context,
  id: string
): Promise<CheckpointEvent> {
  await visibleEvent(context, id);
  const dismissed = await context.db
    .update(eventPhotos)
    .set({ state: 'done' })
    .where(
      and(eq(eventPhotos.eventId, id), eq(eventPhotos.state, 'needs_plate'))
    )
    .returning();
  if (dismissed.length === 0) throw new Refusal('event_not_waiting');
  return getEvent(context, id);
}
