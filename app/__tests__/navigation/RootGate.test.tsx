import { sessionOf } from '../support/app';
import { server } from '../support/server';
import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../src/App';
import { startSession } from '../../src/services/session';

const user = userEvent.setup();
const PATIENT = { timeout: 30_000 };
const sees = text => screen.findByText(text, {}, PATIENT);
const press = name => user.press(screen.getByRole('button', { name }));
const type = (label, text) => user.paste(screen.getByLabelText(label), text);

async function openAs(details) {
  await startSession(sessionOf('a', details));
  render(<App />);
}

test('a new server asks to be set up', async () => {
  server.answer('GET /health', { data: { setupNeeded: true } });
  render(<App />);
  expect(await sees('Create admin')).toBeOnTheScreen();
});

test('signs in at a server address typed on the phone', async () => {
  server.answer('POST /auth/sign-in', { data: sessionOf('a') });
  render(<App />);
  await user.press(await sees('Server address'));
  await user.paste(
    screen.getByDisplayValue('https://server.test'),
    ' Other.test/ '
  );
  await press('Save');
  await type('Mobile number', '98765 43210');
  await type('Password', 'correct horse');
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Home' }, PATIENT);
  const [call] = server.callsTo('POST /auth/sign-in');
  expect(call.baseURL).toBe('https://other.test/api');
});

test.each([
  [{ role: 'lessee', status: 'pending' }, 'Awaiting approval'],
  [{ role: 'lessee', status: 'pending', statusReason: 'No deed' }, 'No deed'],
  [{ status: 'suspended', statusReason: 'Forgery' }, 'Account suspended'],
])('%j is held with no tabs', async (details, text) => {
  await openAs(details);
  await sees(text);
  expect(screen.queryByRole('tab')).toBeNull();
});

test('a known user gets in with no server in reach', async () => {
  await openAs({});
  await user.press(await screen.findByRole('tab', { name: 'More' }, PATIENT));
  expect(await sees('User a · Citizen')).toBeOnTheScreen();
});

test('an expired token leads to Sign-in once the server says so', async () => {
  const data = { code: 'signed_out', message: 'Sign in again' };
  server.answer('GET /me', { status: 401, data });
  await openAs({});
  expect(await sees('I have an account')).toBeOnTheScreen();
});
