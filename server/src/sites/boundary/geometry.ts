import {
  polygonsOf,
  type Boundary,
  type Position,
} from '@mining-permits/contract/boundary';
import type { LatLng } from '@mining-permits/contract/places';
import {
  ClipType,
  Clipper,
  FillRule,
  PolyTree64,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';

/** Clipping is exact on a grid of whole numbers, here about 1 cm apart. */
const GRID = 1e7;
const WGS84 = { polarRadius: 6_356_752.314, eccentricitySquared: 0.00669438 };
const SQUARE_METRES_PER_HA = 10_000;

const toPath = (ring: Position[]): Path64 =>
  ring.map(([lng, lat]) => ({
    x: Math.round(lng! * GRID),
    y: Math.round(lat! * GRID),
  }));

export const toLatLng = ({ x, y }: Path64[number]): LatLng => ({
  lat: y / GRID,
  lng: x / GRID,
});

const toRing = (path: Path64): Position[] =>
  [...path, path[0]!].map(({ x, y }) => [x / GRID, y / GRID]);

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Outer rings anticlockwise and holes clockwise, as the clipper counts them. */
export const pathsOf = (boundary: Boundary): Path64[] =>
  polygonsOf(boundary).flatMap(rings =>
    rings
      .map(toPath)
      .map((path, index) =>
        Clipper.isPositive(path) === (index === 0) ? path : path.reverse()
      )
  );

export function boxOf(boundary: Boundary): Box {
  const { left, top, right, bottom } = Clipper.getBoundsPaths(
    pathsOf(boundary)
  );
  return {
    west: left / GRID,
    south: top / GRID,
    east: right / GRID,
    north: bottom / GRID,
  };
}

/** On the ellipsoid, as a surveyor has it: a sphere is 0.3% out in India. */
function signedSquareMetres(path: Path64): number {
  const { top, bottom } = Clipper.getBounds(path);
  const radiansPerStep = Math.PI / 180 / GRID;
  const latitude = ((top + bottom) / 2) * radiansPerStep;
  const radius =
    WGS84.polarRadius /
    (1 - WGS84.eccentricitySquared * Math.sin(latitude) ** 2);
  return (
    Clipper.area(path) * (radius * radiansPerStep) ** 2 * Math.cos(latitude)
  );
}

export const squareMetres = (boundary: Boundary): number =>
  pathsOf(boundary).reduce((sum, path) => sum + signedSquareMetres(path), 0);

/** To the square metre. */
export const hectares = (boundary: Boundary): number =>
  Math.round(squareMetres(boundary)) / SQUARE_METRES_PER_HA;

export const boundaryOf = (polygons: Position[][][]): Boundary =>
  polygons.length === 1
    ? { type: 'Polygon', coordinates: polygons[0]! }
    : { type: 'MultiPolygon', coordinates: polygons };

const childrenOf = (node: PolyPath64): PolyPath64[] =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

const polygonsUnder = (node: PolyPath64): Position[][][] =>
  childrenOf(node).flatMap(outer => {
    const holes = childrenOf(outer);
    return [
      [outer, ...holes].map(ring => toRing(ring.polygon!)),
      ...holes.flatMap(polygonsUnder),
    ];
  });

function clip(type: ClipType, subject: Boundary, other?: Boundary): Boundary {
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(
    type,
    pathsOf(subject),
    other ? pathsOf(other) : null,
    tree,
    FillRule.Positive
  );
  return boundaryOf(polygonsUnder(tree));
}

/** The same land with overlapping pieces joined. */
export const merged = (boundary: Boundary): Boundary =>
  clip(ClipType.Union, boundary);

export const sharedLand = (one: Boundary, other: Boundary): Boundary =>
  clip(ClipType.Intersection, one, other);

/**
 * The middle of the widest stretch across the largest piece. A centroid would
 * fall outside a lease that follows a river's bend.
 */
export function pointInside(boundary: Boundary): LatLng {
  const [largest] = polygonsOf(boundary)
    .map(rings => boundaryOf([rings]))
    .map(piece => ({ piece, size: squareMetres(piece) }))
    .sort((one, other) => other.size - one.size);
  const paths = pathsOf(largest!.piece);
  const { top, bottom } = Clipper.getBoundsPaths(paths);
  // Between grid lines, so that it passes through no corner.
  const y = Math.floor((top + bottom) / 2) + 0.5;
  const cuts = paths
    .flatMap(path =>
      path.slice(1).flatMap((to, index) => {
        const from = path[index]!;
        return from.y > y === to.y > y
          ? []
          : [from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)];
      })
    )
    .sort((one, other) => one - other);
  let [west, east] = [0, 0];
  for (let index = 0; index < cuts.length; index += 2) {
    if (cuts[index + 1]! - cuts[index]! >= east - west)
      [west, east] = [cuts[index]!, cuts[index + 1]!];
  }
  return toLatLng({ x: Math.round((west + east) / 2), y: Math.round(y) });
}
