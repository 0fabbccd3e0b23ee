import { formatPlate, plateKey } from '@mining-permits/contract/plates';
import type { VehicleMatch } from '@mining-permits/contract/schemas/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Group,
  GroupRow,
  Icon,
  PlateField,
  type Status,
  SwitchField,
  Text,
  TonnesField,
} from '../../../components';
import { useLabels } from '../../../hooks/useLabels';
import { numberOf } from '../../../utils/typed';
import { limitsExceeded } from './issueValues';
import type { IssueForm } from './useIssueForm';

const MATCHES_SHOWN = 4;

export function VehicleFields({
  form,
  values,
  matches,
  vehicle,
  order,
  autoFocus,
}: IssueForm & { autoFocus: boolean }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { control, setValue } = form;
  const picked = vehicle && values.vehicleRegNo === formatPlate(vehicle.regNo);
  const found = picked ? [vehicle] : (matches.items ?? []);
  const unknown = matches.settled && matches.items?.length === 0;
  const noMatch = t(order ? 'issue.notCarriers' : 'issue.noVehicle');
  const enter = (plate: string): void => {
    setValue('vehicleRegNo', plate);
    // The declaration is about one truck, and must not pass to the next.
    setValue('endsPreviousTrip', false);
  };
  const statusOf = ({
    blocked,
    hasLivePermit,
  }: VehicleMatch): Status | undefined => {
    if (blocked) return { label: t('issue.blocked'), tone: 'danger' };
    return hasLivePermit
      ? { label: t('issue.busy'), tone: 'caution' }
      : undefined;
  };
  return (
    <Column gap="sm">
      <PlateField
        control={control}
        name="vehicleRegNo"
        label={t('common.vehicle')}
        placeholder={t('permits.byPlate')}
        autoFocus={autoFocus}
        onChangeText={enter}
        check={typed =>
          !plateKey(typed) && (unknown ? noMatch : t('issue.pickVehicle'))
        }
      />
      {unknown && !form.formState.errors.vehicleRegNo && (
        <Text variant="footnote" tone="caution">
          {noMatch}
        </Text>
      )}
      {found.length > 0 && (
        <Group
          footnote={
            found.length > MATCHES_SHOWN ? t('issue.moreVehicles') : undefined
          }
        >
          {found.slice(0, MATCHES_SHOWN).map(match => (
            <GroupRow
              key={match.id}
              title={formatPlate(match.regNo)}
              subtitle={t('issue.carries', {
                tonnes: labels.tonnes(match.capacityTonnes),
              })}
              status={statusOf(match)}
              after={
                match === vehicle ? (
                  <Icon name="checkmark-circle" color="accent" />
                ) : (
                  <Icon name="ellipse-outline" />
                )
              }
              onPress={() => enter(formatPlate(match.regNo))}
            />
          ))}
        </Group>
      )}
      {(values.endsPreviousTrip ||
        (vehicle?.hasLivePermit &&
          values.unanswered !== formatPlate(vehicle.regNo))) && (
        <Card pad="md">
          <SwitchField
            control={control}
            name="endsPreviousTrip"
            label={t('issue.empty')}
            hint={t('issue.emptyHint')}
          />
        </Card>
      )}
    </Column>
  );
}

export function QuantityField({
  form,
  values,
  limits,
}: IssueForm): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const tonnes = numberOf(values.qtyTonnes);
  const [exceeded] = limitsExceeded(tonnes, limits);
  const advise =
    tonnes > 0 && !values.unanswered && !form.formState.errors.qtyTonnes;
  return (
    <Column gap="xs">
      <TonnesField
        control={form.control}
        name="qtyTonnes"
        label={t('common.quantity')}
        selectTextOnFocus
      />
      {advise && exceeded && (
        <Text variant="footnote" tone="danger" role="alert">
          {t(`issue.exceeds.${exceeded}`)}
        </Text>
      )}
      {advise && !exceeded && limits.stock !== undefined && (
        <Text variant="footnote">
          {t('issue.leaves', { tonnes: labels.tonnes(limits.stock - tonnes) })}
        </Text>
      )}
    </Column>
  );
}
