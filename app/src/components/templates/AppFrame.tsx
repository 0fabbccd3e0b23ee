import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useOnline';
import { hideToast } from '../../services/toast';
import { useAppSelector } from '../../store';
import { colors, sizes, space } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { Notice } from '../molecules/Notice';

const TOAST_MS = 3_000;
const FAILURE_TOAST_MS = 7_000;

function ToastHost(): ReactElement {
  const toast = useAppSelector(state => state.toast);
  useEffect(() => {
    if (!toast) return;
    const stay = toast.tone === 'good' ? TOAST_MS : FAILURE_TOAST_MS;
    const timer = setTimeout(hideToast, stay);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" aria-live="polite" style={styles.toast}>
      {toast && <Notice {...toast} />}
    </View>
  );
}

function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="status" pad="xs" justify="center" style={styles.offline}>
      <Icon name="cloud-offline-outline" size="sm" color="caution" />
      <Text variant="status" color="caution">
        {t('common.offlineBanner')}
      </Text>
    </Row>
  );
}

/** Keeps every screen clear of the status bar and the keyboard. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
        <OfflineBanner />
        <View style={styles.fill}>
          {children}
          <ToastHost />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.background },
  offline: { backgroundColor: colors.cautionWash },
  toast: {
    position: 'absolute',
    top: sizes.bar + space.xs,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'none',
  },
});
