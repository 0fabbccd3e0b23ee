import { OperatorError } from '../../refusal';
import type { Settings } from '../../services';
import type { PaymentService } from './service';
import { signedHttp } from './signedHttp';
import { standIn } from './standIn';

const MIN_SECRET_LENGTH = 32;

export function paymentSettings({
  PAYMENT_URL: url = '',
  PAYMENT_SECRET: secret = '',
}: NodeJS.ProcessEnv): Settings['paymentService'] {
  if (!url && !secret) return undefined;
  const isAddress = /^https?:/.test(url) && URL.canParse(url);
  if (isAddress && secret.length >= MIN_SECRET_LENGTH) return { url, secret };
  throw new OperatorError(
    `A payment service needs an http or https PAYMENT_URL, and a PAYMENT_SECRET of at least ${MIN_SECRET_LENGTH} characters.`
  );
}

export const paymentServiceOf = ({
  testPayments,
  paymentService,
}: Settings): PaymentService | undefined =>
  testPayments ? standIn : paymentService && signedHttp(paymentService);
