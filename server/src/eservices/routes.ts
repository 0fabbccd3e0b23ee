import { UNDECIDED_STATES } from '@mining-permits/contract/eservices';
import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import {
  Application,
  ApplicationQuery,
  Complaint,
  ComplaintQuery,
} from '@mining-permits/contract/schemas/eservices';
import { applications, complaints } from '../db/tables/eservices';
import type { Area } from '../http/api';
import { applicationRoutes } from './applicationRoutes';
import { presentApplications } from './applications';
import { complaintRoutes } from './complaintRoutes';
import { presentComplaints } from './complaints';
import { countFilings } from './filings';
import { readRoutes } from './readRoutes';

export const eservicesArea: Area = {
  routes(api) {
    applicationRoutes(api);
    complaintRoutes(api);
    readRoutes(api, {
      name: 'application',
      table: applications,
      query: ApplicationQuery,
      view: Application,
      present: presentApplications,
    });
    readRoutes(api, {
      name: 'complaint',
      table: complaints,
      query: ComplaintQuery,
      view: Complaint,
      present: presentComplaints,
    });
  },
  // An officer's count is of the complaints that nobody has taken up.
  counts: async context => ({
    openApplications: await countFilings(
      context,
      applications,
      UNDECIDED_STATES
    ),
    openComplaints: await countFilings(
      context,
      complaints,
      hasRole(context.actor, OFFICERS) ? ['open'] : ['open', 'under_action']
    ),
  }),
};
