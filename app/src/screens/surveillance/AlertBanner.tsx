import { formatPlate } from '@mining-permits/contract/plates';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Column,
  IconTile,
  joinFacts,
  Row,
  Text,
  Touchable,
} from '../../components';
import {
  KIND_ICONS,
  SEVERITY_TONES,
} from '../../components/surveillance/alertLooks';
import { useLabels } from '../../hooks/useLabels';
import { useLiveAlerts } from '../../hooks/useLiveAlerts';
import { tabRoute } from '../../navigation/tabs';
import { haptics } from '../../services/haptics';
import type { PushedAlert } from '../../services/push/pushChannel';
import { colors, radii, sizes, space, tones } from '../../theme';

const SHOWN_MS = 8_000;
/** Above the tab bar and any pinned button, it hides only what can scroll. */
const CLEARANCE = 2 * sizes.bar + space.xl;

interface News {
  /** The one that is named: the latest of the most severe. */
  lead: PushedAlert;
  count: number;
  test: boolean;
}

const graver = (earlier: PushedAlert, later: PushedAlert): PushedAlert =>
  earlier.severity === 'high' && later.severity === 'low' ? earlier : later;

/** Announces new alerts over any screen. A burst becomes one banner. */
export function AlertBanner(): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [news, setNews] = useState<News>();
  const dismiss = (): void => setNews(undefined);

  useLiveAlerts((alerts, test) =>
    setNews(shown => {
      const before = test || shown?.test ? undefined : shown;
      const lead = (before ? [before.lead, ...alerts] : alerts).reduce(graver);
      return { lead, count: (before?.count ?? 0) + alerts.length, test };
    })
  );

  // Timed from its first alert, so that steady traffic cannot pin it there.
  const showing = news !== undefined;
  useEffect(() => {
    if (!showing) return;
    haptics.error();
    const timer = setTimeout(() => setNews(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [showing]);

  const open = ({ lead, count }: News): void => {
    dismiss();
    const target =
      count === 1
        ? { screen: 'AlertDetail', params: { id: lead.id }, initial: false }
        : { screen: 'Alerts', pop: true };
    navigation.dispatch(CommonActions.navigate(tabRoute('Alerts'), target));
  };

  const titleOf = ({ lead, count, test }: News): string =>
    count > 1
      ? t('alerts.banner.many', { value: labels.count(count) })
      : t(`alerts.banner.${test ? 'test' : 'one'}`, {
          kind: t(`alerts.kinds.${lead.kind}`),
        });

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.overlay, { bottom: bottom + CLEARANCE }]}
    >
      {news && (
        <Row
          gap="none"
          style={[
            styles.bar,
            {
              borderColor:
                colors[tones[SEVERITY_TONES[news.lead.severity]].mark],
            },
          ]}
        >
          <Touchable
            onPress={news.test ? dismiss : () => open(news)}
            style={styles.news}
          >
            <IconTile
              icon={KIND_ICONS[news.lead.kind]}
              tone={SEVERITY_TONES[news.lead.severity]}
            />
            <Column gap="none" grow>
              <Text variant="calloutStrong">{titleOf(news)}</Text>
              <Text variant="footnote" numberOfLines={1}>
                {joinFacts([
                  formatPlate(news.lead.vehicleRegNo),
                  news.lead.checkpointName,
                ])}
              </Text>
            </Column>
          </Touchable>
          <Button
            iconOnly
            variant="quiet"
            icon="close"
            label={t('alerts.banner.dismiss')}
            onPress={dismiss}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    borderRadius: radii.bar,
    borderWidth: sizes.rule,
    backgroundColor: colors.raised,
    boxShadow: `0 0 ${space.lg}px ${colors.ink}`,
  },
  news: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
});
