import { ROLES } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import type { TSchema } from 'typebox';
import type { Api } from '../http/api';
import type { Context } from '../services';
import {
  listFilings,
  visibleFiling,
  type FilingQuery,
  type Table,
} from './filings';

interface Kind<Of extends Table> {
  name: 'application' | 'complaint';
  table: Of;
  query: TSchema;
  view: TSchema;
  present(context: Context, rows: Of['$inferSelect'][]): Promise<object[]>;
}

/** Listing and opening are the same for both kinds of filing. */
export function readRoutes<Of extends Table>(
  api: Api,
  { name, table, query, view, present }: Kind<Of>
): void {
  const config = { access: ROLES };

  api.get(
    `/${name}s`,
    {
      config,
      schema: {
        summary: `List the ${name}s open to the caller`,
        querystring: query,
        response: { 200: PageOf(view) },
      },
    },
    async request => {
      const context = request.context();
      const page = await listFilings(
        context,
        table,
        request.query as FilingQuery
      );
      return { ...page, items: await present(context, page.items) };
    }
  );

  api.get(
    `/${name}s/:id`,
    {
      config,
      schema: {
        summary: `Open one ${name}, with its timeline`,
        params: IdParams,
        response: { 200: view },
      },
    },
    async request => {
      const context = request.context();
      const row = await visibleFiling(context, table, request.params.id);
      return (await present(context, [row]))[0];
    }
  );
}
