import { expect, test } from 'vitest';
import { photoOf } from '../../server/test/surveillance/drawnPlates';
import { useApp } from '../support/app';
import { hoursAgo, permittedTruck, roadside } from './roadside';

const app = useApp();

const pane = (page, name) => page.front().getByRole('tab', { name }).click();
const openAlert = (officer, event) =>
  app.open(officer, { path: `/alerts/${event.alerts[0].id}` });

async function act(page, label, note) {
  await page.press(label);
  await page.enter({ Note: note });
  await page.press(label);
}

test('an overload shows its evidence, and each action lands on its timeline', async () => {
  const { officer, sendPhoto } = await roadside(app, 'Banda');
  const { plate, permit } = await permittedTruck(app);
  const event = await sendPhoto(await photoOf(), {
    vehicleRegNo: plate,
    weightTonnes: 22,
  });
  const page = await openAlert(officer, event);
  await page.sees('Weighed 22 t on a permit for 20 t; the limit is 21 t.');
  await page.field('Gate photo').locator('img').waitFor({ state: 'attached' });
  await page.field('Kanpur').waitFor();
  await page.expectAccessible();
  await pane(page, 'Permit');
  await page.sees(permit.number);
  await pane(page, 'History');
  await page.sees(/22 t · Overload · This event/);

  await page.press('Acknowledge');
  await page.sees('Acknowledged');
  await pane(page, 'Event');
  await act(page, 'Block the vehicle', 'Third overload');
  await page.sees(/^Blocked$/);
  await act(page, 'Escalate', 'Owner is in another district');
  await page.sees(/^Escalated$/);
  expect(await page.getByRole('button', { name: 'Resolve' }).count()).toBe(0);

  const directorate = await openAlert(app.people.admin, event);
  await act(directorate, 'Resolve', 'Penalty paid');
  await pane(page, 'Timeline');
  for (const step of [
    /Acknowledged by/,
    /Third overload/,
    /another district/,
    /Resolved by.*Penalty paid/,
  ]) {
    await page.sees(step);
  }
  await page.shot('alert-timeline');
});

test('a misread plate carries a hint, and correcting it resolves the alert', async () => {
  const { officer, report } = await roadside(app, 'Banda');
  const { plate } = await permittedTruck(app);
  const misread = plate.replace('AT', 'AY');
  const page = await openAlert(officer, await report(misread));
  await page.sees(/one character from/);
  await page.shot('alert-hint');
  await page.tap('Correct the plate');
  await page.enter({ 'Number plate': plate });
  await page.press('Save');
  await page.sees('Plate saved – no alert');
  await page.sees(/^Resolved$/);
  await page.sees('First read as');
});

test('the second of two officers is told who was first', async () => {
  const { officer, report } = await roadside(app, 'Jhansi');
  const event = await report('UP93AA0001');
  const page = await openAlert(await app.people.officer('Jhansi'), event);
  await page.press('Resolve');
  await page.enter({ Note: 'Let go' });
  await officer.post(`/alerts/${event.alerts[0].id}/resolve`, {
    note: 'Seized',
  });
  await page.press('Resolve');
  await page.sees(`${officer.user.name} has already resolved this alert`);
});

test("the watch list's reasons open their evidence", async () => {
  const { officer, report } = await roadside(app, 'Mahoba');
  for (const hours of [1, 2, 3])
    await report('UP95AA1111', { capturedAt: hoursAgo(hours) });
  const page = await app.open(officer, { path: '/more' });
  await page.tap('Watch list');
  await page.sees('UP 95 AA 1111');
  await page.tap('3 alerts');
  await page.expectAccessible();
  await page.shot('watch-list');
  await page.tap('No permit');
  await page.sees('with no permit issued to this plate');
});
