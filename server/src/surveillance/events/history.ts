import type { LatLng } from '@mining-permits/contract/places';
import { sql, type SQL } from 'drizzle-orm';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { permits } from '../../db/tables/permits';
import { siteTerms } from '../../db/tables/sites';
import { checkpointEvents } from '../../db/tables/surveillance';
import { CLONE_WINDOW_MS } from '../rules/clonedPlate';
import type { PermitFacts, Sighting } from '../rules/facts';
import { CLOCK_DRIFT_MS } from '../rules/matching';
import { TRIPS_APART_MS } from '../rules/permitReuse';
import type { EventRow } from './arrival';

export interface Seen extends Sighting {
  loaded: boolean;
  isScan: boolean;
}

/** What is stored about a plate around one instant. */
export interface History {
  /** Its last permit issued by then, and the one that it got just after. */
  before: PermitFacts | null;
  after: PermitFacts | null;
  sightings: Seen[];
}

/** On each side of the event, so that no plate's past slows its next event. */
const NEAREST_SIGHTINGS = 100;

type Maybe = number | null;
type PermitTuple = [
  string,
  number,
  number,
  number,
  Maybe,
  boolean,
  Maybe,
  boolean,
  number,
  number,
  number,
  number,
  LatLng | null,
];
type SeenTuple = [
  number,
  number,
  number,
  string,
  string | null,
  number,
  boolean,
  boolean,
];

const ms = (column: string): SQL =>
  sql.raw(`(date_part('epoch', ${column}) * 1000)::int8`);
const span = (length: number): SQL =>
  sql.raw(`interval '${length} milliseconds'`);

const permitWhere = (condition: SQL, order: SQL): SQL => sql`(
  select issued_at, valid_until,
    least(valid_until, cancelled_at, unloaded_at, delivered_at) > asked.at as live,
    json_build_array(
    id, qty_kg, ${ms('issued_at')}, ${ms('valid_until')}, ${ms('cancelled_at')},
    void_reason is not null, ${ms('least(unloaded_at, delivered_at)')},
    scanned_at is not null, load_lat, load_lng, dest_lat, dest_lng,
    case when type <> 'eMM11' then (
      select location from ${siteTerms} t
      where t.site_id = p.source_id and t.approved_at <= p.issued_at
      order by t.approved_at desc, t.id desc limit 1) end) as facts
  from ${permits} p where reg_no = asked.plate and ${condition}
  order by ${order} limit 1)`;

// A burst's frames that are too recent to be another trip tell the rules no
// more than the nearest of them does.
const BURST = sql`passage_at, checkpoint_id, permit_id, lat, lng,
  case when greatest(captured_at - asked.at, asked.at - captured_at) >= ${span(TRIPS_APART_MS)} then id end`;

const seenWhere = (condition: SQL, order: SQL): SQL => sql`array(
  select json_build_array(${ms('captured_at')}, lat, lng, checkpoint_id,
    permit_id, ${ms('passage_at')}, load = 'loaded', is_scan)
  from (
    select distinct on (${BURST}) * from (
      select id, captured_at, lat, lng, checkpoint_id, permit_id, passage_at, load, is_scan
      from ${checkpointEvents}
      where reg_no = asked.plate and passage_at is not null and ${condition}
      order by captured_at ${order} limit ${sql.raw(String(NEAREST_SIGHTINGS))}
    ) as frames order by ${BURST}, captured_at ${order}
  ) as telling)`;

// Sightings are wanted for as far as a clone could matter, and over the whole
// of a permit that may be live.
const selectHistories = statement<{
  histories: [PermitTuple | null, PermitTuple | null, SeenTuple[]][];
}>(sql`
  select json_agg(json_build_array(earlier.facts, later.facts,
    ${seenWhere(
      sql`captured_at <= asked.at and captured_at >= least(asked.at - ${span(CLONE_WINDOW_MS)},
        case when earlier.live then earlier.issued_at - ${span(CLOCK_DRIFT_MS)} end)`,
      sql`desc`
    )} ||
    ${seenWhere(
      sql`captured_at > asked.at and captured_at <= greatest(asked.at + ${span(CLONE_WINDOW_MS)},
        earlier.valid_until, later.valid_until)`,
      sql`asc`
    )}) order by position) as histories
  from (
    select plate, to_timestamp(ms / 1000) as at, position
    from unnest(${sql.placeholder('plates')}::text[], ${sql.placeholder('times')}::float8[])
      with ordinality as given(plate, ms, position)
  ) as asked
  left join lateral ${permitWhere(sql`issued_at <= asked.at`, sql`issued_at desc, id desc`)} as earlier on true
  left join lateral ${permitWhere(
    sql`earlier.live is not true and issued_at > asked.at and issued_at <= asked.at + ${span(CLOCK_DRIFT_MS)}`,
    // One that was cancelled and issued again was a mistake, not the trip.
    sql`cancelled_at desc nulls first, issued_at, id`
  )} as later on true`);

const permitOf = (row: PermitTuple | null): PermitFacts | null =>
  row && {
    id: row[0],
    qtyKg: row[1],
    issuedAt: row[2],
    validUntil: row[3],
    cancelledAt: row[4],
    voided: row[5],
    endedAt: row[6],
    scanned: row[7],
    loadingPoint: { lat: row[8], lng: row[9] },
    destPoint: { lat: row[10], lng: row[11] },
    stockyard: row[12],
  };

const seenOf = (row: SeenTuple): Seen => ({
  at: row[0],
  point: { lat: row[1], lng: row[2] },
  gateId: row[3],
  permitId: row[4],
  passageAt: row[5],
  loaded: row[6],
  isScan: row[7],
});

/** One query for any number of events. Their plates must be locked. */
export async function historiesOf(
  tx: Db,
  events: Pick<EventRow, 'regNo' | 'capturedAt'>[]
): Promise<History[]> {
  const [row] = await selectHistories(tx, {
    plates: events.map(({ regNo }) => regNo),
    times: events.map(({ capturedAt }) => +capturedAt),
  });
  return (row?.histories ?? []).map(([before, after, sightings]) => ({
    before: permitOf(before),
    after: permitOf(after),
    sightings: sightings.map(seenOf),
  }));
}
