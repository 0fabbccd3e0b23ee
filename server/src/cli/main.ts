#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import packageJson from 'mining-permits/package.json';
import { isOutage } from '../db/failures';
import { OperatorError } from '../refusal';
import { gateCommand } from './gate';
import {
  withServeFlags,
  withStoreFlags,
  type ServeFlags,
  type StoreFlags,
} from './options';

// Loaded on use: the server takes a second, and `gate` has no need of it.
const serving = () => import('./serve');
const operating = () => import('./operate');

const program = new Command('mining-permits')
  .description(packageJson.description)
  .version(packageJson.version);

withServeFlags(program.command('serve'))
  .description('run the API and the web app')
  .action(async (flags: ServeFlags) => (await serving()).serve(flags));

withServeFlags(program.command('demo'), 'demo-data')
  .description('run on a store of its own, with an account for each role')
  .action(async (flags: ServeFlags) => (await serving()).serveDemo(flags));

program.addCommand(gateCommand);

withStoreFlags(program.command('backup'))
  .description('copy records, files and signing keys to one archive')
  .argument('<file>', 'the archive to write, such as backup.tar.gz')
  .action(async (file: string, flags: StoreFlags) =>
    (await operating()).operate(flags, 'backup', resolve(file))
  );

withStoreFlags(program.command('restore'))
  .description('load a backup into a new folder or an empty database')
  .argument('<file>', 'an archive written by backup')
  .action(async (file: string, flags: StoreFlags) =>
    (await operating()).restoreFrom(file, flags)
  );

withStoreFlags(program.command('check'))
  .description("audit the store's invariants; exits with 1 if any is broken")
  .action(async (flags: StoreFlags) =>
    (await operating()).operate(flags, 'check')
  );

withStoreFlags(program.command('reset-admin'))
  .description("print a one-time code that resets an admin's password")
  .argument('[mobile]', "the admin's mobile number, if there are several")
  .action(async (mobile: string | undefined, flags: StoreFlags) =>
    (await operating()).operate(flags, 'resetAdmin', mobile)
  );

try {
  await program.parseAsync();
} catch (error) {
  const fault = ((error as Error).cause ?? error) as Error;
  if (isOutage(error)) {
    program.error(`Cannot reach the database: ${fault.message}`);
  }
  // The system's and the database's own messages name their cause too.
  if (fault instanceof OperatorError || 'code' in fault) {
    program.error(fault.message);
  }
  throw error;
}
