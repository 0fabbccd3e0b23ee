import { sql } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { alerts } from '../../db/tables/surveillance';

export const NEWS_CHANNEL = 'alerts';

export interface News {
  what: 'raised' | 'changed';
  /** Each alert's id and district. */
  alerts: [string, string][];
}

/** A notification holds under 8,000 bytes. */
const ALERTS_A_NOTIFICATION = 100;

const notify = statement(sql`
  select pg_notify(${NEWS_CHANNEL}, json_build_object('what', what,
    'alerts', json_agg(json_build_array(id, district) order by position))::text)
  from cast(${sql.placeholder('what')} as text) as what,
    unnest(${sql.placeholder('ids')}::uuid[], ${sql.placeholder('districts')}::text[])
      with ordinality as given(id, district, position)
  where what = 'changed' or (select true from ${alerts} where id = given.id)
  group by what, position / ${ALERTS_A_NOTIFICATION}`);

/**
 * Tells every process, if and when the transaction commits. An alert that was
 * not stored after all is not announced as raised.
 */
export async function announce(
  tx: Db,
  what: News['what'],
  subjects: { id: string; district: string }[]
): Promise<void> {
  if (subjects.length === 0) return;
  await notify(tx, {
    what,
    ids: subjects.map(({ id }) => id),
    districts: subjects.map(({ district }) => district),
  });
}
