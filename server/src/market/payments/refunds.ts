import { MINUTE_MS } from '@mining-permits/contract/time';
import { and, eq, isNull, lte } from 'drizzle-orm';
import type { Db } from '../../db/store';
import { payments, refunds } from '../../db/tables/market';
import type { Services } from '../../services';
import type { Refund } from './service';
import { paymentServiceOf } from './settings';

const RETRY_AFTER_MS = 5 * MINUTE_MS;
/** A service that is down is not asked about every refund in one run. */
const FAILURES_PER_RUN = 3;

/** Books the retry first, so that a crash while sending loses nothing. */
async function claimRefund(
  tx: Db,
  service: string,
  now: Date
): Promise<Refund | undefined> {
  const { id, reference, paise } = refunds;
  const [refund] = await tx
    .select({ id, reference, amountPaise: paise })
    .from(refunds)
    .innerJoin(
      payments,
      and(eq(payments.reference, reference), eq(payments.status, 'paid'))
    )
    .where(
      and(
        isNull(refunds.sentAt),
        lte(refunds.dueAt, now),
        eq(payments.service, service)
      )
    )
    .orderBy(refunds.dueAt)
    .limit(1)
    .for('update', { of: refunds, skipLocked: true });
  if (refund) {
    const dueAt = new Date(now.getTime() + RETRY_AFTER_MS);
    await tx.update(refunds).set({ dueAt }).where(eq(id, refund.id));
  }
  return refund;
}

/** Sends each refund until the service takes it, always under the same id. */
export async function sendRefunds({
  store,
  clock,
  settings,
}: Services): Promise<void> {
  const service = paymentServiceOf(settings);
  const failures: unknown[] = [];
  while (service && failures.length < FAILURES_PER_RUN) {
    const refund = await store.transaction(tx =>
      claimRefund(tx, service.name, clock())
    );
    if (!refund) break;
    try {
      await service.refund(refund);
      await store.transaction(tx =>
        tx
          .update(refunds)
          .set({ sentAt: clock() })
          .where(eq(refunds.id, refund.id))
      );
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}
