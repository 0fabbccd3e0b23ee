import jwt from '@fastify/jwt';
import type { Role } from '@mining-permits/contract/roles';
import { eq } from 'drizzle-orm';
import { batched } from '../db/batched';
import { anyOf, prepared } from '../db/prepared';
import { sessions, users } from '../db/tables/accounts';
import { recent } from '../recent';
import { Refusal } from '../refusal';
import type { Actor, Services } from '../services';
import type { Api } from './api';

/** `sid` is the session's row. The role is for the app; the database decides. */
interface Claims {
  sub: string;
  role: Role | null;
  sid: string;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: Claims;
  }
}

const selectActors = prepared(db =>
  db
    .select({
      id: users.id,
      name: users.name,
      role: users.role,
      district: users.district,
      status: users.status,
      alertNotice: users.alertNotice,
      sessionId: sessions.id,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(anyOf(sessions.id, 'ids'))
);

export async function acceptTokens(
  app: Api,
  { store, clock, keys }: Services
): Promise<void> {
  await app.register(jwt, { secret: keys.tokenSecret });
  // A token never runs out by itself; its session does, and is read each time.
  const sessionIn = recent<string>();

  const actorOf = batched<string, Actor>(async ids => {
    const rows = await selectActors(store.db, { ids });
    const now = clock();
    return ids.map(
      id =>
        rows.find(row => row.sessionId === id && row.expiresAt > now) ??
        new Refusal('signed_out')
    );
  });

  app.decorate('actorFor', async (token: string) => {
    try {
      return actorOf(sessionIn(token, () => app.jwt.verify<Claims>(token).sid));
    } catch {
      throw new Refusal('signed_out');
    }
  });
}
