import type { AlertKind } from '@mining-permits/contract/enums';
import { DEFAULT_PAGE_SIZE, MAX_COUNT } from '@mining-permits/contract/limits';
import type {
  Alert,
  AlertGroup,
  AlertQuery,
} from '@mining-permits/contract/schemas/alerts';
import type { Page } from '@mining-permits/contract/schemas/common';
import { sql } from 'drizzle-orm';
import { Refusal } from '../../refusal';
import type { Context } from '../../services';
import { alertsById, presentAlert } from './present';
import { cursorOf, queueHead, type Place } from './queue';

const presentAll = async (
  { db, language }: Context,
  places: { id: string }[]
): Promise<Alert[]> =>
  (
    await alertsById(
      db,
      places.map(({ id }) => id)
    )
  ).map(view => presentAlert(view, language));

export async function listAlerts(
  context: Context,
  query: AlertQuery
): Promise<Page<Alert>> {
  const { limit = DEFAULT_PAGE_SIZE, cursor } = query;
  const places = await queueHead<Place>(
    context,
    query,
    sql`tier, created_at as at, id`,
    limit + 1,
    cursor
  );
  return {
    items: await presentAll(context, places.slice(0, limit)),
    nextCursor: places.length > limit ? cursorOf(places[limit - 1]!) : null,
  };
}

interface Member {
  id: string;
  plate: string;
  kind: AlertKind;
}

/** The head of the queue by plate, the largest group first. */
export async function groupAlerts(
  context: Context,
  query: AlertQuery
): Promise<Page<AlertGroup>> {
  const { limit = DEFAULT_PAGE_SIZE, cursor = '0' } = query;
  if (!/^\d{1,4}$/.test(cursor)) throw new Refusal('bad_cursor');
  const columns = sql`id, reg_no as plate, kind`;
  const byPlate = new Map<string, Member[]>();
  for (const member of await queueHead<Member>(
    context,
    query,
    columns,
    MAX_COUNT
  )) {
    if (!byPlate.has(member.plate)) byPlate.set(member.plate, []);
    byPlate.get(member.plate)!.push(member);
  }
  const end = Number(cursor) + limit;
  const groups = [...byPlate.values()]
    .sort((a, b) => b.length - a.length)
    .slice(Number(cursor), end);
  const firsts = await presentAll(
    context,
    groups.map(members => members[0]!)
  );
  return {
    items: groups.map((members, index) => ({
      vehicleRegNo: members[0]!.plate,
      count: members.length,
      kinds: [...new Set(members.map(({ kind }) => kind))],
      alertIds: members.map(({ id }) => id),
      first: firsts[index]!,
    })),
    nextCursor: end < byPlate.size ? String(end) : null,
  };
}
