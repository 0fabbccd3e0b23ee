import { max, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import { packagePath } from '../paths';
import { OperatorError } from '../refusal';
import { lockNames } from './locks';
import { statement } from './prepared';
import type { Db } from './store';

/** A row for each migration applied. The highest is the store's format. */
const migrations = pgTable('migrations', { version: integer().primaryKey() });

// Reads the catalogue as a table: to_regclass() may answer from a stale cache.
const selectMigrationsTable = statement<{ name: string }>(sql`
  select tablename as name from pg_tables
  where schemaname = current_schema() and tablename = 'migrations'`);

/** How many migrations the store has had; 0 if it is empty. */
export async function formatOf(db: Db): Promise<number> {
  const [table] = await selectMigrationsTable(db);
  if (!table) return 0;
  const [row] = await db
    .select({ version: max(migrations.version) })
    .from(migrations);
  return row?.version ?? 0;
}

/**
 * Brings the store up to a format, by default this release's. Drizzle's own
 * migrator neither locks out other processes nor notices a newer store.
 */
export async function migrate(tx: Db, format?: number): Promise<void> {
  const files = readMigrationFiles({
    migrationsFolder: packagePath('server', 'migrations'),
  });
  await lockNames(tx, 'job', ['migrate']);
  const applied = await formatOf(tx);
  const newest = Math.max(applied, format ?? 0);
  if (newest > files.length) {
    throw new OperatorError(
      `This data has format ${newest}, from a newer release; this one reads up to ${files.length}. Upgrade mining-permits.`
    );
  }
  if (applied === 0) {
    // The first migration's indexes need it.
    await tx.execute(sql`create extension if not exists pg_trgm`);
    await tx.execute(
      sql`create table ${migrations} (version integer primary key)`
    );
  }
  for (const [index, file] of files.slice(0, format).entries()) {
    if (index < applied) continue;
    for (const text of file.sql) await tx.execute(sql.raw(text));
    await tx.insert(migrations).values({ version: index + 1 });
  }
}
