import { adminExists } from '../db/admins';
import { startJobs } from '../jobs';
import { paymentSettings } from '../market/payments/settings';
import { openServer, type Server, type ServerOptions } from '../open';
import { takeOrders } from '../operator/control';
import { storeLocation, type ServeFlags } from './options';

const serverOptions = (flags: ServeFlags): ServerOptions => ({
  ...storeLocation(flags),
  demo: false,
  testPayments: flags.testPayments ?? false,
  paymentService: paymentSettings(process.env),
  clock: () => new Date(),
  logger: {
    level: process.env.LOG_LEVEL ?? 'info',
    stream: process.stderr,
    // @fastify/multipart traces a request's headers, its token among them.
    redact: ['busboyOptions'],
  },
});

/** Listens until SIGINT or SIGTERM, then finishes what is under way. */
async function runUntilStopped(
  server: Server,
  flags: ServeFlags
): Promise<void> {
  const stopped = new Promise(resolve => {
    process.once('SIGINT', resolve).once('SIGTERM', resolve);
  });
  const { store } = server.services;
  const { dataDir, databaseUrl } = storeLocation(flags);
  try {
    const { port, host } = flags;
    const address = await server.app.listen({ port, host });
    const stopOrders = databaseUrl
      ? undefined
      : await takeOrders({ store, dataDir });
    const stopJobs = startJobs(server.services, server.app.log);
    console.log(`Mining Permits is at ${address}`);
    await stopped;
    await Promise.all([stopJobs(), stopOrders?.()]);
  } finally {
    await server.close();
  }
}

export async function serve(flags: ServeFlags): Promise<void> {
  const server = await openServer(serverOptions(flags));
  const { store, keys } = server.services;
  if (!(await adminExists(store.db))) {
    console.log(`Set-up code: ${keys.setupCode}`);
  }
  await runUntilStopped(server, flags);
}

export async function serveDemo(flags: ServeFlags): Promise<void> {
  const { openDemo } = await import('../demo/demo');
  console.error('Getting the demo ready…');
  await runUntilStopped(await openDemo(serverOptions(flags)), flags);
}
