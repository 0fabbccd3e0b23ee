import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clientOf } from '../../src/demo/client';
import { setUp } from '../../src/demo/enrol';
import { planTraffic } from '../../src/demo/simulator/plan';
import { fastForward, playerOn } from '../../src/demo/simulator/player';
import { buildStage } from '../../src/demo/simulator/stage';
import { fleetOf } from '../../src/demo/simulator/world';
import { startServer } from '../harness/server';

const DAY = 24 * 3_600_000;
const from = Date.parse('2030-02-04T00:00:00Z');
const fleet = fleetOf(24);
const script = planTraffic({
  seed: 3,
  fleet,
  from,
  to: from + DAY,
  cheatShare: 0.6,
  straysPerHour: 1,
});
const uploads = script.filter(({ act }) => act === 'upload');

/** Plays the day's permits, then its events as given: each vehicle's kinds of alert. */
async function alertsAfter(events) {
  const server = await startServer({ fresh: true, startAt: from - DAY });
  const call = clientOf(server.app());
  const { admin, enrol } = await setUp(call, server.services().keys.setupCode);
  const play = playerOn(call, await buildStage(call, admin, enrol, fleet));
  await fastForward(
    script.filter(({ act }) => act !== 'upload'),
    server.clock.set,
    play
  );
  server.clock.set(from + 3 * DAY);
  const raised = new Set();
  for (let start = 0; start < events.length; start += 20) {
    const answers = await Promise.all(
      events.slice(start, start + 20).map(play)
    );
    for (const alert of answers.flat())
      raised.add(`${alert.vehicleRegNo} ${alert.kind}`);
  }
  await server.stop();
  return [...raised].sort();
}

it("raises the same alerts however a day's events are shuffled or repeated", async () => {
  const inOrder = await alertsAfter(uploads);
  expect(new Set(inOrder.map(line => line.split(' ')[1])).size).toBe(8);
  const twice = [...uploads, ...uploads];
  const [shuffled] = fc.sample(
    fc.shuffledSubarray(twice, { minLength: twice.length }),
    { seed: 5, numRuns: 1 }
  );
  expect(await alertsAfter(shuffled)).toEqual(inOrder);
  expect(await alertsAfter(uploads.toReversed())).toEqual(inOrder);
});
