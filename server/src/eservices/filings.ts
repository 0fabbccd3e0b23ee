import { DIRECTORATE, hasRole, OFFICERS } from '@mining-permits/contract/roles';
import type { Page, Paging } from '@mining-permits/contract/schemas/common';
import type { Complaint } from '@mining-permits/contract/schemas/eservices';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { cappedCount, given, pageOf } from '../db/paging';
import { users } from '../db/tables/accounts';
import type { applications, complaints, Step } from '../db/tables/eservices';
import { found } from '../refusal';
import type { Actor, Context } from '../services';
import { remark } from '../words';

// A filing is a complaint or an application: a user sends it to a district.

export type Table = typeof complaints | typeof applications;
type Row = Table['$inferSelect'];
export type FilingQuery = Paging & { state?: Row['state']; district?: string };

function whereVisible(table: Table, actor: Actor): SQL | undefined {
  if (hasRole(actor, DIRECTORATE)) return undefined;
  return actor.role === 'district_officer'
    ? eq(table.district, actor.district!)
    : eq(table.userId, actor.id);
}

const selectFrom = ({ db }: Context, table: Table) =>
  db.select().from(table).$dynamic();

export const listFilings = <Of extends Table>(
  context: Context,
  table: Of,
  query: FilingQuery
): Promise<Page<Of['$inferSelect']>> =>
  pageOf(
    selectFrom(context, table),
    {
      where: and(
        whereVisible(table, context.actor),
        given(query.state, state => sql`${table.state} = ${state}`),
        given(query.district, district => eq(table.district, district))
      ),
      by: [table.id],
      keyOf: row => [row.id],
    },
    query
  );

/** With `lock`, no other officer can act on it until the transaction ends. */
export async function visibleFiling<Of extends Table>(
  context: Context,
  table: Of,
  id: string,
  { lock = false } = {}
): Promise<Of['$inferSelect']> {
  const query = selectFrom(context, table).where(
    and(eq(table.id, id), whereVisible(table, context.actor))
  );
  return found((await (lock ? query.for('no key update') : query))[0]);
}

export const countFilings = (
  { db, actor }: Context,
  table: Table,
  states: readonly Row['state'][]
): Promise<number> =>
  cappedCount(
    db,
    table,
    and(whereVisible(table, actor), inArray(sql`${table.state}`, [...states]))
  );

export const stepNow = (
  { now }: Context,
  phrase: Step['phrase'],
  details: Pick<Step, 'district' | 'note'>
): Step => ({ phrase, at: now.toISOString(), ...details });

type Shown<Filing extends Row> = Omit<Filing, 'createdAt'> &
  Pick<Complaint, 'createdAt' | 'timeline' | 'sender'>;

/** Words each timeline and, for an officer, says who sent each. */
export async function presentFilings<Filing extends Row>(
  { db, actor, language }: Context,
  rows: Filing[]
): Promise<Shown<Filing>[]> {
  const senders = hasRole(actor, OFFICERS)
    ? await db
        .select({ id: users.id, name: users.name, mobile: users.mobile })
        .from(users)
        .where(
          inArray(
            users.id,
            rows.map(row => row.userId)
          )
        )
    : [];
  return rows.map(row => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    sender: senders.find(({ id }) => id === row.userId) ?? null,
    timeline: row.steps.map(({ phrase, at, district = null, note }) => {
      const { kind, message } = remark(language, phrase, { district });
      return { kind, at, message: note ? `${message}: ${note}` : message };
    }),
  }));
}

export const presenterOfOne =
  <Filing, View>(
    present: (context: Context, rows: Filing[]) => Promise<View[]>
  ) =>
  async (context: Context, row: Promise<Filing>): Promise<View> =>
    (await present(context, [await row]))[0]!;
