import { createHmac, timingSafeEqual } from 'node:crypto';
import type { PaymentOutcome } from '@mining-permits/contract/market';
import type { Api } from '../../http/api';

export interface Charge {
  /** The same when one press of Pay is sent again. */
  id: string;
  orderId: string;
  orderNumber: string;
  amountPaise: number;
}

export interface Refund {
  /** The same on every try, so that the service pays it once. */
  id: string;
  reference: string;
  amountPaise: number;
}

/** What the stand-in needs in place of a buyer and a network. */
export interface Trial {
  outcome: PaymentOutcome;
  api: Pick<Api, 'inject'>;
}

/** Its only way to make an order paid is a signed call to CONFIRMATION_PATH. */
export interface PaymentService {
  name: string;
  secret: string;
  /** Starts a payment. Gives the page where the buyer finishes it, if any. */
  collect(charge: Charge, trial: Trial): Promise<string | undefined>;
  refund(refund: Refund): Promise<void>;
}

export const CONFIRMATION_PATH = '/payments/confirm';

/** Signed with the body, so that one kind of message cannot pass as another. */
export type Purpose = 'checkout' | 'refund' | 'confirmation';

const signature = (secret: string, purpose: Purpose, body: string): string =>
  createHmac('sha256', secret).update(`${purpose}.${body}`).digest('hex');

/** A POST, as `fetch` and `inject` both take it. */
export function signedPost(secret: string, purpose: Purpose, message: object) {
  const body = JSON.stringify(message);
  const headers = {
    'content-type': 'application/json',
    authorization: `Bearer ${signature(secret, purpose, body)}`,
  };
  return { method: 'POST' as const, headers, body };
}

export function isConfirmedBy(
  { secret }: PaymentService,
  body: string,
  claimed: string
): boolean {
  const expected = Buffer.from(signature(secret, 'confirmation', body));
  const given = Buffer.from(claimed.toLowerCase());
  return given.length === expected.length && timingSafeEqual(given, expected);
}
