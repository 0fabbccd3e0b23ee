import { PERMIT_TYPES } from '@mining-permits/contract/enums';
import { SOURCE_KIND } from '@mining-permits/contract/permitTerms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Figures,
  joinFacts,
  MineralField,
  Notice,
  SegmentField,
  SelectField,
  SummaryCard,
} from '../../../components';
import { useLabels } from '../../../hooks/useLabels';
import { useAppNavigation } from '../../../navigation/params';
import { numberOf } from '../../../utils/typed';
import { type Limit, limitsExceeded, mineralOf } from './issueValues';
import type { IssueForm } from './useIssueForm';

/** What the load comes out of, and the limits on it. */
export function SourceFields({
  form: { control },
  values,
  sources,
  source,
  balances,
  limits,
}: IssueForm): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const navigation = useAppNavigation();
  const kind = source.lease ? 'lease' : 'stockyard';
  const types = PERMIT_TYPES.filter(type => SOURCE_KIND[type] === kind);
  const mineral = mineralOf(values, source);
  const exceeded = values.unanswered
    ? []
    : limitsExceeded(numberOf(values.qtyTonnes), limits);
  const held = balances.map(each => ({
    value: each.mineral,
    label: labels.mineral(each.mineral),
    detail: labels.tonnes(each.qtyTonnes),
  }));
  const shown: Limit[] = source.lease
    ? ['stock', 'cap', 'capacity']
    : ['stock', 'capacity'];
  return (
    <>
      {types.length > 1 && (
        <SegmentField
          control={control}
          name="type"
          label={t('permits.type')}
          options={types.map(value => ({ value, label: value }))}
        />
      )}
      {sources.length > 1 && (
        <SelectField
          control={control}
          name="sourceId"
          label={t(`sites.${kind}.title`)}
          options={sources.map(({ id, number, lease }) => ({
            value: id,
            label: number,
            detail: lease && labels.mineral(lease.mineral),
          }))}
        />
      )}
      {!source.lease && (
        <MineralField
          control={control}
          name="mineral"
          {...(held.length > 0 && { options: held })}
        />
      )}
      {(limits.stock === 0 || held.length === 0) && !values.unanswered && (
        <Notice
          tone="caution"
          message={t('issue.noStock')}
          action={{
            label: t('stock.add'),
            onPress: () => navigation.navigate('AddStock'),
          }}
        />
      )}
      <SummaryCard
        label={joinFacts([
          values.type,
          source.number,
          mineral && labels.mineral(mineral),
        ])}
      >
        <Figures
          figures={shown.map(name => ({
            label: t(`issue.limits.${name}`),
            value:
              limits[name] === undefined ? '–' : labels.tonnes(limits[name]),
            tone: exceeded.includes(name) ? 'danger' : undefined,
          }))}
        />
      </SummaryCard>
    </>
  );
}
