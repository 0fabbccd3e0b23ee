import { formatPlate } from '@mining-permits/contract/plates';
import type {
  Alert,
  AlertGroup,
} from '@mining-permits/contract/schemas/alerts';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLabels } from '../../hooks/useLabels';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Layout';
import { StatusMark } from '../atoms/Marks';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';
import { StripeCard } from '../organisms/Cards';
import { KIND_ICONS, SEVERITY_TONES, STATE_TONES } from './alertLooks';

interface Handling {
  onPress: () => void;
  onLongPress?: () => void;
  /** Makes the card a checkbox. */
  checked?: boolean;
  highlighted?: boolean;
}

function CheckableCard({
  checked,
  highlighted,
  onPress,
  onLongPress,
  ...card
}: Handling & ComponentProps<typeof StripeCard>): ReactElement {
  return checked === undefined ? (
    <StripeCard
      {...card}
      {...{ onPress, onLongPress }}
      selected={highlighted}
    />
  ) : (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress}>
      <StripeCard
        {...card}
        icon={checked ? 'checkbox' : 'square-outline'}
        selected={checked}
      />
    </Touchable>
  );
}

export function AlertCard({
  alert,
  withDistrict,
  ...handling
}: Handling & { alert: Alert; withDistrict?: boolean }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { kind, severity, state, hints } = alert;
  const tone = SEVERITY_TONES[severity];
  return (
    <CheckableCard
      {...handling}
      tone={state === 'resolved' ? 'neutral' : tone}
      icon={KIND_ICONS[kind]}
      title={t(`alerts.kinds.${kind}`)}
      time={labels.moment(alert.capturedAt)}
      pill={{ label: t(`alerts.severities.${severity}`), tone }}
      subject={formatPlate(alert.vehicleRegNo)}
      facts={[
        alert.checkpointName,
        withDistrict && labels.district(alert.district),
      ]}
    >
      {state !== 'open' && (
        <StatusMark
          label={t(`alerts.states.${state}`)}
          tone={STATE_TONES[state]}
        />
      )}
      {hints[0] && (
        <Row>
          <Icon name="bulb-outline" size="sm" color="info" />
          <Text variant="caption" numberOfLines={2} grow>
            {hints[0].message}
          </Text>
        </Row>
      )}
    </CheckableCard>
  );
}

/** All of one plate's alerts. */
export function PlateGroupCard({
  group: { vehicleRegNo, count, kinds, first },
  ...handling
}: Handling & { group: AlertGroup }): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const tone = SEVERITY_TONES[first.severity];
  return (
    <CheckableCard
      {...handling}
      tone={tone}
      icon="bus"
      title={formatPlate(vehicleRegNo)}
      time={labels.moment(first.capturedAt)}
      pill={{ label: t('alerts.count', { count }), tone }}
      facts={[
        t(`alerts.severities.${first.severity}`),
        ...kinds.map(kind => t(`alerts.kinds.${kind}`)),
      ]}
    />
  );
}
