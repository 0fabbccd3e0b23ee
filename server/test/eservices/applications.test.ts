import { beforeAll, expect, test } from 'vitest';
import { BANDA } from '../harness/people';
import { useServer } from '../harness/server';
import { canOpen, uploadPhoto } from './photo';

const server = useServer({ startAt: '2027-03-01T10:00:00+05:30' });
let farmer, officer, outsider, directorate;
beforeAll(async () => {
  const { people } = server;
  farmer = await people.farmer();
  officer = await people.officer();
  outsider = await people.officer('Hamirpur');
  directorate = await people.directorate();
});

const desilting = (change = {}) => ({
  serviceType: 'desilting',
  fields: {
    village: 'Pailani',
    plotNo: '112/3',
    qtyTonnes: 60,
    fromDay: '2027-03-01',
    toDay: '2027-03-10',
    vehicles: ['up-90 t 41', 'UP90T0041'],
    ...change,
  },
});
const renewal = (siteId, validTo = '2030-12-31') => ({
  serviceType: 'licence_renewal',
  fields: { siteId, validTo },
});
const refusal = async (who, path, body?) =>
  (await who.try.post(path, body)).body.code;

test("an approved desilting permission explains its vehicles' alerts", async () => {
  const gate = await officer.post('/checkpoints', {
    name: 'Ken bridge',
    district: 'Banda',
    location: BANDA,
  });
  const hintsNow = async () => {
    server.clock.advance(3_600_000);
    const { alerts } = await server.as(gate.key).post('/checkpoint-events', {
      vehicleRegNo: 'UP90T0041',
      weightTonnes: 4,
    });
    return (await officer.get(`/alerts/${alerts[0].id}`)).hints.map(
      ({ kind }) => kind
    );
  };
  const photo = await uploadPhoto(farmer);
  const { id, fields, state } = await farmer.post('/applications', {
    ...desilting(),
    attachments: [photo],
  });
  expect([state, fields.vehicles]).toEqual(['submitted', ['UP90T0041']]);
  expect([
    await canOpen(officer, photo),
    await canOpen(outsider, photo),
  ]).toEqual([true, false]);
  expect((await officer.get('/home')).counts.openApplications).toBe(1);
  expect((await outsider.get('/applications')).items).toEqual([]);
  expect(await refusal(outsider, `/applications/${id}/approve`)).toBe(
    'not_found'
  );
  expect(await refusal(farmer, `/applications/${id}/approve`)).toBe(
    'forbidden'
  );
  expect(await hintsNow()).toEqual([]);

  await officer.post(`/applications/${id}/review`);
  await officer.post(`/applications/${id}/approve`, { remarks: 'By day only' });
  expect(await hintsNow()).toEqual(['desilting']);
  const seen = await farmer.get(`/applications/${id}`);
  expect(seen).toMatchObject({ state: 'approved', remarks: 'By day only' });
  expect(seen.timeline.map(({ kind }) => kind)).toEqual([
    'sent',
    'under_review',
    'approved',
  ]);
  expect((await farmer.get('/home')).counts.openApplications).toBe(0);
});

test.each([
  [{ village: '' }, 'field_required', 'village'],
  [{ qtyTonnes: '60' }, 'field_wrong_type', 'qtyTonnes'],
  [{ fromDay: '2027-02-30' }, 'field_invalid', 'fromDay'],
  [{ fromDay: '2027-02-28' }, 'day_in_past', 'fromDay'],
  [{ fromDay: '2027-03-11' }, 'period_backwards', 'toDay'],
  [{ toDay: '2027-05-30' }, 'period_too_long', 'toDay'],
  [{ vehicles: [] }, 'field_too_few', 'vehicles'],
  [{ vehicles: ['tractor'] }, 'not_a_plate', 'vehicles'],
])('desilting with %j is refused', async (change, code, field) => {
  const { status, body } = await farmer.try.post(
    '/applications',
    desilting(change)
  );
  expect([status, body.code, body.field]).toEqual([400, code, field]);
});

test('a rejection needs remarks, and is final', async () => {
  const { id } = await farmer.post(
    '/applications',
    desilting({ toDay: '2027-05-29' })
  );
  expect(await refusal(officer, `/applications/${id}/reject`)).toBe(
    'remarks_needed'
  );
  const { state } = await officer.post(`/applications/${id}/reject`, {
    remarks: 'Not your plot',
  });
  expect(state).toBe('rejected');
  expect(await refusal(directorate, `/applications/${id}/approve`)).toBe(
    'application_decided'
  );
});

test.each([
  ['lessee', 'lease', '/leases'],
  ['stockist', 'stockyard', '/stockyards'],
])("only the directorate extends a %s's licence", async (role, kind, list) => {
  const owner = await server.people[role]({
    [kind]: { validTo: '2027-06-30' },
  });
  const rival = await server.people[role]();
  const siteId = owner.site.id;
  expect(await refusal(farmer, '/applications', renewal(siteId))).toBe(
    'service_not_offered'
  );
  expect(await refusal(rival, '/applications', renewal(siteId))).toBe(
    'nothing_to_renew'
  );
  expect(
    await refusal(owner, '/applications', renewal(siteId, '2027-06-30'))
  ).toBe('renewal_not_later');

  const twice = await Promise.all(
    [1, 2].map(() => owner.try.post('/applications', renewal(siteId)))
  );
  expect(twice.map(({ status }) => status).sort()).toEqual([200, 409]);
  const path = `/applications/${twice.find(({ body }) => body.id).body.id}`;
  expect((await officer.get(path)).actions).toEqual(['review']);
  expect(await refusal(officer, `${path}/approve`)).toBe(
    'renewal_for_directorate'
  );
  expect((await owner.get(list)).items[0].validTo).toBe('2027-06-30');
  await directorate.post(`${path}/approve`);
  expect((await owner.get(list)).items[0].validTo).toBe('2030-12-31');
});

test('a query is approved with its answer, and never by whoever asked', async () => {
  const asker = await server.people.citizen();
  const { id, fields } = await asker.post('/applications', {
    serviceType: 'lease_area_query',
    fields: { location: BANDA, question: ' Is this leased? ', stray: 1 },
  });
  expect(fields).toEqual({ location: BANDA, question: 'Is this leased?' });
  await server.people.admin.post(`/users/${asker.id}/role`, {
    role: 'district_officer',
    district: 'Banda',
  });
  const path = `/applications/${id}/approve`;
  expect(await refusal(asker, path, { remarks: 'Yes' })).toBe('own_filing');
  expect(await refusal(officer, path)).toBe('remarks_needed');
  expect((await officer.post(path, { remarks: 'It is not' })).state).toBe(
    'approved'
  );
});
