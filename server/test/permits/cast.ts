import { beforeAll } from 'vitest';
import { permitFrom } from '../harness/people';

/** The people of one trade, and `issue`, which puts 20 t on a fresh truck. */
export function useCast(server) {
  const cast = {
    async issue(overrides = {}) {
      const { lessee, carrier } = cast;
      return lessee.post(
        '/permits',
        permitFrom(lessee, await carrier.addTruck(), overrides)
      );
    },
    stockOf: async who => (await who.get('/stock')).items[0]?.qtyTonnes ?? 0,
  };
  beforeAll(async () => {
    const { people } = server;
    Object.assign(cast, {
      lessee: await people.lessee({ tonnes: 10_000 }),
      stockist: await people.stockist(),
      carrier: await people.transporter(),
      officer: await people.officer(),
    });
  });
  return cast;
}
