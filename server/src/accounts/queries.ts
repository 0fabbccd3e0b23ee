import {
  DIRECTORATE,
  hasRole,
  RECEIVERS,
} from '@mining-permits/contract/roles';
import type {
  Receiver,
  User,
  UserDetail,
  UserQuery,
} from '@mining-permits/contract/schemas/accounts';
import type { Page } from '@mining-permits/contract/schemas/common';
import { mobileKey, plainText } from '@mining-permits/contract/typing';
import { and, eq, ilike, inArray, like, ne, or, type SQL } from 'drizzle-orm';
import { cappedCount, given, mapPage, pageOf } from '../db/paging';
import { containing, lookUpPart, whereFew } from '../db/search';
import type { Db } from '../db/store';
import { users } from '../db/tables/accounts';
import type { Context } from '../services';
import { listLeases, listStockyards } from '../sites/queries';
import { listVehicles } from '../vehicles/queries';
import { actionsOn } from './powers';
import {
  documentsOf,
  presentUser,
  versionOf,
  visibleUser,
  whereAwaiting,
  whereOverseenBy,
} from './users';

const RECEIVERS_SHOWN = 10;

const whereNamed = (typed: string): SQL => ilike(users.name, containing(typed));

async function whereUserHas(db: Db, q: string): Promise<SQL | undefined> {
  const digits = mobileKey(q) ?? plainText(q);
  const lookUp = or(
    lookUpPart(users.name, q, ilike),
    lookUpPart(users.mobile, digits)
  );
  return (
    (await whereFew(db, users.id, lookUp)) ??
    or(whereNamed(q), like(users.mobile, containing(digits)))
  );
}

export async function listUsers(
  { db, actor }: Context,
  query: UserQuery
): Promise<Page<User>> {
  const page = await pageOf(
    db.select().from(users).$dynamic(),
    {
      where: and(
        whereOverseenBy(actor),
        query.q ? await whereUserHas(db, query.q) : undefined,
        given(query.role, role => eq(users.role, role)),
        given(query.status, status => eq(users.status, status)),
        given(query.district, district => eq(users.district, district)),
        query.awaiting ? whereAwaiting : undefined
      ),
      by: [users.id],
      keyOf: row => [row.id],
    },
    query
  );
  return mapPage(page, presentUser);
}

export async function userDetail(
  context: Context,
  id: string
): Promise<UserDetail> {
  const user = await visibleUser(context, id);
  // Before the rest, so that the version is never newer than what is shown.
  const documents = await documentsOf(context.db, id);
  const [leases, stockyards, vehicles] = await Promise.all([
    listLeases(context, { ownerId: id }),
    listStockyards(context, { ownerId: id }),
    listVehicles(context, { transporterId: id }),
  ]);
  return {
    ...presentUser(user),
    documents,
    leases: leases.items,
    stockyards: stockyards.items,
    vehicles: vehicles.items,
    version: versionOf(user, documents),
    actions: actionsOn(context.actor, user),
  };
}

/** By part of a name, or by a whole mobile number, so that none can be fished for. */
export async function findReceivers(
  { db, actor }: Context,
  q: string
): Promise<Page<Receiver>> {
  const rows = await db
    .select()
    .from(users)
    .where(
      and(
        inArray(users.role, RECEIVERS),
        eq(users.status, 'active'),
        ne(users.id, actor.id),
        or(whereNamed(q), eq(users.mobile, mobileKey(q) ?? ''))
      )
    )
    .orderBy(users.name)
    .limit(RECEIVERS_SHOWN);
  const items = rows.map(({ id, name, role, district, mobile }) => ({
    id,
    name: name ?? '',
    role: role!,
    district: district!,
    mobileEnd: mobile.slice(-4),
  }));
  return { items, nextCursor: null };
}

export const countRegistrations = async ({
  db,
  actor,
}: Context): Promise<Record<string, number>> =>
  hasRole(actor, DIRECTORATE)
    ? { registrations: await cappedCount(db, users, whereAwaiting) }
    : {};
