import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { DESKTOP } from '../support/phone';
import {
  chip,
  hoursAgo,
  permittedTruck,
  roadside,
  rowsOf,
  strangers,
} from './roadside';

const app = useApp();
const POLL = { timeout: 20_000 };

test('checks 6 and 7: an overload and a missing permit reach their own district only', async () => {
  const banda = await roadside(app, 'Banda');
  const { plate } = await permittedTruck(app);
  const page = await app.open(banda.officer);
  await page.sees('No alerts to act on');

  await banda.report(plate, { weightTonnes: 22 });
  await rowsOf(page, 'Overload').filter({ hasText: plate }).waitFor();
  await banda.report('mp-16 h 777');
  await rowsOf(page, 'No permit')
    .filter({ hasText: /High.*MP 16 H 0777/ })
    .waitFor();
  await page.sees('2 high');
  await page.getByRole('tab', { name: 'Alerts, needs attention' }).waitFor();
  await page.expectAccessible();

  const [alert] = (await banda.officer.get('/alerts')).items;
  const other = await app.open(await app.people.officer('Agra'));
  await other.sees('No alerts to act on');
  await other.goto(`/alerts/${alert.id}`);
  await other.getByRole('alert').waitFor();
  await other.seesNo('MP 16 H 0777');

  const directorate = await app.open(app.people.admin);
  await directorate.sees(plate);
  await directorate.press('District');
  await directorate.tap('Agra');
  await directorate.sees('No alerts match');
});

test('filters show their counts, and a search takes any part of a plate', async () => {
  const { officer, report } = await roadside(app, 'Jhansi');
  const { plate } = await permittedTruck(app);
  await report(plate);
  await report('UP93CD4321');
  const page = await app.open(officer);
  await page.sees('UP 93 CD 4321');

  await chip(page, /^1 ?Low/);
  await page.seesNo('UP 93 CD 4321');
  await page.sees('Off route');
  await page.press('Kind');
  await page.tap(/^No permit0$/);
  await page.press('Clear filters');

  await page.enter({ 'Search by plate': 'cd-43' });
  await page.sees('UP 93 CD 4321');
  await page.seesNo('Off route');
});

test("a plate's alerts are grouped, and resolved with one note", async () => {
  const { officer, report } = await roadside(app, 'Mahoba');
  for (const hours of [1, 2, 3])
    await report('UP95AA1111', { capturedAt: hoursAgo(hours) });
  await report('UP95BB2222');
  const page = await app.open(officer);
  await chip(page, 'By plate');
  await page.sees('3 alerts');
  await page.press('Select');
  await chip(page, /UP 95 AA 1111/);
  await page.expectAccessible();
  await page.shot('alerts-select');

  await page.press('Resolve 3');
  await page.press('Resolve');
  await page.sees('This is required');
  await page.enter({ Note: 'Truck seized' });
  await page.press('Resolve');
  await page.sees('3 alerts resolved');
  await page.seesNo('UP 95 AA 1111');
  const { items } = await officer.get('/alerts', { state: 'resolved' });
  expect(items.map(({ note }) => note)).toEqual(Array(3).fill('Truck seized'));

  await page.tap('UP 95 BB 2222');
  await page.sees('Mahoba gate');
  expect(await page.field('Search by plate').inputValue()).toBe('UP95BB2222');
});

test('a long queue pages as it scrolls, draws few rows, and is live again at the top', async () => {
  const { officer, report, reportAll } = await roadside(app, 'Jalaun');
  await report('UP92ZZ0001', { capturedAt: hoursAgo(5) });
  await reportAll(strangers(200, 'A'));
  const page = await app.open(officer);
  await rowsOf(page, 'MP 16').first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        return rowsOf(page, 'UP 92 ZZ 0001').count();
      },
      { timeout: 90_000, interval: 150 }
    )
    .toBe(1);
  expect(await rowsOf(page, 'No permit').count()).toBeLessThan(100);

  await report('UP92ZZ0002');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.press('Back to the top');
  await rowsOf(page, 'UP 92 ZZ 0002').waitFor();
});

test('on a desktop the map stands beside the list, and a marker finds its row', async () => {
  const { officer, report, reportAll } = await roadside(app, 'Hamirpur');
  const far = await officer.post('/checkpoints', {
    name: 'Rath road',
    district: 'Hamirpur',
    location: { lat: 25.6, lng: 79.57 },
  });
  await app.as(far.key).post('/checkpoint-events', {
    vehicleRegNo: 'UP91ZZ0001',
    capturedAt: hoursAgo(5),
  });
  await reportAll(strangers(25, 'B'));
  await report('UP91ZZ0002');
  const page = await app.open(officer, { viewport: DESKTOP });
  const marker = page.getByRole('button', { name: 'Rath road', exact: true });
  const top = await rowsOf(page, 'UP 91 ZZ 0002').boundingBox();
  const map = await page.getByRole('region', { name: 'Map' }).boundingBox();
  expect(map.x).toBeGreaterThan(top.x + top.width);

  await marker.click();
  await expect
    .poll(
      async () => (await rowsOf(page, 'UP 91 ZZ 0001').boundingBox()).y,
      POLL
    )
    .toBeLessThan(DESKTOP.height);
  await page.expectAccessible();
});

test('the list works when the map cannot load', async () => {
  const { officer, report } = await roadside(app, 'Lalitpur');
  await report('UP94AA0001');
  const page = await app.open(officer, { language: 'hi' });
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.reload();
  await page.sees('नक्शा अभी नहीं दिख सकता');
  await page.tap('UP 94 AA 0001');
  await page.sees('कोई परमिट जारी नहीं था');
});
