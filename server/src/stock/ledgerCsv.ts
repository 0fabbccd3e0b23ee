import { MINERAL_NAMES } from '@mining-permits/contract/phrases/minerals';
import type { LedgerQuery } from '@mining-permits/contract/schemas/stock';
import { indianTimestamp } from '@mining-permits/contract/time';
import type { CsvRow } from '../http/csv';
import type { Context } from '../services';
import { say } from '../words';
import { listEntries } from './queries';

const COLUMNS = [
  'at',
  'mineral',
  'kind',
  'quantity',
  'balance',
  'permit',
  'reason',
] as const;
const ROWS_AT_A_TIME = 1000;

/** The whole ledger, newest first, read a page at a time. */
export async function* ledgerRows(
  context: Context,
  filters: LedgerQuery
): AsyncGenerator<CsvRow> {
  const { language } = context;
  yield COLUMNS.map(column => say(language, `ledger.${column}`));
  let cursor: string | undefined;
  do {
    const page = await listEntries(context, {
      ...filters,
      cursor,
      limit: ROWS_AT_A_TIME,
    });
    for (const entry of page.items) {
      yield [
        indianTimestamp(new Date(entry.at)),
        MINERAL_NAMES[entry.mineral][language],
        say(language, `ledger.${entry.kind}`),
        entry.qtyTonnes,
        entry.balanceTonnes,
        entry.permitNumber,
        entry.reason,
      ];
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
