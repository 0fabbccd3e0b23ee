import { sql } from 'drizzle-orm';
import { statement } from '../db/prepared';
import type { Db } from '../db/store';
import { permitChecks, permits } from '../db/tables/permits';
import { checkpointEvents, checkpoints } from '../db/tables/surveillance';
import type { Step } from './timeline';

interface Row {
  permitId: string;
  at: string;
  gate: string | null;
  district: string | null;
}

// The window lets the plate's index find the events. It covers a gate's clock
// running behind, and the week in which an expired permit is still matched.
const selectSightings = statement<Row>(sql`
  select p.id as "permitId", seen.* from ${permits} p, lateral (
    (
      select e.passage_at as at, g.name as gate, g.district
      from ${checkpointEvents} e join ${checkpoints} g on g.id = e.checkpoint_id
      where e.reg_no = p.reg_no and e.permit_id = p.id
        and e.passage_at is not null
        and e.captured_at between p.issued_at - interval '1 hour'
          and p.valid_until + interval '7 days'
      group by e.passage_at, g.id
    ) union all (
      select at, null, district from ${permitChecks}
      where permit_id = p.id and by_officer
      order by seq desc limit ${sql.placeholder('limit')}
    )
    order by at desc limit ${sql.placeholder('limit')}
  ) as seen
  where p.id = any(${sql.placeholder('ids')})`);

function stepOf({ at, gate, district }: Row): Step {
  const elsewhere = district ? 'trip.checked' : 'trip.checked_by_directorate';
  return {
    at: new Date(at),
    key: gate ? 'trip.gate' : elsewhere,
    params: { gate, district },
  };
}

/** For each permit, its latest gate passages and officers' checks, newest first. */
export async function sightingsOf(
  db: Db,
  ids: string[],
  limit: number
): Promise<(permitId: string) => Step[]> {
  const rows = await selectSightings(db, { ids, limit });
  return id => rows.filter(row => row.permitId === id).map(stepOf);
}
