import { ALERT_KINDS } from '@mining-permits/contract/enums';
import { expect, it } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { runTrial } from '../../src/demo/simulator/score';
import { onPostgres } from '../harness/database';
import { useServer } from '../harness/server';

const server = useServer({ fresh: true });
const trial = onPostgres
  ? { trucks: 300, days: 7, trips: 5000 }
  : { trucks: 100, days: 1, trips: 200 };

it(
  'catches every planted cheat, and no honest trip',
  { timeout: 900_000 },
  async () => {
    const { setupCode } = server.services().keys;
    const score = await runTrial(server.app(), setupCode, server.clock.set, {
      seed: 1,
      ...trial,
    });

    expect(score.trips).toBeGreaterThanOrEqual(trial.trips);
    expect(score.falseAlerts).toEqual([]);
    for (const kind of ALERT_KINDS) {
      const { planted, caught } = score.cheats[kind];
      expect(caught, kind).toBe(planted);
    }
    expect(await auditStore(server.services())).toEqual([]);
  }
);
