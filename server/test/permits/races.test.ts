import { describe, expect, it } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { caller, overHttp } from '../harness/caller';
import { onPostgres } from '../harness/database';
import { permitFrom } from '../harness/people';
import { useProcesses } from '../harness/processes';
import { useServer } from '../harness/server';
import { useCast } from './cast';

describe.runIf(onPostgres)('two API processes on one PostgreSQL', () => {
  const server = useServer();
  const addresses = useProcesses(server, 2);
  const cast = useCast(server);
  const via = (who, turn) =>
    caller(overHttp(addresses[turn % 2]), who.token).try;
  const times = (count, make) =>
    Promise.all(Array.from({ length: count }, (_, turn) => make(turn)));
  const tally = answers =>
    answers.reduce((counts, { body }) => {
      const key = body.code ?? 'ok';
      return { ...counts, [key]: (counts[key] ?? 0) + 1 };
    }, {});
  const ROUNDS = 25;

  const fleet = () => times(200, () => cast.carrier.addTruck());

  it('gives 200 issues against stock for 10 exactly 10 permits, numbered with no gap', async () => {
    const lessee = await server.people.lessee({
      tonnes: 200,
      district: 'Agra',
    });
    const trucks = await fleet();
    const answers = await times(200, turn =>
      via(lessee, turn).post('/permits', permitFrom(lessee, trucks[turn]))
    );
    expect(tally(answers)).toEqual({ ok: 10, exceeds_stock: 190 });
    const sequences = answers.flatMap(({ body }) =>
      body.number ? Number(body.number.slice(-6)) : []
    );
    expect(sequences.sort((a, b) => a - b)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
    expect(await cast.stockOf(lessee)).toBe(0);
  });

  it('holds the annual cap', async () => {
    const lessee = await server.people.lessee({
      tonnes: 10_000,
      lease: { annualCapTonnes: 219 },
    });
    const trucks = await fleet();
    const answers = await times(200, turn =>
      via(lessee, turn).post('/permits', permitFrom(lessee, trucks[turn]))
    );
    expect(tally(answers)).toEqual({ ok: 10, exceeds_cap: 190 });
  });

  it('gives each vehicle one permit when many issuers want it', async () => {
    const issuers = await times(20, () =>
      server.people.lessee({ tonnes: 1000 })
    );
    const trucks = await times(10, () => cast.carrier.addTruck());
    const answers = await times(200, turn => {
      const issuer = issuers[turn % 20];
      return via(issuer, turn).post(
        '/permits',
        permitFrom(issuer, trucks[Math.floor(turn / 20)])
      );
    });
    expect(tally(answers)).toEqual({ ok: 10, vehicle_busy: 190 });
  });

  it('issues once for one key sent to both', async () => {
    const body = permitFrom(cast.lessee, await cast.carrier.addTruck());
    const answers = await times(20, turn =>
      via(cast.lessee, turn).post('/permits', body, {
        'idempotency-key': 'twin',
      })
    );
    expect(tally(answers)).toEqual({ ok: 20 });
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  });

  it('never both cancels a permit and calls it valid', async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const permit = await cast.issue();
      const [cancel, verdict] = await Promise.all([
        via(cast.lessee, round).post(`/permits/${permit.id}/cancel`),
        via(cast.officer, round + 1).get(
          '/permits/verify',
          round % 2 ? { qr: permit.qrPayload } : { number: permit.number }
        ),
      ]);
      expect([
        ['cancelled', 'cancelled'],
        ['permit_scanned', 'valid'],
      ]).toContainEqual([
        cancel.body.code ?? cancel.body.state,
        verdict.body.result,
      ]);
    }
  });

  it('lets one of a cancellation and two deliveries win', async () => {
    const { lessee, stockist } = cast;
    const total = async () =>
      (await cast.stockOf(lessee)) + (await cast.stockOf(stockist));
    const before = await total();
    for (let round = 0; round < ROUNDS; round++) {
      const { id } = await cast.issue({ receiverId: stockist.id });
      const rivals = [
        [stockist, 'deliver'],
        [stockist, 'deliver'],
        [lessee, 'cancel'],
      ];
      const answers = await times(3, turn => {
        const [who, action] = rivals[(turn + round) % 3];
        return via(who, turn).post(`/permits/${id}/${action}`);
      });
      expect(answers.map(({ status }) => status).sort()).toEqual([
        200, 409, 409,
      ]);
    }
    expect(await total()).toBe(before);
  });

  it('leaves a store that passes the check', async () => {
    expect(await auditStore(server.services())).toEqual([]);
  });
});
