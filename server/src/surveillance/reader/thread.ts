import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { MINUTE_MS } from '@mining-permits/contract/time';
import { packagePath } from '../../paths';
import type { Reading } from './reading';

export const READ_TIMEOUT_MS = MINUTE_MS;
/** An idle thread ends, which gives the models' memory back. */
const IDLE_MS = 10 * MINUTE_MS;

function startWorker(): Worker {
  if (!import.meta.url.endsWith('.ts')) {
    return new Worker(packagePath('dist', 'plateWorker.js'));
  }
  // From source, a thread does not inherit its parent's TypeScript loader.
  const source = JSON.stringify(new URL('worker.ts', import.meta.url));
  return new Worker(
    `import('tsx/esm/api').then(tsx => tsx.tsImport(${source}, ${source}))`,
    { eval: true }
  );
}

let worker: Worker | undefined;
let idle: NodeJS.Timeout | undefined;
let turn: Promise<unknown> = Promise.resolve();

function stop(): void {
  void worker?.terminate();
  worker = undefined;
}

const fail = (how: string) => (): never => {
  throw new Error(`The plate reader's thread ${how}`);
};

async function ask(photo: Uint8Array): Promise<Reading> {
  clearTimeout(idle);
  // An error that comes after its read was given up must not end the server.
  const thread = (worker ??= startWorker().on('error', () => {}));
  const abandon = new AbortController();
  const { signal } = abandon;
  try {
    thread.ref();
    thread.postMessage(photo);
    const [reading] = await Promise.race([
      once(thread, 'message', { signal }),
      once(thread, 'exit', { signal }).then(fail('ended')),
      sleep(READ_TIMEOUT_MS, null, { signal }).then(fail('hung')),
    ]);
    return reading as Reading;
  } catch (error) {
    stop();
    throw error;
  } finally {
    abandon.abort();
    thread.unref();
    idle = setTimeout(stop, IDLE_MS).unref();
  }
}

/**
 * Reads a photo on the process's one reader thread, starting it if need be.
 * Rejects if the thread dies or hangs; the next photo gets a new one.
 */
export function readPhoto(photo: Uint8Array): Promise<Reading> {
  const reading = turn.then(() => ask(photo));
  turn = reading.catch(() => {});
  return reading;
}
