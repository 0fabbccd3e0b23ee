import { expect, test } from 'vitest';
import { KANPUR } from '../harness/people';
import { useServer } from '../harness/server';
import { codeOf, newTrade } from './trade';

const server = useServer();
const sand = { mineral: 'sand', pricePerTonne: 800, availableTonnes: 100 };

test('offers are filtered by mineral, district and price, and paged', async () => {
  const { seller, buyer } = await newTrade(server);
  await seller.post('/offers', { ...sand, pricePerTonne: 650.1 });
  await seller.post('/offers', {
    ...sand,
    mineral: 'Gitti',
    pricePerTonne: 1200,
    district: 'jhansi',
  });
  const prices = async query =>
    (await buyer.get('/offers', query)).items.map(o => o.pricePerTonne);
  expect(await prices({ mineral: 'sand' })).toEqual([650.1, 800]);
  expect(await prices({ district: 'Jhansi' })).toEqual([1200]);
  expect(await prices({ maxPrice: 650.1 })).toEqual([650.1]);
  expect(await prices({ minPrice: 800, maxPrice: 1000 })).toEqual([800]);
  const { nextCursor: cursor } = await buyer.get('/offers', { limit: 2 });
  expect(await prices({ cursor })).toEqual([800]);
});

test('only approved sellers offer, and only their own offers change', async () => {
  const { people } = server;
  const { offer, buyer, seller } = await newTrade(server);
  const pending = await people.lessee({ pending: true });
  expect(await codeOf(pending.try.post('/offers', sand))).toBe(
    'awaiting_approval'
  );
  expect(await codeOf(buyer.try.post('/offers', sand))).toBe('forbidden');
  const rival = await people.stockist();
  const path = `/offers/${offer.id}`;
  expect(await codeOf(rival.try.post(path, { active: false }))).toBe(
    'not_found'
  );
  expect(await seller.post(path, {})).toEqual(offer);
});

test.each([
  [
    'paused',
    ({ seller, offer }) =>
      seller.post(`/offers/${offer.id}`, { active: false }),
  ],
  [
    'sold out',
    ({ seller, offer }) =>
      seller.post(`/offers/${offer.id}`, { availableTonnes: 0 }),
  ],
  [
    'suspended',
    ({ seller }) =>
      server.people.admin.post(`/users/${seller.id}/suspend`, {
        reason: 'Inquiry',
      }),
  ],
])('a %s offer is neither listed nor sold', async (_, withdraw) => {
  const trade = await newTrade(server);
  await withdraw(trade);
  const { items } = await trade.buyer.get('/offers');
  expect(items.map(({ id }) => id)).not.toContain(trade.offer.id);
  await expect(trade.placed()).rejects.toThrow('offer_unavailable');
});

test('a seller still sees a paused offer', async () => {
  const { seller, offer } = await newTrade(server);
  await seller.post(`/offers/${offer.id}`, { active: false });
  expect((await seller.get('/offers', { mine: true })).items).toEqual([
    { ...offer, active: false },
  ]);
});

test('the price is fixed when the order is placed, and is the one seen', async () => {
  const { seller, buyer, offer, placed, read } = await newTrade(server);
  const order = await placed(5);
  await seller.post(`/offers/${offer.id}`, { pricePerTonne: 900 });
  expect(await read(order)).toMatchObject({ state: 'placed', amount: 4000 });
  const stale = await buyer.try.post('/orders', {
    offerId: offer.id,
    qtyTonnes: 5,
    deliveryPoint: KANPUR,
    pricePerTonne: 800,
  });
  expect(stale.body.message).toContain('now ₹900 a tonne');
});

test('an order is within the offer, and rounds half up to the paisa', async () => {
  const { placed } = await newTrade(server, { pricePerTonne: 333.33 });
  expect((await placed(0.5)).amount).toBe(166.67);
  expect((await placed(100)).amount).toBe(33_333);
  await expect(placed(100.001)).rejects.toThrow('Only 100 t is available');
  await expect(placed(0.001)).rejects.toThrow('order_too_small');
  await expect(placed(0)).rejects.toThrow('400');
});

test('with no payment service, nobody makes an order paid by asking', async () => {
  const { buyer, placed, read } = await newTrade(server);
  const order = await placed();
  const pay = buyer.try.post(`/orders/${order.id}/pay`, { outcome: 'paid' });
  expect(await codeOf(pay)).toBe('payments_not_configured');
  const confirm = buyer.try.post('/payments/confirm', {
    orderId: order.id,
    reference: 'mine',
    amountPaise: 400_000,
    status: 'paid',
  });
  expect(await codeOf(confirm)).toBe('bad_signature');
  expect(await read(order)).toEqual(order);
});
