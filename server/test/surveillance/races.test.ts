import { describe, expect, it } from 'vitest';
import { caller, overHttp } from '../harness/caller';
import { onPostgres } from '../harness/database';
import { useProcesses } from '../harness/processes';
import { useServer } from '../harness/server';
import { kindsIn, useGates } from './gates';

describe.runIf(onPostgres)('two API processes on one PostgreSQL', () => {
  const server = useServer();
  const addresses = useProcesses(server, 2);
  const cast = useGates(server);
  const via = (token, turn) => caller(overHttp(addresses[turn % 2]), token);

  it('never lets a cancellation and a passage both go unremarked', async () => {
    for (let round = 0; round < 25; round++) {
      const permit = await cast.issue();
      const [cancel, event] = await Promise.all([
        via(cast.lessee.token, round).try.post(`/permits/${permit.id}/cancel`),
        via(cast.gate.key, round + 1).post('/checkpoint-events', {
          vehicleRegNo: permit.vehicleRegNo,
        }),
      ]);
      expect([
        ['permit_scanned'],
        ['cancelled', 'no_permit'],
        ['cancelled', 'cancelled_after_use'],
      ]).toContainEqual([
        cancel.body.code ?? cancel.body.state,
        ...kindsIn(event),
      ]);
    }
  });

  it('stores one event and one alert for a burst sent to both', async () => {
    const vehicleRegNo = cast.stray();
    const events = await Promise.all(
      Array.from({ length: 40 }, (_, turn) =>
        via(cast.gate.key, turn).post('/checkpoint-events', {
          vehicleRegNo,
          id: turn >> 2,
        })
      )
    );
    expect(new Set(events.map(({ id }) => id)).size).toBe(10);
    expect(
      (await cast.officer.get('/alerts', { vehicle: vehicleRegNo })).items
    ).toHaveLength(1);
  });
});
