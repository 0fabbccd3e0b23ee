import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, request as httpRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { OperatorError } from '../refusal';
import { OPERATIONS, type Operation, type Site } from './operations';

// Only one process can open the embedded database, so a command asks the
// running server to do its work. The address is on loopback, with a secret
// path that only those who can read the data folder know.

const addressFile = (dataDir: string): string => join(dataDir, 'control');

interface Order {
  operation: Operation;
  argument: string;
}

/** Gives a function that stops taking orders. */
export async function takeOrders(site: Site): Promise<() => Promise<void>> {
  const secretPath = `/${randomBytes(32).toString('hex')}`;
  const server = createServer(async (request, response) => {
    if (request.url !== secretPath) return void response.writeHead(404).end();
    try {
      const { operation, argument } = (await json(request)) as Order;
      response.end(
        JSON.stringify({ report: await OPERATIONS[operation](site, argument) })
      );
    } catch (error) {
      response.end(JSON.stringify({ fault: (error as Error).message }));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await writeFile(
    addressFile(site.dataDir),
    `http://127.0.0.1:${port}${secretPath}`,
    { mode: 0o600 }
  );
  return async () => {
    await rm(addressFile(site.dataDir), { force: true });
    await once(server.close(), 'close');
  };
}

export async function sendOrder(
  dataDir: string,
  order: Order
): Promise<string> {
  const address = await readFile(addressFile(dataDir), 'utf8');
  // fetch would give up on a backup that takes over five minutes.
  const [response] = await once(
    httpRequest(address, { method: 'POST', agent: false }).end(
      JSON.stringify(order)
    ),
    'response'
  );
  const { report, fault } = (await json(response)) as {
    report: string;
    fault?: string;
  };
  if (fault) throw new OperatorError(fault);
  return report;
}
