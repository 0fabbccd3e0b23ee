import { APPLICATION_ACTIONS } from '@mining-permits/contract/eservices';
import { OFFICERS, ROLES, SELF_ROLES } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import {
  Application,
  ApplicationQuery,
  NewApplication,
  Remarks,
} from '@mining-permits/contract/schemas/eservices';
import { applications } from '../db/tables/eservices';
import type { Api } from '../http/api';
import {
  moveApplication,
  presentApplications,
  submitApplication,
} from './applications';
import { listFilings, presenterOfOne, visibleFiling } from './filings';

const SUMMARIES = {
  review: 'Begin reviewing an application',
  approve: 'Approve an application, or answer a query',
  reject: 'Reject an application, with remarks',
};

const response = { 200: Application };
const shown = presenterOfOne(presentApplications);

export function applicationRoutes(api: Api): void {
  api.post(
    '/applications',
    {
      config: { access: SELF_ROLES },
      schema: {
        summary: 'Apply for an e-service',
        body: NewApplication,
        response,
      },
    },
    request =>
      request.write('audit.application_submitted', context =>
        shown(context, submitApplication(context, request.body))
      )
  );

  api.get(
    '/applications',
    {
      config: { access: ROLES },
      schema: {
        summary: 'List the applications open to the caller',
        querystring: ApplicationQuery,
        response: { 200: PageOf(Application) },
      },
    },
    async request => {
      const context = request.context();
      const page = await listFilings(context, applications, request.query);
      return { ...page, items: await presentApplications(context, page.items) };
    }
  );

  api.get(
    '/applications/:id',
    {
      config: { access: ROLES },
      schema: {
        summary: 'Open an application, with its timeline',
        params: IdParams,
        response,
      },
    },
    request => {
      const context = request.context();
      return shown(
        context,
        visibleFiling(context, applications, request.params.id)
      );
    }
  );

  for (const action of APPLICATION_ACTIONS) {
    api.post(
      `/applications/:id/${action}`,
      {
        config: { access: OFFICERS },
        schema: {
          summary: SUMMARIES[action],
          params: IdParams,
          body: Remarks,
          response,
        },
      },
      request =>
        request.write(`audit.application_${action}`, context =>
          shown(
            context,
            moveApplication(
              context,
              request.params.id,
              action,
              request.body.remarks
            )
          )
        )
    );
  }
}
