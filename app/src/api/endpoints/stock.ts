import { MAX_PAGE_SIZE } from '@mining-permits/contract/limits';
import type { Page } from '@mining-permits/contract/schemas/common';
import type { Lease, Stockyard } from '@mining-permits/contract/schemas/sites';
import type {
  LedgerQuery,
  NewStockEntry,
  StockBalance,
  StockEntry,
} from '@mining-permits/contract/schemas/stock';
import { api } from '../client';

export const LEDGER_CSV_URL = '/stock-entries.csv';

const all = { limit: MAX_PAGE_SIZE };

export const stockApi = {
  balances: (ownerId?: string) =>
    api.get<Page<StockBalance>>('/stock', { ownerId }),
  entries: (query: LedgerQuery) =>
    api.get<Page<StockEntry>>('/stock-entries', query),
  record: (body: NewStockEntry, key: string) =>
    api.post<StockEntry>('/stock-entries', body, key),
  leases: () => api.get<Page<Lease>>('/leases', all),
  stockyards: () => api.get<Page<Stockyard>>('/stockyards', all),
};
