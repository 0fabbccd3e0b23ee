import { inFullContrast } from './appearance';
import type { Layout } from './layouts';
import { cut, type Picture } from './picture';
import { aspectOf, resized } from './region';

/** One way of showing text to the recogniser. */
interface Look {
  /** Added at each end of a line, in line heights. */
  margin: number;
  height: number;
  stretch: number;
  grey: boolean;
}

export const AS_FOUND: Look = { margin: 0, height: 1, stretch: 1, grey: false };

/** Unlike each other, so that a misreading seldom survives them all. */
export const SECOND_LOOKS: Look[] = [
  // The widest is first: it shows a character that the detector clipped.
  { margin: 0.3, height: 1.1, stretch: 0.85, grey: true },
  { margin: 0.05, height: 1, stretch: 1, grey: true },
  { margin: 0.1, height: 1.2, stretch: 1.05, grey: false },
];

const STRIP_HEIGHT = 48;
const SLICE_WIDTH = 8;

/** The layout's pieces, levelled and set side by side as one line. */
export function stripOf(picture: Picture, layout: Layout, look: Look): Picture {
  const pieces = layout.map(line => {
    const region = resized(line, look.margin, look.height);
    const slices =
      (aspectOf(region) * look.stretch * STRIP_HEIGHT) / SLICE_WIDTH;
    const piece = cut(
      picture,
      region,
      Math.round(slices) * SLICE_WIDTH,
      STRIP_HEIGHT
    );
    return look.grey ? inFullContrast(piece) : piece;
  });
  const rows = Array.from({ length: STRIP_HEIGHT }, (_, row) =>
    pieces.map(({ data, width }) =>
      data.subarray(row * width * 3, (row + 1) * width * 3)
    )
  );
  return {
    width: pieces.reduce((sum, { width }) => sum + width, 0),
    height: STRIP_HEIGHT,
    data: Buffer.concat(rows.flat()),
  };
}
