import {
  aspectOf,
  heightOf,
  locate,
  spanning,
  widthOf,
  type Region,
} from './region';

/** The lines of text that may make one plate, top first. */
export type Layout = Region[];

/** Of a word that could be a plate's line without its neighbours. */
const WHOLE_LINE_ASPECT = 3;
const MAX_LINES = 3;

/** No plate's line is taller than wide, or as long as a camera's time stamp. */
const hasPlateShape = (line: Region): boolean =>
  aspectOf(line) > 0.8 && aspectOf(line) < 9;

/**
 * Where `other` lies from `line`, or null if their letters differ in size.
 * At 1 or -1, the two just touch.
 */
function placing(line: Region, other: Region): { x: number; y: number } | null {
  const size = heightOf(other) / heightOf(line);
  if (size < 0.45 || size > 2.2) return null;
  const { x, y } = locate(line, other.centre);
  return {
    x: (2 * x) / (1 + widthOf(other) / widthOf(line)),
    y: (2 * y) / (1 + size),
  };
}

/** The line through two words, or null if they are not side by side. */
function joined(line: Region, word: Region): Region | null {
  const place = placing(line, word);
  if (!place || Math.abs(place.y) > 0.3 || Math.abs(place.x) < 0.5) return null;
  const gap = ((Math.abs(place.x) - 1) * (widthOf(line) + widthOf(word))) / 2;
  if (gap > 0.8 * heightOf(line)) return null;
  return place.x > 0 ? spanning(line, word) : spanning(word, line);
}

/**
 * The detector parts a line at wide spaces, into boxes that overlap. Read one
 * by one, they would give a character twice.
 */
export function linesOf(words: Region[]): Region[] {
  // The widest word has the truest direction, so each line grows from it.
  const left = new Set(words.toSorted((a, b) => widthOf(b) - widthOf(a)));
  const grow = (line: Region): Region => {
    for (const word of left) {
      const longer = joined(line, word);
      if (longer && left.delete(word)) return grow(longer);
    }
    return line;
  };
  const lines = new Set<Region>();
  for (const word of left) {
    left.delete(word);
    lines.add(grow(word));
  }
  // A plate may have been joined to the slogan beside it.
  for (const word of words)
    if (aspectOf(word) > WHOLE_LINE_ASPECT) lines.add(word);
  return [...lines].filter(hasPlateShape);
}

function isUnder(line: Region, next: Region): boolean {
  const place = placing(line, next);
  return !!place && place.y > 0.4 && place.y < 1.5 && Math.abs(place.x) < 0.6;
}

/** Every line alone, and every stack of lines. */
export function layoutsOf(lines: Region[]): Layout[] {
  const grow = (layout: Layout): Layout[] => [
    layout,
    ...lines
      .filter(
        next => layout.length < MAX_LINES && isUnder(layout.at(-1)!, next)
      )
      .flatMap(next => grow([...layout, next])),
  ];
  return lines.flatMap(line => grow([line]));
}
