import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow, Notice, Screen, Skeleton } from '../../components';
import { useUser } from '../../hooks/api/useSession';
import { useBalances, useSources } from '../../hooks/api/useStock';
import type { ScreenProps } from '../../navigation/params';
import { EntryForm } from './EntryForm';
import { Balances } from './StockSummary';

export function AddStockScreen({
  navigation,
}: ScreenProps<'AddStock'>): ReactElement {
  const { t } = useTranslation();
  const lessee = useUser().role === 'lessee';
  const balances = useBalances();
  const sources = useSources();
  const title = t('stock.entry');
  if (balances.isLoading || sources.isLoading) {
    return (
      <Screen title={title}>
        <Skeleton />
      </Screen>
    );
  }
  const mineral = sources.data?.[0]?.lease?.mineral ?? null;
  const opened = balances.data?.some(each => each.mineral === mineral);
  return (
    <EntryForm
      title={title}
      moves={lessee ? ['opening', 'receipt', 'reduce'] : ['opening', 'reduce']}
      start={{ move: opened ? 'receipt' : 'opening', mineral }}
      balances={balances.data}
    >
      {!lessee && (
        <Notice
          message={t('stock.byPermit')}
          onPress={() => navigation.navigate('Permits', { only: 'incoming' })}
        />
      )}
    </EntryForm>
  );
}

export function AdjustStockScreen({
  route,
  navigation,
}: ScreenProps<'AdjustStock'>): ReactElement {
  const { t } = useTranslation();
  const { ownerId } = route.params;
  return (
    <EntryForm
      title={t('stock.adjust')}
      moves={['increase', 'reduce']}
      start={{ move: 'increase', mineral: null }}
      balances={useBalances(ownerId).data}
      ownerId={ownerId}
    >
      <Balances ownerId={ownerId} />
      <Group>
        <GroupRow
          icon="layers"
          title={t('stock.title')}
          onPress={() => navigation.navigate('Stock', { ownerId })}
        />
      </Group>
    </EntryForm>
  );
}
