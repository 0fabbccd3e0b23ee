import { APPLICATION_ACTIONS } from '@mining-permits/contract/eservices';
import { OFFICERS, SELF_ROLES } from '@mining-permits/contract/roles';
import { IdParams } from '@mining-permits/contract/schemas/common';
import {
  Application,
  NewApplication,
  Remarks,
} from '@mining-permits/contract/schemas/eservices';
import type { Api } from '../http/api';
import {
  moveApplication,
  presentApplications,
  submitApplication,
} from './applications';
import { presenterOfOne } from './filings';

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
