import type { Page } from '@mining-permits/contract/schemas/common';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { isWithdrawn } from '../../api/errors';

export const PERMITS_KEY = ['permits'];
/** Under it, each query holds one permit or pages of them. */
export const RECORDS_KEY = [...PERMITS_KEY, 'records'];

export interface KeptPermit {
  permit: Permit;
  refreshedAt: number;
}

/**
 * The latest copy of each permit that this device has seen, opened or only
 * listed, newest first. A driver with no signal has nothing else to show.
 */
export function keptPermits(client: QueryClient): KeptPermit[] {
  const copies = client
    .getQueryCache()
    .findAll({ queryKey: RECORDS_KEY })
    .filter(({ state }) => state.data && !isWithdrawn(state.error))
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(({ state }) => {
      const data = state.data as Permit | InfiniteData<Page<Permit>>;
      const permits =
        'pages' in data ? data.pages.flatMap(page => page.items) : [data];
      return permits.map(permit => ({
        permit,
        refreshedAt: state.dataUpdatedAt,
      }));
    });
  const latest = new Map(copies.map(copy => [copy.permit.id, copy]));
  return [...latest.values()].sort((a, b) =>
    b.permit.issuedAt.localeCompare(a.permit.issuedAt)
  );
}
