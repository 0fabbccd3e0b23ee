import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { RoundButton } from '../../atoms/RoundButton';

export function MapControls({
  onZoom,
  onFit,
}: {
  onZoom: (levels: number) => void;
  onFit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.corner}>
      <RoundButton
        icon="add"
        label={t('device.zoomIn')}
        onPress={() => onZoom(1)}
      />
      <RoundButton
        icon="remove"
        label={t('device.zoomOut')}
        onPress={() => onZoom(-1)}
      />
      <RoundButton icon="scan" label={t('device.showAll')} onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs, right: space.xs },
});
