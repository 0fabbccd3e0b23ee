import type { ReportQuery } from '@mining-permits/contract/schemas/reports';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  type ReportName,
  type Reports,
  reportsApi,
} from '../../api/endpoints/reports';

export const REPORTS_KEY = ['reports'];

export const useReport = <Name extends ReportName>(
  name: Name,
  query: ReportQuery
): UseQueryResult<Reports[Name]> =>
  useQuery({
    queryKey: [...REPORTS_KEY, name, query],
    queryFn: () => reportsApi.one(name, query),
  });
