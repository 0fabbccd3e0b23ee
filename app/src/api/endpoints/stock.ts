import type { Page } from '@mining-permits/contract/schemas/common';
import type {
  LedgerQuery,
  NewStockEntry,
  StockBalance,
  StockEntry,
} from '@mining-permits/contract/schemas/stock';
import { api } from '../client';

export const LEDGER_CSV_URL = '/stock-entries.csv';

export const stockApi = {
  balances: (ownerId?: string) =>
    api.get<Page<StockBalance>>('/stock', { ownerId }),
  entries: (query: LedgerQuery) =>
    api.get<Page<StockEntry>>('/stock-entries', query),
  record: (body: NewStockEntry, key: string) =>
    api.post<StockEntry>('/stock-entries', body, key),
};
