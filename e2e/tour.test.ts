import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { LANGUAGES } from '../contract/src/enums';
import { ROLES } from '../contract/src/roles';
import { startServer } from '../server/test/harness/server';
import { launchChromium } from './support/chromium';
import { openPhone } from './support/phone';
import { goTo, inspect } from './tour/moves';
import { openScene, PART_OF, urlOf } from './tour/scene';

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

let scene, browser;

beforeAll(async () => {
  scene = await openScene();
  browser = await launchChromium();
});

afterAll(async () => {
  await browser?.close();
  await scene?.close();
});

/** Makes the same moves in each language. `look(screen)` inspects the page. */
async function visit(visitor, person, moves, address = scene.address) {
  const faults = [];
  const session = person && {
    token: person.token,
    user: await person.get('/me'),
  };
  await Promise.all(
    LANGUAGES.map(async language => {
      const page = await openPhone(browser, address, session, faults, {
        language,
        deviceScaleFactor: 1,
      });
      const look = screen => inspect(page, language, `${visitor}-${screen}`);
      await moves(look, page).finally(() => page.context().close());
    })
  );
  expect(faults).toEqual([]);
}

// One role alone: npx vitest run --project e2e e2e/tour.test.ts -t stockist
test.each(ROLES)(
  'every screen of a %s reads in both languages',
  role =>
    visit(role, scene.people[PART_OF[role]], async (look, page) => {
      await page.getByRole('navigation').waitFor();
      for (const [name, { path, roles }] of SCREENS) {
        if (!roles.includes(role)) continue;
        await goTo(page, await urlOf(path, role, scene.people));
        await look(name);
      }
    }),
  400_000
);

test('every screen of an outsider reads in both languages', async () => {
  const { admin, pending } = scene.people;
  const reason = { reason: 'The documents name another firm.' };
  const refused = await scene.newcomer('department');
  await admin.post(`/users/${refused.id}/reject`, reason);
  const suspended = await scene.newcomer('citizen');
  await admin.post(`/users/${suspended.id}/suspend`, reason);
  const held = {
    RoleRegistration: await scene.newcomer(),
    AwaitingApproval: pending,
    Refused: refused,
    Suspended: suspended,
  };
  for (const [name, person] of Object.entries(held)) {
    await visit('outsider', person, look => look(name));
  }

  await visit('outsider', undefined, async (look, page) => {
    await look('SignIn');
    await page.front().getByRole('tab').last().click();
    await look('SignUp');
    await page.front().getByRole('tab').first().click();
    await page.press(/Forgot|भूल/);
    await look('ResetPassword');
  });

  const fresh = await startServer({ fresh: true });
  const setUp = async (look, page) => {
    await page.sees(/^(Set-up|सेट-अप)$/);
    await look('SetUp');
  };
  await visit('outsider', undefined, setUp, await fresh.listen());
  await fresh.stop();
});
