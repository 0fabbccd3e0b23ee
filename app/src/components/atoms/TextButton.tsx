import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { opacities, space } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An amber word, for headers and the ends of lines. */
export function TextButton({
  label,
  onPress,
  icon,
  busy,
  disabled,
}: Action): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, disabled && { opacity: opacities.disabled }]}
    >
      {busy ? <Spinner /> : icon && <Icon name={icon} color="accent" />}
      <Text variant="cardTitle" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
});
