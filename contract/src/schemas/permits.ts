import Type, { type Static } from 'typebox';
import {
  PERMIT_ACTIONS,
  PERMIT_STATES,
  PERMIT_TYPES,
  VERDICTS,
} from '../enums';
import {
  Day,
  District,
  Id,
  Instant,
  ListQuery,
  MineralName,
  Nullable,
  OneOf,
  Point,
  Text,
  TimelineEntry,
  Tonnes,
} from './common';

/** Ranges are checked by the rules, whose order decides the message. */
export const NewPermit = Type.Object({
  type: OneOf(PERMIT_TYPES),
  sourceId: Id,
  mineral: MineralName,
  qtyTonnes: Tonnes({}),
  vehicleId: Type.Optional(Id),
  vehicleRegNo: Type.Optional(Text(24)),
  destination: Text(200),
  destPoint: Point,
  validityHours: Type.Number(),
  receiverId: Type.Optional(Id),
  loadingPoint: Type.Optional(Point),
  orderId: Type.Optional(Id),
  /** The issuer declares the truck present and empty. */
  endsPreviousTrip: Type.Optional(Type.Boolean()),
  /** For an ISTP only. */
  otherState: Type.Optional(Text(60)),
  otherPassNo: Type.Optional(Text(60)),
});
export type NewPermit = Static<typeof NewPermit>;

export const Permit = Type.Object({
  id: Id,
  number: Type.String(),
  type: OneOf(PERMIT_TYPES),
  state: OneOf(PERMIT_STATES),
  /** Not cancelled, delivered, unloaded or past `validUntil`. */
  live: Type.Boolean(),
  issuerId: Id,
  issuerName: Nullable(Type.String()),
  sourceId: Id,
  /** The lease's or the stockyard licence's. */
  sourceNumber: Type.String(),
  district: District,
  mineral: MineralName,
  qtyTonnes: Type.Number(),
  vehicleId: Id,
  vehicleRegNo: Type.String(),
  receiverId: Nullable(Id),
  receiverName: Nullable(Type.String()),
  orderId: Nullable(Id),
  destination: Type.String(),
  destPoint: Point,
  loadingPoint: Point,
  otherState: Nullable(Type.String()),
  otherPassNo: Nullable(Type.String()),
  issuedAt: Instant,
  validUntil: Instant,
  scannedAt: Nullable(Instant),
  unloadedAt: Nullable(Instant),
  deliveredAt: Nullable(Instant),
  deliveredTonnes: Nullable(Type.Number()),
  cancelledAt: Nullable(Instant),
  qrPayload: Type.String(),
});
export type Permit = Static<typeof Permit>;

export const PermitDetail = Type.Object({
  ...Permit.properties,
  /** Oldest first. */
  timeline: Type.Array(TimelineEntry),
  /** What the caller may do now. */
  actions: Type.Array(OneOf(PERMIT_ACTIONS)),
});
export type PermitDetail = Static<typeof PermitDetail>;

export const PermitQuery = ListQuery({
  state: OneOf(PERMIT_STATES),
  type: OneOf(PERMIT_TYPES),
  /** Days of issue, both included. */
  from: Day,
  to: Day,
  /** Any part of a plate. */
  vehicle: Text(24),
  /** A whole number, or just its last digits. */
  number: Text(40),
  /** `incoming` awaits the caller's confirmation. */
  only: OneOf(['live', 'incoming']),
  orderId: Id,
});
export type PermitQuery = Static<typeof PermitQuery>;

export const Delivery = Type.Object({
  /** What arrived, if less than the permit's quantity. */
  qtyTonnes: Type.Optional(Tonnes()),
});
export type Delivery = Static<typeof Delivery>;

/** From the issuer's latest permits, most recent first. */
export const IssueSuggestions = Type.Object({
  destinations: Type.Array(
    Type.Object({ destination: Type.String(), destPoint: Point })
  ),
  receivers: Type.Array(Type.Object({ id: Id, name: Nullable(Type.String()) })),
});
export type IssueSuggestions = Static<typeof IssueSuggestions>;

/** Exactly one of the three. Any scanned text is a `qr`. */
export const VerifyQuery = Type.Partial(
  Type.Object({ qr: Type.String(), number: Text(60), vehicle: Text(24) })
);
export type VerifyQuery = Static<typeof VerifyQuery>;

export const Verdict = Type.Object({
  result: OneOf(VERDICTS),
  reason: Type.String(),
  warnings: Type.Array(Type.String()),
  permit: Type.Optional(Permit),
  /** Its latest gate passages and officers' checks before this, newest first. */
  sightings: Type.Array(TimelineEntry),
  /** The server's time, so that the time left needs no phone's clock. */
  checkedAt: Instant,
});
export type Verdict = Static<typeof Verdict>;
