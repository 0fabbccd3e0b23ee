import type { PermitState } from '@mining-permits/contract/enums';
import { stateAt } from '@mining-permits/contract/permitState';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import type { Tone } from '../../theme';
import type { Status } from '../atoms/Marks';

const TONES: Record<PermitState | 'unloaded', Tone> = {
  issued: 'good',
  in_transit: 'info',
  unloaded: 'caution',
  delivered: 'neutral',
  expired: 'danger',
  cancelled: 'danger',
};

export interface Standing {
  status: Status;
  /** "3 h 20 min", while the permit is live. */
  timeLeft: string | undefined;
}

export function useStanding(permit: Permit): Standing {
  const { t } = useTranslation();
  const labels = useLabels();
  const until = Date.parse(permit.validUntil);
  const now = useNow(until);
  const stored = stateAt(permit, now);
  const state =
    stored === 'in_transit' && permit.unloadedAt ? 'unloaded' : stored;
  return {
    status: { label: t(`permits.states.${state}`), tone: TONES[state] },
    timeLeft:
      permit.live && until > now ? labels.duration(until - now) : undefined,
  };
}
