import { Box } from '@gluestack-ui/themed/build/components/Box';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radii, sizes, type Space, space, type Tone, tones } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Tints the whole card. */
  tone?: Tone;
  pad?: Space;
  gap?: Space;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  onLongPress,
  tone,
  pad = 'lg',
  gap = 'md',
  grow,
  style,
}: CardProps): ReactElement {
  const share = grow && { flex: 1 };
  const box = (
    <Box
      backgroundColor={`$${tone ? tones[tone].wash : 'surface'}`}
      borderColor={tone === 'accent' ? '$accentBorder' : '$border'}
      style={[
        {
          borderWidth: sizes.rule,
          borderRadius: radii.card,
          overflow: 'hidden',
          padding: space[pad],
          gap: space[gap],
        },
        onPress ? { flexGrow: 1 } : share,
        style,
      ]}
    >
      {children}
    </Box>
  );
  return onPress ? (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={share}>
      {box}
    </Touchable>
  ) : (
    box
  );
}
