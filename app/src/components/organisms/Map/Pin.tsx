import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '../../../theme';
import { Icon } from '../../atoms/Icon';
import { Text } from '../../atoms/Text';
import { Touchable } from '../../atoms/Touchable';
import type { MapMarker } from './types';

const DISC = 28;
const CAPTION_WIDTH = 180;

interface PinProps {
  marker: MapMarker;
  selected: boolean;
  onPress?: (id: string) => void;
}

export function Pin({ marker, selected, onPress }: PinProps): ReactElement {
  const { id, label, tone, icon = 'location', count } = marker;
  const face = (
    <>
      <View
        style={[
          styles.disc,
          { backgroundColor: colors[tones[tone].text] },
          selected && styles.selected,
        ]}
      >
        {count === undefined ? (
          <Icon name={icon} size="sm" color="onAccent" />
        ) : (
          <Text variant="cardTitle" color="onAccent">
            {count}
          </Text>
        )}
      </View>
      {(selected || marker.captioned) && (
        <View style={styles.captionSlot}>
          <Text
            variant="caption"
            color="primary"
            numberOfLines={1}
            style={styles.caption}
          >
            {label}
          </Text>
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={() => onPress(id)}
      style={styles.pin}
    >
      {face}
    </Touchable>
  ) : (
    <View role="img" aria-label={label} style={styles.pin}>
      {face}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    minWidth: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2 * sizes.rule,
    borderColor: colors.background,
  },
  selected: { borderColor: colors.primary, transform: [{ scale: 1.2 }] },
  captionSlot: {
    position: 'absolute',
    bottom: sizes.touch,
    width: CAPTION_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: CAPTION_WIDTH,
    paddingHorizontal: space.sm,
    borderRadius: radii.badge,
    backgroundColor: colors.fill,
  },
});
