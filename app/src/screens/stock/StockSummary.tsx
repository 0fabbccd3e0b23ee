import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures, joinFacts, Loaded, SummaryCard } from '../../components';
import { useBalances, useSources } from '../../hooks/api/useStock';
import { useLabels } from '../../hooks/useLabels';

const PER_ROW = 2;

export function Balances({ ownerId }: { ownerId?: string }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  return (
    <Loaded query={useBalances(ownerId)}>
      {balances => {
        const figures = balances.map(({ mineral, qtyTonnes }) => ({
          value: labels.tonnes(qtyTonnes),
          label: labels.mineral(mineral),
        }));
        return (
          figures.length > 0 && (
            <SummaryCard label={t('stock.inStock')}>
              {Array.from(
                { length: Math.ceil(figures.length / PER_ROW) },
                (_, row) => (
                  <Figures
                    key={row}
                    large
                    figures={figures.slice(row * PER_ROW, (row + 1) * PER_ROW)}
                  />
                )
              )}
            </SummaryCard>
          )
        );
      }}
    </Loaded>
  );
}

/** One card for each of the user's leases. */
export function AnnualCaps(): ReactElement {
  const { t } = useTranslation();
  const { tonnes } = useLabels();
  return (
    <>
      {useSources().data?.map(
        ({ id, number, lease }) =>
          lease && (
            <SummaryCard
              key={id}
              label={joinFacts([
                t('stock.cap', { cap: tonnes(lease.capTonnes) }),
                number,
              ])}
              figures={[
                { value: tonnes(lease.usedTonnes), label: t('stock.capUsed') },
                {
                  value: tonnes(lease.leftTonnes),
                  label: t('issue.limits.cap'),
                  tone: lease.leftTonnes > 0 ? 'good' : 'danger',
                },
              ]}
            />
          )
      )}
    </>
  );
}
