import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../../theme';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in a list, which a search also looks in. */
  detail?: string;
  /** At the end of its row in a list. */
  count?: string;
}

interface SegmentsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** With a label it is a choice (radios); without, a switch of view (tabs). */
  label?: string;
}

export function Segments<Value extends string>({
  options,
  value,
  onChange,
  label,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View
      role={label ? 'radiogroup' : 'tablist'}
      aria-label={label}
      style={styles.track}
    >
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(label
              ? { role: 'radio', 'aria-checked': chosen }
              : { role: 'tab', 'aria-selected': chosen })}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="cardTitle"
                align="center"
                color={chosen ? 'onAccent' : 'secondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: sizes.rule,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.chip,
  },
  chosen: { backgroundColor: colors.accent },
});
