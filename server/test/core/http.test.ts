import { expect, it } from 'vitest';
import { useServer } from '../harness/server';

const server = useServer({ fresh: true });

it('says that a fresh install needs its admin', async () => {
  expect(await server.as().get('/health')).toMatchObject({
    ok: true,
    setupNeeded: true,
  });
});

it("refuses a bad token in the caller's language", async () => {
  const answer = await server
    .as('nonsense')
    .try.get('/home', undefined, { 'accept-language': 'hi-IN' });
  expect([answer.status, answer.body]).toEqual([
    401,
    { code: 'signed_out', message: 'कृपया फिर से साइन इन करें' },
  ]);
});

it('answers an unknown or malformed address with a refusal', async () => {
  expect((await server.as().try.get('/nowhere')).body.code).toBe('not_found');
  expect((await server.as().try.get('/%zz')).body.code).toBe('bad_request');
});

it("gives the app's own links its content security policy", async () => {
  const { headers } = await server
    .app()
    .inject({ url: '/permits/1', headers: { accept: 'text/html' } });
  expect(headers['content-security-policy']).toContain("script-src 'self'");
});

it('counts strangers by the address that a proxy on this machine gives', async () => {
  const ask = (remoteAddress, forwarded) =>
    server.app().inject({
      method: 'POST',
      url: '/api/auth/sign-in',
      remoteAddress,
      headers: { 'x-forwarded-for': forwarded },
    });
  for (let n = 0; n < 30_000; n++) await ask('127.0.0.1', '192.0.2.1');
  const statuses = [
    await ask('127.0.0.1', '192.0.2.1'),
    await ask('192.0.2.1', '192.0.2.2'),
    await ask('127.0.0.1', '192.0.2.2'),
  ].map(({ statusCode }) => statusCode);
  expect(statuses).toEqual([429, 429, 400]);
});

it('describes every route in the OpenAPI document', async () => {
  const { paths } = await server.as().get('/openapi.json');
  for (const { method, url } of server.app().accessRules) {
    const operation =
      paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation?.summary, `${method} ${url}`).toBeTruthy();
  }
});
