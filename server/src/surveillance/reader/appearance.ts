import { cut, type Picture } from './picture';
import { aspectOf, resized, slanted, type Region } from './region';

const SLANTS = Array.from({ length: 15 }, (_, step) => (step - 7) / 10);

/** Goods vehicles carry black on yellow, which daylight turns lemon to amber. */
export function isYellow(picture: Picture, line: Region): boolean {
  const { data, width, height } = cut(
    picture,
    resized(line, -0.15, 0.6),
    24,
    8
  );
  let yellow = 0;
  for (let at = 0; at < data.length; at += 3) {
    const [red, green, blue] = [data[at]!, data[at + 1]!, data[at + 2]!];
    if (blue < 0.8 * Math.min(red, green) && green > 0.55 * red) yellow++;
  }
  return yellow > 0.3 * width * height;
}

/** Yellow is bright in red and green, so blue would add only noise. */
function brightness({ data }: Picture): number[] {
  return Array.from(
    { length: data.length / 3 },
    (_, pixel) => (data[pixel * 3]! + data[pixel * 3 + 1]!) / 2
  );
}

/** Grey, from black to white whatever the light was. */
export function inFullContrast(picture: Picture): Picture {
  const levels = brightness(picture);
  const sorted = Float32Array.from(levels).sort();
  const dark = sorted[Math.floor(sorted.length * 0.03)]!;
  const light = sorted[Math.floor(sorted.length * 0.95)]!;
  const data = Uint8ClampedArray.from(
    picture.data,
    (_, at) => (255 * (levels[Math.floor(at / 3)]! - dark)) / (light - dark + 1)
  );
  return { ...picture, data: new Uint8Array(data.buffer) };
}

/** Greatest when the strokes run straight down the columns. */
function columnContrast(picture: Picture, line: Region): number {
  const width = Math.ceil(aspectOf(line) * 32);
  const view = cut(picture, resized(line, 0, 0.6), width, 16);
  const columns = Array<number>(width).fill(0);
  brightness(view).forEach((level, at) => (columns[at % width]! += level));
  return columns
    .slice(1)
    .reduce((sum, column, before) => sum + (column - columns[before]!) ** 2, 0);
}

/** The line with the slant of a sideways view taken out. */
export function upright(picture: Picture, line: Region): Region {
  const leanings = SLANTS.map(slant => slanted(line, slant));
  const scores = leanings.map(leaning => columnContrast(picture, leaning));
  return leanings[scores.indexOf(Math.max(...scores))]!;
}
