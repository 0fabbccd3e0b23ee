import {
  WATCH_REASONS,
  type WatchReason,
} from '@mining-permits/contract/enums';
import { DAY_MS } from '@mining-permits/contract/time';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/store';
import { watchEntries, watchRuns } from '../../db/tables/surveillance';
import { kmSql, REASON_RULES } from './marks';

export interface StoredReason {
  kind: WatchReason;
  count: number;
  evidence: {
    type: 'alert' | 'permit';
    id: string;
    at: string;
    label: string;
  }[];
}

const PERIOD_MS = 30 * DAY_MS;
const EVIDENCE_SHOWN = 5;
/** So that a big issuer's thousand small marks do not outrank a real pattern. */
const MARKS_SCORED = 20;
const RANKS_KEPT = 500;

export const periodStart = (now: Date): Date => new Date(+now - PERIOD_MS);

/** Ranks vehicles and issuers afresh, for each district and for the state. */
export async function rankAll(tx: Db, now: Date): Promise<void> {
  const since = periodStart(now).toISOString();
  const marks = WATCH_REASONS.map(kind => {
    const { least, weight, marks: select } = REASON_RULES[kind];
    return sql`select ${kind}::text, ${least}::int, ${weight}::int, * from (${select(since)})
      as marked(district, plate, issuer, type, id, at, label)`;
  });
  await tx.delete(watchEntries);
  await tx.execute(sql`
    with recent as not materialized (
      select *, ${kmSql('load_', 'dest_')} as km from permits where issued_at >= ${since}
    ), marks(kind, least_marks, weight, district, plate, issuer, type, id, at, label) as (
      ${sql.join(marks, sql` union all `)}
    ), placed as (
      select *, row_number() over reason as recency,
        count(*) over (reason rows between unbounded preceding and unbounded following) as count
      from marks,
        lateral (values (district), ('')) as areas(area),
        lateral (values ('vehicle', plate), ('issuer', issuer::text)) as subjects(subject, key)
      where key is not null
      window reason as (partition by area, subject, key, kind order by at desc)
    ), reasons as (
      select area, subject, key, weight * least(count, ${MARKS_SCORED}) as score,
        jsonb_build_object('kind', kind, 'count', count, 'evidence', jsonb_agg(
          jsonb_build_object('type', type, 'id', id, 'at', at, 'label', label)
          order by recency)) as reason
      from placed where count >= least_marks and recency <= ${EVIDENCE_SHOWN}
      group by area, subject, key, kind, weight, count
    ), ranked as (
      select area, subject, key, sum(score) as score,
        jsonb_agg(reason order by score desc) as reasons,
        row_number() over (partition by area order by sum(score) desc, key) as rank
      from reasons group by area, subject, key
    )
    insert into ${watchEntries} (area, rank, subject, key, score, reasons, name)
    select area, rank, subject, key, score, reasons, coalesce(
      case when subject = 'issuer' then (select name from users where id = key::uuid) end, key)
    from ranked where rank <= ${RANKS_KEPT}`);
  await tx
    .insert(watchRuns)
    .values({ computedAt: now })
    .onConflictDoUpdate({ target: watchRuns.single, set: { computedAt: now } });
}
