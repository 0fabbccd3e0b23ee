import { HOURS_TO_ACCEPT } from '@mining-permits/contract/market';
import { BUYERS, hasRole } from '@mining-permits/contract/roles';
import type { Offer } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Actions, DetailScreen, Notice } from '../../components';
import { useOffer, useOfferChange } from '../../hooks/api/useMarket';
import { useUser } from '../../hooks/api/useSession';
import type { ScreenProps } from '../../navigation/params';
import { OfferHero } from './cards';

export function OfferDetailScreen({
  navigation,
  route,
}: ScreenProps<'OfferDetail'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const user = useUser();
  const buys = hasRole(user, BUYERS);
  const change = useOfferChange();
  const actions = ({ sellerId, active, availableTonnes }: Offer): Actions =>
    sellerId === user.id
      ? [
          {
            label: t('market.editOffer'),
            onPress: () => navigation.navigate('EditOffer', { id }),
          },
          {
            label: t(active ? 'market.pause' : 'market.resume'),
            busy: change.isPending,
            onPress: () => change.mutate({ id, active: !active }),
          },
        ]
      : [
          buys &&
            availableTonnes > 0 && {
              label: t('market.placeOrder'),
              onPress: () => navigation.navigate('PlaceOrder', { id }),
            },
        ];
  return (
    <DetailScreen
      title={t('market.offer')}
      query={useOffer(id)}
      actions={actions}
    >
      {offer => (
        <>
          <OfferHero offer={offer} />
          {buys && (
            <Notice
              tone="neutral"
              message={t('market.terms', { hours: HOURS_TO_ACCEPT })}
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
