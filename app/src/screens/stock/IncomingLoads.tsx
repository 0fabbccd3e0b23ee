import { formatPlate } from '@mining-permits/contract/plates';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Group, GroupRow, joinFacts, Section, Text } from '../../components';
import { DeliverySheet } from '../../components/permits/DeliverySheet';
import { usePermits } from '../../hooks/api/usePermits';
import { useLabels } from '../../hooks/useLabels';
import { useAppNavigation } from '../../navigation/params';

const INCOMING = { only: 'incoming' } as const;
const SHOWN = 3;

/** Permits that name the user as receiver, each a receipt waiting to be made. */
export function IncomingLoads(): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const { items = [] } = usePermits(INCOMING);
  const [chosen, setChosen] = useState<Permit>();
  return (
    <>
      {items.length > 0 && (
        <Section
          title={t('stock.incoming')}
          action={{
            label: t('common.seeAll'),
            onPress: () => navigation.navigate('Permits', INCOMING),
          }}
        >
          <Group>
            {items.slice(0, SHOWN).map(permit => (
              <GroupRow
                key={permit.id}
                icon="download"
                tone="caution"
                title={formatPlate(permit.vehicleRegNo)}
                subtitle={joinFacts([
                  labels.tonnes(permit.qtyTonnes),
                  labels.mineral(permit.mineral),
                  permit.issuerName,
                ])}
                after={
                  <Text variant="cardTitle" color="accent">
                    {t('stock.confirm')}
                  </Text>
                }
                onPress={() => setChosen(permit)}
              />
            ))}
          </Group>
        </Section>
      )}
      {chosen && (
        <DeliverySheet permit={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
