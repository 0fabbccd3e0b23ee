import {
  APPLICANTS,
  APPLICATION_ACTIONS,
  needsRemarks,
  type ApplicationAction,
} from '@mining-permits/contract/eservices';
import type { RefusalCode } from '@mining-permits/contract/phrases/catalogue';
import { DIRECTORATE, hasRole, OFFICERS } from '@mining-permits/contract/roles';
import type {
  Application,
  FiledForm,
  NewApplication,
} from '@mining-permits/contract/schemas/eservices';
import { eq } from 'drizzle-orm';
import { applications } from '../db/tables/eservices';
import { desiltingPermissions } from '../db/tables/surveillance';
import { attachFiles } from '../files/records';
import { Refusal } from '../refusal';
import type { Actor, Context } from '../services';
import { extendSite } from '../sites/review';
import { presentFilings, stepNow, visibleFiling } from './filings';
import { FORM_READERS } from './forms';

type Row = typeof applications.$inferSelect;

const OUTCOMES = {
  review: 'under_review',
  approve: 'approved',
  reject: 'rejected',
} as const;

function objection(
  action: ApplicationAction,
  actor: Actor,
  { state, serviceType, userId }: Pick<Row, 'state' | 'serviceType' | 'userId'>
): RefusalCode | undefined {
  if (!hasRole(actor, OFFICERS)) return 'forbidden';
  if (userId === actor.id) return 'own_filing';
  if (state === 'approved' || state === 'rejected')
    return 'application_decided';
  if (action === 'review')
    return state === 'submitted' ? undefined : 'already_taken_up';
  return serviceType === 'licence_renewal' && !hasRole(actor, DIRECTORATE)
    ? 'renewal_for_directorate'
    : undefined;
}

export const presentApplications = async (
  context: Context,
  rows: Row[]
): Promise<Application[]> =>
  (await presentFilings(context, rows)).map(application => ({
    ...(application as typeof application & FiledForm),
    actions: APPLICATION_ACTIONS.filter(
      action => !objection(action, context.actor, application)
    ),
  }));

export async function submitApplication(
  context: Context,
  { serviceType, fields, attachments = [] }: NewApplication
): Promise<Row> {
  const { db, actor, now } = context;
  if (!hasRole(actor, APPLICANTS[serviceType]))
    throw new Refusal('service_not_offered');
  const district = actor.district!;
  const sent =
    serviceType === 'licence_renewal'
      ? 'filing.sent_to_directorate'
      : 'filing.sent';
  const [row] = await db
    .insert(applications)
    .values({
      userId: actor.id,
      district,
      serviceType,
      fields: await FORM_READERS[serviceType](context, fields),
      attachments: [...new Set(attachments)],
      state: 'submitted',
      steps: [stepNow(context, sent, { district })],
      createdAt: now,
    })
    .returning();
  await attachFiles(context, attachments, { recordId: row!.id, district });
  return row!;
}

/** What an approval changes elsewhere. */
async function grant(context: Context, row: Row & FiledForm): Promise<void> {
  const form: FiledForm = row;
  if (form.serviceType === 'licence_renewal') {
    await extendSite(context, form.fields.siteId, form.fields.validTo);
  } else if (form.serviceType === 'desilting') {
    const { vehicles, fromDay, toDay } = form.fields;
    await context.db.insert(desiltingPermissions).values(
      vehicles.map(regNo => ({
        regNo,
        fromDay,
        toDay,
        applicationId: row.id,
      }))
    );
  }
}

export async function moveApplication(
  context: Context,
  id: string,
  action: ApplicationAction,
  remarks?: string
): Promise<Row> {
  const row = await visibleFiling(context, applications, id, { lock: true });
  const refused = objection(action, context.actor, row);
  if (refused) throw new Refusal(refused);
  if (!remarks && needsRemarks(row.serviceType, action)) {
    throw new Refusal('remarks_needed', { field: 'remarks' });
  }
  const state = OUTCOMES[action];
  const change = {
    state,
    remarks: remarks ?? null,
    steps: [
      ...row.steps,
      stepNow(context, `filing.${state}`, { note: remarks }),
    ],
  };
  await context.db
    .update(applications)
    .set(change)
    .where(eq(applications.id, id));
  if (action === 'approve') await grant(context, row as Row & FiledForm);
  return { ...row, ...change };
}
