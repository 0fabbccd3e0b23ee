import type { WatchReason } from '@mining-permits/contract/enums';
import {
  LOADING_HOURS,
  PLANNED_KM_PER_HOUR,
} from '@mining-permits/contract/permitTerms';
import { sql, type SQL } from 'drizzle-orm';
import { FASTEST_TRIP_KM_PER_HOUR } from '../../permits/issue/rules';

// Each reason's query gives its marks: the alerts or permits that count against
// a plate, an issuer or both. `recent` holds the period's permits, with `km`.

export interface ReasonRule {
  /** Fewer marks than this are no pattern. */
  least: number;
  /** What each mark adds to the score. */
  weight: number;
  marks(since: string): SQL;
}

/** Flat-earth, which is within 1% across the state. */
export const kmSql = (from: string, to: string): SQL =>
  sql.raw(
    `111.2 * sqrt((${from}lat - ${to}lat) ^ 2 + ((${from}lng - ${to}lng) * cos(radians(${from}lat))) ^ 2)`
  );

const HOUR = sql`interval '1 hour'`;
const TOP_SPEED = sql.raw(String(FASTEST_TRIP_KM_PER_HOUR));

const permitMarks = (where: SQL, plate = sql`reg_no`): SQL => sql`
  select district, ${plate}, issuer_id, 'permit', id, issued_at, number
  from recent p where ${where}`;
const ISSUER_ONLY = sql`null::text`;

export const REASON_RULES: Record<WatchReason, ReasonRule> = {
  // An issuer answers only for what happens under its own live permit.
  repeated_alerts: {
    least: 3,
    weight: 5,
    marks: since => sql`
      select a.district, a.reg_no,
        case when a.kind in ('overload', 'outside_lease', 'permit_reuse', 'cancelled_after_use') then (
          select issuer_id from checkpoint_events e join permits p on p.id = e.permit_id
          where e.id = a.event_id) end,
        'alert', a.id, a.created_at, a.kind
      from alerts a where created_at >= ${since} and not hinted and scope is not null`,
  },

  // Over an hour after issue, or by an issuer who cancels over a tenth.
  cancellations: {
    least: 2,
    weight: 3,
    marks: () =>
      permitMarks(sql`state = 'cancelled' and void_reason is null and (
        cancelled_at > issued_at + ${HOUR} or issuer_id in (
          select issuer_id from recent group by 1
          having count(*) filter (where state = 'cancelled' and void_reason is null)
            > greatest(2, count(*) / 10)))`),
  },

  // Over three times what the form proposes, and over 12 hours.
  long_validity: {
    least: 3,
    weight: 1,
    marks: () =>
      permitMarks(
        sql`valid_until > issued_at + ${HOUR} * greatest(12,
          3 * (${sql.raw(`${LOADING_HOURS} + km / ${PLANNED_KM_PER_HOUR}`)}))`,
        ISSUER_ONLY
      ),
  },

  quick_trips: {
    least: 2,
    weight: 4,
    marks: () =>
      permitMarks(
        sql`least(unloaded_at, delivered_at) < issued_at + ${HOUR} * km / ${TOP_SPEED}`
      ),
  },

  // Seen further from the loading point than it could have come since issue,
  // with 5 km to spare; or caught with no permit in the two hours before it.
  issued_late: {
    least: 1,
    weight: 4,
    marks: since =>
      permitMarks(sql`id in (
        select r.id from recent r join checkpoint_events e
          on e.permit_id = r.id and e.reg_no = r.reg_no and e.captured_at = r.scanned_at
        where e.captured_at < r.issued_at + ${HOUR} * (${kmSql('r.load_', 'e.')} - 5) / ${TOP_SPEED}
          and r.scanned_at < r.issued_at + ${HOUR} * r.km / ${TOP_SPEED}
        union all
        select r.id from alerts a join checkpoint_events e on e.id = a.event_id
        join recent r on r.reg_no = a.reg_no
          and r.issued_at between e.captured_at and e.captured_at + 2 * ${HOUR}
        where a.created_at >= ${since} and a.kind = 'no_permit'
          and a.scope is not null and e.load = 'loaded')`),
  },

  // Over a tenth short.
  short_deliveries: {
    least: 2,
    weight: 3,
    marks: () => permitMarks(sql`delivered_kg < 0.9 * qty_kg`),
  },

  // The opening stock is over half of all that ever came in.
  opening_stock: {
    least: 3,
    weight: 1,
    marks: () =>
      permitMarks(
        sql`state <> 'cancelled' and (issuer_id, mineral) in (
          select owner_id, mineral from stock_entries
          where kind <> 'dispatch' and qty_kg > 0 and (kind = 'receipt' or permit_id is null)
          group by 1, 2
          having 2 * sum(qty_kg) filter (where kind = 'opening') > sum(qty_kg))`,
        ISSUER_ONLY
      ),
  },
};
