import { HOUR_MS } from '@mining-permits/contract/time';
import { expect, test } from 'vitest';
import { useCast } from '../../server/test/permits/cast';
import { useApp } from '../support/app';
import { inspect, plateOf } from './moves';

const app = useApp();
const cast = useCast(app);
const VERIFY = { path: '/verify' };
const OFFLINE = 'You are offline – try again when connected';
const verdict = (page, name) =>
  page.getByRole('dialog', { name, exact: true }).waitFor();
const way = (page, name) => page.front().getByRole('tab', { name }).click();

test('an officer scans a good permit, then a forged one, one tap apart', async () => {
  const permit = await cast.issue();
  await cast.officer.get('/permits/verify', { number: permit.number });
  await app.showQr(permit.qrPayload);
  const page = await app.open(cast.officer, VERIFY);
  await verdict(page, 'Valid');
  for (const words of [
    plateOf(permit),
    '20 t',
    'RC unchecked',
    'Checked by an officer of Banda',
  ])
    await page.sees(words);
  await inspect(page, 'verdict-valid');

  await app.showQr(`https://permits.example/${permit.number}`);
  await page.press('Scan next');
  await verdict(page, 'Not genuine');
  await page.seesNo(plateOf(permit));
  await inspect(page, 'verdict-not-genuine');

  await app.showQr();
  await page.press('Scan next');
  await page
    .front()
    .getByRole('button', { name: 'Turn the torch on' })
    .waitFor();
  await inspect(page, 'verify');
});

test('with the camera denied, a number or a plate is typed, and each is asked afresh', async () => {
  const permit = await cast.issue();
  const page = await app.open(cast.officer, { ...VERIFY, camera: false });
  const checks = [];
  page.on(
    'request',
    request =>
      request.url().includes('/permits/verify') && checks.push(request.url())
  );
  await page.sees('The camera is not allowed');
  await page.enter({
    'Permit number': permit.number.toLowerCase().replaceAll('-', ' '),
  });
  await inspect(page, 'verify-typed');
  await page.press('Verify');
  await verdict(page, 'Valid');
  await page.sees('Not seen before this check');

  await page.setOffline();
  await page.setOffline(false);
  await page.press('Open permit');
  await page.sees(/^In transit$/);
  await page.press('Void permit');
  await page.enter({ Reason: 'Axle broke' });
  await page.press('Yes, void it');
  await page.sees(/^Cancelled$/);
  await page.press('Back');
  expect(checks).toHaveLength(1);

  await page.press('Verify');
  await verdict(page, 'Cancelled');
  await page.sees('Axle broke');
  await page.press('Check another');
  await way(page, 'Plate');
  await page.enter({ Plate: 'MP 09 ZZ 7777' });
  await page.press('Verify');
  await verdict(page, 'Not found');
});

test("a transporter's check is not a scan, and an ended trip reads overused", async () => {
  const permit = await cast.issue();
  await app.showQr(permit.qrPayload);
  const page = await app.open(cast.carrier, VERIFY);
  await verdict(page, 'Valid');
  expect((await cast.lessee.get(`/permits/${permit.id}`)).state).toBe('issued');
  await cast.carrier.post(`/permits/${permit.id}/unload`);
  await page.press('Scan next');
  await verdict(page, 'Overused');
});

test('acceptance 10: Verify opened with no network says so, and recovers', async () => {
  const permit = await cast.issue();
  await app.showQr(permit.qrPayload);
  const page = await app.open(cast.officer, { path: '/more' });
  await page.waitForFunction(() =>
    navigator.serviceWorker.ready.then(
      ({ active }) => active.state === 'activated'
    )
  );
  await page.setOffline();
  await page.reload();
  await page.tab('Verify');
  await page.sees(OFFLINE);
  await inspect(page, 'verify-offline');
  await way(page, 'Number');
  await page.enter({ 'Permit number': permit.number });
  await page.press('Verify');
  await page.front().getByRole('alert').getByText(OFFLINE).waitFor();
  await page.setOffline(false);
  await page.seesNo('No connection');
  expect((await cast.lessee.get(`/permits/${permit.id}`)).state).toBe('issued');
  await way(page, 'Scan');
  await verdict(page, 'Valid');
});

test('the clerk and the officer can work in Hindi', async () => {
  const truck = await cast.carrier.addTruck();
  const clerk = await app.open(cast.lessee, {
    path: '/permits/new',
    language: 'hi',
  });
  await clerk.enter({ वाहन: truck.regNo, मात्रा: '२०' });
  await clerk.press('Kanpur');
  await clerk.sees('क्षमता 25 टन');
  await inspect(clerk, 'issue-permit-hi');
  await clerk.press('जारी करें');
  await clerk.sees('अगला परमिट');
  await inspect(clerk, 'permit-detail-hi');
  await clerk.tab('स्टॉक');
  await clerk.sees('निकासी');
  await inspect(clerk, 'stock-ledger-hi');
  await clerk.tab('परमिट');
  await clerk.press('वापस');
  await clerk.sees('बचा समय');
  await inspect(clerk, 'permits-hi');

  await app.showQr((await cast.lessee.get('/permits')).items[0].qrPayload);
  const officer = await app.open(cast.officer, { ...VERIFY, language: 'hi' });
  await verdict(officer, 'वैध');
  await inspect(officer, 'verdict-valid-hi');
});

test('acceptance 5: a permit scanned after validUntil reads expired', async () => {
  const permit = await cast.issue({ validityHours: 1 });
  app.clock.advance(HOUR_MS);
  await app.showQr(permit.qrPayload);
  const page = await app.open(cast.officer, VERIFY);
  await verdict(page, 'Expired');
  await page.sees(plateOf(permit));
  await page.seesNo('Time left');
  await inspect(page, 'verdict-expired');
});
