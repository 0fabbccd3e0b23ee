import {
  ALERT_KINDS,
  ALERT_STATES,
  SEVERITIES,
} from '@mining-permits/contract/enums';
import { MAX_COUNT } from '@mining-permits/contract/limits';
import type {
  AlertCounts,
  AlertFilters,
} from '@mining-permits/contract/schemas/alerts';
import { sql } from 'drizzle-orm';
import type { Context } from '../../services';
import { poolFor } from './pool';
import { kindsOf, statesOf } from './queue';

/** How many alerts `filters` gives with each of the changes, up to MAX_COUNT. */
async function countEach(
  context: Context,
  filters: AlertFilters,
  changes: AlertFilters[]
): Promise<number[]> {
  const pool = await poolFor(context, filters, changes.length * MAX_COUNT);
  const asked = changes.map((change, position) => ({
    position,
    states: statesOf({ ...filters, ...change }),
    kinds: kindsOf({ ...filters, ...change }),
  }));
  const rows = await pool.rows<{ count: number }>(sql`
    select ${pool.count(sql`asked.states`, sql`asked.kinds`)}::int as count
    from json_to_recordset(${JSON.stringify(asked)}::text::json)
      as asked(position int, states text[], kinds text[])
    order by position`);
  return rows.map(({ count }) => count);
}

const keyed = <Key extends string>(
  keys: readonly Key[],
  countOf: (key: Key, index: number) => number
): Record<Key, number> =>
  Object.fromEntries(
    keys.map((key, index) => [key, countOf(key, index)])
  ) as Record<Key, number>;

export async function countAlerts(
  context: Context,
  filters: AlertFilters
): Promise<AlertCounts> {
  const counts = await countEach(context, filters, [
    ...ALERT_KINDS.map(kind => ({ kind, severity: undefined })),
    ...ALERT_STATES.map(state => ({ state })),
  ]);
  const ofKind = keyed(ALERT_KINDS, (_, index) => counts[index]!);
  const totalWith = (change: AlertFilters): number =>
    Math.min(
      MAX_COUNT,
      kindsOf({ ...filters, ...change }).reduce(
        (sum, kind) => sum + ofKind[kind],
        0
      )
    );
  return {
    total: totalWith({}),
    severity: keyed(SEVERITIES, severity => totalWith({ severity })),
    kind: keyed(ALERT_KINDS, kind => totalWith({ kind })),
    state: keyed(ALERT_STATES, (_, n) => counts[ALERT_KINDS.length + n]!),
  };
}

export async function countOpenAlerts(
  context: Context
): Promise<Record<string, number>> {
  const [open, high] = await countEach(context, { state: 'open' }, [
    {},
    { severity: 'high' },
  ]);
  return { openAlerts: open!, highAlerts: high! };
}
