import type { LatLng } from '@mining-permits/contract/places';
import type {
  OfferQuery,
  OrderDetail,
  OrderQuery,
} from '@mining-permits/contract/schemas/market';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { jobsApi, offersApi, ordersApi } from '../../api/endpoints/market';
import { usePagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

const PAYMENT_POLL_MS = 5_000;
const ORDER_POLL_MS = 30_000;
const MARKET = [['offers'], ['orders'], ['jobs']];

export const useOffers = (query: OfferQuery) =>
  usePagedList({
    queryKey: ['offers', 'list', query],
    fetchPage: cursor => offersApi.list({ ...query, cursor }),
  });

export const useOffer = (id: string) =>
  useQuery({ queryKey: ['offers', id], queryFn: () => offersApi.one(id) });

export const useNewOffer = (draft: string) =>
  useWrite({ send: offersApi.create, invalidates: MARKET, draft });

export const useOfferChange = () =>
  useWrite({ send: offersApi.change, invalidates: MARKET });

export const useOrders = (query: OrderQuery) =>
  usePagedList({
    queryKey: ['orders', 'list', query],
    fetchPage: cursor => ordersApi.list({ ...query, cursor }),
  });

/** Other people move an order on, and a payment is confirmed from outside. */
export const useOrder = (id = '') =>
  useQuery({
    queryKey: ['orders', id],
    queryFn: () => ordersApi.one(id),
    enabled: !!id,
    refetchInterval: ({ state }) =>
      state.data?.actions.includes('pay') ? PAYMENT_POLL_MS : ORDER_POLL_MS,
  });

function useOrderWrite<Input>(
  send: (input: Input, key: string) => Promise<OrderDetail>,
  draft?: string
): Write<Input, OrderDetail> {
  const client = useQueryClient();
  return useWrite({
    send,
    draft,
    invalidates: MARKET,
    onSuccess: order => client.setQueryData(['orders', order.id], order),
  });
}

export const useNewOrder = (draft: string) =>
  useOrderWrite(ordersApi.place, draft);
export const usePayment = () => useOrderWrite(ordersApi.pay);
export const useOrderAcceptance = () => useOrderWrite(ordersApi.accept);
export const useOrderEnding = () => useOrderWrite(ordersApi.cancel);
export const useJobAcceptance = () => useOrderWrite(jobsApi.accept);
export const useJobRelease = () =>
  useWrite({ send: jobsApi.release, invalidates: MARKET });

export const useJobs = (near: LatLng | undefined) =>
  usePagedList({
    queryKey: ['jobs', near],
    fetchPage: cursor => jobsApi.list({ ...near, cursor }),
    refetchInterval: ORDER_POLL_MS,
  });
