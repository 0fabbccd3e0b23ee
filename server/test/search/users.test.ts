import { expect, it } from 'vitest';
import { useServer } from '../harness/server';

const server = useServer();

it('finds a user by any part of the name or mobile number, however short', async () => {
  const { admin, citizen } = server.people;
  const zaqir = await citizen({ name: 'Zaqir 100%' });
  const gita = await citizen({ name: 'गीता देवी' });
  const found = async q =>
    (await admin.get('/users', { q })).items.map(({ id }) => id);

  for (const q of ['z', 'Q', 'AQ', 'zaq', '%', '00%'])
    expect(await found(q), q).toEqual([zaqir.id]);
  for (const q of ['ग', 'ता', 'देवी'])
    expect(await found(q), q).toEqual([gita.id]);
  for (const q of ['qz', '_', 'z_q']) expect(await found(q), q).toEqual([]);
  const { mobile } = await gita.get('/me');
  for (const q of [mobile, mobile.slice(-4), mobile.slice(-2)])
    expect(await found(q), q).toContain(gita.id);
});
