import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { backUp } from '../../src/backup/backup';
import { restore } from '../../src/backup/restore';
import { auditStore } from '../../src/check/invariants';
import { formatOf } from '../../src/db/migrate';
import { connectStore } from '../../src/db/open';
import { openServer } from '../../src/open';
import { caller, inProcess } from '../harness/caller';
import { emptyStore } from '../harness/database';
import { countOf, MADE_AT } from './fixture';

const read = name => readFileSync(join(import.meta.dirname, name));
const FIXTURES = readdirSync(import.meta.dirname).flatMap(
  name => /^(format-\d+)\.json$/.exec(name)?.[1] ?? []
);

async function unpacked(fixture) {
  const place = await emptyStore({ embedded: true });
  execFileSync('tar', ['-x', '-C', place.dataDir], {
    input: brotliDecompressSync(read(`${fixture}.tar.br`)),
  });
  return place;
}

async function expectWhole(fixture, { remove, ...location }) {
  const { app, services, close } = await openServer({
    ...location,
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
}

it.each(FIXTURES)('opens a store of %s whole', async fixture =>
  expectWhole(fixture, await unpacked(fixture))
);

it.each(FIXTURES)('restores a backup of %s whole', async fixture => {
  const [old, fresh] = [await unpacked(fixture), await emptyStore()];
  onTestFinished(old.remove);
  const [from, to] = [await connectStore(old), await connectStore(fresh)];
  const archive = join(old.dataDir, 'backup.tar.gz');
  await backUp(from, old.dataDir, archive);
  await restore(to, fresh.dataDir, archive);
  await Promise.all([from.close(), to.close()]);
  await expectWhole(fixture, fresh);
});
