import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '../../theme';
import { Button } from '../atoms/Button';
import { Column, Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays above what scrolls, as a search field must. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height, so that it does not jump as results change. */
  tall?: boolean;
}

/** On React Native's Modal: gluestack's overlays hang on recent versions. */
export function Sheet({
  visible,
  title,
  onClose,
  children,
  pinned,
  footer,
  tall,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xxl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Column
          grow={tall}
          style={[styles.sheet, { paddingBottom: bottom + space.lg }]}
        >
          <Row style={styles.gutter}>
            <Text variant="heading" role="heading" aria-level={2} grow>
              {title}
            </Text>
            <Button
              iconOnly
              variant="quiet"
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          {pinned && <Column style={styles.gutter}>{pinned}</Column>}
          <ScrollView keyboardShouldPersistTaps="handled">
            <Column gap="lg" style={styles.gutter}>
              {children}
            </Column>
          </ScrollView>
          {footer && <Column style={styles.gutter}>{footer}</Column>}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    paddingTop: space.sm,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    borderWidth: sizes.rule,
    borderBottomWidth: 0,
    borderColor: colors.fill,
    backgroundColor: colors.background,
  },
  gutter: { paddingHorizontal: space.lg },
});
