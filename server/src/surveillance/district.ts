import { eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Actor } from '../services';

/** The one district that an officer is held to; none for the directorate. */
const ownDistrict = (officer: Actor): string | undefined =>
  officer.role === 'district_officer' ? officer.district! : undefined;

export const coversDistrict = (officer: Actor, district: string): boolean =>
  (ownDistrict(officer) ?? district) === district;

/** The district that a list shows. Asking for another's gives one with no rows. */
export const districtShown = (
  officer: Actor,
  asked?: string
): string | undefined =>
  asked && !coversDistrict(officer, asked)
    ? 'none'
    : (asked ?? ownDistrict(officer));

export function whereDistrict(
  column: PgColumn,
  officer: Actor,
  asked?: string
): SQL | undefined {
  const district = districtShown(officer, asked);
  return district ? eq(column, district) : undefined;
}
