import { expect, test } from 'vitest';
import { PASSWORD } from '../../server/test/harness/people';
import { useApp } from '../support/app';

const app = useApp();
const OFFLINE = 'You are offline – try again when connected';

async function signIn(page, mobile, password = PASSWORD) {
  await page.enter({ 'Mobile number': mobile, Password: password });
  await page.press('Sign in');
}

test('a wrong password shows the refusal, and the right one opens the link that was asked for', async () => {
  const { mobile } = await app.people.citizen();
  const wrong = { mobile, password: 'not the one' };
  const { body } = await app.people.anyone.try.post('/auth/sign-in', wrong);
  const page = await app.open(undefined, { path: '/profile' });
  await page.sees('Mining Permits');
  await page.shot('sign-in');
  await page.expectAccessible();

  await signIn(page, '12345');
  await page.sees('Enter a 10-digit mobile number');
  await signIn(page, mobile, wrong.password);
  await page.sees(body.message);
  await page.shot('sign-in-refused');
  await signIn(page, `+91 ${mobile}`);
  await page.sees('Change password');
  await page.reload();
  await page.sees('Change password');
});

test('signing in offline fails at once, and works once connected', async () => {
  const { mobile } = await app.people.citizen();
  const page = await app.open();
  await page.sees('Mining Permits');
  await page.setOffline();
  await signIn(page, mobile);
  await page.sees(OFFLINE);
  await page.sees('No connection');
  await page.setOffline(false);
  await page.seesNo('No connection');
  await page.press('Sign in');
  await page.sees('Nothing needs your attention');
});

test('a new account is asked for its role', async () => {
  const page = await app.open();
  await page.getByRole('tab', { name: 'I am new' }).click();
  await page.enter({ 'Mobile number': '९८७६५ ४३२१०', Password: 'short' });
  await page.press('Create account');
  await page.sees('Use at least 8 characters');
  await page.enter({ Password: PASSWORD });
  await page.press('Create account');
  await page.sees('Role registration');
  await page.sees('9876543210');
});

test('the language chosen at Sign-in words refusals too, and is remembered', async () => {
  const wrong = { mobile: '9876500000', password: 'not the one' };
  const { body } = await app.people.anyone.try.post('/auth/sign-in', wrong, {
    'accept-language': 'hi',
  });
  const page = await app.open();
  await page.press('हिन्दी');
  await page.enter({ 'मोबाइल नंबर': wrong.mobile, पासवर्ड: wrong.password });
  await page.press('साइन इन करें');
  await page.sees(body.message);
  await page.shot('sign-in-hi');
  await page.reload();
  await page.sees('खनन परमिट');
  expect(await page.getAttribute('html', 'lang')).toBe('hi');
});

test('a forgotten password is reset with an officer’s code', async () => {
  const citizen = await app.people.citizen();
  const { code } = await app.people.admin.post(
    `/users/${citizen.id}/reset-code`
  );
  const page = await app.open();
  await page.press('Forgot password?');
  await page.enter({
    'Reset code': code,
    'Mobile number': citizen.mobile,
    'New password': 'a newer password',
  });
  await page.shot('reset-password');
  await page.expectAccessible();
  await page.press('Save and sign in');
  await page.sees(citizen.user.name);
});

test('a pending lessee is told of a refusal, and let in by approval with no reload', async () => {
  const { admin } = app.people;
  const [refused, approved] = [
    await app.people.lessee({ pending: true }),
    await app.people.lessee({ pending: true }),
  ];
  const first = await app.open(refused);
  await first.sees('Awaiting approval');
  await first.shot('awaiting-approval');
  await first.expectAccessible();
  await admin.post(`/users/${refused.id}/reject`, {
    reason: 'Deed unreadable',
  });
  await first.sees('Deed unreadable');
  await first.shot('registration-refused');
  await first.press('Correct and send again');
  await first.getByRole('button', { name: 'Back' }).waitFor();

  const second = await app.open(approved);
  await second.sees('Awaiting approval');
  await admin.post(`/users/${approved.id}/approve`);
  await second.getByRole('tab', { name: 'Home' }).waitFor();
});

test('a suspended user sees only why, and can sign out', async () => {
  const lessee = await app.people.lessee();
  await app.people.admin.post(`/users/${lessee.id}/suspend`, {
    reason: 'Forged passes',
  });
  const page = await app.open(lessee, { path: '/home' });
  await page.sees('Forged passes');
  expect(await page.getByRole('tab').count()).toBe(0);
  await page.shot('suspended');
  await page.press('Sign out');
  await page.press('Sign out');
  await page.sees('I have an account');
});

test('a session that the server has ended returns to Sign-in', async () => {
  const citizen = await app.people.citizen();
  const page = await app.open(citizen);
  await page.sees(citizen.user.name);
  await citizen.post('/auth/sign-out');
  await page.reload();
  await page.sees('I have an account');
});
