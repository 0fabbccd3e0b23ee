import { MAX_COUNT } from '@mining-permits/contract/limits';
import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type { Page, Paging } from '@mining-permits/contract/schemas/common';
import type { SiteRequest } from '@mining-permits/contract/schemas/sites';
import { and, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { newId } from '../db/columns';
import { mapPage, pageOf } from '../db/paging';
import type { Db } from '../db/store';
import { users } from '../db/tables/accounts';
import { installation } from '../db/tables/core';
import { sites, siteTerms } from '../db/tables/sites';
import { found, Refusal } from '../refusal';
import type { Context } from '../services';
import type { Terms } from './present';

/** Held by whatever changes a site's terms. */
export async function lockSite(
  tx: Db,
  id: string
): Promise<typeof sites.$inferSelect> {
  return found(
    (
      await tx.select().from(sites).where(eq(sites.id, id)).for('no key update')
    )[0]
  );
}

/** Puts terms in force from now, and dates the end of those before. */
async function enact(
  { db, now }: Context,
  { id, siteId }: Pick<Terms, 'id' | 'siteId'>
): Promise<void> {
  const { termsId } = await lockSite(db, siteId);
  if (termsId)
    await db
      .update(siteTerms)
      .set({ supersededAt: now })
      .where(eq(siteTerms.id, termsId));
  await db
    .update(siteTerms)
    .set({ approvedAt: now, rejection: null })
    .where(eq(siteTerms.id, id));
  await db.update(sites).set({ termsId: id }).where(eq(sites.id, siteId));
  await db
    .update(installation)
    .set({ termsVersion: sql`${installation.termsVersion} + 1` });
}

async function decide(
  context: Context,
  terms: Pick<Terms, 'id' | 'siteId'>,
  rejection?: string
): Promise<void> {
  if (!rejection) return enact(context, terms);
  await context.db
    .update(siteTerms)
    .set({ rejection })
    .where(eq(siteTerms.id, terms.id));
}

const selectRequests = (db: Db) =>
  db
    .select({
      id: siteTerms.id,
      siteId: sites.id,
      kind: sites.kind,
      number: sites.number,
      ownerName: users.name,
      district: sites.district,
      isNew: isNull(sites.termsId).mapWith(Boolean),
      submittedAt: siteTerms.submittedAt,
    })
    .from(siteTerms)
    .innerJoin(sites, eq(sites.id, siteTerms.siteId))
    .innerJoin(users, eq(users.id, sites.ownerId))
    .$dynamic();

const presentRequest = ({
  submittedAt,
  ...request
}: Awaited<ReturnType<typeof selectRequests>>[number]): SiteRequest => ({
  ...request,
  createdAt: submittedAt.toISOString(),
});

/** A site in a registration is decided with its owner instead. */
const whereWaiting: SQL | undefined = and(
  isNull(siteTerms.approvedAt),
  isNull(siteTerms.rejection),
  eq(users.status, 'active')
);

export async function listRequests(
  { db }: Context,
  paging: Paging
): Promise<Page<SiteRequest>> {
  const page = await pageOf(
    selectRequests(db),
    { where: whereWaiting, by: [siteTerms.id], keyOf: row => [row.id] },
    paging
  );
  return mapPage(page, presentRequest);
}

export const countRequests = async ({
  db,
  actor,
}: Context): Promise<Record<string, number>> =>
  hasRole(actor, DIRECTORATE)
    ? {
        siteRequests: (
          await selectRequests(db).where(whereWaiting).limit(MAX_COUNT)
        ).length,
      }
    : {};

export async function siteRequest(
  { db }: Context,
  id: string
): Promise<SiteRequest> {
  return presentRequest(
    found((await selectRequests(db).where(eq(siteTerms.id, id)))[0])
  );
}

/** Approves one version of a site's terms or, given a reason, rejects it. */
export async function decideRequest(
  context: Context,
  request: SiteRequest,
  rejection?: string
): Promise<SiteRequest> {
  await lockSite(context.db, request.siteId);
  const [waiting] = await selectRequests(context.db).where(
    and(eq(siteTerms.id, request.id), whereWaiting)
  );
  if (!waiting) throw new Refusal('terms_decided');
  await decide(context, request, rejection);
  return request;
}

export async function decideRegisteredSites(
  context: Context,
  ownerId: string,
  rejection?: string
): Promise<void> {
  const asked = await selectRequests(context.db).where(
    and(eq(sites.ownerId, ownerId), isNull(siteTerms.approvedAt))
  );
  for (const terms of asked) await decide(context, terms, rejection);
}

/** Moves an approved site's last day later, as a new dated version. */
export async function extendSite(
  context: Context,
  siteId: string,
  validTo: string
): Promise<void> {
  const { db, now } = context;
  const { termsId } = await lockSite(db, siteId);
  const [terms] = await db
    .select()
    .from(siteTerms)
    .where(eq(siteTerms.id, found(termsId)));
  if (terms!.validTo >= validTo) return;
  const renewed = { ...terms!, id: newId(), validTo, submittedAt: now };
  await db.insert(siteTerms).values(renewed);
  await enact(context, renewed);
  // Or a change that was already waiting would undo the renewal.
  await db
    .update(siteTerms)
    .set({ validTo })
    .where(
      and(
        eq(siteTerms.siteId, siteId),
        isNull(siteTerms.approvedAt),
        lt(siteTerms.validTo, validTo)
      )
    );
}
