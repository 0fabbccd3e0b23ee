import type { LatLng } from '@mining-permits/contract/places';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../hooks/useOnline';
import { colors, radii, sizes } from '../../../theme';
import { Card } from '../../atoms/Card';
import { Icon } from '../../atoms/Icon';
import { Row } from '../../atoms/Layout';
import { Spinner } from '../../atoms/Spinner';
import { Text } from '../../atoms/Text';
import { boundsOf, pointsOf, shapesOf } from './drawing';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import type { MapCamera, MapLine, MapMarker, MapPolygon } from './types';

const HEIGHTS = { compact: 180, regular: 260 };
const NONE: never[] = [];

interface MapCardProps {
  markers?: MapMarker[];
  lines?: MapLine[];
  polygons?: MapPolygon[];
  selectedId?: string;
  /** The map moves here whenever this changes. */
  focus?: LatLng;
  /** Where an empty map looks. Otherwise it shows the whole state. */
  home?: LatLng;
  onMarkerPress?: (id: string) => void;
  onPress?: (point: LatLng) => void;
  /** `fill` takes all the room that its parent has. */
  size?: keyof typeof HEIGHTS | 'fill';
}

/** Keeps its content in view until the user moves the map. */
export function MapCard({
  markers = NONE,
  lines = NONE,
  polygons = NONE,
  selectedId,
  focus,
  home,
  onMarkerPress,
  onPress,
  size = 'regular',
}: MapCardProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const camera = useRef<MapCamera>(null);
  const steered = useRef(false);
  const [state, setState] = useState<'loading' | 'ready' | 'failed'>('loading');
  const onReady = useCallback(() => setState('ready'), []);
  const onFail = useCallback(() => setState('failed'), []);
  const steer = (): void => void (steered.current = true);

  const shapes = useMemo(() => shapesOf(lines, polygons), [lines, polygons]);
  const content = [
    ...shapes.features,
    ...pointsOf(markers.map(({ point }) => point)),
  ];
  const bounds = boundsOf(home && !content.length ? pointsOf([home]) : content);

  const follow = (): void => {
    if (!steered.current) camera.current?.fit(bounds);
  };
  const onContentMoved = useEffectEvent(follow);
  const boundsKey = bounds.join();
  useEffect(() => onContentMoved(), [boundsKey, state]);

  const { lat, lng } = focus ?? {};
  useEffect(() => {
    if (lat === undefined || lng === undefined || state !== 'ready') return;
    steered.current = true;
    camera.current?.centre({ lat, lng });
  }, [lat, lng, state]);

  const retry = useEffectEvent(() => {
    if (state === 'failed') setState('loading');
  });
  useEffect(() => {
    if (online) retry();
  }, [online]);

  if (state === 'failed') {
    return (
      <Card pad="md">
        <Row>
          <Icon name="map-outline" />
          <Text variant="footnote">{t('device.noMap')}</Text>
        </Row>
      </Card>
    );
  }
  return (
    <View
      style={[
        styles.frame,
        size === 'fill' ? styles.fill : { height: HEIGHTS[size] },
      ]}
    >
      <MapCanvas
        ref={camera}
        initialBounds={bounds}
        markers={markers}
        shapes={shapes}
        selectedId={selectedId}
        wheelZoom={size === 'fill'}
        onMarkerPress={onMarkerPress}
        onPress={point => {
          if (onPress) steer();
          onPress?.(point);
        }}
        onGesture={steer}
        onResize={follow}
        onReady={onReady}
        onFail={onFail}
      />
      {state === 'loading' ? (
        <Spinner />
      ) : (
        <MapControls
          onZoom={levels => {
            steer();
            camera.current?.zoomBy(levels);
          }}
          onFit={() => {
            steered.current = false;
            camera.current?.fit(bounds);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.hero,
    borderWidth: sizes.rule,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  fill: { flex: 1, minHeight: HEIGHTS.compact },
});
