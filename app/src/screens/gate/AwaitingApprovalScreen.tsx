import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/api/useSession';
import { useAppNavigation } from '../../navigation/params';
import { HeldScreen } from './HeldScreen';

export function AwaitingApprovalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('gate.registration');
  return useUser().statusReason ? (
    <HeldScreen
      title={title}
      icon="close-circle-outline"
      tone="danger"
      headline={t('gate.refused')}
      help={t('gate.refusedHelp')}
      action={{
        label: t('gate.sendAgain'),
        onPress: () =>
          navigation.dispatch(CommonActions.navigate('RoleRegistration')),
      }}
    />
  ) : (
    <HeldScreen
      title={title}
      icon="hourglass-outline"
      tone="caution"
      headline={t('gate.awaiting')}
      help={t('gate.awaitingHelp')}
    />
  );
}
