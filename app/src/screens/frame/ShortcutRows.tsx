import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow } from '../../components';
import { useHealth, useHomeCounts } from '../../hooks/api/useSession';
import { useLabels } from '../../hooks/useLabels';
import type { Shortcut } from '../../navigation/area';
import { useOpen } from './useOpen';

export function ShortcutRows({
  shortcuts,
}: {
  shortcuts: Shortcut[];
}): ReactElement | null {
  const { t } = useTranslation();
  const labels = useLabels();
  const open = useOpen();
  const counts = useHomeCounts().data;
  const demo = useHealth().data?.demo;
  const offered = shortcuts.filter(({ demoOnly }) => demo || !demoOnly);
  if (offered.length === 0) return null;
  return (
    <Group>
      {offered.map(({ label, icon, to, count = '' }) => {
        const waiting = counts?.[count];
        return (
          <GroupRow
            key={label}
            icon={icon}
            title={t(label)}
            status={
              waiting
                ? { label: labels.count(waiting), tone: 'caution' }
                : undefined
            }
            onPress={() => open(to)}
          />
        );
      })}
    </Group>
  );
}
