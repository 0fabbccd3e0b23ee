import type {
  AlertKind,
  AlertState,
  Severity,
} from '@mining-permits/contract/enums';
import type { Tone } from '../../theme';
import type { IconName } from '../atoms/Icon';

export const KIND_ICONS: Record<AlertKind, IconName> = {
  no_permit: 'ban',
  expired_permit: 'hourglass',
  overload: 'scale',
  route_deviation: 'git-branch',
  outside_lease: 'map',
  permit_reuse: 'repeat',
  cancelled_after_use: 'close-circle',
  cloned_plate: 'copy',
};

export const SEVERITY_TONES: Record<Severity, Tone> = {
  high: 'danger',
  low: 'caution',
};

export const STATE_TONES: Record<AlertState, Tone> = {
  open: 'accent',
  acknowledged: 'info',
  escalated: 'caution',
  resolved: 'good',
};
