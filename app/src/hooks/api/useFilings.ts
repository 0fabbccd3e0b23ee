import type { Lease, Stockyard } from '@mining-permits/contract/schemas/sites';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type Filing,
  type FilingKind,
  type Filings,
  filingsApi,
  type Move,
} from '../../api/endpoints/services';
import { sitesApi } from '../../api/endpoints/sites';
import { useUser } from './useSession';
import { type PagedList, usePagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export const useFilings = <Kind extends FilingKind>(
  kind: Kind,
  query: Filings[Kind]['query']
): PagedList<Filing<Kind>> =>
  usePagedList({
    queryKey: [kind, 'list', query],
    // A tab stays mounted, so this is what refreshes it on coming back.
    enabled: useIsFocused(),
    fetchPage: cursor => filingsApi.list(kind, { ...query, cursor }),
  });

export const useFiling = <Kind extends FilingKind>(
  kind: Kind,
  id: string
): UseQueryResult<Filing<Kind>> =>
  useQuery({ queryKey: [kind, id], queryFn: () => filingsApi.one(kind, id) });

export const useSendFiling = <Kind extends FilingKind>(
  kind: Kind,
  draft: string
): Write<Filings[Kind]['form'], Filing<Kind>> =>
  useWrite({
    send: (form: Filings[Kind]['form'], key) =>
      filingsApi.send(kind, form, key),
    invalidates: [[kind]],
    draft,
  });

export const useMoveFiling = <Kind extends FilingKind>(
  kind: Kind,
  id: string
): Write<Move<Kind>, Filing<Kind>> =>
  useWrite({
    send: (move: Move<Kind>, key) => filingsApi.move(kind, id, move, key),
    // An approved renewal changes its site.
    invalidates: [[kind], ['sites']],
  });

/** The user's approved leases or stockyards, those that have ended too. */
export function useRenewableSites(): UseQueryResult<(Lease | Stockyard)[]> {
  const { role } = useUser();
  return useQuery({
    queryKey: ['sites', 'renewable'],
    queryFn: async () =>
      (await sitesApi.own(role)).items.filter(
        ({ status }) => status === 'approved'
      ),
  });
}
