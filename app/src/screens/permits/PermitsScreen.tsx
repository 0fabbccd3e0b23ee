import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen, Text } from '../../components';
import { PermitCard } from '../../components/permits/PermitCard';
import { isFiltered } from '../../hooks/api/usePermits';
import { useHomeCounts } from '../../hooks/api/useSession';
import { useDebounced } from '../../hooks/useDebounced';
import { useLabels } from '../../hooks/useLabels';
import type { ScreenProps } from '../../navigation/params';
import { type Filters, PermitFilters, queryOf } from './PermitFilters';
import { useNoPermits } from './useNoPermits';
import { useReachablePermits } from './useReachablePermits';

const NO_FILTERS = { search: '' };

export function PermitsScreen({
  route,
  navigation,
}: ScreenProps<'Permits'>): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const [chosen, setChosen] = useState<Filters>(NO_FILTERS);
  // Home's tiles set `only`, so it lives in the route.
  const filters = { ...chosen, only: route.params?.only };
  const change = ({ only, ...rest }: Filters): void => {
    setChosen(rest);
    if (only !== filters.only) navigation.setParams({ only });
  };
  const query = queryOf({ ...filters, search: useDebounced(filters.search) });
  const list = useReachablePermits(query);
  const live = useHomeCounts().data?.livePermits;
  const none = useNoPermits();
  return (
    <ListScreen
      title={t('common.tabs.Permits')}
      status={
        live
          ? {
              label: t('permits.liveCount', { value: labels.count(live) }),
              tone: 'good',
            }
          : undefined
      }
      action={
        none.action && { ...none.action, label: t('issue.short'), icon: 'add' }
      }
      list={list}
      above={
        <>
          <PermitFilters
            filters={filters}
            onChange={part => change({ ...filters, ...part })}
          />
          {list.kept && <Text variant="footnote">{t('permits.keptList')}</Text>}
        </>
      }
      renderItem={permit => (
        <PermitCard
          permit={permit}
          onPress={() => navigation.navigate('PermitDetail', { id: permit.id })}
        />
      )}
      empty={
        isFiltered(query)
          ? {
              icon: 'search',
              message: t('common.noMatches'),
              action: {
                label: t('common.clearFilters'),
                variant: 'secondary',
                onPress: () => change(NO_FILTERS),
              },
            }
          : none
      }
    />
  );
}
