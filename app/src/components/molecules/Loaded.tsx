import type { ReactElement, ReactNode } from 'react';
import { isWithdrawn } from '../../api/errors';
import { ErrorState, Skeleton } from './States';

/** The part of a TanStack query that a view needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** What a query holds that may be shown. A failed refresh hides nothing. */
export const shownData = <Data,>(query: Loadable<Data>): Data | undefined =>
  isWithdrawn(query.error) ? undefined : query.data;

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
  skeletonCards?: number;
}

/** A query's data, or its skeleton, or its failure with a retry. */
export function Loaded<Data>({
  query,
  children,
  skeletonCards = 1,
}: LoadedProps<Data>): ReactElement {
  const data = shownData(query);
  if (data !== undefined) return <>{children(data)}</>;
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton cards={skeletonCards} />
  );
}
