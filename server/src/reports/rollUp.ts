import { setImmediate } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@mining-permits/contract/time';
import { and, gte, lt, min, sql } from 'drizzle-orm';
import { lockNames } from '../db/locks';
import type { Db } from '../db/store';
import { reportProgress } from '../db/tables/reports';
import type { Services } from '../services';
import {
  ALERT_TALLY,
  columnsOf,
  entriesOf,
  PERMIT_TALLY,
  type Tally,
} from './tallies';

const TALLIES = [PERMIT_TALLY, ALERT_TALLY];
/** A write is stamped before it commits, and perhaps by another machine's clock. */
const SETTLING_MS = HOUR_MS;
/** Keeps each transaction short when there is much to catch up on. */
const STRIDE_MS = 7 * DAY_MS;

/** Whatever happened before this is in the totals. */
export const rolledUpTo = async (db: Db): Promise<Date> =>
  (await db.select().from(reportProgress))[0]?.upTo ?? new Date(0);

/** In milliseconds; infinite if nothing has happened since. */
async function firstSince(tx: Db, since: Date): Promise<number> {
  let first = Infinity;
  for (const { source, happenings } of TALLIES) {
    for (const { at } of happenings) {
      const [row] = await tx
        .select({ at: min(at) })
        .from(source)
        .where(gte(at, since));
      if (row?.at instanceof Date) first = Math.min(first, row.at.getTime());
    }
  }
  return first;
}

async function addUp(
  tx: Db,
  tally: Tally,
  from: Date,
  to: Date
): Promise<void> {
  const each = (words: (name: string) => string) =>
    sql.raw(tally.measures.map(words).join());
  const keys = sql.raw(`day, district, ${tally.key}`);
  await tx.execute(sql`
    insert into ${tally.totals} as kept (${columnsOf(tally)})
    select ${keys}, ${each(name => `sum(${name})`)}
    from (${entriesOf(tally, at => and(gte(at, from), lt(at, to)))})
      as entries(${columnsOf(tally)})
    group by ${keys}
    on conflict (${keys}) do update
    set ${each(name => `${name} = kept.${name} + excluded.${name}`)}`);
}

/** False when there was nothing left to add. */
async function stride(tx: Db, settled: number): Promise<boolean> {
  await lockNames(tx, 'job', ['reports']);
  const from = await rolledUpTo(tx);
  const first = await firstSince(tx, from);
  if (first >= settled) return false;
  const upTo = new Date(Math.min(first + STRIDE_MS, settled));
  for (const tally of TALLIES) await addUp(tx, tally, from, upTo);
  await tx
    .insert(reportProgress)
    .values({ upTo })
    .onConflictDoUpdate({ target: reportProgress.single, set: { upTo } });
  return true;
}

export async function rollUp({ store, clock }: Services): Promise<void> {
  const settled = clock().getTime() - SETTLING_MS;
  while (await store.transaction(tx => stride(tx, settled))) {
    // The embedded database never yields by itself, and requests would wait.
    await setImmediate();
  }
}
