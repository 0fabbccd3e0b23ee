import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { recordActs } from '../../src/db/audit';
import { openStore } from '../../src/db/open';
import { opened } from '../harness/opened';

const act = { actor: null, action: 'audit.test', at: new Date() };

it('syncs an embedded commit to disk, and refuses a second opener', async () => {
  const { store, ...location } = await opened({ embedded: true });
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await store.transaction(tx => recordActs(tx, [act]));
  expect(fsync).toHaveBeenCalled();
  await expect(openStore(location)).rejects.toThrow(/Another process is using/);
});

it('answers queries while an embedded store is being tidied', async () => {
  const { store } = await opened({ embedded: true });
  const finished = [];
  await Promise.all([
    store.tidy().then(() => finished.push('tidying')),
    setImmediate()
      .then(() => store.db.execute(sql`select 1`))
      .then(() => finished.push('query')),
  ]);
  expect(finished).toEqual(['query', 'tidying']);
  const { rows: untidied } = await store.db.execute(sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and reltuples < 0`);
  expect(untidied).toEqual([]);
});

it('rolls a failed transaction back, and keeps the audit trail append-only', async () => {
  const { store } = await opened();
  const tampering = store.transaction(async tx => {
    await recordActs(tx, [act]);
    await tx.execute(sql`delete from audit_entries`);
  });
  await expect(tampering).rejects.toMatchObject({
    cause: { message: 'audit_entries is append-only' },
  });
  const { rows } = await store.db.execute(sql`select * from audit_entries`);
  expect(rows).toEqual([]);
});

it('stores any text in bulk as it was given', async () => {
  const { store } = await opened();
  const unit = fc.constantFrom(
    ...'"\\,{} \n\tnu\u0001\u2028क🚚',
    'null',
    'NULL'
  );
  const batches = fc.sample(
    fc.array(fc.option(fc.string({ unit, maxLength: 3 })), { maxLength: 3 }),
    { seed: 5, numRuns: 300 }
  );
  await store.transaction(async tx => {
    for (const notes of batches)
      await recordActs(
        tx,
        notes.map(note => ({ ...act, note }))
      );
  });
  const { rows } = await store.db.execute(
    sql`select note from audit_entries order by seq`
  );
  expect(rows.map(({ note }) => note)).toEqual(batches.flat());
});

it('delivers a notification once its transaction commits', async () => {
  const { store } = await opened();
  const onMessage = vi.fn();
  await store.listen('news', { onMessage });
  await store.transaction(tx =>
    tx.execute(sql`select pg_notify('news', 'hi')`)
  );
  await vi.waitFor(() => expect(onMessage).toHaveBeenCalledWith('hi'));
});
