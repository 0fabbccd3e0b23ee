import type { Page } from '@mining-permits/contract/schemas/common';
import type { IssueSuggestions } from '@mining-permits/contract/schemas/permits';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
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
  typed: string
): Matches<Item> {
  const text = typed.trim();
  const q = useDebounced(text);
  const { data, error, isPlaceholderData } = useQuery({
    queryKey: [...PERMITS_KEY, name, q],
    queryFn: () => find(q),
    enabled: q.length >= SEARCH_FROM,
    placeholderData: keepPreviousData,
  });
  return {
    items: text.length >= SEARCH_FROM ? data?.items : undefined,
    settled: q === text && !isPlaceholderData,
    error,
  };
}

export const useVehicleMatches = (typed: string) =>
  useMatches('vehicles', permitsApi.findVehicles, typed);

export const useReceiverMatches = (typed: string) =>
  useMatches('receivers', permitsApi.findReceivers, typed);

export const useSuggestions = (): UseQueryResult<IssueSuggestions> =>
  useQuery({
    queryKey: [...PERMITS_KEY, 'suggestions'],
    queryFn: permitsApi.suggestions,
  });
