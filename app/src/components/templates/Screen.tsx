import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../../theme';
import { Column } from '../atoms/Layout';
import { Header, type HeaderProps } from '../organisms/Header';
import { useRefresh } from './useRefresh';

export interface FrameProps extends HeaderProps {
  children?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Lets a desktop window give it more than a readable width. */
  wide?: boolean;
}

/** A header over content that lays itself out, such as a camera or a list. */
export function FixedScreen({
  children,
  footer,
  wide,
  ...header
}: FrameProps): ReactElement {
  const navigation = useNavigation();
  const { title } = header;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <View role="main" style={[styles.page, wide && styles.wide]}>
      <Header {...header} />
      <Column gap="none" grow>
        {children}
      </Column>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </View>
  );
}

/** A header over scrolling sections. */
export function Screen({
  children,
  onRefresh,
  ...screen
}: FrameProps & { onRefresh?: () => Promise<unknown> }): ReactElement {
  return (
    <FixedScreen {...screen}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefresh(onRefresh)}
      >
        <Column gap="lg" pad="lg">
          {children}
        </Column>
      </ScrollView>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
  },
  wide: { maxWidth: sizes.wide },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: sizes.rule,
    borderColor: colors.border,
  },
});
