import { paddedPart, plateKey } from '@mining-permits/contract/plates';
import { squeeze } from '@mining-permits/contract/typing';
import { eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { lookUpPart, someOf } from '../db/search';
import type { Db } from '../db/store';
import { vehicles } from '../db/tables/vehicles';

/** Any part of a plate, with or without its zeros, or a whole plate in any spelling. */
const plateMatcher =
  (holds: (column: SQL, part: string) => SQL) =>
  (typed: string, column: SQLWrapper = vehicles.regNo): SQL | undefined => {
    const [part, plate] = [squeeze(typed), sql`${column}`];
    return part
      ? or(
          ...[...new Set([part, paddedPart(typed)])].map(spelling =>
            holds(plate, spelling)
          ),
          eq(plate, plateKey(typed) ?? part)
        )
      : sql`false`;
  };

/** For rows that are being read anyway. */
export const wherePlateHas = plateMatcher(
  (column, part) => sql`strpos(${column}, ${part}) > 0`
);

/** The same, in the form that the indexes of vehicles and alerts answer. */
export const lookUpPlatePart = plateMatcher(lookUpPart);

/** Some registered plates that hold this part, in no order. */
export const platesWith = (
  db: Db,
  typed: string,
  limit: number
): Promise<string[]> =>
  someOf(db, vehicles.regNo, lookUpPlatePart(typed), limit);
