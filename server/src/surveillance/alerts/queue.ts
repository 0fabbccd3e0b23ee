import {
  ALERT_KINDS,
  ALERT_STATES,
  SEVERITIES,
  type AlertKind,
  type AlertState,
} from '@mining-permits/contract/enums';
import { MAX_COUNT } from '@mining-permits/contract/limits';
import type { AlertFilters } from '@mining-permits/contract/schemas/alerts';
import { and, sql, type SQL } from 'drizzle-orm';
import { given } from '../../db/paging';
import { rowsOf } from '../../db/prepared';
import { alerts } from '../../db/tables/surveillance';
import { Refusal } from '../../refusal';
import type { Context } from '../../services';
import { wherePlateHas } from '../../vehicles/queries';
import { districtShown } from '../district';
import { RULES } from '../rules/index';

// The alerts of one state, kind and hintedness lie in an index as one run,
// newest last. Every list and count reads the ends of a few such runs, so its
// cost does not depend on how many alerts there are.

/** A plate search with fewer hits than this is answered from those hits alone. */
const FEW_HITS = 500;

/** The queue's order: severity, then unhinted first. Within a tier, newest. */
const TIERS = SEVERITIES.flatMap(severity =>
  [false, true].map(hinted => ({ severity, hinted }))
);

export const statesOf = ({ state }: AlertFilters): AlertState[] =>
  ALERT_STATES.filter(
    one =>
      !state || one === state || (state === 'unresolved' && one !== 'resolved')
  );

export const kindsOf = ({ kind, severity }: AlertFilters): AlertKind[] =>
  ALERT_KINDS.filter(
    one =>
      (!kind || one === kind) && (!severity || RULES[one].severity === severity)
  );

/** Builds a query over `cell`, every pair of these states and kinds. */
type Runs = (
  states: readonly AlertState[],
  kinds: readonly AlertKind[],
  query: (run: SQL) => SQL
) => SQL;

async function runsFor(
  { db, actor }: Context,
  { vehicle, district }: AlertFilters
): Promise<Runs> {
  const inDistrict = given(
    districtShown(actor, district),
    name => sql`district = ${name}`
  );
  const onPlate = given(vehicle, part => wherePlateHas(part, sql`reg_no`));
  const hits =
    onPlate &&
    (await rowsOf<{ id: string }>(
      db,
      sql`select id from ${alerts} where ${and(onPlate, inDistrict)} limit ${FEW_HITS}`
    ));
  const few =
    hits && hits.length < FEW_HITS ? hits.map(({ id }) => id) : undefined;
  const pool = few
    ? sql`materialized (select * from ${alerts} where id = any(${sql.param(few)}::uuid[]))`
    : sql`not materialized (select * from ${alerts} where ${and(onPlate, inDistrict) ?? sql`true`})`;
  return (states, kinds, query) => sql`
    with pool as ${pool}, cell as (
      select * from unnest(${sql.param(states)}::text[]) as state,
        unnest(${sql.param(kinds)}::text[]) as kind)
    ${query(sql`pool where pool.state = cell.state and pool.kind = cell.kind`)}`;
}

export interface Place {
  id: string;
  regNo: string;
  kind: AlertKind;
  /** Names this place in the queue. */
  cursor: string;
}

const CURSOR = /^([0-3])_(\d{1,15})_([0-9a-f-]{36})$/;

/** The next `count` alerts of the queue. */
export async function queuePlaces(
  context: Context,
  filters: AlertFilters,
  count: number,
  cursor?: string
): Promise<Place[]> {
  const [, firstTier = '0', ms, id] = CURSOR.exec(cursor ?? '') ?? [];
  if (cursor && !id) throw new Refusal('bad_cursor');
  const runs = await runsFor(context, filters);
  const places: Place[] = [];
  for (
    let tier = Number(firstTier);
    tier < TIERS.length && places.length < count;
    tier++
  ) {
    const { severity, hinted } = TIERS[tier]!;
    const kinds = kindsOf(filters).filter(
      kind => RULES[kind].severity === severity
    );
    const beyond =
      id && tier === Number(firstTier)
        ? sql`and (created_at, id) < (${new Date(Number(ms)).toISOString()}, ${id})`
        : sql``;
    const newest = sql`order by created_at desc, id desc limit ${count - places.length}`;
    const rows = await rowsOf<Omit<Place, 'cursor'> & { at: string }>(
      context.db,
      runs(
        statesOf(filters),
        kinds,
        run => sql`
        select id, kind, created_at as at, reg_no as "regNo"
        from (
          select run.*, cell.kind from cell, lateral (
            select id, created_at, reg_no from ${run} and hinted = ${hinted} ${beyond} ${newest}
          ) as run ${newest}
        ) as top ${newest}`
      )
    );
    places.push(
      ...rows.map(({ at, ...place }) => ({
        ...place,
        cursor: `${tier}_${+new Date(at)}_${place.id}`,
      }))
    );
  }
  return places;
}

export interface Cell {
  state: AlertState;
  kind: AlertKind;
  count: number;
}

/** How many there are of each state and kind, up to MAX_COUNT each. */
export async function cellCounts(
  context: Context,
  filters: AlertFilters,
  states: readonly AlertState[]
): Promise<Cell[]> {
  const runs = await runsFor(context, filters);
  return rowsOf<Cell>(
    context.db,
    runs(
      states,
      ALERT_KINDS,
      run => sql`
      select state, kind, (
        select count(*)::int from (
          select from ${run} order by hinted, created_at limit ${MAX_COUNT}
        ) as capped
      ) as count from cell`
    )
  );
}
