import type { SiteKind } from '@mining-permits/contract/enums';
import { toKg } from '@mining-permits/contract/quantities';
import type {
  Lease,
  LeaseChange,
  NewLease,
  NewStockyard,
  Stockyard,
  StockyardChange,
} from '@mining-permits/contract/schemas/sites';
import { plainText } from '@mining-permits/contract/typing';
import { and, eq, exists, isNotNull, isNull } from 'drizzle-orm';
import { newId } from '../db/columns';
import { sites, siteTerms } from '../db/tables/sites';
import { attachFiles } from '../files/records';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { checkedBoundary, checkInIndia } from './boundary/check';
import { boxOf, hectares, pointInside } from './boundary/geometry';
import { shownTerms, type Terms } from './present';
import { getLease, getStockyard, visibleSite } from './queries';
import { lockSite } from './review';

type Asked = Partial<Terms>;

const NUMBER_FIELD = { lease: 'leaseNo', stockyard: 'licenceNo' };

/** A separator counts only between digits: 1/23 and 12/3 are different leases. */
const numberKeyOf = (number: string): string =>
  plainText(number)
    .toUpperCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, '/')
    .replace(/(?<!\d)\/|\/(?!\d)/g, '');

function leaseTerms({
  boundary: sent,
  annualCapTonnes,
  areaHa,
  mineral,
  validTo,
  fileUrl,
}: LeaseChange): Asked {
  const boundary = sent && checkedBoundary(sent);
  return {
    mineral,
    validTo,
    fileUrl,
    boundary,
    annualCapKg: annualCapTonnes && toKg(annualCapTonnes),
    areaHa: areaHa ?? (boundary && hectares(boundary)),
    box: boundary && boxOf(boundary),
    location: boundary && pointInside(boundary),
  };
}

function stockyardTerms({
  location,
  validTo,
  fileUrl,
}: StockyardChange): Asked {
  if (location) checkInIndia(location, 'location');
  return { location, validTo, fileUrl };
}

/** Replaces what was asked before, under a new id, so no stale review passes. */
async function propose(
  context: Context,
  site: { id: string; district: string },
  asked: Asked,
  base?: Terms
): Promise<void> {
  const { db, actor, now } = context;
  const stated = Object.fromEntries(
    Object.entries(asked).filter(([, value]) => value !== undefined)
  );
  // The officers of the owner's district see the site too.
  for (const { id, district } of [site, actor])
    await attachFiles(context, [asked.fileUrl], {
      recordId: id,
      district: district!,
    });
  await db
    .delete(siteTerms)
    .where(and(eq(siteTerms.siteId, site.id), isNull(siteTerms.approvedAt)));
  await db.insert(siteTerms).values({
    ...({ ...base, ...stated } as Terms),
    id: newId(),
    siteId: site.id,
    submittedAt: now,
    approvedAt: null,
    rejection: null,
  });
}

async function addSite(
  context: Context,
  kind: SiteKind,
  number: string,
  district: string | undefined,
  asked: Asked
): Promise<string> {
  const { db, actor, now } = context;
  const numberKey = numberKeyOf(number);
  // A site that was turned down keeps no hold on its number.
  const rejection = db
    .select()
    .from(siteTerms)
    .where(and(eq(siteTerms.siteId, sites.id), isNotNull(siteTerms.rejection)));
  await db
    .delete(sites)
    .where(
      and(
        eq(sites.kind, kind),
        eq(sites.numberKey, numberKey),
        isNull(sites.termsId),
        exists(rejection)
      )
    );
  const [site] = await db
    .insert(sites)
    .values({
      kind,
      number,
      numberKey,
      ownerId: actor.id,
      district: district ?? actor.district!,
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning();
  if (!site)
    throw new Refusal('site_number_taken', {
      field: NUMBER_FIELD[kind],
      number,
    });
  await propose(context, site, asked);
  return site.id;
}

async function changeSite(
  context: Context,
  kind: SiteKind,
  id: string,
  asked: Asked
): Promise<string> {
  await lockSite(context.db, id);
  const view = await visibleSite(context, kind, id);
  await propose(context, view.site, asked, shownTerms(view));
  return id;
}

export const addLease = async (
  context: Context,
  input: NewLease
): Promise<Lease> =>
  getLease(
    context,
    await addSite(
      context,
      'lease',
      input.leaseNo,
      input.district,
      leaseTerms(input)
    )
  );

export const changeLease = async (
  context: Context,
  id: string,
  input: LeaseChange
): Promise<Lease> =>
  getLease(context, await changeSite(context, 'lease', id, leaseTerms(input)));

export const addStockyard = async (
  context: Context,
  input: NewStockyard
): Promise<Stockyard> =>
  getStockyard(
    context,
    await addSite(
      context,
      'stockyard',
      input.licenceNo,
      input.district,
      stockyardTerms(input)
    )
  );

export const changeStockyard = async (
  context: Context,
  id: string,
  input: StockyardChange
): Promise<Stockyard> =>
  getStockyard(
    context,
    await changeSite(context, 'stockyard', id, stockyardTerms(input))
  );
