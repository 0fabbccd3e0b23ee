import { useTranslation } from 'react-i18next';
import type { Status } from '../../../components';
import { useHomeCounts } from '../../../hooks/api/useSession';
import { useLabels } from '../../../hooks/useLabels';

/** What nobody has looked at yet, whatever the filters. */
export function useHeadline(): Status | undefined {
  const { t } = useTranslation();
  const labels = useLabels();
  const { openAlerts, highAlerts } = useHomeCounts().data ?? {};
  if (openAlerts === undefined) return undefined;
  if (highAlerts) {
    return {
      label: t('alerts.highCount', { value: labels.count(highAlerts) }),
      tone: 'danger',
    };
  }
  return openAlerts > 0
    ? {
        label: t('alerts.openCount', { value: labels.count(openAlerts) }),
        tone: 'caution',
      }
    : { label: t('alerts.allClear'), tone: 'good' };
}
