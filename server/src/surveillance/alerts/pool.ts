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
// would be looked for far along the runs, so its alerts are gathered first.

/** The alerts of a district and a plate search. */
export interface Pool {
  /** Those of the states and kinds in two SQL arrays. `tail` orders and cuts each run. */
  select(states: SQL, kinds: SQL, tail: SQL): SQL;
  /** A short look that finds about `size` in each run; none where there are no runs. */
  skim(states: SQL, kinds: SQL, order: SQL, size: SQL): SQL;
  /** A value: how many of those there are, up to MAX_COUNT. */
  count(states: SQL, kinds: SQL): SQL;
  /** Runs a query that is built on these. */
  rows<Row>(query: SQL): Promise<Row[]>;
}

const COLUMNS = sql`id, reg_no, state, kind, hinted, created_at`;
const PLATE = sql`reg_no`;
const SAMPLE_SIZE = 1000;
/** Gathering one alert costs as much as passing this many in a run. */
const GATHERING_COST = 3;

interface Estimate {
  /** How many alerts there are. */
  total: number;
  /** The part of them that the plate search finds. */
  share: number;
}

async function estimate(db: Db, onPlate?: SQL): Promise<Estimate> {
  const [row] = await rowsOf<Estimate>(
    db,
    sql`
    select total, (
      select coalesce(avg((${onPlate})::int), 0)::float8
      from ${alerts} tablesample system (100 * ${SAMPLE_SIZE} / total) repeatable (0)
    ) as share
    from pg_class, greatest(reltuples, ${SAMPLE_SIZE}) as total
    where oid = 'alerts'::regclass`
  );
  return row!;
}

function gathered(db: Db, lookUp: SQL | undefined): Pool {
  const found = sql`${alerts} where ${lookUp}`;
  const among = (states: SQL, kinds: SQL): SQL =>
    sql`state = any(${states}) and kind = any(${kinds})`;
  const select: Pool['select'] = (states, kinds, tail) =>
    sql`select * from hits where ${among(states, kinds)} ${tail}`;
  return {
    select,
    skim: (states, kinds) => select(states, kinds, sql`limit 0`),
    count: (states, kinds) => sql`(
      select least(coalesce(sum(size), 0), ${MAX_COUNT}) from sizes where ${among(states, kinds)})`,
    rows: query =>
      rowsOf(
        db,
        sql`
        with hits as materialized (select ${COLUMNS} from ${found}),
          sizes as materialized (select state, kind, count(*) as size from ${found} group by 1, 2)
        ${query}`
      ),
  };
}

function inRuns(db: Db, inDistrict?: SQL, onPlate?: SQL, share = 1): Pool {
  const runsWhere =
    (filter?: SQL): Pool['select'] =>
    (states, kinds, tail) => sql`
      select run.* from unnest(${states}) as run_state, unnest(${kinds}) as run_kind, lateral (
        select ${COLUMNS} from ${alerts}
        where ${and(sql`state = run_state and kind = run_kind`, inDistrict, filter)} ${tail}
      ) as run`;
  const select = runsWhere(onPlate);
  const capped = sql`limit ${MAX_COUNT}`;
  return {
    select,
    skim: (states, kinds, order, size) => sql`
      ${runsWhere()(states, kinds, sql`${order} limit ${size} * ${Math.round(1 / share)}`)}
      where ${onPlate ?? sql`true`}`,
    count: (states, kinds) => sql`(select count(*) from (
      ${select(states, kinds, sql`order by hinted, created_at ${capped}`)} ${capped}) as capped)`,
    rows: query => rowsOf(db, query),
  };
}

/** The cheaper pool for a query that reads about `wanted` of its alerts. */
export async function poolFor(
  { db, actor }: Context,
  { vehicle, district }: AlertFilters,
  wanted: number
): Promise<Pool> {
  const inDistrict = given(
    districtShown(actor, district),
    name => sql`district = ${name}`
  );
  if (!vehicle) return inRuns(db, inDistrict);
  const onPlate = wherePlateHas(vehicle, PLATE);
  const { total, share } = await estimate(db, onPlate);
  return GATHERING_COST * share * total < wanted / share
    ? gathered(db, and(inDistrict, lookUpPlatePart(vehicle, PLATE)))
    : inRuns(db, inDistrict, onPlate, share);
}
