import { MAX_COUNT } from '@mining-permits/contract/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, ReasonDialog } from '../../../components';
import { useBulkResolution } from '../../../hooks/api/useAlerts';
import { showToast } from '../../../services/toast';
import type { QueueRow } from './useQueue';
import type { Selection } from './useSelection';

export function SelectionBar({
  selection,
  rows,
}: {
  selection: Selection;
  rows: QueueRow[];
}): ReactElement {
  const { t } = useTranslation();
  const resolution = useBulkResolution();
  const [asking, setAsking] = useState(false);
  const ids = [...(selection.ids ?? [])];

  const resolve = async (note: string): Promise<void> => {
    const { resolved, skipped } = await resolution.mutateAsync({ ids, note });
    selection.replace(undefined);
    if (!skipped[0])
      return showToast(t('alerts.resolvedMany', { count: resolved }));
    showToast(
      t('alerts.someSkipped', {
        resolved,
        skipped: skipped.length,
        reason: skipped[0].message,
      }),
      'caution'
    );
  };

  const shown = rows.flatMap(row => row.alertIds).slice(0, MAX_COUNT);
  const allChosen = ids.length > 0 && shown.every(id => selection.ids?.has(id));
  return (
    <>
      <ActionBar
        actions={[
          {
            label: t('alerts.resolveChosen', { value: ids.length }),
            disabled: ids.length === 0,
            onPress: () => setAsking(true),
          },
          {
            label: t(allChosen ? 'alerts.selectNone' : 'alerts.selectShown'),
            onPress: () => selection.replace(allChosen ? [] : shown),
          },
        ]}
      />
      <ReasonDialog
        visible={asking}
        title={t('alerts.resolveMany', { count: ids.length })}
        message={t('alerts.oneNote')}
        fieldLabel={t('alertDetail.note')}
        confirmLabel={t('alertDetail.steps.resolve.label')}
        onConfirm={resolve}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
