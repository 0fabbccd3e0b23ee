import { expect, test } from 'vitest';
import { KANPUR, squareAround } from '../../server/test/harness/people';
import { newTrade } from '../../server/test/market/trade';
import { useApp } from '../support/app';
import { payByStandIn, pickTown, placeOrder } from './moves';

const app = useApp({ testPayments: true });
const openOrder = (who, { id }, phone = {}) =>
  app.open(who, { path: `/orders/${id}`, ...phone });

test('acceptance 8: 5 t at ₹800 shows ₹4,000, and is paid after payment', async () => {
  const { buyer, seller } = await newTrade(app);
  const page = await app.open(buyer);
  await placeOrder(page, seller, 5, '₹4,000');
  await page.shot('order-placed');
  await page.expectAccessible();
  await payByStandIn(page, 'Succeeds');
  await page.sees(/^Paid$/);
  expect((await buyer.get('/orders')).items).toMatchObject([
    { state: 'paid', amount: 4000 },
  ]);
  await page.tab('Home');
  await page.sees('Recent orders');
  await page.shot('home-buyer');
});

test('acceptance 9: a failed payment says so, and leaves the order placed', async () => {
  const { buyer, placed, read } = await newTrade(app);
  const order = await placed();
  const page = await openOrder(buyer, order);
  await payByStandIn(page, 'Fails');
  await page.front().getByText('Payment not completed').waitFor();
  await page.shot('payment-failed');
  await page.expectAccessible();
  await page.press('Close');
  await page.sees(/^Placed$/);
  await page.sees('Payment not completed');
  expect((await read(order)).state).toBe('placed');
});

test('paying offline fails at once, and is not sent later', async () => {
  const { buyer, placed, read } = await newTrade(app);
  const order = await placed();
  const page = await openOrder(buyer, order);
  await page.press('Pay ₹4,000');
  await page.sees('no money moves');
  await page.setOffline();
  await page.press('Pay ₹4,000');
  await page.sees('You are offline – try again when connected');
  const refreshed = page.waitForResponse(`**/api/orders/${order.id}`);
  await page.setOffline(false);
  await refreshed;
  expect(await read(order)).toEqual(order);
});

test('the marketplace filters by mineral, district and price', async () => {
  const { buyer, seller } = await newTrade(app);
  for (const [pricePerTonne, district] of [
    [1150, 'Mahoba'],
    [1400, 'Mahoba'],
    [990, 'Jhansi'],
  ]) {
    await seller.post('/offers', {
      mineral: 'gitti',
      availableTonnes: 2500,
      pricePerTonne,
      district,
    });
  }
  const page = await app.open(buyer, { path: '/market' });
  await page.sees('₹800');
  await page.shot('market');
  await page.expectAccessible();
  await page.tap('Mineral');
  await page.tap('Gitti');
  await page.seesNo('₹800');
  await page.press('District');
  await page.tap('Mahoba');
  await page.seesNo('₹990');
  await page.tap('Price');
  await page.enter({ 'Highest price per tonne': '1,200' });
  await page.press('Show offers');
  await page.seesNo('₹1,400');
  await page.sees('₹1,150');
});

test('a seller adds, edits and pauses an offer, and an edit undoes no sale', async () => {
  const seller = await app.people.stockist();
  const buyer = await app.people.citizen();
  const page = await app.open(seller);
  await page.tap('My offers');
  await page.sees('No offers yet – add one');
  await page.press('Add offer');
  await page.choose('Mineral', 'Morrum');
  await page.enter({ 'Price per tonne': 700, 'Quantity for sale': 50 });
  await page.shot('offer-form');
  await page.press('Save');
  await page.tap('₹700');
  await page.press('Edit offer');
  await page.enter({ 'Price per tonne': 725.5 });

  const [offer] = (await seller.get('/offers', { mine: true })).items;
  const order = await buyer.post('/orders', {
    offerId: offer.id,
    qtyTonnes: 10,
    deliveryPoint: KANPUR,
  });
  await buyer.post(`/orders/${order.id}/pay`);
  await page.press('Save');
  await page.sees('₹725.50');
  await page.sees('40 t');
  await page.press('Pause');
  await page.sees('Paused');
  await page.shot('offer-paused');
  await page.expectAccessible();
  await page.tab('Market');
  await page.sees('₹800');
  await page.shot('market-seller');
});

test('a seller declines, and the buyer reads of the refund in Hindi', async () => {
  const { buyer, seller, paid } = await newTrade(app);
  const order = await paid();
  const page = await app.open(seller);
  await page.tap('1 paid order is waiting for you');
  await page.sees(order.number);
  await page.shot('orders-seller');
  await page.expectAccessible();
  await page.tap(order.number);
  await page.press('Decline');
  await page.enter({ Reason: 'River in flood' });
  await page.press('Decline');
  await page.sees('Declined by');
  const hindi = await openOrder(buyer, order, { language: 'hi' });
  await hindi.sees('पैसे की वापसी');
  await hindi.shot('order-refunded-hi');
});

test('with location denied, a transporter picks a place, takes a job and releases it', async () => {
  const inBanda = await newTrade(app);
  const inAgra = await newTrade(
    app,
    {},
    { lease: { boundary: squareAround({ lat: 27.18, lng: 78.01 }) } }
  );
  await inBanda.accepted(11);
  const order = await inAgra.accepted(22);
  const page = await app.open(inBanda.carrier, { path: '/jobs' });
  const nearest = () =>
    page
      .front()
      .getByRole('button')
      .filter({ hasText: 'To pickup' })
      .first()
      .textContent();
  await page.sees('Pick a place');
  expect(await nearest()).toContain('11 t');
  await page.shot('jobs');
  await page.expectAccessible();
  await pickTown(page, 'Jobs near', 'Mathura');
  await expect.poll(nearest).toContain('22 t');
  await page.tap('22 t');
  await page.press('Accept job');
  await page.sees(/^Assigned$/);
  await page.press('Release job');
  await page.press('Release job');
  await page.sees('To pickup');
  expect((await inAgra.read(order)).transporterId).toBeNull();
});
