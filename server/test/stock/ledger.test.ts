import { expect, it } from 'vitest';
import { useServer } from '../harness/server';
import { useCast } from '../permits/cast';

const server = useServer();
const cast = useCast(server);
const record = async (who, kind, qtyTonnes, more = {}) =>
  (
    await who.try.post('/stock-entries', {
      kind,
      mineral: 'sand',
      qtyTonnes,
      ...more,
    })
  ).body;

it('takes an opening stock only as the first entry', async () => {
  const lessee = await server.people.lessee();
  expect((await record(lessee, 'opening', 0)).code).toBe(
    'quantity_not_positive'
  );
  expect((await record(lessee, 'opening', 1.0005)).code).toBe(
    'field_too_precise'
  );
  expect((await record(lessee, 'opening', '3')).code).toBe('field_wrong_type');
  expect((await record(lessee, 'receipt', 0.1)).balanceTonnes).toBe(0.1);
  expect((await record(lessee, 'receipt', 0.2)).balanceTonnes).toBe(0.3);
  expect((await record(lessee, 'opening', 5)).code).toBe('opening_not_first');
  expect(
    (await record(lessee, 'opening', 5, { mineral: 'gitti' })).balanceTonnes
  ).toBe(5);
});

it("takes a receipt with no permit only as a lease's own production", async () => {
  expect(
    (await record(cast.lessee, 'receipt', 5, { mineral: 'granite' })).code
  ).toBe('receipt_needs_permit');
  expect((await record(cast.stockist, 'receipt', 5)).code).toBe(
    'receipt_needs_permit'
  );
});

it('treats a receipt with a permit as its delivery', async () => {
  const { id: permitId, number } = await cast.issue({
    receiverId: cast.stockist.id,
  });
  const receive = more =>
    record(cast.stockist, 'receipt', 19, { permitId, ...more });
  expect((await receive({ mineral: 'granite' })).code).toBe(
    'receipt_wrong_mineral'
  );
  expect(await receive({})).toMatchObject({
    balanceTonnes: 19,
    permitNumber: number,
  });
  expect((await receive({})).code).toBe('permit_delivered');
});

it('lets an owner adjust down, and the directorate either way, with a reason', async () => {
  const owner = await server.people.stockist({ tonnes: 10 });
  const why = { reason: 'Survey' };
  const theirs = { ...why, ownerId: owner.id };
  expect((await record(owner, 'adjustment', -1)).field).toBe('reason');
  expect((await record(owner, 'adjustment', 1, why)).code).toBe(
    'adjust_down_only'
  );
  expect((await record(owner, 'adjustment', -10.001, why)).code).toBe(
    'exceeds_stock'
  );
  expect((await record(owner, 'adjustment', -10, why)).balanceTonnes).toBe(0);
  expect((await record(cast.lessee, 'adjustment', -1, theirs)).code).toBe(
    'not_found'
  );
  expect((await record(cast.officer, 'adjustment', 1, theirs)).code).toBe(
    'forbidden'
  );
  expect((await record(server.people.admin, 'opening', 1, theirs)).code).toBe(
    'forbidden'
  );
  expect(
    (await record(server.people.admin, 'adjustment', 7, theirs)).balanceTonnes
  ).toBe(7);

  const stranger = await server.people.officer('Agra');
  expect(
    (await stranger.try.get('/stock-entries.csv', { ownerId: owner.id })).status
  ).toBe(404);
  const { items } = await cast.officer.get('/stock-entries', {
    ownerId: owner.id,
  });
  expect(items.map(entry => [entry.qtyTonnes, entry.balanceTonnes])).toEqual([
    [7, 7],
    [-10, 0],
    [10, 10],
  ]);
});

it('exports the ledger with numbers as numbers and text as text', async () => {
  const owner = await server.people.stockist({ tonnes: 10 });
  await record(owner, 'adjustment', -2.5, { reason: '=SUM(A1), "wet"' });
  const csv = (await owner.try.get('/stock-entries.csv')).bytes.toString();
  expect(csv.replace(/\d{4}-\d\d-\d\d [\d:]{8}/g, 'AT').split('\n')).toEqual([
    '\ufeffTime (IST),Mineral,Movement,Tonnes,Balance (tonnes),Permit,Reason',
    `AT,Sand,Adjustment,-2.5,7.5,,"'=SUM(A1), ""wet"""`,
    'AT,Sand,Opening stock,10,10,,',
    '',
  ]);
});
