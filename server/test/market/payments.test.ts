import { HOUR_MS, MINUTE_MS } from '@mining-permits/contract/time';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { lapseOverdue } from '../../src/market/acts';
import { sendRefunds } from '../../src/market/payments/refunds';
import { paymentSettings } from '../../src/market/payments/settings';
import { onPostgres } from '../harness/database';
import { useServer } from '../harness/server';
import { usePaymentService } from './paymentService';
import { codeOf, kindsOf, newTrade, refundsOf } from './trade';

const service = usePaymentService();
const server = useServer({ paymentService: service.settings, logger: false });
afterAll(async () => expect(await auditStore(server.services())).toEqual([]));

beforeEach(async () => {
  service.status = 200;
  await server.runJobs();
  service.heard = { checkout: [], refund: [] };
});

const confirm = (order, changes?, via = server) =>
  service.confirm(via.as(), order, changes);

test('paying opens a checkout, and only its confirmation pays', async () => {
  const { buyer, placed, read } = await newTrade(server);
  const order = await placed(5);
  const pay = () =>
    buyer.post(
      `/orders/${order.id}/pay`,
      { outcome: 'paid' },
      { 'idempotency-key': 'one press' }
    );
  expect(await pay()).toMatchObject({
    state: 'placed',
    checkoutUrl: service.checkoutUrl,
  });
  await pay();
  const [first, again] = service.heard.checkout;
  expect(first).toMatchObject({ orderId: order.id, amountPaise: 400_000 });
  expect(again).toEqual(first);

  await confirm(order, { status: 'failed' });
  expect((await read(order)).state).toBe('placed');
  expect((await confirm(order)).status).toBe(200);
  const paid = await read(order);
  expect(paid).toMatchObject({
    state: 'paid',
    paymentRef: `pay-${order.number}`,
  });
  await confirm(order);
  await confirm(order, { status: 'failed' });
  expect(await read(order)).toEqual(paid);
});

test('a service that is down, or names a script as its page, is reported', async () => {
  const { buyer, placed } = await newTrade(server);
  const pay = `/orders/${(await placed()).id}/pay`;
  service.status = 500;
  expect(await codeOf(buyer.try.post(pay))).toBe('payment_service_down');
  Object.assign(service, { status: 200, checkoutUrl: 'javascript:void(0)' });
  expect(await codeOf(buyer.try.post(pay))).toBe('payment_service_down');
});

