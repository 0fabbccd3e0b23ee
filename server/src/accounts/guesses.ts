import { MINUTE_MS } from '@mining-permits/contract/time';
import { eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../db/store';
import { guesses } from '../db/tables/accounts';
import { inTurn } from '../inTurn';
import { Refusal } from '../refusal';
import type { Services } from '../services';

const MAX_GUESSES = 10;
const WINDOW_MINUTES = 15;

const windowStart = (now: Date): Date =>
  new Date(now.getTime() - WINDOW_MINUTES * MINUTE_MS);

async function countGuess(db: Db, target: string, now: Date): Promise<void> {
  const lapsed = lte(guesses.since, windowStart(now));
  const [tries] = await db
    .insert(guesses)
    .values({ target, count: 1, since: now })
    .onConflictDoUpdate({
      target: guesses.target,
      set: {
        count: sql`case when ${lapsed} then 1 else ${guesses.count} + 1 end`,
        since: sql`case when ${lapsed} then excluded.since else ${guesses.since} end`,
      },
    })
    .returning();
  if (tries!.count > MAX_GUESSES)
    throw new Refusal('too_many_guesses', { minutes: WINDOW_MINUTES });
}

/**
 * Runs `attempt`, which throws if the secret is wrong, unless its target has had
 * too many tries. They are counted first, so that other processes see them; in
 * turn, so that right ones do not pile up; and by target, so that nobody is
 * locked out by a neighbour's address.
 */
export const limitGuesses = <Result>(
  { store: { db }, clock }: Services,
  target: string,
  attempt: () => Promise<Result>
): Promise<Result> =>
  inTurn(target, async () => {
    await countGuess(db, target, clock());
    const result = await attempt();
    await forgetGuesses(db, target);
    return result;
  });

export async function forgetGuesses(db: Db, target: string): Promise<void> {
  await db.delete(guesses).where(eq(guesses.target, target));
}

export async function forgetOldGuesses(db: Db, now: Date): Promise<void> {
  await db.delete(guesses).where(lte(guesses.since, windowStart(now)));
}
