import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An amber control that floats over a map, a photo or the camera. */
export function RoundButton({
  icon,
  label,
  onPress,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name={icon} color="onAccent" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
