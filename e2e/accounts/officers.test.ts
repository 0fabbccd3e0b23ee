import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { act, look } from './moves';

const app = useApp();

test('an admin suspends, reinstates and promotes a user, and the trail shows it', async () => {
  const user = await app.people.lessee({ name: 'Yamuna Sand Works' });
  const page = await app.open(app.people.admin, { path: '/more' });
  await page.tap('Users');
  await page.sees('Yamuna Sand Works');
  await look(page, 'users');
  await page.enter({ 'Name or mobile number': 'yamuna' });
  await page.seesNo('Test admin');
  await page.tap('Yamuna Sand Works');
  await page.tap('Adjust stock');
  await page.sees('Mineral');
  await page.press('Back');
  await act(page, 'Suspend', 'Royalty unpaid');
  await page.sees('Royalty unpaid');
  await look(page, 'user');
  expect((await user.get('/me')).status).toBe('suspended');
  await act(page, 'Reinstate');
  await page.tap('Grant a role');
  await page.choose('Role', 'District officer');
  await page.press('Save');
  await page.sees('Acts by this officer');
  expect(await user.get('/me')).toMatchObject({
    status: 'active',
    role: 'district_officer',
  });

  await page.tap('Audit trail');
  await page.sees('Suspended a user');
  await page.sees('By Test admin');
  await page.sees('District officer · Banda');
  await look(page, 'audit');
});

test("a district officer's reset code lets a farmer back in", async () => {
  const { id, mobile } = await app.people.farmer();
  const page = await app.open(await app.people.officer(), {
    path: `/more/users/${id}`,
  });
  await act(page, 'Issue reset code');
  const code = await page.getByTestId('reset-code').innerText();
  await look(page, 'reset-code');
  await page.press('Done');
  await page.seesNo('Suspend');

  const farmer = await app.open();
  await farmer.press('Forgot password?');
  await farmer.sees('Ask for a one-time code');
  await farmer.enter({
    'Mobile number': mobile,
    'Reset code': code,
    'New password': 'a new password',
  });
  await farmer.press('Save and sign in');
  await farmer.sees('Nothing needs your attention');
});

test('an officer checks, blocks, unblocks and moves a vehicle', async () => {
  const holder = await app.people.transporter({ name: 'Present Carriers' });
  const owner = await app.people.transporter({ name: 'True Carriers' });
  const { id } = await holder.addTruck({ regNo: 'UP95T7788' });
  const page = await app.open(await app.people.officer(), {
    path: '/more/vehicles',
  });
  await page.enter({ 'Any part of the plate': 't 77' });
  await page.tap('UP 95 T 7788');
  await page.sees('No photo of the RC');
  await look(page, 'vehicle');
  await act(page, 'Mark RC checked');
  await page.sees('RC checked');
  await act(page, 'Block', 'Plate does not match the chassis');
  expect(await holder.get(`/vehicles/${id}`)).toMatchObject({
    checked: true,
    blocked: true,
  });
  await act(page, 'Unblock', 'Owner came forward');
  await page.tap('Move to its true owner');
  await page.sees('True Carriers');
  await page.seesNo('Present Carriers');
  await page.tap('True Carriers');
  await page.getByRole('dialog').waitFor();
  await page.enter({ Reason: 'The RC is in this name' });
  await page.press('Move to True Carriers');
  await page.sees('Truck · True Carriers');
  expect((await owner.get(`/vehicles/${id}`)).blocked).toBe(false);
});

test('an officer is shown a capacity that its owner raised during the RC check', async () => {
  const owner = await app.people.transporter();
  const path = `/vehicles/${(await owner.addTruck()).id}`;
  const page = await app.open(await app.people.officer(), {
    path: `/more${path}`,
  });
  await page.tap('Mark RC checked');
  await page.getByRole('dialog').waitFor();
  await owner.post(path, { capacityTonnes: 41 });
  await page.press('Mark RC checked');
  await page.sees('The details have changed');
  await page.sees('41 t');
  await look(page, 'vehicle-changed');
  expect((await owner.get(path)).checked).toBe(false);
});

test('registration and its review read in Hindi', async () => {
  const page = await app.open(await app.people.newcomer(), { language: 'hi' });
  await page.choose('मेरी भूमिका', 'पट्टाधारक');
  await page.front().getByText('स्तंभ लिखें').scrollIntoViewIfNeeded();
  await look(page, 'registration-hi');
  const { id } = await app.people.lessee({ pending: true });
  const officer = await app.open(app.people.admin, {
    language: 'hi',
    path: `/more/users/${id}`,
  });
  await officer.sees('पट्टा विलेख');
  await look(officer, 'review-registration-hi');
});
