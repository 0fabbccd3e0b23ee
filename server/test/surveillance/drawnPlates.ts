import sharp from 'sharp';

/** Strokes in a box 6 wide and 10 high, so that no font need be installed. */
const STROKES = {
  0: 'M0 3Q0 0 3 0T6 3V7Q6 10 3 10T0 7Z',
  1: 'M1 2L4 0V10',
  2: 'M0 2Q1 0 3 0Q7 0 5.5 4L0 10H6',
  3: 'M0 1C7 -2 7 5 2.5 4.7C8 5 7 12 0 9',
  4: 'M4.5 10V0L0 7H6',
  5: 'M5.5 0H1L0.5 4.5C8 2 8 12 0 9.3',
  6: 'M5 0Q0 0 0 7Q0 10 3 10T6 7T3 4T0 7',
  7: 'M0 0H6L2 10',
  8: 'M3 4.6C-1 4.6 -0.5 0 3 0S7 4.6 3 4.6S-1.5 10 3 10S7 4.6 3 4.6',
  9: 'M1 10Q6 10 6 3Q6 0 3 0T0 3T3 6T6 3',
  A: 'M0 10L3 0L6 10M1 7H5',
  B: 'M0 0V10H3C7 10 7 4.7 3 4.7H0H3C6.5 4.7 6.5 0 3 0Z',
  D: 'M0 0V10H2Q6 10 6 5T2 0Z',
  H: 'M0 0V10M6 0V10M0 5H6',
  I: 'M3 0V10',
  K: 'M0 0V10M6 0L0 6M2 4L6 10',
  L: 'M0 0V10H6',
  M: 'M0 10V0L3 7L6 0V10',
  N: 'M0 10V0L6 10V0',
  P: 'M0 10V0H3C7 0 7 5.5 3 5.5H0',
  R: 'M0 10V0H3C7 0 7 5.5 3 5.5H0M3 5.5L6 10',
  T: 'M0 0H6M3 0V10',
  U: 'M0 0V7Q0 10 3 10T6 7V0',
  ' ': '',
};
const ADVANCE = 8.5;
const LINE_PITCH = 15;

/** Lines of text on a board, centred at x, y. `size` is pixels a stroke unit. */
export function board(
  lines,
  { x = 320, y = 240, size = 2.4, turn = 0, lean = 0, colour = '#f2c511' } = {}
) {
  const width = Math.max(...lines.map(line => line.length)) * ADVANCE + 8;
  const height = lines.length * LINE_PITCH + 4;
  const glyphs = lines.flatMap((line, row) =>
    [...line].map((symbol, column) => {
      const left = (column - line.length / 2) * ADVANCE + 1;
      const top = (row - lines.length / 2) * LINE_PITCH + 2.5;
      return `<path transform="translate(${left} ${top})" d="${STROKES[symbol]}"/>`;
    })
  );
  return `<g transform="translate(${x} ${y}) rotate(${turn}) skewX(${lean}) scale(${size})">
    <rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" fill="${colour}"/>
    <g fill="none" stroke="#111" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round">${glyphs.join('')}</g>
  </g>`;
}

/** A JPEG of boards on a dark ground. */
export const photoOf = (...boards) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="384">
        <rect width="640" height="384" fill="#3d4450"/>${boards.join('')}
      </svg>`
    )
  )
    .jpeg()
    .toBuffer();
