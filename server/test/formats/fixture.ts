import { sql } from 'drizzle-orm';
import { rowsOf } from '../../src/db/prepared';

/** When the fixtures' stores were last written to. */
export const MADE_AT = '2027-01-06T12:00:00+05:30';

export const tablesOf = async db =>
  (
    await rowsOf(
      db,
      sql`select tablename from pg_tables where schemaname = 'public' order by 1`
    )
  ).map(row => row.tablename);

export const countOf = async (db, table) =>
  (await rowsOf(db, sql`select count(*)::int from ${sql.identifier(table)}`))[0]
    .count;
