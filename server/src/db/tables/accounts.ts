import {
  ALERT_NOTICES,
  DOCUMENT_KINDS,
  USER_STATUSES,
} from '@mining-permits/contract/enums';
import { ROLES } from '@mining-permits/contract/roles';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { shortParts } from '../search';

export const users = pgTable(
  'users',
  {
    id: id(),
    mobile: text().notNull().unique(),
    passwordHash: text().notNull(),
    name: text(),
    role: text({ enum: ROLES }),
    district: text(),
    status: text({ enum: USER_STATUSES }).notNull(),
    statusReason: text(),
    approvedAt: instant(),
    alertNotice: text({ enum: ALERT_NOTICES }).notNull().default('all'),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.role, table.id),
    index().on(table.district, table.id),
    index().on(table.status, table.id),
    index('users_name_part').using('gin', table.name.op('gin_trgm_ops')),
    index('users_name_short_part').using('gin', shortParts(table.name)),
    index('users_mobile_short_part').using('gin', shortParts(table.mobile)),
    index('users_mobile_part').using('gin', table.mobile.op('gin_trgm_ops')),
  ]
);

export const roleDocuments = pgTable(
  'role_documents',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    number: text().notNull(),
    fileUrl: text(),
    verified: boolean().notNull().default(false),
  },
  table => [index().on(table.userId)]
);

/** A user's one current code. */
export const resetCodes = pgTable('reset_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Tries at one secret since `since`. */
export const guesses = pgTable('guesses', {
  target: text().primaryKey(),
  count: integer().notNull(),
  since: instant().notNull(),
});

/** A token is good while its row is here and has not run out. */
export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)]
);
