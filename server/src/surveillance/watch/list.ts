import { MAX_COUNT } from '@mining-permits/contract/limits';
import { formatPlate } from '@mining-permits/contract/plates';
import type {
  WatchList,
  WatchQuery,
} from '@mining-permits/contract/schemas/watchList';
import { MINUTE_MS } from '@mining-permits/contract/time';
import { and, eq, gte } from 'drizzle-orm';
import { lockNames } from '../../db/locks';
import { cappedCount, given, mapPage, pageOf } from '../../db/paging';
import type { Db, Store } from '../../db/store';
import { permits } from '../../db/tables/permits';
import { alerts, watchEntries, watchRuns } from '../../db/tables/surveillance';
import type { Context } from '../../services';
import { say } from '../../words';
import { districtShown } from '../district';
import { periodStart, rankAll } from './ranking';

const FRESH_MS = 14 * MINUTE_MS;

const computedAt = async (db: Db): Promise<Date | undefined> =>
  (await db.select().from(watchRuns))[0]?.computedAt;

/** Of several processes, the first does the work and the rest find it done. */
export const refreshWatchList = (
  store: Store,
  now: Date,
  freshMs = FRESH_MS
): Promise<void> =>
  store.transaction(async tx => {
    await lockNames(tx, 'job', ['watch list']);
    const last = await computedAt(tx);
    if (!last || Math.abs(+now - +last) >= freshMs) await rankAll(tx, now);
  });

/** A small store is ranked as it is asked for; a large one by the timed job. */
async function isSmall({ db, now }: Context): Promise<boolean> {
  const since = periodStart(now);
  const counts = await Promise.all([
    cappedCount(db, permits, gte(permits.issuedAt, since)),
    cappedCount(db, alerts, gte(alerts.createdAt, since)),
  ]);
  return Math.max(...counts) < MAX_COUNT;
}

export async function watchList(
  store: Store,
  context: Context,
  query: WatchQuery
): Promise<WatchList> {
  const { db, actor, now, language } = context;
  if (await isSmall(context)) await refreshWatchList(store, now, 0);
  else if (!(await computedAt(db))) await refreshWatchList(store, now);
  const page = await pageOf(
    db.select().from(watchEntries).$dynamic(),
    {
      where: and(
        eq(watchEntries.area, districtShown(actor, query.district) ?? ''),
        given(query.subject, subject => eq(watchEntries.subject, subject))
      ),
      by: [watchEntries.rank],
      keyOf: row => [row.rank],
      ascending: true,
    },
    query
  );
  return {
    ...mapPage(page, entry => ({
      ...entry,
      name: entry.subject === 'vehicle' ? formatPlate(entry.key) : entry.name,
      reasons: entry.reasons.map(reason => ({
        ...reason,
        message: say(language, `watch.${reason.kind}`, { times: reason.count }),
      })),
    })),
    computedAt: (await computedAt(db))!.toISOString(),
  };
}
