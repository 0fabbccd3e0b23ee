import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { useServer } from '../harness/server';
import { newTrade } from '../market/trade';
import { useCast } from '../permits/cast';

const server = useServer({ testPayments: true });
const cast = useCast(server);

beforeAll(async () => {
  const { id } = await cast.issue({ receiverId: cast.stockist.id });
  await cast.stockist.post(`/permits/${id}/deliver`, { qtyTonnes: 19 });
  await cast.lessee.post(`/permits/${(await cast.issue()).id}/cancel`);
  await cast.issue();
  await cast.issue();

  const trade = await newTrade(server);
  await trade.placed();
  await trade.paid();
  const partSent = await trade.assigned(10);
  await trade.dispatch(partSent, 4);
  await trade.seller.post(`/orders/${partSent.id}/cancel`, {
    reason: 'Flooded',
  });
});

/** The findings after some damage, which is then rolled back. */
async function findingsAfter(damage) {
  const { store, keys } = server.services();
  return store
    .transaction(async db => {
      await db.execute(
        sql`alter table stock_entries disable trigger append_only`
      );
      await db.execute(sql.raw(damage));
      throw await auditStore({ store: { db }, keys });
    })
    .catch(findings => findings);
}

it('finds nothing wrong with a sound store', async () => {
  expect(await auditStore(server.services())).toEqual([]);
});

it.each([
  ['update balances set qty_kg = qty_kg + 1', 'A balance differs'],
  [
    "update stock_entries set balance_kg = 1 where kind = 'receipt'",
    'A running balance',
  ],
  [
    "update permits set state = 'issued' where state = 'cancelled'",
    'ledger entries do not match',
  ],
  [
    'update permits set delivered_kg = 20000 where delivered_kg > 0',
    'ledger entries do not match',
  ],
  [
    "insert into report_progress values (true, '2999-01-01')",
    'daily totals differ',
  ],
  ['delete from lease_years', 'yearly total differs'],
  [
    'update site_terms set annual_cap_kg = 59999 where annual_cap_kg > 0',
    'more than its annual cap',
  ],
  ["update permits set reg_no = 'UP01A0001'", 'two live permits'],
  [
    "update permits set number = number || '0' where state = 'cancelled'",
    'has a gap',
  ],
  ['update permits set qr_payload = reverse(qr_payload)', 'QR is not signed'],
  [
    'update orders set dispatched_kg = 1 where closed_at is null',
    "An order's tonnes",
  ],
  ['update permits set order_id = null', "An order's tonnes"],
  [
    "update permits set state = 'cancelled' where order_id is not null",
    "An order's tonnes",
  ],
  ['delete from refunds', "An order's payments"],
  ['update refunds set paise = paise + 1', "An order's payments"],
  ["update payments set status = 'failed'", "An order's payments"],
  ['update orders set paid_at = created_at', "An order's payments"],
  ['update orders set closed_at = created_at', "An order's payments"],
])('notices: %s', async (damage, finding) => {
  expect(await findingsAfter(damage)).toContainEqual(
    expect.stringContaining(finding)
  );
});
