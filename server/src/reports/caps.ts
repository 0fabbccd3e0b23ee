import { toTonnes } from '@mining-permits/contract/quantities';
import type { CapReport } from '@mining-permits/contract/schemas/reports';
import { dayEnd, dayStart, indianYear } from '@mining-permits/contract/time';
import { and, eq, gte, isNotNull, isNull, lt, or } from 'drizzle-orm';
import { given } from '../db/paging';
import type { Store } from '../db/store';
import { users } from '../db/tables/accounts';
import { leaseYears } from '../db/tables/permits';
import { sites, siteTerms } from '../db/tables/sites';
import type { Scope } from './figures';

/** Every lease in force in the year, against its last cap of that year. */
export async function capReport(
  { db }: Store,
  { to, district }: Scope
): Promise<CapReport> {
  const year = indianYear(dayStart(to));
  const yearEnd = dayEnd(`${year}-12-31`);
  const rows = await db
    .select({
      leaseId: sites.id,
      leaseNo: sites.number,
      ownerName: users.name,
      district: sites.district,
      mineral: siteTerms.mineral,
      capKg: siteTerms.annualCapKg,
      usedKg: leaseYears.issuedKg,
    })
    .from(sites)
    .innerJoin(users, eq(users.id, sites.ownerId))
    .innerJoin(siteTerms, eq(siteTerms.siteId, sites.id))
    .leftJoin(
      leaseYears,
      and(eq(leaseYears.siteId, sites.id), eq(leaseYears.year, year))
    )
    .where(
      and(
        eq(sites.kind, 'lease'),
        lt(siteTerms.approvedAt, yearEnd),
        or(
          isNull(siteTerms.supersededAt),
          gte(siteTerms.supersededAt, yearEnd)
        ),
        or(
          gte(siteTerms.validTo, `${year}-01-01`),
          isNotNull(leaseYears.issuedKg)
        ),
        given(district, name => eq(sites.district, name))
      )
    )
    .orderBy(sites.number);
  const items = rows
    .map(({ capKg, usedKg, mineral, ...lease }) => ({
      ...lease,
      mineral: mineral!,
      capTonnes: toTonnes(capKg!),
      usedTonnes: toTonnes(usedKg ?? 0),
      // Rounded down, so that 100 means that the cap is really used up.
      usedPercent: Math.floor(((usedKg ?? 0) * 1000) / capKg!) / 10,
    }))
    .sort((a, b) => b.usedPercent - a.usedPercent);
  return { year, leases: items.length, items };
}
