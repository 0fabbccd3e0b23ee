import type { Boundary } from '@mining-permits/contract/boundary';
import type { SiteKind } from '@mining-permits/contract/enums';
import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  Lease,
  Overlap,
  SiteQuery,
  Stockyard,
} from '@mining-permits/contract/schemas/sites';
import { indianYear } from '@mining-permits/contract/time';
import { and, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { given, mapPage, pageOf } from '../db/paging';
import { users } from '../db/tables/accounts';
import { leaseYears } from '../db/tables/permits';
import { sites, siteTerms } from '../db/tables/sites';
import { found, Refusal } from '../refusal';
import type { Context } from '../services';
import { findCrossings } from './boundary/crossings';
import { hectares, pathsOf, sharedLand } from './boundary/geometry';
import {
  presentLease,
  presentStockyard,
  shownTerms,
  stateOf,
  type SiteView,
} from './present';

const current = alias(siteTerms, 'current');
const proposed = alias(siteTerms, 'proposed');

const selectSites = ({ db, now }: Context) =>
  db
    .select({
      site: sites,
      ownerName: users.name,
      current,
      proposed,
      issuedKg: leaseYears.issuedKg,
    })
    .from(sites)
    .innerJoin(users, eq(users.id, sites.ownerId))
    .leftJoin(current, eq(current.id, sites.termsId))
    .leftJoin(
      proposed,
      and(eq(proposed.siteId, sites.id), isNull(proposed.approvedAt))
    )
    .leftJoin(
      leaseYears,
      and(eq(leaseYears.siteId, sites.id), eq(leaseYears.year, indianYear(now)))
    )
    .$dynamic();

function whereVisible({ actor }: Context): SQL | undefined {
  if (hasRole(actor, DIRECTORATE)) return undefined;
  return actor.role === 'district_officer'
    ? or(
        eq(sites.district, actor.district!),
        eq(users.district, actor.district!)
      )
    : eq(sites.ownerId, actor.id);
}

export async function visibleSite(
  context: Context,
  kind: SiteKind,
  id: string
): Promise<SiteView> {
  const [view] = await selectSites(context).where(
    and(eq(sites.id, id), eq(sites.kind, kind), whereVisible(context))
  );
  return found(view);
}

const listSites = (
  context: Context,
  kind: SiteKind,
  query: SiteQuery
): Promise<Page<SiteView>> =>
  pageOf(
    selectSites(context),
    {
      where: and(
        eq(sites.kind, kind),
        whereVisible(context),
        given(query.ownerId, id => eq(sites.ownerId, id))
      ),
      by: [sites.id],
      keyOf: row => [row.site.id],
    },
    query
  );

export const listLeases = async (
  context: Context,
  query: SiteQuery
): Promise<Page<Lease>> =>
  mapPage(await listSites(context, 'lease', query), view =>
    presentLease(view, context.now)
  );

export const listStockyards = async (
  context: Context,
  query: SiteQuery
): Promise<Page<Stockyard>> =>
  mapPage(await listSites(context, 'stockyard', query), view =>
    presentStockyard(view, context.now)
  );

export const getLease = async (context: Context, id: string): Promise<Lease> =>
  presentLease(await visibleSite(context, 'lease', id), context.now);

export const getStockyard = async (
  context: Context,
  id: string
): Promise<Stockyard> =>
  presentStockyard(await visibleSite(context, 'stockyard', id), context.now);

function overlapHa(one: Boundary, other: Boundary): number {
  // Two that are each simple enough may still cross too often to clip.
  if (findCrossings([...pathsOf(one), ...pathsOf(other)]).tooIntricate)
    throw new Refusal('boundary_intricate');
  return hectares(sharedLand(one, other));
}

/** Other leases, approved or asked for, on the ground that this one asks for. */
export async function overlapsOf(
  context: Context,
  id: string
): Promise<Page<Overlap>> {
  const view = await visibleSite(context, 'lease', id);
  const { box, boundary } = view.proposed ?? shownTerms(view);
  const edge = (name: string): SQL =>
    sql`(${siteTerms.box} ->> ${name})::float8`;
  const nearby = context.db
    .select({ id: siteTerms.siteId })
    .from(siteTerms)
    .where(
      and(
        isNull(siteTerms.supersededAt),
        isNull(siteTerms.rejection),
        sql`${edge('west')} < ${box!.east} and ${edge('east')} > ${box!.west}`,
        sql`${edge('south')} < ${box!.north} and ${edge('north')} > ${box!.south}`
      )
    );
  const others = await selectSites(context).where(
    and(ne(sites.id, id), inArray(sites.id, nearby))
  );
  const items = others.flatMap(other =>
    [other.current, other.proposed]
      .flatMap(terms => (terms && !terms.rejection ? terms : []))
      .map(terms => ({
        leaseId: other.site.id,
        leaseNo: other.site.number,
        ownerName: other.ownerName,
        status: stateOf(terms),
        overlapHa: overlapHa(boundary!, terms.boundary!),
        boundary: terms.boundary!,
      }))
      .filter(overlap => overlap.overlapHa > 0)
      .slice(0, 1)
  );
  return { items, nextCursor: null };
}
