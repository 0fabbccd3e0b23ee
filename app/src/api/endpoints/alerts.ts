import type { AlertDetail } from '@mining-permits/contract/schemas/alertDetail';
import type {
  Alert,
  AlertCounts,
  AlertFilters,
  AlertGroup,
  AlertQuery,
  BulkOutcome,
  BulkResolution,
} from '@mining-permits/contract/schemas/alerts';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  WatchList,
  WatchQuery,
} from '@mining-permits/contract/schemas/watchList';
import { api } from '../client';

export interface AlertStep {
  id: string;
  step: 'acknowledge' | 'resolve' | 'escalate' | 'block-vehicle';
  note?: string;
}

const at = (id: string): string => `/alerts/${encodeURIComponent(id)}`;

export const alertsApi = {
  list: (query: AlertQuery) => api.get<Page<Alert>>('/alerts', query),
  byPlate: (query: AlertQuery) =>
    api.get<Page<AlertGroup>>('/alerts/by-plate', query),
  counts: (filters: AlertFilters) =>
    api.get<AlertCounts>('/alerts/counts', filters),
  one: (id: string) => api.get<AlertDetail>(at(id)),
  take: ({ id, step, note }: AlertStep, key: string) =>
    api.post<Alert>(`${at(id)}/${step}`, { note: note || undefined }, key),
  resolveMany: (body: BulkResolution, key: string) =>
    api.post<BulkOutcome>('/alerts/resolve', body, key),
  watchList: (query: WatchQuery) => api.get<WatchList>('/watch-list', query),
};
