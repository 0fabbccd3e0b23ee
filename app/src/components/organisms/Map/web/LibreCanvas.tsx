import { type GeoJSONSource, Map as LibreMap, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { colors, space } from '../../../../theme';
import { Text } from '../../../atoms/Text';
import { FIT_PADDING, MOVE_MS } from '../drawing';
import { Pin } from '../Pin';
import type { CanvasProps } from '../types';
import { Anchored } from './Anchored';
import { localStyle, SHAPES } from './localStyle';
import { TownLabels } from './TownLabels';

// metro.config.js puts it there. The library's default, a worker made from a
// blob, would need a looser content security policy.
setWorkerUrl('/map-worker.js');

const MIN_ZOOM = 3.5;
const MAX_ZOOM = 17;

export function LibreCanvas({ ref, ...props }: CanvasProps): ReactElement {
  const { markers, shapes, selectedId, onMarkerPress, onReady } = props;
  const { t } = useTranslation();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();
  const latest = useEffectEvent(() => ({ ...props, title: t('device.map') }));

  useEffect(() => {
    let created: LibreMap;
    try {
      created = new LibreMap({
        container: container.current!,
        style: localStyle(),
        bounds: latest().initialBounds,
        fitBoundsOptions: { padding: FIT_PADDING },
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        scrollZoom: latest().wheelZoom,
        dragRotate: false,
        touchPitch: false,
        attributionControl: false,
        locale: { 'Map.Title': latest().title },
      });
    } catch {
      // The browser has no WebGL.
      latest().onFail();
      return;
    }
    created.touchZoomRotate.disableRotation();
    created.on('style.load', () => setMap(created));
    created.on('resize', () => latest().onResize());
    created.on('error', () => latest().onFail());
    created.on('movestart', ({ originalEvent }) => {
      if (originalEvent) latest().onGesture();
    });
    created.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target !== created.getCanvas()) return;
      const { lat, lng } = lngLat.wrap();
      latest().onPress({ lat, lng });
    });
    return () => created.remove();
  }, []);

  useImperativeHandle(ref, () => {
    const motion = { duration: MOVE_MS };
    return {
      fit: bounds =>
        map?.fitBounds(bounds, {
          ...motion,
          linear: true,
          padding: FIT_PADDING,
        }),
      centre: center => map?.easeTo({ ...motion, center }),
      zoomBy: levels => map?.zoomTo(map.getZoom() + levels, motion),
    };
  }, [map]);

  useEffect(() => {
    map?.getSource<GeoJSONSource>(SHAPES)?.setData(shapes);
  }, [map, shapes]);

  useEffect(() => {
    if (map) onReady();
  }, [map, onReady]);

  return (
    <>
      <div
        ref={container}
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      />
      {map && <TownLabels map={map} markers={markers} />}
      {map &&
        markers.map(marker => (
          <Anchored
            key={marker.id}
            map={map}
            point={marker.point}
            anchor="center"
            layer={marker.id === selectedId ? 2 : 1}
          >
            <Pin
              marker={marker}
              selected={marker.id === selectedId}
              onPress={onMarkerPress}
            />
          </Anchored>
        ))}
      <Text
        variant="caption"
        color="tertiary"
        style={{
          position: 'absolute',
          left: space.sm,
          bottom: space.xs,
          backgroundColor: colors.sunken,
        }}
      >
        {t('device.townCredit')}
      </Text>
    </>
  );
}
