import { DIRECTORATE } from '@mining-permits/contract/roles';
import { type Area, lazyParts, type Shortcut } from '../area';

declare module '../params' {
  interface ScreenParams {
    Reports: undefined;
  }
}

const part = lazyParts(() => import('../../screens/reports'));

const shortcut: Shortcut = {
  roles: DIRECTORATE,
  label: 'reports.title',
  icon: 'bar-chart-outline',
  to: { name: 'Reports' },
};

export const reports: Area = {
  screens: {
    Reports: {
      path: 'more/reports',
      roles: DIRECTORATE,
      component: part('ReportsScreen'),
    },
  },
  more: [shortcut],
};
