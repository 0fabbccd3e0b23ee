import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../theme';
import { Icon, type IconName } from '../atoms/Icon';
import { Dot } from '../atoms/Marks';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface Tab {
  label: string;
  icon: IconName;
  active: boolean;
  attention: boolean;
  onPress: () => void;
}

function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => watches.forEach(watch => watch.remove());
  }, []);
  return open;
}

export function TabBar({ tabs }: { tabs: Tab[] }): ReactElement | null {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardOpen()) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ label, icon, active, attention, onPress }) => {
          const color = active ? 'accent' : 'secondary';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={active}
              aria-label={
                attention ? t('common.needsAttention', { tab: label }) : label
              }
              onPress={onPress}
              style={styles.tab}
            >
              <View>
                <Icon name={icon} size="lg" color={color} />
                <View style={styles.dot}>
                  {attention && <Dot tone="danger" />}
                </View>
              </View>
              <Text
                variant="status"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: sizes.rule,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.bar,
    minHeight: sizes.bar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs / 2,
  },
  dot: { position: 'absolute', top: 0, right: -space.sm },
});
