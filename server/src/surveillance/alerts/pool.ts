import { MAX_COUNT } from '@mining-permits/contract/limits';
import type { AlertFilters } from '@mining-permits/contract/schemas/alerts';
import { and, sql, type SQL } from 'drizzle-orm';
import { given } from '../../db/paging';
import { rowsOf } from '../../db/prepared';
import type { Db } from '../../db/store';
import { alerts } from '../../db/tables/surveillance';
import type { Context } from '../../services';
import { lookUpPlatePart, wherePlateHas } from '../../vehicles/plateSearch';
import { districtShown } from '../district';

// The alerts of one state, kind and hintedness lie in an index as one run,
// newest last. Every list and count reads the ends of a few such runs, so its
// cost does not depend on how many alerts there are. A rare part of a plate
// would be looked for along whole runs, so its alerts are gathered first.

/** The alerts of a district and a plate search. */
export interface Pool {
  /** Those of the states and kinds in two SQL arrays. `tail` orders and cuts each run. */
  select(states: SQL, kinds: SQL, tail: SQL): SQL;
  /** A value: how many of those there are, up to MAX_COUNT. */
  count(states: SQL, kinds: SQL): SQL;
  /** Runs a query that is built on these. */
  rows<Row>(query: SQL): Promise<Row[]>;
}

const COLUMNS = sql`id, reg_no, state, kind, hinted, created_at`;
const PLATE = sql`reg_no`;
/** Part of a plate is rare if it is in under 5% of the newest alerts. */
const SAMPLE = { size: 400, hits: 20 };

async function isRare(db: Db, part: string): Promise<boolean> {
  const [row] = await rowsOf<{ rare: boolean }>(
    db,
    sql`
    select count(*) < ${SAMPLE.hits} as rare
    from (select reg_no from ${alerts} order by created_at desc limit ${SAMPLE.size}) as newest
    where ${wherePlateHas(part, PLATE)}`
  );
  return row!.rare;
}

function gathered(db: Db, lookUp: SQL | undefined): Pool {
  const among = (states: SQL, kinds: SQL): SQL =>
    sql`state = any(${states}) and kind = any(${kinds})`;
  return {
    select: (states, kinds, tail) =>
      sql`select * from hits where ${among(states, kinds)} ${tail}`,
    count: (states, kinds) => sql`(
      select least(coalesce(sum(size), 0), ${MAX_COUNT}) from sizes where ${among(states, kinds)})`,
    rows: query =>
      rowsOf(
        db,
        sql`
        with hits as materialized (select ${COLUMNS} from ${alerts} where ${lookUp}),
          sizes as materialized (select state, kind, count(*) as size from hits group by 1, 2)
        ${query}`
      ),
  };
}

function inRuns(db: Db, filter: SQL | undefined): Pool {
  const inRun = and(sql`state = run_state and kind = run_kind`, filter);
  const select: Pool['select'] = (states, kinds, tail) => sql`
    select run.* from unnest(${states}) as run_state, unnest(${kinds}) as run_kind,
      lateral (select ${COLUMNS} from ${alerts} where ${inRun} ${tail}) as run`;
  const capped = sql`limit ${MAX_COUNT}`;
  return {
    select,
    count: (states, kinds) => sql`(select count(*) from (
      ${select(states, kinds, sql`order by hinted, created_at ${capped}`)} ${capped}) as capped)`,
    rows: query => rowsOf(db, query),
  };
}

export async function poolFor(
  { db, actor }: Context,
  { vehicle, district }: AlertFilters
): Promise<Pool> {
  const inDistrict = given(
    districtShown(actor, district),
    name => sql`district = ${name}`
  );
  if (vehicle && (await isRare(db, vehicle)))
    return gathered(db, and(inDistrict, lookUpPlatePart(vehicle, PLATE)));
  const onPlate = given(vehicle, part => wherePlateHas(part, PLATE));
  return inRuns(db, and(inDistrict, onPlate));
}
