import table from './districts.json';

/**
 * A district of Uttar Pradesh, at its headquarters. Names are from India's
 * Local Government Directory (2022) and positions from
 * datta07/INDIAN-SHAPEFILES. The codes and Hindi spellings are unofficial.
 */
export interface DistrictFacts {
  name: string;
  hi: string;
  code: string;
  lat: number;
  lng: number;
}

export const DISTRICTS: readonly DistrictFacts[] = table;

const byName = new Map(DISTRICTS.map(district => [district.name, district]));

/** Takes a name that a schema has already checked. */
export function districtNamed(name: string): DistrictFacts {
  const district = byName.get(name);
  if (!district) throw new Error(`Unknown district: ${name}`);
  return district;
}
