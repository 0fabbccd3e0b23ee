import type { Confirmation } from '@mining-permits/contract/schemas/market';
import { eq } from 'drizzle-orm';
import { recordActs } from '../../db/audit';
import type { Db } from '../../db/store';
import { offers, payments } from '../../db/tables/market';
import { found } from '../../refusal';
import { addStep, changeOrder, lockOrder, refund, type Step } from '../changes';
import { amountOf, type OrderRow } from '../state';

function whyUnwanted(order: OrderRow, paise: number): Step['key'] | undefined {
  if (order.state === 'cancelled') return 'order.paid_late';
  if (order.paidAt) return 'order.paid_again';
  return paise === amountOf(order) ? undefined : 'order.wrong_amount';
}

/** Locks the offer, so that no other payment takes the same tonnes. */
async function canSupply(tx: Db, order: OrderRow): Promise<boolean> {
  const [offer] = await tx
    .select({ availableKg: offers.availableKg })
    .from(offers)
    .where(eq(offers.id, order.offerId))
    .for('update');
  return offer!.availableKg >= order.qtyKg;
}

/** Money that has been taken either pays for the order or goes back. */
export async function recordPayment(
  tx: Db,
  service: string,
  { orderId, reference, amountPaise: paise, status }: Confirmation,
  at: Date
): Promise<void> {
  const order = found(await lockOrder(tx, orderId));
  const fresh = await tx
    .insert(payments)
    .values({ reference, status, service, orderId, paise, at })
    .onConflictDoNothing()
    .returning();
  if (fresh.length === 0) return;
  await recordActs(tx, [
    { actor: null, action: 'audit.payment_reported', at, subjectId: orderId },
  ]);

  if (status === 'failed') {
    if (order.state !== 'placed') return;
    return addStep(tx, orderId, { key: 'order.payment_failed', at });
  }
  const unwanted = whyUnwanted(order, paise);
  if (unwanted) {
    await addStep(tx, orderId, { key: unwanted, at });
  } else if (await canSupply(tx, order)) {
    return changeOrder(
      tx,
      order,
      { paidAt: at, paymentRef: reference },
      { key: 'order.paid', at, params: { paise } }
    );
  } else {
    await changeOrder(
      tx,
      order,
      { closedAt: at, paymentRef: reference },
      { key: 'order.sold_out', at }
    );
  }
  await refund(tx, { orderId, reference, paise }, at);
}
