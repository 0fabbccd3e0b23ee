import { describe, expect, test } from 'vitest';
import { usePaymentService } from '../../server/test/market/paymentService';
import { newTrade } from '../../server/test/market/trade';
import { useApp } from '../support/app';

async function atUnpaidOrder(app) {
  const { buyer, placed } = await newTrade(app);
  const order = await placed();
  return {
    order,
    page: await app.open(buyer, { path: `/orders/${order.id}` }),
  };
}

describe('with no payment service', () => {
  const app = useApp();

  test('Pay says so', async () => {
    const { page } = await atUnpaidOrder(app);
    await page.press('Pay ₹4,000');
    await page.sees('No payment service is configured');
    await page.sees(/^Placed$/);
  });
});

describe('with a payment service', () => {
  const service = usePaymentService();
  const app = useApp({ paymentService: service.settings });

  test('Pay opens its page, and the order follows what it reports', async () => {
    service.checkoutUrl = `${app.address}/api/health`;
    const { page, order } = await atUnpaidOrder(app);
    const [checkout] = await Promise.all([
      page.context().waitForEvent('page'),
      page.press('Pay ₹4,000'),
    ]);
    await expect.poll(() => checkout.url()).toBe(service.checkoutUrl);
    await checkout.close();
    await service.confirm(app.as(), order, { status: 'failed' });
    await page.sees('Payment not completed');
    await service.confirm(app.as(), order);
    await page.sees(/^Paid$/);
  });
});
