import { execFileSync } from 'node:child_process';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { backUp } from '../../src/backup/backup';
import { restore } from '../../src/backup/restore';
import { formatOf } from '../../src/db/migrate';
import { connectStore } from '../../src/db/open';
import { rowsOf } from '../../src/db/prepared';
import { opened } from '../harness/opened';

it.each([
  ['notes.txt', 20, 'it has no manifest'],
  ['manifest.json', 20, 'it has no manifest'],
  ['manifest.json', 2 ** 29, 'manifest.json is too large'],
])('refuses an archive of a %s of %i bytes', async (name, size, cause) => {
  const { store, dataDir } = await opened({ open: connectStore });
  await writeFile(join(dataDir, name), '[{"Config": 1}]');
  await truncate(join(dataDir, name), size);
  // Its start is all that should be read.
  execFileSync('sh', ['-c', `tar -c ${name} | head -c 9999 | gzip > other`], {
    cwd: dataDir,
  });
  await expect(restore(store, dataDir, join(dataDir, 'other'))).rejects.toThrow(
    `is not a whole backup (${cause})`
  );
  expect(await formatOf(store.db)).toBe(0);
});

it('splits large rows by size, since no string holds over 512 MB', async () => {
  const [from, to] = [await opened(), await opened({ open: connectStore })];
  // What a gate's batches leave, if they have an Idempotency-Key.
  await from.store.db.execute(sql`
    insert into idempotent_answers (slot, fingerprint, sealed_answer, at)
    select n, '', repeat('x', 10000), now() from generate_series(1, 2000) n`);
  const archive = join(from.dataDir, 'backup.tar.gz');
  await backUp(from.store, from.dataDir, archive);
  const sizes = execFileSync('tar', ['-tzf', archive], { encoding: 'utf8' })
    .match(/.*idempotent_answers.*/g)
    .map(
      name =>
        execFileSync('tar', ['-xzOf', archive, name], { maxBuffer: 1e8 }).length
    );
  expect(Math.max(...sizes)).toBeLessThan(3e6);
  await restore(to.store, to.dataDir, archive);
  expect(
    await rowsOf(
      to.store.db,
      sql`select sum(octet_length(sealed_answer))::int as bytes from idempotent_answers`
    )
  ).toEqual([{ bytes: 20_000_000 }]);
});
