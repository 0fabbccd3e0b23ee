import {
  MAX_VALIDITY_HOURS,
  MIN_VALIDITY_HOURS,
} from '@mining-permits/contract/limits';
import { MAX_ADDRESS_LENGTH } from '@mining-permits/contract/market';
import { proposedValidityHours } from '@mining-permits/contract/permitTerms';
import { kmBetween } from '@mining-permits/contract/places';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  ChipRow,
  Column,
  NumberField,
  Row,
  TextButton,
  TextField,
} from '../../../components';
import { PlaceField } from '../../../components/form/PlaceField';
import { useSuggestions } from '../../../hooks/api/useIssueHelp';
import type { IssueForm } from './useIssueForm';

export function TripFields({
  form: { control, setValue },
  values,
  source,
  order,
}: IssueForm): ReactElement {
  const { t } = useTranslation();
  const recent = useSuggestions().data?.destinations ?? [];
  const from = values.loadingPoint?.point ?? source.location;
  const to = values.destination?.point;
  const hours = to && proposedValidityHours(from, to);

  // A new route replaces the hours. Those of a draft stand as they were left.
  const proposed = useRef(hours);
  useEffect(() => {
    if (hours && hours !== proposed.current) {
      setValue('validityHours', String(hours), { shouldValidate: true });
    }
    proposed.current = hours;
  }, [hours, setValue]);

  return (
    <>
      <Column gap="xs">
        <PlaceField
          control={control}
          name="destination"
          label={t('permits.destination')}
        />
        {!order && recent.length > 0 && (
          <ChipRow>
            {recent.map(({ destination: name, destPoint: point }) => (
              <Chip
                key={name}
                icon="time-outline"
                label={name}
                onPress={() => {
                  setValue(
                    'destination',
                    { name, point },
                    { shouldValidate: true }
                  );
                  // A recent destination has its address in it already.
                  setValue('address', '');
                }}
              />
            ))}
          </ChipRow>
        )}
      </Column>
      <NumberField
        control={control}
        name="validityHours"
        label={t('issue.validity')}
        unit={t('issue.hours')}
        min={MIN_VALIDITY_HOURS}
        max={MAX_VALIDITY_HOURS}
        hint={
          to &&
          t('issue.proposed', { hours, km: Math.round(kmBetween(from, to)) })
        }
        selectTextOnFocus
      />
      <TextField
        control={control}
        name="address"
        label={t('issue.address')}
        maxLength={MAX_ADDRESS_LENGTH}
        optional
      />
    </>
  );
}

/** What most loads leave blank. */
export function OptionalFields({
  form: { control, setValue },
  values,
  source,
}: IssueForm): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {values.type === 'ISTP' && (
        <>
          <TextField
            control={control}
            name="otherState"
            label={t('permits.otherState')}
            maxLength={60}
            optional
          />
          <TextField
            control={control}
            name="otherPassNo"
            label={t('issue.otherPassNo')}
            maxLength={60}
            autoCapitalize="characters"
            optional
          />
        </>
      )}
      <PlaceField
        control={control}
        name="loadingPoint"
        label={t('permits.loadingPoint')}
        hint={values.loadingPoint ? undefined : t('issue.loadingHint')}
        polygons={
          source.lease && [{ boundary: source.lease.boundary, tone: 'good' }]
        }
        optional
      />
      {values.loadingPoint && (
        <Row>
          <TextButton
            label={t('issue.resetLoading')}
            onPress={() => setValue('loadingPoint', null)}
          />
        </Row>
      )}
    </>
  );
}
