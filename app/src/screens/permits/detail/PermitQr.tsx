import { formatPlate } from '@mining-permits/contract/plates';
import type { Permit } from '@mining-permits/contract/schemas/permits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, Column, joinFacts, Pill, Text } from '../../../components';
import { FullScreen } from '../../../components/organisms/FullScreen';
import { useStanding } from '../../../components/permits/useStanding';
import { useLabels } from '../../../hooks/useLabels';
import { colors, radii, sizes } from '../../../theme';

/** The four blank modules that a scanner needs on each side, of 57 in all. */
const QUIET_SHARE = 4 / 57;
const HEIGHT_SHARE = 0.55;

/** `side` includes the quiet zone. */
export function PermitQr({
  permit,
  side,
}: {
  permit: Permit;
  side: number;
}): ReactElement {
  const { t } = useTranslation();
  const padding = Math.ceil(side * QUIET_SHARE);
  return (
    <View
      role="img"
      aria-label={t('permits.qr', { number: permit.number })}
      style={{
        padding,
        borderRadius: radii.badge,
        backgroundColor: colors.paper,
      }}
    >
      <QRCode
        value={permit.qrPayload}
        size={side - 2 * padding}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

/** All white, so that it is as bright as the screen can be. */
export function FullScreenQr({
  permit,
  onClose,
}: {
  permit: Permit;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const labels = useLabels();
  const { status } = useStanding(permit);
  const { width, height } = useWindowDimensions();
  return (
    <FullScreen
      label={permit.number}
      fill="paper"
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onClose}
        />
      }
    >
      <Column grow align="center" justify="center" gap="sm">
        <Text variant="plate" color="ink">
          {formatPlate(permit.vehicleRegNo)}
        </Text>
        <Pill {...status} />
        <PermitQr
          permit={permit}
          side={Math.min(width, height * HEIGHT_SHARE, sizes.readable)}
        />
        <Text variant="figure" color="ink">
          {permit.number}
        </Text>
        <Text color="ink">
          {joinFacts([
            labels.tonnes(permit.qtyTonnes),
            labels.mineral(permit.mineral),
          ])}
        </Text>
      </Column>
    </FullScreen>
  );
}
