import type { PermitAction } from '@mining-permits/contract/enums';
import type { Receiver } from '@mining-permits/contract/schemas/accounts';
import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  IssueSuggestions,
  NewPermit,
  Permit,
  PermitDetail,
  PermitQuery,
  Verdict,
  VerifyQuery,
} from '@mining-permits/contract/schemas/permits';
import type { VehicleMatch } from '@mining-permits/contract/schemas/vehicles';
import { api } from '../client';

export interface Ending {
  id: string;
  action: PermitAction;
  qtyTonnes?: number;
  reason?: string;
}

export const permitUrl = (id: string): string =>
  `/permits/${encodeURIComponent(id)}`;

export const permitsApi = {
  list: (query: PermitQuery) => api.get<Page<Permit>>('/permits', query),
  one: (id: string) => api.get<PermitDetail>(permitUrl(id)),
  issue: (body: NewPermit, key: string) =>
    api.post<PermitDetail>('/permits', body, key),
  end: ({ id, action, ...body }: Ending, key: string) =>
    api.post<PermitDetail>(`${permitUrl(id)}/${action}`, body, key),
  verify: (query: VerifyQuery) => api.get<Verdict>('/permits/verify', query),
  suggestions: () => api.get<IssueSuggestions>('/permits/suggestions'),
  findVehicles: (q: string) =>
    api.get<Page<VehicleMatch>>('/vehicles/search', { q }),
  findReceivers: (q: string) => api.get<Page<Receiver>>('/receivers', { q }),
};
