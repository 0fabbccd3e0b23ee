import {
  permitNumber,
  permitSeries,
} from '@mining-permits/contract/permitTerms';
import { indianYear } from '@mining-permits/contract/time';
import { sql } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { permitSequences } from '../../db/tables/permits';
import type { PermitRow } from '../state';

const reserve = statement<{ series: string; last: number }>(sql`
  insert into ${permitSequences} (series, last)
  select series, count(*) from unnest(${sql.placeholder('series')}::text[]) as series
  group by series order by series
  on conflict (series) do update set last = ${permitSequences}.last + excluded.last
  returning series, last`);

/** Gap-free, as the counter moves in the permits' own transaction. */
export async function numberPermits(tx: Db, rows: PermitRow[]): Promise<void> {
  const series = rows.map(({ type, district, issuedAt }) =>
    permitSeries(type, district, indianYear(issuedAt))
  );
  const counters = await reserve(tx, { series });
  for (let index = rows.length - 1; index >= 0; index--) {
    const counter = counters.find(row => row.series === series[index])!;
    rows[index]!.number = permitNumber(counter.series, counter.last--);
  }
}
