import Type, { type Static } from 'typebox';
import { Id, Instant, ListQuery, Nullable } from './common';

export const AuditEntry = Type.Object({
  id: Type.String(),
  at: Instant,
  actorId: Nullable(Id),
  actorName: Nullable(Type.String()),
  action: Type.String(),
  message: Type.String(),
  subjectId: Nullable(Id),
  /** A user's name, a plate, or a permit's or site's number. */
  subject: Nullable(Type.String()),
  note: Nullable(Type.String()),
});
export type AuditEntry = Static<typeof AuditEntry>;

export const AuditQuery = ListQuery({
  /** Leaves out what traders and citizens did. */
  officersOnly: Type.Boolean(),
  officerId: Id,
  subjectId: Id,
});
export type AuditQuery = Static<typeof AuditQuery>;
