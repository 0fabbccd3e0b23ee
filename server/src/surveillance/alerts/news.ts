import { sql } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';

export const NEWS_CHANNEL = 'alerts';

export interface News {
  what: 'raised' | 'changed';
  /** Each alert's id and district. */
  alerts: [string, string][];
}

/** A notification holds under 8,000 bytes. */
const ALERTS_A_NOTIFICATION = 100;

const notify = statement(
  sql`select pg_notify(${NEWS_CHANNEL}, ${sql.placeholder('news')})`
);

/** Tells every process, if and when the transaction commits. */
export async function announce(
  tx: Db,
  what: News['what'],
  alerts: { id: string; district: string }[]
): Promise<void> {
  for (let start = 0; start < alerts.length; start += ALERTS_A_NOTIFICATION) {
    const some = alerts.slice(start, start + ALERTS_A_NOTIFICATION);
    const news: News = {
      what,
      alerts: some.map(({ id, district }) => [id, district]),
    };
    await notify(tx, { news: JSON.stringify(news) });
  }
}
