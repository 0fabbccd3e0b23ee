import { DIRECTORATE } from '@mining-permits/contract/roles';
import {
  AlertReport,
  CapReport,
  PermitReport,
  ReportQuery,
} from '@mining-permits/contract/schemas/reports';
import { indianDay } from '@mining-permits/contract/time';
import type { Area } from '../http/api';
import { sendCsv } from '../http/csv';
import { languageOf } from '../http/requests';
import { checkPeriod } from '../periods';
import { capReport } from './caps';
import { alertReport, permitReport, type Scope } from './figures';
import { rollUp } from './rollUp';
import { sheetOf } from './sheet';

const MAX_PERIOD_DAYS = 366;
const LEASES_SHOWN = 50;

const REPORTS = [
  {
    name: 'permits',
    about: 'permits and tonnes by district and mineral',
    make: permitReport,
    answer: PermitReport,
    columns: ['district', 'mineral', 'permits', 'tonnes', 'cancelled'],
    shown: Infinity,
  },
  {
    name: 'caps',
    about: "each lease's use of its annual cap",
    make: capReport,
    answer: CapReport,
    columns: [
      'leaseNo',
      'ownerName',
      'district',
      'mineral',
      'year',
      'capTonnes',
      'usedTonnes',
      'usedPercent',
    ],
    shown: LEASES_SHOWN,
  },
  {
    name: 'alerts',
    about: 'alerts by kind, with the time to resolve them',
    make: alertReport,
    answer: AlertReport,
    columns: ['kind', 'raised', 'resolved', 'meanMinutesToResolve'],
    shown: Infinity,
  },
] as const;

function scopeOf(query: ReportQuery, now: Date): Scope {
  const { to = indianDay(now), from = `${to.slice(0, 4)}-01-01` } = query;
  checkPeriod(from, to, MAX_PERIOD_DAYS, 'to');
  return { from, to, district: query.district };
}

export const reportsArea: Area = {
  jobs: [{ name: 'roll up reports', cron: '*/15 * * * *', run: rollUp }],
  routes(api, { store, clock }) {
    const config = { access: DIRECTORATE };
    for (const { name, about, make, answer, columns, shown } of REPORTS) {
      api.get(
        `/reports/${name}`,
        {
          config,
          schema: {
            summary: `Report ${about}`,
            querystring: ReportQuery,
            response: { 200: answer },
          },
        },
        async request => {
          const report = await make(store, scopeOf(request.query, clock()));
          report.items.splice(shown);
          return report;
        }
      );

      api.get(
        `/reports/${name}.csv`,
        {
          config,
          schema: { summary: `Export ${about}`, querystring: ReportQuery },
        },
        async (request, reply) => {
          const scope = scopeOf(request.query, clock());
          return sendCsv(
            reply,
            `${name}-${scope.from}-to-${scope.to}.csv`,
            sheetOf(await make(store, scope), columns, languageOf(request))
          );
        }
      );
    }
  },
};
