import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Db = PgDatabase<PgQueryResultHKT>;

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export interface Listener {
  onMessage(payload: string): void;
  /** The connection was lost and is back; messages may have been missed. */
  onResume?(): void;
}

/** PostgreSQL or the embedded database. */
export interface Store {
  /** For reads outside a transaction. Inside one it would wait for ever. */
  db: Db;
  /** Resolves once committed. `work` may run again after a deadlock. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  /** Hears `pg_notify` from every process on this database. */
  listen(channel: string, listener: Listener): Promise<void>;
  /** Reclaims space, refreshes statistics and shortens crash recovery. */
  tidy(): Promise<void>;
  close(): Promise<void>;
}
