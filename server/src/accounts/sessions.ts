import type { Session } from '@mining-permits/contract/schemas/accounts';
import { DAY_MS } from '@mining-permits/contract/time';
import { lte } from 'drizzle-orm';
import { newId } from '../db/columns';
import type { Db } from '../db/store';
import { sessions } from '../db/tables/accounts';
import type { Api } from '../http/api';
import type { Context } from '../services';
import { presentUser, type UserRow } from './users';

const SESSION_MS = 30 * DAY_MS;

export async function openSession(
  { jwt }: Pick<Api, 'jwt'>,
  { db, now }: Pick<Context, 'db' | 'now'>,
  user: UserRow
): Promise<Session> {
  const sid = newId();
  await db.insert(sessions).values({
    id: sid,
    userId: user.id,
    expiresAt: new Date(now.getTime() + SESSION_MS),
  });
  return {
    token: jwt.sign({ sub: user.id, role: user.role, sid }),
    user: presentUser(user),
  };
}

export async function forgetOldSessions(db: Db, now: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, now));
}
