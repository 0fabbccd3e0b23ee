import {
  ALERT_KINDS,
  ALERT_STATES,
  SEVERITIES,
  type AlertKind,
  type AlertState,
} from '@mining-permits/contract/enums';
import type { AlertFilters } from '@mining-permits/contract/schemas/alerts';
import { sql, type SQL } from 'drizzle-orm';
import { MAX as LAST_ID } from 'uuid';
import { Refusal } from '../../refusal';
import type { Context } from '../../services';
import { RULES } from '../rules/index';
import { poolFor } from './pool';

/** The queue's order: severity, then unhinted first. Within a tier, newest. */
const TIERS = SEVERITIES.flatMap(severity =>
  [false, true].map(hinted => ({ severity, hinted }))
);
const NEWEST = sql`order by created_at desc, id desc`;
/** A short look takes in this many times the alerts that are asked for. */
const SKIMMED = 2;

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

export interface Place {
  tier: number;
  at: string;
  id: string;
}

export const cursorOf = ({ tier, at, id }: Place): string =>
  `${tier}_${+new Date(at)}_${id}`;

function placeAt(cursor?: string): Place {
  if (!cursor) return { tier: 0, at: 'infinity', id: LAST_ID };
  const [, tier, ms, id] =
    /^([0-3])_(\d{1,15})_([0-9a-f-]{36})$/.exec(cursor) ?? [];
  if (!id) throw new Refusal('bad_cursor');
  return { tier: Number(tier), at: new Date(Number(ms)).toISOString(), id };
}

/** Some `columns` of the next `count` alerts of the queue. */
export async function queueHead<Row>(
  context: Context,
  filters: AlertFilters,
  columns: SQL,
  count: number,
  cursor?: string
): Promise<Row[]> {
  const start = placeAt(cursor);
  const pool = await poolFor(context, filters, (SKIMMED + 1) * count);
  const states = statesOf(filters);
  const tiers = TIERS.map(({ severity, hinted }, tier) => {
    const kinds = kindsOf(filters).filter(
      kind => RULES[kind].severity === severity
    );
    const size = Math.ceil(
      (SKIMMED * count) / (states.length * kinds.length || 1)
    );
    const { at, id } = tier === start.tier ? start : placeAt();
    return { tier, hinted, kinds, size, at, id };
  }).filter(({ tier, kinds }) => tier >= start.tier && kinds.length > 0);

  const runs = [sql`${sql.param(states)}::text[]`, sql`given.kinds`] as const;
  const inTier = sql`and hinted = given.hinted and (created_at, id) < (given.at, given.id)`;
  // A short look at each run tells how far back any of them need be read.
  const farEnough = sql`and created_at >= coalesce((
    select created_at from (${pool.skim(...runs, sql`${inTier} ${NEWEST}`, sql`given.size`)}) as skimmed
    ${NEWEST} offset ${count - 1} limit 1
  ), '-infinity')`;
  const newest = sql`${NEWEST} limit ${count}`;
  const ends = pool.select(...runs, sql`${inTier} ${farEnough} ${newest}`);
  // Tiers are read in turn, until the limit is met.
  return pool.rows<Row>(sql`
    select ${columns} from (
      select given.tier, found.*
      from json_to_recordset(${JSON.stringify(tiers)}::text::json)
        as given(tier int, hinted boolean, kinds text[], size int, at timestamptz, id uuid),
      lateral (select * from (${ends}) as ends ${newest}) as found
      limit ${count}
    ) as head order by tier, created_at desc, id desc`);
}
