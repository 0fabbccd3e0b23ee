import { DISTRICTS } from '@mining-permits/contract/districts';
import { type LatLng, toPosition } from '@mining-permits/contract/places';
import { bbox } from '@turf/bbox';
import { feature, featureCollection, lineString, point } from '@turf/helpers';
import { colors, sizes, space, type Tone, tones } from '../../../theme';
import type { Bounds, MapLine, MapPolygon } from './types';

/** Room for a marker's caption, and for the controls on the right. */
export const FIT_PADDING = {
  top: sizes.control,
  right: sizes.control + space.xl,
  bottom: space.xxl,
  left: sizes.control + space.xl,
};
export const MOVE_MS = 400;
export const LINE_WIDTH = 2;
export const FILL_OPACITY = 0.2;

/** Around a lone point, enough to take in the nearest towns (about 30 km). */
const POINT_MARGIN_DEGREES = 0.15;

const paint = (tone: Tone) => ({ color: colors[tones[tone].mark] });

export const shapesOf = (
  lines: MapLine[],
  polygons: MapPolygon[]
): GeoJSON.FeatureCollection =>
  featureCollection<GeoJSON.Geometry>([
    ...polygons.map(({ boundary, tone }) => feature(boundary, paint(tone))),
    ...lines.map(({ points, tone }) =>
      lineString(points.map(toPosition), paint(tone))
    ),
  ]);

export const pointsOf = (places: readonly LatLng[]): GeoJSON.Feature[] =>
  places.map(place => point(toPosition(place)));

/** What holds all of these, or the whole state if there are none. */
export function boundsOf(features: GeoJSON.Feature[]): Bounds {
  const [west, south, east, north] = bbox(
    featureCollection(features.length > 0 ? features : pointsOf(DISTRICTS))
  );
  const margin = west === east && south === north ? POINT_MARGIN_DEGREES : 0;
  return [west - margin, south - margin, east + margin, north + margin];
}
