import { expect, test } from 'vitest';
import { BANDA, squareAround } from '../../server/test/harness/people';
import { pickTown } from '../market/moves';
import { useApp } from '../support/app';
import { act, look } from './moves';

const app = useApp();

async function register(role, name) {
  const person = await app.people.newcomer();
  const page = await app.open(person);
  await page.choose('I am a', role);
  await page.choose('District', 'Banda');
  await page.enter({ Name: name });
  return { person, page };
}

test('a citizen is in at once', async () => {
  const { page } = await register('Citizen', 'A citizen');
  await page.press('Register');
  await page.sees('Nothing needs your attention');
});

test('a refused stockist corrects only the fault, and sends it again', async () => {
  const { person, page } = await register('Stockist', 'Atarra Yard');
  await page.enter({ 'Licence number': 'S/7', 'Valid until': '1.1.2099' });
  await pickTown(page, 'Location', 'Atarra');
  await page.press('Register');
  await page.sees('Awaiting approval');

  const officer = await app.open(app.people.admin, {
    path: `/more/users/${person.id}`,
  });
  await act(officer, 'Refuse', 'The licence number is incomplete');
  await page.sees('The licence number is incomplete');
  await page.press('Correct and send again');
  await page.sees('Your account’s mobile number');
  await page.enter({ 'Licence number': 'S/7/2026' });
  await page.press('Register');
  await page.sees('Awaiting approval');
  expect((await person.get('/stockyards')).items).toMatchObject([
    { licenceNo: 'S/7/2026', validTo: '2099-01-01', status: 'pending' },
  ]);
});

test('a lease redrawn by its pillars waits for an officer, who sees the overlap', async () => {
  await app.people.lessee({
    name: 'Neighbour Minerals',
    lease: {
      leaseNo: 'BAN/2',
      boundary: squareAround({ ...BANDA, lng: 80.35 }),
    },
  });
  const lessee = await app.people.lessee({
    lease: { leaseNo: 'BAN/1', annualCapTonnes: 50_000 },
  });
  const page = await app.open(lessee);
  await page.tap('My leases');
  await page.sees('BAN/1');
  await look(page, 'leases');
  await page.tap('BAN/1');
  await page.press('Ask for a change');
  await page.press('Type pillars');
  const pillars = [
    'A 25.471 80.334',
    'B 25.471 80.347',
    `C 25°28'51.6"N 80°20'49.2"E`,
    'D 25.481 80.334',
  ];
  await page.enter({
    'Pillar coordinates': [0, 2, 1, 3].map(at => pillars[at]).join('\n'),
  });
  await page.press('Show on map');
  await page.sees(/crosses itself/);
  await look(page, 'pillars');
  await page.enter({ 'Pillar coordinates': pillars.join('\n') });
  await page.press('Show on map');
  await page.sees(/Encloses 144\.\d+ ha/);
  await page.enter({ 'Annual cap': 60_000 });
  await page.press('Send for approval');
  await page.sees('Now: 50,000 t');
  await look(page, 'lease');

  const officer = await app.open(await app.people.directorate(), {
    path: '/more',
  });
  await officer.tap('Site requests');
  await officer.tap('BAN/1');
  await officer.sees(/Shares 22\.\d+ ha with BAN\/2 · Neighbour Minerals/);
  await officer
    .front()
    .getByText(/Shares/)
    .scrollIntoViewIfNeeded();
  await look(officer, 'review-lease');
  await act(officer, 'Approve');
  expect(await lessee.get(`/leases/${lessee.site.id}`)).toMatchObject({
    annualCapTonnes: 60_000,
    change: null,
  });
});

test('a transporter adds a vehicle, is stopped at a taken plate, and edits one', async () => {
  await app.people.transporter({ vehicle: { regNo: 'UP32AB0041' } });
  const transporter = await app.people.transporter();
  const page = await app.open(transporter);
  await page.tap('My vehicles');
  await page.press('Add');
  await page.enter({ 'Registration number': 'up-32 ab 41', Capacity: '१८.५' });
  await page.press('Save');
  await page.sees(/already registered/);
  await look(page, 'vehicle-form');
  await page.enter({ 'Registration number': 'up-32 ab 42' });
  await page.press('Save');
  await page.sees('UP 32 AB 0042');
  await look(page, 'vehicles');
  await page.tap('UP 32 AB 0042');
  await page.press('Edit vehicle');
  await page.enter({ 'Unladen weight': 9 });
  await page.press('Save');
  await page.sees(/^9 t$/);
  expect((await transporter.get('/vehicles')).items[0]).toMatchObject({
    capacityTonnes: 18.5,
    tareTonnes: 9,
    checked: false,
  });
});
