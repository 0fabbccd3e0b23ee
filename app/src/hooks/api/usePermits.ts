import type {
  Permit,
  PermitDetail,
  PermitQuery,
} from '@mining-permits/contract/schemas/permits';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { permitsApi } from '../../api/endpoints/permits';
import type { Loadable } from '../../components';
import { keptPermits, PERMITS_KEY, RECORDS_KEY } from './keptPermits';
import { type PagedList, usePagedList } from './usePagedList';
import { STOCK_KEY } from './useStock';
import { useWrite, type Write } from './useWrite';

/** A driver at the weighbridge is waiting for the permit to appear. */
const POLL_MS = 30_000;

export const isFiltered = (query: PermitQuery): boolean =>
  Object.values(query).some(Boolean);

/** `watched` lists are polled. The unfiltered one outlasts a restart. */
export const usePermits = (
  query: PermitQuery,
  watched = false
): PagedList<Permit> =>
  usePagedList({
    queryKey: [...RECORDS_KEY, query],
    fetchPage: cursor => permitsApi.list({ ...query, cursor }),
    refetchInterval: watched && POLL_MS,
    meta: { persist: !isFiltered(query) },
  });

/** Until the server answers, or if it cannot, this is the device's copy. */
export function usePermit(
  id: string
): Loadable<PermitDetail> & { refreshedAt: number } {
  const client = useQueryClient();
  const { data, error, refetch, dataUpdatedAt } = useQuery({
    queryKey: [...RECORDS_KEY, id],
    queryFn: () => permitsApi.one(id),
    staleTime: 0,
    meta: { persist: true },
  });
  const kept =
    (!data || error) &&
    keptPermits(client).find(({ permit }) => permit.id === id);
  return {
    error,
    refetch,
    data: kept ? { timeline: [], actions: [], ...data, ...kept.permit } : data,
    refreshedAt: kept ? kept.refreshedAt : dataUpdatedAt,
  };
}

function usePermitWrite<Input>(
  send: (input: Input, key: string) => Promise<PermitDetail>,
  draft?: string
): Write<Input, PermitDetail> {
  const client = useQueryClient();
  return useWrite({
    send,
    draft,
    invalidates: [PERMITS_KEY, STOCK_KEY, ['orders']],
    onSuccess: permit =>
      client.setQueryData([...RECORDS_KEY, permit.id], permit),
  });
}

export const useIssue = (draft: string) =>
  usePermitWrite(permitsApi.issue, draft);

/** Cancels, delivers, unloads or voids. */
export const usePermitEnding = () => usePermitWrite(permitsApi.end);
