import { ROLES } from '@mining-permits/contract/roles';
import { linksFor } from '../../src/navigation/links';
import { offeredTo, screensWhere } from '../../src/navigation/registry';
import { tabsOf } from '../../src/navigation/tabs';

describe.each(ROLES)('%s', role => {
  const screens = screensWhere(({ roles }) => roles.includes(role));

  test('every screen’s URL opens that screen, and is written back the same', () => {
    const links = linksFor(screens, tabsOf(role, screens));
    for (const [name, { path }] of Object.entries(screens)) {
      const url = `/${path.replace(/:\w+\??/g, 'abc')}`;
      const state = links.getStateFromPath(url);
      expect(state.routes[0].state.routes.at(-1).name).toBe(name);
      expect(links.getPathFromState(state)).toBe(url);
    }
  });

  test('every tile and row leads to a screen that the role may open', () => {
    const targets = ['more', 'profile', 'counts', 'tiles']
      .flatMap(kind => offeredTo(role, kind))
      .map(({ to }) => to.name);
    expect(targets.filter(name => !(name in screens))).toEqual([]);
  });
});
