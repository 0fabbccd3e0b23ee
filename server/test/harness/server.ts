import { afterAll, beforeAll } from 'vitest';
import { TIMED_JOBS } from '../../src/jobs';
import { openServer } from '../../src/open';
import { caller, inProcess } from './caller';
import { emptyStore } from './database';
import { population } from './people';

/** Runs with real time until it is frozen by `set`; `advance` moves it on. */
function movableClock() {
  let frozenAt;
  let offset = 0;
  return Object.assign(() => new Date((frozenAt ?? Date.now()) + offset), {
    advance: ms => void (offset += ms),
    set(at) {
      frozenAt = new Date(at).getTime();
      offset = 0;
    },
  });
}

/**
 * The real server on a fresh store. It has `people` (with the admin set up)
 * unless `fresh`. `another()` opens a second server on the same PostgreSQL, and
 * `restart()` reopens this one; people's tokens keep working.
 */
export async function startServer({
  fresh = false,
  embedded = undefined,
  startAt = undefined,
  ...settings
} = {}) {
  const { remove, ...location } = await emptyStore({ embedded });
  const clock = movableClock();
  if (startAt) clock.set(startAt);
  const open = () =>
    openServer({
      ...location,
      demo: false,
      testPayments: false,
      clock,
      logger: { level: 'error' },
      ...settings,
    });
  let current = await open();
  const others = [];
  const send = (...request) => inProcess(current.app)(...request);
  return {
    clock,
    location,
    app: () => current.app,
    services: () => current.services,
    as: (token?) => caller(send, token),
    people: fresh
      ? undefined
      : await population(send, current.services.keys.setupCode),
    listen: () => current.app.listen({ host: '127.0.0.1', port: 0 }),
    async runJobs() {
      for (const job of TIMED_JOBS) await job.run(current.services);
    },
    async restart(whileDown?) {
      await current.close();
      try {
        await whileDown?.();
      } finally {
        current = await open();
      }
    },
    async another() {
      const other = await open();
      others.push(other);
      return { ...other, as: token => caller(inProcess(other.app), token) };
    },
    async stop() {
      await Promise.all([current, ...others].map(server => server.close()));
      await remove();
    },
  };
}

/** One server for a test file; its fields are there once the tests run. */
export function useServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop?.());
  return server;
}
