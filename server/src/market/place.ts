import { districtNamed } from '@mining-permits/contract/districts';
import type { LatLng } from '@mining-permits/contract/places';
import {
  amountPaise,
  toKg,
  toPaise,
} from '@mining-permits/contract/quantities';
import type { NewOrder } from '@mining-permits/contract/schemas/market';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import { newId } from '../db/columns';
import type { Db } from '../db/store';
import { orders } from '../db/tables/market';
import { sites, siteTerms } from '../db/tables/sites';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { addStep } from './changes';
import { offerFor, type OfferView } from './offers';

const MIN_AMOUNT_PAISE = 100;

/** The seller's site for that mineral, in the offer's district if there is one. */
async function pickupFor(db: Db, offer: OfferView): Promise<LatLng> {
  const [site] = await db
    .select({ location: siteTerms.location })
    .from(sites)
    .innerJoin(siteTerms, eq(siteTerms.id, sites.termsId))
    .where(
      and(
        eq(sites.ownerId, offer.sellerId),
        or(isNull(siteTerms.mineral), eq(siteTerms.mineral, offer.mineral))
      )
    )
    .orderBy(desc(eq(sites.district, offer.district)), desc(siteTerms.validTo))
    .limit(1);
  return site?.location ?? districtNamed(offer.district);
}

/** Gives its id. It holds no tonnes until it is paid for. */
export async function placeOrder(
  { db, actor, now }: Context,
  input: NewOrder
): Promise<string> {
  const qtyKg = toKg(input.qtyTonnes);
  const offer = await offerFor(db, input.offerId, qtyKg);
  const { pricePaise } = offer;
  if (input.pricePerTonne && toPaise(input.pricePerTonne) !== pricePaise) {
    throw new Refusal('price_changed', { paise: pricePaise });
  }
  if (amountPaise(qtyKg, pricePaise) < MIN_AMOUNT_PAISE) {
    throw new Refusal('order_too_small', {
      field: 'qtyTonnes',
      paise: MIN_AMOUNT_PAISE,
    });
  }
  const pickup = await pickupFor(db, offer);
  const id = newId();
  await db.insert(orders).values({
    id,
    offerId: offer.id,
    buyerId: actor.id,
    sellerId: offer.sellerId,
    mineral: offer.mineral,
    qtyKg,
    pricePaise,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    deliveryPoint: input.deliveryPoint,
    deliveryAddress: input.deliveryAddress,
    state: 'placed',
    createdAt: now,
  });
  const params = { name: actor.name };
  await addStep(db, id, { key: 'order.placed', at: now, params });
  return id;
}
