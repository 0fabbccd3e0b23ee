import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { Column, Row } from '../atoms/Layout';
import { Text } from '../atoms/Text';

export interface Figure {
  value: string;
  label: string;
  tone?: Tone;
}

/** Values over their labels, in equal columns. */
export function Figures({
  figures,
  large,
}: {
  figures: Figure[];
  large?: boolean;
}): ReactElement {
  const align = large ? 'left' : 'center';
  return (
    <Row align="flex-start">
      {figures.map(({ value, label, tone }) => (
        <Column key={label} gap="none" grow>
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
