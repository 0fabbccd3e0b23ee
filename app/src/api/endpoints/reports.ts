import type {
  AlertReport,
  CapReport,
  PermitReport,
  ReportQuery,
} from '@mining-permits/contract/schemas/reports';
import { api } from '../client';

export interface Reports {
  permits: PermitReport;
  caps: CapReport;
  alerts: AlertReport;
}
export type ReportName = keyof Reports;

export const reportsApi = {
  one: <Name extends ReportName>(name: Name, query: ReportQuery) =>
    api.get<Reports[Name]>(`/reports/${name}`, query),
  csv: (name: ReportName, query: ReportQuery) => ({
    url: `/reports/${name}.csv`,
    params: query,
    name: `${name}-${query.from}-to-${query.to}.csv`,
  }),
};
