import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type EmptyStateProps, ListScreen } from '../../components';
import { useOffers } from '../../hooks/api/useMarket';
import { useAppNavigation } from '../../navigation/params';
import { OfferCard } from './cards';

export function useNoOffers(): Required<EmptyStateProps> {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    icon: 'pricetags-outline',
    message: t('market.noOffers'),
    action: {
      label: t('market.addOffer'),
      onPress: () => navigation.navigate('NewOffer'),
    },
  };
}

export function MyOffersScreen(): ReactElement {
  const { t } = useTranslation();
  const empty = useNoOffers();
  return (
    <ListScreen
      title={t('market.myOffers')}
      action={{ ...empty.action, label: t('common.add'), icon: 'add' }}
      list={useOffers({ mine: true })}
      renderItem={offer => <OfferCard offer={offer} />}
      empty={empty}
    />
  );
}
