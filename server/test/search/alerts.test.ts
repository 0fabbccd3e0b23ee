import {
  ALERT_KINDS,
  ALERT_STATES,
  SEVERITIES,
} from '@mining-permits/contract/enums';
import { MAX_COUNT } from '@mining-permits/contract/limits';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { alerts } from '../../src/db/tables/surveillance';
import { RULES } from '../../src/surveillance/rules/index';
import { useServer } from '../harness/server';
import { useGates } from '../surveillance/gates';
import {
  idsOnPages,
  insertAll,
  newestFirst,
  PARTS,
  plateOf,
  sample,
  someQueries,
} from './seeded';

const server = useServer();
const cast = useGates(server);
const severityOf = ({ kind }) => RULES[kind].severity;
const tierOf = row => SEVERITIES.indexOf(severityOf(row)) * 2 + +row.hinted;
let queue;

beforeAll(async () => {
  await cast.gate.send(cast.stray());
  const { db } = server.services().store;
  const [model] = await db.delete(alerts).returning();
  // Lopsided, as a real queue is, and with many alerts at one instant.
  const rows = sample(
    fc.record({
      id: fc.uuid(),
      district: fc.constantFrom('Banda', 'Banda', 'Agra'),
      kind: fc.constantFrom(...ALERT_KINDS, ...Array(12).fill('no_permit')),
      state: fc.constantFrom(...ALERT_STATES, ...Array(6).fill('open')),
      hinted: fc.constantFrom(false, false, false, true),
      regNo: fc.nat(1500).map(plateOf),
      createdAt: fc.nat(900).map(ago => new Date(model.createdAt - ago * 1000)),
    }),
    6000
  ).map(row => ({ ...model, ...row, scope: row.id }));
  await insertAll(db, alerts, rows);
  // The way that a plate is searched for depends on the table's known size.
  await db.execute('analyze alerts');
  queue = rows
    .sort(newestFirst('createdAt'))
    .sort((a, b) => tierOf(a) - tierOf(b));
});

const matching = ({ district, kind, severity, state, vehicle = '' }) =>
  queue.filter(
    row =>
      (district ?? row.district) === row.district &&
      (kind ?? row.kind) === row.kind &&
      (severity ?? severityOf(row)) === severityOf(row) &&
      (state === 'unresolved'
        ? row.state !== 'resolved'
        : (state ?? row.state) === row.state) &&
      row.regNo.includes(vehicle)
  );

const FILTERS = [
  {},
  ...PARTS.map(vehicle => ({ vehicle })),
  ...someQueries(
    {
      district: ['Banda', 'Agra'],
      kind: ['no_permit', 'cloned_plate'],
      severity: [...SEVERITIES],
      state: ['unresolved', ...ALERT_STATES],
      vehicle: PARTS,
    },
    30
  ),
];

it.each(FILTERS)('lists, groups and counts the alerts of %j', async filters => {
  const { admin } = server.people;
  const wanted = matching(filters);
  const idsOf = rows => rows.map(({ id }) => id);
  expect(
    await idsOnPages(admin, '/alerts', { ...filters, limit: 40 }, 3)
  ).toEqual(idsOf(wanted.slice(0, 120)));

  const head = wanted.slice(0, MAX_COUNT);
  const groups = [...new Set(head.map(({ regNo }) => regNo))]
    .map(plate => idsOf(head.filter(({ regNo }) => regNo === plate)))
    .sort((a, b) => b.length - a.length);
  const { items } = await admin.get('/alerts/by-plate', filters);
  expect(items.map(({ alertIds }) => alertIds)).toEqual(groups.slice(0, 30));

  const count = change =>
    Math.min(MAX_COUNT, matching({ ...filters, ...change }).length);
  const each = (filter, values) =>
    Object.fromEntries(
      values.map(value => [value, count({ [filter]: value })])
    );
  expect(await admin.get('/alerts/counts', filters)).toEqual({
    total: count({}),
    severity: each('severity', SEVERITIES),
    kind: each('kind', ALERT_KINDS),
    state: each('state', ALERT_STATES),
  });
});
