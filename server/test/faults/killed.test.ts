import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { emptyStore, onPostgres } from '../harness/database';
import { runCommand } from '../harness/processes';
import { allOf, openTrade, serve } from './trade';

const KILLS = 20;
const KINDS = ['permit', 'event', 'payment'];

describe.each(onPostgres ? [true, false] : [true])('embedded: %s', embedded => {
  it(`loses no acknowledged write, and doubles none, over ${KILLS} kills`, async () => {
    const location = await emptyStore({ embedded });
    let server = await serve(location);
    onTestFinished(async () => {
      await server.stop();
      await location.remove();
    });
    const trade = await openTrade(server);
    const acknowledged = { permit: [], event: [], payment: [] };

    for (let kill = 0; kill < KILLS; kill++) {
      const unanswered = [];
      const before = KINDS.map(kind => acknowledged[kind].length);
      const writers = [...KINDS, ...KINDS].map(async kind => {
        for (;;) {
          const send = await trade[kind]().catch(() => null);
          const answer = await send?.().catch(
            () => void unanswered.push([kind, send])
          );
          if (!answer) return;
          expect(answer.status).toBe(200);
          acknowledged[kind].push(answer.body.id);
        }
      });
      await vi.waitFor(
        () =>
          KINDS.forEach((kind, index) =>
            expect(acknowledged[kind].length).toBeGreaterThan(before[index])
          ),
        { timeout: 60_000 }
      );
      await sleep(kill * 7);
      await server.stop('SIGKILL');
      await Promise.all(writers);

      server = await serve(location);
      trade.address = server.address;
      for (const [kind, send] of unanswered) {
        const { status, body } = await send();
        expect(status, JSON.stringify(body)).toBe(200);
        acknowledged[kind].push(body.id);
      }
    }

    const stored = async (...list) =>
      (await allOf(trade.people.admin, ...list)).map(({ id }) => id).sort();
    expect(await stored('/permits')).toEqual(acknowledged.permit.sort());
    expect(
      await stored('/checkpoint-events', { vehicle: 'MP19HA1234' })
    ).toEqual(acknowledged.event.sort());
    expect(await stored('/orders', { state: 'paid' })).toEqual(
      acknowledged.payment.sort()
    );
    expect(await runCommand(['check'], location)).toEqual({
      code: 0,
      output: 'The store is sound.\n',
    });
  });
});
