import type { Mineral } from '@mining-permits/contract/enums';
import { hasRole, SELLERS } from '@mining-permits/contract/roles';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LEDGER_CSV_URL } from '../../api/endpoints/stock';
import {
  ChipRow,
  Column,
  FilterChip,
  ListScreen,
  Section,
} from '../../components';
import { type Days, DaysChip } from '../../components/organisms/DaysChip';
import { PERMITS_KEY } from '../../hooks/api/keptPermits';
import { useDownload } from '../../hooks/api/useFiles';
import { useUser } from '../../hooks/api/useSession';
import { STOCK_KEY, useLedger } from '../../hooks/api/useStock';
import { useOwnerName } from '../../hooks/api/useUsers';
import { useMineralOptions } from '../../hooks/useOptions';
import type { ScreenProps } from '../../navigation/params';
import { IncomingLoads } from './IncomingLoads';
import { MovementCard } from './MovementCard';
import { AnnualCaps, Balances } from './StockSummary';

export function StockScreen({
  route,
  navigation,
}: ScreenProps<'Stock'>): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const seller = hasRole(useUser(), SELLERS);
  const minerals = useMineralOptions();
  const download = useDownload();
  const [mineral, setMineral] = useState<Mineral>();
  const [days, setDays] = useState<Days>();
  const ownerId = route.params?.ownerId;
  const owner = useOwnerName(ownerId);
  const query = { ownerId, mineral, ...days };
  const ledger = useLedger(query);
  // The summary and the incoming loads are as old as the list under them.
  const refetch = (): Promise<unknown> =>
    Promise.all(
      [STOCK_KEY, PERMITS_KEY].map(queryKey =>
        client.invalidateQueries({ queryKey })
      )
    );
  const add = (): void => navigation.navigate('AddStock');
  const csv = {
    label: t('stock.csv'),
    icon: 'download-outline',
    busy: download.isPending,
    onPress: () =>
      download.mutate({
        url: LEDGER_CSV_URL,
        params: query,
        name: 'stock-ledger.csv',
      }),
  } as const;

  return (
    <ListScreen
      title={t('stock.title')}
      subtitle={owner}
      action={
        seller
          ? { label: t('common.add'), icon: 'add', onPress: add }
          : undefined
      }
      list={{ ...ledger, refetch }}
      above={
        <Column>
          <Balances ownerId={ownerId} />
          <AnnualCaps />
          {!ownerId && <IncomingLoads />}
          <Section title={t('stock.movements')} action={csv}>
            <ChipRow>
              <FilterChip
                label={t('common.mineral')}
                options={minerals}
                value={mineral}
                onChange={setMineral}
              />
              <DaysChip value={days} onChange={setDays} />
            </ChipRow>
          </Section>
        </Column>
      }
      renderItem={entry => (
        <MovementCard
          entry={entry}
          onOpenPermit={id => navigation.navigate('PermitDetail', { id })}
        />
      )}
      empty={
        mineral || days
          ? { icon: 'search', message: t('common.noMatches') }
          : {
              icon: 'layers-outline',
              message: t(seller ? 'stock.noneYet' : 'stock.none'),
              action: seller
                ? { label: t('stock.add'), onPress: add }
                : undefined,
            }
      }
    />
  );
}
