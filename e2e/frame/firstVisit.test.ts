import { expect, test } from 'vitest';
import { useApp } from '../support/app';

const SCRIPT_BUDGET_BYTES = 900_000;
const app = useApp();

test('Sign-in needs no more script than its budget', async () => {
  const page = await app.open();
  await page.sees('I have an account');
  const sizes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .map(({ encodedBodySize }) => encodedBodySize)
  );
  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(
    SCRIPT_BUDGET_BYTES
  );
});
