import { test } from 'vitest';
import { useApp } from '../support/app';
import { permittedTruck, roadside, rowsOf } from './roadside';

const app = useApp({ demo: true });

test('in the demo, an officer plays a gate and opens what it raised', async () => {
  const { officer } = await roadside(app, 'Banda');
  const { plate, permit } = await permittedTruck(app);
  const page = await app.open(officer);
  await page.press('Send a gate event');
  await page.choose('Gate', 'Banda gate');
  await page.enter({ 'Number plate': plate, 'Net weight': 21 });
  await page.press('Send');
  await page.sees('raised no new alert');

  await page.enter({ 'Number plate': 'MP16H0777' });
  await page.press('Send');
  await rowsOf(page, 'No permit').filter({ hasText: 'High' }).waitFor();

  await page.enter({ 'Number plate': plate, 'Net weight': 22 });
  await page.press('Send');
  await rowsOf(page, 'Overload').waitFor();
  await page.expectAccessible();
  await page.shot('demo-event');
  await page.tap('Overload');
  await page.front().getByRole('tab', { name: 'Permit' }).click();
  await page.tap(permit.number);
  await page.sees('In transit');
});
