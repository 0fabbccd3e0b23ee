import { MINERALS, STOCK_ENTRY_KINDS } from '@mining-permits/contract/enums';
import { sql } from 'drizzle-orm';
import {
  bigserial,
  check,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, whole } from '../columns';

/** The sum of an owner's ledger for one mineral, kept in step with it. */
export const balances = pgTable(
  'balances',
  {
    ownerId: uuid().notNull(),
    mineral: text({ enum: MINERALS }).notNull(),
    qtyKg: whole().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.mineral] }),
    check('balance_not_negative', sql`${table.qtyKg} >= 0`),
  ]
);

/** Append-only. */
export const stockEntries = pgTable(
  'stock_entries',
  {
    id: uuid().notNull(),
    /** Drawn while the balance is locked, so it is the ledger's true order. */
    seq: bigserial({ mode: 'number' }),
    ownerId: uuid().notNull(),
    mineral: text({ enum: MINERALS }).notNull(),
    kind: text({ enum: STOCK_ENTRY_KINDS }).notNull(),
    qtyKg: whole().notNull(),
    balanceKg: whole().notNull(),
    permitId: uuid(),
    reason: text(),
    at: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.seq] }),
    index().on(table.ownerId, table.mineral, table.seq),
    index().on(table.ownerId, table.at),
    // Dispatches are nearly all of the ledger; this finds the rest.
    index()
      .on(table.ownerId, table.kind, table.seq)
      .where(sql`${table.kind} <> 'dispatch'`),
  ]
);
