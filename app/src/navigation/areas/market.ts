import type { OrderQueue, OrderState } from '@mining-permits/contract/market';
import {
  BUYERS,
  DIRECTORATE,
  ORDER_ROLES,
  SELLERS,
  TRADERS,
} from '@mining-permits/contract/roles';
import { type Area, type CountTile, lazyParts, type Shortcut } from '../area';

declare module '../params' {
  interface ScreenParams {
    Market: undefined;
    MyOffers: undefined;
    NewOffer: undefined;
    OfferDetail: { id: string };
    EditOffer: { id: string };
    PlaceOrder: { id: string };
    Orders: { state?: OrderState; only?: OrderQueue } | undefined;
    OrderDetail: { id: string };
    Jobs: undefined;
  }
}

const part = lazyParts(() => import('../../screens/market'));

const CARRIERS = ['transporter'] as const;

const queue = (only: OrderQueue): Omit<CountTile, 'roles' | 'count'> => ({
  label: `market.queues.${only}`,
  icon: 'receipt-outline',
  to: { name: 'Orders', params: { only } },
});
const orders = {
  label: 'common.tabs.Orders',
  icon: 'receipt-outline',
  to: { name: 'Orders' },
} as const;
const myOffers = {
  roles: SELLERS,
  label: 'market.myOffers',
  icon: 'pricetags-outline',
  to: { name: 'MyOffers' },
} as const;
const jobs = {
  roles: CARRIERS,
  icon: 'navigate-outline',
  to: { name: 'Jobs' },
} as const;

/** Under More, and above the marketplace. */
export const SELLING: Shortcut[] = [
  myOffers,
  { ...orders, roles: SELLERS, count: 'ordersToAccept' },
];

export const market: Area = {
  screens: {
    Market: {
      path: 'market',
      roles: TRADERS,
      component: part('MarketScreen'),
      attention: 'ordersToAccept',
    },
    MyOffers: {
      path: 'market/mine',
      roles: SELLERS,
      component: part('MyOffersScreen'),
    },
    NewOffer: {
      path: 'market/new',
      roles: SELLERS,
      component: part('NewOfferScreen'),
    },
    OfferDetail: {
      path: 'market/:id',
      roles: TRADERS,
      component: part('OfferDetailScreen'),
    },
    EditOffer: {
      path: 'market/:id/edit',
      roles: SELLERS,
      component: part('EditOfferScreen'),
    },
    PlaceOrder: {
      path: 'market/:id/order',
      roles: BUYERS,
      component: part('PlaceOrderScreen'),
    },
    Orders: {
      path: 'orders',
      roles: ORDER_ROLES,
      component: part('OrdersScreen'),
      attention: 'ordersToPay',
    },
    OrderDetail: {
      path: 'orders/:id',
      roles: ORDER_ROLES,
      component: part('OrderDetailScreen'),
    },
    Jobs: { path: 'jobs', roles: CARRIERS, component: part('JobsScreen') },
  },
  counts: [
    {
      roles: BUYERS,
      count: 'ordersToPay',
      label: 'market.toPay',
      icon: 'wallet-outline',
      tone: 'caution',
      banner: 'market.toPayBanner',
      to: { name: 'Orders', params: { state: 'placed' } },
    },
    { ...queue('open'), roles: BUYERS, count: 'openOrders' },
    {
      ...queue('open'),
      roles: CARRIERS,
      count: 'openOrders',
      label: 'market.myJobs',
    },
    {
      ...queue('to_accept'),
      roles: SELLERS,
      count: 'ordersToAccept',
      tone: 'caution',
      banner: 'market.toAcceptBanner',
    },
    { ...jobs, count: 'openJobs', label: 'market.openJobs' },
  ],
  tiles: [
    {
      roles: BUYERS,
      label: 'market.buy',
      icon: 'storefront-outline',
      to: { name: 'Market' },
    },
    ...SELLING,
    { ...jobs, label: 'market.findJobs' },
  ],
  more: [
    ...SELLING,
    { ...orders, roles: DIRECTORATE },
    { ...orders, roles: CARRIERS, label: 'market.myJobs' },
  ],
  sections: [{ roles: BUYERS, component: part('RecentOrders') }],
};
