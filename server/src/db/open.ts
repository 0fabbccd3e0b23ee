import { mkdir } from 'node:fs/promises';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import type { Store } from './store';

export interface StoreLocation {
  dataDir: string;
  /** Without it, the database is embedded in `dataDir`. */
  databaseUrl?: string;
}

/** The store as it is, whatever its format. */
export async function connectStore({
  dataDir,
  databaseUrl,
}: StoreLocation): Promise<Store> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return databaseUrl
    ? openPostgres(databaseUrl)
    : (await import('./embedded')).openEmbedded(dataDir);
}

/** The store in this release's format. */
export async function openStore(location: StoreLocation): Promise<Store> {
  const store = await connectStore(location);
  try {
    await store.transaction(migrate);
    return store;
  } catch (error) {
    await store.close();
    throw error;
  }
}
