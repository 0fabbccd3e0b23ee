import { expect, test } from 'vitest';
import { useApp } from '../support/app';

const app = useApp();

test('after one visit, any screen opens with no network, and no answer is stored', async () => {
  const page = await app.open(await app.people.officer(), { path: '/more' });
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
    timeout: 60_000,
  });
  const stored = await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(stored.filter(path => path.startsWith('/api'))).toEqual([]);
  for (const kind of [/\.ttf$/, /\.css$/, /map-worker/]) {
    expect(stored).toContainEqual(expect.stringMatching(kind));
  }

  await page.setOffline();
  await page.goto('/more/gates/new');
  await page.press(/^Location:/);
  await page.sees('Banda');
});
