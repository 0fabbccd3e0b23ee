import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError, messageOf } from '../../api/errors';
import { colors, radii, space } from '../../theme';
import { type Action, Button } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Icon, type IconName } from '../atoms/Icon';
import { Column } from '../atoms/Layout';
import { Spinner } from '../atoms/Spinner';
import { Text } from '../atoms/Text';

const BAR_WIDTHS = ['45%', '80%', '60%'] as const;

/** Cards in outline, over a spinner, while the real ones load. */
export function Skeleton({ cards = 3 }: { cards?: number }): ReactElement {
  return (
    <Column>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          {BAR_WIDTHS.map(width => (
            <View key={width} style={[styles.bar, { width }]} />
          ))}
          {index === 0 && (
            <View style={styles.spinner}>
              <Spinner />
            </View>
          )}
        </Card>
      ))}
    </Column>
  );
}

export interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: Action;
}

export function EmptyState({
  icon,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" pad="xl" align="center">
      <Icon name={icon} size="xl" color="tertiary" />
      <Text variant="callout" color="secondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const offline = error instanceof ApiError && error.code === 'offline';
  return (
    <View role="alert">
      <EmptyState
        icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
        message={messageOf(error)}
        action={{
          label: t('common.retry'),
          variant: 'secondary',
          onPress: () => void onRetry(),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: space.md,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  spinner: { position: 'absolute', top: space.md, right: space.md },
});
