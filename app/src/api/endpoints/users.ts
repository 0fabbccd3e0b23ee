import type {
  ResetCode,
  RoleGrant,
  RoleRegistration,
  User,
  UserDetail,
  UserQuery,
  UserSeen,
} from '@mining-permits/contract/schemas/accounts';
import type {
  AuditEntry,
  AuditQuery,
} from '@mining-permits/contract/schemas/audit';
import type { Page } from '@mining-permits/contract/schemas/common';
import { api } from '../client';

export type UserDecision =
  | ({ act: 'approve' } & UserSeen)
  | { act: 'reject' | 'suspend'; reason: string }
  | ({ act: 'role' } & RoleGrant);

const at = (id: string): string => `/users/${encodeURIComponent(id)}`;

export const usersApi = {
  register: (body: RoleRegistration, key: string) =>
    api.post<User>('/me/role-registration', body, key),
  list: (query: UserQuery) => api.get<Page<User>>('/users', query),
  one: (id: string) => api.get<UserDetail>(at(id)),
  decide: (id: string, { act, ...body }: UserDecision, key: string) =>
    api.post<User>(`${at(id)}/${act}`, body, key),
  resetCode: (id: string, key: string) =>
    api.post<ResetCode>(`${at(id)}/reset-code`, {}, key),
  audit: (query: AuditQuery) => api.get<Page<AuditEntry>>('/audit', query),
};
