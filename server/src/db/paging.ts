import { DEFAULT_PAGE_SIZE, MAX_COUNT } from '@mining-permits/contract/limits';
import type { Page, Paging } from '@mining-permits/contract/schemas/common';
import { dayEnd, dayStart } from '@mining-permits/contract/time';
import {
  and,
  asc,
  desc,
  gte,
  lt,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { PgColumn, PgSelect, PgTable } from 'drizzle-orm/pg-core';
import { Refusal } from '../refusal';
import type { Db } from './store';

type KeyPart = string | number | boolean | Date;

interface Keyset<Row> {
  where?: SQL;
  /** The sort key, unique when taken whole. An index should end in it. */
  by: SQLWrapper[];
  /** The same key, read from a row. */
  keyOf(row: Row): KeyPart[];
  ascending?: boolean;
}

const SEPARATOR = '|';

const encode = (key: KeyPart[]): string =>
  Buffer.from(
    key
      .map(part => (part instanceof Date ? part.toISOString() : part))
      .join(SEPARATOR)
  ).toString('base64url');

/** The rows after a cursor that `pageFrom` gave. */
export function beyond(
  cursor: string,
  by: SQLWrapper[],
  ascending?: boolean
): SQL {
  const key = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (key.length !== by.length) throw new Refusal('bad_cursor');
  return ascending ? sql`${by} > ${key}` : sql`${by} < ${key}`;
}

/** Takes one row more than `limit`, if there is one, to tell that a page follows. */
export const pageFrom = <Row>(
  rows: Row[],
  limit: number,
  keyOf: Keyset<Row>['keyOf']
): Page<Row> => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? encode(keyOf(rows[limit - 1]!)) : null,
});

/** One page of `query.$dynamic()`, newest first unless `ascending`. */
export async function pageOf<Query extends PgSelect>(
  query: Query,
  keyset: Keyset<Awaited<Query>[number]>,
  { limit = DEFAULT_PAGE_SIZE, cursor }: Paging
): Promise<Page<Awaited<Query>[number]>> {
  const rows = await query
    .where(
      and(
        keyset.where,
        cursor ? beyond(cursor, keyset.by, keyset.ascending) : undefined
      )
    )
    .orderBy(...keyset.by.map(part => (keyset.ascending ? asc : desc)(part)))
    .limit(limit + 1);
  return pageFrom(rows, limit, keyset.keyOf);
}

export const mapPage = <Row, Item>(
  { items, nextCursor }: Page<Row>,
  present: (row: Row) => Item
): Page<Item> => ({ items: items.map(row => present(row)), nextCursor });

/** `condition(value)` for a filter that was given. */
export const given = <Value>(
  value: Value | undefined,
  condition: (value: Value) => SQL | undefined
): SQL | undefined => (value === undefined ? undefined : condition(value));

/** How many rows match, up to MAX_COUNT. */
export const cappedCount = (
  db: Db,
  table: PgTable,
  where: SQL | undefined
): Promise<number> =>
  db.$count(
    db
      .select({ one: sql`1` })
      .from(table)
      .where(where)
      .limit(MAX_COUNT)
      .as('capped')
  );

/** Falls on the Indian days `from` to `to`, either of which may be open. */
export const onDays = (
  column: PgColumn,
  { from, to }: { from?: string; to?: string }
): SQL | undefined =>
  and(
    given(from, day => gte(column, dayStart(day))),
    given(to, day => lt(column, dayEnd(day)))
  );
