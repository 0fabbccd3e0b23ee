import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create } from 'fontkit';

type Doc = PDFKit.PDFDocument;

const open = (weight: string): unknown =>
  create(
    readFileSync(
      createRequire(import.meta.url).resolve(
        `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`
      )
    )
  );

/**
 * One family draws both Latin and Devanagari. It is parsed once, since reading
 * its shaping tables takes several times as long as drawing a page.
 */
const FONTS = { regular: open('400Regular'), bold: open('700Bold') };
const LEADING = 1.4;
const SHRINK = 0.92;

export function registerFonts(doc: Doc): void {
  for (const [name, font] of Object.entries(FONTS)) {
    // pdfkit takes a parsed font, though its published types do not say so.
    doc.registerFont(name, font as Buffer);
  }
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Style {
  size: number;
  font?: keyof typeof FONTS;
  color?: string;
  centred?: boolean;
}

/** pdfkit shapes a word by one script's rules, so each run is drawn alone. */
const runsOf = (text: string): string[] =>
  text.match(/[\u0900-\u097f\u200c\u200d]+|[^\u0900-\u097f\u200c\u200d]+/g) ??
  [];

const widthOf = (doc: Doc, text: string): number =>
  runsOf(text).reduce((sum, run) => sum + doc.widthOfString(run), 0);

const letters = new Intl.Segmenter('hi');

function wrap(doc: Doc, text: string, width: number): string[] {
  const pieces = text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .split(/(?<= )/)
    .flatMap(word =>
      widthOf(doc, word) > width
        ? [...letters.segment(word)].map(({ segment }) => segment)
        : word
    );
  const lines: string[] = [];
  let room = -1;
  for (const piece of pieces) {
    const needed = widthOf(doc, piece);
    if (needed > room) {
      lines.push('');
      room = width;
    }
    lines[lines.length - 1] += piece;
    room -= needed;
  }
  return lines;
}

/** Shrinks until it fits the box, so nothing is cut off or starts a page. */
export function write(doc: Doc, text: string, box: Box, style: Style): void {
  const { size, font = 'regular', color = 'black', centred } = style;
  const lines = wrap(doc.font(font, size).fillColor(color), text, box.width);
  const spare = box.height - lines.length * size * LEADING;
  if (spare < 0)
    return write(doc, text, box, { ...style, size: size * SHRINK });
  lines.forEach((line, index) => {
    const y = box.y + spare / 2 + index * size * LEADING;
    let x = box.x + (centred ? (box.width - widthOf(doc, line)) / 2 : 0);
    for (const run of runsOf(line)) {
      doc.text(run, x, y, { lineBreak: false });
      x += doc.widthOfString(run);
    }
  });
}
