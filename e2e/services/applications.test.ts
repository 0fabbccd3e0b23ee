import { expect, test } from 'vitest';
import { BANDA } from '../../server/test/harness/people';
import { useApp } from '../support/app';

const app = useApp();
const YEAR = new Date().getFullYear() + 1;

async function decide(officer, service, action, remarks) {
  const desk = await app.open(officer);
  await desk.tab('More');
  await desk.tap('Applications');
  await desk.tap(service);
  await desk.sees('Sent by');
  await desk.shot(`application-to-${action.toLowerCase()}`);
  await desk.press('Start review');
  await desk.press('Start review');
  await desk.sees('An officer is reviewing it');
  await desk.expectAccessible();
  await desk.press(action);
  if (action === 'Reject') {
    await desk.press(action);
    await desk.sees('This is required');
  }
  await desk.enter({ Remarks: remarks });
  await desk.press(action);
  await desk.sees(`: ${remarks}`);
}

test("a farmer's desilting draft survives a restart, and is approved", async () => {
  const page = await app.open(await app.people.farmer());
  await page.tab('Services');
  await page.sees('Lease-area query');
  await page.shot('services');
  await page.expectAccessible();
  await page.tap('Desilting permission');
  await page.enter({
    Village: 'Pailani',
    'Plot (gata) number': '112/3',
    'Estimated quantity': '६०',
    'First day': `1/3/${YEAR}`,
    'Last day': `10 Mar ${YEAR}`,
    Vehicles: 'UP90T41,'.repeat(11),
  });
  await page.reload();
  await page.sees('Your unsent draft is back');
  await page.press('Submit application');
  await page.sees('Give at most 10');
  await page.enter({ Vehicles: 'up90 t 41, tractor' });
  await page.press('Submit application');
  await page.sees('“tractor” is not a number plate');
  await page.shot('desilting-form');
  await page.expectAccessible();
  await page.enter({ Vehicles: 'up90 t 41, UP-90-T-42' });
  await page.press('Submit application');
  await page.sees('Sent to the officers of Banda');
  await page.sees('UP 90 T 0042');

  await decide(
    await app.people.officer(),
    'Desilting permission',
    'Approve',
    'By day only'
  );
  await page.reload();
  await page.sees('Approved: By day only');
  await page.shot('application-approved');
});

test("a transporter's query is rejected with remarks", async () => {
  const page = await app.open(await app.people.transporter(), {
    location: BANDA,
  });
  await page.tab('More');
  await page.tap('E-services');
  await page.tap('Lease-area query');
  await page.front().getByRole('button', { name: 'Place:' }).click();
  await page.press('Use my position');
  await page.press('Use this place');
  await page.enter({ Question: 'Is this ghat leased?' });
  await page.press('Submit application');
  await page.sees('Sent to the officers of Banda');

  await decide(
    await app.people.officer(),
    'Lease-area query',
    'Reject',
    'The point is in the town'
  );
  await page.reload();
  await page.sees('Rejected: The point is in the town');
});

test('an approved renewal extends the lease', async () => {
  const lessee = await app.people.lessee({
    lease: { validTo: `${YEAR}-06-30` },
  });
  const page = await app.open(lessee);
  await page.tap('E-services');
  await page.tap('Licence renewal');
  await page.choose('Lease or stockyard', lessee.site.leaseNo);
  await page.enter({ 'New end date': `30/06/${YEAR + 5}` });
  await page.press('Submit application');
  await page.sees('Sent for the directorate to decide');

  await decide(
    await app.people.directorate(),
    'Licence renewal',
    'Approve',
    'Five more years'
  );
  expect((await lessee.get('/leases')).items[0].validTo).toBe(
    `${YEAR + 5}-06-30`
  );

  const hindi = await app.open(lessee, {
    path: '/services/applications',
    language: 'hi',
  });
  await hindi.sees('लाइसेंस नवीनीकरण');
  await hindi.shot('applications-hi');
});
