import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorName, colors, iconSizes } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decoration only: whatever holds an icon carries the name. */
export function Icon({
  name,
  size = 'md',
  color = 'secondary',
}: IconProps): ReactElement {
  const side = iconSizes[size];
  return (
    <View
      aria-hidden
      style={{ width: side, height: side, justifyContent: 'center' }}
    >
      <Ionicons name={name} size={side} color={colors[color]} />
    </View>
  );
}
