import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { formatOf } from '../../src/db/migrate';
import { openServer } from '../../src/open';
import { caller, inProcess } from '../harness/caller';
import { emptyStore } from '../harness/database';
import { countOf, MADE_AT } from './fixture';

const read = name => readFileSync(join(import.meta.dirname, name));
const FIXTURES = readdirSync(import.meta.dirname).flatMap(
  name => /^(format-\d+)\.json$/.exec(name)?.[1] ?? []
);

it.each(FIXTURES)('opens a store of %s whole', async fixture => {
  const { dataDir, remove } = await emptyStore({ embedded: true });
  execFileSync('tar', ['-x', '-C', dataDir], {
    input: brotliDecompressSync(read(`${fixture}.tar.br`)),
  });
  const { app, services, close } = await openServer({
    dataDir,
    demo: false,
    testPayments: true,
    clock: () => new Date(MADE_AT),
    logger: false,
  });
  onTestFinished(() => close().then(remove));
  const { token, qr, photoUrl, answers, rows } = JSON.parse(
    read(`${fixture}.json`)
  );
  const { db } = services.store;
  expect(FIXTURES).toContain(`format-${await formatOf(db)}`);

  for (const [table, count] of Object.entries(rows))
    expect(await countOf(db, table), table).toBeGreaterThanOrEqual(count);
  const admin = caller(inProcess(app), token);
  for (const [path, answer] of Object.entries(answers))
    expect(await admin.get(path), path).toMatchObject(answer);
  expect((await admin.get('/permits/verify', { qr })).result).toBe('valid');
  expect(
    (await admin.try.get(photoUrl.replace('/api', ''))).headers['content-type']
  ).toBe('image/jpeg');
  expect(await auditStore(services)).toEqual([]);
});
