import { districtNamed } from '@mining-permits/contract/districts';
import { kmBetween, type LatLng } from '@mining-permits/contract/places';
import { toTonnes } from '@mining-permits/contract/quantities';
import type { Page } from '@mining-permits/contract/schemas/common';
import type { Job, JobQuery } from '@mining-permits/contract/schemas/market';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  sql,
  type SQL,
} from 'drizzle-orm';
import { mapPage, pageOf } from '../db/paging';
import { users } from '../db/tables/accounts';
import { orders } from '../db/tables/market';
import { Refusal } from '../refusal';
import type { Context } from '../services';

export const whereOpenJob = and(
  eq(orders.state, 'paid'),
  isNotNull(orders.acceptedAt),
  sql`${orders.sellerId} in (select id from ${users} where status = 'active')`
);

/** Grows with the distance on the globe, and is whole, so a cursor holds it. */
const remoteness = ({ lat, lng }: LatLng): SQL<number> =>
  sql`(1e15 * (
    sind((${orders.pickupLat} - ${lat}) / 2) ^ 2 +
    sind((${orders.pickupLng} - ${lng}) / 2) ^ 2
      * cosd(${orders.pickupLat}) * cosd(${lat})))::bigint`.mapWith(Number);

const rounded = (value: number, places: number): number =>
  Number(value.toFixed(places));

/** About a kilometre: an open job does not show where the buyer lives. */
const roughly = ({ lat, lng }: LatLng): LatLng => ({
  lat: rounded(lat, 2),
  lng: rounded(lng, 2),
});

function originOf({ actor }: Context, { lat, lng }: JobQuery): LatLng {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat === lng) return districtNamed(actor.district!);
  throw new Refusal('field_required', {
    field: lat === undefined ? 'lat' : 'lng',
  });
}

/** Nearest pickup first. */
export async function listJobs(
  context: Context,
  query: JobQuery
): Promise<Page<Job>> {
  const origin = originOf(context, query);
  const page = await pageOf(
    context.db
      .select({
        ...getTableColumns(orders),
        sellerName: users.name,
        remoteness: remoteness(origin),
      })
      .from(orders)
      .innerJoin(users, eq(users.id, orders.sellerId))
      .$dynamic(),
    {
      where: whereOpenJob,
      by: [remoteness(origin), orders.seq],
      keyOf: row => [row.remoteness, row.seq],
      ascending: true,
    },
    query
  );
  return mapPage(page, ({ id, mineral, sellerName, ...order }) => {
    const pickupPoint = { lat: order.pickupLat, lng: order.pickupLng };
    const deliveryPoint = roughly(order.deliveryPoint);
    return {
      id,
      mineral,
      sellerName,
      qtyTonnes: toTonnes(order.qtyKg),
      pickupPoint,
      deliveryPoint,
      distanceKm: rounded(kmBetween(origin, pickupPoint), 1),
      routeKm: rounded(kmBetween(pickupPoint, deliveryPoint), 1),
    };
  });
}
