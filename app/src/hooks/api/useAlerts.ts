import type { AlertFilters } from '@mining-permits/contract/schemas/alerts';
import type { WatchQuery } from '@mining-permits/contract/schemas/watchList';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { alertsApi } from '../../api/endpoints/alerts';
import { usePagedList } from './usePagedList';
import { useWrite } from './useWrite';

export const ALERTS = ['alerts'];
/** The dashboard's list, flat or by plate. */
export const QUEUE = [...ALERTS, 'queue'];

export const useAlerts = (filters: AlertFilters, enabled: boolean) =>
  usePagedList({
    queryKey: [...QUEUE, 'flat', filters],
    fetchPage: cursor => alertsApi.list({ ...filters, cursor }),
    enabled,
  });

export const useAlertGroups = (filters: AlertFilters, enabled: boolean) =>
  usePagedList({
    queryKey: [...QUEUE, 'by-plate', filters],
    fetchPage: cursor => alertsApi.byPlate({ ...filters, cursor }),
    enabled,
  });

export const COUNTS = [...ALERTS, 'counts'];

export const useAlertCounts = (filters: AlertFilters) =>
  useQuery({
    queryKey: [...COUNTS, filters],
    queryFn: () => alertsApi.counts(filters),
    placeholderData: keepPreviousData,
  });

export const DETAILS = [...ALERTS, 'detail'];

export const useAlert = (id: string) =>
  useQuery({ queryKey: [...DETAILS, id], queryFn: () => alertsApi.one(id) });

export const useAlertStep = () =>
  useWrite({ send: alertsApi.take, invalidates: [ALERTS, ['vehicles']] });

export const useBulkResolution = () =>
  useWrite({ send: alertsApi.resolveMany, invalidates: [ALERTS] });

export const useWatchList = (query: WatchQuery) =>
  usePagedList({
    queryKey: ['watch-list', query],
    fetchPage: cursor => alertsApi.watchList({ ...query, cursor }),
  });
