import { canBeginPlate, formOdds, withoutCountryMark } from './grammar';
import { SYMBOLS, type Frame } from './symbols';

/** Each plate that a view may show, with its chance. They sum to under 1. */
export type Chances = Map<string, number>;

/** A plate's symbol, what the recogniser takes it for, and how readily. */
const MISTAKEN_FOR: [string, string, number][] = [
  ['0', 'O', 1],
  ['1', 'I', 1],
  ['0', 'DQ', 0.01],
  ['D', 'O0', 0.01],
  ['Q', 'O0', 0.02],
  ['1', 'LT', 0.01],
  ['T', 'I17', 0.02],
  ['J', 'IU1', 0.1],
  ['2', 'Z', 0.02],
  ['Z', '2', 0.02],
  ['5', 'S', 0.02],
  ['S', '5', 0.02],
  ['8', 'B', 0.02],
  ['B', '8', 0.02],
  ['6', 'G', 0.02],
  ['G', '6', 0.02],
  ['4', 'A', 0.01],
  ['A', '4', 0.01],
  ['7', 'TZ', 0.01],
];
/** That a mark which was read is a bolt or an ornament. */
const STRAY_MARK = 0.003;
/** A plate must fit better than this to be likelier than "no plate at all". */
const NO_PLATE = 0.0003;
const NEGLIGIBLE = 0.0002;
const BEAM_WIDTH = 24;

const LINE_BREAK: Frame = { symbols: [...SYMBOLS].map(() => 0), gap: 1 };

function symbolsOf({ symbols }: Frame): [string, number][] {
  const chances = [...symbols];
  for (const [symbol, seenAs, share] of MISTAKEN_FOR)
    for (const seen of seenAs)
      chances[SYMBOLS.indexOf(symbol)]! +=
        symbols[SYMBOLS.indexOf(seen)]! * share;
  return chances
    .map((chance, index): [string, number] => [SYMBOLS[index]!, chance])
    .filter(([, chance]) => chance > NEGLIGIBLE);
}

/** A text's chance so far, by whether its last symbol has ended. */
interface Path {
  ended: number;
  running: number;
}
type Beam = [string, Path][];

const total = ({ ended, running }: Path): number => ended + running;

function advance(beam: Beam, frame: Frame): Beam {
  const next = new Map<string, Path>();
  const add = (text: string, part: keyof Path, chance: number): void => {
    const path = next.get(text) ?? { ended: 0, running: 0 };
    path[part] += chance;
    next.set(text, path);
  };
  const symbols = symbolsOf(frame);
  for (const [text, path] of beam) {
    add(text, 'ended', total(path) * Math.max(frame.gap, STRAY_MARK));
    for (const [symbol, chance] of symbols) {
      const repeats = text.endsWith(symbol);
      if (repeats) add(text, 'running', path.running * chance);
      if (canBeginPlate(text + symbol))
        add(
          text + symbol,
          'running',
          (repeats ? path.ended : total(path)) * chance
        );
    }
  }
  return [...next]
    .sort(([, a], [, b]) => total(b) - total(a))
    .slice(0, BEAM_WIDTH);
}

/** A CTC beam search over the lines in order, which only spells plates. */
export function decodePlate(lines: Frame[][]): Chances {
  const beam = lines
    .flatMap(frames => [...frames, LINE_BREAK])
    .reduce(advance, [['', { ended: 1, running: 0 }]]);
  const fits: Chances = new Map();
  let sum = NO_PLATE;
  for (const [text, path] of beam) {
    const plate = withoutCountryMark(text);
    const fit = total(path) * formOdds(plate);
    if (fit > 0) fits.set(plate, (fits.get(plate) ?? 0) + fit);
    sum += fit;
  }
  return new Map([...fits].map(([plate, fit]) => [plate, fit / sum]));
}

interface Guess {
  text: string;
  chance: number;
  /** Over the next likeliest plate. A close second marks a doubtful symbol. */
  lead: number;
}

/** The plate with the best mean chance over several views. */
export function consensus(views: Chances[]): Guess {
  const means: Chances = new Map();
  for (const [text, chance] of views.flatMap(view => [...view]))
    means.set(text, (means.get(text) ?? 0) + chance / views.length);
  const [best, second] = [...means].sort(([, a], [, b]) => b - a);
  const [text, chance] = best ?? ['', 0];
  return { text, chance, lead: chance - (second?.[1] ?? 0) };
}
