import { DAY_MS, HOUR_MS, indianDay } from '@mining-permits/contract/time';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { alerts } from '../../src/db/tables/surveillance';
import { permits } from '../../src/db/tables/permits';
import { rollUp } from '../../src/reports/rollUp';
import { BANDA, KANPUR, permitFrom, squareAround } from '../harness/people';
import { useServer } from '../harness/server';

const server = useServer({ startAt: '2026-12-24T23:30:00+05:30' });
const FORMULA = '=HYPERLINK("x")';
let admin, carrier, gate, issuers;
beforeAll(async () => {
  const { people } = server;
  admin = people.admin;
  carrier = await people.transporter();
  issuers = [
    await people.lessee({
      tonnes: 5000,
      name: FORMULA,
      lease: { annualCapTonnes: 1000 },
    }),
    await people.lessee({
      tonnes: 5000,
      district: 'Kanpur Nagar',
      lease: { boundary: squareAround(KANPUR) },
    }),
    await people.stockist({ tonnes: 5000 }),
  ];
  const { key } = await admin.post('/checkpoints', {
    name: 'Ken bridge',
    district: 'Banda',
    location: BANDA,
  });
  gate = server.as(key);
});

const all = table => server.services().store.db.select().from(table);
const sum = (rows, of) => rows.reduce((total, row) => total + of(row), 0);

async function expectDirectSums({ from, to, district = undefined }) {
  const query = { from, to, ...(district && { district }) };
  const inScope = (row, at) =>
    indianDay(at) >= from &&
    indianDay(at) <= to &&
    (district ?? row.district) === row.district;

  const issued = (await all(permits)).filter(row => inScope(row, row.issuedAt));
  const permitSums = rows => {
    const kept = rows.filter(({ state }) => state !== 'cancelled');
    return {
      permits: kept.length,
      tonnes: sum(kept, row => row.qtyKg) / 1000,
      cancelled: rows.length - kept.length,
    };
  };
  const { total, items, days } = await admin.get('/reports/permits', query);
  expect(total).toEqual(permitSums(issued));
  expect(items.length).toBe(
    new Set(issued.map(row => row.district + row.mineral)).size
  );
  for (const { district, mineral, ...figures } of items) {
    expect(figures).toEqual(
      permitSums(
        issued.filter(
          row => row.district === district && row.mineral === mineral
        )
      )
    );
  }
  expect(sum(days, day => day.permits)).toBe(total.permits);
  for (const { day, ...figures } of days) {
    expect(figures).toEqual(
      permitSums(issued.filter(row => indianDay(row.issuedAt) === day))
    );
  }

  const raised = (await all(alerts)).filter(row => inScope(row, row.createdAt));
  const alertSums = rows => {
    const done = rows.filter(({ state }) => state === 'resolved');
    const ms = sum(done, row => row.resolvedAt - row.createdAt);
    return {
      raised: rows.length,
      resolved: done.length,
      meanMinutesToResolve: done.length
        ? Math.round(ms / done.length / 60_000)
        : null,
    };
  };
  const report = await admin.get('/reports/alerts', query);
  expect(report.total).toEqual(alertSums(raised));
  for (const { kind, ...figures } of report.items) {
    expect(figures).toEqual(alertSums(raised.filter(row => row.kind === kind)));
  }
}