test('a confirmation that is not properly signed changes nothing', async () => {
  const { buyer, placed, read } = await newTrade(server);
  const order = await placed();
  const body = {
    orderId: order.id,
    reference: 'x',
    amountPaise: 400_000,
    status: 'paid',
  };
  const signedOther = service.sign(
    'confirmation',
    JSON.stringify({ ...body, status: 'failed' })
  );
  const answers = await Promise.all([
    confirm(order, { secret: 'a guess' }),
    confirm(order, { purpose: 'refund' }),
    server.as().try.post('/payments/confirm', body),
    buyer.try.post('/payments/confirm', body),
    buyer.try.post('/payments/confirm', body, { authorization: signedOther }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(Array(5).fill(401));
  expect(await read(order)).toEqual(order);
});

test('money that cannot pay for the order goes back', async () => {
  const { buyer, placed, read, onOffer } = await newTrade(server);
  const [order, beaten, dropped] = [
    await placed(60),
    await placed(60),
    await placed(1),
  ];
  await confirm(order, { reference: 'short', amountPaise: 100 });
  expect((await read(order)).state).toBe('placed');
  await confirm(order);
  await confirm(order, { reference: 'second' });
  await confirm(beaten);
  await buyer.post(`/orders/${dropped.id}/cancel`);
  await confirm(dropped);

  expect((await read(order)).state).toBe('paid');
  expect(kindsOf(await read(beaten))).toEqual([
    'placed',
    'sold_out',
    'refunded',
  ]);
  expect(await onOffer()).toBe(40);
  await server.runJobs();
  expect(service.heard.refund).toMatchObject([
    { reference: 'short', amountPaise: 100 },
    { reference: 'second', amountPaise: 4_800_000 },
    { reference: `pay-${beaten.number}`, amountPaise: 4_800_000 },
    { reference: `pay-${dropped.number}`, amountPaise: 80_000 },
  ]);
});

test('a refund is sent again under one id until the service takes it', async () => {
  const { buyer, placed, read } = await newTrade(server);
  const order = await placed();
  await confirm(order);
  const [{ id }] = (await buyer.post(`/orders/${order.id}/cancel`)).refunds;
  service.status = 503;
  await expect(server.runJobs()).rejects.toThrow('503');
  expect((await read(order)).refunds[0].sentAt).toBeNull();

  service.status = 200;
  await server.restart();
  for (let run = 0; run < 2; run++) {
    server.clock.advance(5 * MINUTE_MS);
    await server.runJobs();
  }
  expect(service.heard.refund.map(refund => refund.id)).toEqual([id, id]);
  expect((await read(order)).refunds[0].sentAt).not.toBeNull();
});

test("the stand-in does not swallow a real payment's refund", async () => {
  const { buyer, placed } = await newTrade(server);
  const order = await placed();
  await confirm(order);
  await buyer.post(`/orders/${order.id}/cancel`);
  const services = server.services();
  await sendRefunds({
    ...services,
    settings: { ...services.settings, testPayments: true },
  });
  await server.runJobs();
  expect(service.heard.refund).toHaveLength(1);
});

test('half a configuration stops the server starting', () => {
  const { url, secret } = service.settings;
  expect(paymentSettings({})).toBeUndefined();
  expect(paymentSettings({ PAYMENT_URL: url, PAYMENT_SECRET: secret })).toEqual(
    { url, secret }
  );
  for (const env of [
    { PAYMENT_SECRET: secret },
    { PAYMENT_URL: url, PAYMENT_SECRET: 'short' },
  ]) {
    expect(() => paymentSettings(env)).toThrow('at least 32 characters');
  }
});

describe.runIf(onPostgres)('with two servers at once', () => {
  let second;
  beforeEach(async () => void (second ??= await server.another()));
  const many = (count, make) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        make(index % 2 ? second : server, index)
      )
    );
  const successes = answers => answers.filter(({ status }) => status === 200);

  test("an offer's last tonnes are sold once, and the rest refunded", async () => {
    const { placed, read, onOffer } = await newTrade(server);
    const orders = await many(20, () => placed(30));
    await many(20, (via, index) => confirm(orders[index], {}, via));
    const outcomes = (await Promise.all(orders.map(read))).map(
      order => `${order.state} ${refundsOf(order)}`
    );
    expect(outcomes.sort()).toEqual([
      ...Array(17).fill('cancelled 24000'),
      ...Array(3).fill('paid '),
    ]);
    expect(await onOffer()).toBe(10);
  });

  test('repeated and forged confirmations pay once', async () => {
    const { placed, read, onOffer } = await newTrade(server);
    const order = await placed(5);
    const forged = index => ({
      secret: 'a guess',
      reference: `forged-${index}`,
    });
    const answers = await many(30, (via, index) =>
      confirm(order, index % 3 ? {} : forged(index), via)
    );
    expect(successes(answers)).toHaveLength(20);
    expect(kindsOf(await read(order))).toEqual(['placed', 'paid']);
    expect(await onOffer()).toBe(95);
  });

  test('one transporter wins a job, and its loads never exceed the order', async () => {
    const { seller, carrier, placed, load, read } = await newTrade(server);
    const order = await placed(50);
    await confirm(order);
    await seller.post(`/orders/${order.id}/accept`);
    const rivals = await many(6, () => server.people.transporter());
    const takes = await many(6, (via, index) =>
      via.as(rivals[index].token).try.post(`/jobs/${order.id}/accept`)
    );
    expect(successes(takes)).toHaveLength(1);

    await rivals[takes.findIndex(({ status }) => status === 200)].post(
      `/jobs/${order.id}/release`
    );
    await carrier.post(`/jobs/${order.id}/accept`);
    const loads = await many(10, () => load(order, 20));
    const issues = await many(10, (via, index) =>
      via.as(seller.token).try.post('/permits', loads[index])
    );
    expect(successes(issues)).toHaveLength(2);
    expect((await read(order)).dispatchedTonnes).toBe(40);
  });

  test('silence cancels and refunds each order once', async () => {
    const { buyer, placed, onOffer } = await newTrade(server);
    const orders = await many(10, () => placed(5));
    await many(10, (_, index) => confirm(orders[index]));
    server.clock.advance(48 * HOUR_MS);
    const both = [server.services(), second.services];
    await Promise.all([
      ...both.map(services => lapseOverdue(services)),
      buyer.get('/orders'),
    ]);
    await Promise.all(both.map(sendRefunds));
    for (const { number } of orders) {
      expect(
        service.heard.refund.filter(
          ({ reference }) => reference === `pay-${number}`
        )
      ).toHaveLength(1);
    }
    expect(await onOffer()).toBe(100);
  });
});
