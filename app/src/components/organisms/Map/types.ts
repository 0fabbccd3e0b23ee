import type { Boundary } from '@mining-permits/contract/boundary';
import type { LatLng } from '@mining-permits/contract/places';
import type { Ref } from 'react';
import type { Tone } from '../../../theme';
import type { IconName } from '../../atoms/Icon';

export interface MapMarker {
  id: string;
  point: LatLng;
  /** Its accessible name, and its caption while selected. */
  label: string;
  /** Keeps the caption when it is not selected. */
  captioned?: boolean;
  tone: Tone;
  icon?: IconName;
  /** Drawn in place of the icon. */
  count?: number;
}

export interface MapLine {
  points: LatLng[];
  tone: Tone;
}

export interface MapPolygon {
  boundary: Boundary;
  tone: Tone;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export interface MapCamera {
  fit(bounds: Bounds): void;
  centre(point: LatLng): void;
  zoomBy(levels: number): void;
}

/** What the phone's and the browser's engines both take. */
export interface CanvasProps {
  ref: Ref<MapCamera>;
  initialBounds: Bounds;
  markers: MapMarker[];
  shapes: GeoJSON.FeatureCollection;
  selectedId?: string;
  /** Off inside a page, where the mouse wheel must scroll the page. */
  wheelZoom: boolean;
  onMarkerPress?: (id: string) => void;
  onPress: (point: LatLng) => void;
  onGesture: () => void;
  /** A browser's map changes size with its window. */
  onResize: () => void;
  onReady: () => void;
  onFail: () => void;
}
