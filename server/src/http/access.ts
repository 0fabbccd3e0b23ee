import { hasRole, type Role } from '@mining-permits/contract/roles';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Actor } from '../services';
import type { Api } from './api';

/** Admits a caller that is not a user, such as a gate. */
export interface Guard {
  name: string;
  /** Gives the caller's id, or throws a Refusal. */
  admit(request: FastifyRequest): Promise<string>;
}

/**
 * Who may call a route: anyone; any valid token, even a suspended user's; any
 * user who is not suspended; active users of these roles; or a guard's caller.
 */
export type Access = 'public' | 'session' | 'user' | readonly Role[] | Guard;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that needs a user. */
    actor: Actor;
    /** The user's or the gate's id; empty on a public route. */
    callerId: string;
  }
  interface FastifyInstance {
    /** The user behind a token. Throws a Refusal if it is not good now. */
    actorFor(token: string): Promise<Actor>;
    /** Every API route with its access rule. */
    accessRules: { method: string; url: string; access: Access }[];
  }
}

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

function checkStanding(actor: Actor, access: 'user' | readonly Role[]): void {
  if (actor.status === 'suspended') throw new Refusal('suspended');
  if (access === 'user') return;
  if (actor.status === 'pending') throw new Refusal('awaiting_approval');
  if (!hasRole(actor, access)) throw new Refusal('forbidden');
}

/** Routes are closed by default: one with no rule stops the server starting. */
export function enforceAccess(api: Api): void {
  api.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} has no access rule`);
    api.accessRules.push({
      method: String(method),
      url,
      access: config.access,
    });
  });
  api.decorateRequest('actor');
  api.decorateRequest('callerId', '');
  api.addHook('onRequest', async request => {
    const access = request.routeOptions.config.access!;
    if (access === 'public') return;
    if (typeof access === 'object' && 'admit' in access) {
      request.callerId = await access.admit(request);
      return;
    }
    request.actor = await api.actorFor(bearerOf(request));
    request.callerId = request.actor.id;
    if (access !== 'session') checkStanding(request.actor, access);
  });
}
