import { expect, it } from 'vitest';
import { formOf, photo } from '../harness/forms';
import { useServer } from '../harness/server';

const server = useServer();
const codeOf = async answer => (await answer).body.code;
const reason = { reason: 'The RC is unreadable' };

it('lets a refused registration be sent again, and approves all that is in it', async () => {
  const { admin } = server.people;
  const who = await server.people.newcomer();
  const { fileUrl } = await who.post('/files', formOf({ file: await photo() }));
  const register = more =>
    who.try.post('/me/role-registration', {
      role: 'transporter',
      name: 'Carrier',
      district: 'BANDA',
      ...more,
    });
  expect((await register({ role: 'directorate_admin' })).status).toBe(400);
  expect((await register()).body.field).toBe('vehicle');
  expect(
    (await register({ vehicle: { regNo: 'UP32AB41', capacityTonnes: 20 } }))
      .body
  ).toMatchObject({ status: 'pending', district: 'Banda' });
  const corrected = {
    vehicle: { regNo: 'UP32AB42', capacityTonnes: 20, fileUrl },
  };
  expect(await codeOf(register(corrected))).toBe('already_registered');

  await admin.post(`/users/${who.id}/reject`, reason);
  expect(await who.get('/me')).toMatchObject({
    status: 'pending',
    statusReason: reason.reason,
  });
  expect((await admin.get('/users', { awaiting: true })).items).toEqual([]);
  await register(corrected);
  expect((await admin.get('/home')).counts.registrations).toBe(1);
  await admin.post(`/users/${who.id}/approve`);
  expect(await admin.get(`/users/${who.id}`)).toMatchObject({
    status: 'active',
    documents: [
      { kind: 'vehicle_rc', number: 'UP32AB0042', fileUrl, verified: true },
    ],
    vehicles: [{ regNo: 'UP32AB0042', checked: true }],
  });
});

it('suspends from the next request, and reinstates without checking later vehicles', async () => {
  const { admin } = server.people;
  const carrier = await server.people.transporter();
  const later = await carrier.addTruck();
  await admin.post(`/users/${carrier.id}/suspend`, reason);
  expect(await codeOf(carrier.try.get('/vehicles'))).toBe('suspended');
  expect((await carrier.get('/me')).statusReason).toBe(reason.reason);
  await admin.post(`/users/${carrier.id}/approve`);
  expect((await carrier.get(`/vehicles/${later.id}`)).checked).toBe(false);

  const trail = await admin.get('/audit', {
    officersOnly: true,
    subjectId: carrier.id,
  });
  expect(trail.items.map(({ action, note }) => [action, note])).toEqual([
    ['user_approved', null],
    ['user_suspended', reason.reason],
    ['user_approved', null],
  ]);
  expect(trail.items[0]).toMatchObject({
    actorName: 'Test admin',
    subject: carrier.user.name,
  });
});

it('keeps one plate to one owner, until an officer moves it', async () => {
  const { people } = server;
  const [squatter, owner, officer] = [
    await people.transporter(),
    await people.transporter(),
    await people.officer(),
  ];
  const truck = await squatter.addTruck({ regNo: 'DL1LAB123' });
  await expect(owner.addTruck({ regNo: 'dl-01 lab 0123' })).rejects.toThrow(
    'plate_taken'
  );
  await expect(owner.addTruck({ regNo: 'lorry' })).rejects.toThrow('bad_plate');
  const move = () =>
    officer.post(`/vehicles/${truck.id}/move`, {
      transporterId: owner.id,
      reason: 'Showed the RC',
    });
  await move();
  expect((await squatter.try.get(`/vehicles/${truck.id}`)).status).toBe(404);

  await officer.post(`/vehicles/${truck.id}/check`);
  await expect(move()).rejects.toThrow('already_the_owner');
  expect(
    (await owner.post(`/vehicles/${truck.id}`, { capacityTonnes: 25 })).checked
  ).toBe(true);
  expect(
    (await owner.post(`/vehicles/${truck.id}`, { capacityTonnes: 40 })).checked
  ).toBe(false);
  const lessee = await people.lessee();
  expect((await lessee.get('/vehicles/search', { q: 'lab-01' })).items).toEqual(
    [
      {
        id: truck.id,
        regNo: 'DL01LAB0123',
        class: 'truck',
        capacityTonnes: 40,
        blocked: false,
        hasLivePermit: false,
      },
    ]
  );
});

it('types an upload by its content, and lets only its uploader attach it', async () => {
  const [citizen, other] = [
    await server.people.citizen(),
    await server.people.transporter(),
  ];
  const upload = file => citizen.try.post('/files', formOf({ file }));
  expect(await codeOf(upload(Buffer.from('<script>alert(1)</script>')))).toBe(
    'file_type'
  );
  expect(
    await codeOf(
      upload(
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
        )
      )
    )
  ).toBe('file_type');
  expect(await codeOf(upload(await photo('png', 8000, 7000)))).toBe(
    'photo_too_large'
  );
  expect((await upload(Buffer.alloc(10 * 1024 * 1024 + 1))).body.message).toBe(
    'Too large: the limit is 10 MB'
  );

  const { fileUrl } = (await upload(Buffer.from('%PDF-1.4 <html>'))).body;
  const { headers } = await citizen.try.get(fileUrl.replace('/api', ''));
  expect(headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  });
  await expect(other.addTruck({ fileUrl })).rejects.toThrow('file_not_yours');
});

it('never loses its last admin, even when two remove each other', async () => {
  const { admin: first } = server.people;
  const demote = (who, user) =>
    who.try.post(`/users/${user.id}/role`, { role: 'directorate_officer' });
  expect(await codeOf(demote(first, first))).toBe('last_admin');
  const second = await server.people.citizen();
  await first.post(`/users/${second.id}/role`, { role: 'directorate_admin' });
  await Promise.all([demote(first, second), demote(second, first)]);
  expect(
    (await first.get('/users', { role: 'directorate_admin' })).items
  ).toHaveLength(1);
});
