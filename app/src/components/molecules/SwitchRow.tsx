import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import { Column } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the knob alone is under thumb size. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column gap="none" grow>
        <Text variant="callout">{label}</Text>
        {!!hint && <Text variant="footnote">{hint}</Text>}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: {
    width: sizes.bar,
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: space.xl,
    height: space.xl,
    borderRadius: radii.round,
    backgroundColor: colors.secondary,
  },
  knobOn: { backgroundColor: colors.onAccent },
});
