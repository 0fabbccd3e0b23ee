import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, sizes, type Space, space } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: Space;
  pad?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  pad = 'none',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: LayoutProps): ReactElement {
  return (
    <View
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        pad !== 'none' && { padding: space[pad] },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ style, ...rest }: LayoutProps): ReactElement {
  return (
    <Column
      gap="sm"
      align="center"
      style={[{ flexDirection: 'row' }, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return (
    <View style={{ height: sizes.rule, backgroundColor: colors.border }} />
  );
}
