import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { rowsOf } from '../../src/db/prepared';
import { inProcess } from '../harness/caller';
import { MATRIX, requestFor } from './matrix';
import { useWorld } from './world';

const TRIES_A_ROUTE = Number(process.env.BAD_INPUT_TRIES ?? 12);
const NOBODY = '00000000-0000-7000-8000-000000000000';
const NASTY = [
  ...[
    undefined,
    null,
    true,
    0,
    -1,
    1e-9,
    2 ** 31,
    1e8,
    1e308,
    [],
    {},
    [[]],
    [null],
    { lat: 0, lng: 0 },
    { a: '\u0000' },
  ],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    "'; drop table users; --",
    '%_\\',
    '{{field}} $t(x)',
    '२०',
    'x'.repeat(5000),
    NOBODY,
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '1000-01-01',
    '2999-12-31',
    '2999-12-31T23:59:59+99:99',
    'AHwA',
    'YXxi',
    '0_9_------------------------------------',
  ],
];
// These count tries and heartbeats, or are rebuilt on reading.
const BOOKKEEPING = ['guesses', 'watch_entries', 'watch_runs'];

const world = useWorld();
let paths, fingerprint;

beforeAll(async () => {
  ({ paths } = await world.who.anyone.get('/openapi.json'));
  const { db } = world.server.services().store;
  const tables = await rowsOf(
    db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`
  );
  const sums = tables
    .filter(({ name }) => !BOOKKEEPING.includes(name))
    .map(
      ({ name }) =>
        `(select sum(hashtext(t::text))::text from ${name} t) as ${name}`
    );
  fingerprint = () => rowsOf(db, sql.raw(`select ${sums}`));
  world.server.clock.set(world.server.clock());
});

/** Every place in a value, as a list of keys. */
const placesIn = (value, path = []) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, part]) =>
        placesIn(part, [...path, key])
      )
    : []),
];

function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  return Object.assign(copy, { [key]: withValue(whole?.[key], rest, value) });
}

function documentedFields(route) {
  const [method, url] = route.split(' ');
  const { parameters = [], requestBody } =
    paths[`/api${url.replace(':id', '{id}')}`][method.toLowerCase()];
  const body =
    requestBody?.content['application/json']?.schema.properties ?? {};
  return [
    ...parameters.filter(one => one.in === 'query').map(({ name }) => name),
    ...Object.keys(body),
  ];
}

async function expectHarmless(label, send) {
  const before = await fingerprint();
  const { status, body } = await send();
  expect(status, label).toBeLessThan(500);
  if (status < 400) return;
  expect(body, label).toMatchObject({
    code: expect.any(String),
    message: expect.stringMatching(/^(?!.*undefined).{8}/),
  });
  expect(await fingerprint(), label).toEqual(before);
}

it.each(Object.keys(MATRIX))('%s', async route => {
  const [allowed, record] = MATRIX[route];
  const person = allowed[0] ?? 'anyone';
  const { input = {}, send } = await requestFor(route, world);
  const isGet = route.startsWith('GET');
  const places = [
    ...placesIn(input).slice(isGet ? 1 : 0),
    ...documentedFields(route).map(name => [name]),
    ['unknown'],
  ];
  const tries = fc.sample(
    fc.tuple(fc.constantFrom(...places), fc.constantFrom(...NASTY)),
    { seed: 11, numRuns: TRIES_A_ROUTE, unbiased: true }
  );
  for (const [place, value] of tries) {
    await expectHarmless(
      `${place} = ${JSON.stringify(value)?.slice(0, 40)}`,
      () => send(person, withValue(input, place, value))
    );
  }
  for (const id of record ? [NOBODY, 'x', '%00'] : [])
    await expectHarmless(id, () => send(person, input, id));
  if (isGet) return;

  const path = route.slice(5).replace(':id', world.ids[record]);
  const authorization = `Bearer ${world.who[person].token}`;
  for (const [type, body] of [
    ['application/json', '{"a":'],
    ['application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['application/json', '{"__proto__":{"a":1}}'],
    ['application/json', `"${'x'.repeat(1_100_000)}"`],
    ['text/plain', 'x'],
    ['multipart/form-data', 'x'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
    ],
  ]) {
    await expectHarmless(`${type} ${body.slice(0, 20)}`, async () => {
      const answer = await inProcess(world.server.app())(
        'POST',
        path,
        { authorization, 'content-type': type },
        body
      );
      return { ...answer, body: JSON.parse(answer.bytes) };
    });
  }
});
