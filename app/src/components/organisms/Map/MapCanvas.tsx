import { toPosition } from '@mining-permits/contract/places';
import type { Camera, CameraStop } from '@rnmapbox/maps';
import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet } from 'react-native';
import { FILL_OPACITY, FIT_PADDING, LINE_WIDTH, MOVE_MS } from './drawing';
import { loadMapbox } from './mapbox';
import { Pin } from './Pin';
import type { Bounds, CanvasProps } from './types';

const framing = ([west, south, east, north]: Bounds): CameraStop => ({
  bounds: { sw: [west, south], ne: [east, north] },
  padding: {
    paddingTop: FIT_PADDING.top,
    paddingRight: FIT_PADDING.right,
    paddingBottom: FIT_PADDING.bottom,
    paddingLeft: FIT_PADDING.left,
  },
});

export function MapCanvas({
  ref,
  initialBounds,
  markers,
  shapes,
  selectedId,
  onMarkerPress,
  onPress,
  onGesture,
  onReady,
  onFail,
}: CanvasProps): ReactElement | null {
  const Mapbox = loadMapbox();
  const camera = useRef<Camera>(null);
  const zoom = useRef(0);
  const styleLoaded = useRef(false);

  useImperativeHandle(ref, () => {
    const move = (stop: CameraStop): void =>
      camera.current?.setCamera({ ...stop, animationDuration: MOVE_MS });
    return {
      fit: bounds => move(framing(bounds)),
      centre: point => move({ centerCoordinate: toPosition(point) }),
      zoomBy: levels => move({ zoomLevel: zoom.current + levels }),
    };
  }, []);

  useEffect(() => {
    // Android takes this only once a map exists.
    if (Mapbox) Mapbox.setTelemetryEnabled(false);
    else onFail();
  }, [Mapbox, onFail]);

  return (
    Mapbox && (
      <Mapbox.MapView
        style={StyleSheet.absoluteFill}
        styleURL={Mapbox.StyleURL.SatelliteStreet}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        onPress={({ geometry: { coordinates } }) =>
          onPress({ lng: coordinates[0]!, lat: coordinates[1]! })
        }
        onCameraChanged={({ properties, gestures }) => {
          zoom.current = properties.zoom;
          if (gestures.isGestureActive) onGesture();
        }}
        onDidFinishLoadingStyle={() => {
          styleLoaded.current = true;
          onReady();
        }}
        // Also called for a single missing tile, which spoils nothing.
        onMapLoadingError={() => styleLoaded.current || onFail()}
      >
        <Mapbox.Camera ref={camera} defaultSettings={framing(initialBounds)} />
        <Mapbox.ShapeSource id="shapes" shape={shapes}>
          <Mapbox.FillLayer
            id="areas"
            filter={['!=', ['geometry-type'], 'LineString']}
            style={{ fillColor: ['get', 'color'], fillOpacity: FILL_OPACITY }}
          />
          <Mapbox.LineLayer
            id="outlines"
            style={{ lineColor: ['get', 'color'], lineWidth: LINE_WIDTH }}
          />
        </Mapbox.ShapeSource>
        {markers.map(marker => (
          <Mapbox.MarkerView
            key={marker.id}
            coordinate={toPosition(marker.point)}
            isSelected={marker.id === selectedId}
            allowOverlap
          >
            <Pin
              marker={marker}
              selected={marker.id === selectedId}
              onPress={onMarkerPress}
            />
          </Mapbox.MarkerView>
        ))}
      </Mapbox.MapView>
    )
  );
}
