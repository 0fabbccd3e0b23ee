import { distance } from '@turf/distance';
import { DISTRICTS, type DistrictFacts } from './districts';

export interface LatLng {
  lat: number;
  lng: number;
}

/** GeoJSON's order: longitude first. */
export const toPosition = ({ lat, lng }: LatLng): [number, number] => [
  lng,
  lat,
];

export const kmBetween = (from: LatLng, to: LatLng): number =>
  distance(toPosition(from), toPosition(to));

/** The district whose headquarters is nearest. */
export const nearestDistrict = (point: LatLng): DistrictFacts =>
  DISTRICTS.reduce((best, district) =>
    kmBetween(point, district) < kmBetween(point, best) ? district : best
  );
