import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { formOf, photo } from '../harness/forms';
import { PASSWORD } from '../harness/people';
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
