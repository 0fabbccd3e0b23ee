import Type, { type Static } from 'typebox';
import { ALERT_KINDS, ALERT_STATES, SEVERITIES } from '../enums';
import { MAX_PAGE_SIZE } from '../limits';
import {
  District,
  Id,
  Instant,
  ListQuery,
  Nullable,
  OneOf,
  Point,
  Remark,
  Text,
} from './common';

/** In lists, on the socket, and as the answer to an action. */
export const Alert = Type.Object({
  id: Id,
  eventId: Id,
  kind: OneOf(ALERT_KINDS),
  severity: OneOf(SEVERITIES),
  district: District,
  state: OneOf(ALERT_STATES),
  officerId: Nullable(Id),
  note: Nullable(Type.String()),
  vehicleRegNo: Type.String(),
  permitId: Nullable(Id),
  checkpointId: Id,
  checkpointName: Type.String(),
  location: Point,
  capturedAt: Instant,
  createdAt: Instant,
  evidence: Type.Object({
    message: Type.String({ description: 'One sentence.' }),
    measured: Type.Number(),
    limit: Type.Number(),
    unit: Type.String({
      description: 't, km, m, km/h, min, passages or permits.',
    }),
  }),
  hints: Type.Array(Remark),
});
export type Alert = Static<typeof Alert>;

const filters = {
  district: District,
  severity: OneOf(SEVERITIES),
  kind: OneOf(ALERT_KINDS),
  /** `unresolved` is every state but resolved. */
  state: OneOf([...ALERT_STATES, 'unresolved'] as const),
  /** A whole plate, or any part of one. */
  vehicle: Text(40),
};

/**
 * `GET /alerts`: a page of Alert, high first, then unhinted, then newest.
 * `GET /alerts/by-plate`: a page of AlertGroup.
 */
export const AlertQuery = ListQuery(filters);
export type AlertQuery = Static<typeof AlertQuery>;

/** `GET /alerts/counts`. */
export const AlertFilters = Type.Partial(Type.Object(filters));
export type AlertFilters = Static<typeof AlertFilters>;

const CountsOf = <Key extends string>(keys: readonly Key[]) =>
  Type.Unsafe<Record<Key, number>>(
    Type.Object(Object.fromEntries(keys.map(key => [key, Type.Integer()])))
  );

/**
 * What each filter chip would show if chosen, with the other filters kept.
 * No count goes above MAX_COUNT.
 */
export const AlertCounts = Type.Object({
  total: Type.Integer(),
  severity: CountsOf(SEVERITIES),
  kind: CountsOf(ALERT_KINDS),
  state: CountsOf(ALERT_STATES),
});
export type AlertCounts = Static<typeof AlertCounts>;

/** One plate's share of the first MAX_COUNT alerts, the largest share first. */
export const AlertGroup = Type.Object({
  vehicleRegNo: Type.String(),
  count: Type.Integer(),
  kinds: Type.Array(OneOf(ALERT_KINDS)),
  alertIds: Type.Array(Id),
  first: Alert,
});
export type AlertGroup = Static<typeof AlertGroup>;

/** `POST /alerts/{id}/acknowledge` and `/escalate`. */
export const OptionalNote = Type.Object({ note: Type.Optional(Text(1000)) });
export type OptionalNote = Static<typeof OptionalNote>;

/** `POST /alerts/{id}/resolve` and `/block-vehicle`. */
export const Note = Type.Object({ note: Text(1000) });
export type Note = Static<typeof Note>;

/** `POST /alerts/resolve`. */
export const BulkResolution = Type.Object({
  ...Note.properties,
  ids: Type.Array(Id, { minItems: 1, maxItems: 5 * MAX_PAGE_SIZE }),
});
export type BulkResolution = Static<typeof BulkResolution>;

export const BulkOutcome = Type.Object({
  resolved: Type.Integer(),
  skipped: Type.Array(
    Type.Object({ id: Id, code: Type.String(), message: Type.String() })
  ),
});
export type BulkOutcome = Static<typeof BulkOutcome>;
