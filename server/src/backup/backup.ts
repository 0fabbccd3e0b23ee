import { createWriteStream, existsSync } from 'node:fs';
import { opendir, readFile, rename, rm } from 'node:fs/promises';
import { join, posix, relative, sep } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { constants, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { pack } from 'tar-stream';
import { formatOf } from '../db/migrate';
import { rowsOf } from '../db/prepared';
import type { Db, Store } from '../db/store';
import { OperatorError } from '../refusal';
import { FILES, MANIFEST, TABLES } from './layout';
import { UNHURRIED } from './unhurried';

/** A row, such as a boundary or the kept answer to a batch, can reach a megabyte. */
const ROWS_A_FETCH = 200;
const ENTRY_CHARACTERS = 1_000_000;

type Add = (name: string, content: string | Buffer) => Promise<void>;

async function addTable(tx: Db, name: string, add: Add): Promise<number> {
  await tx.execute(sql`
    declare reader no scroll cursor for
    select row_to_json(whole_row)::text as json from ${sql.identifier(name)} as whole_row`);
  let [count, entry, isLast] = [0, '', false];
  while (!isLast) {
    const rows = await rowsOf<{ json: string }>(
      tx,
      sql.raw(`fetch ${ROWS_A_FETCH} from reader`)
    );
    for (const { json } of rows) entry += entry ? `,${json}` : json;
    count += rows.length;
    isLast = rows.length < ROWS_A_FETCH;
    if (entry.length > (isLast ? 0 : ENTRY_CHARACTERS)) {
      await add(`${TABLES}/${name}/${count}.json`, `[${entry}]`);
      entry = '';
    }
  }
  await tx.execute(sql`close reader`);
  return count;
}

/** Every table as it stood at one instant. Gives the number of rows. */
async function addTables(tx: Db, add: Add): Promise<number> {
  await tx.execute(
    sql`set transaction isolation level repeatable read, read only`
  );
  await tx.execute(UNHURRIED);
  await add(MANIFEST, JSON.stringify({ format: await formatOf(tx) }));

  const tables = await rowsOf<{ name: string }>(
    tx,
    sql`select tablename as name from pg_tables
      where schemaname = current_schema() and tablename <> 'migrations'`
  );
  let count = 0;
  for (const { name } of tables) count += await addTable(tx, name, add);
  return count;
}

/** A file is written before its record, so those that the tables name are here. */
async function addFiles(dataDir: string, add: Add): Promise<number> {
  const folder = join(dataDir, FILES);
  if (!existsSync(folder)) return 0;
  let count = 0;
  for await (const entry of await opendir(folder, { recursive: true })) {
    if (!entry.isFile()) continue;
    const path = join(entry.parentPath, entry.name);
    await add(
      relative(dataDir, path).replaceAll(sep, posix.sep),
      await readFile(path)
    );
    count++;
  }
  return count;
}

/** Writes records, files and signing keys to `file`, which appears only whole. */
export async function backUp(
  store: Store,
  dataDir: string,
  file: string
): Promise<string> {
  if (existsSync(file))
    throw new OperatorError(`${file} exists. Choose another name.`);
  const partial = `${file}.partial`;
  const archive = pack();
  const add: Add = promisify(
    (
      name: string,
      content: string | Buffer,
      done: (error?: Error | null) => void
    ) => archive.entry({ name, mode: 0o600 }, content, done)
  );
  const fill = async (): Promise<string> => {
    const rows = await store.transaction(tx => addTables(tx, add));
    const files = await addFiles(dataDir, add);
    archive.finalize();
    return `Backed up ${rows} records and ${files} files to ${file}`;
  };
  try {
    const [summary] = await Promise.all([
      fill(),
      pipeline(
        Readable.from(archive),
        createGzip({ level: constants.Z_BEST_SPEED }),
        createWriteStream(partial, { mode: 0o600, flush: true })
      ),
    ]);
    await rename(partial, file);
    return summary;
  } catch (error) {
    archive.destroy();
    await rm(partial, { force: true });
    throw error;
  }
}
