import {
  DIRECTORATE,
  OFFICERS,
  RECEIVERS,
} from '@mining-permits/contract/roles';
import { PageOf } from '@mining-permits/contract/schemas/common';
import {
  LedgerQuery,
  NewStockEntry,
  StockBalance,
  StockEntry,
  StockQuery,
} from '@mining-permits/contract/schemas/stock';
import { visibleUser } from '../accounts/users';
import type { Area } from '../http/api';
import { sendCsv } from '../http/csv';
import { ledgerRows } from './ledgerCsv';
import { listBalances, listEntries } from './queries';
import { recordEntry } from './record';

const readers = { access: [...RECEIVERS, ...OFFICERS] };

export const stockArea: Area = {
  routes(api) {
    api.get(
      '/stock',
      {
        config: readers,
        schema: {
          summary: 'List the balance of each mineral',
          querystring: StockQuery,
          response: { 200: PageOf(StockBalance) },
        },
      },
      request => listBalances(request.context(), request.query)
    );

    api.get(
      '/stock-entries',
      {
        config: readers,
        schema: {
          summary: "List the ledger's movements",
          querystring: LedgerQuery,
          response: { 200: PageOf(StockEntry) },
        },
      },
      request => listEntries(request.context(), request.query)
    );

    api.get(
      '/stock-entries.csv',
      {
        config: readers,
        schema: { summary: 'Export the ledger', querystring: LedgerQuery },
      },
      async (request, reply) => {
        // Refuse before the download starts.
        await visibleUser(request.context(), request.query.ownerId);
        return sendCsv(
          reply,
          'stock-ledger.csv',
          ledgerRows(request.context(), request.query)
        );
      }
    );

    api.post(
      '/stock-entries',
      {
        config: { access: [...RECEIVERS, ...DIRECTORATE] },
        schema: {
          summary: 'Record an opening stock, a receipt or an adjustment',
          body: NewStockEntry,
          response: { 200: StockEntry },
        },
      },
      request =>
        request.write(
          `audit.stock_${request.body.kind}`,
          context => recordEntry(context, request.body),
          { subjectId: request.body.ownerId }
        )
    );
  },
};
