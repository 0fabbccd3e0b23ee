import { expect, test } from 'vitest';
import { formOf, photo } from '../harness/forms';
import { BANDA, KANPUR, permitFrom, squareAround } from '../harness/people';
import { useServer } from '../harness/server';

const server = useServer();

const lease = overrides => ({
  mineral: 'sand',
  boundary: squareAround(BANDA),
  validTo: '2099-12-31',
  annualCapTonnes: 100,
  ...overrides,
});

test('a blank optional field is left out at any depth', async () => {
  const lessee = await server.people.lessee({
    lease: { areaHa: null, district: '' },
    documents: [{ kind: 'lease', number: 'D-1', fileUrl: null }],
  });
  expect(lessee.site.district).toBe('Banda');
});

test('a lease number is taken however it is spaced', async () => {
  const lessee = await server.people.lessee({ lease: { leaseNo: 'BN-1/23' } });
  const add = async leaseNo =>
    (await lessee.try.post('/leases', lease({ leaseNo }))).body.code;
  expect(await add('bn1-23')).toBe('site_number_taken');
  expect(await add('B.N. १/२३')).toBe('site_number_taken');
  expect(await add('BN-12/3')).toBeUndefined();
});

test("a lease's deed is open to the officers who see the lease", async () => {
  const { people } = server;
  const lessee = await people.lessee();
  const { fileUrl } = await lessee.post(
    '/files',
    formOf({ file: await photo() })
  );
  const { id } = await lessee.post(
    '/leases',
    lease({ leaseNo: 'J-1', district: 'Jhansi', fileUrl })
  );
  for (const [district, status] of [
    ['Banda', 200],
    ['Jhansi', 200],
    ['Agra', 404],
  ]) {
    const officer = await people.officer(district);
    for (const path of [`/leases/${id}`, fileUrl.replace('/api', '')])
      expect((await officer.try.get(path)).status).toBe(status);
  }
});

test('a blocked plate stays blocked when it is registered again', async () => {
  const { admin, transporter } = server.people;
  const refuse = who => admin.post(`/users/${who.id}/reject`, { reason: 'RC' });
  const first = await transporter({ pending: true });
  const vehicle = { regNo: first.vehicle.regNo, capacityTonnes: 25 };
  await admin.post(`/vehicles/${first.vehicle.id}/block`, { reason: 'Stolen' });
  await refuse(first);
  await first.post('/me/role-registration', {
    role: 'transporter',
    name: 'Second try',
    district: 'Banda',
    vehicle,
  });
  expect((await first.get('/vehicles')).items).toMatchObject([
    { blockReason: 'Stolen' },
  ]);
  await refuse(first);
  expect((await transporter({ vehicle })).vehicle.blockReason).toBe('Stolen');
});

test('part of a plate is found without its zeros', async () => {
  const { people } = server;
  await people.transporter({ vehicle: { regNo: 'DL1LAB41' } });
  const lessee = await people.lessee();
  for (const q of ['ab 41', 'DL1L', 'AB00']) {
    expect((await lessee.get('/vehicles/search', { q })).items).toMatchObject([
      { regNo: 'DL01LAB0041' },
    ]);
  }
});

test("a department's stock can be adjusted, but not opened", async () => {
  const { people } = server;
  const lessee = await people.lessee({ tonnes: 30 });
  const department = await people.department();
  const { vehicle } = await people.transporter();
  const { id } = await lessee.post(
    '/permits',
    permitFrom(lessee, vehicle, { receiverId: department.id })
  );
  await department.post(`/permits/${id}/deliver`);
  const entry = { kind: 'adjustment', mineral: 'sand', reason: 'Counted' };
  await department.post('/stock-entries', { ...entry, qtyTonnes: -5 });
  expect(
    await people.admin.post('/stock-entries', {
      ...entry,
      qtyTonnes: 1,
      ownerId: department.id,
    })
  ).toMatchObject({ balanceTonnes: 16 });
  const opening = { kind: 'opening', mineral: 'soil', qtyTonnes: 1 };
  expect((await department.try.post('/stock-entries', opening)).body.code).toBe(
    'owner_holds_no_stock'
  );
});

test.each(['destPoint', 'loadingPoint'])(
  'a permit whose %s has latitude and longitude swapped is refused',
  async field => {
    const lessee = await server.people.lessee({ tonnes: 30 });
    const { vehicle } = await server.people.transporter();
    const swapped = { [field]: { lat: KANPUR.lng, lng: KANPUR.lat } };
    const { body } = await lessee.try.post(
      '/permits',
      permitFrom(lessee, vehicle, swapped)
    );
    expect(body).toMatchObject({ code: 'coordinates_swapped', field });
  }
);

test('the audit trail takes no note from a route that asks for none', async () => {
  const { admin, citizen } = server.people;
  const user = await citizen();
  await user.post('/auth/sign-out', { reason: 'x'.repeat(5000) });
  expect((await admin.get('/audit')).items[0].note).toBeNull();
});
