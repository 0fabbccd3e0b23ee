import { tonnesToDispatch } from '@mining-permits/contract/market';
import type { Order } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ReasonDialog } from '../../components';
import { useJobRelease, useOrderEnding } from '../../hooks/api/useMarket';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { useAppNavigation } from '../../navigation/params';

interface OrderDialogProps {
  order: Order;
  visible: boolean;
  onClose: () => void;
}

/** What this user calls ending the order. */
export function endingOf(order: Order, user: { id: string }) {
  if (order.acceptedAt) return 'market.endings.close';
  return user.id === order.sellerId
    ? 'market.endings.decline'
    : 'market.endings.cancel';
}

export function EndingDialog({
  order,
  ...dialog
}: OrderDialogProps): ReactElement {
  const { t } = useTranslation();
  const tonnes = useLabels().tonnes(tonnesToDispatch(order));
  const end = useOrderEnding();
  const label = t(endingOf(order, useUser()));
  return (
    <ReasonDialog
      {...dialog}
      danger
      optional
      title={label}
      confirmLabel={label}
      message={order.paidAt ? t('market.endingRefunds', { tonnes }) : undefined}
      onConfirm={reason => end.mutateAsync({ id: order.id, reason })}
    />
  );
}

export function ReleaseDialog({
  order,
  ...dialog
}: OrderDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const release = useJobRelease();
  return (
    <ConfirmDialog
      {...dialog}
      title={t('market.release')}
      confirmLabel={t('market.release')}
      message={t('market.releaseHint')}
      onConfirm={async () => {
        await release.mutateAsync(order.id);
        navigation.goBack();
      }}
    />
  );
}
