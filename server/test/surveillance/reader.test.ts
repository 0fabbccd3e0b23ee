import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { consensus, decodePlate } from '../../src/surveillance/reader/decode';
import { isConfident, NO_READING } from '../../src/surveillance/reader/reading';
import { SYMBOLS } from '../../src/surveillance/reader/symbols';
import { readPhoto } from '../../src/surveillance/reader/thread';
import { board, photoOf } from './drawnPlates';

const read = async (...boards) => readPhoto(await photoOf(...boards));

function expectSure(reading, plate) {
  expect(reading.plate).toBe(plate);
  expect(isConfident(reading)).toBe(true);
}

describe('reading a photo', () => {
  test.each([
    ['one line', 'UP32AB1234', ['UP32 AB 1234'], {}],
    ['two lines', 'UP90AT5678', ['UP 90', 'AT 5678'], {}],
    ['a series split over lines', 'MP19HA2046', ['MP19H', 'A2046'], {}],
    [
      'a sideways view',
      'UP78BT4590',
      ['UP78', 'BT4590'],
      { turn: 20, lean: 20 },
    ],
    ['a white plate', 'DL01LAB2345', ['DL1LAB2345'], { colour: '#eee' }],
    ['a Bharat plate', '22BH4567AB', ['22 BH 4567 AB'], { colour: '#eee' }],
    ['a country mark', 'UP32KN7315', ['IND UP32KN7315'], {}],
    ['a close-up', 'HR55K3927', ['HR55', 'K3927'], { size: 11, y: 190 }],
  ])('reads %s', async (_, plate, lines, view) => {
    expectSure(await read(board(lines, view)), plate);
  });

  test('passes over a time stamp and a slogan', async () => {
    const reading = await read(
      board(['06 01 2027 10 45'], { x: 180, y: 30, colour: '#eee' }),
      board(['MAA TARA 786'], { y: 130 }),
      board(['UP32 AB 1234'])
    );
    expectSure(reading, 'UP32AB1234');
  });

  test('follows the turn that the camera recorded', async () => {
    const photo = await sharp(await photoOf(board(['UP32 AB 1234'])))
      .rotate(-90)
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expectSure(await readPhoto(photo), 'UP32AB1234');
  });

  test.each([
    ['grey', photo => photo.toColourspace('b-w').jpeg()],
    [
      '16-bit, with alpha',
      photo => photo.ensureAlpha().toColourspace('rgb16').png(),
    ],
  ])('reads a picture that is %s', async (_, convert) => {
    const photo = convert(sharp(await photoOf(board(['UP32 AB 1234']))));
    expectSure(await readPhoto(await photo.toBuffer()), 'UP32AB1234');
  });

  test.each([
    ['a digit may be hidden', [board(['UP32 AB 123'])]],
    ['the series may be hidden', [board(['UP32', '1234'])]],
    ['the state does not exist', [board(['NN32 AB 1234'])]],
    [
      'two trucks show',
      [board(['UP32 AB 1234'], { y: 80 }), board(['MP19 HA 2046'], { y: 300 })],
    ],
  ])('is unsure when %s', async (_, boards) => {
    expect(isConfident(await read(...boards))).toBe(false);
  });

  test('finds nothing in a slogan, a dot or a file that is no picture', async () => {
    const dot = await sharp(await photoOf())
      .resize(1, 1)
      .toBuffer();
    expect(await read(board(['MAA TARA']))).toEqual(NO_READING);
    expect(await readPhoto(dot)).toEqual(NO_READING);
    expect(await readPhoto(Buffer.from('no picture'))).toEqual(NO_READING);
  });
});

describe('decoding', () => {
  /** Each slice is a symbol, or several that are equally likely. */
  const slices = (...seen) =>
    seen.flatMap(options => [
      {
        symbols: [...SYMBOLS].map(symbol =>
          options.includes(symbol) ? 1 / options.length : 0
        ),
        gap: 0,
      },
      { symbols: [...SYMBOLS].map(() => 0), gap: 1 },
    ]);
  const decode = (...seen) => decodePlate([slices(...seen)]);

  test('takes a look-alike for what its place allows', () => {
    expect(consensus([decode(...'UP3OA81I22')]).text).toBe('UP30AB1122');
  });

  test('splits the chance between symbols that both fit', () => {
    const chances = decode(...'UP32A', 'KX', ...'1234');
    expect(chances.get('UP32AK1234')).toBeCloseTo(0.5, 1);
    expect(chances.get('UP32AX1234')).toBeCloseTo(0.5, 1);
  });

  test('lets one dissenting view lower the chance', () => {
    const views = ['UP32AK1234', 'UP32AK1234', 'UP32AX1234'];
    const guess = consensus(views.map(text => decode(...text)));
    expect(guess.text).toBe('UP32AK1234');
    expect(guess.chance).toBeCloseTo(2 / 3, 1);
    expect(guess.lead).toBeCloseTo(1 / 3, 1);
  });
});
