import { LIVE_PATH } from '@mining-permits/contract/live';
import { io } from 'socket.io-client';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { onPostgres } from '../harness/database';
import { useServer } from '../harness/server';
import { useGates } from './gates';

const server = useServer();
const cast = useGates(server);
let address;
beforeAll(async () => void (address = await server.listen()));

const eventually = check => vi.waitFor(check, { timeout: 20_000 });

function connect(who, since?) {
  const socket = io(address, {
    path: LIVE_PATH,
    transports: ['websocket'],
    forceNew: true,
    auth: { token: who.token, since },
  });
  onTestFinished(() => void socket.disconnect());
  const line = { socket, plates: [], changes: 0, at: undefined };
  socket.on('alerts', ({ items, at }) => {
    line.at = at;
    line.plates.push(...items.map(alert => alert.vehicleRegNo));
  });
  socket.on('changed', () => line.changes++);
  return line;
}

async function connected(...people) {
  const lines = people.map(who => connect(who));
  await eventually(() => expect(lines.every(line => line.at)).toBe(true));
  return lines;
}

it('routes by district and by notification settings', async () => {
  const { people } = server;
  const [neighbour, quiet] = [
    await people.officer('Hamirpur'),
    await people.officer(),
  ];
  await quiet.post('/me', { notifications: { alerts: 'none' } });
  const lines = await connected(cast.officer, people.admin, neighbour, quiet);
  const [here, there] = [cast.stray(), cast.stray()];
  await cast.gate.send(here);
  await (await cast.addGate({ district: 'Hamirpur' })).send(there);
  await eventually(() =>
    expect(lines.map(line => line.plates)).toEqual([
      [here],
      [here, there],
      [there],
      [],
    ])
  );
  await eventually(() => expect(lines[3].changes).toBe(1));
});

it('refuses a trader, and drops a signed-out or suspended officer unheard', async () => {
  const trader = connect(cast.lessee);
  await new Promise(resolve => trader.socket.once('connect_error', resolve));

  const [leaving, suspended] = [
    await server.people.officer(),
    await server.people.officer(),
  ];
  const lines = await connected(leaving, suspended);
  await leaving.post('/auth/sign-out');
  await server.people.admin.post(`/users/${suspended.id}/suspend`, {
    reason: 'Inquiry',
  });
  await cast.gate.send(cast.stray());
  await eventually(() =>
    expect(lines.map(line => line.socket.connected)).toEqual([false, false])
  );
  expect([trader, ...lines].flatMap(line => line.plates)).toEqual([]);
});

it('catches up after a reconnect', async () => {
  cast.wait(1);
  const [first] = await connected(cast.officer);
  first.socket.disconnect();
  const missed = cast.stray();
  await cast.gate.send(missed);
  const again = connect(cast.officer, first.at);
  await eventually(() => expect(again.plates).toContain(missed));
});

it.runIf(onPostgres)('hears of an event that another server took', async () => {
  const [line] = await connected(cast.officer);
  const vehicleRegNo = cast.stray();
  await (
    await server.another()
  )
    .as(cast.gate.key)
    .post('/checkpoint-events', { vehicleRegNo });
  await eventually(() => expect(line.plates).toEqual([vehicleRegNo]));
});
