import { isOpen } from '@mining-permits/contract/permitState';
import {
  parsePermitNumber,
  permitNumber,
} from '@mining-permits/contract/permitTerms';
import { hasRole, OFFICERS, SELLERS } from '@mining-permits/contract/roles';
import type { PermitQuery } from '@mining-permits/contract/schemas/permits';
import { squeeze } from '@mining-permits/contract/typing';
import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { beyond, given, onDays } from '../db/paging';
import { rowsOf } from '../db/prepared';
import { permits, permitSequences } from '../db/tables/permits';
import type { Actor, Context } from '../services';
import { platesWith, wherePlateHas } from '../vehicles/queries';
import { whereUnexpired, type PermitRow } from './state';

// One party's permits in one state lie in an index as a run, newest last, and
// so do one plate's. A search reads the ends of a few runs, never a history.

/** Part of a plate that fits more vehicles than this is met often in any run. */
const FEW_PLATES = 400;

function partiesOf(actor: Actor, { only }: PermitQuery): SQL[] {
  const received = eq(permits.receiverId, actor.id);
  if (only === 'incoming') return [received];
  if (hasRole(actor, OFFICERS)) return [sql`true`];
  if (actor.role === 'transporter') return [eq(permits.carrierId, actor.id)];
  return hasRole(actor, SELLERS)
    ? [eq(permits.issuerId, actor.id), received]
    : [received];
}

const storedStatesOf = ({ state, only }: PermitQuery): PermitRow['state'][] =>
  permits.state.enumValues.filter(
    stored =>
      (!only || isOpen(stored)) &&
      (!state || state === stored || (state === 'expired' && isOpen(stored)))
  );

/** A whole number, or a sequence in any series. */
function whereNumber(typed: string): SQL {
  const digits = squeeze(typed);
  if (!/^\d{1,9}$/.test(digits))
    return eq(permits.number, parsePermitNumber(typed) ?? '');
  const ending = permitNumber('', Number(digits));
  return sql`${permits.number} = any(array(select series || ${ending} from ${permitSequences}))`;
}

const whereFiltered = (query: PermitQuery, now: Date): SQL | undefined =>
  and(
    query.state === 'expired' ? lte(permits.validUntil, now) : undefined,
    query.only === 'live' || isOpen(query.state)
      ? whereUnexpired(now)
      : undefined,
    query.only === 'live' ? isNull(permits.unloadedAt) : undefined,
    given(query.type, type => eq(permits.type, type)),
    onDays(permits.issuedAt, query),
    given(query.number, whereNumber),
    given(query.orderId, id => eq(permits.orderId, id)),
    given(query.vehicle, part => wherePlateHas(part, permits.regNo)),
    given(query.cursor, cursor =>
      beyond(cursor, [permits.issuedAt, permits.id])
    )
  );

/** The ids of the newest permits that match and are open to the user. */
export async function findPermits(
  { db, actor, now }: Context,
  query: PermitQuery,
  count: number
): Promise<string[]> {
  const [parties, states] = [partiesOf(actor, query), storedStatesOf(query)];
  const plates = query.vehicle
    ? await platesWith(db, query.vehicle, FEW_PLATES)
    : undefined;

  const newest = sql`order by issued_at desc, id desc limit ${count}`;
  const runs = (
    column: SQL,
    values: string[],
    where: SQL | undefined
  ): SQL => sql`
    select run.* from unnest(${sql.param(values)}::text[]) as head, lateral (
      select id, issued_at from ${permits} where ${column} = head and ${where} ${newest}
    ) as run`;
  const branches =
    plates && plates.length < FEW_PLATES
      ? [
          runs(
            sql`reg_no`,
            plates,
            and(
              or(...parties),
              inArray(permits.state, states),
              whereFiltered({ ...query, vehicle: undefined }, now)
            )
          ),
        ]
      : parties.map(party =>
          runs(sql`state`, states, and(party, whereFiltered(query, now)))
        );
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`select id from (${sql.join(branches, sql` union all `)}) as found ${newest}`
  );
  return rows.map(({ id }) => id);
}
