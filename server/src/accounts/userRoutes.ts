import { DIRECTORATE, OFFICERS, SELLERS } from '@mining-permits/contract/roles';
import {
  Receiver,
  ResetCode,
  RoleGrant,
  Search,
  User,
  UserDetail,
  UserQuery,
  UserSeen,
} from '@mining-permits/contract/schemas/accounts';
import { AuditEntry, AuditQuery } from '@mining-permits/contract/schemas/audit';
import {
  IdParams,
  PageOf,
  Reason,
} from '@mining-permits/contract/schemas/common';
import type { Api } from '../http/api';
import { listAudit } from './auditTrail';
import {
  approveUser,
  grantRole,
  rejectUser,
  resetCodeFor,
  suspendUser,
} from './decisions';
import { findReceivers, listUsers, userDetail } from './queries';

export function userRoutes(api: Api): void {
  const officers = { access: OFFICERS };
  const directorate = { access: DIRECTORATE };
  const onUser = { params: IdParams, response: { 200: User } };

  api.get(
    '/users',
    {
      config: officers,
      schema: {
        summary: 'List the users that an officer oversees',
        querystring: UserQuery,
        response: { 200: PageOf(User) },
      },
    },
    request => listUsers(request.context(), request.query)
  );

  api.get(
    '/users/:id',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Open a user, with documents, sites and vehicles',
        params: IdParams,
        response: { 200: UserDetail },
      },
    },
    request => userDetail(request.context(), request.params.id)
  );

  api.post(
    '/users/:id/approve',
    {
      config: directorate,
      schema: {
        summary: 'Approve a registration, or reinstate',
        body: UserSeen,
        ...onUser,
      },
    },
    request =>
      request.write('audit.user_approved', context =>
        approveUser(context, request.params.id, request.body)
      )
  );

  api.post(
    '/users/:id/reject',
    {
      config: directorate,
      schema: { summary: 'Refuse a registration', body: Reason, ...onUser },
    },
    request =>
      request.write('audit.user_rejected', context =>
        rejectUser(context, request.params.id, request.body.reason)
      )
  );

  api.post(
    '/users/:id/suspend',
    {
      config: directorate,
      schema: { summary: 'Suspend a user', body: Reason, ...onUser },
    },
    request =>
      request.write('audit.user_suspended', context =>
        suspendUser(context, request.params.id, request.body.reason)
      )
  );

  api.post(
    '/users/:id/role',
    {
      config: { access: ['directorate_admin'] },
      schema: { summary: 'Grant a role', body: RoleGrant, ...onUser },
    },
    request =>
      request.write(
        'audit.role_granted',
        context => grantRole(context, request.params.id, request.body),
        { note: Object.values(request.body).join(' ').trim() }
      )
  );

  api.post(
    '/users/:id/reset-code',
    {
      config: officers,
      schema: {
        summary: 'Issue a one-time password reset code',
        params: IdParams,
        response: { 200: ResetCode },
      },
    },
    request =>
      request.write('audit.reset_code_issued', context =>
        resetCodeFor(context, request.params.id)
      )
  );

  api.get(
    '/receivers',
    {
      config: { access: SELLERS },
      schema: {
        summary: 'Find a receiver by name or mobile number',
        querystring: Search,
        response: { 200: PageOf(Receiver) },
      },
    },
    request => findReceivers(request.context(), request.query.q)
  );

  api.get(
    '/audit',
    {
      config: directorate,
      schema: {
        summary: 'Read the audit trail',
        querystring: AuditQuery,
        response: { 200: PageOf(AuditEntry) },
      },
    },
    request => listAudit(request.context(), request.query)
  );
}
