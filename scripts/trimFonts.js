import { readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const LATIN_FONT = /(Inter|JetBrainsMono)_[^/\\]*\.ttf$/;

const range = (first, last) =>
  String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, at) => first + at)
  );
const KEPT = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}–—‘’“”•…′″₹←→−≈≤≥`;

/**
 * Cuts the web app's Latin fonts down to what it prints, in place. Whole, they
 * are half of a first visit's download. A browser finds any other character in
 * a font of its own.
 */
export async function trimFonts(files) {
  for (const file of files.filter(name => LATIN_FONT.test(name))) {
    const options = { targetFormat: 'sfnt', noLayoutClosure: true };
    await writeFile(
      file,
      await subsetFont(await readFile(file), KEPT, options)
    );
  }
}
