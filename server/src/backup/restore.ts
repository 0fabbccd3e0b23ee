import { constants } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { extract } from 'tar-stream';
import { formatOf, migrate } from '../db/migrate';
import { rowsOf } from '../db/prepared';
import type { Db, Store } from '../db/store';
import { OperatorError } from '../refusal';
import { FILES, MANIFEST, TABLES } from './layout';
import { UNHURRIED } from './unhurried';

const FORMAT = /^\{"format":(\d+)/;
const TABLE_ENTRY = new RegExp(`^${TABLES}/(\\w+)/\\d+\\.json$`);
const FILE_ENTRY = new RegExp(`^${FILES}(/\\w[\\w.-]*)+$`);

const notABackup = (file: string, cause: string): OperatorError =>
  new OperatorError(
    `${file} is not a whole backup (${cause}). Nothing was restored.`
  );

/** Gzip's own checksum tells a cut or damaged archive. */
async function* entriesOf(file: string): AsyncGenerator<[string, Buffer]> {
  const archive = extract();
  pipeline(createReadStream(file), createGunzip(), archive, () => {});
  try {
    for await (const entry of archive) {
      const { name, size = 0 } = entry.header;
      if (size > constants.MAX_STRING_LENGTH)
        throw new Error(`${name} is too large`);
      yield [name, await buffer(entry)];
    }
  } catch (error) {
    throw notABackup(file, (error as Error).message);
  }
}

/** Lets tables load in any order, and leaves indexes till last. Gives the SQL that finishes the load. */
async function loosen(tx: Db): Promise<string[]> {
  const deferred = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname,
        pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    union all
    select format('drop index %s', oid::regclass), pg_get_indexdef(oid)
    from pg_index join pg_class on oid = indexrelid
    where not indisunique and relnamespace = current_schema()::regnamespace`
  );
  for (const { drop } of deferred) await tx.execute(sql.raw(drop));
  const serials = await rowsOf<{ reset: string }>(
    tx,
    sql`
    select format('select setval(pg_get_serial_sequence(%L, %L), max(%I)) from %I',
      table_name, column_name, column_name, table_name) as reset
    from information_schema.columns
    where table_schema = current_schema() and column_default like 'nextval(%'`
  );
  return [
    ...deferred.map(({ add }) => add),
    ...serials.map(({ reset }) => reset),
    'analyze',
  ];
}

async function load(tx: Db, dataDir: string, file: string): Promise<void> {
  if ((await formatOf(tx)) > 0) {
    throw new OperatorError(
      'There is a store here already. Restore into a new folder or an empty database.'
    );
  }
  await tx.execute(UNHURRIED);
  let finishing: string[] | undefined;
  for await (const [name, content] of entriesOf(file)) {
    const tableName = TABLE_ENTRY.exec(name)?.[1];
    if (!finishing) {
      const format = name === MANIFEST && FORMAT.exec(`${content}`)?.[1];
      if (!format) throw notABackup(file, 'it has no manifest');
      await migrate(tx, Number(format));
      finishing = await loosen(tx);
    } else if (tableName) {
      const table = sql.identifier(tableName);
      await tx.execute(sql`
        insert into ${table}
        select * from json_populate_recordset(null::${table}, ${content.toString()}::text::json)`);
    } else if (FILE_ENTRY.test(name)) {
      await mkdir(dirname(join(dataDir, name)), { recursive: true });
      await writeFile(join(dataDir, name), content, { flush: true });
    } else {
      throw notABackup(file, `it holds ${name}`);
    }
  }
  if (!finishing) throw notABackup(file, 'it is empty');
  for (const text of finishing) await tx.execute(sql.raw(text));
  await migrate(tx);
}

/** All or nothing, into an empty store, from this or any earlier release. */
export const restore = (
  store: Store,
  dataDir: string,
  file: string
): Promise<void> => store.transaction(tx => load(tx, dataDir, file));
