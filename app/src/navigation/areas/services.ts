import { APPLICANTS } from '@mining-permits/contract/eservices';
import {
  OFFICERS,
  PUBLIC_ROLES,
  ROLES,
  SELF_ROLES,
  SELLERS,
} from '@mining-permits/contract/roles';
import { type Area, lazyParts, type Shortcut } from '../area';

declare module '../params' {
  interface ScreenParams {
    Services: undefined;
    NewComplaint: undefined;
    NewDesilting: undefined;
    NewRenewal: undefined;
    NewLeaseQuery: undefined;
    Applications: undefined;
    ApplicationDetail: { id: string };
    Complaints: undefined;
    ComplaintDetail: { id: string };
  }
}

const part = lazyParts(() => import('../../screens/services'));

const catalogue: Shortcut = {
  roles: SELF_ROLES,
  label: 'services.title',
  icon: 'clipboard-outline',
  to: { name: 'Services' },
};

export const services: Area = {
  screens: {
    Services: {
      path: 'services',
      roles: SELF_ROLES,
      component: part('ServicesScreen'),
    },
    NewComplaint: {
      path: 'services/complaint',
      roles: SELF_ROLES,
      component: part('ComplaintForm'),
    },
    NewDesilting: {
      path: 'services/desilting',
      roles: APPLICANTS.desilting,
      component: part('DesiltingForm'),
    },
    NewRenewal: {
      path: 'services/renewal',
      roles: APPLICANTS.licence_renewal,
      component: part('RenewalForm'),
    },
    NewLeaseQuery: {
      path: 'services/lease-query',
      roles: APPLICANTS.lease_area_query,
      component: part('LeaseQueryForm'),
    },
    Applications: {
      path: 'services/applications',
      roles: ROLES,
      component: part('ApplicationsScreen'),
    },
    ApplicationDetail: {
      path: 'services/applications/:id',
      roles: ROLES,
      component: part('ApplicationDetailScreen'),
    },
    Complaints: {
      path: 'complaints',
      roles: ROLES,
      component: part('ComplaintsScreen'),
      attention: 'openComplaints',
    },
    ComplaintDetail: {
      path: 'complaints/:id',
      roles: ROLES,
      component: part('ComplaintDetailScreen'),
    },
  },
  counts: [
    {
      roles: ROLES,
      label: 'services.openApplications',
      icon: 'clipboard-outline',
      count: 'openApplications',
      to: { name: 'Applications' },
    },
    {
      roles: ROLES,
      label: 'services.openComplaints',
      icon: 'megaphone-outline',
      count: 'openComplaints',
      to: { name: 'Complaints' },
    },
  ],
  tiles: [
    {
      roles: PUBLIC_ROLES,
      label: 'services.fileComplaint',
      icon: 'megaphone-outline',
      to: { name: 'NewComplaint' },
    },
    catalogue,
  ],
  more: [
    { ...catalogue, roles: [...SELLERS, 'transporter'] },
    {
      roles: OFFICERS,
      label: 'services.applications',
      icon: 'clipboard-outline',
      count: 'openApplications',
      to: { name: 'Applications' },
    },
  ],
};
