import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text } from '../../components';
import type { Shortcut } from '../../navigation/area';
import { useOpen } from './useOpen';

/** Two to a row. Of an odd number, the first, the role's main job, is wide. */
export function HomeTiles({ tiles }: { tiles: Shortcut[] }): ReactElement {
  const { t } = useTranslation();
  const open = useOpen();
  const rows: Shortcut[][] = [];
  for (let end = tiles.length; end > 0; end -= 2) {
    rows.unshift(tiles.slice(Math.max(0, end - 2), end));
  }
  return (
    <Column gap="sm">
      {rows.map((row, index) => (
        <Row key={index} align="stretch">
          {row.map(({ label, icon, to }) => (
            <Card key={label} grow pad="md" onPress={() => open(to)}>
              <Row grow>
                <IconTile icon={icon} />
                <Text variant="calloutStrong" grow>
                  {t(label)}
                </Text>
              </Row>
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}
