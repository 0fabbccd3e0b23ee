import type {
  ApplicationState,
  ComplaintState,
} from '@mining-permits/contract/eservices';
import { useTranslation } from 'react-i18next';
import type { Status } from '../../components';
import type { Tone } from '../../theme';

type State = ApplicationState | ComplaintState;

export const STATE_TONES: Record<State, Tone> = {
  submitted: 'caution',
  under_review: 'info',
  approved: 'good',
  rejected: 'danger',
  open: 'caution',
  under_action: 'info',
  closed: 'good',
};

export function useStatusOf(): (state: State) => Status {
  const { t } = useTranslation();
  return state => ({
    label: t(`services.states.${state}`),
    tone: STATE_TONES[state],
  });
}
