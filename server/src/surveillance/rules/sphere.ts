import { earthRadius } from '@turf/helpers';
import type { LatLng } from '@mining-permits/contract/places';

type Vector = readonly [number, number, number];

const RADIANS = Math.PI / 180;

function toVector({ lat, lng }: LatLng): Vector {
  const ring = Math.cos(lat * RADIANS);
  return [
    ring * Math.cos(lng * RADIANS),
    ring * Math.sin(lng * RADIANS),
    Math.sin(lat * RADIANS),
  ];
}

const dot = (a: Vector, b: Vector): number =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];

const size = (a: Vector): number => Math.sqrt(dot(a, a));

const angle = (a: Vector, b: Vector): number =>
  Math.atan2(size(cross(a, b)), dot(a, b));

/**
 * To the nearest point of the great-circle arc between two ends. It runs for
 * every event, and turf's pointToLineDistance costs more than all the rules.
 */
export function metresToArc(point: LatLng, from: LatLng, to: LatLng): number {
  const p = toVector(point);
  const a = toVector(from);
  const b = toVector(to);
  const pole = cross(a, b);
  const abreast = dot(cross(a, p), pole) > 0 && dot(cross(p, b), pole) > 0;
  return (
    earthRadius *
    (abreast
      ? Math.asin(Math.min(1, Math.abs(dot(p, pole)) / size(pole)))
      : Math.min(angle(p, a), angle(p, b)))
  );
}
