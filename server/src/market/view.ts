import { toRupees, toTonnes } from '@mining-permits/contract/quantities';
import type { Order } from '@mining-permits/contract/schemas/market';
import { eq, getTableColumns } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../db/store';
import { users } from '../db/tables/accounts';
import { orders } from '../db/tables/market';
import { iso } from '../permits/view';
import { acceptBy, amountOf, orderNumber } from './state';

const buyers = alias(users, 'buyers');
const sellers = alias(users, 'sellers');
const carriers = alias(users, 'carriers');

/** Orders with their parties. */
export const selectOrders = (db: Db) =>
  db
    .select({
      ...getTableColumns(orders),
      buyerName: buyers.name,
      buyerMobile: buyers.mobile,
      sellerName: sellers.name,
      sellerMobile: sellers.mobile,
      transporterName: carriers.name,
      transporterMobile: carriers.mobile,
    })
    .from(orders)
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .innerJoin(sellers, eq(sellers.id, orders.sellerId))
    .leftJoin(carriers, eq(carriers.id, orders.transporterId))
    .$dynamic();

export type OrderView = Awaited<ReturnType<typeof selectOrders>>[number];

/** The route's schema drops the columns that `Order` does not name. */
export const presentOrder = (order: OrderView): Order => ({
  ...order,
  number: orderNumber(order),
  qtyTonnes: toTonnes(order.qtyKg),
  dispatchedTonnes: toTonnes(order.dispatchedKg),
  deliveredTonnes: toTonnes(order.arrivedKg),
  pricePerTonne: toRupees(order.pricePaise),
  amount: toRupees(amountOf(order)),
  pickupPoint: { lat: order.pickupLat, lng: order.pickupLng },
  createdAt: order.createdAt.toISOString(),
  paidAt: iso(order.paidAt),
  acceptBy: iso(acceptBy(order)),
  acceptedAt: iso(order.acceptedAt),
  closedAt: iso(order.closedAt),
});
