import { sql } from 'drizzle-orm';
import { statement } from './prepared';
import type { Db } from './store';

/**
 * Every write takes its locks in one order: idempotency key, plate, then the
 * rows of order, permit, balance, lease year and number sequence.
 */
const SPACES = { job: 1, idempotency: 2, plate: 3, account: 4 };

const lock = statement(sql`
  select count(pg_advisory_xact_lock(${sql.placeholder('space')}, hash))
  from (
    select distinct hashtext(name) as hash
    from unnest(${sql.placeholder('names')}::text[]) as name order by hash
  ) as sorted`);

/** Held until the transaction ends. Read the guarded rows after it. */
export async function lockNames(
  tx: Db,
  space: keyof typeof SPACES,
  names: string[]
): Promise<void> {
  await lock(tx, { space: SPACES[space], names });
}

/** Everything that changes or judges a vehicle's trip holds its plate. */
export const lockPlates = (tx: Db, plateKeys: string[]): Promise<void> =>
  lockNames(tx, 'plate', plateKeys);
