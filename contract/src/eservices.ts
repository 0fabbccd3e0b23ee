import { districtNamed } from './districts';
import { kmBetween, nearestDistrict, type LatLng } from './places';
import { SELF_ROLES, SELLERS, type Role } from './roles';

/** The e-services that an officer approves. A complaint is its own record. */
export const SERVICE_TYPES = [
  'desilting',
  'licence_renewal',
  'lease_area_query',
] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const APPLICANTS: Record<ServiceType, readonly Role[]> = {
  desilting: ['farmer'],
  licence_renewal: SELLERS,
  lease_area_query: SELF_ROLES,
};

export const UNDECIDED_STATES = ['submitted', 'under_review'] as const;
export const APPLICATION_STATES = [
  ...UNDECIDED_STATES,
  'approved',
  'rejected',
] as const;
export type ApplicationState = (typeof APPLICATION_STATES)[number];

export const APPLICATION_ACTIONS = ['review', 'approve', 'reject'] as const;
export type ApplicationAction = (typeof APPLICATION_ACTIONS)[number];

export const COMPLAINT_STATES = ['open', 'under_action', 'closed'] as const;
export type ComplaintState = (typeof COMPLAINT_STATES)[number];

export const COMPLAINT_ACTIONS = ['act', 'close', 'transfer'] as const;
export type ComplaintAction = (typeof COMPLAINT_ACTIONS)[number];

export const MAX_ATTACHMENTS = 5;
export const MAX_DESILTING_DAYS = 90;
const HOME_DISTRICT_KM = 60;

/** The author's own district, unless the point is too far from it. */
export const complaintDistrict = (home: string, point: LatLng): string =>
  kmBetween(districtNamed(home), point) > HOME_DISTRICT_KM
    ? nearestDistrict(point).name
    : home;

/** A query's approval is its answer, so that needs words too. */
export const needsRemarks = (
  serviceType: ServiceType,
  action: ApplicationAction
): boolean =>
  action === 'reject' ||
  (action === 'approve' && serviceType === 'lease_area_query');
