import type { Mineral } from '@mining-permits/contract/enums';
import { toKg } from '@mining-permits/contract/quantities';
import {
  DIRECTORATE,
  hasRole,
  SELLERS,
  TRADERS,
} from '@mining-permits/contract/roles';
import type {
  NewStockEntry,
  StockEntry,
} from '@mining-permits/contract/schemas/stock';
import { indianDay } from '@mining-permits/contract/time';
import { and, eq, gte } from 'drizzle-orm';
import { visibleUser } from '../accounts/users';
import { sites, siteTerms } from '../db/tables/sites';
import { receivePermit } from '../permits/endings';
import { Refusal } from '../refusal';
import type { Context } from '../services';
import { moveStock } from './ledger';
import { presentEntry } from './queries';

async function mines(
  { db, actor, now }: Context,
  mineral: Mineral
): Promise<boolean> {
  const leases = await db
    .select({ id: sites.id })
    .from(sites)
    .innerJoin(siteTerms, eq(siteTerms.id, sites.termsId))
    .where(
      and(
        eq(sites.ownerId, actor.id),
        eq(siteTerms.mineral, mineral),
        gte(siteTerms.validTo, indianDay(now))
      )
    );
  return actor.role === 'lessee' && leases.length > 0;
}

function checkAdjustment({ actor }: Context, input: NewStockEntry): void {
  if (input.qtyTonnes === 0) {
    throw new Refusal('adjustment_is_zero', { field: 'qtyTonnes' });
  }
  if (input.qtyTonnes > 0 && !hasRole(actor, DIRECTORATE)) {
    throw new Refusal('adjust_down_only', { field: 'qtyTonnes' });
  }
  if (!input.reason) throw new Refusal('field_required', { field: 'reason' });
}

async function confirmPermit(
  context: Context,
  permitId: string,
  { kind, mineral, qtyTonnes }: NewStockEntry
): Promise<StockEntry> {
  if (kind !== 'receipt') {
    throw new Refusal('permit_needs_receipt', { field: 'permitId' });
  }
  const { entry, number } = await receivePermit(context, permitId, qtyTonnes);
  if (entry.mineral !== mineral) {
    throw new Refusal('receipt_wrong_mineral', {
      field: 'mineral',
      mineral: entry.mineral,
    });
  }
  return presentEntry(entry, number);
}

export async function recordEntry(
  context: Context,
  input: NewStockEntry
): Promise<StockEntry> {
  const { kind, mineral, qtyTonnes, permitId, reason = null } = input;
  const owner = await visibleUser(context, input.ownerId);
  if (kind === 'adjustment') checkAdjustment(context, input);
  else if (owner.id !== context.actor.id) throw new Refusal('forbidden');
  else if (qtyTonnes <= 0) {
    throw new Refusal('quantity_not_positive', { field: 'qtyTonnes' });
  }
  if (permitId) return confirmPermit(context, permitId, input);

  // A buyer's stock comes only by permit, but may need correcting too.
  const holders = kind === 'adjustment' ? TRADERS : SELLERS;
  if (!hasRole(owner, holders)) throw new Refusal('owner_holds_no_stock');
  if (kind === 'receipt' && !(await mines(context, mineral))) {
    throw new Refusal('receipt_needs_permit', { field: 'mineral' });
  }
  const entry = await moveStock(context.db, {
    ownerId: owner.id,
    mineral,
    kind,
    qtyKg: toKg(qtyTonnes),
    permitId: null,
    reason,
    at: context.now,
  });
  return presentEntry(entry, null);
}
