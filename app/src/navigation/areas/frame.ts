import { ROLES, SELF_ROLES } from '@mining-permits/contract/roles';
import { type Area, lazyParts } from '../area';

declare module '../params' {
  interface ScreenParams {
    More: undefined;
    Profile: undefined;
  }
}

const part = lazyParts(() => import('../../screens/frame'));

export const frame: Area = {
  screens: {
    Home: { path: 'home', roles: SELF_ROLES, component: part('HomeScreen') },
    More: { path: 'more', roles: ROLES, component: part('MoreScreen') },
    Profile: {
      path: 'profile',
      roles: ROLES,
      component: part('ProfileScreen'),
    },
  },
};
