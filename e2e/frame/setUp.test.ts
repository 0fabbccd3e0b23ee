import { expect, test } from 'vitest';
import { PASSWORD } from '../../server/test/harness/people';
import { useApp } from '../support/app';

const app = useApp({ fresh: true });

test('a new server asks for its first admin, and for the printed code', async () => {
  const page = await app.open();
  await page.enter({
    'Set-up code': 'WRONG',
    Name: 'First admin',
    'Mobile number': '9876543210',
    Password: PASSWORD,
  });
  await page.press('Create admin');
  await page.getByRole('alert').first().waitFor();
  await page.shot('set-up');
  await page.expectAccessible();

  await page.enter({ 'Set-up code': app.services().keys.setupCode });
  await page.press('Create admin');
  await page.tab('More');
  await page.sees('First admin · Directorate admin');
  expect((await app.as().get('/health')).setupNeeded).toBe(false);
});
