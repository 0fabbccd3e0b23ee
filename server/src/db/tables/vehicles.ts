import { VEHICLE_CLASSES } from '@mining-permits/contract/enums';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { users } from './accounts';

export const vehicles = pgTable(
  'vehicles',
  {
    id: id(),
    transporterId: uuid()
      .notNull()
      .references(() => users.id),
    /** The plate's key. It never changes. */
    regNo: text().notNull().unique(),
    class: text({ enum: VEHICLE_CLASSES }).notNull(),
    capacityKg: integer().notNull(),
    tareKg: integer(),
    checkedAt: instant(),
    /** Set while the vehicle is blocked. */
    blockReason: text(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.transporterId, table.id)]
);
