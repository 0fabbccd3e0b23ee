import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Column, Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

/** The percentage of the row that the columns share equally. */
const EVEN_SHARE = 66;

export interface Figure {
  value: string;
  label: string;
  tone?: Tone;
}

/**
 * Values over their labels, in columns that widen for a long number. One that
 * does not fit moves down whole, since a broken number would be misread.
 */
export function Figures({
  figures,
  large,
}: {
  figures: Figure[];
  large?: boolean;
}): ReactElement {
  const align = large ? 'left' : 'center';
  const column = {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: `${EVEN_SHARE / figures.length}%`,
  } as const;
  return (
    <Row align="flex-end" gap={large ? 'lg' : 'md'} wrap>
      {figures.map(({ value, label, tone }) => (
        <Column key={label} gap="none" style={column}>
          <Text
            variant={large ? 'figure' : 'calloutStrong'}
            tone={tone}
            align={align}
          >
            {value}
          </Text>
          <Text variant={large ? 'status' : 'caption'} align={align}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
