import pg from 'pg';
import type { Listener } from './store';

const RECONNECT_MS = 500;

/** Listens on a connection of its own, and comes back when that is lost. */
export async function keepListening(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let stopped = false;

  async function connect(): Promise<void> {
    const fresh = (client = new pg.Client(config));
    // 'end' follows every error.
    fresh.on('error', () => {});
    fresh.on('notification', ({ payload }) =>
      listener.onMessage(payload ?? '')
    );
    await fresh.connect();
    await fresh.query(`listen ${pg.escapeIdentifier(channel)}`);
    fresh.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    setTimeout(() => {
      if (!stopped) connect().then(() => listener.onResume?.(), reconnectSoon);
    }, RECONNECT_MS).unref();
  }

  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}
