import type { SiteKind } from '@mining-permits/contract/enums';
import { MAX_PAGE_SIZE } from '@mining-permits/contract/limits';
import type { Role } from '@mining-permits/contract/roles';
import type { Page, Paging } from '@mining-permits/contract/schemas/common';
import type {
  BoundaryReading,
  Lease,
  NewLease,
  NewStockyard,
  Overlap,
  SiteRequest,
  Stockyard,
} from '@mining-permits/contract/schemas/sites';
import type { LocalFile } from '../../services/files/localFile';
import { api } from '../client';
import { postFile } from './files';

export type Site = Lease | Stockyard;
export type SiteDecision =
  { act: 'approve' } | { act: 'reject'; reason: string };

const at = (kind: SiteKind, id?: string): string =>
  id ? `/${kind}s/${encodeURIComponent(id)}` : `/${kind}s`;

export const sitesApi = {
  list: (kind: SiteKind, paging: Paging) =>
    api.get<Page<Site>>(at(kind), paging),
  /** A lessee's leases, or a stockist's stockyards. */
  own: (role: Role | null) =>
    api.get<Page<Site>>(at(role === 'lessee' ? 'lease' : 'stockyard'), {
      limit: MAX_PAGE_SIZE,
    }),
  one: (kind: SiteKind, id: string) => api.get<Site>(at(kind, id)),
  /** Adds a site or, given its id, asks to change its terms. */
  save: (
    kind: SiteKind,
    id: string | undefined,
    body: NewLease | NewStockyard,
    key: string
  ) => api.post<Site>(at(kind, id), body, key),
  overlaps: (id: string) =>
    api.get<Page<Overlap>>(`${at('lease', id)}/overlaps`),
  /** From a file, or from the text of a table of pillars. */
  readBoundary: (source: LocalFile | string) =>
    postFile<BoundaryReading>('/leases/boundary', source),
  requests: (paging: Paging) =>
    api.get<Page<SiteRequest>>('/site-requests', paging),
  decide: (id: string, { act, ...body }: SiteDecision, key: string) =>
    api.post<SiteRequest>(
      `/site-requests/${encodeURIComponent(id)}/${act}`,
      body,
      key
    ),
};
