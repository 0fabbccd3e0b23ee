import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Action,
  Button,
  Column,
  Icon,
  type IconName,
  Notice,
  Screen,
  SignOutButton,
  Text,
  useLanguageAction,
} from '../../components';
import { AccountDetails } from '../../components/organisms/AccountDetails';
import { useUser } from '../../hooks/api/useSession';

interface HeldScreenProps {
  title: string;
  icon: IconName;
  tone: 'caution' | 'danger';
  headline: string;
  help: string;
  action?: Action;
}

/** For a user who may not come in yet: why, and what to do. */
export function HeldScreen({
  title,
  icon,
  tone,
  headline,
  help,
  action,
}: HeldScreenProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen
      title={title}
      action={useLanguageAction()}
      footer={action && <Button {...action} />}
    >
      <Column gap="sm" align="center">
        <Icon name={icon} size="hero" color={tone} />
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {headline}
        </Text>
        <Text variant="callout" color="secondary" align="center">
          {help}
        </Text>
      </Column>
      {!!user.statusReason && (
        <Notice
          tone="danger"
          title={t('common.reason')}
          message={user.statusReason}
        />
      )}
      <AccountDetails user={user} />
      <SignOutButton />
    </Screen>
  );
}
