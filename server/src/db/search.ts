import { like, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { rowsOf } from './prepared';
import type { Db } from './store';

// A common part of a text is met soon by reading a list in its order. A rare
// one is looked up in two indexes: of trigrams, and of shorter parts.

const TRIGRAM = 3;
const FEW_HITS = 2000;

/** A text's single characters and pairs, in lower case. */
export const shortParts = (text: SQLWrapper): SQL => sql`short_parts(${text})`;

/** A LIKE pattern in which the part's own characters mean nothing special. */
export const containing = (part: string): string =>
  `%${part.replace(/[\\%_]/g, '\\$&')}%`;

export const lookUpPart = (
  column: SQLWrapper,
  part: string,
  matches = like
): SQL =>
  part.length < TRIGRAM
    ? sql`${shortParts(column)} @> array[lower(${part})]`
    : matches(sql`${column}`, containing(part));

/** The `column` of up to `limit` rows that a look-up finds, in no order. */
export async function someOf(
  db: Db,
  column: PgColumn,
  lookUp: SQL | undefined,
  limit: number
): Promise<string[]> {
  // Unless fenced off from the limit, a rare part is looked for row by row.
  const rows = await rowsOf<{ value: string }>(
    db,
    sql`
    with hits as materialized (select ${column} as value from ${column.table} where ${lookUp})
    select value from hits limit ${limit}`
  );
  return rows.map(({ value }) => value);
}

/** A condition that names a look-up's rows by `id`, if they are few. */
export async function whereFew(
  db: Db,
  id: PgColumn,
  lookUp: SQL | undefined
): Promise<SQL | undefined> {
  const ids = await someOf(db, id, lookUp, FEW_HITS);
  return ids.length < FEW_HITS
    ? sql`${id} = any(${sql.param(ids)})`
    : undefined;
}
