/** Longitude, then latitude. */
export type Position = number[];

/** GeoJSON: a polygon is its outer ring, then its holes. */
export type Boundary =
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

export const polygonsOf = (boundary: Boundary): Position[][][] =>
  boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
