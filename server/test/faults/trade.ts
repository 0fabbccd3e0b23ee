import { randomUUID } from 'node:crypto';
import { caller, overHttp } from '../harness/caller';
import { BANDA, KANPUR, permitFrom, population } from '../harness/people';
import { startProcess } from '../harness/processes';

export const serve = (location, env?) =>
  startProcess(location, { args: ['serve', '--test-payments'], env });

/**
 * People on a fresh server process, and three kinds of write that they make.
 * Calls go to `trade.address`, which a test may point at another process.
 */
export async function openTrade(server) {
  const trade = { address: server.address };
  const send = (...request) => overHttp(trade.address)(...request);
  const people = await population(
    send,
    /Set-up code: (\d+)/.exec(server.output())[1]
  );
  const [lessee, carrier, buyer] = [
    await people.lessee({ tonnes: 900_000 }),
    await people.transporter(),
    await people.citizen(),
  ];
  const { key } = await people.admin.post('/checkpoints', {
    name: 'Gate',
    district: 'Banda',
    location: KANPUR,
  });
  const offer = await lessee.post('/offers', {
    mineral: 'sand',
    pricePerTonne: 800,
    availableTonnes: 100_000,
  });

  /** A request that can be sent again and again under one Idempotency-Key. */
  const retryable = (who, path, body) => {
    const headers = { 'idempotency-key': randomUUID() };
    return () => who.try.post(path, body, headers);
  };
  return Object.assign(trade, {
    people,
    lessee,
    gateKey: key,
    retryable,
    // The trip is of no length, so that one truck serves for every permit.
    permit: async (truck = carrier.vehicle) =>
      retryable(
        lessee,
        '/permits',
        permitFrom(lessee, truck, {
          destPoint: BANDA,
          loadingPoint: BANDA,
          endsPreviousTrip: true,
        })
      ),
    event: async () =>
      retryable(caller(send, key), '/checkpoint-events', {
        vehicleRegNo: 'MP19HA1234',
        id: randomUUID(),
      }),
    async payment() {
      const order = await buyer.post('/orders', {
        offerId: offer.id,
        qtyTonnes: 1,
        deliveryPoint: KANPUR,
      });
      return retryable(buyer, `/orders/${order.id}/pay`, { outcome: 'paid' });
    },
  });
}

/** Every page of a list. */
export async function allOf(who, path, query = {}) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await who.get(path, { ...query, limit: 200, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
