import type { CheckpointEvent } from '@mining-permits/contract/schemas/events';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../components';
import { useLabels } from '../../hooks/useLabels';
import { showToast } from '../../services/toast';

interface EventWords {
  load: (event: CheckpointEvent) => string;
  /** Tells the officer what the rules made of the plate that they typed. */
  announceJudged: (event: CheckpointEvent) => void;
}

export function useEventWords(): EventWords {
  const { t } = useTranslation();
  const labels = useLabels();
  return {
    load: ({ weightTonnes, load }) =>
      weightTonnes === null
        ? t(`alertDetail.loads.${load}`)
        : labels.tonnes(weightTonnes),
    announceJudged: ({ alerts }) => {
      const kinds = joinFacts(
        alerts.map(
          ({ state, kind }) => state !== 'resolved' && t(`alerts.kinds.${kind}`)
        )
      );
      if (kinds) showToast(t('alertDetail.judged', { kinds }), 'caution');
      else showToast(t('alertDetail.judgedClear'));
    },
  };
}
