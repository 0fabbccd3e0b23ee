#!/usr/bin/env node
import { Command } from 'commander';
import packageJson from 'mining-permits/package.json';
import { isOutage } from '../db/failures';
import { OperatorError } from '../refusal';
import {
  backupCommand,
  checkCommand,
  resetAdminCommand,
  restoreCommand,
} from './operate';
import { demoCommand } from './demo';
import { gateCommand } from './gate';
import { serveCommand } from './serve';

const program = new Command('mining-permits')
  .description(packageJson.description)
  .version(packageJson.version)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(gateCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(checkCommand)
  .addCommand(resetAdminCommand);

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
