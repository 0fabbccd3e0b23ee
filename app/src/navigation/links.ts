import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { Screens } from './registry';
import { type TabName, tabRoute } from './tabs';

const firstSegment = (path = ''): string | undefined => path.split('/')[0];

/**
 * A screen has one URL, whichever tab's stack it is in. A link opens in the
 * tab whose path it starts with, or else above the last tab, More.
 */
export function linksFor(
  screens: Screens,
  tabs: TabName[]
): LinkingOptions<ParamListBase> {
  const map = {
    screens: Object.fromEntries(
      Object.entries(screens).map(([name, { path }]) => [name, path])
    ),
  };
  const tabFor = (name: string): TabName | undefined =>
    tabs.find(tab => tab === name) ??
    tabs.find(
      tab => firstSegment(map.screens[tab]) === firstSegment(map.screens[name])
    ) ??
    tabs.at(-1);

  return {
    prefixes: ['mining-permits://'],
    getStateFromPath: path => {
      const route = getStateFromPath(path, map)?.routes[0];
      const tab = route && tabFor(route.name);
      if (!route || !tab) return undefined;
      const screen = { name: route.name, params: route.params };
      const routes = screen.name === tab ? [screen] : [{ name: tab }, screen];
      const state = { routes, index: routes.length - 1 };
      return { routes: [{ name: tabRoute(tab), state }] };
    },
    getPathFromState: state => {
      const { name = '', params } = findFocusedRoute(state) ?? {};
      // Until a tab's stack has moved, the tab itself is the focused route.
      const tab = tabs.find(each => tabRoute(each) === name);
      const nested = params as { params?: object } | undefined;
      const route = tab
        ? { name: tab, params: nested?.params }
        : { name, params };
      return getPathFromState({ routes: [route] }, map);
    },
  };
}
