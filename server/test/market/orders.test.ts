import { DAY_MS, HOUR_MS } from '@mining-permits/contract/time';
import { afterAll, expect, test } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { squareAround } from '../harness/people';
import { useServer } from '../harness/server';
import { codeOf, kindsOf, newTrade, refundsOf } from './trade';

const server = useServer({ testPayments: true, startAt: '2027-03-01T04:30Z' });
afterAll(async () => expect(await auditStore(server.services())).toEqual([]));

const act = (who, order, action, body?) =>
  who.try.post(`/orders/${order.id}/${action}`, body);
const counts = async who => (await who.get('/home')).counts;

test('a failed payment leaves the order placed, and a good one takes the tonnes once', async () => {
  const { buyer, placed, read, onOffer } = await newTrade(server);
  const order = await placed(5);
  expect(await act(buyer, order, 'pay', { outcome: 'failed' })).toMatchObject({
    status: 402,
    body: { message: 'Payment not completed' },
  });
  expect([(await read(order)).state, await onOffer()]).toEqual(['placed', 100]);
  expect(await counts(buyer)).toMatchObject({ ordersToPay: 1, openOrders: 0 });

  await act(buyer, order, 'pay', { outcome: 'paid' });
  const { body } = await act(buyer, order, 'pay', { outcome: 'paid' });
  expect(body).toMatchObject({ state: 'paid', amount: 4000, refunds: [] });
  expect(kindsOf(body)).toEqual(['placed', 'payment_failed', 'paid']);
  expect(await onOffer()).toBe(95);
});

test('no payment is started for tonnes that are gone', async () => {
  const { buyer, placed, paid } = await newTrade(server);
  const slow = await placed(60);
  await paid(60);
  expect(await codeOf(act(buyer, slow, 'pay'))).toBe('exceeds_available');
});

test('an order is open to its parties and the directorate alone', async () => {
  const { people } = server;
  const { buyer, seller, carrier, placed } = await newTrade(server);
  const order = await placed();
  expect(order).toMatchObject({ buyerMobile: null, sellerMobile: null });
  const path = `/orders/${order.id}`;
  for (const stranger of [
    await people.farmer(),
    await people.lessee(),
    carrier,
  ]) {
    expect((await stranger.try.get(path)).status).toBe(404);
    expect((await act(stranger, order, 'cancel')).status).toBe(404);
    expect((await stranger.get('/orders')).items).toEqual([]);
  }
  expect(await codeOf(act(seller, order, 'accept'))).toBe('order_not_paid');
  expect((await act(buyer, order, 'pay')).body.sellerMobile).toBe(
    seller.mobile
  );
  const [listed] = (await people.admin.get('/orders')).items;
  expect(listed.id).toBe(order.id);
  expect(listed).not.toHaveProperty('buyerMobile');
});

test.each([
  ['buyer', 'cancelled'],
  ['seller', 'declined'],
])('before acceptance the %s ends it, with one refund', async (who, kind) => {
  const trade = await newTrade(server);
  const order = await trade.paid(5);
  const { body } = await act(trade[who], order, 'cancel');
  expect(kindsOf(body).slice(-2)).toEqual([kind, 'refunded']);
  expect(await codeOf(act(trade[who], order, 'cancel'))).toBe(
    'order_cancelled'
  );
  expect(await codeOf(act(trade.buyer, order, 'pay'))).toBe('order_cancelled');
  expect(refundsOf(await trade.read(order))).toEqual([4000]);
  expect(await trade.onOffer()).toBe(100);
});

test('cancelling an unpaid order refunds nothing', async () => {
  const { buyer, placed, onOffer } = await newTrade(server);
  const { body } = await act(buyer, await placed(), 'cancel');
  expect(body).toMatchObject({ state: 'cancelled', refunds: [] });
  expect(await onOffer()).toBe(100);
});

test('the 48 hours hold with no job running', async () => {
  const { seller, paid, read } = await newTrade(server);
  const [inTime, late] = [await paid(), await paid()];
  server.clock.advance(48 * HOUR_MS - 1);
  expect((await act(seller, inTime, 'accept')).status).toBe(200);
  expect((await counts(seller)).ordersToAccept).toBe(1);
  server.clock.advance(1);
  expect((await counts(seller)).ordersToAccept).toBe(0);
  expect(await codeOf(act(seller, late, 'accept'))).toBe('order_cancelled');
  expect(refundsOf(await read(late))).toEqual([4000]);
  expect((await read(inTime)).state).toBe('paid');
});

test('the job cancels and refunds once, across a restart', async () => {
  const { paid, read, onOffer } = await newTrade(server);
  const order = await paid();
  server.clock.advance(48 * HOUR_MS);
  for (let run = 0; run < 2; run++) {
    await server.restart();
    await server.runJobs();
    expect(await onOffer()).toBe(100);
  }
  expect(await read(order)).toMatchObject({
    state: 'cancelled',
    refunds: [{ amount: 4000, sentAt: server.clock().toISOString() }],
  });
});

