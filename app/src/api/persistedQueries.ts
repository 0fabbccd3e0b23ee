import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import { userStorage } from '../services/userStorage';
import { isWithdrawn } from './errors';

const FOLDER = 'query/';
const MAX_KEPT = 100;

interface Kept {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

const newestFirst = (): (Kept & { name: string })[] =>
  userStorage
    .keysUnder(FOLDER)
    .map(name => ({ name, ...userStorage.read<Kept>(name)! }))
    .sort((a, b) => b.updatedAt - a.updatedAt);

function firstPageOnly(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Keeps the latest answers of queries marked `meta: {persist: true}`. */
export function persistQueries(client: QueryClient): void {
  client.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || !event.query.meta?.persist) return;
    const { query, action } = event;
    const name = FOLDER + query.queryHash;
    if (action.type === 'error' && isWithdrawn(action.error)) {
      userStorage.remove(name);
    }
    if (action.type !== 'success') return;
    // It must outlast its screen, as it outlasts a restart.
    query.setOptions({ ...query.options, gcTime: Infinity });
    userStorage.write(name, {
      queryKey: query.queryKey,
      data: firstPageOnly(query.state.data),
      updatedAt: query.state.dataUpdatedAt,
    });
    for (const old of newestFirst().slice(MAX_KEPT)) {
      userStorage.remove(old.name);
    }
  });
}

export function restoreQueries(client: QueryClient): void {
  for (const { queryKey, data, updatedAt } of newestFirst()) {
    client
      .getQueryCache()
      .build(client, client.defaultQueryOptions({ queryKey, gcTime: Infinity }))
      .setData(data, { updatedAt, manual: true });
  }
}
