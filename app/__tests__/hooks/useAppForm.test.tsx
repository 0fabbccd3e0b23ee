import { Providers, restart, sessionOf } from '../support/app';
import { server } from '../support/server';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { api } from '../../src/api/client';
import { FormFooter, PasswordField, TonnesField } from '../../src/components';
import { useWrite } from '../../src/hooks/api/useWrite';
import { useAppForm } from '../../src/hooks/useAppForm';
import { startSession } from '../../src/services/session';
import { numberOf } from '../../src/utils/typed';

const OFFLINE = 'You are offline – try again when connected';
const user = userEvent.setup();

function LoadForm() {
  const write = useWrite({
    send: (body, key) => api.post('/loads', body, key),
    draft: 'load',
  });
  const form = useAppForm({
    defaults: { qtyTonnes: '', password: '' },
    draft: 'load',
  });
  const onPress = form.submit(({ qtyTonnes }) =>
    write.mutateAsync({ qtyTonnes: numberOf(qtyTonnes) })
  );
  const { control } = form;
  return (
    <>
      <TonnesField control={control} name="qtyTonnes" label="Load" />
      <PasswordField control={control} name="password" label="Word" optional />
      <FormFooter form={form} submit={{ label: 'Send', onPress }} />
    </>
  );
}

const show = () => render(<LoadForm />, { wrapper: Providers });
const type = (label, text) => user.paste(screen.getByLabelText(label), text);
const send = () => user.press(screen.getByRole('button', { name: 'Send' }));
const keys = () => server.calls.map(call => call.headers['Idempotency-Key']);

beforeEach(async () => {
  await startSession(sessionOf('a'));
  show();
});

test('a draft and its key survive a restart, and go once it is sent', async () => {
  await type('Load', '२०.५');
  await type('Word', 'a secret word');
  await send();
  await screen.findByText(OFFLINE);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('a secret word');

  await restart();
  show();
  server.answer('POST /loads', { data: {} });
  await send();
  await waitFor(() => expect(keys()).toHaveLength(2));
  expect(server.calls[1].data).toBe('{"qtyTonnes":20.5}');
  expect(keys()[1]).toBe(keys()[0]);

  await restart();
  show();
  expect(screen.getByLabelText('Load')).toHaveDisplayValue('');
});

test('a changed input, or a repeat after success, has a new key', async () => {
  await type('Load', '20');
  await send();
  await screen.findByText(OFFLINE);
  server.answer('POST /loads', { data: {} });
  await type('Load', '21');
  await send();
  await send();
  await waitFor(() => expect(new Set(keys()).size).toBe(3));
});

test.each([
  ['', 'This is required'],
  ['20,5', 'Enter a number, such as 20 or 12.5'],
  ['0', 'Must be more than 0'],
  ['1.0005', 'Use at most 3 decimal places'],
])('%j is not sent: %s', async (typed, message) => {
  await type('Load', typed);
  await send();
  await screen.findByText(message);
  expect(server.calls).toEqual([]);
});

test('a refusal that names a field stays beside it until that is changed', async () => {
  const data = { code: 'stock', message: 'Too much', field: 'qtyTonnes' };
  server.answer('POST /loads', { status: 409, data });
  await type('Load', '15');
  await send();
  await screen.findByText('Too much');
  expect(screen.getByLabelText('Load')).toHaveProp('aria-invalid', true);
  await type('Load', '10');
  await waitFor(() => expect(screen.queryByText('Too much')).toBeNull());
});
