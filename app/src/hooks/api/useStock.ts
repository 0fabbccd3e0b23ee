import type { Boundary } from '@mining-permits/contract/boundary';
import type { Mineral } from '@mining-permits/contract/enums';
import type { LatLng } from '@mining-permits/contract/places';
import { toKg, toTonnes } from '@mining-permits/contract/quantities';
import { hasRole, SELLERS } from '@mining-permits/contract/roles';
import type { Lease, Stockyard } from '@mining-permits/contract/schemas/sites';
import type {
  LedgerQuery,
  StockBalance,
  StockEntry,
} from '@mining-permits/contract/schemas/stock';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sitesApi } from '../../api/endpoints/sites';
import { stockApi } from '../../api/endpoints/stock';
import { type PagedList, usePagedList } from './usePagedList';
import { useUser } from './useSession';
import { useWrite } from './useWrite';

export const STOCK_KEY = ['stock'];

/** A lease or stockyard that permits can come from. */
export interface Source {
  id: string;
  number: string;
  location: LatLng;
  lease?: {
    mineral: Mineral;
    boundary: Boundary;
    capTonnes: number;
    usedTonnes: number;
    leftTonnes: number;
  };
}

function sourceOf(site: Lease | Stockyard): Source {
  const { id, location } = site;
  if ('licenceNo' in site) return { id, location, number: site.licenceNo };
  const {
    mineral,
    boundary,
    annualCapTonnes: capTonnes,
    capUsedTonnes: usedTonnes,
  } = site;
  const leftTonnes = toTonnes(Math.max(0, toKg(capTonnes) - toKg(usedTonnes)));
  return {
    id,
    location,
    number: site.leaseNo,
    lease: { mineral, boundary, capTonnes, usedTonnes, leftTonnes },
  };
}

export function useSources(): UseQueryResult<Source[]> {
  const user = useUser();
  return useQuery({
    queryKey: [...STOCK_KEY, 'sources'],
    enabled: hasRole(user, SELLERS),
    queryFn: async () => {
      const { items } = await sitesApi.own(user.role);
      return items.filter(site => site.usable).map(sourceOf);
    },
  });
}

/** The user's own, unless an officer names the owner. */
export const useBalances = (ownerId?: string): UseQueryResult<StockBalance[]> =>
  useQuery({
    queryKey: [...STOCK_KEY, 'balances', ownerId],
    queryFn: async () => (await stockApi.balances(ownerId)).items,
  });

/** Undefined until both the balances and the mineral are known. */
export const stockOf = (
  balances: StockBalance[] | undefined,
  mineral: Mineral | null
): number | undefined =>
  balances && mineral
    ? (balances.find(each => each.mineral === mineral)?.qtyTonnes ?? 0)
    : undefined;

export const useLedger = (query: LedgerQuery): PagedList<StockEntry> =>
  usePagedList({
    queryKey: [...STOCK_KEY, 'entries', query],
    fetchPage: cursor => stockApi.entries({ ...query, cursor }),
  });

export const useStockEntry = (draft: string) =>
  useWrite({ send: stockApi.record, invalidates: [STOCK_KEY], draft });
