import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { arrayLiteral, type Element } from './arrayLiteral';
import { statement } from './prepared';
import type { Db } from './store';

/** Sent as milliseconds, which both sides handle faster than a date's text. */
const isInstant = (type: string): boolean => type.startsWith('timestamp');

/** How a value of a SQL type is sent in an array. */
function writerFor(type: string): (value: never) => Element {
  if (type === 'jsonb')
    return (value?: object) => value && JSON.stringify(value);
  if (isInstant(type)) return (value?: Date) => value?.getTime();
  return value => value;
}

/**
 * Inserts any number of rows through one prepared statement, an array for each
 * column. Column defaults do not apply, serials aside, so a row carries its own
 * id. `suffix` may hold ON CONFLICT and RETURNING clauses.
 */
export function bulkInsert<Table extends PgTable, Returned = never>(
  table: Table,
  suffix: SQL = sql``
): (db: Db, rows: Table['$inferInsert'][]) => Promise<Returned[]> {
  const columns = Object.entries(getTableColumns(table))
    .map(([key, column]) => ({ key, type: column.getSQLType() }))
    .filter(({ type }) => !type.endsWith('serial'))
    .map(column => ({ ...column, write: writerFor(column.type) }));
  const names = columns.map(({ key }) => `"${toSnakeCase(key)}"`);
  const arrays = columns.map(
    ({ key, type }) =>
      sql`${sql.placeholder(key)}::text::${sql.raw(isInstant(type) ? 'float8' : type)}[]`
  );
  const values = columns.map(({ type }, index) =>
    isInstant(type) ? `to_timestamp(${names[index]} / 1000)` : names[index]
  );
  const insert = statement<Returned>(sql`
    insert into ${table} (${sql.raw(names.join())})
    select ${sql.raw(values.join())} from unnest(${sql.join(arrays, sql`, `)})
      as given(${sql.raw(names.join())}) ${suffix}`);

  return async (db, rows: Record<string, unknown>[]) => {
    if (rows.length === 0) return [];
    const literals: Record<string, string> = {};
    for (const { key, write } of columns)
      literals[key] = arrayLiteral(rows.map(row => write(row[key] as never)));
    return insert(db, literals);
  };
}
