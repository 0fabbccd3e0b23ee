import type { StockEntry } from '@mining-permits/contract/schemas/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, joinFacts, Row, Text } from '../../components';
import { useLabels } from '../../hooks/useLabels';

interface MovementCardProps {
  entry: StockEntry;
  onOpenPermit: (id: string) => void;
}

export function MovementCard({
  entry,
  onOpenPermit,
}: MovementCardProps): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { permitId, qtyTonnes } = entry;
  const gain = qtyTonnes > 0;
  const kind =
    entry.kind === 'adjustment' && permitId ? 'reversal' : entry.kind;
  return (
    <Card
      pad="md"
      onPress={permitId ? () => onOpenPermit(permitId) : undefined}
    >
      <Row gap="md" align="flex-start">
        <IconTile
          icon={gain ? 'arrow-down' : 'arrow-up'}
          tone={gain ? 'good' : 'accent'}
        />
        <Column gap="none" grow>
          <Row align="flex-start">
            <Text variant="calloutStrong" grow>
              {joinFacts([
                t(`stock.kinds.${kind}`),
                labels.mineral(entry.mineral),
              ])}
            </Text>
            <Text variant="calloutStrong" tone={gain ? 'good' : undefined}>
              {`${gain ? '+' : '−'}${labels.tonnes(Math.abs(qtyTonnes))}`}
            </Text>
          </Row>
          <Row align="flex-start">
            <Text variant="footnote" grow>
              {labels.moment(entry.at)}
            </Text>
            <Text variant="footnote" align="right">
              {t('stock.balance', {
                tonnes: labels.tonnes(entry.balanceTonnes),
              })}
            </Text>
          </Row>
          {!!entry.permitNumber && (
            <Text variant="value" color="accent">
              {entry.permitNumber}
            </Text>
          )}
          {!!entry.reason && <Text variant="footnote">{entry.reason}</Text>}
        </Column>
      </Row>
    </Card>
  );
}
