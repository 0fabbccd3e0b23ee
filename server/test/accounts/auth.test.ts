import { DAY_MS, MINUTE_MS } from '@mining-permits/contract/time';
import { describe, expect, it } from 'vitest';
import { PASSWORD } from '../harness/people';
import { useServer } from '../harness/server';

const server = useServer();
const codeOf = async answer => (await answer).body.code;
const signIn = (mobile, password = PASSWORD) =>
  server.as().try.post('/auth/sign-in', { mobile, password });

describe('on a fresh install', () => {
  const fresh = useServer({ fresh: true });

  it('limits guesses at the set-up code, and makes one admin', async () => {
    const setUp = (code, mobile = '9876543210') =>
      fresh.as().try.post('/auth/setup', {
        code,
        name: 'Admin',
        mobile,
        password: PASSWORD,
      });
    const { setupCode } = fresh.services().keys;
    for (let guess = 0; guess < 10; guess++)
      expect(await codeOf(setUp('1'))).toBe('wrong_setup_code');
    expect(await codeOf(setUp(setupCode))).toBe('too_many_guesses');
    fresh.clock.advance(15 * MINUTE_MS);
    const answers = await Promise.all([
      setUp(setupCode),
      setUp(setupCode, '9876543211'),
    ]);
    expect(
      answers.map(({ body }) => body.code ?? body.user.role).sort()
    ).toEqual(['already_set_up', 'directorate_admin']);
  });
});

it('knows a mobile number in any spelling, and starts a user pending with no role', async () => {
  const signUp = (mobile, password = PASSWORD) =>
    server.as().try.post('/auth/sign-up', { mobile, password });
  expect(await codeOf(signUp('12345'))).toBe('bad_mobile');
  expect(await codeOf(signUp('9876543210', '1234567'))).toBe(
    'password_too_short'
  );
  const { token, user } = (await signUp('+91 98765-43210')).body;
  expect(user).toMatchObject({
    mobile: '9876543210',
    role: null,
    status: 'pending',
  });
  expect(
    JSON.parse(Buffer.from(token.split('.')[1], 'base64url'))
  ).toMatchObject({ sub: user.authSubject, role: null });
  expect(await codeOf(signUp('09876543210'))).toBe('mobile_taken');
  expect((await signIn('९८७६५ ४३२१०')).body.user.id).toBe(user.id);
});

it("limits guesses at one account, parallel ones too, and spares its neighbour's", async () => {
  const [target, neighbour] = [
    await server.people.citizen(),
    await server.people.citizen(),
  ];
  const codes = await Promise.all(
    Array.from({ length: 14 }, () =>
      codeOf(signIn(target.mobile, 'a wrong guess'))
    )
  );
  expect(codes.filter(code => code === 'wrong_credentials')).toHaveLength(10);
  expect((await signIn(target.mobile)).status).toBe(429);
  expect((await signIn(neighbour.mobile)).status).toBe(200);
});

it('lets any number of right passwords in at once', async () => {
  const { mobile } = await server.people.citizen();
  const answers = await Promise.all(
    Array.from({ length: 30 }, () => signIn(mobile))
  );
  expect(answers.map(({ status }) => status)).toEqual(Array(30).fill(200));
});

it.each(['sign-up', 'setup', 'reset-password'])(
  'keeps a flood of %s from holding up another address, and refuses its excess',
  async route => {
    const { mobile } = await server.people.citizen();
    const fields = {
      'sign-up': {},
      setup: { code: '1', name: 'Test admin' },
      'reset-password': { code: '1' },
    }[route];
    const flood = (count, password) =>
      Array.from({ length: count }, () =>
        codeOf(
          server
            .as()
            .try.post(
              `/auth/${route}`,
              { mobile, password, ...fields },
              { 'x-forwarded-for': '192.0.2.1' }
            )
        )
      );
    let hashed = 0;
    const costly = flood(40, PASSWORD).map(code => code.then(() => hashed++));
    const cheap = flood(500, 'short');
    expect((await signIn(mobile)).status).toBe(200);
    expect(hashed).toBeLessThan(20);
    await Promise.all(costly);
    expect(new Set(await Promise.all(cheap))).toEqual(
      new Set(['password_too_short', 'too_many_requests'])
    );
    expect(await flood(1, 'short')[0]).toBe('password_too_short');
  }
);

it('ends other sessions on a change of password, and this one on sign-out', async () => {
  const citizen = await server.people.citizen();
  const otherPhone = server.as((await signIn(citizen.mobile)).body.token);
  const change = currentPassword =>
    citizen.try.post('/me/password', {
      currentPassword,
      newPassword: 'something new',
    });
  expect(await codeOf(change('not this one'))).toBe('wrong_password');
  await change(PASSWORD);
  expect([
    (await otherPhone.try.get('/me')).status,
    (await citizen.try.get('/me')).status,
  ]).toEqual([401, 200]);
  await citizen.post('/auth/sign-out');
  expect((await citizen.try.get('/me')).status).toBe(401);
});

it('takes reset codes from the right officer', async () => {
  const { people } = server;
  const [officer, directorate] = [
    await people.officer(),
    await people.directorate(),
  ];
  const issuers = [officer, directorate, people.admin];
  const mayReset = user =>
    Promise.all(
      issuers.map(
        async who =>
          (await who.try.post(`/users/${user.id}/reset-code`)).status === 200
      )
    );
  expect(await mayReset(await people.transporter())).toEqual([
    true,
    true,
    true,
  ]);
  expect(await mayReset(await people.farmer({ district: 'Agra' }))).toEqual([
    false,
    true,
    true,
  ]);
  expect(await mayReset(await people.lessee())).toEqual([false, true, true]);
  expect(await mayReset(officer)).toEqual([false, false, true]);
  expect(await mayReset(people.admin)).toEqual([false, false, false]);
});

it('honours a reset code once, within a day, and not after a promotion', async () => {
  const { admin } = server.people;
  const citizen = await server.people.citizen();
  const issue = async () =>
    (await admin.post(`/users/${citizen.id}/reset-code`)).code;
  const reset = async code =>
    (
      await server.as().try.post('/auth/reset-password', {
        mobile: citizen.mobile,
        code,
        password: 'something new',
      })
    ).status;
  const code = await issue();
  expect([await reset(code), await reset(code)]).toEqual([200, 403]);
  expect((await citizen.try.get('/me')).status).toBe(401);
  expect((await signIn(citizen.mobile, 'something new')).status).toBe(200);

  const beforePromotion = await issue();
  await admin.post(`/users/${citizen.id}/role`, { role: 'district_officer' });
  expect(await reset(beforePromotion)).toBe(403);
  const stale = await issue();
  server.clock.advance(DAY_MS);
  expect(await reset(stale)).toBe(403);
});
