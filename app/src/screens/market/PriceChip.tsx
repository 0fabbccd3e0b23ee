import { formatRupees } from '@mining-permits/contract/quantities';
import type { OfferQuery } from '@mining-permits/contract/schemas/market';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, FormSheet, joinFacts } from '../../components';
import { useAppForm } from '../../hooks/useAppForm';
import { numberOf, optional } from '../../utils/typed';
import { PriceField } from './PriceField';

type Range = Pick<OfferQuery, 'minPrice' | 'maxPrice'>;

interface PriceChipProps extends Range {
  onChange: (range: Range) => void;
}

export function PriceChip({
  minPrice,
  maxPrice,
  onChange,
}: PriceChipProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const form = useAppForm({ defaults: { min: '', max: '' } });
  const chosen = joinFacts([
    !!minPrice && t('market.priceFrom', { min: formatRupees(minPrice) }),
    !!maxPrice && t('market.priceUpTo', { max: formatRupees(maxPrice) }),
  ]);
  const onPress = form.submit(({ min, max }) => {
    onChange({
      minPrice: optional(min, numberOf),
      maxPrice: optional(max, numberOf),
    });
    setOpen(false);
  });
  return (
    <>
      <Chip
        opens
        icon="chevron-down"
        label={chosen || t('market.price')}
        selected={!!chosen}
        onPress={() => {
          form.reset({ min: `${minPrice ?? ''}`, max: `${maxPrice ?? ''}` });
          setOpen(true);
        }}
      />
      <FormSheet
        visible={open}
        title={t('market.price')}
        form={form}
        submit={{ label: t('market.showOffers'), onPress }}
        onClose={() => setOpen(false)}
      >
        <PriceField
          control={form.control}
          name="min"
          label={t('market.lowestPrice')}
          min={0}
          optional
        />
        <PriceField
          control={form.control}
          name="max"
          label={t('market.highestPrice')}
          check={max =>
            max < numberOf(form.getValues('min')) && t('market.belowLowest')
          }
          optional
        />
      </FormSheet>
    </>
  );
}
