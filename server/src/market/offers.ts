import {
  toKg,
  toPaise,
  toRupees,
  toTonnes,
} from '@mining-permits/contract/quantities';
import { SELLERS } from '@mining-permits/contract/roles';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  NewOffer,
  Offer,
  OfferChange,
  OfferQuery,
} from '@mining-permits/contract/schemas/market';
import { and, eq, getTableColumns, inArray, or, sql } from 'drizzle-orm';
import { newId } from '../db/columns';
import { given, mapPage, pageOf } from '../db/paging';
import type { Db } from '../db/store';
import { users } from '../db/tables/accounts';
import { offers } from '../db/tables/market';
import { found, Refusal } from '../refusal';
import type { Context } from '../services';

const whereActive = and(
  sql`${offers.active}`,
  eq(users.status, 'active'),
  inArray(users.role, SELLERS)
);

const selectOffers = (db: Db) =>
  db
    .select({ ...getTableColumns(offers), sellerName: users.name })
    .from(offers)
    .innerJoin(users, eq(users.id, offers.sellerId))
    .$dynamic();

export type OfferView = Awaited<ReturnType<typeof selectOffers>>[number];

const presentOffer = (offer: OfferView): Offer => ({
  ...offer,
  pricePerTonne: toRupees(offer.pricePaise),
  availableTonnes: toTonnes(offer.availableKg),
  createdAt: offer.createdAt.toISOString(),
});

export async function offerDetail(
  { db, actor }: Context,
  id: string
): Promise<Offer> {
  const [offer] = await selectOffers(db).where(
    and(eq(offers.id, id), or(whereActive, eq(offers.sellerId, actor.id)))
  );
  return presentOffer(found(offer));
}

/** The offer, if it can supply this much now. */
export async function offerFor(
  db: Db,
  id: string,
  qtyKg: number
): Promise<OfferView> {
  const [offer] = await selectOffers(db).where(
    and(eq(offers.id, id), whereActive)
  );
  if (!offer?.availableKg) throw new Refusal('offer_unavailable');
  if (qtyKg > offer.availableKg) {
    throw new Refusal('exceeds_available', {
      field: 'qtyTonnes',
      kg: offer.availableKg,
    });
  }
  return offer;
}

export async function listOffers(
  { db, actor }: Context,
  query: OfferQuery
): Promise<Page<Offer>> {
  const price = sql`${offers.pricePaise}::float8 / 100`;
  const page = await pageOf(
    selectOffers(db),
    {
      where: and(
        query.mine
          ? eq(offers.sellerId, actor.id)
          : and(whereActive, sql`${offers.availableKg} > 0`),
        given(query.mineral, mineral => eq(offers.mineral, mineral)),
        given(query.district, district => eq(offers.district, district)),
        given(query.minPrice, least => sql`${price} >= ${least}`),
        given(query.maxPrice, most => sql`${price} <= ${most}`)
      ),
      by: [offers.id],
      keyOf: row => [row.id],
    },
    query
  );
  return mapPage(page, presentOffer);
}

export async function createOffer(
  context: Context,
  input: NewOffer
): Promise<Offer> {
  const { db, actor, now } = context;
  const id = newId();
  await db.insert(offers).values({
    id,
    sellerId: actor.id,
    mineral: input.mineral,
    pricePaise: toPaise(input.pricePerTonne),
    availableKg: toKg(input.availableTonnes),
    district: input.district ?? actor.district!,
    active: true,
    createdAt: now,
  });
  return offerDetail(context, id);
}

export async function changeOffer(
  context: Context,
  id: string,
  { pricePerTonne, availableTonnes, district, active }: OfferChange
): Promise<Offer> {
  const [changed] = await context.db
    .update(offers)
    .set({
      pricePaise: pricePerTonne && toPaise(pricePerTonne),
      availableKg: availableTonnes && toKg(availableTonnes),
      district,
      // Drizzle refuses an update that sets nothing.
      active: active ?? offers.active,
    })
    .where(and(eq(offers.id, id), eq(offers.sellerId, context.actor.id)))
    .returning({ id: offers.id });
  return offerDetail(context, found(changed).id);
}
