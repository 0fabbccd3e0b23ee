import type { SiteKind } from '@mining-permits/contract/enums';
import { DIRECTORATE, OFFICERS, SELLERS } from '@mining-permits/contract/roles';
import { type Area, lazyParts, type Shortcut } from '../area';

declare module '../params' {
  interface ScreenParams {
    RoleRegistration: undefined;
    Sites: undefined;
    NewSite: undefined;
    /** With `requestId`, the directorate can decide on those terms. */
    Site: { kind: SiteKind; id: string; requestId?: string };
    ChangeSite: { id: string };
    Vehicles: undefined;
    NewVehicle: undefined;
    Vehicle: { id: string };
    EditVehicle: { id: string };
    MoveVehicle: { id: string };
    Approvals: { queue?: 'registrations' | 'sites' } | undefined;
    Users: undefined;
    User: { id: string };
    Audit: { subjectId?: string; officerId?: string } | undefined;
  }
}

const part = lazyParts(() => import('../../screens/accounts'));

const OWNERS = ['transporter'] as const;
const FLEET = [...OWNERS, ...OFFICERS];

const holdings: Shortcut[] = [
  {
    roles: ['lessee'],
    label: 'sites.lease.list',
    icon: 'map',
    to: { name: 'Sites' },
  },
  {
    roles: ['stockist'],
    label: 'sites.stockyard.list',
    icon: 'cube',
    to: { name: 'Sites' },
  },
  {
    roles: OWNERS,
    label: 'vehicles.mine',
    icon: 'bus',
    to: { name: 'Vehicles' },
  },
];

export const accounts: Area = {
  screens: {
    RoleRegistration: {
      path: 'register',
      roles: [],
      beforeApproval: true,
      component: part('RoleRegistrationScreen'),
    },
    Sites: {
      path: 'more/sites',
      roles: SELLERS,
      component: part('SitesScreen'),
    },
    NewSite: {
      path: 'more/sites/new',
      roles: SELLERS,
      component: part('NewSiteScreen'),
    },
    Site: {
      path: 'more/sites/:kind/:id',
      roles: [...SELLERS, ...OFFICERS],
      component: part('SiteScreen'),
    },
    ChangeSite: {
      path: 'more/site-change/:id',
      roles: SELLERS,
      component: part('ChangeSiteScreen'),
    },
    Vehicles: {
      path: 'more/vehicles',
      roles: FLEET,
      component: part('VehiclesScreen'),
    },
    NewVehicle: {
      path: 'more/vehicles/new',
      roles: OWNERS,
      component: part('VehicleFormScreen'),
    },
    Vehicle: {
      path: 'more/vehicles/:id',
      roles: FLEET,
      component: part('VehicleScreen'),
    },
    EditVehicle: {
      path: 'more/vehicles/:id/edit',
      roles: OWNERS,
      component: part('EditVehicleScreen'),
    },
    MoveVehicle: {
      path: 'more/vehicles/:id/move',
      roles: OFFICERS,
      component: part('MoveVehicleScreen'),
    },
    Approvals: {
      path: 'more/approvals',
      roles: DIRECTORATE,
      component: part('ApprovalsScreen'),
    },
    Users: {
      path: 'more/users',
      roles: OFFICERS,
      component: part('UsersScreen'),
    },
    User: {
      path: 'more/users/:id',
      roles: OFFICERS,
      component: part('UserScreen'),
    },
    Audit: {
      path: 'more/audit',
      roles: DIRECTORATE,
      component: part('AuditScreen'),
    },
  },
  tiles: holdings,
  profile: holdings,
  more: [
    ...holdings,
    {
      roles: DIRECTORATE,
      label: 'users.approvals.title',
      icon: 'checkmark-done',
      to: { name: 'Approvals' },
      count: 'registrations',
    },
    {
      roles: DIRECTORATE,
      label: 'users.approvals.sites',
      icon: 'map',
      to: { name: 'Approvals', params: { queue: 'sites' } },
      count: 'siteRequests',
    },
    {
      roles: OFFICERS,
      label: 'users.title',
      icon: 'people',
      to: { name: 'Users' },
    },
    {
      roles: OFFICERS,
      label: 'vehicles.title',
      icon: 'bus',
      to: { name: 'Vehicles' },
    },
    {
      roles: DIRECTORATE,
      label: 'users.audit.title',
      icon: 'time',
      to: { name: 'Audit' },
    },
  ],
};
