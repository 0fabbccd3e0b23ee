import { formatNumber } from '@mining-permits/contract/quantities';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { colors, sizes, space, typeStyle } from '../../theme';

const SECTIONS = 4;
const BAR_SHARE = 0.7;

/** A whole step of the axis with one significant digit, such as 300. */
function stepFor(highest: number): number {
  const least = Math.max(1, highest / SECTIONS);
  const unit = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(least / unit) * unit;
}

export interface BarsProps {
  values: number[];
  /** Zero until it has been measured. */
  width: number;
}

export function Bars({ values, width }: BarsProps): ReactElement | null {
  if (width === 0) return null;
  const plot = width - sizes.axis;
  const slot = plot / values.length;
  const step = stepFor(Math.max(...values));
  return (
    <BarChart
      data={values.map(value => ({ value }))}
      width={plot}
      height={sizes.chart}
      barWidth={slot * BAR_SHARE}
      spacing={slot * (1 - BAR_SHARE)}
      initialSpacing={space.none}
      endSpacing={space.none}
      noOfSections={SECTIONS}
      maxValue={step * SECTIONS}
      formatYLabel={label => formatNumber(Number(label))}
      yAxisLabelWidth={sizes.axis}
      yAxisTextStyle={{ ...typeStyle('caption', ''), color: colors.secondary }}
      yAxisThickness={0}
      xAxisLabelsHeight={space.none}
      xAxisColor={colors.fill}
      rulesColor={colors.border}
      rulesType="solid"
      frontColor={colors.accent}
      disableScroll
      disablePress
    />
  );
}
