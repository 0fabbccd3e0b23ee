import { USER_STATUSES } from '@mining-permits/contract/enums';
import { ROLES } from '@mining-permits/contract/roles';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';

export const users = pgTable('users', {
  id: id(),
  mobile: text().notNull().unique(),
  passwordHash: text().notNull(),
  name: text(),
  role: text({ enum: ROLES }),
  district: text(),
  status: text({ enum: USER_STATUSES }).notNull(),
  statusReason: text(),
  createdAt: instant().notNull(),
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
