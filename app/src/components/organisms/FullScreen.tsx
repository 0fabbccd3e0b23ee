import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, colors, sizes } from '../../theme';
import { Column } from '../atoms/Layout';

interface FullScreenProps {
  label: string;
  fill?: ColorName;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the header and the tabs, for what must be read at arm's length. */
export function FullScreen({
  label,
  fill = 'background',
  footer,
  onClose,
  children,
}: FullScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.window, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[styles.page, { backgroundColor: colors[fill] }]}>
          <ScrollView
            tabIndex={0}
            style={styles.scroller}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <Column pad="lg">{footer}</Column>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  page: { flex: 1, width: '100%', maxWidth: sizes.readable },
  // A browser focuses it on opening, and would ring the whole page.
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  content: { flexGrow: 1 },
});
