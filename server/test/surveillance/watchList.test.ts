import { expect, it, vi } from 'vitest';
import { TIMED_JOBS } from '../../src/jobs';
import { rankAll } from '../../src/surveillance/watch/ranking';
import { PASSWORD, permitFrom } from '../harness/people';
import { useServer } from '../harness/server';
import { useGates } from './gates';

vi.mock('../../src/surveillance/watch/ranking', { spy: true });

const server = useServer({ startAt: '2030-03-01T12:00:00+05:30' });
const cast = useGates(server);

const reasonsOf = async (key, who = cast.officer) => {
  const entry = (await who.get('/watch-list')).items.find(
    item => item.key === key
  );
  return entry?.reasons.map(({ kind, count }) => [kind, count]);
};

/** A lessee with its own production, who makes three trips in one way. */
async function threeTrips(terms, during, kind = 'receipt') {
  const lessee = await server.people.lessee();
  await lessee.post('/stock-entries', {
    kind,
    mineral: 'sand',
    qtyTonnes: 100,
  });
  const truck = await cast.carrier.addTruck();
  for (let trip = 0; trip < 3; trip++) {
    const permit = await lessee.post(
      '/permits',
      permitFrom(lessee, truck, {
        validityHours: 8,
        receiverId: cast.stockist.id,
        ...terms,
      })
    );
    await during(permit, lessee);
    cast.wait(60);
  }
  return { issuer: lessee.id, plate: truck.regNo };
}

const drive =
  ({ toGate = 60, weightTonnes = 20, onward = 120, qtyTonnes = 20 } = {}) =>
  async permit => {
    cast.wait(toGate);
    if (weightTonnes)
      await cast.gate.send(permit.vehicleRegNo, { weightTonnes });
    cast.wait(onward);
    await cast.stockist.post(`/permits/${permit.id}/deliver`, { qtyTonnes });
  };

it('leaves an honest trader off', async () => {
  const { issuer, plate } = await threeTrips({}, drive());
  expect([await reasonsOf(issuer), await reasonsOf(plate)]).toEqual([
    undefined,
    undefined,
  ]);
});

it.each([
  ['repeated_alerts', {}, drive({ weightTonnes: 25 }), true],
  [
    'cancellations',
    {},
    (permit, lessee) => lessee.post(`/permits/${permit.id}/cancel`),
    true,
  ],
  ['long_validity', { validityHours: 30 }, drive(), false],
  ['quick_trips', {}, drive({ weightTonnes: 0, onward: 10 }), true],
  ['issued_late', {}, drive({ toGate: 5 }), true],
  ['short_deliveries', {}, drive({ qtyTonnes: 17 }), true],
])('lists %s', async (kind, terms, during, onVehicleToo) => {
  const { issuer, plate } = await threeTrips(terms, during);
  expect(await reasonsOf(issuer)).toEqual([[kind, 3]]);
  expect(await reasonsOf(plate)).toEqual(
    onVehicleToo ? [[kind, 3]] : undefined
  );
});

it('lists dispatches from an opening stock, with evidence that opens', async () => {
  const { issuer } = await threeTrips({}, drive(), 'opening');
  const { items } = await server.people.admin.get('/watch-list', {
    subject: 'issuer',
  });
  expect(items.map(({ score }) => score)).toEqual(
    items.map(({ score }) => score).sort((a, b) => b - a)
  );
  const [{ kind, evidence }] = items.find(({ key }) => key === issuer).reasons;
  expect(kind).toBe('opening_stock');
  expect((await cast.officer.get(`/permits/${evidence[0].id}`)).number).toBe(
    evidence[0].label
  );
});

it('is ranked once when the timed jobs of several processes meet', async () => {
  const job = TIMED_JOBS.find(({ name }) => name === 'rank the watch list');
  const services = server.services();
  const rankings = vi.mocked(rankAll).mockClear();
  const meet = () =>
    Promise.all(Array.from({ length: 4 }, () => job.run(services)));
  for (const times of [1, 2]) {
    cast.wait(15);
    await meet();
    expect(rankings).toHaveResolvedTimes(times);
  }
});

it('keeps to the district and to 30 days', async () => {
  expect(
    (
      await (
        await server.people.officer('Agra')
      ).get('/watch-list', { district: 'Banda' })
    ).items
  ).toEqual([]);
  cast.wait(31 * 24 * 60);
  const { mobile } = cast.officer;
  const { token } = await server
    .as()
    .post('/auth/sign-in', { mobile, password: PASSWORD });
  expect((await server.as(token).get('/watch-list')).items).toEqual([]);
});
