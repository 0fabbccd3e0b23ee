import { sql } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns';

/** One row. */
export const installation = pgTable('installation', {
  single: boolean().primaryKey().default(true),
  qrKey: text().notNull(),
  tokenSecret: text().notNull(),
  setupCode: text().notNull(),
  demo: boolean().notNull(),
  /** Goes up when any site's terms are approved, for caches to notice. */
  termsVersion: integer().notNull().default(0),
});

export const idempotentAnswers = pgTable(
  'idempotent_answers',
  {
    /** A hash of the caller and their key. */
    slot: text().primaryKey(),
    fingerprint: text().notNull(),
    sealedAnswer: text().notNull(),
    at: instant().notNull(),
  },
  table => [index().on(table.at)]
);

/** Append-only. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    seq: bigserial({ mode: 'number' }).primaryKey(),
    at: instant().notNull(),
    /** Null for the server's own acts and the command line's. */
    actorId: uuid(),
    byOfficer: boolean().notNull(),
    action: text().notNull(),
    subjectId: uuid(),
    note: text(),
  },
  table => [
    index('audit_by_officers')
      .on(table.seq)
      .where(sql`${table.byOfficer}`),
    index().on(table.subjectId),
    index('audit_by_actor')
      .on(table.actorId, table.seq)
      .where(sql`${table.byOfficer}`),
  ]
);
