import type { ReactElement } from 'react';
import { type Tone, tones } from '../../theme';
import { Card } from '../atoms/Card';
import { Icon, type IconName } from '../atoms/Icon';
import { Column, Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import type { Action } from '../atoms/Button';
import { TextButton } from '../atoms/TextButton';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A link at its end. */
  action?: Action;
  /** Makes the whole banner lead somewhere. */
  onPress?: () => void;
}

/** A tinted banner. Screen readers announce a `danger` one as it appears. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
  onPress,
}: NoticeProps): ReactElement {
  return (
    <Card tone={tone} pad="md" onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} color={tones[tone].text} />
        <Column
          gap="none"
          grow
          role={tone === 'danger' && !onPress ? 'alert' : undefined}
        >
          {!!title && <Text variant="bodyStrong">{title}</Text>}
          <Text variant="callout" color={title ? 'secondary' : 'primary'}>
            {message}
          </Text>
        </Column>
        {action && <TextButton {...action} />}
        {onPress && <Icon name="chevron-forward" size="sm" />}
      </Row>
    </Card>
  );
}
