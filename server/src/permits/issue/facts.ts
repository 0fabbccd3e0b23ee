import type {
  Mineral,
  SiteKind,
  UserStatus,
} from '@mining-permits/contract/enums';
import type { LatLng } from '@mining-permits/contract/places';
import { readingKey } from '@mining-permits/contract/plates';
import type { Role } from '@mining-permits/contract/roles';
import type { NewPermit } from '@mining-permits/contract/schemas/permits';
import { sql } from 'drizzle-orm';
import { lockPlates } from '../../db/locks';
import { statement } from '../../db/prepared';
import type { Db } from '../../db/store';
import { users } from '../../db/tables/accounts';
import { leaseYears, permits } from '../../db/tables/permits';
import { sites, siteTerms } from '../../db/tables/sites';
import { vehicles } from '../../db/tables/vehicles';
import { lockOrdersOf, type LoadedOrder } from '../../market/loads';
import type { Actor } from '../../services';
import { lockBalances } from '../../stock/ledger';
import type { PermitRow, Trip } from '../state';

export interface IssueRequest {
  actor: Actor;
  input: NewPermit;
  /** The permit's, if it is issued. They are made before any lock is taken. */
  id: string;
  qrPayload: string;
}

export type LastTrip = Trip &
  Pick<
    PermitRow,
    | 'id'
    | 'receiverId'
    | 'issuedAt'
    | 'loadLat'
    | 'loadLng'
    | 'destLat'
    | 'destLng'
  >;

export interface IssueFacts {
  /** With its terms in force; null if unknown or never approved. */
  source: {
    kind: SiteKind;
    ownerId: string;
    number: string;
    district: string;
    location: LatLng;
    validTo: string;
    mineral: Mineral | null;
    annualCapKg: number | null;
    issuedKgByYear: Record<number, number> | null;
  } | null;
  heldKg: number;
  vehicle: {
    id: string;
    regNo: string;
    carrierId: string;
    carrierActive: boolean;
    capacityKg: number;
    blocked: boolean;
  } | null;
  lastTrip: LastTrip | null;
  order: LoadedOrder | undefined;
  receiver: {
    name: string | null;
    role: Role | null;
    status: UserStatus;
  } | null;
}

const { placeholder } = sql;

const selectPlates = statement<{ id: string; regNo: string }>(sql`
  select id, reg_no as "regNo" from ${vehicles}
  where id = any(${placeholder('ids')})`);

const selectFacts = statement<Omit<IssueFacts, 'heldKg' | 'order'>>(sql`
  select
    (select row_to_json(source) from (
      select s.kind, s.owner_id as "ownerId", s.number, s.district, t.location,
        t.valid_to as "validTo", t.mineral, t.annual_cap_kg as "annualCapKg",
        (select json_object_agg(year, issued_kg) from ${leaseYears}
          where site_id = s.id) as "issuedKgByYear"
      from ${sites} s join ${siteTerms} t on t.id = s.terms_id
      where s.id = wanted.source_id) as source) as source,
    (select row_to_json(vehicle) from (
      select v.id, v.reg_no as "regNo", u.id as "carrierId",
        u.status = 'active' and u.role = 'transporter' as "carrierActive",
        v.capacity_kg as "capacityKg", v.block_reason is not null as blocked
      from ${vehicles} v join ${users} u on u.id = v.transporter_id
      where v.reg_no = wanted.plate) as vehicle) as vehicle,
    (select row_to_json(trip) from (
      select id, state, receiver_id as "receiverId", issued_at as "issuedAt",
        valid_until as "validUntil", unloaded_at as "unloadedAt",
        load_lat as "loadLat", load_lng as "loadLng",
        dest_lat as "destLat", dest_lng as "destLng"
      from ${permits} where reg_no = wanted.plate
      order by issued_at desc, id desc limit 1) as trip) as "lastTrip",
    (select row_to_json(receiver) from (
      select name, role, status from ${users}
      where id = wanted.receiver_id) as receiver) as receiver
  from unnest(
    ${placeholder('sources')}::uuid[], ${placeholder('plates')}::text[],
    ${placeholder('receivers')}::uuid[]
  ) with ordinality as wanted(source_id, plate, receiver_id, position)
  order by position`);

/** The plate that each request names, or '' if it names no vehicle. */
export async function platesOf(
  tx: Db,
  requests: IssueRequest[]
): Promise<string[]> {
  const ids = requests.flatMap(({ input }) => input.vehicleId ?? []);
  const rows = ids.length > 0 ? await selectPlates(tx, { ids }) : [];
  return requests.map(({ input: { vehicleId, vehicleRegNo = '' } }) =>
    vehicleId
      ? (rows.find(({ id }) => id === vehicleId)?.regNo ?? '')
      : readingKey(vehicleRegNo)
  );
}

/** JSON has no dates. */
const revived = (trip: LastTrip): LastTrip => ({
  ...trip,
  issuedAt: new Date(trip.issuedAt),
  validUntil: new Date(trip.validUntil),
  unloadedAt: trip.unloadedAt && new Date(trip.unloadedAt),
});

/**
 * Locks and reads all that the rules need, in one round trip. A lease's year
 * moves only with its owner's balance, whose lock therefore covers it.
 */
export async function lockFacts(
  tx: Db,
  requests: IssueRequest[],
  plates: string[]
): Promise<IssueFacts[]> {
  const [, orders, held, rows] = await Promise.all([
    lockPlates(tx, plates),
    lockOrdersOf(
      tx,
      requests.map(({ input }) => input)
    ),
    lockBalances(
      tx,
      requests.map(({ actor, input }) => ({
        ownerId: actor.id,
        mineral: input.mineral,
      }))
    ),
    selectFacts(tx, {
      sources: requests.map(({ input }) => input.sourceId),
      plates,
      receivers: requests.map(({ input }) => input.receiverId ?? null),
    }),
  ]);
  return rows.map(({ source, vehicle, receiver, lastTrip }, index) => ({
    source,
    vehicle,
    receiver,
    heldKg: held[index]!,
    order: orders[index],
    lastTrip: lastTrip && revived(lastTrip),
  }));
}
