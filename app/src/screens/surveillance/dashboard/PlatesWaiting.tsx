import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useHomeCounts } from '../../../hooks/api/useSession';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';

/** These photos raise nothing until someone types their plates. */
export function PlatesWaiting(): ReactElement | null {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const waiting = useHomeCounts().data?.needsPlate;
  return waiting ? (
    <Notice
      icon="camera"
      message={t('gates.needsPlate.waiting', { value: labels.count(waiting) })}
      onPress={() => navigation.navigate('NeedsPlate')}
    />
  ) : null;
}
