import { plainText } from './typing';

export type Axis = 'lat' | 'lng';

export interface Angle {
  degrees: number;
  /** Known when a hemisphere letter or a label says so. */
  axis?: Axis;
}

/** One number of a line, with the words before it and its unit sign. */
interface Figure {
  value: number;
  whole: boolean;
  negative: boolean;
  unit: string;
  before: string;
}

const LATITUDE = /(?<![a-z])lat(?:itude)?s?(?![a-z])|अक्षांश/i;
const LONGITUDE =
  /(?<![a-z])(?:lng|lon|long|longitudes?)(?![a-z])|देशा(?:ं|न्)तर/i;
const LETTER_BEFORE = /(?<![a-z])([NSEW])[^a-z]*$/i;
const LETTER_AFTER = /^[^a-z]*([NSEW])(?![a-z])/i;

/** One spelling for the many ways of writing units and hemispheres. */
function tidy(line: string): string {
  // Before plainText, which would turn a raised zero into a digit.
  const text = plainText(line.replace(/[º˚⁰ᵒ]/g, '°').replace(/´/g, "'"))
    .replace(/(?<![\d.])(\d)\.(\d)(\d+)E\+0?1\b/gi, '$1$2.$3')
    .replace(/(\d)\s*d\s*(\d+)\s*m\s*([\d.]+)\s*s/gi, `$1°$2'$3"`)
    .replace(/(\d)(?:o(?=\s*\d)|\s*deg(?:rees?)?\.?)/gi, '$1°')
    .replace(/(\d)\s*(?:min|sec)[a-z]*\.?/gi, "$1'")
    .replace(/['"′‘’“”`]+/g, "'")
    .replace(/north(?:ing)?|उत्तरी?/gi, ' N ')
    .replace(/east(?:ing)?|पूर्वी?/gi, ' E ')
    .replace(/(?<![\d.])\d{1,2}\.\d{1,2}\.\d{4}(?!\d)/g, ' date ');
  const decimalCommas = !/\d\.\d/.test(text) && /[;\t]|\d,\d{3}/.test(text);
  return decimalCommas
    ? text.replace(/(?<![\d,])(\d+),(\d+)(?!\d|,\d)/g, '$1.$2')
    : text;
}

function figuresOf(text: string): { figures: Figure[]; rest: string } {
  let end = 0;
  const figures = [...text.matchAll(/(\d+(\.\d+)?) ?([°']?)/g)].map(match => {
    const before = text.slice(end, match.index);
    end = match.index + match[0].length;
    return {
      value: Number(match[1]),
      whole: !match[2],
      negative: /(?:^|[\s,;:(=])[-−]$/.test(text.slice(0, match.index)),
      unit: match[3]!,
      before,
    };
  });
  return { figures, rest: text.slice(end) };
}

/** Degrees, then perhaps minutes and seconds; null if they cannot be that. */
function degreesOf([head, ...parts]: Figure[]): number | null {
  const fits = parts.every(
    (part, index) =>
      (parts[index - 1] ?? head)?.whole &&
      part.value <= 60 &&
      part.unit !== '°' &&
      !/[\p{L}.]/u.test(part.before)
  );
  if (!head || !fits) return null;
  const size = parts.reduce(
    (sum, part, index) => sum + part.value / 60 ** (index + 1),
    head.value
  );
  return head.negative ? -size : size;
}

/** Which of latitude and longitude a text names, if it names just one. */
export function axisNamed(text: string): Axis | undefined {
  const [lat, lng] = [LATITUDE, LONGITUDE].map(word => word.test(text));
  return lat === lng ? undefined : lat ? 'lat' : 'lng';
}

/** Which of latitude and longitude a text names first, if it names both. */
export function firstAxisNamed(line: string): Axis | null {
  const text = tidy(line);
  const named: [RegExp, RegExp][] = [
    [LATITUDE, LONGITUDE],
    [/\b[NY]\b/, /\b[EX]\b/],
  ];
  for (const [latitude, longitude] of named) {
    const [lat, lng] = [text.search(latitude), text.search(longitude)];
    if (lat >= 0 && lng >= 0) return lat < lng ? 'lat' : 'lng';
  }
  return null;
}

/**
 * Applies what is written before, between and after two angles. Pillars are
 * also labelled E, N and S, so a lone letter is no hemisphere if it leads, or
 * has a last cell to itself.
 */
function labelled(sizes: number[], gaps: string[]): Angle[] {
  const before = sizes.map((_, at) => LETTER_BEFORE.exec(gaps[at]!)?.[1]);
  const after = sizes.map((_, at) => LETTER_AFTER.exec(gaps[at + 1]!)?.[1]);
  if (!after[0] && /^\s*[,;\t]/.test(gaps[2]!)) after[1] = undefined;
  const letters =
    !after.every(Boolean) && before.every(Boolean) ? before : after;
  return sizes.map((size, at) => {
    const letter = letters[at]?.toUpperCase();
    if (letter) {
      return {
        degrees: 'SW'.includes(letter) ? -Math.abs(size) : size,
        axis: 'NS'.includes(letter) ? 'lat' : 'lng',
      };
    }
    return { degrees: size, axis: axisNamed(gaps[at]!) };
  });
}

/** How many numbers each angle may have, fullest first. */
const SHAPES = [3, 2, 1].flatMap(one =>
  [3, 2, 1].map(two => [one, two] as const)
);
const MAX_LABEL_NUMBERS = 2;

/**
 * Every way of reading a line as two angles, likeliest first. Whole numbers
 * before them are a serial number or a label, and one after is a height.
 */
export function readAngles(line: string): Angle[][] {
  const text = tidy(line);
  const { figures, rest } = figuresOf(text);
  const readings: Angle[][] = [];
  for (const heights of [0, 1]) {
    for (const [first, second] of SHAPES) {
      const end = figures.length - heights;
      const start = end - first - second;
      if (start < 0 || start > MAX_LABEL_NUMBERS) continue;
      const one = figures.slice(start, start + first);
      const two = figures.slice(start + first, end);
      const marked = one[0]!.unit === '°' && two[0]!.unit === '°';
      const bare = [...one, ...two].every(({ whole }) => whole);
      const sizes = [degreesOf(one), degreesOf(two)].filter(
        size => size !== null
      );
      if (
        sizes.length < 2 ||
        figures
          .slice(0, start)
          .some(({ whole, unit }) => !whole || unit === '°') ||
        (first !== second && !marked) ||
        (bare && !marked && first < 3 && /\p{L}{3}/u.test(text)) ||
        (heights &&
          (figures[end]!.before === '.' || (second < 3 && two.at(-1)!.whole)))
      ) {
        continue;
      }
      const gaps = [
        one[0]!.before,
        two[0]!.before,
        figures[end]?.before ?? rest,
      ];
      readings.push(labelled(sizes, gaps));
    }
  }
  return readings;
}

/** Whether a line that could not be read was meant to hold a position. */
export function resemblesPosition(line: string): boolean {
  const text = tidy(line);
  const { figures } = figuresOf(text);
  if (/area|hect|acre|\d ?ha\b|क्षेत्रफल|हेक्टे/i.test(text)) return false;
  return (
    figures.length >= 5 ||
    figures.some(({ whole, unit }) => !whole || unit === '°')
  );
}
