export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const MINERALS = [
  'sand',
  'morrum',
  'gitti',
  'boulder',
  'stone_dust',
  'silica_sand',
  'granite',
  'sandstone',
  'limestone',
  'soil',
] as const;
export type Mineral = (typeof MINERALS)[number];

export const USER_STATUSES = ['pending', 'active', 'suspended'] as const;
export type UserStatus = (typeof USER_STATUSES)[number];

export const VEHICLE_CLASSES = [
  'tractor_trolley',
  'light_truck',
  'truck',
  'tipper',
  'trailer',
] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];

export const SITE_KINDS = ['lease', 'stockyard'] as const;
export type SiteKind = (typeof SITE_KINDS)[number];

export const STOCK_ENTRY_KINDS = [
  'opening',
  'receipt',
  'dispatch',
  'adjustment',
] as const;

export const PERMIT_TYPES = ['eMM11', 'eFormC', 'ISTP'] as const;
export type PermitType = (typeof PERMIT_TYPES)[number];

export const PERMIT_STATES = [
  'issued',
  'in_transit',
  'delivered',
  'expired',
  'cancelled',
] as const;
export type PermitState = (typeof PERMIT_STATES)[number];

export const VERDICTS = [
  'valid',
  'expired',
  'cancelled',
  'overused',
  'not_found',
  'not_genuine',
] as const;
export type VerdictResult = (typeof VERDICTS)[number];

export const ALERT_KINDS = [
  'no_permit',
  'expired_permit',
  'overload',
  'route_deviation',
  'outside_lease',
  'permit_reuse',
  'cancelled_after_use',
  'cloned_plate',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const SEVERITIES = ['high', 'low'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const ALERT_STATES = [
  'open',
  'acknowledged',
  'escalated',
  'resolved',
] as const;
export type AlertState = (typeof ALERT_STATES)[number];

export const ALERT_ACTIONS = [
  'acknowledge',
  'resolve',
  'escalate',
  'correct_plate',
  'block_vehicle',
] as const;
export type AlertAction = (typeof ALERT_ACTIONS)[number];

export type HintKind =
  'near_plate' | 'photo_differs' | 'empty_return' | 'desilting';

export const LOADS = ['loaded', 'empty', 'unknown'] as const;
export type Load = (typeof LOADS)[number];

export const WATCH_SUBJECTS = ['vehicle', 'issuer'] as const;
export type WatchSubject = (typeof WATCH_SUBJECTS)[number];

export const WATCH_REASONS = [
  'repeated_alerts',
  'cancellations',
  'long_validity',
  'quick_trips',
  'issued_late',
  'short_deliveries',
  'opening_stock',
] as const;
export type WatchReason = (typeof WATCH_REASONS)[number];

/** Which alerts an officer is told about as they happen. */
export const ALERT_NOTICES = ['all', 'high', 'none'] as const;

export const DOCUMENT_KINDS = [
  'lease',
  'stockist_licence',
  'vehicle_rc',
  'authority_letter',
  'identity',
  'other',
] as const;

/** Of a site, and of each version of its terms. */
export const REVIEW_STATES = ['pending', 'approved', 'rejected'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export const PERMIT_ACTIONS = ['cancel', 'deliver', 'unload', 'void'] as const;
export type PermitAction = (typeof PERMIT_ACTIONS)[number];
