import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLabels } from '../../hooks/useLabels';
import { colors, sizes, space, type Tone } from '../../theme';
import { Card } from '../atoms/Card';
import { Column, Row } from '../atoms/Layout';
import { Dot } from '../atoms/Marks';
import { Text } from '../atoms/Text';

interface TimelineProps {
  /** Oldest first. */
  entries: readonly { kind: string; at: string; message: string }[];
  /** By kind. Otherwise the latest entry is amber and the rest grey. */
  tones?: Record<string, Tone>;
}

export function Timeline({ entries, tones }: TimelineProps): ReactElement {
  const labels = useLabels();
  return (
    <Card>
      <View role="list">
        {entries.map(({ kind, at, message }, index) => {
          const last = index === entries.length - 1;
          return (
            <Row key={index} role="listitem" gap="md" align="stretch">
              <Column gap="xs" align="center" style={styles.rail}>
                <Dot tone={tones?.[kind] ?? (last ? 'accent' : 'neutral')} />
                {!last && <View style={styles.line} />}
              </Column>
              <Column gap="none" grow style={!last && styles.apart}>
                <Text variant="callout">{message}</Text>
                <Text variant="status">{labels.moment(at)}</Text>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: space.sm - sizes.rule },
  line: { flex: 1, width: sizes.rule, backgroundColor: colors.fill },
  apart: { paddingBottom: space.lg },
});
