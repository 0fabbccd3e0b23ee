import { resolve } from 'node:path';
import { InvalidArgumentError, type Command } from 'commander';
import type { StoreLocation } from '../db/open';

export interface StoreFlags {
  data: string;
}

export interface ServeFlags extends StoreFlags {
  port: number;
  host: string;
  testPayments?: boolean;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

export const withStoreFlags = (command: Command, folder = 'data'): Command =>
  command.option(
    '--data <dir>',
    'folder for files, and for the database unless DATABASE_URL is set',
    folder
  );

export const withServeFlags = (command: Command, folder?: string): Command =>
  withStoreFlags(command, folder)
    .option('--port <n>', 'port to listen on', parsePort, 3000)
    .option('--host <h>', 'address to listen on', '127.0.0.1')
    .option('--test-payments', 'turn on the payment stand-in');

export const storeLocation = ({ data }: StoreFlags): StoreLocation => ({
  dataDir: resolve(data),
  databaseUrl: process.env.DATABASE_URL,
});
