import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { haptics } from '../../services/haptics';
import { opacities, sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  feel?: 'tap' | 'action';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Whatever can be tapped: thumb-sized, with a pressed state and a buzz. */
export function Touchable({
  onPress,
  feel = 'tap',
  style,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => {
        haptics[feel]();
        onPress();
      }}
      style={({ pressed }) => [
        { minHeight: sizes.touch, minWidth: sizes.touch },
        style,
        pressed && { opacity: opacities.pressed },
      ]}
      {...rest}
    />
  );
}
