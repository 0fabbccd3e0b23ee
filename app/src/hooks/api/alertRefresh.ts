import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient } from '../../api/queryClient';
import { paced } from '../../utils/paced';
import { COUNTS, DETAILS, QUEUE } from './useAlerts';
import { HOME_KEY } from './useWrite';

const QUEUE_GAP_MS = 700;
const REST_GAP_MS = 3_000;
/** A refresh fetches every loaded page again, so a longer list is left be. */
const MAX_LIVE_PAGES = 3;

type Pages = InfiniteData<unknown> | undefined;

const isLong = ({ state }: Query): boolean =>
  ((state.data as Pages)?.pages.length ?? 0) > MAX_LIVE_PAGES;

const refreshQueue = paced(async () => {
  // Lets a page that is on its way arrive, since invalidating would drop it.
  await queryClient.refetchQueries(
    { queryKey: QUEUE, fetchStatus: 'fetching' },
    { cancelRefetch: false }
  );
  await queryClient.invalidateQueries({
    queryKey: QUEUE,
    predicate: query => !isLong(query),
  });
}, QUEUE_GAP_MS);

const refreshRest = paced(
  () =>
    Promise.all(
      [COUNTS, DETAILS, HOME_KEY].map(queryKey =>
        queryClient.invalidateQueries({ queryKey })
      )
    ),
  REST_GAP_MS
);

/** Cheap to call for every message of a burst. */
export function refreshAlerts(): void {
  refreshQueue();
  refreshRest();
}

/** Cuts a long list back to its first page, which makes it live again. */
export function rewindAlerts(): void {
  const shortened = queryClient.setQueriesData<Pages>(
    { queryKey: QUEUE, predicate: isLong },
    data =>
      data && {
        pages: data.pages.slice(0, 1),
        pageParams: data.pageParams.slice(0, 1),
      }
  );
  if (shortened.length > 0) refreshQueue();
}
