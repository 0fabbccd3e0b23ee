import { expect, test } from 'vitest';
import { useApp } from '../support/app';

const app = useApp();
const SEARCH = 'Town or coordinates';

async function openPicker(phone = {}) {
  const page = await app.open(await app.people.officer(), {
    path: '/more/gates/new',
    ...phone,
  });
  await page.press(/^Location:/);
  return page;
}

test('takes the current position', async () => {
  const page = await openPicker({ location: { lat: 25.232, lng: 80.572 } });
  await page.press('Use my position');
  await page.sees('25.232000, 80.572000');
  await page.press('Use this place');
  await page.field('Location: 6 km from Atarra').waitFor();
});

test('a denied location leads to the map', async () => {
  const page = await openPicker();
  await page.press('Use my position');
  await page.sees('Location is not allowed');
  await page.sees('Banda');
  await page.getByRole('region', { name: 'Map' }).click();
  await page.sees(/^25\.\d{6}, 80\.\d{6}$/);
  await page.expectAccessible();
});

test('reads typed coordinates, and says when they are swapped', async () => {
  const page = await openPicker();
  await page.enter({ [SEARCH]: '80.33, 25.47' });
  await page.sees('These look swapped');
  await page.enter({ [SEARCH]: `25°28'12"N 80°19'48"E` });
  await page.tap('25.470000, 80.330000');
  expect(await page.field(SEARCH).inputValue()).toBe('');
  await page.press('Use this place');
  await page.field('Location: Banda').waitFor();
});
