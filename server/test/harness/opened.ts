import { onTestFinished } from 'vitest';
import { openStore } from '../../src/db/open';
import { emptyStore } from './database';

/** An empty store, open until the test ends. */
export async function opened({ open = openStore, ...options } = {}) {
  const { remove, ...location } = await emptyStore(options);
  const store = await open(location);
  onTestFinished(() => store.close().then(remove));
  return { store, ...location };
}
