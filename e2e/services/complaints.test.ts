import { expect, test } from 'vitest';
import { photo } from '../../server/test/harness/forms';
import { BANDA } from '../../server/test/harness/people';
import { useApp } from '../support/app';

const app = useApp();
const SEEN = 'Two machines dig in the river every night';

async function attachPhoto(page, source) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.press(source),
  ]);
  await chooser.setFiles({
    name: 'river.jpg',
    mimeType: 'image/jpeg',
    buffer: await photo(),
  });
  await page
    .front()
    .getByRole('button', { name: 'Remove Attachment 1' })
    .waitFor();
}

test("check 11: a complaint with a photo and a map point is open in the officer's list", async () => {
  const citizen = await app.people.citizen();
  const page = await app.open(citizen, { location: BANDA });
  await page.tap('File a complaint');
  await page.enter({ 'What did you see?': SEEN });
  await page.front().getByRole('button', { name: 'Place:' }).click();
  await page.press('Use my position');
  await page
    .front()
    .locator('canvas')
    .click({ position: { x: 90, y: 90 } });
  await page.press('Use this place');
  await attachPhoto(page, 'Camera');
  await page.shot('complaint-form');
  await page.expectAccessible();
  await page.press('Send complaint');
  await page.sees('Sent to the officers of Banda');
  await page.press('Back');
  await page.sees('Open complaints');
  await page.shot('services-home');
  await page.tap('Open complaints');
  await page.tap(SEEN);
  await page.sees('Timeline');
  const [filed] = (await citizen.get('/complaints')).items;
  expect(filed.photos).toHaveLength(1);
  expect(filed.location).not.toEqual(BANDA);

  const desk = await app.open(await app.people.officer());
  await desk.tab('Complaints');
  await desk
    .front()
    .getByRole('button')
    .filter({ hasText: SEEN })
    .getByText('Open', { exact: true })
    .waitFor();
  await desk.shot('complaint-list');
  await desk.expectAccessible();
  await desk.tap(SEEN);
  await desk.sees(citizen.mobile);
  await desk
    .front()
    .locator('img[src^="data:image/jpeg"]')
    .waitFor({ state: 'attached' });
  await desk.front().locator('canvas').waitFor();
  await desk.shot('complaint-detail');
  await desk.expectAccessible();
  await desk.press('Take action');
  await desk.press('Take action');
  await desk.sees('An officer is acting on it');
  await desk.press('Close complaint');
  await desk.enter({ Note: 'Both machines seized' });
  await desk.press('Close complaint');
  await desk.sees('Closed: Both machines seized');

  await page.reload();
  await page.sees('Closed: Both machines seized');
});

test('with camera and location denied it is still sent, and can be passed on', async () => {
  const page = await app.open(await app.people.farmer(), {
    path: '/services/complaint',
    camera: false,
  });
  await page.enter({ 'What did you see?': 'Sand carted off with no permit' });
  await page.front().getByRole('button', { name: 'Place:' }).click();
  await page.press('Use my position');
  await page.sees('Location is not allowed');
  await page.enter({ 'Town or coordinates': 'Jhansi' });
  await page.tap('Jhansi');
  await page.press('Use this place');
  await page
    .front()
    .getByRole('button', { name: 'District: Jhansi' })
    .waitFor();
  await page.choose('District', 'Lalitpur');
  await attachPhoto(page, 'Gallery');
  await page.reload();
  await page.sees('Your unsent draft is back');
  await page.press('Send complaint');
  await page.sees('Sent to the officers of Lalitpur');

  const desk = await app.open(await app.people.officer('Lalitpur'), {
    path: '/complaints',
  });
  await desk.tap('Sand carted off');
  await desk.press('Pass on');
  await desk.choose('District', 'Jhansi');
  await desk.press('Pass on');
  await desk.sees('Nothing yet');

  const next = await app.open(await app.people.officer('Jhansi'), {
    path: '/complaints',
    language: 'hi',
  });
  await next.tap('Sand carted off');
  await next.sees('को सौंपी गई');
  await next.shot('complaint-detail-hi');
});
