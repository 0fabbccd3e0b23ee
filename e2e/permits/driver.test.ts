import { DAY_MS } from '@mining-permits/contract/time';
import { expect, test } from 'vitest';
import { useCast } from '../../server/test/permits/cast';
import { useApp } from '../support/app';
import { inspect, plateOf, qrOnScreen } from './moves';

const app = useApp();
const cast = useCast(app);

test('a driver shows the QR, sees the route and ends the trip', async () => {
  const permit = await cast.issue();
  const page = await app.open(cast.carrier);
  await page.sees('1 truck is on a live permit');
  await page.sees(permit.number);
  await inspect(page, 'home-transporter');
  await page.tap(permit.number);
  await page.press('Show QR');
  expect(await qrOnScreen(page)).toBe(permit.qrPayload);
  await inspect(page, 'permit-qr');
  await page.press('Close');
  await page.getByRole('tab', { name: 'Route' }).click();
  await page
    .front()
    .getByText('108 km in a straight line')
    .scrollIntoViewIfNeeded();
  await page.getByLabel('Loading point').waitFor();
  await inspect(page, 'permit-route');
  await page.press('Mark unloaded');
  await page.press('Yes, it is unloaded');
  await page.sees(/^Delivered$/);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await page.sees("the vehicle's owner");
});

test('after a restart with no network and an expired sign-in, the QR still opens', async () => {
  const viewed = await cast.issue();
  const listed = await cast.issue({ validityHours: 48 });
  const page = await app.open(cast.carrier);
  await page.tap(viewed.number);
  await page.sees('Mark unloaded');
  await page.waitForFunction(() =>
    navigator.serviceWorker.ready.then(
      ({ active }) => active.state === 'activated'
    )
  );

  await page.setOffline();
  app.clock.advance(365 * DAY_MS);
  expect((await cast.carrier.try.get('/me')).status).toBe(401);
  await page.reload();
  expect(await qrOnScreen(page)).toBe(viewed.qrPayload);
  await page.sees(/Last refreshed \d/);
  await inspect(page, 'permit-offline');

  // One that was only ever in the list opens too, from Home and by a search.
  await page.goto('/');
  await page.sees(listed.number);
  await page.shot('home-offline');
  await page.tab('Permits');
  await page.enter({ Plate: listed.vehicleRegNo.slice(-4) });
  await page.seesNo(viewed.number);
  await page.tap(plateOf(listed));
  expect(await qrOnScreen(page)).toBe(listed.qrPayload);

  await page.clock.setFixedTime(Date.now() + DAY_MS);
  await page.goto(`/permits/${viewed.id}`);
  await page.sees(/^Expired$/);
  await page.seesNo(/ left$/);
});
