import type { Page } from '@mining-permits/contract/schemas/common';
import type { IssueSuggestions } from '@mining-permits/contract/schemas/permits';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ordersApi } from '../../api/endpoints/market';
import { permitsApi } from '../../api/endpoints/permits';
import { useDebounced } from '../useDebounced';
import { PERMITS_KEY } from './keptPermits';

const SEARCH_FROM = 2;

export interface Matches<Item> {
  /** Undefined while too little is typed, or nothing has come back yet. */
  items: Item[] | undefined;
  /** The items answer what is typed now, rather than a moment ago. */
  settled: boolean;
  error: Error | null;
}

function useMatches<Item>(
  name: string,
  find: (q: string) => Promise<Page<Item>>,
  typed: string,
  from = SEARCH_FROM
): Matches<Item> {
  const text = typed.trim();
  const q = useDebounced(text);
  const { data, error, isPlaceholderData } = useQuery({
    queryKey: [...PERMITS_KEY, name, q],
    queryFn: () => find(q),
    enabled: q.length >= from,
    placeholderData: keepPreviousData,
  });
  return {
    items: text.length >= from ? data?.items : undefined,
    settled: q === text && !isPlaceholderData,
    error,
  };
}

/** For an order they are its transporter's, and show before any typing. */
export const useVehicleMatches = (typed: string, orderId?: string) =>
  useMatches(
    orderId ?? 'vehicles',
    q =>
      orderId ? ordersApi.vehicles(orderId, q) : permitsApi.findVehicles(q),
    typed,
    orderId ? 0 : SEARCH_FROM
  );

export const useReceiverMatches = (typed: string) =>
  useMatches('receivers', permitsApi.findReceivers, typed);

export const useSuggestions = (): UseQueryResult<IssueSuggestions> =>
  useQuery({
    queryKey: [...PERMITS_KEY, 'suggestions'],
    queryFn: permitsApi.suggestions,
  });
