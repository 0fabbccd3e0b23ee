import { VEHICLE_CLASSES } from '@mining-permits/contract/enums';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';
import { shortParts } from '../search';
import { users } from './accounts';

/** What look-alike swaps and zero padding leave unchanged in a plate. */
export const plateSkeleton = (plate: SQLWrapper): SQL =>
  sql`translate(${plate}, 'IBSZO0', '1852')`;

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
    fileUrl: text(),
    checkedAt: instant(),
    /** Set while the vehicle is blocked. */
    blockReason: text(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.transporterId, table.id),
    index('vehicles_look_alike').on(plateSkeleton(table.regNo)),
    index('vehicles_plate_end').on(sql`right(${table.regNo}, 4)`),
    index('vehicles_unchecked')
      .on(table.id)
      .where(sql`${table.checkedAt} is null`),
    index('vehicles_blocked')
      .on(table.id)
      .where(sql`${table.blockReason} is not null`),
    index('vehicles_plate_part').using('gin', table.regNo.op('gin_trgm_ops')),
    index('vehicles_short_part').using('gin', shortParts(table.regNo)),
  ]
);
