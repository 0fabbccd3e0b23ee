import Type, { type Static } from 'typebox';
import { WATCH_REASONS, WATCH_SUBJECTS } from '../enums';
import { District, Id, Instant, ListQuery, OneOf, PageOf } from './common';

/** `GET /watch-list`. Without `subject`, vehicles and issuers together. */
export const WatchQuery = ListQuery({
  subject: OneOf(WATCH_SUBJECTS),
  district: District,
});
export type WatchQuery = Static<typeof WatchQuery>;

/** Opens an alert or a permit. */
const WatchEvidence = Type.Object({
  type: OneOf(['alert', 'permit'] as const),
  id: Id,
  at: Instant,
  label: Type.String({ description: "A permit's number or an alert's kind." }),
});

export const WatchEntry = Type.Object({
  subject: OneOf(WATCH_SUBJECTS),
  /** A vehicle's plate, or an issuer's user id. */
  key: Type.String(),
  name: Type.String(),
  score: Type.Integer(),
  reasons: Type.Array(
    Type.Object({
      kind: OneOf(WATCH_REASONS),
      message: Type.String(),
      count: Type.Integer(),
      /** The latest few of `count`. */
      evidence: Type.Array(WatchEvidence),
    })
  ),
});
export type WatchEntry = Static<typeof WatchEntry>;

/** Highest score first, over the 30 days before `computedAt`. */
export const WatchList = Type.Object({
  ...PageOf(WatchEntry).properties,
  computedAt: Instant,
});
export type WatchList = Static<typeof WatchList>;