test('jobs are listed nearest first, taken once, and can be released', async () => {
  const from = lat =>
    newTrade(
      server,
      {},
      { lease: { boundary: squareAround({ lat, lng: 78 }) } }
    );
  const [far, near] = [await from(29), await from(28.1)];
  const [farJob, job] = [await far.accepted(), await near.accepted()];
  const unaccepted = await near.paid();
  const here = { lat: 28, lng: 78, limit: 1 };
  const first = await near.carrier.get('/jobs', here);
  expect(first.items).toMatchObject([{ id: job.id, distanceKm: 11.1 }]);
  const next = await near.carrier.get('/jobs', {
    ...here,
    cursor: first.nextCursor,
  });
  expect(next.items).toMatchObject([{ id: farJob.id }]);
  expect(await codeOf(near.carrier.try.get('/jobs', { lat: 28 }))).toBe(
    'field_required'
  );

  const take = (who, { id }) => who.try.post(`/jobs/${id}/accept`);
  expect((await take(near.carrier, unaccepted)).status).toBe(404);
  expect((await take(near.carrier, job)).body.state).toBe('assigned');
  expect(await counts(near.carrier)).toMatchObject({ openOrders: 1 });
  expect(await codeOf(take(far.carrier, job))).toBe('job_taken');
  await near.carrier.post(`/jobs/${job.id}/release`);
  expect((await take(far.carrier, job)).body.transporterId).toBe(
    far.carrier.id
  );
});

test('a bulk order goes out in loads, and is delivered when all are confirmed', async () => {
  const { seller, buyer, carrier, assigned, dispatch, read } =
    await newTrade(server);
  const order = await assigned(45);
  const loads = [await dispatch(order, 25), await dispatch(order, 15)];
  expect(loads[0]).toMatchObject({ receiverId: buyer.id, orderId: order.id });
  await expect(dispatch(order, 5.001)).rejects.toThrow(
    'Only 5 t of this order'
  );
  expect(await codeOf(carrier.try.post(`/jobs/${order.id}/release`))).toBe(
    'job_under_way'
  );

  await seller.post(`/permits/${loads[1].id}/cancel`);
  await buyer.post(`/permits/${loads[0].id}/deliver`);
  expect(await read(order)).toMatchObject({
    state: 'dispatched',
    permitId: loads[0].id,
    dispatchedTonnes: 25,
    deliveredTonnes: 25,
  });
  expect((await counts(seller)).ordersToDispatch).toBe(1);

  const last = await dispatch(order, 20);
  expect((await counts(seller)).ordersToDispatch).toBe(0);
  await buyer.post(`/permits/${last.id}/deliver`, { qtyTonnes: 19.5 });
  expect(await read(order)).toMatchObject({
    state: 'delivered',
    permitId: last.id,
    deliveredTonnes: 44.5,
    refunds: [],
    actions: [],
  });
});

test('a permit must fit its order, or nothing is stored', async () => {
  const trade = await newTrade(server);
  const other = await newTrade(server);
  const { seller } = trade;
  const order = await trade.assigned();
  const gitti = await seller.post('/offers', {
    mineral: 'gitti',
    pricePerTonne: 1,
    availableTonnes: 9,
  });
  const wrongMineral = await trade.buyer.post('/orders', {
    ...order,
    offerId: gitti.id,
    pricePerTonne: 1,
  });
  await act(trade.buyer, wrongMineral, 'pay');
  await act(seller, wrongMineral, 'accept');
  await trade.carrier.post(`/jobs/${wrongMineral.id}/accept`);
  const misfits = {
    order_not_yours: { orderId: (await other.assigned()).id },
    order_not_accepted: { orderId: (await trade.paid()).id },
    order_needs_transporter: { orderId: (await trade.accepted()).id },
    order_wrong_mineral: { orderId: wrongMineral.id },
    order_wrong_vehicle: { vehicleId: other.carrier.vehicle.id },
    order_wrong_receiver: { receiverId: other.seller.id },
  };
  for (const [code, misfit] of Object.entries(misfits)) {
    const body = await trade.load(order, 5, misfit);
    expect(await codeOf(seller.try.post('/permits', body))).toBe(code);
  }
  expect((await seller.get('/permits')).items).toEqual([]);
});

test("a seller finds the vehicles of its order's transporter, and no others", async () => {
  const [trade, other] = [await newTrade(server), await newTrade(server)];
  const path = `/orders/${(await trade.assigned()).id}/vehicles`;
  const found = async (query?) =>
    (await trade.seller.get(path, query)).items.map(({ id }) => id);
  expect(await found()).toEqual([trade.carrier.vehicle.id]);
  expect(await found({ q: other.carrier.vehicle.regNo })).toEqual([]);
  expect((await other.seller.try.get(path)).status).toBe(404);
});

test('closing refunds what has not left, and a load voided later too', async () => {
  const { admin } = server.people;
  const { assigned, dispatch, read, onOffer } = await newTrade(server, {
    pricePerTonne: 333.33,
  });
  const order = await assigned(1);
  const permit = await dispatch(order, 0.5);
  const { body } = await act(admin, order, 'cancel', { reason: 'Flood' });
  expect(body.state).toBe('dispatched');
  await expect(dispatch(order, 0.5)).rejects.toThrow('order_closed');
  await admin.post(`/permits/${permit.id}/void`, { reason: 'Breakdown' });
  const ended = await read(order);
  expect(ended).toMatchObject({ state: 'cancelled', permitId: null });
  expect(refundsOf(ended)).toEqual([166.66, 166.67]);
  expect(await onOffer()).toBe(100);
});

test('the buyer can close after 7 days with no dispatch', async () => {
  const { buyer, assigned, dispatch, onOffer } = await newTrade(server);
  const order = await assigned(30);
  server.clock.advance(DAY_MS);
  await buyer.post(`/permits/${(await dispatch(order, 20)).id}/deliver`);
  server.clock.advance(7 * DAY_MS - 1);
  expect(await codeOf(act(buyer, order, 'cancel'))).toBe(
    'order_too_soon_to_close'
  );
  server.clock.advance(1);
  const { body } = await act(buyer, order, 'cancel');
  expect([body.state, refundsOf(body)]).toEqual(['delivered', [8000]]);
  expect(await onOffer()).toBe(80);
});
