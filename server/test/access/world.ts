import { beforeAll } from 'vitest';
import { formOf, photo } from '../harness/forms';
import { BANDA, KANPUR, permitFrom } from '../harness/people';
import { useServer } from '../harness/server';
import { newTrade } from '../market/trade';

/** One of each record, owned in Banda, and someone of each standing towards it. */
export function useWorld() {
  const server = useServer({ testPayments: true });
  const world = { server, who: {}, ids: {} };

  beforeAll(async () => {
    const { people } = server;
    const {
      seller: lessee,
      buyer: citizen,
      carrier,
      offer,
      paid,
    } = await newTrade(server);
    const stockist = await people.stockist({ tonnes: 100 });
    const suspended = await people.lessee();
    await people.admin.post(`/users/${suspended.id}/suspend`, {
      reason: 'Inquiry',
    });
    const gate = await people.admin.post('/checkpoints', {
      name: 'Gate',
      district: 'Banda',
      location: BANDA,
    });
    Object.assign(world.who, {
      anyone: people.anyone,
      gate: server.as(gate.key),
      newcomer: await people.newcomer(),
      pending: await people.lessee({ pending: true }),
      suspended,
      citizen,
      otherCitizen: await people.citizen(),
      farmer: await people.farmer(),
      department: await people.department(),
      lessee,
      otherLessee: await people.lessee(),
      stockist,
      otherStockist: await people.stockist(),
      carrier,
      otherCarrier: await people.transporter(),
      officer: await people.officer(),
      otherOfficer: await people.officer('Agra'),
      directorate: await people.directorate(),
      admin: people.admin,
    });

    const permit = await lessee.post(
      '/permits',
      permitFrom(lessee, carrier.vehicle, { receiverId: stockist.id })
    );
    world.permitNumber = permit.number;
    const event = await world.who.gate.post('/checkpoint-events', {
      vehicleRegNo: 'MP19HA1234',
    });
    const { fileUrl } = await citizen.post(
      '/files',
      formOf({ file: await photo() })
    );
    const [order, job] = [await paid(), await paid()];
    await lessee.post(`/orders/${job.id}/accept`);
    await carrier.post(`/jobs/${job.id}/accept`);
    const change = await lessee.post(`/leases/${lessee.site.id}`, {
      annualCapTonnes: 9000,
    });
    Object.assign(world.ids, {
      user: (await people.citizen()).id,
      registration: (await people.department({ pending: true })).id,
      file: fileUrl.split('/').at(-1),
      lease: lessee.site.id,
      stockyard: stockist.site.id,
      siteRequest: change.change.id,
      vehicle: carrier.vehicle.id,
      permit: permit.id,
      checkpoint: (
        await people.admin.post('/checkpoints', {
          name: 'Spare',
          district: 'Banda',
          location: KANPUR,
        })
      ).id,
      event: event.id,
      alert: event.alerts[0].id,
      offer: offer.id,
      order: order.id,
      job: job.id,
      complaint: (
        await citizen.post('/complaints', {
          text: 'Digging at night',
          location: BANDA,
          photos: [fileUrl],
        })
      ).id,
      application: (await citizen.post('/applications', APPLICATION)).id,
    });
  });
  return world;
}

export const APPLICATION = {
  serviceType: 'lease_area_query',
  fields: { location: BANDA, question: 'Is this plot leased?' },
};
