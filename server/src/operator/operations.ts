import { adminResetCode } from '../accounts/passwords';
import { backUp } from '../backup/backup';
import { auditStore } from '../check/invariants';
import { loadKeys } from '../db/keys';
import { migrate } from '../db/migrate';
import type { Store } from '../db/store';
import { OperatorError } from '../refusal';

export interface Site {
  store: Store;
  dataDir: string;
}

/**
 * What an operator can do to a store, running or not. Each gives its report,
 * or throws an OperatorError.
 */
export const OPERATIONS = {
  // It does not migrate, so that a new release can back up before upgrading.
  backup: ({ store, dataDir }: Site, file: string) =>
    backUp(store, dataDir, file),

  async check({ store }: Site) {
    await store.transaction(migrate);
    const faults = await auditStore({
      store,
      keys: await loadKeys(store.db, false),
    });
    if (faults.length > 0) throw new OperatorError(faults.join('\n'));
    return 'The store is sound.';
  },

  resetAdmin: ({ store }: Site, mobile: string) =>
    store.transaction(async tx => {
      await migrate(tx);
      return adminResetCode(tx, mobile, new Date());
    }),
} satisfies Record<string, (site: Site, argument: string) => Promise<string>>;

export type Operation = keyof typeof OPERATIONS;
