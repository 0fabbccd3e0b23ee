import { DISTRICTS } from '@mining-permits/contract/districts';
import { featureCollection, lineString } from '@turf/helpers';
import type { StyleSpecification } from 'maplibre-gl';
import { allTowns } from '../../../../services/towns/towns';
import { colors } from '../../../../theme';
import { boundsOf, FILL_OPACITY, LINE_WIDTH, pointsOf } from '../drawing';

export const SHAPES = 'shapes';

const GRID_STEP_DEGREES = 0.25;
const GRID_OVERHANG_DEGREES = 8;

function steps(from: number, to: number): number[] {
  const first = Math.floor(from) - GRID_OVERHANG_DEGREES;
  const span = Math.ceil(to) + GRID_OVERHANG_DEGREES - first;
  return Array.from(
    { length: span / GRID_STEP_DEGREES },
    (_, index) => first + index * GRID_STEP_DEGREES
  );
}

/** Parallels and meridians, so that empty country is seen to move. */
function grid(): GeoJSON.Feature[] {
  const [west, south, east, north] = boundsOf([]);
  const [lngs, lats] = [steps(west, east), steps(south, north)];
  return [
    ...lngs.map(lng => lineString(lats.map(lat => [lng, lat]))),
    ...lats.map(lat => lineString(lngs.map(lng => [lng, lat]))),
  ];
}

const source = (features: GeoJSON.Feature[]) =>
  ({ type: 'geojson', data: featureCollection(features) }) as const;

/** Drawn wholly from the bundle: no tiles, glyphs or sprites are fetched. */
export const localStyle = (): StyleSpecification => ({
  version: 8,
  sources: {
    grid: source(grid()),
    towns: source(pointsOf(allTowns())),
    seats: source(pointsOf(DISTRICTS)),
    [SHAPES]: source([]),
  },
  layers: [
    {
      id: 'grid',
      type: 'line',
      source: 'grid',
      paint: {
        'line-color': colors.border,
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 5, 0.2, 8, 1],
      },
    },
    {
      id: 'towns',
      type: 'circle',
      source: 'towns',
      paint: {
        'circle-color': colors.tertiary,
        'circle-opacity': 0.6,
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 1, 9, 3],
      },
    },
    {
      id: 'seats',
      type: 'circle',
      source: 'seats',
      paint: {
        'circle-color': colors.secondary,
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 5, 2, 9, 4],
      },
    },
    {
      id: 'areas',
      type: 'fill',
      source: SHAPES,
      filter: ['==', '$type', 'Polygon'],
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': FILL_OPACITY },
    },
    {
      id: 'outlines',
      type: 'line',
      source: SHAPES,
      paint: { 'line-color': ['get', 'color'], 'line-width': LINE_WIDTH },
    },
  ],
});
