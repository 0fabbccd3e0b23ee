import Type, { type Static } from 'typebox';
import { MAX_BATCH_EVENTS } from '../limits';
import { LOADS } from '../enums';
import { Alert } from './alerts';
import {
  District,
  Id,
  Instant,
  ListQuery,
  Nullable,
  OneOf,
  Point,
  RefusalBody,
  Text,
} from './common';

/** No road vehicle weighs more: a larger figure is in kilograms. */
const MAX_WEIGHED_TONNES = 500;

const Weight = Type.Number({ minimum: 0, maximum: MAX_WEIGHED_TONNES });

/**
 * `POST /checkpoint-events`, as JSON or as the `event` part beside a `photo`.
 * Devices send null for what they do not know, so null is the same as absent.
 */
export const NewEvent = Type.Partial(
  Type.Object({
    vehicleRegNo: Nullable(
      Type.String({
        maxLength: 40,
        description: 'Required, unless a photo is sent.',
      })
    ),
    id: Type.Unsafe<string | number | null>({
      ...Text(100),
      type: ['string', 'integer', 'null'],
      description: "The gate's own id for the event, unique at that gate.",
    }),
    capturedAt: Nullable(Text(40)),
    weightTonnes: Nullable(Weight),
    grossTonnes: Nullable(Weight),
    loaded: Nullable(Type.Boolean()),
    goodsVehicle: Nullable(Type.Boolean()),
    location: Nullable(Point),
    loadingPoint: Nullable(Point),
  })
);
export type NewEvent = Static<typeof NewEvent>;

/** `POST /checkpoint-events/batch`. Each event is checked alone. */
export const NewEvents = Type.Object({
  events: Type.Array(Type.Unknown({ description: 'As a single event.' }), {
    maxItems: MAX_BATCH_EVENTS,
  }),
});
export type NewEvents = Static<typeof NewEvents>;

/** The answer to a gate, `GET /checkpoint-events/{id}`, and a plate's change. */
export const CheckpointEvent = Type.Object({
  id: Id,
  checkpointId: Id,
  checkpointName: Type.String(),
  vehicleRegNo: Nullable(Type.String({ description: 'Null until known.' })),
  firstReading: Nullable(
    Type.String({ description: 'What was first read, if not that plate.' })
  ),
  capturedAt: Instant,
  weightTonnes: Nullable(Type.Number({ description: 'The net load.' })),
  grossTonnes: Nullable(Type.Number()),
  load: OneOf(LOADS),
  photoUrl: Nullable(Type.String()),
  location: Point,
  loadingPoint: Nullable(Point),
  permitId: Nullable(Id),
  reading: Type.Optional(
    Type.Object(
      { plate: Nullable(Type.String()), confidence: Type.Number() },
      { description: 'Present once the photo has been read.' }
    )
  ),
  alerts: Type.Array(Alert),
});
export type CheckpointEvent = Static<typeof CheckpointEvent>;

/** For each event of a batch, in order: the event, or its refusal. */
export const BatchOutcome = Type.Object({
  items: Type.Array(
    Type.Partial(
      Type.Object({ ...CheckpointEvent.properties, ...RefusalBody.properties })
    )
  ),
});

/**
 * `GET /checkpoint-events`: a page of CheckpointEvent, newest first. With
 * `vehicle` it is that plate's history, in every district.
 */
export const EventQuery = Type.Object({
  ...ListQuery({}).properties,
  vehicle: Text(40),
});
export type EventQuery = Static<typeof EventQuery>;

/**
 * `GET /checkpoint-events/needs-plate`: a page of CheckpointEvent, whose
 * photos were read with too little confidence. An officer types the plate, or
 * sends `POST /checkpoint-events/{id}/dismiss` if the photo shows none.
 */
export const NeedsPlateQuery = ListQuery({ district: District });
export type NeedsPlateQuery = Static<typeof NeedsPlateQuery>;

/** `POST /checkpoint-events/{id}/plate`: gives or corrects the plate. */
export const PlateCorrection = Type.Object({ vehicleRegNo: Text(40) });
export type PlateCorrection = Static<typeof PlateCorrection>;
