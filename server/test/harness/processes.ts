import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';

const MAIN = join(import.meta.dirname, '../../src/cli/main.ts');

/** Starts `mining-permits` from source. `output()` is all that it has printed. */
export function spawnCommand(args, { databaseUrl = '', env = {} } = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], {
    env: { ...process.env, DATABASE_URL: databaseUrl, ...env },
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (printed += text));
  }
  const exited = once(child, 'close').then(([code]) => code);
  return { child, exited, output: () => printed };
}

/** Runs a command on a store to its end. */
export async function runCommand(args, { dataDir, databaseUrl }) {
  const { exited, output } = spawnCommand([...args, '--data', dataDir], {
    databaseUrl,
  });
  return { code: await exited, output: output() };
}

/** A server in a process of its own, once it is listening. */
export async function startProcess(
  { dataDir, databaseUrl },
  { args = ['serve'], env = {} } = {}
) {
  const run = spawnCommand([...args, '--data', dataDir, '--port', '0'], {
    databaseUrl,
    env,
  });
  const address = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', () => {
      const match = /is at (\S+)/.exec(run.output());
      if (match) resolve(match[1]);
    });
    run.exited.then(() => reject(new Error(run.output())));
  });
  return {
    ...run,
    address,
    stop(signal = 'SIGTERM') {
      run.child.kill(signal);
      return run.exited;
    },
  };
}

/** The addresses of more API processes on a `useServer`'s PostgreSQL. */
export function useProcesses(server, count) {
  const addresses = [];
  let processes = [];
  beforeAll(async () => {
    processes = await Promise.all(
      Array.from({ length: count }, () => startProcess(server.location))
    );
    addresses.push(...processes.map(({ address }) => address));
  });
  afterAll(() => Promise.all(processes.map(({ stop }) => stop())));
  return addresses;
}
