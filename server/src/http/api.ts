import type { TypeBoxTypeProvider } from '@fastify/type-provider-typebox';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { Context, Services } from '../services';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  TypeBoxTypeProvider
>;

/** Runs in every process, so it claims its rows or takes a `job` lock. */
export interface TimedJob {
  name: string;
  cron: string;
  run(services: Services): Promise<void>;
}

/** What one part of the product adds to the server. */
export interface Area {
  /** Registers routes under /api. */
  routes(api: Api, services: Services): void | Promise<void>;
  /** The open items that Home shows to an active user. */
  counts?(context: Context): Promise<Record<string, number>>;
  jobs?: TimedJob[];
}
