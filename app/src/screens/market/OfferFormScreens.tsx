import type { Mineral } from '@mining-permits/contract/enums';
import type { NewOffer, Offer } from '@mining-permits/contract/schemas/market';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DistrictField,
  FormScreen,
  MineralField,
  TonnesField,
} from '../../components';
import { useNewOffer, useOfferChange } from '../../hooks/api/useMarket';
import { useUser } from '../../hooks/api/useSession';
import { useAppForm } from '../../hooks/useAppForm';
import { useLabels } from '../../hooks/useLabels';
import { type ScreenProps, useAppNavigation } from '../../navigation/params';
import { showToast } from '../../services/toast';
import { numberOf } from '../../utils/typed';
import { PriceField } from './PriceField';
import { WithOffer } from './WithOffer';

function OfferForm({
  title,
  offer,
}: {
  title: string;
  offer?: Offer;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const { district } = useUser();
  const draft = `offer-${offer?.id ?? 'new'}`;
  const create = useNewOffer(draft);
  const change = useOfferChange();
  const [shownTonnes] = useState(`${offer?.availableTonnes ?? ''}`);
  const form = useAppForm({
    draft,
    defaults: {
      mineral: (offer?.mineral ?? null) as Mineral | null,
      pricePerTonne: `${offer?.pricePerTonne ?? ''}`,
      availableTonnes: shownTonnes,
      shownTonnes,
      district: offer?.district ?? district,
    },
  });
  const onPress = form.submit(async values => {
    const terms: NewOffer = {
      mineral: values.mineral!,
      pricePerTonne: numberOf(values.pricePerTonne),
      availableTonnes: numberOf(values.availableTonnes),
      district: values.district!,
    };
    // Sending an untouched quantity would put back tonnes sold meanwhile.
    const untouched = values.availableTonnes === values.shownTonnes;
    await (offer
      ? change.mutateAsync({
          ...terms,
          ...(untouched && { availableTonnes: undefined }),
          id: offer.id,
        })
      : create.mutateAsync(terms));
    showToast(t('common.saved'));
    navigation.goBack();
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      subtitle={offer && labels.mineral(offer.mineral)}
      form={form}
      submit={{ label: t('common.save'), onPress }}
    >
      {!offer && <MineralField control={control} name="mineral" />}
      <PriceField
        control={control}
        name="pricePerTonne"
        label={t('market.pricePerTonne')}
      />
      <TonnesField
        control={control}
        name="availableTonnes"
        label={t('market.availableTonnes')}
        min={offer && 0}
      />
      <DistrictField control={control} name="district" />
    </FormScreen>
  );
}

export function NewOfferScreen(): ReactElement {
  const { t } = useTranslation();
  return <OfferForm title={t('market.addOffer')} />;
}

export function EditOfferScreen({
  route,
}: ScreenProps<'EditOffer'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithOffer
      id={route.params.id}
      title={t('market.editOffer')}
      form={OfferForm}
    />
  );
}
