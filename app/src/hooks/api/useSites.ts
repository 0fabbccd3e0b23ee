import type { SiteKind } from '@mining-permits/contract/enums';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  BoundaryReading,
  NewLease,
  NewStockyard,
  Overlap,
  SiteRequest,
} from '@mining-permits/contract/schemas/sites';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type Site,
  type SiteDecision,
  sitesApi,
} from '../../api/endpoints/sites';
import type { LocalFile } from '../../services/files/localFile';
import { type PagedList, usePagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

const invalidates = [['sites'], ['users'], ['audit']];

export const useSites = (kind: SiteKind): PagedList<Site> =>
  usePagedList({
    queryKey: ['sites', 'list', kind],
    fetchPage: cursor => sitesApi.list(kind, { cursor }),
  });

/** Kept apart for each request, so that none is decided on an earlier one's terms. */
export const useSite = (
  kind: SiteKind,
  id: string,
  requestId = ''
): UseQueryResult<Site> =>
  useQuery({
    queryKey: ['sites', id, requestId],
    queryFn: () => sitesApi.one(kind, id),
  });

export const useOverlaps = (
  id: string,
  enabled: boolean
): UseQueryResult<Page<Overlap>> =>
  useQuery({
    queryKey: ['sites', id, 'overlaps'],
    queryFn: () => sitesApi.overlaps(id),
    enabled,
  });

export const useSiteSave = (
  kind: SiteKind,
  id: string | undefined,
  draft: string
): Write<NewLease | NewStockyard, Site> =>
  useWrite({
    send: (body: NewLease | NewStockyard, key) =>
      sitesApi.save(kind, id, body, key),
    invalidates,
    draft,
  });

export const useBoundaryReader = (): Write<
  LocalFile | string,
  BoundaryReading
> => useWrite({ send: sitesApi.readBoundary });

export const useSiteRequests = (): PagedList<SiteRequest> =>
  usePagedList({
    queryKey: ['sites', 'requests'],
    fetchPage: cursor => sitesApi.requests({ cursor }),
  });

export const useSiteDecision = (
  requestId: string
): Write<SiteDecision, SiteRequest> =>
  useWrite({
    send: (decision: SiteDecision, key) =>
      sitesApi.decide(requestId, decision, key),
    invalidates,
  });
