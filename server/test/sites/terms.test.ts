import { expect, it } from 'vitest';
import { formOf } from '../harness/forms';
import { BANDA, permitFrom, squareAround } from '../harness/people';
import { useServer } from '../harness/server';

const server = useServer();

it('keeps the old terms in force until the change that was reviewed is approved', async () => {
  const { admin } = server.people;
  const lessee = await server.people.lessee({
    tonnes: 100,
    lease: { annualCapTonnes: 10 },
  });
  const { vehicle } = await server.people.transporter();
  const issue = async () =>
    (await lessee.try.post('/permits', permitFrom(lessee, vehicle))).body.code;
  const ask = async annualCapTonnes =>
    (await lessee.post(`/leases/${lessee.site.id}`, { annualCapTonnes }))
      .change;

  const replaced = await ask(15);
  const refused = await ask(9000);
  expect(
    (await admin.try.post(`/site-requests/${replaced.id}/approve`)).status
  ).toBe(404);
  await admin.post(`/site-requests/${refused.id}/reject`, {
    reason: 'No clearance',
  });
  expect(await lessee.get(`/leases/${lessee.site.id}`)).toMatchObject({
    annualCapTonnes: 10,
    change: { state: 'rejected', reason: 'No clearance' },
  });

  const { id } = await ask(20);
  expect(await issue()).toBe('exceeds_cap');
  expect((await admin.get('/site-requests')).items).toMatchObject([
    { id, isNew: false },
  ]);
  await admin.post(`/site-requests/${id}/approve`);
  expect(await issue()).toBeUndefined();
});

it('lets no permit come from a site added later until it is approved', async () => {
  const stockist = await server.people.stockist({ tonnes: 100 });
  const { vehicle } = await server.people.transporter();
  const yard = {
    licenceNo: 'BAN/2027/7',
    location: BANDA,
    validTo: '2099-01-01',
  };
  const { id: sourceId, usable } = await stockist.post('/stockyards', yard);
  expect(usable).toBe(false);
  await expect(
    stockist.post('/permits', permitFrom(stockist, vehicle, { sourceId }))
  ).rejects.toThrow('source_not_usable');
  await expect(
    stockist.post('/stockyards', { ...yard, licenceNo: 'ban - 2027 - 7' })
  ).rejects.toThrow('site_number_taken');
  await expect(
    stockist.post('/stockyards', {
      ...yard,
      location: { lat: 80.3, lng: 25.4 },
    })
  ).rejects.toThrow('coordinates_swapped');
});

it('measures a boundary whatever area is stated, and refuses pillars that were cut short', async () => {
  const lessee = await server.people.lessee({ lease: { areaHa: 2 } });
  expect(lessee.site).toMatchObject({
    areaHa: 2,
    measuredHa: expect.closeTo(111.4, 1),
  });
  const file = `25.47 80.33\n25.47 80.34\n25.48 80.34${' '.repeat(1_100_000)}\n25.48 80.33`;
  expect(
    (await lessee.try.post('/leases/boundary', formOf({ file }))).status
  ).toBe(413);
});

it('shows the approving officer how much of another lease is overlapped', async () => {
  const at = lng => ({ lease: { boundary: squareAround({ lat: 27, lng }) } });
  const neighbour = await server.people.lessee(at(80));
  await server.people.lessee(at(80.015));
  const applicant = await server.people.lessee({
    pending: true,
    ...at(80.005),
  });
  const { items } = await server.people.admin.get(
    `/leases/${applicant.site.id}/overlaps`
  );
  expect(items).toMatchObject([
    {
      leaseId: neighbour.site.id,
      overlapHa: expect.closeTo(applicant.site.areaHa / 2, 1),
    },
  ]);
});
