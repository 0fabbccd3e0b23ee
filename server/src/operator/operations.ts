import { adminResetCode } from '../accounts/passwords';
import { backUp } from '../backup/backup';
import { auditStore } from '../check/invariants';
import { missingFiles } from '../check/missingFiles';
import { loadKeys } from '../db/keys';
import { migrate } from '../db/migrate';
import type { Store } from '../db/store';
import { OperatorError } from '../refusal';

export interface Site {
  store: Store;
  dataDir: string;
}

function failOn(faults: string[]): void {
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
}

/**
 * What an operator can do to a store, running or not. Each gives its report,
 * or throws an OperatorError.
 */
export const OPERATIONS = {
  // It does not migrate, so that a new release can back up before upgrading.
  async backup({ store, dataDir }: Site, file: string) {
    const report = await backUp(store, dataDir, file);
    failOn(
      (await missingFiles(store.db, dataDir)).map(
        fault => `${report}, but it is incomplete.
${fault}`
      )
    );
    return report;
  },

  async check({ store, dataDir }: Site) {
    await store.transaction(migrate);
    const faults = await auditStore({
      store,
      keys: await loadKeys(store.db, false),
    });
    failOn([...faults, ...(await missingFiles(store.db, dataDir))]);
    return 'The store is sound.';
  },

  resetAdmin: ({ store }: Site, mobile: string) =>
    store.transaction(async tx => {
      await migrate(tx);
      return adminResetCode(tx, mobile, new Date());
    }),
} satisfies Record<string, (site: Site, argument: string) => Promise<string>>;

export type Operation = keyof typeof OPERATIONS;
