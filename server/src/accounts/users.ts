import { hash } from 'node:crypto';
import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type {
  RoleDocument,
  User,
} from '@mining-permits/contract/schemas/accounts';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../db/store';
import { roleDocuments, users } from '../db/tables/accounts';
import { found } from '../refusal';
import type { Actor, Context } from '../services';

export type UserRow = typeof users.$inferSelect;

export const presentUser = (user: UserRow): User => ({
  id: user.id,
  authSubject: user.id,
  name: user.name,
  mobile: user.mobile,
  role: user.role,
  district: user.district,
  status: user.status,
  statusReason: user.statusReason,
  notifications: { alerts: user.alertNotice },
  createdAt: user.createdAt.toISOString(),
});

export const documentsOf = (db: Db, id: string): Promise<RoleDocument[]> =>
  db
    .select()
    .from(roleDocuments)
    .where(eq(roleDocuments.userId, id))
    .orderBy(roleDocuments.id);

/** A registration that is sent again has new documents, whatever else differs. */
export const versionOf = (
  { name, role, district, status, statusReason }: UserRow,
  documents: RoleDocument[]
): string =>
  hash(
    'sha256',
    JSON.stringify([name, role, district, status, statusReason, documents]),
    'base64url'
  );

/** Users whose records an actor may open: themself, or those they oversee. */
export function whereOverseenBy(actor: Actor): SQL | undefined {
  if (hasRole(actor, DIRECTORATE)) return undefined;
  return actor.role === 'district_officer'
    ? eq(users.district, actor.district!)
    : eq(users.id, actor.id);
}

export const whereAwaiting = and(
  eq(users.status, 'pending'),
  isNotNull(users.role),
  isNull(users.statusReason)
);

export const whereRefused = and(
  eq(users.status, 'pending'),
  isNotNull(users.statusReason)
);

const selectVisible = ({ db, actor }: Context, id: string) =>
  db
    .select()
    .from(users)
    .where(and(eq(users.id, id), whereOverseenBy(actor)));

export const visibleUser = async (
  context: Context,
  id = context.actor.id
): Promise<UserRow> => found((await selectVisible(context, id))[0]);

export const lockUser = async (
  context: Context,
  id = context.actor.id
): Promise<UserRow> =>
  found((await selectVisible(context, id).for('no key update'))[0]);

export async function updateUser(
  tx: Db,
  id: string,
  change: Partial<UserRow>
): Promise<User> {
  const [user] = await tx
    .update(users)
    .set({ ...change, id })
    .where(eq(users.id, id))
    .returning();
  return presentUser(user!);
}
