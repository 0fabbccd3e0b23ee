import { eq } from 'drizzle-orm';
import { lockNames } from './locks';
import type { Db } from './store';
import { users } from './tables/accounts';

export async function adminExists(db: Db): Promise<boolean> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.role, 'directorate_admin'))
    .limit(1);
  return admins.length > 0;
}

/** Held by whatever makes the first admin or might remove the last. */
export const lockAdmins = (tx: Db): Promise<void> =>
  lockNames(tx, 'account', ['admins']);
