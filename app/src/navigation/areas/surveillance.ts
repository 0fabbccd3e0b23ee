import { OFFICERS } from '@mining-permits/contract/roles';
import { type Area, lazyParts } from '../area';

declare module '../params' {
  interface ScreenParams {
    Alerts: undefined;
    AlertDetail: { id: string };
    Gates: undefined;
    NewGate: undefined;
    Gate: { id: string };
    NeedsPlate: undefined;
    WatchList: undefined;
    DemoEvent: undefined;
  }
}

const part = lazyParts(() => import('../../screens/surveillance'));
const roles = OFFICERS;

export const surveillance: Area = {
  screens: {
    Alerts: {
      path: 'alerts',
      roles,
      component: part('AlertsScreen'),
      attention: 'openAlerts',
    },
    AlertDetail: {
      path: 'alerts/:id',
      roles,
      component: part('AlertDetailScreen'),
    },
    Gates: { path: 'more/gates', roles, component: part('GatesScreen') },
    NewGate: {
      path: 'more/gates/new',
      roles,
      component: part('NewGateScreen'),
    },
    Gate: { path: 'more/gates/:id', roles, component: part('GateScreen') },
    NeedsPlate: {
      path: 'more/needs-plate',
      roles,
      component: part('NeedsPlateScreen'),
    },
    WatchList: {
      path: 'more/watch-list',
      roles,
      component: part('WatchListScreen'),
    },
    DemoEvent: {
      path: 'more/gate-event',
      roles,
      component: part('DemoEventScreen'),
    },
  },
  more: [
    { roles, label: 'gates.title', icon: 'videocam', to: { name: 'Gates' } },
    {
      roles,
      label: 'gates.needsPlate.title',
      icon: 'camera',
      to: { name: 'NeedsPlate' },
      count: 'needsPlate',
    },
    { roles, label: 'watchList.title', icon: 'eye', to: { name: 'WatchList' } },
    {
      roles,
      label: 'gates.demo.title',
      icon: 'flask',
      to: { name: 'DemoEvent' },
      demoOnly: true,
    },
  ],
  listeners: [{ roles, component: part('AlertBanner') }],
};
