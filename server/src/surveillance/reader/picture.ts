import sharp from 'sharp';
import { heightOf, type Region } from './region';

/** Rows of RGB bytes. */
export interface Picture {
  width: number;
  height: number;
  data: Uint8Array;
}

const MAX_SIDE = 2560;
/** About how many source pixels one blended sample covers, each way. */
const SAMPLE_REACH = 1.5;

export async function openPicture(photo: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(photo, { autoOrient: true })
    .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export const wholeOf = ({ width, height }: Picture): Region => ({
  centre: { x: width / 2, y: height / 2 },
  across: { x: width, y: 0 },
  down: { x: 0, y: height },
});

/** Draws a region upright at the given size. Edges repeat beyond the picture. */
export function cut(
  picture: Picture,
  region: Region,
  width: number,
  height: number
): Picture {
  const { centre, across, down } = region;
  const { data: source, width: stride } = picture;
  // Shrinking averages several samples a pixel, or thin strokes would vanish.
  const samples = Math.max(
    1,
    Math.round(heightOf(region) / height / SAMPLE_REACH)
  );
  const sums = new Float32Array(width * height * 3);
  for (let row = 0; row < height * samples; row++) {
    const v = (row + 0.5) / (height * samples) - 0.5;
    for (let column = 0; column < width * samples; column++) {
      const u = (column + 0.5) / (width * samples) - 0.5;
      const x = inside(centre.x + across.x * u + down.x * v, picture.width);
      const y = inside(centre.y + across.y * u + down.y * v, picture.height);
      const right = x - Math.floor(x);
      const lower = y - Math.floor(y);
      const from = (Math.floor(y) * stride + Math.floor(x)) * 3;
      const to =
        (Math.floor(row / samples) * width + Math.floor(column / samples)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const top = from + channel;
        const bottom = top + stride * 3;
        sums[to + channel]! +=
          (mix(source[top]!, source[top + 3]!, right) * (1 - lower) +
            mix(source[bottom]!, source[bottom + 3]!, right) * lower) /
          samples ** 2;
      }
    }
  }
  return { width, height, data: new Uint8Array(sums) };
}

const mix = (a: number, b: number, share: number): number =>
  a + (b - a) * share;

/** From a position to a pixel index that has a next pixel to blend with. */
const inside = (position: number, size: number): number =>
  Math.max(0, Math.min(size - 1.001, position - 0.5));
