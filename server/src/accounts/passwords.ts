import { hash as digest, randomInt } from 'node:crypto';
import { MIN_PASSWORD_LENGTH } from '@mining-permits/contract/limits';
import type { ResetCode } from '@mining-permits/contract/schemas/accounts';
import { DAY_MS } from '@mining-permits/contract/time';
import { mobileKey, squeeze } from '@mining-permits/contract/typing';
import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, ne } from 'drizzle-orm';
import { recordActs } from '../db/audit';
import { given } from '../db/paging';
import type { Db } from '../db/store';
import { resetCodes, sessions, users } from '../db/tables/accounts';
import { inTurn } from '../inTurn';
import { OperatorError, Refusal } from '../refusal';

// Keyboards compose the same Devanagari letter in different ways.
const composed = (password: string): string => password.normalize('NFKC');

const HASHES_AT_ONCE = 2;
let hashesAsked = 0;

/** Node's four threads also sign QRs, which must not wait out a rush of sign-ins. */
const inHashLane = <Result>(work: () => Promise<Result>): Promise<Result> =>
  inTurn(`hash ${hashesAsked++ % HASHES_AT_ONCE}`, work);

export function hashPassword(
  password: string,
  field = 'password'
): Promise<string> {
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new Refusal('password_too_short', {
      field,
      limit: MIN_PASSWORD_LENGTH,
    });
  }
  return inHashLane(() => hash(composed(password)));
}

export const passwordMatches = (
  passwordHash: string,
  password: string
): Promise<boolean> =>
  inHashLane(() => verify(passwordHash, composed(password)));

/** Also signs the user out everywhere, but for the session named. */
export async function setPassword(
  tx: Db,
  userId: string,
  passwordHash: string,
  keptSession?: string
): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx.delete(sessions).where(
    and(
      eq(sessions.userId, userId),
      given(keptSession, id => ne(sessions.id, id))
    )
  );
}

const hashOfCode = (code: string): string => digest('sha256', squeeze(code));

/** Replaces any earlier code. */
export async function issueResetCode(
  tx: Db,
  userId: string,
  now: Date
): Promise<ResetCode> {
  const code = String(randomInt(10_000_000, 100_000_000));
  const fresh = {
    codeHash: hashOfCode(code),
    expiresAt: new Date(now.getTime() + DAY_MS),
  };
  await tx
    .insert(resetCodes)
    .values({ userId, ...fresh })
    .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
  return { code, expiresAt: fresh.expiresAt.toISOString() };
}

export async function spendResetCode(
  tx: Db,
  userId: string,
  code: string,
  now: Date
): Promise<boolean> {
  const spent = await tx
    .delete(resetCodes)
    .where(
      and(
        eq(resetCodes.userId, userId),
        eq(resetCodes.codeHash, hashOfCode(code)),
        gt(resetCodes.expiresAt, now)
      )
    )
    .returning();
  return spent.length > 0;
}

/** For the server's command line. With one admin, no mobile number is needed. */
export async function adminResetCode(
  tx: Db,
  mobile: string,
  now: Date
): Promise<string> {
  const admins = await tx
    .select()
    .from(users)
    .where(eq(users.role, 'directorate_admin'));
  const [admin, ...others] = admins.filter(
    user => !mobile || user.mobile === mobileKey(mobile)
  );
  if (!admin || others.length > 0) {
    throw new OperatorError(
      `Give the mobile number of one admin. Admins: ${admins.map(user => user.mobile).join(', ') || 'none'}.`
    );
  }
  const { code } = await issueResetCode(tx, admin.id, now);
  await recordActs(tx, [
    {
      actor: null,
      action: 'audit.reset_code_issued',
      at: now,
      subjectId: admin.id,
    },
  ]);
  return `Reset code: ${code}\nIt is for ${admin.mobile}, and works once within a day. Enter it from the Sign-in screen.`;
}
