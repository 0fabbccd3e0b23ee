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
export type StockEntryKind = (typeof STOCK_ENTRY_KINDS)[number];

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
