import { hasRole, SELLERS } from '@mining-permits/contract/roles';
import type { OfferQuery } from '@mining-permits/contract/schemas/market';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow, FilterChip, ListScreen } from '../../components';
import { useOffers } from '../../hooks/api/useMarket';
import { useUser } from '../../hooks/api/useSession';
import { useDistrictOptions, useMineralOptions } from '../../hooks/useOptions';
import { SELLING } from '../../navigation/areas/market';
import { ShortcutRows } from '../frame/ShortcutRows';
import { OfferCard } from './cards';
import { useNoOffers } from './MyOffersScreen';
import { PriceChip } from './PriceChip';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const sells = hasRole(useUser(), SELLERS);
  const [filters, setFilters] = useState<OfferQuery>({});
  const filter = (change: OfferQuery): void =>
    setFilters({ ...filters, ...change });
  const noOffers = useNoOffers();
  const icon = 'storefront-outline';
  const unfiltered = sells
    ? noOffers
    : ({ icon, message: t('market.nothingOnSale') } as const);
  return (
    <ListScreen
      title={t('market.title')}
      list={useOffers(filters)}
      renderItem={offer => <OfferCard offer={offer} />}
      above={
        <>
          {sells && <ShortcutRows shortcuts={SELLING} />}
          <ChipRow>
            <FilterChip
              label={t('common.mineral')}
              options={useMineralOptions()}
              value={filters.mineral}
              onChange={mineral => filter({ mineral })}
            />
            <FilterChip
              label={t('common.district')}
              options={useDistrictOptions()}
              value={filters.district}
              onChange={district => filter({ district })}
            />
            <PriceChip {...filters} onChange={filter} />
          </ChipRow>
        </>
      }
      empty={
        Object.values(filters).some(Boolean)
          ? {
              icon,
              message: t('market.noOfferMatches'),
              action: {
                label: t('common.clearFilters'),
                onPress: () => setFilters({}),
              },
            }
          : unfiltered
      }
    />
  );
}
