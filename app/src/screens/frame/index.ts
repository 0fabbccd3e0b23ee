export { HomeScreen } from './HomeScreen';
export { MoreScreen } from './MoreScreen';
export { ProfileScreen } from './ProfileScreen';