test('the figures equal a direct sum, whenever the roll-up runs', async () => {
  await expectDirectSums({ from: '2026-01-01', to: '2026-12-31' });
  const standing = [];
  const open = [];
  const take = (list, pick) => list.splice(pick % (list.length || 1), 1)[0];
  const moves = {
    async issue(pick) {
      const issuer = issuers[pick % issuers.length];
      const truck = await carrier.addTruck();
      standing.push(
        await issuer.post(
          '/permits',
          permitFrom(issuer, truck, { qtyTonnes: (5000 + pick) / 1000 })
        )
      );
    },
    async void(pick) {
      const permit = take(standing, pick);
      if (permit)
        await admin.post(`/permits/${permit.id}/void`, { reason: 'Breakdown' });
    },
    async pass(pick) {
      const vehicleRegNo = standing.at(-1)?.vehicleRegNo ?? `UP91Z${pick + 1}`;
      open.push(
        ...(
          await gate.post('/checkpoint-events', {
            vehicleRegNo,
            weightTonnes: 24,
          })
        ).alerts
      );
    },
    async resolve(pick) {
      const alert = take(open, pick);
      if (alert)
        await admin.post(`/alerts/${alert.id}/resolve`, { note: 'Fined' });
    },
    rollUp: () => Promise.all([1, 2].map(() => rollUp(server.services()))),
  };
  const script = fc.sample(
    fc.tuple(
      fc.constantFrom('issue', ...Object.keys(moves)),
      fc.noBias(fc.nat(9000)),
      fc.constantFrom(0, HOUR_MS / 2, HOUR_MS, 9 * HOUR_MS)
    ),
    { seed: 7, numRuns: 120 }
  );
  for (const [index, [move, pick, wait]] of script.entries()) {
    await moves[move](pick);
    server.clock.advance(wait);
    if (index % 6 === 0)
      await expectDirectSums({ from: '2026-12-01', to: '2027-01-31' });
  }
  for (const wait of [0, DAY_MS]) {
    server.clock.advance(wait);
    await moves.rollUp();
    await expectDirectSums({ from: '2026-12-01', to: '2027-01-31' });
    await expectDirectSums({ from: '2026-12-26', to: '2026-12-28' });
    await expectDirectSums({
      from: '2026-12-25',
      to: '2027-01-02',
      district: 'Kanpur Nagar',
    });
  }
  expect(await auditStore(server.services())).toEqual([]);
  const period = { from: '2026-12-01', to: '2027-01-31' };
  expect(
    (await admin.get('/reports/permits', period)).total.cancelled
  ).toBeGreaterThan(5);
  expect(
    (await admin.get('/reports/alerts', period)).total.resolved
  ).toBeGreaterThan(5);
}, 120_000);

test.each([2026, 2027])('cap use in %i is that of the permits', async year => {
  const { site } = issuers[0];
  const counted = (await all(permits)).filter(
    row =>
      row.sourceId === site.id &&
      !row.cancelledAt &&
      indianDay(row.issuedAt).startsWith(`${year}`)
  );
  const kg = sum(counted, row => row.qtyKg);
  const report = await admin.get('/reports/caps', { to: `${year}-12-31` });
  expect(report).toMatchObject({ year, leases: 2 });
  expect(report.items.find(({ leaseId }) => leaseId === site.id)).toMatchObject(
    {
      capTonnes: 1000,
      usedTonnes: kg / 1000,
      usedPercent: Math.floor(kg / 1000) / 10,
    }
  );
});

test("a CSV has the report's rows, and users' text stays text", async () => {
  const sheet = async (name, headers?) =>
    parse(
      (
        await admin.try.get(
          `/reports/${name}.csv`,
          { to: '2026-12-31' },
          headers
        )
      ).bytes,
      { bom: true, columns: true }
    );
  const { items } = await admin.get('/reports/permits', { to: '2026-12-31' });
  expect(
    (await sheet('permits')).map(row => [row.District, Number(row.Tonnes)])
  ).toEqual(items.map(row => [row.district, row.tonnes]));
  expect(await sheet('caps')).toContainEqual(
    expect.objectContaining({ Lessee: `'${FORMULA}`, Year: '2026' })
  );
  expect(
    Object.keys((await sheet('alerts', { 'accept-language': 'hi' }))[0])
  ).toContain('निस्तारित');
});

test('a bad period, and a district officer, are refused', async () => {
  const code = async (who, query) =>
    (await who.try.get('/reports/permits', query)).body.code;
  expect(await code(admin, { from: '2027-01-02', to: '2027-01-01' })).toBe(
    'period_backwards'
  );
  expect(await code(admin, { from: '2026-01-01', to: '2027-01-02' })).toBe(
    'period_too_long'
  );
  expect(await code(admin, { from: '2026-02-30' })).toBe('field_invalid');
  expect(await code(await server.people.officer(), {})).toBe('forbidden');
});
