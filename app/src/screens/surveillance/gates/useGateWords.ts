import type { Checkpoint } from '@mining-permits/contract/schemas/gates';
import { useTranslation } from 'react-i18next';
import type { Status } from '../../../components';
import { useLabels } from '../../../hooks/useLabels';

export const MARK_TONES = {
  working: 'good',
  waiting: 'neutral',
  silent: 'danger',
  wrongClock: 'caution',
  retired: 'neutral',
} as const;

export function markOf(gate: Checkpoint): keyof typeof MARK_TONES {
  if (gate.retiredAt) return 'retired';
  if (gate.silent) return 'silent';
  if (gate.wrongClock) return 'wrongClock';
  return gate.lastHeardAt ? 'working' : 'waiting';
}

/** What a gate's card and its hero both show. */
export function useGateWords(): (gate: Checkpoint) => {
  title: string;
  status: Status;
  facts: string[];
} {
  const { t } = useTranslation();
  const labels = useLabels();
  return gate => ({
    title: gate.name,
    status: {
      label: t(`gates.marks.${markOf(gate)}`),
      tone: MARK_TONES[markOf(gate)],
    },
    facts: [
      labels.district(gate.district),
      gate.lastHeardAt
        ? t('gates.lastHeard', { at: labels.moment(gate.lastHeardAt) })
        : t('gates.neverHeard'),
    ],
  });
}
