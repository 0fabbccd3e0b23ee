import fc from 'fast-check';
import { expect, it } from 'vitest';
import { auditStore } from '../../src/check/invariants';
import { permitFrom } from '../harness/people';
import { useServer } from '../harness/server';

// The model shares no code with the server. It counts in whole tonnes and hours.
const CAP = 150;
const CAPACITY = 25;
const [LESSEE, STOCKIST] = [0, 1];

function newModel() {
  const model = { hour: 0, stock: [60, 0], permits: [] };
  const live = p => !p.end && !p.unloaded && model.hour < p.until;
  const issuedOnLease = () =>
    model.permits
      .filter(p => p.issuer === LESSEE && p.end !== 'cancelled')
      .reduce((sum, p) => sum + p.tonnes, 0);
  const reverse = p => {
    p.end = 'cancelled';
    model.stock[p.issuer] += p.tonnes;
  };
  const when = (allowed, effect) => (allowed && effect(), allowed);
  return Object.assign(model, {
    live,
    issuedOnLease,
    produce: ({ tonnes }) => when(true, () => (model.stock[LESSEE] += tonnes)),
    writeOff: ({ issuer, tonnes }) =>
      when(
        tonnes <= model.stock[issuer],
        () => (model.stock[issuer] -= tonnes)
      ),
    issue: ({ issuer, truck, tonnes, hours, named }) =>
      when(
        tonnes <= Math.min(model.stock[issuer], CAPACITY) &&
          (issuer !== LESSEE || issuedOnLease() + tonnes <= CAP) &&
          !model.permits.some(p => p.truck === truck && live(p)),
        () => {
          model.stock[issuer] -= tonnes;
          model.permits.push({
            issuer,
            truck,
            tonnes,
            named,
            until: model.hour + hours,
          });
        }
      ),
    scan: (_, p) => when(live(p), () => (p.scanned = true)),
    cancel: (_, p) => when(live(p) && !p.scanned, () => reverse(p)),
    void: (_, p) => when(!p.end, () => reverse(p)),
    unload: (_, p) =>
      when(live(p), () =>
        Object.assign(p, {
          unloaded: true,
          end: p.named ? undefined : 'delivered',
        })
      ),
    deliver: ({ tonnes }, p) =>
      when(p.named && !p.end && tonnes <= p.tonnes, () => {
        p.end = 'delivered';
        model.stock[1 - p.issuer] += tonnes;
      }),
    wait: () => when(true, () => model.hour++),
  });
}

const ON_A_PERMIT = ['scan', 'cancel', 'void', 'unload', 'deliver', 'deliver'];
const step = fc.record({
  op: fc.constantFrom(
    'issue',
    'issue',
    'issue',
    'issue',
    'produce',
    'writeOff',
    'wait',
    ...ON_A_PERMIT
  ),
  issuer: fc.constantFrom(LESSEE, LESSEE, STOCKIST),
  truck: fc.nat(2),
  tonnes: fc.integer({ min: 1, max: 28 }),
  hours: fc.integer({ min: 1, max: 3 }),
  named: fc.boolean(),
  back: fc.nat(2),
});

const server = useServer({ startAt: '2030-02-01T00:00:00Z' });

async function newWorld() {
  const { people, clock } = server;
  const lessee = await people.lessee({
    tonnes: 60,
    lease: { annualCapTonnes: CAP },
  });
  const sellers = [lessee, await people.stockist()];
  const carrier = await people.transporter();
  const trucks = [
    carrier.vehicle,
    await carrier.addTruck(),
    await carrier.addTruck(),
  ];
  const ok = async answer => {
    const { status } = await answer;
    expect(status).toBeLessThan(500);
    return status === 200;
  };
  const entry = (who, kind, qtyTonnes) =>
    ok(
      who.try.post('/stock-entries', {
        kind,
        qtyTonnes,
        mineral: 'sand',
        reason: 'Count',
      })
    );
  const act = (who, p, action, body?) =>
    ok(who.try.post(`/permits/${p.id}/${action}`, body));
  const issued = [];
  return {
    sellers,
    carrier,
    issued,
    produce: ({ tonnes }) => entry(lessee, 'receipt', tonnes),
    writeOff: ({ issuer, tonnes }) =>
      entry(sellers[issuer], 'adjustment', -tonnes),
    async issue({ issuer, truck, tonnes, hours, named }) {
      const terms = {
        qtyTonnes: tonnes,
        validityHours: hours,
        receiverId: named ? sellers[1 - issuer].id : undefined,
      };
      const answer = await sellers[issuer].try.post(
        '/permits',
        permitFrom(sellers[issuer], trucks[truck], terms)
      );
      if (answer.status === 200) issued.push({ ...answer.body, issuer });
      return ok(answer);
    },
    scan: async (_, p) =>
      (await people.admin.get('/permits/verify', { qr: p.qrPayload }))
        .result === 'valid',
    cancel: (_, p) => act(sellers[p.issuer], p, 'cancel'),
    void: (_, p) => act(people.admin, p, 'void', { reason: 'Mistake' }),
    unload: (_, p) => act(carrier, p, 'unload'),
    deliver: ({ tonnes }, p) =>
      act(sellers[1 - p.issuer], p, 'deliver', { qtyTonnes: tonnes }),
    wait: () => (clock.advance(3_600_000), true),
  };
}

async function play(steps) {
  const [model, world] = [newModel(), await newWorld()];
  for (const move of steps) {
    const which = -1 - (move.back % model.permits.length);
    if (ON_A_PERMIT.includes(move.op) && model.permits.length === 0) continue;
    expect(await world[move.op](move, world.issued.at(which)), move.op).toBe(
      model[move.op](move, model.permits.at(which))
    );
  }

  for (const [index, seller] of world.sellers.entries()) {
    let running = 0;
    for (const entry of (
      await seller.get('/stock-entries', { limit: 200 })
    ).items.reverse()) {
      running += entry.qtyTonnes;
      expect(entry.balanceTonnes).toBe(running);
      expect(running).toBeGreaterThanOrEqual(0);
    }
    expect([
      running,
      (await seller.get('/stock')).items[0]?.qtyTonnes ?? 0,
    ]).toEqual([model.stock[index], model.stock[index]]);
  }
  const [lease] = (await world.sellers[LESSEE].get('/leases')).items;
  expect(lease.capUsedTonnes).toBe(model.issuedOnLease());
  const live = (await world.carrier.get('/permits', { only: 'live' })).items;
  expect(live.map(({ id }) => id).sort()).toEqual(
    world.issued
      .filter((_, index) => model.live(model.permits[index]))
      .map(({ id }) => id)
      .sort()
  );
}

it('agrees with an independent model over random operations', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 70 }), play),
    {
      seed: 2027,
      numRuns: 8,
      unbiased: true,
      endOnFailure: true,
    }
  );
  expect(await auditStore(server.services())).toEqual([]);
});
