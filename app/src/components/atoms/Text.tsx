import { Text as GluestackText } from '@gluestack-ui/themed/build/components/Text';
import { Children, type ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import {
  type ColorName,
  defaultColor,
  type TextVariant,
  type Tone,
  tones,
  typeStyle,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A status colour, in place of `color`. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes the room left in a row, and wraps within it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  color = tone ? tones[tone].text : defaultColor(variant),
  align,
  grow,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  const words = Children.toArray(children)
    .filter(child => typeof child !== 'object')
    .join('');
  return (
    <GluestackText
      color={`$${color}`}
      maxFontSizeMultiplier={1.6}
      style={[
        typeStyle(variant, words),
        { textAlign: align },
        grow ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
      {...rest}
    >
      {children}
    </GluestackText>
  );
}
