import type { FastifyServerOptions } from 'fastify';
import { buildApp } from './app';
import { loadKeys } from './db/keys';
import { openStore, type StoreLocation } from './db/open';
import type { Api } from './http/api';
import { OperatorError } from './refusal';
import type { Clock, Services, Settings } from './services';

const SWEEP_MS = 100;

export interface ServerOptions extends Settings, StoreLocation {
  clock: Clock;
  logger: FastifyServerOptions['logger'];
}

export interface Server {
  app: Api;
  services: Services;
  /** Finishes the requests under way, then closes the store. */
  close(): Promise<void>;
}

/** Opens the store and builds the app on it. */
export async function openServer({
  clock,
  logger,
  databaseUrl,
  ...settings
}: ServerOptions): Promise<Server> {
  const store = await openStore({ dataDir: settings.dataDir, databaseUrl });
  try {
    const keys = await loadKeys(store.db, settings.demo);
    if (keys.demo !== settings.demo) {
      throw new OperatorError(
        keys.demo
          ? 'This is a demo store, where anyone can sign in. Give serve another --data folder or database.'
          : 'This store holds real records. Give demo another --data folder or database.'
      );
    }
    const services = { store, clock, keys, settings };
    const app = await buildApp(services, logger);
    return {
      app,
      services,
      async close() {
        // A connection that was busy at the start would be kept alive for over a
        // minute after its answer.
        const sweep = setInterval(
          () => app.server.closeIdleConnections(),
          SWEEP_MS
        );
        await app.close().finally(() => clearInterval(sweep));
        await store.close();
      },
    };
  } catch (error) {
    await store.close();
    throw error;
  }
}
