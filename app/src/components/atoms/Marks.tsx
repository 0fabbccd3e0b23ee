import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A state, always as a word as well as a colour. */
export interface Status {
  label: string;
  tone: Tone;
}

export function Dot({ tone }: { tone: Tone }): ReactElement {
  const backgroundColor = colors[tones[tone].mark];
  return <View style={[styles.dot, { backgroundColor }]} />;
}

export function StatusMark({ label, tone }: Status): ReactElement {
  return (
    <Row style={styles.shrink}>
      <Dot tone={tone} />
      <Text variant="status" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

export function Pill({ label, tone }: Status): ReactElement {
  const backgroundColor = colors[tones[tone].wash];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="status" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function IconTile({
  icon,
  tone = 'accent',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { text, wash } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[wash] }]}>
      <Icon name={icon} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.round },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radii.badge,
  },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
