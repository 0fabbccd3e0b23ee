import type { AlertKind, Mineral } from '@mining-permits/contract/enums';
import { toTonnes } from '@mining-permits/contract/quantities';
import type {
  AlertReport,
  PermitReport,
} from '@mining-permits/contract/schemas/reports';
import { dayEnd, dayStart, MINUTE_MS } from '@mining-permits/contract/time';
import { and, gte, lt, sql } from 'drizzle-orm';
import { given } from '../db/paging';
import { rowsOf } from '../db/prepared';
import type { Store } from '../db/store';
import { rolledUpTo } from './rollUp';
import {
  ALERT_TALLY,
  columnsOf,
  entriesOf,
  PERMIT_TALLY,
  type Tally,
} from './tallies';

export interface Scope {
  from: string;
  to: string;
  district?: string;
}

/**
 * The rolled-up days plus what has happened since, summed for each of the
 * `groupings` and then as a whole. A row's other keys are null.
 */
const sumsOf = <Row>(
  store: Store,
  tally: Tally,
  { from, to, district }: Scope,
  groupings: string[]
): Promise<Row[]> =>
  store.transaction(async tx => {
    // One snapshot, or a roll-up in between would count things twice.
    await tx.execute(sql`set transaction isolation level repeatable read`);
    const since = await rolledUpTo(tx);
    const recent = entriesOf(tally, at =>
      and(
        gte(at, since),
        gte(tally.began, dayStart(from)),
        lt(tally.began, dayEnd(to))
      )
    );
    const keys = groupings.join().replace('day', 'day::text');
    const sums = tally.measures.map(
      name => `coalesce(sum(${name}), 0)::float8 as ${name}`
    );
    return rowsOf<Row>(
      tx,
      sql`
        select ${sql.raw(`${keys}, ${sums.join()}`)}
        from (
          select ${columnsOf(tally)} from ${tally.totals}
          where day between ${from} and ${to}
          union all ${recent}
        ) as entries
        ${given(district, name => sql`where district = ${name}`)}
        group by grouping sets (${sql.raw(groupings.map(by => `(${by})`).join())}, ())
        order by ${sql.raw(keys)}`
    );
  });

interface PermitSums {
  district: string | null;
  mineral: Mineral | null;
  day: string | null;
  permits: number;
  kg: number;
  cancelled: number;
}

export async function permitReport(
  store: Store,
  scope: Scope
): Promise<PermitReport> {
  const sums = await sumsOf<PermitSums>(store, PERMIT_TALLY, scope, [
    'district, mineral',
    'day',
  ]);
  const rows = sums.map(({ kg, ...row }) => ({ ...row, tonnes: toTonnes(kg) }));
  return {
    ...scope,
    total: rows.find(({ district, day }) => !district && !day)!,
    items: rows
      .flatMap(({ district, mineral, ...row }) =>
        district && mineral ? { ...row, district, mineral } : []
      )
      .sort((a, b) => b.tonnes - a.tonnes),
    days: rows.flatMap(({ day, ...row }) => (day ? { ...row, day } : [])),
  };
}

interface AlertSums {
  kind: AlertKind | null;
  raised: number;
  resolved: number;
  ms: number;
}

export async function alertReport(
  store: Store,
  scope: Scope
): Promise<AlertReport> {
  const sums = await sumsOf<AlertSums>(store, ALERT_TALLY, scope, ['kind']);
  const rows = sums.map(({ ms, ...row }) => ({
    ...row,
    meanMinutesToResolve: row.resolved
      ? Math.round(ms / row.resolved / MINUTE_MS)
      : null,
  }));
  return {
    ...scope,
    total: rows.find(({ kind }) => !kind)!,
    items: rows
      .flatMap(({ kind, ...row }) => (kind ? { ...row, kind } : []))
      .sort((a, b) => b.raised - a.raised),
  };
}
