import type { User } from '@mining-permits/contract/schemas/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Status, StripeCard } from '../../../components';
import { useLabels } from '../../../hooks/useLabels';

const TONES = {
  active: 'good',
  pending: 'caution',
  unregistered: 'neutral',
  refused: 'danger',
  suspended: 'danger',
} as const;

function standingOf({ status, role, statusReason }: User): keyof typeof TONES {
  if (status !== 'pending') return status;
  if (!role) return 'unregistered';
  return statusReason ? 'refused' : 'pending';
}

export function useUserWords(): (user: User) => {
  title: string;
  status: Status;
  facts: (string | null)[];
} {
  const { t } = useTranslation();
  const labels = useLabels();
  return user => {
    const { name, mobile, role, district } = user;
    const standing = standingOf(user);
    return {
      title: name ?? mobile,
      status: { label: t(`users.states.${standing}`), tone: TONES[standing] },
      facts: [
        role && labels.role(role),
        district && labels.district(district),
        name && mobile,
      ],
    };
  };
}

export function UserCard({
  user,
  onPress,
}: {
  user: User;
  onPress: () => void;
}): ReactElement {
  const { status, ...words } = useUserWords()(user);
  return (
    <StripeCard
      {...words}
      icon="person"
      tone={status.tone}
      pill={status}
      onPress={onPress}
    />
  );
}
