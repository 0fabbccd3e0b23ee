import { indianYear } from '@mining-permits/contract/time';
import { sql } from 'drizzle-orm';
import { bulkInsert } from '../db/bulkInsert';
import type { Db } from '../db/store';
import { leaseYears } from '../db/tables/permits';
import type { PermitRow } from './state';

const add = bulkInsert(
  leaseYears,
  sql`on conflict (site_id, year) do update
    set issued_kg = ${leaseYears}.issued_kg + excluded.issued_kg`
);

/** Counts permits towards their leases' years, or with -1 takes them out. */
export const countTowardsCaps = (
  tx: Db,
  rows: PermitRow[],
  sign: 1 | -1
): Promise<unknown> =>
  add(
    tx,
    rows
      .filter(({ type }) => type === 'eMM11')
      .map(({ sourceId, issuedAt, qtyKg }) => ({
        siteId: sourceId,
        year: indianYear(issuedAt),
        issuedKg: sign * qtyKg,
      }))
  );
