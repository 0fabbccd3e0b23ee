import { COMPLAINT_ACTIONS } from '@mining-permits/contract/eservices';
import { OFFICERS, SELF_ROLES } from '@mining-permits/contract/roles';
import { IdParams } from '@mining-permits/contract/schemas/common';
import {
  Complaint,
  COMPLAINT_MOVES,
} from '@mining-permits/contract/schemas/eservices';
import { SERVICE_FORMS } from '@mining-permits/contract/schemas/serviceForms';
import type { Api } from '../http/api';
import { fileComplaint, moveComplaint, presentComplaints } from './complaints';
import { presenterOfOne } from './filings';

const SUMMARIES = {
  act: 'Begin action on a complaint',
  close: 'Close a complaint, saying what was done',
  transfer: 'Pass a complaint to another district',
};

const response = { 200: Complaint };
const shown = presenterOfOne(presentComplaints);

export function complaintRoutes(api: Api): void {
  api.post(
    '/complaints',
    {
      config: { access: SELF_ROLES },
      schema: {
        summary: 'Report illegal mining',
        body: SERVICE_FORMS.complaint,
        response,
      },
    },
    request =>
      request.write('audit.complaint_filed', context =>
        shown(context, fileComplaint(context, request.body))
      )
  );

  for (const action of COMPLAINT_ACTIONS) {
    api.post(
      `/complaints/:id/${action}`,
      {
        config: { access: OFFICERS },
        schema: {
          summary: SUMMARIES[action],
          params: IdParams,
          body: COMPLAINT_MOVES[action],
          response,
        },
      },
      request =>
        request.write(`audit.complaint_${action}`, context =>
          shown(
            context,
            moveComplaint(context, request.params.id, action, request.body)
          )
        )
    );
  }
}
