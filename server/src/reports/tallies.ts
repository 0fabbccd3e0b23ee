import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { permits } from '../db/tables/permits';
import { alertDays, permitDays } from '../db/tables/reports';
import { alerts } from '../db/tables/surveillance';

/** Something that happens to a record once, at a time that never changes. */
export interface Happening {
  at: PgColumn;
  /** What it adds to each of the tally's measures. */
  adds: SQL;
}

/**
 * Sums by day, district and one more key. A later happening, such as a
 * cancellation, is booked to the day on which its record began.
 */
export interface Tally {
  totals: PgTable;
  source: PgTable;
  began: PgColumn;
  key: string;
  measures: string[];
  happenings: Happening[];
}

export const PERMIT_TALLY: Tally = {
  totals: permitDays,
  source: permits,
  began: permits.issuedAt,
  key: 'mineral',
  measures: ['permits', 'kg', 'cancelled'],
  happenings: [
    { at: permits.issuedAt, adds: sql`1, ${permits.qtyKg}, 0` },
    { at: permits.cancelledAt, adds: sql`-1, -${permits.qtyKg}, 1` },
  ],
};

export const ALERT_TALLY: Tally = {
  totals: alertDays,
  source: alerts,
  began: alerts.createdAt,
  key: 'kind',
  measures: ['raised', 'resolved', 'ms'],
  happenings: [
    { at: alerts.createdAt, adds: sql`1, 0, 0` },
    {
      at: alerts.resolvedAt,
      adds: sql`0, 1, (1000 * extract(epoch from ${alerts.resolvedAt} - ${alerts.createdAt}))::bigint`,
    },
  ],
};

export const columnsOf = ({ key, measures }: Tally): SQL =>
  sql.raw(['day', 'district', key, ...measures].join());

/** A row in the totals' shape for each happening whose time passes `when`. */
export const entriesOf = (
  tally: Tally,
  when: (at: PgColumn) => SQL | undefined
): SQL =>
  sql.join(
    tally.happenings.map(
      ({ at, adds }) => sql`
        select (${tally.began} at time zone interval '05:30')::date,
          district, ${sql.raw(tally.key)}, ${adds}
        from ${tally.source} where ${when(at)}`
    ),
    sql` union all `
  );
