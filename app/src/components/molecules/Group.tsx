import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space, type Tone } from '../../theme';
import { Card } from '../atoms/Card';
import { Icon, type IconName } from '../atoms/Icon';
import { Column, Divider } from '../atoms/Layout';
import { IconTile, Pill, type Status } from '../atoms/Marks';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** Rows in one card, with rules between them. */
export function Group({ title, footnote, children }: GroupProps): ReactElement {
  return (
    <Column gap="sm">
      {!!title && (
        <Text variant="label" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <Card pad="none" gap="none">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key ?? index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footnote && <Text variant="footnote">{footnote}</Text>}
    </Column>
  );
}

interface GroupRowProps {
  title: string;
  subtitle?: string | null;
  value?: string | null;
  status?: Status;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. */
  after?: ReactNode;
  onPress?: () => void;
}

export function GroupRow({
  title,
  subtitle,
  value,
  status,
  icon,
  tone,
  after,
  onPress,
}: GroupRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" grow>
        <Text variant="callout">{title}</Text>
        {!!subtitle && <Text variant="footnote">{subtitle}</Text>}
      </Column>
      {!!value && (
        <Text
          variant="value"
          color="secondary"
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {status && <Pill {...status} />}
      {after ?? (onPress && <Icon name="chevron-forward" size="sm" />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  value: { maxWidth: '55%' },
});
