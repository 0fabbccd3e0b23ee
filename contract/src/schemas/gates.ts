import Type, { type Static } from 'typebox';
import {
  District,
  Id,
  Instant,
  ListQuery,
  Nullable,
  Point,
  Text,
} from './common';

/** `POST /checkpoints`. A district officer may name only their own district. */
export const NewCheckpoint = Type.Object({
  name: Text(100),
  district: District,
  location: Point,
});
export type NewCheckpoint = Static<typeof NewCheckpoint>;

/** `GET /checkpoints/{id}` and `POST /checkpoints/{id}/retire`. */
export const Checkpoint = Type.Object({
  id: Id,
  name: Type.String(),
  district: District,
  location: Point,
  createdAt: Instant,
  retiredAt: Nullable(Instant),
  lastHeardAt: Nullable(Instant),
  silent: Type.Boolean({ description: 'In service, but not heard for 6 h.' }),
  wrongClock: Type.Boolean({
    description: 'Sent a time over 5 minutes ahead within the last hour.',
  }),
});
export type Checkpoint = Static<typeof Checkpoint>;

/** `POST /checkpoints` and `POST /checkpoints/{id}/rotate-key`. */
export const KeyedCheckpoint = Type.Object({
  ...Checkpoint.properties,
  key: Type.String({ description: 'Shown only in this answer.' }),
});
export type KeyedCheckpoint = Static<typeof KeyedCheckpoint>;

/** `GET /checkpoints`: a page of Checkpoint. */
export const CheckpointQuery = ListQuery({
  district: District,
  retired: Type.Boolean(),
});
export type CheckpointQuery = Static<typeof CheckpointQuery>;
