import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from 'vitest';

export const PHONE = { width: 360, height: 740 };
export const DESKTOP = { width: 1280, height: 800 };

const SCREENSHOTS = join(import.meta.dirname, '..', 'screenshots');
const PATIENCE_MS = 20_000;

const named = name => ({ name, exact: typeof name === 'string' });

/** Playwright's page, with the moves that a user of this app makes. */
function withMoves(page) {
  // Screens further down a stack, and behind a sheet, are still in the page.
  const front = () =>
    page
      .getByRole('dialog')
      .or(page.getByRole('main'))
      .filter({ visible: true })
      .last();
  const text = words =>
    page
      .getByRole('dialog')
      .or(page.getByRole('main'))
      .or(page.getByRole('status'))
      .getByText(words)
      .filter({ visible: true });
  const field = label => front().getByLabel(label, named(label));
  const press = name => front().getByRole('button', named(name)).click();
  const settle = () => page.evaluate(() => document.fonts.ready.then(() => {}));
  /** What axe finds serious. Legacy mode, for pages without frames, is quicker. */
  const violations = async () => {
    const found = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    return found.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  };

  return Object.assign(page, {
    front,
    field,
    press,
    /** Waits for words on the screen in front, a sheet or a toast. */
    sees: words => text(words).first().waitFor(),
    seesNo: words => text(words).first().waitFor({ state: 'hidden' }),
    /** Presses the first button, such as a card or row, that holds the words. */
    tap: words =>
      front().getByRole('button').filter({ hasText: words }).first().click(),
    tab: name =>
      page.getByRole('navigation').getByRole('tab', { name }).click(),
    /** `{label: text}`, for text fields. */
    async enter(values) {
      for (const [label, value] of Object.entries(values)) {
        await field(label).fill(String(value));
      }
    },
    /** Picks an option of a select field. */
    async choose(label, option) {
      await front()
        .getByRole('button', { name: `${label}:` })
        .click();
      await page
        .getByRole('dialog', named(label))
        .getByRole('button')
        .filter({ has: page.getByText(option, { exact: true }) })
        .click();
    },
    setOffline: (offline = true) => page.context().setOffline(offline),
    /** Saves e2e/screenshots/NAME.png. */
    async shot(name) {
      await settle();
      await page.screenshot({ path: join(SCREENSHOTS, `${name}.png`) });
    },
    violations,
    expectAccessible: async () => expect(await violations()).toEqual([]),
  });
}

/**
 * A new phone, with storage of its own. Page errors, breaches of the content
 * security policy and requests to other hosts are added to `faults`.
 */
export async function openPhone(browser, address, session, faults, options) {
  const {
    path = '/',
    language = 'en',
    viewport = PHONE,
    camera = true,
    location = undefined,
    ...contextOptions
  } = options;
  const stored = session
    ? {
        'session-token': session.token,
        'user/owner': JSON.stringify(session.user),
      }
    : {};
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    baseURL: address,
    viewport,
    deviceScaleFactor: viewport === PHONE ? 2 : 1,
    locale: `${language}-IN`,
    permissions: [camera && 'camera', location && 'geolocation'].filter(
      Boolean
    ),
    geolocation: location && {
      latitude: location.lat,
      longitude: location.lng,
    },
    storageState: { cookies: [], origins: [{ origin: address, localStorage }] },
    ...contextOptions,
  });
  context.setDefaultTimeout(PATIENCE_MS);

  const noteIfOutside = url => {
    const { protocol, host } = new URL(url);
    if (/^(http|ws)/.test(protocol) && host !== new URL(address).host) {
      faults.push(`Asked an outside host: ${url}`);
    }
  };
  context.on('request', request => noteIfOutside(request.url()));
  context.on('weberror', error => faults.push(error.error().stack));
  context.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      faults.push(message.text());
    }
  });
  const page = await context.newPage();
  page.on('websocket', socket => noteIfOutside(socket.url()));
  await page.goto(path);
  return withMoves(page);
}
