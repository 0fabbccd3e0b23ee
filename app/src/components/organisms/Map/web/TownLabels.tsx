import type { LatLng } from '@mining-permits/contract/places';
import type { Map as LibreMap } from 'maplibre-gl';
import { type ReactElement, useEffect, useState } from 'react';
import { useLabels } from '../../../../hooks/useLabels';
import {
  allTowns,
  type Town,
  townName,
} from '../../../../services/towns/towns';
import { sizes, space } from '../../../../theme';
import { Text } from '../../../atoms/Text';
import { FIT_PADDING } from '../drawing';
import type { MapMarker } from '../types';
import { Anchored } from './Anchored';

const CLEAR_WIDTH = 96;
const CLEAR_HEIGHT = 36;

/** The most important towns in view whose names do not collide. */
function legibleTowns(map: LibreMap): Town[] {
  const { clientWidth, clientHeight } = map.getCanvas();
  const taken: { x: number; y: number }[] = [];
  return allTowns().filter(town => {
    const at = map.project(town);
    const clearOfEdges =
      at.x > FIT_PADDING.left &&
      at.x < clientWidth - FIT_PADDING.right &&
      at.y > 0 &&
      at.y < clientHeight - sizes.control;
    if (!clearOfEdges) return false;
    const crowded = taken.some(
      ({ x, y }) =>
        Math.abs(x - at.x) < CLEAR_WIDTH && Math.abs(y - at.y) < CLEAR_HEIGHT
    );
    if (!crowded) taken.push(at);
    return !crowded;
  });
}

/** Ordinary text, because the map engine cannot shape Devanagari. */
export function TownLabels({
  map,
  markers,
}: {
  map: LibreMap;
  markers: MapMarker[];
}): ReactElement[] {
  const { language } = useLabels();
  const [towns, setTowns] = useState(() => legibleTowns(map));
  useEffect(
    () => map.on('moveend', () => setTowns(legibleTowns(map))).unsubscribe,
    [map]
  );
  const pins = markers.map(({ point }) => map.project(point));
  const underPin = (town: LatLng): boolean =>
    pins.some(pin => pin.dist(map.project(town)) < sizes.touch / 2);

  return towns.map(town => (
    <Anchored
      key={`${town.lat},${town.lng}`}
      map={map}
      point={town}
      anchor="top"
      layer={0}
    >
      <Text
        aria-hidden
        variant="caption"
        color={town.near ? 'tertiary' : 'secondary'}
        style={{
          display: 'flex',
          paddingTop: underPin(town) ? space.xl : space.xs,
        }}
      >
        {townName(town, language)}
      </Text>
    </Anchored>
  ));
}
