import { MAX_VALIDITY_HOURS } from '@mining-permits/contract/limits';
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
import {
  permits,
  permitSequences,
  WHOLE_HOURS_VALID,
} from '../db/tables/permits';
import type { Actor, Context } from '../services';
import { platesWith, wherePlateHas } from '../vehicles/plateSearch';
import { whereUnexpired, type PermitRow } from './state';

// One party's permits in one state lie in an index as a run, newest last, and
// so do one plate's. A search reads the ends of a few runs, never a history.

/** Part of a plate that fits more vehicles than this is met often in any run. */
const FEW_PLATES = 500;
const EVERY_PARTY = sql`true`;
const VALIDITIES = Array.from(
  { length: MAX_VALIDITY_HOURS },
  (_, n) => `${n + 1}`
);

function partiesOf(actor: Actor, { only }: PermitQuery): SQL[] {
  const received = eq(permits.receiverId, actor.id);
  if (only === 'incoming') return [received];
  if (hasRole(actor, OFFICERS)) return [EVERY_PARTY];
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

/** A condition on `head`, for each of whose values it is one run of an index. */
interface Runs {
  heads: string[];
  where: SQL | undefined;
}

async function runsFor(
  { db, actor, now }: Context,
  query: PermitQuery
): Promise<Runs[]> {
  const [parties, states] = [partiesOf(actor, query), storedStatesOf(query)];
  const inStates = inArray(permits.state, states);
  if (query.vehicle) {
    const plates = await platesWith(db, query.vehicle, FEW_PLATES);
    if (plates.length < FEW_PLATES) {
      const rest = whereFiltered({ ...query, vehicle: undefined }, now);
      return [
        {
          heads: plates,
          where: and(sql`reg_no = head`, or(...parties), inStates, rest),
        },
      ];
    }
  }
  const filtered = whereFiltered(query, now);
  const seesAll = parties[0] === EVERY_PARTY;
  // A rare state's run might be read to its end for a plate that is not in it.
  if (seesAll && query.vehicle && !query.state && !query.only && !query.type)
    return [{ heads: [''], where: filtered }];
  // Each length of validity has its own run, whose live end is stepped over.
  if (seesAll && query.state === 'expired' && !query.type) {
    const ranOut = sql`${WHOLE_HOURS_VALID} = head::int
      and issued_at <= ${now.toISOString()}::timestamptz - head::int * interval '1 hour'`;
    return [{ heads: VALIDITIES, where: and(ranOut, inStates, filtered) }];
  }
  return parties.map(party => ({
    heads: states,
    where: and(sql`state = head`, party, filtered),
  }));
}

/** The ids of the newest permits that match and are open to the user. */
export async function findPermits(
  context: Context,
  query: PermitQuery,
  count: number
): Promise<string[]> {
  const newest = sql`order by issued_at desc, id desc limit ${count}`;
  const branches = (await runsFor(context, query)).map(
    ({ heads, where }) => sql`
      select run.* from unnest(${sql.param(heads)}::text[]) as head, lateral (
        select id, issued_at from ${permits} where ${where} ${newest}
      ) as run`
  );
  const rows = await rowsOf<{ id: string }>(
    context.db,
    sql`select id from (${sql.join(branches, sql` union all `)}) as found ${newest}`
  );
  return rows.map(({ id }) => id);
}
