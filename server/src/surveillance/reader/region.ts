export interface Vector {
  x: number;
  y: number;
}

/**
 * A parallelogram on a picture. A plate seen from the side is both tilted and
 * slanted, which a rotated rectangle could not describe.
 */
export interface Region {
  centre: Vector;
  /** From the left edge to the right edge, along the text. */
  across: Vector;
  /** From the top edge to the bottom edge. */
  down: Vector;
}

/** The nearest region to four corners, given clockwise from the top left. */
export function fromCorners(corners: Vector[]): Region {
  const weighted = (...weights: number[]): Vector => ({
    x: corners.reduce((sum, { x }, index) => sum + x * weights[index]!, 0),
    y: corners.reduce((sum, { y }, index) => sum + y * weights[index]!, 0),
  });
  return {
    centre: weighted(0.25, 0.25, 0.25, 0.25),
    across: weighted(-0.5, 0.5, 0.5, -0.5),
    down: weighted(-0.5, -0.5, 0.5, 0.5),
  };
}

export const widthOf = ({ across }: Region): number =>
  Math.hypot(across.x, across.y);

const areaOf = ({ across, down }: Region): number =>
  across.x * down.y - across.y * down.x;

export const heightOf = (region: Region): number =>
  areaOf(region) / widthOf(region);

export const aspectOf = (region: Region): number =>
  widthOf(region) / heightOf(region);

const step = ({ across, down }: Region, x: number, y: number): Vector => ({
  x: across.x * x + down.x * y,
  y: across.y * x + down.y * y,
});

function pointOf(region: Region, x: number, y: number): Vector {
  const shift = step(region, x, y);
  return { x: region.centre.x + shift.x, y: region.centre.y + shift.y };
}

/** Where a region given in fractions of `outer` lies on the picture. */
export function within(outer: Region, inner: Region): Region {
  return {
    centre: pointOf(outer, inner.centre.x, inner.centre.y),
    across: step(outer, inner.across.x, inner.across.y),
    down: step(outer, inner.down.x, inner.down.y),
  };
}

/** Grown by `margin` heights at each end, and to `height` times its height. */
export const resized = (
  region: Region,
  margin: number,
  height: number
): Region => ({
  centre: region.centre,
  across: step(region, 1 + (2 * margin) / aspectOf(region), 0),
  down: step(region, 0, height),
});

/** From the left edge of one region to the right edge of another. */
export function spanning(left: Region, right: Region): Region {
  return fromCorners([
    pointOf(left, -0.5, -0.5),
    pointOf(right, 0.5, -0.5),
    pointOf(right, 0.5, 0.5),
    pointOf(left, -0.5, 0.5),
  ]);
}

/** Turned clockwise about its centre. */
export function turned(
  { centre, across, down }: Region,
  degrees: number
): Region {
  const angle = (degrees * Math.PI) / 180;
  const turn = ({ x, y }: Vector): Vector => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  });
  return { centre, across: turn(across), down: turn(down) };
}

/** Leans the region's sides by `slant` pixels along for each pixel down. */
export const slanted = (region: Region, slant: number): Region => ({
  ...region,
  down: step(region, slant / aspectOf(region), 1),
});

/** A point in fractions of the region: inside it, both are within ±0.5. */
export function locate(region: Region, point: Vector): Vector {
  const { centre, across, down } = region;
  const [x, y] = [point.x - centre.x, point.y - centre.y];
  return {
    x: (x * down.y - y * down.x) / areaOf(region),
    y: (y * across.x - x * across.y) / areaOf(region),
  };
}

export function contains(region: Region, point: Vector): boolean {
  const { x, y } = locate(region, point);
  return Math.abs(x) <= 0.5 && Math.abs(y) <= 0.5;
}
