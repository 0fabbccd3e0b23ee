import {
  createCipheriv,
  createDecipheriv,
  hash,
  randomUUID,
} from 'node:crypto';
import { DAY_MS } from '@mining-permits/contract/time';
import { lt } from 'drizzle-orm';
import { Refusal } from '../refusal';
import { lockNames } from './locks';
import { bulkInsert } from './bulkInsert';
import { anyOf, prepared } from './prepared';
import type { Db } from './store';
import { idempotentAnswers } from './tables/core';

const KEPT_MS = 2 * DAY_MS;
const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;

/**
 * A caller's Idempotency-Key with the request that it was sent for. The key is
 * not stored and seals what is, as an answer may hold a gate key or reset code.
 */
export interface Ticket {
  slot: string;
  secret: Buffer;
  fingerprint: string;
  /** As release 0.1.0 stored it. Worked out only if the other does not match. */
  fingerprintAsSent(): string;
}

export function ticketFor(
  callerId: string,
  key: string,
  request: string,
  asSent: string
): Ticket {
  const digest = hash('sha512', `${callerId} ${key}`, 'buffer');
  const secret = digest.subarray(0, 32);
  const fingerprintOf = (text: string): string =>
    hash('sha256', secret.toString('hex') + text, 'base64');
  return {
    secret,
    slot: digest.toString('base64url', 32, 50),
    fingerprint: fingerprintOf(request),
    fingerprintAsSent: () => fingerprintOf(asSent),
  };
}

function seal({ secret }: Ticket, answer: unknown): string {
  // Node draws UUIDs from a pool, and random bytes one call at a time.
  const iv = Buffer.from(randomUUID().replaceAll('-', ''), 'hex');
  const text = createCipheriv(CIPHER, secret, iv).update(
    JSON.stringify(answer)
  );
  return Buffer.concat([iv, text]).toString('base64');
}

function unseal<Answer>({ secret }: Ticket, sealed: string): Answer {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    secret,
    bytes.subarray(0, IV_BYTES)
  );
  return JSON.parse(decipher.update(bytes.subarray(IV_BYTES)).toString());
}

const selectAnswers = prepared(db =>
  db
    .select()
    .from(idempotentAnswers)
    .where(anyOf(idempotentAnswers.slot, 'slots'))
);
const insertAnswers = bulkInsert(idempotentAnswers);

/** Waits out any twin in flight, then gives each ticket's earlier answer. */
export async function recallAnswers<Answer>(
  tx: Db,
  tickets: (Ticket | undefined)[]
): Promise<(Answer | Refusal | undefined)[]> {
  const slots = tickets.flatMap(ticket => ticket?.slot ?? []);
  if (slots.length === 0) return [];
  const [, rows] = await Promise.all([
    lockNames(tx, 'idempotency', slots),
    selectAnswers(tx, { slots }),
  ]);
  return tickets.map(ticket => {
    const row = rows.find(({ slot }) => slot === ticket?.slot);
    if (!ticket || !row) return undefined;
    return row.fingerprint === ticket.fingerprint ||
      row.fingerprint === ticket.fingerprintAsSent()
      ? unseal<Answer>(ticket, row.sealedAnswer)
      : new Refusal('idempotency_key_reused');
  });
}

export const rememberAnswers = (
  tx: Db,
  answers: { ticket?: Ticket; answer: unknown; at: Date }[]
): Promise<unknown> =>
  insertAnswers(
    tx,
    answers.flatMap(({ ticket, answer, at }) =>
      ticket
        ? {
            slot: ticket.slot,
            fingerprint: ticket.fingerprint,
            sealedAnswer: seal(ticket, answer),
            at,
          }
        : []
    )
  );

export async function forgetOldAnswers(db: Db, now: Date): Promise<void> {
  await db
    .delete(idempotentAnswers)
    .where(lt(idempotentAnswers.at, new Date(now.getTime() - KEPT_MS)));
}
