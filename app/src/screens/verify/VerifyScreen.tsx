import { hasRole, OFFICERS } from '@mining-permits/contract/roles';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  Segments,
  Skeleton,
  Text,
} from '../../components';
import {
  type CameraTrouble,
  QrScanner,
} from '../../components/organisms/QrScanner';
import { useUser } from '../../hooks/api/useSession';
import { useVerify } from '../../hooks/api/useVerify';
import { useOnline } from '../../hooks/useOnline';
import type { ScreenProps } from '../../navigation/params';
import { TypedCheck } from './TypedCheck';
import { VerdictView } from './VerdictView';

type Way = 'qr' | 'number' | 'vehicle';

/** Many times a permit's. Any more would not fit in a request's address. */
const LONGEST_QR = 500;

export function VerifyScreen({
  navigation,
}: ScreenProps<'Verify'>): ReactElement {
  const { t } = useTranslation();
  const officer = hasRole(useUser(), OFFICERS);
  const online = useOnline();
  const focused = useIsFocused();
  const verify = useVerify();
  const [way, setWay] = useState<Way>('qr');
  const [trouble, setTrouble] = useState<CameraTrouble>();
  const ways: Way[] = officer ? ['qr', 'number', 'vehicle'] : ['qr', 'number'];
  const verdict = verify.data;
  const permitId = verdict?.permit?.id;

  const switchTo = (next: Way, cause?: CameraTrouble): void => {
    verify.reset();
    setWay(next);
    setTrouble(cause);
  };

  const camera = (): ReactElement | false => {
    if (verify.isPending) return <Skeleton cards={1} />;
    if (verify.isError) {
      return (
        <>
          <ErrorState
            error={verify.error}
            onRetry={() => verify.mutate(verify.variables)}
          />
          <Button
            variant="quiet"
            label={t('verify.next.qr')}
            onPress={verify.reset}
          />
        </>
      );
    }
    if (!online)
      return (
        <EmptyState
          icon="cloud-offline-outline"
          message={t('common.offline')}
        />
      );
    return (
      focused &&
      !verdict && (
        <>
          <QrScanner
            onScan={text => verify.mutate({ qr: text.slice(0, LONGEST_QR) })}
            onTrouble={cause => switchTo('number', cause)}
          />
          <Text variant="callout" color="secondary" align="center">
            {t('verify.aim')}
          </Text>
        </>
      )
    );
  };

  return (
    <Screen title={t('verify.title')}>
      <Segments
        options={ways.map(value => ({
          value,
          label: t(`verify.ways.${value}`),
        }))}
        value={way}
        onChange={switchTo}
      />
      {trouble && (
        <Notice tone="caution" message={t(`verify.camera.${trouble}`)} />
      )}
      {way !== 'qr' && !online && !verify.isError && (
        <Notice
          tone="caution"
          icon="cloud-offline-outline"
          message={t('common.offline')}
        />
      )}
      {way === 'qr' ? (
        camera()
      ) : (
        <TypedCheck
          key={way}
          by={way}
          onCheck={query => verify.mutateAsync(query).then(Keyboard.dismiss)}
        />
      )}
      {verdict && (
        <VerdictView
          verdict={verdict}
          onClose={verify.reset}
          actions={[
            {
              label: t(way === 'qr' ? 'verify.next.qr' : 'verify.next.typed'),
              onPress: verify.reset,
            },
            officer &&
              !!permitId && {
                label: t('verify.open'),
                onPress: () => {
                  navigation.navigate('PermitDetail', { id: permitId });
                  verify.reset();
                },
              },
          ]}
        />
      )}
    </Screen>
  );
}
