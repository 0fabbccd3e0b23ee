import { UNDECIDED_STATES } from '@mining-permits/contract/eservices';
import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import { applications, complaints } from '../db/tables/eservices';
import type { Area } from '../http/api';
import { applicationRoutes } from './applicationRoutes';
import { complaintRoutes } from './complaintRoutes';
import { countFilings } from './filings';

export const eservicesArea: Area = {
  routes(api) {
    applicationRoutes(api);
    complaintRoutes(api);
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
