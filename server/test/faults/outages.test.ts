import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIVE_PATH } from '@mining-permits/contract/live';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { startCluster } from '../../../bench/cluster';
import { isOutage } from '../../src/db/failures';
import { lockPlates } from '../../src/db/locks';
import { openStore } from '../../src/db/open';
import { emptyStore } from '../harness/database';
import { formOf, photo } from '../harness/forms';
import { PASSWORD } from '../harness/people';
import { runCommand } from '../harness/processes';
import { allOf, openTrade, serve } from './trade';

let cluster, location, servers, trade;
const issued = [];
const eventually = check =>
  vi.waitFor(check, { timeout: 30_000, interval: 200 });

beforeAll(async () => {
  cluster = await startCluster();
  location = {
    ...(await emptyStore({ embedded: true })),
    databaseUrl: cluster.url,
  };
  // Started together, so that both try to make the tables and the keys.
  servers = await Promise.all(
    [1, 2].map(() => serve(location, { LOG_LEVEL: 'trace' }))
  );
  trade = await openTrade(servers[0]);
});

afterAll(async () => {
  await Promise.all(servers.map(({ stop }) => stop()));
  cluster.remove();
  await location.remove();
});

async function expectIssuedOnce(sends) {
  for (const send of sends) {
    const { status, body } = await send();
    expect(status).toBe(200);
    issued.push(body.id);
  }
  expect(
    (await allOf(trade.lessee, '/permits')).map(({ id }) => id).sort()
  ).toEqual(issued.sort());
}

const manyPermits = () =>
  Promise.all(Array.from({ length: 40 }, () => trade.permit()));

it('refuses clearly while PostgreSQL restarts, then carries on, live alerts too', async () => {
  const socket = io(servers[1].address, {
    path: LIVE_PATH,
    transports: ['websocket'],
    auth: { token: trade.people.admin.token },
  });
  const pushed = [];
  socket.on('alerts', ({ items }) => pushed.push(...items));
  await eventually(() => expect(socket.connected).toBe(true));

  const sends = await manyPermits();
  const answers = sends.map(send => send());
  await answers[0];
  cluster.stop('immediate');
  for (const { status } of await Promise.all(answers))
    expect([200, 503]).toContain(status);
  const sendEvent = await trade.event();
  for (const answer of [
    await sends[0](),
    await sendEvent(),
    await trade.people.anyone.try.get('/health'),
  ]) {
    expect([
      answer.status,
      answer.body.code,
      answer.headers['retry-after'],
    ]).toEqual([503, 'unavailable', '2']);
  }

  cluster.start();
  await expectIssuedOnce(sends);
  const { alerts } = (await sendEvent()).body;
  await eventually(() =>
    expect(pushed.map(({ id }) => id)).toContain(alerts[0].id)
  );
  socket.disconnect();
});

it('refuses an upload that cannot be written, stores nothing, and takes its retry', async () => {
  const blocker = join(location.dataDir, 'files');
  await writeFile(blocker, '');
  const send = trade.retryable(
    trade.lessee,
    '/files',
    formOf({ file: await photo() })
  );
  expect(await send()).toMatchObject({
    status: 503,
    body: { code: 'file_not_saved' },
  });
  await rm(blocker);
  const { body } = await send();
  expect((await send()).body).toEqual(body);
  expect((await runCommand(['check'], location)).code).toBe(0);
});

it('takes back the locks of a process that fell silent', async () => {
  const store = await openStore(location);
  onTestFinished(() => store.close());
  const [{ vehicleRegNo }] = (await trade.lessee.get('/permits')).items;
  const hung = store.transaction(async tx => {
    await lockPlates(tx, [vehicleRegNo]);
    await expectIssuedOnce([await trade.permit()]);
  });
  await expect(hung).rejects.toSatisfy(isOutage);
});

it('finishes on one process what the other died doing', async () => {
  const sends = await manyPermits();
  const answers = sends.map(send => send().catch(() => null));
  await answers[0];
  await servers[0].stop('SIGKILL');
  await Promise.all(answers);
  trade.address = servers[1].address;
  await expectIssuedOnce(sends);
});

it('answers what is under way before it stops, and has logged no secret', async () => {
  const { mobile, token } = trade.lessee;
  await trade.people.anyone.try.post('/auth/sign-in', {
    mobile,
    password: PASSWORD,
  });
  const [{ qrPayload }] = (await trade.lessee.get('/permits')).items;
  await trade.people.admin.get('/permits/verify', { qr: qrPayload });

  const answers = (await manyPermits()).map(send => send());
  await answers[5];
  expect(await servers[1].stop()).toBe(0);
  expect(
    new Set((await Promise.all(answers)).map(({ status }) => status))
  ).toEqual(new Set([200]));

  const logs = servers.map(({ output }) => output()).join();
  expect(logs).toContain('"route":"POST /api/permits"');
  for (const secret of [
    PASSWORD,
    token,
    trade.gateKey,
    qrPayload,
    'argon2',
    'PRIVATE KEY',
  ]) {
    expect(logs).not.toContain(secret);
  }
});
