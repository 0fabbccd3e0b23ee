import { expect, test } from 'vitest';
import { BANDA } from '../../server/test/harness/people';
import { useApp } from '../support/app';
import { payByStandIn, placeOrder } from './moves';

const app = useApp({ testPayments: true });

test('an order goes from offer through payment, job, permit and gate to delivery', async () => {
  const { people } = app;
  const lessee = await people.lessee({ tonnes: 100 });
  const department = await people.department();
  const transporter = await people.transporter();
  await transporter.addTruck();
  const officer = await people.officer();
  const { key } = await officer.post('/checkpoints', {
    name: 'Ken bridge',
    district: 'Banda',
    location: BANDA,
  });

  const seller = await app.open(lessee, { path: '/market' });
  await seller.press('Add offer');
  await seller.choose('Mineral', 'Sand');
  await seller.enter({ 'Price per tonne': 800, 'Quantity for sale': 60 });
  await seller.press('Save');
  await seller.sees('On sale');

  const buyer = await app.open(department);
  await placeOrder(buyer, lessee, 30, '₹24,000');
  await payByStandIn(buyer, 'Succeeds');
  await buyer.sees('The seller must accept by');

  await seller.tap('Orders');
  await seller.tap('ORD-');
  await seller.sees('Accept it by');
  await seller.press('Accept order');
  await seller.sees('Waiting for a transporter');

  const driver = await app.open(transporter, {
    path: '/jobs',
    location: BANDA,
  });
  await driver.tap('30 t');
  await driver.press('Accept job');
  await driver.sees(department.mobile);

  await seller.reload();
  for (const tonnes of [20, undefined]) {
    await seller.sees(`You have ${tonnes ? 30 : 10} t left to dispatch`);
    await seller.press('Dispatch a load');
    await seller.sees(`${tonnes ? 30 : 10} t left to dispatch`);
    await seller
      .front()
      .getByRole('button')
      .filter({ hasText: 'Carries up to', hasNotText: 'On a trip' })
      .first()
      .click();
    if (tonnes) await seller.enter({ Quantity: tonnes });
    await seller.shot('dispatch');
    await seller.expectAccessible();
    await seller.press('Issue');
    await seller.sees(/^Issued$/);
    await seller.press('Back');
  }
  await seller.sees(/^Dispatched$/);

  for (const { vehicleRegNo, qtyTonnes } of (await transporter.get('/permits'))
    .items) {
    const event = await app
      .as(key)
      .post('/checkpoint-events', { vehicleRegNo, weightTonnes: qtyTonnes });
    expect(event.alerts).toEqual([]);
  }

  await buyer.reload();
  const confirmLoad = async () => {
    await buyer.tap('In transit');
    await buyer.press('Mark delivered');
    await buyer.press(/^Confirm/);
    await buyer.sees(/^Delivered$/);
    await buyer.press('Back');
  };
  await confirmLoad();
  await buyer.sees(/^Dispatched$/);
  await buyer.seesNo('Delivery confirmed');
  await buyer.shot('order');
  await buyer.expectAccessible();
  await confirmLoad();
  await buyer.getByRole('tab', { name: 'Timeline' }).click();
  await buyer.sees('20 t received on eMM11-');
  expect((await department.get('/orders')).items).toMatchObject([
    { state: 'delivered', deliveredTonnes: 30 },
  ]);
  expect((await lessee.get('/stock')).items).toMatchObject([{ qtyTonnes: 70 }]);
});
