import { stateAt } from '@mining-permits/contract/permitState';
import { HOUR_MS } from '@mining-permits/contract/time';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { permits } from '../../src/db/tables/permits';
import { vehicles } from '../../src/db/tables/vehicles';
import { useServer } from '../harness/server';
import { useCast } from '../permits/cast';
import {
  idsOnPages,
  insertAll,
  newestFirst,
  PARTS,
  plateOf,
  sample,
  someQueries,
} from './seeded';

const NOW = new Date('2027-03-01T06:00:00Z');
const server = useServer({ startAt: NOW });
const cast = useCast(server);
let fleet, history;

beforeAll(async () => {
  await cast.issue();
  const { db } = server.services().store;
  const [model] = await db.delete(permits).returning();
  const [truck] = await db.delete(vehicles).returning();
  fleet = sample(fc.uuid(), 2500).map((id, n) => ({
    ...truck,
    id,
    regNo: plateOf(n),
  }));
  const parties = [cast.lessee.id, cast.stockist.id];
  history = sample(
    fc.record({
      id: fc.uuid(),
      vehicle: fc.constantFrom(...fleet),
      type: fc.constantFrom('eMM11', 'ISTP'),
      state: fc.constantFrom(...permits.state.enumValues),
      issuerId: fc.constantFrom(...parties),
      // Quarter hours, so that some run out at this very instant.
      age: fc.nat(240),
      validity: fc.integer({ min: 4, max: 192 }),
    }),
    3000
  )
    .map(({ vehicle, age, validity, ...row }, n) => ({
      ...model,
      ...row,
      number: `eMM11-BAN-2027-${100000 + n}`,
      vehicleId: vehicle.id,
      regNo: vehicle.regNo,
      receiverId: n % 3 ? null : parties.find(id => id !== row.issuerId),
      issuedAt: new Date(+NOW - (age * HOUR_MS) / 4),
      validUntil: new Date(+NOW + ((validity - age) * HOUR_MS) / 4),
    }))
    .sort(newestFirst('issuedAt'));
  await insertAll(db, vehicles, fleet);
  await insertAll(db, permits, history);
});

const QUERIES = [
  { state: 'expired' },
  ...PARTS.map(vehicle => ({ vehicle })),
  ...someQueries(
    {
      type: ['ISTP'],
      state: ['expired', ...permits.state.enumValues],
      vehicle: PARTS,
    },
    25
  ),
];

it.each(QUERIES)('lists the permits of %j to each party', async query => {
  const { type, state, vehicle = '' } = query;
  for (const who of ['officer', 'lessee', 'carrier']) {
    const { id } = cast[who];
    const wanted = history.filter(
      row =>
        (who === 'officer' ||
          [row.issuerId, row.receiverId, row.carrierId].includes(id)) &&
        (type ?? row.type) === row.type &&
        (!state || state === stateAt(row, NOW)) &&
        row.regNo.includes(vehicle)
    );
    expect(
      await idsOnPages(cast[who], '/permits', { ...query, limit: 20 }, 2),
      who
    ).toEqual(wanted.slice(0, 40).map(row => row.id));
  }
});

it.each(PARTS)('lists the vehicles that hold %s', async q => {
  const wanted = fleet.filter(({ regNo }) => regNo.includes(q));
  expect(await idsOnPages(cast.officer, '/vehicles', { q }, 2)).toEqual(
    wanted
      .map(({ id }) => id)
      .sort()
      .reverse()
      .slice(0, 60)
  );
});
