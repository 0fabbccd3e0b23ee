import { DIRECTORATE, hasRole } from '@mining-permits/contract/roles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/api/useSession';
import { useDistrictOptions } from '../../hooks/useOptions';
import { FilterChip } from '../organisms/FilterChip';

/** Only the directorate has more than one district to choose from. */
export function DistrictChip(choice: {
  value: string | undefined;
  onChange: (district: string | undefined) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const options = useDistrictOptions();
  return hasRole(useUser(), DIRECTORATE) ? (
    <FilterChip label={t('common.district')} options={options} {...choice} />
  ) : null;
}
