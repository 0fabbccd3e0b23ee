import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Notice, Row, Text } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import { offeredTo } from '../../navigation/registry';
import { useOpen } from './useOpen';

const COUNT_TILES = 3;

/** The banner and the count tiles. */
export function HomeStatus({
  counts,
}: {
  counts: Record<string, number>;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const open = useOpen();
  const { name, role } = useUser();
  const tiles = offeredTo(role, 'counts').map(tile => ({
    ...tile,
    value: counts[tile.count] ?? 0,
  }));
  // A zero gives up its place to a count that has something in it.
  const kept = [...tiles]
    .sort((a, b) => Math.sign(b.value) - Math.sign(a.value))
    .slice(0, COUNT_TILES);
  const shown = tiles.filter(tile => kept.includes(tile));
  const urgent = tiles.find(({ banner, value }) => banner && value > 0);
  return (
    <Column>
      <Notice
        title={name ?? undefined}
        {...(urgent?.banner
          ? {
              tone: urgent.tone === 'danger' ? 'danger' : 'caution',
              icon: urgent.icon,
              message: t(urgent.banner, { count: urgent.value }),
              onPress: () => open(urgent.to),
            }
          : { tone: 'good', message: t('frame.allClear') })}
      />
      <Row align="stretch">
        {shown.map(({ label, icon, tone, to, value }) => (
          <Card key={label} grow pad="md" gap="sm" onPress={() => open(to)}>
            <IconTile icon={icon} tone={tone} />
            <Column gap="none">
              <Text variant="title">{labels.count(value)}</Text>
              <Text variant="caption">{t(label)}</Text>
            </Column>
          </Card>
        ))}
      </Row>
    </Column>
  );
}
