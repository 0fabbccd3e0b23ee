import type { Role } from '@mining-permits/contract/roles';
import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { NavigationAction } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Boundary } from '../components';
import { TabBar } from '../components/organisms/TabBar';
import { useHomeCounts } from '../hooks/api/useSession';
import { Container } from './Container';
import { linksFor } from './links';
import { offeredTo, type Screens, screensWhere } from './registry';
import { Stack } from './Stack';
import { TAB_ICONS, type TabName, tabRoute, tabsOf } from './tabs';

const Tabs = createBottomTabNavigator();

interface Layout {
  screens: Screens;
  tabs: TabName[];
}

function Bar({
  state,
  navigation,
  screens,
  tabs,
}: BottomTabBarProps & Layout): ReactElement {
  const { t } = useTranslation();
  const counts = useHomeCounts().data;
  return (
    <TabBar
      tabs={tabs.map((tab, index) => ({
        label: t(`common.tabs.${tab}`),
        icon: TAB_ICONS[tab],
        active: state.index === index,
        attention: !!counts?.[screens[tab]?.attention ?? ''],
        onPress: () => {
          // The stack hears this, and returns to its root if it is in front.
          const target = state.routes[index]?.key;
          navigation.emit({
            type: 'tabPress',
            target,
            canPreventDefault: true,
          });
          navigation.navigate(tabRoute(tab));
        },
      }))}
    />
  );
}

/** Going to a screen that is one of the role's tabs switches to that tab. */
function viaTab<Action extends NavigationAction>(
  action: Action,
  tabs: string[]
): Action {
  const { name = '', params } = (action.payload ?? {}) as {
    name?: string;
    params?: object;
  };
  if (!tabs.includes(name)) return action;
  const nested = { screen: name, params, pop: true };
  return {
    ...action,
    type: 'NAVIGATE',
    payload: { name: tabRoute(name), params: nested },
  };
}

/** Any other screen that the role may see opens in the stack in front. */
const stackOf = (tab: TabName, { screens, tabs }: Layout): Screens =>
  Object.fromEntries(
    Object.entries(screens).filter(
      ([name]) => name === tab || !tabs.includes(name as TabName)
    )
  );

export function RoleTabs({ role }: { role: Role }): ReactElement {
  const { layout, linking } = useMemo(() => {
    const screens = screensWhere(({ roles }) => roles.includes(role));
    const tabs = tabsOf(role, screens);
    return { layout: { screens, tabs }, linking: linksFor(screens, tabs) };
  }, [role]);

  return (
    <Container linking={linking}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        backBehavior="history"
        tabBar={bar => <Bar {...bar} {...layout} />}
        UNSTABLE_router={router => ({
          getStateForAction: (state, action, options) =>
            router.getStateForAction(
              state,
              viaTab(action, layout.tabs),
              options
            ),
        })}
      >
        {layout.tabs.map(tab => (
          <Tabs.Screen key={tab} name={tabRoute(tab)}>
            {() => <Stack root={tab} screens={stackOf(tab, layout)} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      {offeredTo(role, 'listeners').map(({ component: Listener }, index) => (
        <Boundary key={index} silent>
          <Listener />
        </Boundary>
      ))}
    </Container>
  );
}
