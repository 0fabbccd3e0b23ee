import {
  Credentials,
  PasswordReset,
  Session,
  SetUp,
} from '@mining-permits/contract/schemas/accounts';
import { Done } from '@mining-permits/contract/schemas/common';
import { mobileKey, squeeze } from '@mining-permits/contract/typing';
import { eq } from 'drizzle-orm';
import { adminExists, lockAdmins } from '../db/admins';
import { newId } from '../db/columns';
import { sessions, users } from '../db/tables/accounts';
import type { Api } from '../http/api';
import { Refusal } from '../refusal';
import type { Context, Services } from '../services';
import { inAddressTurn } from './addressTurns';
import { forgetGuesses, limitGuesses } from './guesses';
import {
  hashPassword,
  passwordMatches,
  setPassword,
  spendResetCode,
} from './passwords';
import { openSession } from './sessions';
import type { UserRow } from './users';

function mobileOf({ mobile }: Credentials): string {
  const key = mobileKey(mobile);
  if (!key) throw new Refusal('bad_mobile', { field: 'mobile' });
  return key;
}

type NewUser = Omit<typeof users.$inferInsert, 'createdAt'> & { id: string };

const newUser = async (body: Credentials): Promise<NewUser> => ({
  id: newId(),
  mobile: mobileOf(body),
  passwordHash: await hashPassword(body.password),
  status: 'pending',
});

export function authRoutes(api: Api, services: Services): void {
  const config = { access: 'public' } as const;
  const response = { 200: Session };

  async function enter(context: Context, fresh: NewUser): Promise<Session> {
    const [user] = await context.db
      .insert(users)
      .values({ ...fresh, createdAt: context.now })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new Refusal('mobile_taken', { field: 'mobile' });
    return openSession(api, context, user);
  }

  const userWith = async (mobile: string): Promise<UserRow | undefined> =>
    (
      await services.store.db
        .select()
        .from(users)
        .where(eq(users.mobile, mobile))
    )[0];

  api.post(
    '/auth/setup',
    {
      config,
      schema: { summary: 'Make the first admin', body: SetUp, response },
    },
    request =>
      inAddressTurn(request, async () => {
        const { code, name } = request.body;
        const user = await newUser(request.body);
        const setUp = async (context: Context): Promise<Session> => {
          await lockAdmins(context.db);
          if (await adminExists(context.db))
            throw new Refusal('already_set_up');
          if (squeeze(code) !== services.keys.setupCode)
            throw new Refusal('wrong_setup_code', { field: 'code' });
          return enter(context, {
            ...user,
            name,
            role: 'directorate_admin',
            status: 'active',
          });
        };
        return limitGuesses(services, 'setup', () =>
          request.write('audit.set_up', setUp, { subjectId: user.id })
        );
      })
  );

  api.post(
    '/auth/sign-up',
    {
      config,
      schema: { summary: 'Make an account', body: Credentials, response },
    },
    request =>
      inAddressTurn(request, async () => {
        const user = await newUser(request.body);
        return request.write(
          'audit.signed_up',
          context => enter(context, user),
          {
            subjectId: user.id,
          }
        );
      })
  );

  api.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in', body: Credentials, response } },
    request =>
      inAddressTurn(request, async () => {
        const mobile = mobileOf(request.body);
        return limitGuesses(services, `password ${mobile}`, async () => {
          const user = await userWith(mobile);
          if (
            !user ||
            !(await passwordMatches(user.passwordHash, request.body.password))
          ) {
            throw new Refusal('wrong_credentials');
          }
          return request.write(
            'audit.signed_in',
            context => openSession(api, context, user),
            { subjectId: user.id }
          );
        });
      })
  );

  api.post(
    '/auth/reset-password',
    {
      config,
      schema: {
        summary: 'Set a new password with a one-time code',
        body: PasswordReset,
        response,
      },
    },
    request =>
      inAddressTurn(request, async () => {
        const { mobile, passwordHash } = await newUser(request.body);
        const user = await userWith(mobile);
        const reset = async (context: Context): Promise<Session> => {
          if (
            !user ||
            !(await spendResetCode(
              context.db,
              user.id,
              request.body.code,
              context.now
            ))
          ) {
            throw new Refusal('wrong_reset_code', { field: 'code' });
          }
          await setPassword(context.db, user.id, passwordHash);
          await forgetGuesses(context.db, `password ${mobile}`);
          return openSession(api, context, user);
        };
        return limitGuesses(services, `reset ${mobile}`, () =>
          request.write('audit.password_reset', reset, { subjectId: user?.id })
        );
      })
  );

  api.post(
    '/auth/sign-out',
    {
      config: { access: 'session' },
      schema: { summary: 'End this session', response: { 200: Done } },
    },
    request =>
      request.write('audit.signed_out', async ({ db, actor }) => {
        await db.delete(sessions).where(eq(sessions.id, actor.sessionId));
        return {};
      })
  );
}
