import { sessionOf } from '../support/app';
import { server } from '../support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { api } from '../../src/api/client';
import { signOut } from '../../src/hooks/api/useSession';
import { startSession } from '../../src/services/session';
import { changeSettings } from '../../src/services/settings';
import { tokenVault } from '../../src/services/tokenVault';
import { store } from '../../src/store';

const OFFLINE = 'You are offline – try again when connected';
const EXPIRED = {
  status: 401,
  data: { code: 'signed_out', message: 'Sign in' },
};

beforeEach(() => startSession(sessionOf('a')));

test('sends the token and language to the chosen server, with no blank filters', async () => {
  server.answer('GET /permits', { data: { items: [] } });
  await changeSettings({ language: 'hi' });
  await api.get('/permits', { state: 'issued', q: '' });
  expect(server.calls[0]).toMatchObject({
    baseURL: 'https://server.test/api',
    timeout: 15_000,
    headers: { Authorization: 'Bearer token-of-a', 'Accept-Language': 'hi' },
  });
  expect(server.calls[0].params).toEqual({ state: 'issued' });
});

test('keeps the token in the keychain only', async () => {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('token-of-a');
  expect(await tokenVault.read()).toBe('token-of-a');
});

const refusal = { code: 'stock', message: 'Too much', field: 'qtyTonnes' };

test.each([
  ['a refusal', { status: 409, data: refusal }, refusal],
  ['no route to the server', { fails: 'ERR_NETWORK' }, { message: OFFLINE }],
  ['a slow call', { fails: 'ETIMEDOUT' }, { code: 'slow' }],
  ['a proxy’s page', { status: 502, data: '<html>' }, { code: 'failed' }],
])('explains %s', async (_, reply, expected) => {
  server.answer('POST /permits', reply);
  await expect(api.post('/permits')).rejects.toMatchObject(expected);
});

test('offline, a call fails at once and is not sent on reconnecting', async () => {
  onlineManager.setOnline(false);
  await expect(api.post('/permits')).rejects.toThrow(OFFLINE);
  onlineManager.setOnline(true);
  expect(server.calls).toEqual([]);
});

test('a 401 ends the session', async () => {
  server.answer('GET /me', EXPIRED);
  await expect(api.get('/me')).rejects.toThrow('Sign in');
  expect(store.getState().session).toBeNull();
  expect(await tokenVault.read()).toBeNull();
});

test('a late 401 for an earlier session leaves the new one alone', async () => {
  server.answer('GET /me', async () => {
    await startSession(sessionOf('b'));
    return EXPIRED;
  });
  await expect(api.get('/me')).rejects.toThrow();
  expect(store.getState().session.user.id).toBe('b');
});

test('sign-out tells the server, and forgets even if that fails', async () => {
  await signOut();
  const [call] = server.callsTo('POST /auth/sign-out');
  expect(call.headers.Authorization).toBe('Bearer token-of-a');
  expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
  expect(await tokenVault.read()).toBeNull();
});
