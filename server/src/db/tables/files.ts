import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { id, instant } from '../columns';

export const files = pgTable(
  'files',
  {
    id: id(),
    /** A user, or the gate that sent a photo. */
    uploaderId: uuid().notNull(),
    contentType: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.uploaderId, table.createdAt)]
);

/** A record that holds a file, and so opens it to the officers who see it. */
export const fileHolders = pgTable(
  'file_holders',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    recordId: uuid().notNull(),
    /** Null opens it to every district's officers. */
    district: text(),
  },
  table => [primaryKey({ columns: [table.fileId, table.recordId] })]
);
