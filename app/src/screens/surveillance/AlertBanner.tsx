import { formatPlate } from '@mining-permits/contract/plates';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, joinFacts, Notice, Row } from '../../components';
import {
  KIND_ICONS,
  SEVERITY_TONES,
} from '../../components/surveillance/alertLooks';
import { useLabels } from '../../hooks/useLabels';
import { useLiveAlerts } from '../../hooks/useLiveAlerts';
import { tabRoute } from '../../navigation/tabs';
import { haptics } from '../../services/haptics';
import type { PushedAlert } from '../../services/push/pushChannel';
import { sizes, space } from '../../theme';

const SHOWN_MS = 8_000;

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
  const [news, setNews] = useState<News>();
  const dismiss = (): void => setNews(undefined);

  useLiveAlerts((alerts, test) =>
    setNews(shown => {
      const before = shown?.test === test && !test ? shown : undefined;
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
    <View role="status" aria-live="polite" style={styles.overlay}>
      {news && (
        <Row>
          <Column grow>
            <Notice
              tone={SEVERITY_TONES[news.lead.severity]}
              icon={KIND_ICONS[news.lead.kind]}
              title={titleOf(news)}
              message={joinFacts([
                formatPlate(news.lead.vehicleRegNo),
                news.lead.checkpointName,
              ])}
              onPress={news.test ? dismiss : () => open(news)}
            />
          </Column>
          <Button
            iconOnly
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
    top: sizes.bar,
    width: '100%',
    maxWidth: sizes.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
});
