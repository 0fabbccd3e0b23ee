import type { Language } from '@mining-permits/contract/enums';
import {
  LIVE_PATH,
  type LiveAuth,
  type LiveMessages,
} from '@mining-permits/contract/live';
import { io, type Socket } from 'socket.io-client';
import { createAudience, type PushChannel } from './pushChannel';

const REFUSED_RETRY_MS = 30_000;
/** Enough to cover the overlap of a catch-up with what came before it. */
const REMEMBERED_ALERTS = 1000;

/** Alerts from our own server, each announced once. */
export function createSocketChannel(
  origin: string,
  language: Language
): PushChannel {
  const { onMessage, tell } = createAudience();

  function register(token: string): () => void {
    let since: string | undefined;
    let seen: string[] = [];
    const socket: Socket<LiveMessages> = io(origin, {
      path: LIVE_PATH,
      transports: ['websocket'],
      auth: send => send({ token, language, since } satisfies LiveAuth),
    });

    socket.on('alerts', ({ items, at }) => {
      since = at;
      const fresh = items.filter(({ id }) => !seen.includes(id));
      seen = [...seen, ...fresh.map(({ id }) => id)].slice(-REMEMBERED_ALERTS);
      if (fresh.length > 0) tell({ type: 'alerts', items: fresh, test: false });
    });
    socket.on('changed', () => tell({ type: 'changed' }));
    socket.on('connect', () => tell({ type: 'changed' }));

    // socket.io mends a broken link itself, but not one that the server ended.
    const retry = setInterval(() => {
      if (!socket.active) socket.connect();
    }, REFUSED_RETRY_MS);

    return () => {
      clearInterval(retry);
      socket.disconnect();
    };
  }

  return { register, onMessage };
}
