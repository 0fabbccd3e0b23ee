import { and, isNull } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { batched } from '../../db/batched';
import { anyOf, prepared } from '../../db/prepared';
import { checkpoints } from '../../db/tables/surveillance';
import { bearerOf, type Guard } from '../../http/access';
import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { hashOfKey, type Gate } from './gates';

const selectGates = prepared(db =>
  db
    .select()
    .from(checkpoints)
    .where(
      and(anyOf(checkpoints.keyHash, 'hashes'), isNull(checkpoints.retiredAt))
    )
);

export interface GateGuard extends Guard {
  gateOf(request: FastifyRequest): Gate;
}

/** Reads the database each time, so a rotated key stops at once. */
export function gateGuard({ store }: Services): GateGuard {
  const admitted = new WeakMap<FastifyRequest, Gate>();
  const gateWith = batched<string, Gate>(async hashes => {
    const gates = await selectGates(store.db, { hashes });
    return hashes.map(
      hash =>
        gates.find(gate => gate.keyHash === hash) ?? new Refusal('bad_gate_key')
    );
  });
  return {
    name: "a gate's key",
    async admit(request) {
      const gate = await gateWith(hashOfKey(bearerOf(request)));
      admitted.set(request, gate);
      return gate.id;
    },
    gateOf: request => admitted.get(request)!,
  };
}
