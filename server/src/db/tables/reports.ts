import {
  boolean,
  date,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { instant, whole } from '../columns';

// These hold everything that happened before `report_progress.up_to`.

/** By the day of issue; a cancellation moves its permit to `cancelled`. */
export const permitDays = pgTable(
  'permit_days',
  {
    day: date().notNull(),
    district: text().notNull(),
    mineral: text().notNull(),
    permits: integer().notNull(),
    kg: whole().notNull(),
    cancelled: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.day, table.district, table.mineral] })]
);

/** By the day on which the alert was raised. */
export const alertDays = pgTable(
  'alert_days',
  {
    day: date().notNull(),
    district: text().notNull(),
    kind: text().notNull(),
    raised: integer().notNull(),
    resolved: integer().notNull(),
    /** From raised to resolved, summed. */
    ms: whole().notNull(),
  },
  table => [primaryKey({ columns: [table.day, table.district, table.kind] })]
);

/** One row. */
export const reportProgress = pgTable('report_progress', {
  single: boolean().primaryKey().default(true),
  upTo: instant().notNull(),
});
