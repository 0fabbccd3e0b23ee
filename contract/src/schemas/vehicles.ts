import Type, { type Static } from 'typebox';
import { VEHICLE_CLASSES } from '../enums';
import { MAX_VEHICLE_TONNES } from '../limits';
import {
  Id,
  Instant,
  ListQuery,
  Nullable,
  OneOf,
  Reason,
  Text,
  Tonnes,
} from './common';
import { FileUrl } from './files';

const VehicleClass = OneOf(VEHICLE_CLASSES);
const Weight = Tonnes({ exclusiveMinimum: 0, maximum: MAX_VEHICLE_TONNES });

export const NewVehicle = Type.Object({
  regNo: Text(24),
  capacityTonnes: Weight,
  class: Type.Optional(VehicleClass),
  tareTonnes: Type.Optional(Nullable(Weight)),
  fileUrl: Type.Optional(FileUrl),
});
export type NewVehicle = Static<typeof NewVehicle>;

export const VehicleChange = Type.Partial(Type.Omit(NewVehicle, ['regNo']));
export type VehicleChange = Static<typeof VehicleChange>;

export const VehicleMove = Type.Object({
  transporterId: Id,
  ...Reason.properties,
});
export type VehicleMove = Static<typeof VehicleMove>;

export const Vehicle = Type.Object({
  id: Id,
  transporterId: Id,
  transporterName: Nullable(Type.String()),
  regNo: Type.String({ description: "The plate's key: UP32AB0041." }),
  class: VehicleClass,
  capacityTonnes: Type.Number(),
  tareTonnes: Nullable(Type.Number()),
  /** A photo of the RC. */
  fileUrl: Nullable(FileUrl),
  /** An officer has compared the details with the RC. */
  checked: Type.Boolean(),
  blocked: Type.Boolean(),
  blockReason: Nullable(Type.String()),
  createdAt: Instant,
});
export type Vehicle = Static<typeof Vehicle>;

/** POST /vehicles/{id}/check: the details that the officer compared with the RC. */
export const VehicleSeen = Type.Partial(
  Type.Pick(Vehicle, ['class', 'capacityTonnes', 'tareTonnes', 'fileUrl'])
);
export type VehicleSeen = Static<typeof VehicleSeen>;

export const VehicleQuery = ListQuery({
  /** Any part of the plate. */
  q: Text(24),
  transporterId: Id,
  only: OneOf(['unchecked', 'blocked']),
});
export type VehicleQuery = Static<typeof VehicleQuery>;

/** The little that an issuer is told about someone else's vehicle. */
export const VehicleMatch = Type.Object({
  id: Id,
  regNo: Type.String(),
  class: VehicleClass,
  capacityTonnes: Type.Number(),
  blocked: Type.Boolean(),
  hasLivePermit: Type.Boolean(),
});
export type VehicleMatch = Static<typeof VehicleMatch>;
