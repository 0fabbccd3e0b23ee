import type {
  ResetCode,
  RoleRegistration,
  User,
  UserDetail,
  UserQuery,
} from '@mining-permits/contract/schemas/accounts';
import type {
  AuditEntry,
  AuditQuery,
} from '@mining-permits/contract/schemas/audit';
import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { type UserDecision, usersApi } from '../../api/endpoints/users';
import { updateUser } from '../../services/session';
import { type PagedList, usePagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export const useUsers = (query: UserQuery): PagedList<User> =>
  usePagedList({
    queryKey: ['users', 'list', query],
    fetchPage: cursor => usersApi.list({ ...query, cursor }),
  });

export const useUserDetail = (id?: string): UseQueryResult<UserDetail> =>
  useQuery({
    queryKey: ['users', id],
    queryFn: id ? () => usersApi.one(id) : skipToken,
  });

/** Whose records an officer is looking at; nothing for one's own. */
export const useOwnerName = (id?: string): string | undefined =>
  useUserDetail(id).data?.name ?? undefined;

export const useRegistration = (draft: string): Write<RoleRegistration, User> =>
  useWrite({
    send: usersApi.register,
    onSuccess: updateUser,
    invalidates: [['users']],
    draft,
  });

export const useUserDecision = (id: string): Write<UserDecision, User> =>
  useWrite({
    send: (decision: UserDecision, key) => usersApi.decide(id, decision, key),
    invalidates: [['users'], ['sites'], ['vehicles'], ['audit']],
  });

export const useResetCode = (): Write<string, ResetCode> =>
  useWrite({ send: usersApi.resetCode, invalidates: [['audit']] });

export const useAudit = (query: AuditQuery): PagedList<AuditEntry> =>
  usePagedList({
    queryKey: ['audit', query],
    fetchPage: cursor => usersApi.audit({ ...query, cursor }),
  });
