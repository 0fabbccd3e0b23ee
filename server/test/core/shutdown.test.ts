import { once } from 'node:events';
import { request } from 'node:http';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { inTurn } from '../../src/inTurn';
import { PASSWORD } from '../harness/people';
import { useServer } from '../harness/server';

const logged = [];
const server = useServer({
  logger: { level: 'error', stream: { write: line => logged.push(line) } },
});

test('a request whose caller has gone is no fault when the server stops', async () => {
  const { mobile } = server.people.admin;
  const signIns = `password ${mobile}`;
  let release;
  void inTurn(signIns, () => new Promise(resolve => (release = resolve)));

  const call = request(`${await server.listen()}/api/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });
  call
    .on('error', () => {})
    .end(JSON.stringify({ mobile, password: PASSWORD }));
  const [received] = await once(server.app().server, 'request');
  await once(received, 'end');
  call.destroy();

  await server.restart(async () => {
    release();
    await inTurn(signIns, () => setImmediate());
  });
  expect(logged).toEqual([]);
});
