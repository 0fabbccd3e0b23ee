import { COMPLAINT_ACTIONS } from '@mining-permits/contract/eservices';
import { OFFICERS, ROLES, SELF_ROLES } from '@mining-permits/contract/roles';
import { IdParams, PageOf } from '@mining-permits/contract/schemas/common';
import {
  Complaint,
  COMPLAINT_MOVES,
  ComplaintQuery,
} from '@mining-permits/contract/schemas/eservices';
import { SERVICE_FORMS } from '@mining-permits/contract/schemas/serviceForms';
import { complaints } from '../db/tables/eservices';
import type { Api } from '../http/api';
import { fileComplaint, moveComplaint, presentComplaints } from './complaints';
import { listFilings, presenterOfOne, visibleFiling } from './filings';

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

  api.get(
    '/complaints',
    {
      config: { access: ROLES },
      schema: {
        summary: 'List the complaints open to the caller',
        querystring: ComplaintQuery,
        response: { 200: PageOf(Complaint) },
      },
    },
    async request => {
      const context = request.context();
      const page = await listFilings(context, complaints, request.query);
      return { ...page, items: await presentComplaints(context, page.items) };
    }
  );

  api.get(
    '/complaints/:id',
    {
      config: { access: ROLES },
      schema: {
        summary: 'Open a complaint, with its timeline',
        params: IdParams,
        response,
      },
    },
    request => {
      const context = request.context();
      return shown(
        context,
        visibleFiling(context, complaints, request.params.id)
      );
    }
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
