import type { LatLng } from '@mining-permits/contract/places';
import { type Map as LibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

interface AnchoredProps {
  map: LibreMap;
  point: LatLng;
  anchor: 'center' | 'top';
  /** Stacking order. At 0 it is scenery, and taps pass through it. */
  layer: number;
  children: ReactNode;
}

/** React content that moves with a point of the map. */
export function Anchored({
  map,
  point: { lat, lng },
  anchor,
  layer,
  children,
}: AnchoredProps): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element, anchor })
      .setLngLat({ lat, lng })
      .addTo(map);
    // The library would announce each one as a button named "Map marker".
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => void marker.remove();
  }, [map, element, anchor, lat, lng]);
  useEffect(() => {
    element.style.zIndex = String(layer);
    element.style.pointerEvents = layer > 0 ? 'auto' : 'none';
  }, [element, layer]);
  return createPortal(children, element);
}
