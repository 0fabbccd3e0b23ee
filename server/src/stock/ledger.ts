import type { Mineral } from '@mining-permits/contract/enums';
import { sql } from 'drizzle-orm';
import { newId } from '../db/columns';
import { bulkInsert } from '../db/bulkInsert';
import { statement } from '../db/prepared';
import type { Db } from '../db/store';
import { balances, stockEntries } from '../db/tables/stock';
import { Refusal } from '../refusal';

export type Entry = Omit<typeof stockEntries.$inferSelect, 'seq'>;
export type Movement = Omit<Entry, 'id' | 'balanceKg'>;

export interface Holding {
  ownerId: string;
  mineral: Mineral;
}

const selectForUpdate = statement<Holding & { kg: number }>(sql`
  select owner_id as "ownerId", mineral, qty_kg::float8 as kg
  from unnest(
    ${sql.placeholder('owners')}::uuid[], ${sql.placeholder('minerals')}::text[]
  ) as wanted(owner_id, mineral)
  join ${balances} using (owner_id, mineral)
  order by owner_id, mineral
  for update of ${balances}`);

/** The kilograms in each holding, locked until the transaction ends. */
export async function lockBalances(
  tx: Db,
  holdings: Holding[]
): Promise<number[]> {
  const rows = await selectForUpdate(tx, {
    owners: holdings.map(({ ownerId }) => ownerId),
    minerals: holdings.map(({ mineral }) => mineral),
  });
  return holdings.map(
    ({ ownerId, mineral }) =>
      rows.find(row => row.ownerId === ownerId && row.mineral === mineral)
        ?.kg ?? 0
  );
}

/** The one place that keeps a balance from going below zero. */
export function entryFor(heldKg: number, movement: Movement): Entry {
  const balanceKg = heldKg + movement.qtyKg;
  if (balanceKg < 0) throw new Refusal('exceeds_stock', { field: 'qtyTonnes' });
  return { id: newId(), balanceKg, ...movement };
}

const insertEntries = bulkInsert(stockEntries);
const setBalances = bulkInsert(
  balances,
  sql`on conflict (owner_id, mineral) do update set qty_kg = excluded.qty_kg`
);

/** Takes at most one entry for each holding, which must be locked. */
export async function saveEntries(tx: Db, entries: Entry[]): Promise<void> {
  await Promise.all([
    insertEntries(tx, entries),
    setBalances(
      tx,
      entries.map(({ ownerId, mineral, balanceKg }) => ({
        ownerId,
        mineral,
        qtyKg: balanceKg,
      }))
    ),
  ]);
}

export async function moveStock(tx: Db, movement: Movement): Promise<Entry> {
  const { ownerId, mineral } = movement;
  const opened = await tx
    .insert(balances)
    .values({ ownerId, mineral, qtyKg: 0 })
    .onConflictDoNothing()
    .returning();
  if (movement.kind === 'opening' && opened.length === 0) {
    throw new Refusal('opening_not_first', { field: 'mineral', mineral });
  }
  const [heldKg] = await lockBalances(tx, [movement]);
  const entry = entryFor(heldKg!, movement);
  await saveEntries(tx, [entry]);
  return entry;
}
