import type {
  Alert,
  AlertFilters,
  AlertGroup,
} from '@mining-permits/contract/schemas/alerts';
import { useMemo } from 'react';
import { useAlertGroups, useAlerts } from '../../../hooks/api/useAlerts';
import type { PagedList } from '../../../hooks/api/usePagedList';

/** A row of the dashboard: one alert, or all of a plate's. */
export interface QueueRow {
  id: string;
  alert: Alert;
  alertIds: string[];
  group?: AlertGroup;
}

const ofAlert = (alert: Alert): QueueRow => ({
  id: alert.id,
  alert,
  alertIds: [alert.id],
});

const ofGroup = (group: AlertGroup): QueueRow => ({
  id: group.vehicleRegNo,
  alert: group.first,
  alertIds: group.alertIds,
  group,
});

export function useQueue(
  filters: AlertFilters,
  byPlate: boolean
): PagedList<QueueRow> {
  const alerts = useAlerts(filters, !byPlate);
  const groups = useAlertGroups(filters, byPlate);
  const items = useMemo(() => {
    const rows = byPlate
      ? groups.items?.map(ofGroup)
      : alerts.items?.map(ofAlert);
    // The ranking can shift between two pages, and then a row is on both.
    return rows && [...new Map(rows.map(row => [row.id, row])).values()];
  }, [byPlate, alerts.items, groups.items]);
  return { ...(byPlate ? groups : alerts), items };
}
