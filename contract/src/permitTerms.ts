import { districtNamed } from './districts';
import { PERMIT_TYPES, type PermitType, type SiteKind } from './enums';
import { MAX_VALIDITY_HOURS } from './limits';
import { kmBetween, type LatLng } from './places';
import { squeeze } from './typing';

export const SOURCE_KIND: Record<PermitType, SiteKind> = {
  eMM11: 'lease',
  eFormC: 'stockyard',
  ISTP: 'stockyard',
};

export const LOADING_HOURS = 2;
export const PLANNED_KM_PER_HOUR = 20;

export const proposedValidityHours = (from: LatLng, to: LatLng): number =>
  Math.min(
    MAX_VALIDITY_HOURS,
    LOADING_HOURS + Math.ceil(kmBetween(from, to) / PLANNED_KM_PER_HOUR)
  );

/** What one gap-free sequence is counted for: "eMM11-BAN-2027". */
export const permitSeries = (
  type: PermitType,
  district: string,
  year: number
): string => `${type}-${districtNamed(district).code}-${year}`;

export const permitNumber = (series: string, sequence: number): string =>
  `${series}-${String(sequence).padStart(6, '0')}`;

/** A typed permit number in its printed form, or null if it is not one. */
export function parsePermitNumber(typed: string): string | null {
  const text = squeeze(typed);
  const type = PERMIT_TYPES.find(name => text.startsWith(name.toUpperCase()));
  const match = /^([A-Z]{3})(\d{4})(\d{1,9})$/.exec(text.slice(type?.length));
  return type && match
    ? permitNumber(`${type}-${match[1]}-${match[2]}`, Number(match[3]))
    : null;
}
