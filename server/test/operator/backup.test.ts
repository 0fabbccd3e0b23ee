import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openStore } from '../../src/db/open';
import { openTrade, serve } from '../faults/trade';
import { emptyStore } from '../harness/database';
import { formOf, photo } from '../harness/forms';
import { runCommand } from '../harness/processes';

// From the embedded database, to PostgreSQL when TEST_DATABASE_URL is set.
let source, target, server, trade, permit, upload, archive;

beforeAll(async () => {
  [source, target] = [await emptyStore({ embedded: true }), await emptyStore()];
  archive = join(source.dataDir, 'backup.tar.gz');
  server = await serve(source);
  trade = await openTrade(server);
  permit = (await (await trade.permit())()).body;
  await (
    await trade.event()
  )();
  await (
    await trade.payment()
  )();
  upload = await trade.lessee.post('/files', formOf({ file: await photo() }));
});

afterAll(async () => {
  await server.stop();
  await Promise.all([source.remove(), target.remove()]);
});

it('refuses a second server on the folder, but backs up, checks and resets beside the first', async () => {
  const [second, backup, check, reset] = await Promise.all(
    [
      ['serve', '--port', '0'],
      ['backup', archive],
      ['check'],
      ['reset-admin'],
    ].map(args => runCommand(args, source))
  );
  expect(second).toEqual({
    code: 1,
    output: expect.stringContaining('Another process is using'),
  });
  expect(backup).toEqual({
    code: 0,
    output: expect.stringContaining('records and 1 files'),
  });
  expect(check.code).toBe(0);
  const { anyone, admin } = trade.people;
  const code = /Reset code: (\d+)/.exec(reset.output)[1];
  const session = await anyone.post('/auth/reset-password', {
    mobile: admin.mobile,
    code,
    password: 'a new password',
  });
  expect(session.user.id).toBe(admin.id);
});

it('restores nothing from a cut archive', async () => {
  const cut = join(source.dataDir, 'cut.tar.gz');
  await writeFile(cut, (await readFile(archive)).subarray(0, -4));
  expect(await runCommand(['restore', cut], target)).toEqual({
    code: 1,
    output: expect.stringContaining('not a whole backup'),
  });
});

it('restores records, files, sessions and the signing key, and goes on numbering', async () => {
  await server.stop();
  expect((await runCommand(['restore', archive], target)).code).toBe(0);
  server = await serve(target);
  trade.address = server.address;

  const { lessee, people } = trade;
  expect(await lessee.get(`/permits/${permit.id}`)).toEqual(permit);
  expect(
    (await people.admin.get('/permits/verify', { qr: permit.qrPayload })).result
  ).toBe('valid');
  expect(
    (await lessee.try.get(upload.fileUrl.replace('/api', ''))).bytes
  ).toEqual(await photo());
  expect((await people.admin.get('/alerts')).items).toHaveLength(1);
  expect((await (await trade.permit())()).body.number).toMatch(/-000002$/);
  await server.stop();
  expect((await runCommand(['restore', archive], target)).output).toContain(
    'There is a store here already'
  );
});

it('notices files that are missing, in check and in backup', async () => {
  await rm(join(target.dataDir, 'files'), { recursive: true });
  for (const args of [
    ['check'],
    ['backup', join(target.dataDir, 'again.tar.gz')],
  ]) {
    expect(await runCommand(args, target)).toEqual({
      code: 1,
      output: expect.stringContaining('missing from the data folder'),
    });
  }
});

it('refuses a store from a newer release, and a folder with no store', async () => {
  const store = await openStore(source);
  await store.db.execute(sql`insert into migrations values (999)`);
  await store.close();
  await expect(openStore(source)).rejects.toThrow('from a newer release');
  const nowhere = { dataDir: join(source.dataDir, 'nowhere') };
  expect((await runCommand(['check'], nowhere)).output).toContain(
    'There is no store'
  );
});
