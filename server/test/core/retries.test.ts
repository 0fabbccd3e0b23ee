import { hash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { idempotentAnswers } from '../../src/db/tables/core';
import { inProcess } from '../harness/caller';
import { formOf, photo } from '../harness/forms';
import { BANDA, PASSWORD } from '../harness/people';
import { useServer } from '../harness/server';

const server = useServer();
const key = { 'idempotency-key': '1' };

test('before sign-in, a key belongs to the mobile number', async () => {
  const signUp = (mobile, password = PASSWORD) =>
    server.as().try.post('/auth/sign-up', { mobile, password }, key);
  const first = await signUp('8000000001');
  expect((await signUp('8000000002')).status).toBe(200);
  expect((await signUp('8000000001')).body).toEqual(first.body);
  expect((await signUp('8000000001', 'another one')).body.code).toBe(
    'idempotency_key_reused'
  );
});

test('a retried password change gets its first answer', async () => {
  const user = await server.people.citizen();
  const change = { currentPassword: PASSWORD, newPassword: 'battery staple' };
  await user.post('/me/password', change, key);
  expect((await user.try.post('/me/password', change, key)).status).toBe(200);
  expect((await user.try.post('/me/password', change)).body.code).toBe(
    'wrong_password'
  );
});

test('a retried or refused upload leaves no second file', async () => {
  const user = await server.people.citizen();
  const upload = async format =>
    user.try.post('/files', formOf({ file: await photo(format) }), key);
  const first = await upload('jpeg');
  expect((await upload('jpeg')).body).toEqual(first.body);
  expect((await upload('png')).body.code).toBe('idempotency_key_reused');
  const kept = await readdir(join(server.location.dataDir, 'files'), {
    recursive: true,
    withFileTypes: true,
  });
  expect(kept.filter(entry => entry.isFile())).toHaveLength(1);
});

async function postText({ token }, path, text) {
  const { status, bytes } = await inProcess(server.app())(
    'POST',
    path,
    {
      ...key,
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
    },
    text
  );
  return { status, ...JSON.parse(bytes) };
}
const newGate = async () =>
  server.as(
    (
      await server.people.admin.post('/checkpoints', {
        name: 'Chilla bridge',
        district: 'Banda',
        location: BANDA,
      })
    ).key
  );

test('a retry may spell its JSON in another way, but not reorder a list', async () => {
  const gate = await newGate();
  const send = (...events) =>
    postText(gate, '/checkpoint-events/batch', `{"events":[${events}]}`);
  const one = '{"vehicleRegNo":"UP1A1","location":{"lat":25.5,"lng":80}}';
  const respelt =
    '{ "location": {"lng": 80.0, "lat": 25.5},\n "vehicleRegNo": "\\u0055P1A1" }';
  const other = '{"vehicleRegNo":"UP1A2"}';
  const first = await send(one, other);
  expect(first.status).toBe(200);
  expect(await send(respelt, other)).toEqual(first);
  expect((await send(other, one)).code).toBe('idempotency_key_reused');
});

test('so may the event that comes with a photo', async () => {
  const gate = await newGate();
  const send = async event =>
    gate.post(
      '/checkpoint-events',
      formOf({ event, photo: await photo() }),
      key
    );
  const first = await send('{"vehicleRegNo":"UP1A3","loaded":false}');
  expect(await send('{"loaded": false, "vehicleRegNo": "UP1A3"}')).toEqual(
    first
  );
  await expect(send('{"vehicleRegNo":"UP1A4","loaded":false}')).rejects.toThrow(
    'idempotency_key_reused'
  );
});

test('a key stored by release 0.1.0 still answers the same bytes', async () => {
  const user = await server.people.citizen();
  const text = '{ "name": "Asha" }';
  const first = await postText(user, '/me', text);
  const digest = hash('sha512', `${user.id} 1`, 'buffer');
  const rewritten = await server
    .services()
    .store.db.update(idempotentAnswers)
    .set({
      fingerprint: hash(
        'sha256',
        `${digest.toString('hex', 0, 32)}/api/me ${text}`,
        'base64'
      ),
    })
    .where(eq(idempotentAnswers.slot, digest.toString('base64url', 32, 50)))
    .returning();
  expect(rewritten).toHaveLength(1);
  await user.post('/me', { name: 'Usha' });
  expect(await postText(user, '/me', text)).toEqual(first);
});

test('a body nested without end is refused', async () => {
  const events = '['.repeat(100_000) + ']'.repeat(100_000);
  const answer = await postText(
    await newGate(),
    '/checkpoint-events/batch',
    `{"events":${events}}`
  );
  expect(answer.code).toBe('bad_request');
});
