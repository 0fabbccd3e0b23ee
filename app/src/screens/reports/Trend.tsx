import { formatNumber } from '@mining-permits/contract/quantities';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Boundary, Row, SummaryCard, Text } from '../../components';
import { useLabels } from '../../hooks/useLabels';
import { lazyParts } from '../../navigation/area';
import type { BarsProps } from './Bars';
import { trendOf } from './periods';

const Bars = lazyParts(() => import('./Bars'))(
  'Bars'
) as ComponentType<BarsProps>;

export function Trend({
  report,
}: {
  report: Parameters<typeof trendOf>[0];
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const [width, setWidth] = useState(0);
  const { monthly, bars } = trendOf(report);
  const title = t(monthly ? 'reports.byMonth' : 'reports.byDay');
  const spoken = bars.map(
    ({ start, tonnes }) => `${labels.day(start)}: ${formatNumber(tonnes)}`
  );
  return (
    <SummaryCard label={title}>
      <Boundary>
        <View
          role="img"
          aria-label={[title, ...spoken].join('; ')}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Bars values={bars.map(({ tonnes }) => tonnes)} width={width} />
        </View>
      </Boundary>
      <Row justify="space-between">
        <Text variant="caption">{labels.day(report.from)}</Text>
        <Text variant="caption">{labels.day(report.to)}</Text>
      </Row>
    </SummaryCard>
  );
}
