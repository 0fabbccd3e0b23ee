import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { Command } from 'commander';
import { restore } from '../backup/restore';
import { formatOf } from '../db/migrate';
import { connectStore } from '../db/open';
import { sendOrder } from '../operator/control';
import { OPERATIONS, type Operation, type Site } from '../operator/operations';
import { FolderInUse, OperatorError } from '../refusal';
import { storeLocation, withStoreFlags, type StoreFlags } from './options';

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
async function operate(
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

export const backupCommand = withStoreFlags(new Command('backup'))
  .description('copy records, files and signing keys to one archive')
  .argument('<file>', 'the archive to write, such as backup.tar.gz')
  .action((file: string, flags: StoreFlags) =>
    operate(flags, 'backup', resolve(file))
  );

export const restoreCommand = withStoreFlags(new Command('restore'))
  .description('load a backup into a new folder or an empty database')
  .argument('<file>', 'an archive written by backup')
  .action(async (file: string, flags: StoreFlags) => {
    await withSite(flags, ({ store, dataDir }) =>
      restore(store, dataDir, file)
    );
    console.log(`Restored ${file}`);
  });

export const checkCommand = withStoreFlags(new Command('check'))
  .description("audit the store's invariants; exits with 1 if any is broken")
  .action((flags: StoreFlags) => operate(flags, 'check'));

export const resetAdminCommand = withStoreFlags(new Command('reset-admin'))
  .description("print a one-time code that resets an admin's password")
  .argument('[mobile]', "the admin's mobile number, if there are several")
  .action((mobile: string | undefined, flags: StoreFlags) =>
    operate(flags, 'resetAdmin', mobile)
  );
