import {
  PAYMENT_OUTCOMES,
  type PaymentOutcome,
} from '@mining-permits/contract/market';
import { formatRupees } from '@mining-permits/contract/quantities';
import type { Order } from '@mining-permits/contract/schemas/market';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, SegmentField } from '../../components';
import { usePayment } from '../../hooks/api/useMarket';
import { useAppForm } from '../../hooks/useAppForm';

interface TestPaySheetProps {
  order: Order;
  onClose: () => void;
}

/** Takes the place of a payment service's page while the stand-in is on. */
export function TestPaySheet({
  order,
  onClose,
}: TestPaySheetProps): ReactElement {
  const { t } = useTranslation();
  const pay = usePayment();
  const form = useAppForm({ defaults: { outcome: 'paid' as PaymentOutcome } });
  const onPress = form.submit(async ({ outcome }) => {
    await pay.mutateAsync({ id: order.id, outcome });
    onClose();
  });
  return (
    <FormSheet
      visible
      title={t('market.testPayment')}
      message={t('market.testPaymentHint')}
      form={form}
      submit={{
        label: t('market.pay', { amount: formatRupees(order.amount) }),
        onPress,
      }}
      onClose={onClose}
    >
      <SegmentField
        control={form.control}
        name="outcome"
        label={t('market.outcome')}
        options={PAYMENT_OUTCOMES.map(value => ({
          value,
          label: t(`market.outcomes.${value}`),
        }))}
      />
    </FormSheet>
  );
}
