import { mkdir } from 'node:fs/promises';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import type { Store } from './store';

export interface StoreLocation {
  dataDir: string;
  /** Without it, the database is embedded in `dataDir`. */
  databaseUrl?: string;
}

export async function openStore({
  dataDir,
  databaseUrl,
}: StoreLocation): Promise<Store> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const store = databaseUrl
    ? openPostgres(databaseUrl)
    : await (await import('./embedded')).openEmbedded(dataDir);
  try {
    await migrate(store);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
