import type { Mineral, VehicleClass } from '@mining-permits/contract/enums';
import { formatPlate } from '@mining-permits/contract/plates';
import type { RoleRegistration } from '@mining-permits/contract/schemas/accounts';
import type {
  BoundaryReading,
  NewLease,
  NewStockyard,
} from '@mining-permits/contract/schemas/sites';
import type {
  NewVehicle,
  Vehicle,
} from '@mining-permits/contract/schemas/vehicles';
import type { Site } from '../../../api/endpoints/sites';
import { type Place, placeAt } from '../../../services/towns/places';
import { dayOf, numberOf, optional, typedDay } from '../../../utils/typed';

/**
 * The fields of a registration, as typed. The forms that later add or change a
 * lease, stockyard or vehicle show some of the same.
 */
export const BLANK = {
  role: null as RoleRegistration['role'] | null,
  name: '',
  district: null as string | null,
  /** Of the lease, the licence or the department's letter. */
  number: '',
  /** At most one: its photo, or the RC's. */
  papers: [] as string[],
  validTo: '',
  mineral: null as Mineral | null,
  annualCapTonnes: '',
  boundary: null as BoundaryReading | null,
  location: null as Place | null,
  regNo: '',
  class: 'truck' as VehicleClass,
  capacityTonnes: '',
  tareTonnes: '',
};
export type Details = typeof BLANK;

export const SERVER_FIELDS = {
  leaseNo: 'number',
  licenceNo: 'number',
} as const;

export const papersOf = ({ fileUrl }: { fileUrl: string | null }): string[] =>
  fileUrl ? [fileUrl] : [];

export const siteDetails = (site: Site): Partial<Details> => ({
  validTo: typedDay(site.validTo),
  papers: papersOf(site),
  ...('leaseNo' in site
    ? {
        number: site.leaseNo,
        mineral: site.mineral,
        annualCapTonnes: String(site.annualCapTonnes),
        boundary: { boundary: site.boundary, areaHa: site.measuredHa },
      }
    : { number: site.licenceNo, location: placeAt(site.location) }),
});

export const vehicleDetails = (vehicle: Vehicle): Partial<Details> => ({
  regNo: formatPlate(vehicle.regNo),
  class: vehicle.class,
  capacityTonnes: String(vehicle.capacityTonnes),
  tareTonnes: String(vehicle.tareTonnes ?? ''),
  papers: papersOf(vehicle),
});

const anySite = ({ validTo, district, papers }: Details) => ({
  validTo: dayOf(validTo),
  district: district ?? undefined,
  fileUrl: papers[0],
});

export const leaseBody = (details: Details): NewLease => ({
  ...anySite(details),
  ...details.boundary!,
  leaseNo: details.number,
  mineral: details.mineral!,
  annualCapTonnes: numberOf(details.annualCapTonnes),
});

export const stockyardBody = (details: Details): NewStockyard => ({
  ...anySite(details),
  licenceNo: details.number,
  location: details.location!.point,
});

export const vehicleBody = (details: Details): NewVehicle => ({
  regNo: details.regNo,
  class: details.class,
  capacityTonnes: numberOf(details.capacityTonnes),
  tareTonnes: optional(details.tareTonnes, numberOf) ?? null,
  fileUrl: details.papers[0],
});

export function registrationBody(details: Details): RoleRegistration {
  const { role, name, district, number, papers } = details;
  return {
    role: role!,
    name,
    district: district!,
    lease: role === 'lessee' ? leaseBody(details) : undefined,
    stockyard: role === 'stockist' ? stockyardBody(details) : undefined,
    vehicle: role === 'transporter' ? vehicleBody(details) : undefined,
    documents:
      role === 'department'
        ? [{ kind: 'authority_letter', number, fileUrl: papers[0] }]
        : undefined,
  };
}
