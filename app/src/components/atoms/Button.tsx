import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, opacities, radii, sizes, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { text: 'onAccent', fill: colors.accent, edge: colors.accent },
  secondary: { text: 'primary', fill: colors.raised, edge: colors.fill },
  danger: { text: 'danger', fill: colors.dangerWash, edge: colors.dangerWash },
  quiet: { text: 'accent', fill: 'transparent', edge: 'transparent' },
} as const;

/** Something a user can do, wherever it is drawn. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  variant?: keyof typeof LOOKS;
}

interface ButtonProps extends Action {
  /** A square that shows only its icon; the label is its accessible name. */
  iconOnly?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  busy,
  disabled,
  iconOnly,
  grow,
  variant = iconOnly ? 'secondary' : 'primary',
}: ButtonProps): ReactElement {
  const { text, fill, edge } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      feel={variant === 'primary' ? 'action' : 'tap'}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        iconOnly && styles.square,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? (
        <Spinner color={text} />
      ) : (
        icon && <Icon name={icon} color={text} />
      )}
      {!iconOnly && (
        <Text variant="calloutStrong" color={text} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderWidth: sizes.rule,
  },
  square: { width: sizes.control, paddingHorizontal: 0 },
  grow: { flex: 1 },
  disabled: { opacity: opacities.disabled },
});
