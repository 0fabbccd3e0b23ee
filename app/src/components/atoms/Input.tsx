import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radii, sizes, space, typeStyle } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

/** React Native's own input: gluestack's ignores the theme's font. */
export function Input({
  invalid,
  before,
  after,
  onBlur,
  onFocus,
  ...rest
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { fontFamily, fontSize } = typeStyle('body', rest.value ?? '');
  return (
    <View
      style={[
        inputFrame,
        focused && { borderColor: colors.accent },
        invalid && { borderColor: colors.dangerMark },
      ]}
    >
      {before}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.tertiary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { fontFamily, fontSize },
          rest.multiline && styles.multiline,
        ]}
        {...rest}
      />
      {after}
    </View>
  );
}

/** An icon at the end of an input. */
export function InputButton({
  icon,
  label,
  onPress,
}: Action & { icon: IconName }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -space.md,
  },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    borderWidth: sizes.rule,
    borderColor: colors.fill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    color: colors.primary,
    // The frame shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 2 * sizes.control,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
});

/** For controls that open a picker but sit among inputs. */
export const inputFrame = styles.frame;
