import type { Settings } from '../../services';
import { signedPost, type PaymentService, type Purpose } from './service';

/** Shorter than the app's own wait, so that the buyer hears why. */
const TIMEOUT_MS = 10_000;

/** A real service, or a bridge to one: see docs/payments.md. */
export function signedHttp({
  url,
  secret,
}: NonNullable<Settings['paymentService']>): PaymentService {
  async function send(purpose: Purpose, message: object): Promise<string> {
    const response = await fetch(`${url.replace(/\/$/, '')}/${purpose}`, {
      ...signedPost(secret, purpose, message),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = await response.text();
    if (response.ok) return answer;
    throw new Error(`The payment service gave ${response.status} (${purpose})`);
  }
  return {
    name: 'signed-http',
    secret,
    async collect(charge) {
      const { checkoutUrl } = JSON.parse(await send('checkout', charge));
      const page = new URL(checkoutUrl);
      if (/^(https?|upi):$/.test(page.protocol)) return page.href;
      throw new Error(`The payment service gave a ${page.protocol} address`);
    },
    async refund(refund) {
      await send('refund', refund);
    },
  };
}
