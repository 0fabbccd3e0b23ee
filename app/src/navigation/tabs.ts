import type { Role } from '@mining-permits/contract/roles';
import type { IconName } from '../components';
import type { Screens } from './registry';

/** A tab opens on the screen of the same name. */
export const TAB_ICONS = {
  Home: 'home-outline',
  Market: 'storefront-outline',
  Orders: 'receipt-outline',
  Services: 'clipboard-outline',
  Permits: 'document-text-outline',
  Stock: 'layers-outline',
  Jobs: 'navigate-outline',
  Verify: 'scan-outline',
  Alerts: 'alert-circle-outline',
  Complaints: 'megaphone-outline',
  More: 'menu-outline',
} as const satisfies Record<string, IconName>;
export type TabName = keyof typeof TAB_ICONS;

const BUYER: TabName[] = ['Home', 'Market', 'Orders', 'Services', 'More'];
const SELLER: TabName[] = ['Home', 'Permits', 'Stock', 'Market', 'More'];
const OFFICER: TabName[] = [
  'Alerts',
  'Verify',
  'Permits',
  'Complaints',
  'More',
];

const TABS: Record<Role, TabName[]> = {
  citizen: BUYER,
  farmer: BUYER,
  department: BUYER,
  lessee: SELLER,
  stockist: SELLER,
  transporter: ['Home', 'Permits', 'Jobs', 'Verify', 'More'],
  district_officer: OFFICER,
  directorate_officer: OFFICER,
  directorate_admin: OFFICER,
};

/** The first is where the role lands. */
export const tabsOf = (role: Role, screens: Screens): TabName[] =>
  TABS[role].filter(tab => tab in screens);

/** The tab's own route, which holds its stack. */
export const tabRoute = (tab: string): string => `${tab}Tab`;
