import { MAX_ADDRESS_LENGTH } from '@mining-permits/contract/market';
import {
  amountPaise,
  formatRupees,
  toKg,
  toPaise,
  toRupees,
} from '@mining-permits/contract/quantities';
import type { Offer } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  SummaryCard,
  TextField,
  TonnesField,
} from '../../components';
import { PlaceField } from '../../components/form/PlaceField';
import { useNewOrder } from '../../hooks/api/useMarket';
import { useAppForm } from '../../hooks/useAppForm';
import { useLabels } from '../../hooks/useLabels';
import { type ScreenProps, useAppNavigation } from '../../navigation/params';
import type { Place } from '../../services/towns/places';
import { numberOf } from '../../utils/typed';
import { WithOffer } from './WithOffer';

function amountFor(tonnes: number, offer: Offer): string {
  if (!(tonnes > 0 && tonnes <= offer.availableTonnes)) return '–';
  const paise = amountPaise(toKg(tonnes), toPaise(offer.pricePerTonne));
  return formatRupees(toRupees(paise));
}

function OrderForm({
  title,
  offer,
}: {
  title: string;
  offer: Offer;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const draft = `order-${offer.id}`;
  const place = useNewOrder(draft);
  const form = useAppForm({
    draft,
    defaults: {
      qtyTonnes: '',
      deliveryPoint: null as Place | null,
      deliveryAddress: '',
    },
  });
  const onPress = form.submit(async values => {
    const { id } = await place.mutateAsync({
      offerId: offer.id,
      pricePerTonne: offer.pricePerTonne,
      qtyTonnes: numberOf(values.qtyTonnes),
      deliveryPoint: values.deliveryPoint!.point,
      deliveryAddress: values.deliveryAddress.trim(),
    });
    navigation.replace('OrderDetail', { id });
  });
  const { control } = form;
  const available = labels.tonnes(offer.availableTonnes);
  return (
    <FormScreen
      title={title}
      subtitle={offer.sellerName ?? undefined}
      form={form}
      submit={{ label: title, onPress }}
    >
      <SummaryCard
        label={labels.mineral(offer.mineral)}
        figures={[
          {
            label: t('market.perTonne'),
            value: formatRupees(offer.pricePerTonne),
          },
          {
            label: t('market.amount'),
            value: amountFor(numberOf(form.watch('qtyTonnes')), offer),
            tone: 'accent',
          },
        ]}
      />
      <TonnesField
        control={control}
        name="qtyTonnes"
        label={t('common.quantity')}
        hint={`${t('market.available')}: ${available}`}
        check={tonnes =>
          tonnes > offer.availableTonnes &&
          t('market.onlyAvailable', { tonnes: available })
        }
      />
      <PlaceField
        control={control}
        name="deliveryPoint"
        label={t('market.deliverTo')}
      />
      <TextField
        control={control}
        name="deliveryAddress"
        label={t('market.address')}
        maxLength={MAX_ADDRESS_LENGTH}
        optional
      />
    </FormScreen>
  );
}

export function PlaceOrderScreen({
  route,
}: ScreenProps<'PlaceOrder'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithOffer
      id={route.params.id}
      title={t('market.placeOrder')}
      form={OrderForm}
    />
  );
}
