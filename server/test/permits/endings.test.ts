import { HOUR_MS } from '@mining-permits/contract/time';
import { expect, it } from 'vitest';
import { permitFrom } from '../harness/people';
import { useServer } from '../harness/server';
import { useCast } from './cast';

const server = useServer();
const cast = useCast(server);
const act = async (who, permit, action, body?) =>
  (await who.try.post(`/permits/${permit.id}/${action}`, body)).body;
const kinds = permit => permit.timeline.map(step => step.kind);

it('cancels an unscanned permit once, restoring the stock and the cap', async () => {
  const { lessee, carrier } = cast;
  const capUsed = async () =>
    (await lessee.get('/leases')).items[0].capUsedTonnes;
  const before = [await cast.stockOf(lessee), await capUsed()];
  const permit = await cast.issue();
  expect((await act(carrier, permit, 'cancel')).code).toBe(
    'only_issuer_cancels'
  );
  expect(await act(lessee, permit, 'cancel')).toMatchObject({
    state: 'cancelled',
    actions: [],
  });
  expect((await act(lessee, permit, 'cancel')).code).toBe('permit_cancelled');
  expect([await cast.stockOf(lessee), await capUsed()]).toEqual(before);
});

it("leaves a scanned permit to an officer of the source's district to void", async () => {
  const { lessee, officer } = cast;
  const before = await cast.stockOf(lessee);
  const permit = await cast.issue();
  await officer.get('/permits/verify', { qr: permit.qrPayload });
  expect((await act(lessee, permit, 'cancel')).code).toBe('permit_scanned');

  const reason = { reason: 'Axle broke' };
  const stranger = await server.people.officer('Agra');
  expect((await act(stranger, permit, 'void', reason)).code).toBe(
    'only_source_officer_voids'
  );
  const voided = await act(officer, permit, 'void', reason);
  expect(kinds(voided)).toEqual(['issued', 'checked', 'voided']);
  expect(await cast.stockOf(lessee)).toBe(before);
});

it('lets only the receiver confirm, once, and for no more than was sent', async () => {
  const { lessee, stockist } = cast;
  const permit = await cast.issue({ receiverId: stockist.id });
  expect(
    (await stockist.get('/permits', { only: 'incoming' })).items
  ).toHaveLength(1);
  expect((await act(lessee, permit, 'deliver')).code).toBe(
    'only_receiver_confirms'
  );
  expect(
    (await act(stockist, permit, 'deliver', { qtyTonnes: 20.001 })).code
  ).toBe('exceeds_permit');
  expect(
    await act(stockist, permit, 'deliver', { qtyTonnes: 18.5 })
  ).toMatchObject({ state: 'delivered', deliveredTonnes: 18.5 });
  expect((await act(stockist, permit, 'deliver')).code).toBe(
    'permit_delivered'
  );
  expect(await cast.stockOf(stockist)).toBe(18.5);
  expect((await stockist.get('/home')).counts.incomingPermits).toBe(0);
});

it('frees the truck on unloading, and waits for a named receiver', async () => {
  const { lessee, stockist, carrier } = cast;
  expect((await act(lessee, await cast.issue(), 'unload')).state).toBe(
    'delivered'
  );

  const permit = await cast.issue({ receiverId: stockist.id });
  expect((await act(lessee, permit, 'unload')).code).toBe(
    'only_carrier_unloads'
  );
  expect(await act(carrier, permit, 'unload')).toMatchObject({
    state: 'in_transit',
    live: false,
  });
  expect((await act(lessee, permit, 'cancel')).code).toBe('permit_unloaded');
  await lessee.post('/permits', permitFrom(lessee, { id: permit.vehicleId }));
  expect((await act(stockist, permit, 'deliver')).state).toBe('delivered');
});

it('reads as expired from the instant that validity ends, and restores nothing', async () => {
  const { lessee, stockist, carrier } = cast;
  const permit = await cast.issue({
    receiverId: stockist.id,
    validityHours: 1,
  });
  const held = await cast.stockOf(lessee);
  const listed = async state =>
    (await lessee.get('/permits', { state, number: permit.number })).items
      .length;

  server.clock.set(Date.parse(permit.validUntil) - 1);
  expect([await listed('issued'), await listed('expired')]).toEqual([1, 0]);
  server.clock.advance(1);
  expect([await listed('issued'), await listed('expired')]).toEqual([0, 1]);
  expect((await act(lessee, permit, 'cancel')).code).toBe('permit_expired');
  expect((await act(carrier, permit, 'unload')).code).toBe('permit_expired');
  expect(await cast.stockOf(lessee)).toBe(held);

  server.clock.advance(HOUR_MS);
  expect(kinds(await act(stockist, permit, 'deliver'))).toEqual([
    'issued',
    'expired',
    'delivered_late',
  ]);
});

it('hides a permit from everyone who is no party to it', async () => {
  const permit = await cast.issue();
  const outsider = await server.people.stockist();
  expect((await outsider.try.get(`/permits/${permit.id}`)).status).toBe(404);
  expect((await act(outsider, permit, 'deliver')).code).toBe('not_found');
  expect(
    (await outsider.get('/permits', { number: permit.number })).items
  ).toEqual([]);
});

it('filters and pages the list', async () => {
  const { officer } = cast;
  const permit = await cast.issue();
  const ids = async query =>
    (await officer.get('/permits', query)).items.map(({ id }) => id);
  expect(
    await ids({ vehicle: permit.vehicleRegNo.slice(-5).toLowerCase() })
  ).toEqual([permit.id]);
  expect(
    await ids({ number: String(Number(permit.number.slice(-6))) })
  ).toEqual([permit.id]);
  expect(await ids({ type: 'ISTP' })).toEqual([]);
  expect(await ids({ to: '2020-01-01' })).toEqual([]);

  const all = await ids({ from: '2020-01-01' });
  const first = await officer.get('/permits', { limit: 3 });
  expect([
    ...first.items.map(({ id }) => id),
    ...(await ids({ cursor: first.nextCursor })),
  ]).toEqual(all);
  expect((await officer.try.get('/permits', { cursor: 'YXxi' })).status).toBe(
    400
  );
});
