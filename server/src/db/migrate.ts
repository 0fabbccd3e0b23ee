import { max, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import { packagePath } from '../paths';
import { OperatorError } from '../refusal';
import { lockNames } from './locks';
import type { Store } from './store';

/** A row for each migration applied. The highest is the store's format. */
const migrations = pgTable('migrations', { version: integer().primaryKey() });

/**
 * Brings the store up to this release. Drizzle's own migrator neither locks
 * out other processes nor notices a store that is newer than the code.
 */
export function migrate(store: Store): Promise<void> {
  const files = readMigrationFiles({
    migrationsFolder: packagePath('server', 'migrations'),
  });
  return store.transaction(async tx => {
    await lockNames(tx, 'job', ['migrate']);
    await tx.execute(
      sql`create table if not exists ${migrations} (version integer primary key)`
    );
    const [row] = await tx
      .select({ version: max(migrations.version) })
      .from(migrations);
    const applied = row?.version ?? 0;
    if (applied > files.length) {
      throw new OperatorError(
        `This store has format ${applied}, from a newer release; this one reads up to ${files.length}. Upgrade mining-permits.`
      );
    }
    for (const [index, file] of files.entries()) {
      if (index < applied) continue;
      for (const statement of file.sql) await tx.execute(sql.raw(statement));
      await tx.insert(migrations).values({ version: index + 1 });
    }
  });
}
