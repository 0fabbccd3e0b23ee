import { expect, test } from 'vitest';
import { PASSWORD } from '../../server/test/harness/people';
import { useApp } from '../support/app';
import { DESKTOP } from '../support/phone';

const app = useApp();
const pathOf = page => () => new URL(page.url()).pathname;

test('tabs and pushed screens have URLs, which Back and reload follow', async () => {
  const page = await app.open(await app.people.lessee());
  await page.sees('Nothing needs your attention');
  await page.shot('home');
  await page.expectAccessible();
  await page.tab('More');
  await page.sees('Profile and settings');
  await page.shot('more');
  await page.tap('Profile and settings');
  await expect.poll(pathOf(page)).toBe('/profile');
  await page.sees('Change password');
  await page.goBack();
  await page.seesNo('Change password');
  await expect.poll(pathOf(page)).toBe('/more');
  await page.goForward();
  await page.sees('Change password');
  await expect.poll(pathOf(page)).toBe('/profile');
  await page.reload();
  await page.sees('Change password');
  await page.press('Back');
  await expect.poll(pathOf(page)).toBe('/more');
  await page.tap('Profile and settings');
  await page.tab('More');
  await page.seesNo('Change password');
});

test('a link to nowhere opens the first tab', async () => {
  const page = await app.open(await app.people.citizen(), {
    path: '/no/such/page',
    viewport: DESKTOP,
  });
  await page.sees('Nothing needs your attention');
  await page.shot('home-desktop');
  await expect.poll(pathOf(page)).toBe('/home');
});

test('Home’s counts fail and retry alone', async () => {
  const page = await app.open(await app.people.citizen());
  await page.route('**/api/home', route => route.abort());
  await page.reload();
  await page.sees('You are offline – try again when connected');
  await page.unroute('**/api/home');
  await page.press('Try again');
  await page.sees('Nothing needs your attention');
});

test('a call that hangs shows a spinner, then offers a retry', async () => {
  const page = await app.open(await app.people.citizen());
  await page.route('**/api/home', () => {});
  await page.reload();
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
  await page.sees('The server is taking too long – try again');
  await page.unroute('**/api/home');
  await page.press('Try again');
  await page.sees('Nothing needs your attention');
});

test('a screen whose script cannot be fetched offers a retry', async () => {
  const citizen = await app.people.citizen();
  const page = await app.open(undefined, { serviceWorkers: 'block' });
  await page.enter({ 'Mobile number': citizen.mobile, Password: PASSWORD });
  await page.route('**/*.js', route => route.abort());
  await page.press('Sign in');
  const retry = page.getByRole('button', { name: 'Try again' });
  await retry.waitFor();
  await page.unroute('**/*.js');
  await retry.click();
  await page.sees('Nothing needs your attention');
});

test('an officer changes name, notifications, password and language', async () => {
  const officer = await app.people.officer();
  const page = await app.open(officer, { path: '/profile' });
  await page.sees('Alert notifications');
  await page.shot('profile');
  await page.expectAccessible();

  await page.getByRole('radio', { name: 'None' }).click();
  await page.press('Change name');
  await page.enter({ Name: 'परीक्षण अधिकारी' });
  await page.press('Save');
  await page.sees('परीक्षण अधिकारी');
  expect(await officer.get('/me')).toMatchObject({
    name: 'परीक्षण अधिकारी',
    notifications: { alerts: 'none' },
  });

  const password = 'a newer password';
  await page.press('Change password');
  await page.enter({ 'Current password': 'wrong', 'New password': password });
  await page.press('Save');
  await page.front().getByRole('alert').first().waitFor();
  await page.shot('change-password');
  await page.expectAccessible();
  await page.enter({ 'Current password': PASSWORD });
  await page.press('Save');
  await page.sees('Password changed');
  const { mobile } = officer;
  await app.people.anyone.post('/auth/sign-in', { mobile, password });

  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await page.sees('बांदा');
  await page.shot('profile-hi');
});

test('sign-out ends the session and leaves nothing of the user behind', async () => {
  const citizen = await app.people.citizen();
  const page = await app.open(citizen, { path: '/profile' });
  await page.press('Sign out');
  await page.press('Sign out');
  await page.sees('I have an account');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(pathOf(page)()).toBe('/');
  await expect
    .poll(async () => (await citizen.try.get('/me')).status)
    .toBe(401);
});
