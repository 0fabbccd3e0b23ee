import {
  generateKeyPairSync,
  createPublicKey,
  randomUUID,
  verify as verifySignature,
} from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@mining-permits/contract/time';
import { expect, it } from 'vitest';
import { qrPayloadFor } from '../../src/permits/qr';
import { useServer } from '../harness/server';
import { useCast } from './cast';

const server = useServer();
const cast = useCast(server);
const verify = (query, who = cast.officer) => who.get('/permits/verify', query);

it('finds a permit by QR, number or plate, and never tires of it', async () => {
  const permit = await cast.issue();
  const ways = [
    { qr: permit.qrPayload },
    { number: permit.number.toLowerCase().replaceAll('-', ' ') },
    { vehicle: permit.vehicleRegNo.replace(/(\d+)$/, '-$1').toLowerCase() },
  ];
  for (const [earlier, query] of ways.entries()) {
    const verdict = await verify(query);
    expect(verdict).toMatchObject({
      result: 'valid',
      permit: { id: permit.id, state: 'in_transit' },
    });
    expect(verdict.sightings.map(seen => seen.message)).toEqual(
      Array(earlier).fill('Checked by an officer of Banda')
    );
  }
});

it("does not count a transporter's check as a scan, or show it others' numbers", async () => {
  const permit = await cast.issue();
  expect(
    (await verify({ number: permit.number }, cast.carrier)).permit.state
  ).toBe('issued');
  const rival = await server.people.transporter();
  expect((await verify({ number: permit.number }, rival)).result).toBe(
    'not_found'
  );
  expect((await verify({ qr: permit.qrPayload }, rival)).result).toBe('valid');
  expect(
    (await rival.try.get('/permits/verify', { vehicle: permit.vehicleRegNo }))
      .status
  ).toBe(403);
  expect((await cast.lessee.post(`/permits/${permit.id}/cancel`)).state).toBe(
    'cancelled'
  );
});

it('holds a standard Ed25519 signature of the id in the QR', async () => {
  const [id, signature] = (await cast.issue()).qrPayload.split('.');
  const publicKey = createPublicKey(server.services().keys.qrKey);
  expect(
    verifySignature(
      null,
      Buffer.from(id),
      publicKey,
      Buffer.from(signature, 'base64url')
    )
  ).toBe(true);
});

it('calls a QR not genuine when any character is changed, or another key signed it', async () => {
  const { id, qrPayload } = await cast.issue();
  const swapAt = (index, char) =>
    qrPayload.slice(0, index) + char + qrPayload.slice(index + 1);
  const alphabet =
    'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
  const forgeries = [
    ...[...qrPayload].flatMap((char, index) =>
      ['0', 'a', char.toUpperCase()].map(other => swapAt(index, other))
    ),
    // The last character has spare bits, which a decoder would ignore.
    ...[...alphabet].map(char => swapAt(qrPayload.length - 1, char)),
    `${qrPayload}\n`,
    `https://permits.example/${id}`,
    '\u0000',
    await qrPayloadFor(generateKeyPairSync('ed25519').privateKey, id),
  ].filter(qr => qr !== qrPayload);
  for (const verdict of await Promise.all(
    forgeries.map(qr => verify({ qr }))
  )) {
    expect([verdict.result, verdict.permit]).toEqual([
      'not_genuine',
      undefined,
    ]);
  }
});

it('finds nothing for an unknown id, number or plate', async () => {
  const qr = await qrPayloadFor(server.services().keys.qrKey, randomUUID());
  for (const query of [
    { qr },
    { number: 'eMM11-AGR-2027-1' },
    { number: '???' },
    { vehicle: 'UP01A1' },
  ]) {
    expect((await verify(query)).result).toBe('not_found');
  }
  expect((await cast.officer.try.get('/permits/verify')).body.code).toBe(
    'verify_needs_one'
  );
});

it('ranks cancelled over expired over overused, and says who ended the trip', async () => {
  const [cancelled, unloaded] = [await cast.issue(), await cast.issue()];
  await cast.lessee.post(`/permits/${cancelled.id}/cancel`);
  await cast.carrier.post(`/permits/${unloaded.id}/unload`);
  const byOwner = expect.stringContaining(
    `${cast.carrier.user.name}, the vehicle's owner`
  );
  expect(await verify({ qr: unloaded.qrPayload })).toMatchObject({
    result: 'overused',
    reason: byOwner,
  });

  server.clock.advance(12 * HOUR_MS);
  expect((await verify({ qr: cancelled.qrPayload })).result).toBe('cancelled');
  expect(await verify({ qr: unloaded.qrPayload })).toMatchObject({
    result: 'expired',
    warnings: expect.arrayContaining([byOwner]),
  });
});

it('shows gate passages, and calls a second trip overused', async () => {
  const permit = await cast.issue();
  const { key } = await cast.officer.post('/checkpoints', {
    name: 'Chilla bridge',
    district: 'Banda',
    location: { lat: 25.77, lng: 80.335 },
  });
  const pass = () =>
    server.as(key).post('/checkpoint-events', {
      vehicleRegNo: permit.vehicleRegNo,
      weightTonnes: 20,
    });
  await pass();
  server.clock.advance(MINUTE_MS);
  await pass();
  expect(await verify({ qr: permit.qrPayload })).toMatchObject({
    result: 'valid',
    sightings: [{ kind: 'gate', message: 'Passed Chilla bridge, Banda' }],
  });
  server.clock.advance(2 * HOUR_MS);
  await pass();
  expect((await verify({ qr: permit.qrPayload })).result).toBe('overused');
});

it('keeps its key across a restart', async () => {
  const permit = await cast.issue();
  await server.restart();
  expect((await verify({ qr: permit.qrPayload })).result).toBe('valid');
});

it('stops one account scraping numbers, but not its colleague or its camera', async () => {
  server.clock.set(server.clock());
  const scraper = await server.people.officer();
  await Promise.all(
    Array.from({ length: 300 }, (_, n) =>
      verify({ number: `eMM11-BAN-2027-${n}` }, scraper)
    )
  );
  expect(
    (await scraper.try.get('/permits/verify', { number: '1' })).status
  ).toBe(429);
  expect((await verify({ qr: 'x' }, scraper)).result).toBe('not_genuine');
  expect((await verify({ number: '1' })).result).toBe('not_found');
});

it('warns of an unchecked RC, a blocked vehicle and a suspended issuer', async () => {
  const { admin } = server.people;
  const permit = await cast.issue();
  const check = () => verify({ qr: permit.qrPayload });
  expect((await check()).warnings).toEqual([
    expect.stringContaining('RC unchecked'),
  ]);
  await admin.post(`/vehicles/${permit.vehicleId}/check`);
  await admin.post(`/vehicles/${permit.vehicleId}/block`, { reason: 'Seized' });
  await admin.post(`/users/${cast.lessee.id}/suspend`, { reason: 'Inquiry' });
  expect(await check()).toMatchObject({
    result: 'valid',
    warnings: ['This vehicle is blocked', 'The issuer is suspended'],
  });
});
