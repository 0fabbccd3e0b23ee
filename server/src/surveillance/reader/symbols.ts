export const SYMBOLS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** One slice of a line of text, as probabilities. */
export interface Frame {
  /** Of each of `SYMBOLS`. */
  symbols: number[];
  /** Of nothing, a space or punctuation. What remains is another script. */
  gap: number;
}

/** Folds the recogniser's 6,625 classes into the few that a plate can hold. */
export function frameReader(
  dictionary: string
): (output: Float32Array) => Frame[] {
  // The network puts its blank before the dictionary, and a space after it.
  const classes = ['', ...dictionary.trimEnd().split('\n'), ' '].map(text =>
    text
      .normalize('NFKD')
      .replace(/[^\p{L}\p{N}]/gu, '')
      .toUpperCase()
  );
  const places = classes.map(text => [...SYMBOLS].indexOf(text));
  return output =>
    Array.from({ length: output.length / classes.length }, (_, slice) => {
      const frame = { symbols: Array<number>(SYMBOLS.length).fill(0), gap: 0 };
      places.forEach((place, index) => {
        const chance = output[slice * classes.length + index]!;
        if (place >= 0) frame.symbols[place]! += chance;
        else if (classes[index] === '') frame.gap += chance;
      });
      return frame;
    });
}

/** The likeliest symbol of each slice, with repeats and gaps dropped. */
export function plainReading(frames: Frame[]): string {
  return frames
    .map(({ symbols, gap }) => {
      const best = Math.max(...symbols);
      return best > Math.max(gap, 0.2) ? SYMBOLS[symbols.indexOf(best)] : '';
    })
    .filter((symbol, index, all) => symbol !== all[index - 1])
    .join('');
}
