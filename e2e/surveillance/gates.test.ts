import { HOUR_MS } from '@mining-permits/contract/time';
import { expect, test } from 'vitest';
import { photoOf } from '../../server/test/surveillance/drawnPlates';
import { useApp } from '../support/app';
import { hoursAgo, roadside, rowsOf } from './roadside';

const app = useApp();

const statusWith = async key =>
  (
    await app
      .as(key)
      .try.post('/checkpoint-events', { vehicleRegNo: 'UP90ZZ0001' })
  ).status;

async function takeKey(page) {
  const key = await page.getByText(/^gate_/).textContent();
  await page.press('I have saved it');
  await page.seesNo(key);
  return key;
}

test('an officer adds a gate, sees its key once, replaces it and retires the gate', async () => {
  const page = await app.open(await app.people.officer(), { path: '/more' });
  await page.sees('Watch list');
  await page.seesNo('Send a gate event');
  await page.tap('Gates');
  await page.press('Add a gate');
  await page.enter({ 'Gate name': 'Ken bridge' });
  await page.press(/^Location:/);
  await page.enter({ 'Town or coordinates': 'atar' });
  await page.tap('Atarra');
  await page.press('Use this place');
  await page.press('Add a gate');
  await page.sees('shown only now');
  await page.expectAccessible();
  await page.shot('gate-key');
  const first = await takeKey(page);
  expect(await statusWith(first)).toBe(200);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    first
  );

  await page.tap('Ken bridge');
  await page.press('Replace the key');
  await page.press('Replace the key');
  const second = await takeKey(page);
  expect([await statusWith(first), await statusWith(second)]).toEqual([
    401, 200,
  ]);

  await page.press('Retire');
  await page.press('Retire');
  await page.sees('Retired');
  expect(await statusWith(second)).toBe(401);
});

test('photos that could not be read are given a plate, or dismissed', async () => {
  const { officer, sendPhoto } = await roadside(app, 'Mahoba');
  await sendPhoto(await photoOf(), { id: 1, weightTonnes: 20 });
  await sendPhoto(await photoOf(), { id: 2, weightTonnes: 20 });
  await app.runJobs();
  const page = await app.open(officer);
  await page.tap('Photos that need a plate: 2');
  await page.field('Number plate').first().fill('up95 cc 7');
  await page.expectAccessible();
  await page.shot('needs-plate');
  await page.field('Number plate').first().press('Enter');
  await page.sees('Plate saved – No permit');
  await expect.poll(() => page.field('Number plate').count()).toBe(1);
  await page.press('No plate shows');
  await page.press('Dismiss');
  await page.sees('No photo is waiting');
  await page.press('Back');
  await rowsOf(page, 'UP 95 CC 0007').waitFor();
});

test('the list marks a silent gate and a wrong clock', async () => {
  const { officer } = await roadside(app, 'Jhansi');
  app.clock.advance(7 * HOUR_MS);
  const fast = await roadside(app, 'Jhansi');
  await fast.report('UP93AA0001', { capturedAt: hoursAgo(-9) });
  const page = await app.open(officer, { path: '/more/gates' });
  await rowsOf(page, 'Wrong clock').waitFor();
  await page.expectAccessible();
  await page.shot('gates');
  await page.tap('Silent');
  await page.sees('Check its power and connection');
  await page.shot('gate');
});
