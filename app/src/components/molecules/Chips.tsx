import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, type Tone } from '../../theme';
import { Icon, type IconName } from '../atoms/Icon';
import { Dot } from '../atoms/Marks';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that only suggests a value. */
  selected?: boolean;
  /** It opens a picker, rather than toggling. */
  opens?: boolean;
  count?: string | number;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  selected,
  opens,
  count,
  tone,
  icon,
}: ChipProps): ReactElement {
  const color = selected ? 'accent' : 'secondary';
  return (
    <Touchable
      {...(selected !== undefined &&
        !opens && { role: 'checkbox', 'aria-checked': selected })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.chosen]}>
        {tone && <Dot tone={tone} />}
        {icon && <Icon name={icon} size="sm" color={color} />}
        {count !== undefined && <Text variant="cardTitle">{count}</Text>}
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    maxWidth: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.chip,
    borderWidth: sizes.rule,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  rowContent: { gap: space.sm, paddingHorizontal: space.lg },
});
