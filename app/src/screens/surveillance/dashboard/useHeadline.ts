import { useTranslation } from 'react-i18next';
import type { Status } from '../../../components';
import { useAlertCounts } from '../../../hooks/api/useAlerts';
import { useLabels } from '../../../hooks/useLabels';

/** What nobody has looked at yet, whatever the filters. */
export function useHeadline(): Status | undefined {
  const { t } = useTranslation();
  const labels = useLabels();
  const open = useAlertCounts({ state: 'open' }).data?.severity;
  if (!open) return undefined;
  if (open.high > 0) {
    return {
      label: t('alerts.highCount', { value: labels.count(open.high) }),
      tone: 'danger',
    };
  }
  return open.low > 0
    ? {
        label: t('alerts.openCount', { value: labels.count(open.low) }),
        tone: 'caution',
      }
    : { label: t('alerts.allClear'), tone: 'good' };
}
