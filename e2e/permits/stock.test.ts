import { expect, test } from 'vitest';
import { useCast } from '../../server/test/permits/cast';
import { useApp } from '../support/app';
import { downloaded, inspect, plateOf } from './moves';

const app = useApp();
const cast = useCast(app);
const radio = (page, name) => page.front().getByRole('radio', { name }).click();

test('a lessee opens its stock, adds production, writes some off and exports', async () => {
  const page = await app.open(await app.people.lessee(), { path: '/stock' });
  await page.sees('No stock yet');
  await page.press('Add stock');
  await page.enter({ Quantity: '1,200' });
  await inspect(page, 'stock-entry');
  await page.press('Save');
  await page.sees('Balance 1,200 t');

  await page.press('Add');
  await page.enter({ Quantity: 50.5 });
  await page.sees('1,200 t now, 1,250.5 t after this');
  await page.press('Save');
  await page.sees('Balance 1,250.5 t');

  await page.press('Add');
  await radio(page, 'Reduce');
  await page.enter({ Quantity: 2000, Reason: 'Washed away' });
  await page.press('Save');
  await page.sees('Exceeds available stock');
  await page.enter({ Quantity: 0.5 });
  await page.press('Save');
  await page.sees('Balance 1,250 t');

  const { bytes } = await downloaded(page, 'Export CSV');
  expect(bytes.toString().trim().split('\n')).toHaveLength(4);
  expect(bytes.toString()).toContain('Washed away');
});

test('a stockist confirms a short delivery from the ledger', async () => {
  const permit = await cast.issue({ receiverId: cast.stockist.id });
  const page = await app.open(cast.stockist);
  await page.sees('1 incoming load to confirm');
  await page.tab('Stock');
  await page.sees('Incoming loads');
  await inspect(page, 'stock-incoming');
  await page.tap(plateOf(permit));
  await page.enter({ 'Quantity received': 21 });
  await page.press('Confirm delivery');
  await page.sees('Must be at most 20');
  await page.enter({ 'Quantity received': 19.25 });
  await page.press('Confirm delivery');
  await page.sees('Balance 19.25 t');
  await page.seesNo('Incoming loads');
  await page.tap(permit.number);
  await page.sees(/^Delivered$/);
});

test("the directorate adds to an owner's stock, and reads its ledger", async () => {
  const owner = await app.people.stockist({ tonnes: 5 });
  const page = await app.open(await app.people.directorate(), {
    path: `/stock/${owner.id}/adjust`,
  });
  await page.choose('Mineral', 'Sand');
  await page.enter({ Quantity: 40, Reason: 'From another state' });
  await inspect(page, 'stock-adjust');
  await page.press('Save');
  await page.sees('Sand in stock: 45 t');
  await page.goto(`/stock/${owner.id}/adjust`);
  await page.tap('Stock ledger');
  await page.sees('From another state');
});

test('permits are filtered by state, type, date, plate and number', async () => {
  const [kept, cancelled] = [await cast.issue(), await cast.issue()];
  await cast.lessee.post(`/permits/${cancelled.id}/cancel`);
  const page = await app.open(cast.lessee, { path: '/permits' });
  const showsOnly = async (shown, hidden) => {
    await page.seesNo(hidden.number);
    await page.sees(shown.number);
  };
  const findsNothing = async () => {
    await page.press('Clear filters');
    await page.sees(kept.number);
    await page.sees(cancelled.number);
  };
  await page.sees(kept.number);
  await inspect(page, 'permits');
  await page.enter({ Plate: kept.vehicleRegNo.slice(-4) });
  await showsOnly(kept, cancelled);
  await page.enter({ Plate: cancelled.number.toLowerCase() });
  await showsOnly(cancelled, kept);
  await page.getByRole('checkbox', { name: 'Permit no.' }).click();
  await page.enter({ 'Permit number': kept.number.slice(-2) });
  await showsOnly(kept, cancelled);
  await page.press('Type');
  await page.press('ISTP');
  await findsNothing();
  await page.press('Date');
  await inspect(page, 'permits-date');
  await page.enter({ From: '1/1/2020', To: '2/1/2020' });
  await page.press('Done');
  await findsNothing();
  await page.press('Status');
  await page.press('Cancelled');
  await showsOnly(cancelled, kept);
});
