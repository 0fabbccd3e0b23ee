import type { PermitAction } from '@mining-permits/contract/enums';
import type { PermitDetail } from '@mining-permits/contract/schemas/permits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { permitUrl } from '../../../api/endpoints/permits';
import {
  type Action,
  Button,
  ConfirmDialog,
  DetailScreen,
  Notice,
  shownData,
} from '../../../components';
import { useDownload } from '../../../hooks/api/useFiles';
import { usePermit } from '../../../hooks/api/usePermits';
import { useUser } from '../../../hooks/api/useSession';
import { useSources } from '../../../hooks/api/useStock';
import { useLabels } from '../../../hooks/useLabels';
import { useOnline } from '../../../hooks/useOnline';
import type { ScreenProps } from '../../../navigation/params';
import { drafts } from '../../../services/drafts';
import {
  ISSUE_DRAFT,
  type IssueValues,
  valuesLike,
} from '../issue/issueValues';
import { EndingDialog } from './EndingDialog';
import { PermitBody } from './PermitBody';
import { FullScreenQr } from './PermitQr';

/** More would not fit side by side with their names. The rest go below. */
const PINNED_ACTIONS = 2;

export function PermitDetailScreen({
  route,
  navigation,
}: ScreenProps<'PermitDetail'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const user = useUser();
  const online = useOnline();
  const query = usePermit(route.params.id);
  const sources = useSources().data;
  const download = useDownload();
  const [open, setOpen] = useState<PermitAction | 'qr' | 'draft'>();
  const close = (): void => setOpen(undefined);
  const shown = shownData(query);

  const issueAnother = (permit: PermitDetail): void => {
    drafts.discard(ISSUE_DRAFT);
    drafts.save(
      ISSUE_DRAFT,
      valuesLike(
        permit,
        sources?.find(({ id }) => id === permit.sourceId)
      )
    );
    navigation.replace('IssuePermit', { another: 'yes' });
  };
  const actionsOn = (permit: PermitDetail): Action[] =>
    [
      permit.issuerId === user.id &&
        !permit.orderId && {
          label: t('issue.another'),
          onPress: () =>
            drafts.read<IssueValues>(ISSUE_DRAFT)?.vehicleRegNo
              ? setOpen('draft')
              : issueAnother(permit),
        },
      user.role === 'transporter' && {
        label: t('permits.showQr'),
        icon: 'qr-code' as const,
        onPress: () => setOpen('qr'),
      },
      ...permit.actions.map(action => ({
        label: t(`permits.${action}.label`),
        ...(action === 'cancel' && { variant: 'secondary' as const }),
        ...(action === 'void' && { variant: 'danger' as const }),
        onPress: () => setOpen(action),
      })),
    ].filter(action => !!action);

  return (
    <DetailScreen
      title={t('permits.permit')}
      query={query}
      action={
        shown && {
          label: t('permits.pdf'),
          icon: 'share-outline',
          busy: download.isPending,
          onPress: () =>
            download.mutate({
              url: `${permitUrl(shown.id)}/pdf`,
              name: `${shown.number}.pdf`,
            }),
        }
      }
      actions={permit => actionsOn(permit).slice(0, PINNED_ACTIONS)}
    >
      {permit => (
        <>
          {(!online || query.error) && (
            <Notice
              tone="caution"
              icon="cloud-offline-outline"
              message={t('common.lastRefreshed', {
                at: labels.moment(query.refreshedAt),
              })}
              action={
                online
                  ? {
                      label: t('common.retry'),
                      onPress: () => void query.refetch(),
                    }
                  : undefined
              }
            />
          )}
          <PermitBody permit={permit} onShowQr={() => setOpen('qr')} />
          {actionsOn(permit)
            .slice(PINNED_ACTIONS)
            .map(action => (
              <Button key={action.label} variant="secondary" {...action} />
            ))}
          {open === 'qr' && <FullScreenQr permit={permit} onClose={close} />}
          <ConfirmDialog
            visible={open === 'draft'}
            title={t('issue.another')}
            message={t('issue.replacesDraft')}
            confirmLabel={t('issue.replaceDraft')}
            onConfirm={() => issueAnother(permit)}
            onClose={close}
          />
          {open && open !== 'qr' && open !== 'draft' && (
            <EndingDialog permit={permit} action={open} onClose={close} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
