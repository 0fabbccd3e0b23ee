import { sql } from 'drizzle-orm';

/** For a transaction that waits on a disk, and holds no lock that a server needs. */
export const UNHURRIED = sql`set local idle_in_transaction_session_timeout = 0`;
