import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  Job,
  JobQuery,
  NewOffer,
  NewOrder,
  Offer,
  OfferChange,
  OfferQuery,
  Order,
  OrderDetail,
  OrderQuery,
  Payment,
} from '@mining-permits/contract/schemas/market';
import type { VehicleMatch } from '@mining-permits/contract/schemas/vehicles';
import { api } from '../client';

type For<Body = object> = Body & { id: string };

const offer = (id: string): string => `/offers/${encodeURIComponent(id)}`;
const order = (id: string): string => `/orders/${encodeURIComponent(id)}`;

export const offersApi = {
  list: (query: OfferQuery) => api.get<Page<Offer>>('/offers', query),
  one: (id: string) => api.get<Offer>(offer(id)),
  create: (body: NewOffer, key: string) =>
    api.post<Offer>('/offers', body, key),
  change: ({ id, ...body }: For<OfferChange>, key: string) =>
    api.post<Offer>(offer(id), body, key),
};

export const ordersApi = {
  list: (query: OrderQuery) => api.get<Page<Order>>('/orders', query),
  one: (id: string) => api.get<OrderDetail>(order(id)),
  vehicles: (id: string, q: string) =>
    api.get<Page<VehicleMatch>>(`${order(id)}/vehicles`, { q }),
  place: (body: NewOrder, key: string) =>
    api.post<OrderDetail>('/orders', body, key),
  pay: ({ id, ...body }: For<Payment>, key: string) =>
    api.post<OrderDetail>(`${order(id)}/pay`, body, key),
  accept: (id: string, key: string) =>
    api.post<OrderDetail>(`${order(id)}/accept`, {}, key),
  cancel: ({ id, ...body }: For<{ reason: string }>, key: string) =>
    api.post<OrderDetail>(`${order(id)}/cancel`, body, key),
};

export const jobsApi = {
  list: (query: JobQuery) => api.get<Page<Job>>('/jobs', query),
  accept: (id: string, key: string) =>
    api.post<OrderDetail>(`/jobs/${id}/accept`, {}, key),
  release: (id: string, key: string) =>
    api.post<object>(`/jobs/${id}/release`, {}, key),
};
