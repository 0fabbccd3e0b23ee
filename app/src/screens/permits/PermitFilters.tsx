import { PERMIT_STATES, PERMIT_TYPES } from '@mining-permits/contract/enums';
import { parsePermitNumber } from '@mining-permits/contract/permitTerms';
import { hasRole, TRADERS } from '@mining-permits/contract/roles';
import type { PermitQuery } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  FilterChip,
  Row,
  SearchField,
} from '../../components';
import { type Days, DaysChip } from '../../components/organisms/DaysChip';
import { useUser } from '../../hooks/api/useSession';

export interface Filters extends Pick<PermitQuery, 'state' | 'type' | 'only'> {
  search: string;
  /** Digits alone could be either, and are taken for a plate unless told. */
  byNumber?: boolean;
  days?: Days;
}

export function queryOf({
  search,
  byNumber,
  days,
  ...chosen
}: Filters): PermitQuery {
  const text = search.trim() || undefined;
  const field = byNumber || parsePermitNumber(search) ? 'number' : 'vehicle';
  return { ...chosen, ...days, [field]: text };
}

interface PermitFiltersProps {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
}

export function PermitFilters({
  filters,
  onChange,
}: PermitFiltersProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const byNumber = !!filters.byNumber;
  const onlyChip = (only: 'live' | 'incoming'): ReactElement => (
    <Chip
      label={t(`permits.${only}`)}
      selected={filters.only === only}
      onPress={() =>
        onChange({ only: filters.only === only ? undefined : only })
      }
    />
  );
  return (
    <Column gap="xs">
      <Row>
        <Column grow>
          <SearchField
            label={t(byNumber ? 'permits.number' : 'permits.plate')}
            value={filters.search}
            maxLength={24}
            onChangeText={search => onChange({ search })}
          />
        </Column>
        <Chip
          label={t('permits.byNumber')}
          selected={byNumber}
          onPress={() => onChange({ byNumber: !byNumber })}
        />
      </Row>
      <ChipRow>
        {onlyChip('live')}
        {hasRole(user, TRADERS) && onlyChip('incoming')}
        <FilterChip
          label={t('common.status')}
          options={PERMIT_STATES.map(value => ({
            value,
            label: t(`permits.states.${value}`),
          }))}
          value={filters.state}
          onChange={state => onChange({ state })}
        />
        <DaysChip value={filters.days} onChange={days => onChange({ days })} />
        <FilterChip
          label={t('permits.type')}
          options={PERMIT_TYPES.map(value => ({ value, label: value }))}
          value={filters.type}
          onChange={type => onChange({ type })}
        />
      </ChipRow>
    </Column>
  );
}
