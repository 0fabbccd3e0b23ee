import { readFile } from 'node:fs/promises';
import { DAY_MS, MINUTE_MS } from '@mining-permits/contract/time';
import { expect, test } from 'vitest';
import { BANDA, permitFrom } from '../../server/test/harness/people';
import { useApp } from '../support/app';

const app = useApp({ startAt: Date.now() - 6 * DAY_MS });

async function tradeForAWeek() {
  const { people, clock } = app;
  const lessee = await people.lessee({
    tonnes: 500,
    lease: { annualCapTonnes: 400 },
  });
  const carrier = await people.transporter();
  const { key } = await people.admin.post('/checkpoints', {
    name: 'Ken bridge',
    district: 'Banda',
    location: BANDA,
  });
  const { alerts } = await app.as(key).post('/checkpoint-events', {
    vehicleRegNo: 'UP91Z7777',
    weightTonnes: 20,
  });
  clock.advance(90 * MINUTE_MS);
  await people.admin.post(`/alerts/${alerts[0].id}/resolve`, { note: 'Fined' });
  for (const qtyTonnes of [12, 25, 18, 9, 21]) {
    await lessee.post(
      '/permits',
      permitFrom(lessee, await carrier.addTruck(), { qtyTonnes })
    );
    clock.advance(DAY_MS);
  }
  clock.set(Date.now());
  await app.runJobs();
  return lessee;
}

test('the directorate reads each report, and exports one', async () => {
  const lessee = await tradeForAWeek();
  const directorate = await app.people.directorate();
  const page = await app.open(directorate);
  const pane = name => page.front().getByRole('tab', { name }).click();
  await page.tab('More');
  await page.tap('Reports');
  await page.sees('Banda · Sand');
  await page.sees('85 t');
  await page
    .front()
    .getByRole('img', { name: 'Tonnes by day' })
    .getByText('28')
    .waitFor();
  await page.shot('reports');
  await page.expectAccessible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.press('Export CSV'),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain(
    'District,Mineral,Permits,Tonnes,Cancelled\nBanda,Sand,5,85,0'
  );

  await pane('Cap use');
  await page.sees(lessee.site.leaseNo);
  await page.sees('of 400 t');
  await page.shot('reports-caps');
  await pane('Alerts');
  await page.sees('1 resolved, in 1 h 30 min on average');
  await page.shot('reports-alerts');
  await page.expectAccessible();

  await page.tap('30 days');
  await page.enter({ From: '1/1/2020', To: '31/3/2020' });
  await page.shot('reports-period');
  await page.press('Done');
  await page.sees('Nothing in this period');

  const hindi = await app.open(directorate, {
    path: '/more/reports',
    language: 'hi',
  });
  await hindi
    .front()
    .getByRole('img', { name: 'दिनवार टन' })
    .getByText('28')
    .waitFor();
  await hindi.shot('reports-hi');
});
