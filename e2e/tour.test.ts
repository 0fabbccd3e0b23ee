import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { type Cast } from '../server/src/demo/cast';
import { openDemo } from '../server/src/demo/demo';
import { loadDemo } from '../server/src/demo/savedDemo';
import { demoSignIn } from '../server/src/demo/signIn';
import { caller, inProcess } from '../server/test/harness/caller';
import { emptyStore } from '../server/test/harness/database';
import { launchChromium } from './support/chromium';
import { DESKTOP, openPhone, PHONE } from './support/phone';

// Only the screens' paths and roles are read here, not their code.
vi.mock('../app/src/navigation/area', () => ({ lazyParts: () => () => null }));

const AREAS = [
  'accounts',
  'frame',
  'market',
  'permits',
  'reports',
  'services',
  'stock',
  'surveillance',
];
const SCREENS: [string, { path: string; roles: string[] }][] = [];
for (const name of AREAS) {
  const area = await import(`../app/src/navigation/areas/${name}.ts`);
  SCREENS.push(...(Object.entries(area[name].screens) as typeof SCREENS));
}

/** Each visits Home, and the screens that nobody before them has. */
const VISITORS: [keyof Cast, string][] = [
  ['directorate', 'directorate_officer'],
  ['citizen', 'citizen'],
  ['lessee', 'lessee'],
  ['transporter', 'transporter'],
  ['farmer', 'farmer'],
  ['stockist', 'stockist'],
  ['department', 'department'],
];
const RAW_KEY = /\b[a-z][A-Za-z]+(\.[a-zA-Z_]{3,})+\b|\{\{/;

const screensOf = role =>
  SCREENS.filter(
    ([name, { roles }]) =>
      (name === 'Home' && role !== 'directorate_officer') ||
      (name !== 'Home' &&
        VISITORS.find(([, each]) => roles.includes(each))?.[1] === role)
  );

let store, server, browser, address, accounts, ids, cast;

beforeAll(async () => {
  store = await emptyStore({ embedded: true });
  server = await openDemo({ ...store, logger: { level: 'error' } });
  address = await server.app.listen({ host: '127.0.0.1', port: 0 });
  browser = await launchChromium();
  ({ cast } = await loadDemo(store.dataDir));
  const as = async part => {
    const { token } = await demoSignIn(
      server.app,
      server.services,
      cast[part].id
    );
    return caller(inProcess(server.app), token);
  };
  const first = async (part, list) =>
    (await (await as(part)).get(list)).items[0];
  const citizen = await as('citizen');
  accounts = async language => {
    const headers = { 'accept-language': language };
    return (
      await server.app.inject({ url: '/api/demo/accounts', headers })
    ).json().items;
  };
  const offer = (await citizen.get('/offers')).items.find(
    ({ mineral }) => mineral === 'sand'
  );
  const order = await citizen.post('/orders', {
    offerId: offer.id,
    qtyTonnes: 5,
    deliveryPoint: { lat: 25.48, lng: 80.33 },
    deliveryAddress: 'Civil Lines, Banda',
  });
  // By the part of a path that comes before its id.
  ids = {
    'more/sites/lease': cast.lessee.siteId,
    'more/site-change': cast.lessee.siteId,
    'more/vehicles': (await first('transporter', '/vehicles')).id,
    'more/users': cast.lessee.id,
    'more/gates': (await first('directorate', '/checkpoints')).id,
    'services/applications': (await first('citizen', '/applications')).id,
    complaints: (await first('farmer', '/complaints')).id,
    permits: (await first('transporter', '/permits')).id,
    alerts: (await first('directorate', '/alerts')).id,
    market: offer.id,
    orders: order.id,
    stock: cast.lessee.id,
  };
});

afterAll(async () => {
  await browser?.close();
  await server?.close();
  await store?.remove();
});

function urlOf(name, path) {
  if (name === 'Stock') return `/stock?ownerId=${cast.lessee.id}`;
  const filled = path
    .replace(':kind', 'lease')
    .replace(/^(.*)\/:\w+/, (_, list) => `${list}/${ids[list]}`);
  return `/${filled}`;
}

/** As the browser's own Forward button does, with no reload. */
async function goTo(page, url) {
  await page.evaluate(to => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await page.waitForTimeout(300);
  await page.front().getByRole('heading').first().waitFor();
  // A long list keeps a spinner at its foot, out of sight.
  await expect
    .poll(
      () =>
        page
          .getByRole('progressbar')
          .evaluateAll(all =>
            all.some(each => each.getBoundingClientRect().top < innerHeight)
          ),
      { timeout: 20_000 }
    )
    .toBe(false);
}

async function inspect(page, name) {
  const words = await page.front().innerText();
  expect.soft(words, name).not.toMatch(RAW_KEY);
  for (const viewport of [PHONE, DESKTOP]) {
    await page.setViewportSize(viewport);
    await page.shot(`tour/${viewport.width}-${name}`);
    const width = await page.evaluate(
      () => document.documentElement.scrollWidth
    );
    expect.soft(width, name).toBeLessThanOrEqual(viewport.width);
  }
  await page.setViewportSize(PHONE);
}

/** Opens the app signed out, and gives the faults that it met. */
async function visit(language, moves) {
  const faults = [];
  const page = await openPhone(browser, address, undefined, faults, {
    language,
    deviceScaleFactor: 1,
  });
  await moves(page);
  await page.context().close();
  expect(faults).toEqual([]);
}

test('only Role Registration, which has no role yet, is left out', () => {
  const toured = VISITORS.flatMap(([, role]) => screensOf(role));
  const left = SCREENS.filter(screen => !toured.includes(screen));
  expect(left.map(([name]) => name)).toEqual(['RoleRegistration']);
});

test.each(VISITORS)(
  'the %s can read their screens in both languages',
  async (part, role) => {
    const tour = language =>
      visit(language, async page => {
        const { label } = (await accounts(language)).find(
          ({ id }) => id === cast[part].id
        );
        await page.front().getByText(label, { exact: true }).click();
        await page.getByRole('navigation').waitFor();
        for (const [name, { path }] of screensOf(role)) {
          await goTo(page, urlOf(name, path));
          await inspect(page, `${language}-${part}-${name}`);
          if (language === 'en') await page.expectAccessible();
        }
      });
    await Promise.all([tour('en'), tour('hi')]);
  },
  400_000
);
