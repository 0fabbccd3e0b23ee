import { sql } from 'drizzle-orm';
import type { Db } from '../../db/store';
import { permitChecks, permits } from '../../db/tables/permits';
import { checkpointEvents } from '../../db/tables/surveillance';
import { CLOCK_DRIFT_MS } from '../rules/matching';

/**
 * After a permit has lost a scan, dates it from the first that is left, at a
 * gate or by an officer. With none it is as issued. Its plate must be locked.
 */
export async function recountScans(tx: Db, permitId: string): Promise<void> {
  await tx.execute(sql`
    update ${permits}
    set scanned_at = first.at,
      state = case
        when first.at is null and state = 'in_transit' and unloaded_at is null
        then 'issued' else state end
    from (
      select least(
        (select min(captured_at) from ${checkpointEvents} e
          where e.reg_no = p.reg_no and e.permit_id = p.id and e.is_scan
            and e.captured_at between
              p.issued_at - ${CLOCK_DRIFT_MS} * interval '1 millisecond'
              and p.valid_until),
        (select min(at) from ${permitChecks} c
          where c.permit_id = p.id and c.by_officer and c.at <=
            least(p.valid_until, p.cancelled_at, p.unloaded_at, p.delivered_at))
      ) as at
      from ${permits} p where p.id = ${permitId}
    ) as first
    where id = ${permitId}`);
}
