import { MINUTE_MS } from '@mining-permits/contract/time';
import { beforeAll } from 'vitest';
import { useCast } from '../permits/cast';

const ON_ROUTE = { lat: 25.8, lng: 80.336 };
export const kindsIn = event => event.alerts.map(alert => alert.kind).sort();

/** `useCast`, with a gate on the route in Banda, and ways to make more. */
export function useGates(server) {
  const cast = useCast(server);
  let strays = 1000;
  Object.assign(cast, {
    async addGate(details = {}) {
      const gate = await server.people.admin.post('/checkpoints', {
        name: 'Chilla bridge',
        district: 'Banda',
        location: ON_ROUTE,
        ...details,
      });
      const line = server.as(gate.key);
      return {
        ...gate,
        line,
        send: (vehicleRegNo, more = {}) =>
          line.post('/checkpoint-events', { vehicleRegNo, ...more }),
      };
    },
    /** A plate that nobody has registered, and that is near no other. */
    stray: () => `MP19HA${++strays}`,
    minutesAgo: minutes =>
      new Date(server.clock() - minutes * MINUTE_MS).toISOString(),
    wait: minutes => server.clock.advance(minutes * MINUTE_MS),
  });
  beforeAll(async () => void (cast.gate = await cast.addGate()));
  return cast;
}
