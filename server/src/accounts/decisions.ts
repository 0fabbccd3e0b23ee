import {
  DIRECTORATE,
  hasRole,
  TRADE_ROLES,
} from '@mining-permits/contract/roles';
import type {
  ResetCode,
  RoleGrant,
  User,
  UserAction,
  UserSeen,
} from '@mining-permits/contract/schemas/accounts';
import { and, eq, ne } from 'drizzle-orm';
import { lockAdmins } from '../db/admins';
import { resetCodes, roleDocuments, users } from '../db/tables/accounts';
import { vehicles } from '../db/tables/vehicles';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { decideRegisteredSites } from '../sites/review';
import { issueResetCode } from './passwords';
import { OBJECTIONS } from './powers';
import {
  documentsOf,
  lockUser,
  updateUser,
  versionOf,
  type UserRow,
} from './users';

function allow(action: UserAction, { actor }: Context, user: UserRow): UserRow {
  const objection = OBJECTIONS[action](actor, user);
  if (objection) throw new Refusal(objection);
  return user;
}

/** Locks a user who may be about to stop being an active admin. */
async function lockUnlessLastAdmin(
  action: UserAction,
  context: Context,
  id: string
): Promise<UserRow> {
  await lockAdmins(context.db);
  const user = allow(action, context, await lockUser(context, id));
  const otherAdmins = and(
    eq(users.role, 'directorate_admin'),
    eq(users.status, 'active'),
    ne(users.id, id)
  );
  if ((await context.db.$count(users, otherAdmins)) === 0)
    throw new Refusal('last_admin');
  return user;
}

/** Back to where the user stood, which for an applicant is the queue. */
function reinstate(context: Context, user: UserRow): Promise<User> {
  allow('reinstate', context, user);
  const waits = !user.role || (hasRole(user, TRADE_ROLES) && !user.approvedAt);
  return updateUser(context.db, user.id, {
    status: waits ? 'pending' : 'active',
    statusReason: null,
  });
}

/** Approves a registration with all that is in it, or reinstates. */
export async function approveUser(
  context: Context,
  id: string,
  { version }: UserSeen
): Promise<User> {
  const { db, now } = context;
  const user = await lockUser(context, id);
  if (version && version !== versionOf(user, await documentsOf(db, id)))
    throw new Refusal('changed_since_seen');
  if (user.status === 'suspended') return reinstate(context, user);
  allow('approve', context, user);
  await db
    .update(roleDocuments)
    .set({ verified: true })
    .where(eq(roleDocuments.userId, id));
  await decideRegisteredSites(context, id);
  await db
    .update(vehicles)
    .set({ checkedAt: now })
    .where(eq(vehicles.transporterId, id));
  return updateUser(db, id, {
    status: 'active',
    statusReason: null,
    approvedAt: now,
  });
}

export async function rejectUser(
  context: Context,
  id: string,
  reason: string
): Promise<User> {
  allow('reject', context, await lockUser(context, id));
  await decideRegisteredSites(context, id, reason);
  return updateUser(context.db, id, { statusReason: reason });
}

export async function suspendUser(
  context: Context,
  id: string,
  reason: string
): Promise<User> {
  await lockUnlessLastAdmin('suspend', context, id);
  return updateUser(context.db, id, {
    status: 'suspended',
    statusReason: reason,
  });
}

export async function grantRole(
  context: Context,
  id: string,
  { role, district }: RoleGrant
): Promise<User> {
  const { db, now } = context;
  const user = await lockUnlessLastAdmin('role', context, id);
  if (!(district ?? user.district) && !hasRole({ role }, DIRECTORATE)) {
    throw new Refusal('field_required', { field: 'district' });
  }
  // A code that a junior officer issued must not open the promoted account.
  await db.delete(resetCodes).where(eq(resetCodes.userId, id));
  const standing =
    user.status === 'suspended'
      ? {}
      : { status: 'active' as const, statusReason: null };
  return updateUser(db, id, {
    role,
    district,
    approvedAt: user.approvedAt ?? now,
    ...standing,
  });
}

export async function resetCodeFor(
  context: Context,
  id: string
): Promise<ResetCode> {
  allow('reset_code', context, await lockUser(context, id));
  return issueResetCode(context.db, id, context.now);
}
