import Type, { type Static } from 'typebox';
import { ALERT_ACTIONS, PERMIT_STATES } from '../enums';
import { Alert } from './alerts';
import {
  Id,
  Instant,
  MineralName,
  Nullable,
  OneOf,
  Point,
  Remark,
} from './common';
import { CheckpointEvent } from './events';

const MatchedPermit = Type.Object({
  id: Id,
  number: Type.String(),
  state: OneOf(PERMIT_STATES),
  issuerName: Type.String(),
  mineral: MineralName,
  qtyTonnes: Type.Number(),
  destination: Type.String(),
  loadingPoint: Point,
  destPoint: Point,
  issuedAt: Instant,
  validUntil: Instant,
});

const SightedVehicle = Type.Object({
  id: Id,
  ownerName: Type.String(),
  capacityTonnes: Type.Number(),
  blocked: Type.Boolean(),
});

/** GeoJSON. */
type Outline =
  | { type: 'Polygon'; coordinates: number[][][] }
  | { type: 'MultiPolygon'; coordinates: number[][][][] };

/**
 * `GET /alerts/{id}`. The vehicle's history is
 * `GET /checkpoint-events?vehicle=`.
 */
export const AlertDetail = Type.Object({
  ...Alert.properties,
  event: CheckpointEvent,
  permit: Nullable(MatchedPermit),
  vehicle: Nullable(SightedVehicle),
  /** Of the matched permit's lease. */
  boundary: Type.Unsafe<Outline | null>({
    type: ['object', 'null'],
    additionalProperties: true,
  }),
  /** Where else the plate was seen, for cloned_plate. */
  otherSighting: Nullable(Point),
  /** Oldest first. */
  timeline: Type.Array(
    Type.Object({
      ...Remark.properties,
      at: Instant,
      note: Nullable(Type.String()),
    })
  ),
  /** What the caller may do now. */
  actions: Type.Array(OneOf(ALERT_ACTIONS)),
});
export type AlertDetail = Static<typeof AlertDetail>;
