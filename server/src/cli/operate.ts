import { existsSync } from 'node:fs';
import { restore } from '../backup/restore';
import { formatOf } from '../db/migrate';
import { connectStore } from '../db/open';
import { sendOrder } from '../operator/control';
import { OPERATIONS, type Operation, type Site } from '../operator/operations';
import { FolderInUse, OperatorError } from '../refusal';
import { storeLocation, type StoreFlags } from './options';

async function withSite<Result>(
  flags: StoreFlags,
  work: (site: Site) => Promise<Result>
): Promise<Result> {
  const location = storeLocation(flags);
  const store = await connectStore(location);
  return work({ store, dataDir: location.dataDir }).finally(() =>
    store.close()
  );
}

/** Runs here, or in the server that holds the embedded database. */
export async function operate(
  flags: StoreFlags,
  operation: Operation,
  argument = ''
): Promise<void> {
  const { dataDir } = storeLocation(flags);
  const noStore = new OperatorError(
    `There is no store at ${dataDir}. Give the same --data and DATABASE_URL as for serve.`
  );
  if (!existsSync(dataDir)) throw noStore;
  const report = await withSite(flags, async site => {
    if ((await formatOf(site.store.db)) === 0) throw noStore;
    return OPERATIONS[operation](site, argument);
  }).catch((error: unknown) => {
    if (error instanceof FolderInUse)
      return sendOrder(dataDir, { operation, argument });
    throw error;
  });
  console.log(report);
}

export async function restoreFrom(
  file: string,
  flags: StoreFlags
): Promise<void> {
  await withSite(flags, ({ store, dataDir }) => restore(store, dataDir, file));
  console.log(`Restored ${file}`);
}
