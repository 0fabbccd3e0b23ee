import { formatPlate } from '@mining-permits/contract/plates';
import type { Permit, Verdict } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type Actions,
  ActionBar,
  Card,
  Column,
  Divider,
  Figures,
  Icon,
  Notice,
  Text,
  Timeline,
} from '../../components';
import { FullScreen } from '../../components/organisms/FullScreen';
import { PermitFacts } from '../../components/permits/PermitFacts';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../theme';

function Load({
  permit,
  verdict,
}: {
  permit: Permit;
  verdict: Verdict;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const msLeft = Date.parse(permit.validUntil) - Date.parse(verdict.checkedAt);
  return (
    <Card gap="sm" pad="md">
      <Text variant="plate" align="center">
        {formatPlate(permit.vehicleRegNo)}
      </Text>
      <Text variant="value" color="secondary" align="center">
        {permit.number}
      </Text>
      <Divider />
      <Figures
        large
        figures={[
          {
            value: labels.tonnes(permit.qtyTonnes),
            label: labels.mineral(permit.mineral),
          },
          ...(verdict.result === 'valid'
            ? [{ value: labels.duration(msLeft), label: t('permits.timeLeft') }]
            : []),
        ]}
      />
      <Text variant="calloutStrong">
        {t('verify.boundFor', { place: permit.destination })}
      </Text>
    </Card>
  );
}

interface VerdictViewProps {
  verdict: Verdict;
  actions: Actions;
  onClose: () => void;
}

/** Dark on a solid colour, with a shape as well, to be read in the sun. */
export function VerdictView({
  verdict,
  actions,
  onClose,
}: VerdictViewProps): ReactElement {
  const { t } = useTranslation();
  const { result, reason, warnings, permit, sightings } = verdict;
  const valid = result === 'valid';
  const word = t(`verify.results.${result}`);
  return (
    <FullScreen
      label={word}
      onClose={onClose}
      footer={<ActionBar actions={actions} />}
    >
      <Column
        role="alert"
        grow={!permit}
        gap="none"
        pad="lg"
        align="center"
        justify="center"
        style={{ backgroundColor: valid ? colors.good : colors.dangerMark }}
      >
        <Icon
          name={valid ? 'checkmark-circle' : 'close-circle'}
          size="hero"
          color="ink"
        />
        <Text
          variant="verdict"
          color="ink"
          align="center"
          role="heading"
          aria-level={1}
        >
          {word}
        </Text>
        <Text variant="bodyStrong" color="ink" align="center">
          {reason}
        </Text>
      </Column>
      {permit && (
        <Column pad="lg">
          <Load permit={permit} verdict={verdict} />
          {warnings.map(warning => (
            <Notice key={warning} tone="caution" message={warning} />
          ))}
          {sightings.length === 0 ? (
            <Notice
              tone="neutral"
              icon="eye-off-outline"
              message={t('verify.neverSeen')}
            />
          ) : (
            <Column gap="sm">
              <Text variant="label" role="heading" aria-level={2}>
                {t('verify.seen')}
              </Text>
              <Timeline entries={[...sightings].reverse()} />
            </Column>
          )}
          <PermitFacts permit={permit} />
        </Column>
      )}
    </FullScreen>
  );
}
