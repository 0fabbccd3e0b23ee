import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { arrayLiteral } from './arrayLiteral';
import { isDeadlock } from './failures';
import { keepListening } from './postgresListener';
import { DRIZZLE_OPTIONS, type Db, type Store } from './store';

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 10_000;
const DEADLOCK_RETRIES = 2;

const SESSION_SETTINGS = [
  // Compiling a query, or starting workers for it, costs more than ours take to run.
  'set jit = off',
  'set max_parallel_workers_per_gather = 0',
  // The default is that of a spinning disk.
  'set random_page_cost = 1.1',
  // A process that hangs or loses power would keep its locks for hours.
  "set idle_in_transaction_session_timeout = '20s'",
].join(';');

// A lost connection also rejects its queries, which is where it is handled.
const ignore = (): void => {};

/**
 * Sends the statements of one tick in one write, as a system call costs more
 * than each. Arrays go as literals, which pg is slower to write.
 */
function coalescing(client: pg.PoolClient): pg.PoolClient {
  const { stream } = (client as unknown as pg.Client).connection;
  const query = (config: string | pg.QueryConfig, values?: unknown[]) => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query(
      config,
      values?.map(value => (Array.isArray(value) ? arrayLiteral(value) : value))
    );
  };
  return { query } as pg.PoolClient;
}

export function openPostgres(connectionString: string): Store {
  const config = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    // Statements sent together share one round trip.
    pipeline: true,
  };
  const pool = new pg.Pool({ ...config, max: POOL_SIZE });
  // One Db for each connection, so that its prepared queries are kept.
  const dbOf = new WeakMap<pg.PoolClient, Db>();
  const stops: (() => Promise<void>)[] = [];
  pool.on('error', ignore);
  pool.on('connect', client => {
    client.on('error', ignore);
    dbOf.set(
      client,
      drizzle({ client: coalescing(client), ...DRIZZLE_OPTIONS })
    );
    client.query(SESSION_SETTINGS).catch(ignore);
  });

  async function attempt<Result>(
    work: (tx: Db) => Promise<Result>
  ): Promise<Result> {
    const client = await pool.connect();
    try {
      const [, result] = await Promise.all([
        coalescing(client).query('begin'),
        work(dbOf.get(client)!),
      ]);
      // After a swallowed SQL error, COMMIT rolls back and reports success.
      const { command } = await client.query('commit');
      if (command !== 'COMMIT') throw new Error('Transaction was aborted');
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        (lost: Error) => client.release(lost)
      );
      throw error;
    }
  }

  return {
    db: drizzle(pool, DRIZZLE_OPTIONS),
    async transaction(work) {
      for (let retries = 0; ; retries++) {
        try {
          return await attempt(work);
        } catch (error) {
          if (!isDeadlock(error) || retries === DEADLOCK_RETRIES) throw error;
        }
      }
    },
    async listen(channel, listener) {
      stops.push(await keepListening(config, channel, listener));
    },
    // The server's own autovacuum and checkpointer see to it.
    tidy: async () => {},
    async close() {
      await Promise.all([...stops.map(stop => stop()), pool.end()]);
    },
  };
}
