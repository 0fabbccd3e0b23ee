import { describe, expect, test } from 'vitest';
import {
  formatPosition,
  parsePillars,
  parsePosition,
} from '../src/coordinates';

const BANDA = '25.470000, 80.330000';

describe('one position', () => {
  test.each([
    '25.47, 80.33',
    '25.47,80.33',
    '(25.47 80.33)',
    '25,4700 80,3300',
    '25,47;80,33',
    '२५.४७, ८०.३३',
    '25.47° N, 80.33° E',
    '80.33E 25.47N',
    'N 25.47 E 80.33',
    'E80.33 N25.47',
    'Long: 80.33 Lat: 25.47',
    'अक्षांश 25.47\nदेशांतर 80.33',
    `25°28'12"N 80°19'48"E`,
    `25º 28’ 12.0” N\t80º 19’ 48.0” E`,
    `25⁰28′12″ 80⁰19′48″`,
    `25o28'12'' North, 80o19'48'' East`,
    `25°28.2' 80°19'48"`,
    '25 28 12 80 19 48',
    '25-28-12 N, 80-19-48 E',
    '25:28:12, 80:19:48',
    '25d28m12s 80d19m48s',
    '25 deg 28 min 12 sec N 80 deg 19 min 48 sec E',
    '25 28.2 80 19.8',
    `"25°28'12""N","80°19'48""E"`,
    'BP-12\t25.47\t80.33\t118.5',
    `3. P3 25°28'12" 80°19'48"`,
    'E 25.47 80.33',
    '25.47,80.33,S',
    '2.5470E+01,80.33',
    'S 25.47 N 80.33 E',
    '1-25.47-80.33',
    'https://maps.example/?q=25.47,80.33',
  ])('reads %j', typed => {
    expect(formatPosition(parsePosition(typed))).toBe(BANDA);
  });

  test.each([
    '',
    'Banda',
    '25.47',
    '25.47N 80.33N',
    `25°28'72"N 80°19'48"E`,
    '25.28.12 80.19.48',
    '2817345.2 432187.9',
    '25.47 80.33 25.48 80.34',
    'Gata 12, plot 80',
  ])('does not guess at %j', typed => {
    expect(parsePosition(typed)).toBeNull();
  });

  test('keeps an unlabelled order and a sign, for the caller to judge', () => {
    expect(parsePosition('80.33, 25.47')).toEqual({ lat: 80.33, lng: 25.47 });
    expect(parsePosition('-25.47, -80.33')).toEqual({
      lat: -25.47,
      lng: -80.33,
    });
  });
});

describe('a table of pillars', () => {
  const triangle = [
    { lat: 25.47, lng: 80.33 },
    { lat: 25.48, lng: 80.33 },
    { lat: 25.48, lng: 80.34 },
  ];

  test('follows its header, and passes over titles and totals', () => {
    const table = [
      'Khand 2, Gata 45, dated 12.03.2024',
      'Pillar\tLongitude\tLatitude',
      '11\t80.33\t25.47',
      '',
      '12\t80.33\t25.48',
      '13\t80.34\t25.48',
      'Total area 55.62 ha',
    ];
    expect(parsePillars(table.join('\r\n'))).toEqual({ rings: [triangle] });
  });

  test.each([
    ['Longitude,Latitude,Pillar', '80.33,25.47,E'],
    ['No,Lat,Long,Remarks', '1.0,25.47,80.33,"Gata 45/2, 12.5 m from road"'],
    ['Height,Lat,Gata,Long', '118.5,25.47,45,80.33'],
    ['बिंदु;अक्षांश;देशांतर;टिप्पणी', '1;25,47;80,33;गाटा 45/2'],
    ['No,Latitude,Longitude,Note', `1,25°28'12"N,80°19'48"E,Gata 45/2`],
    ['No,Latitude,Longitude,Note', `1,"25°28'12""N","80°19'48""E",Gata 45/2`],
    ['No,,,Latitude,,,Longitude', '1,25,28,12.0,80,19,48.0'],
    ['No,Latitude,,,Longitude,,', '1,25,28,12,80,19,48'],
  ])('finds the angles under %j in %j', (header, row) => {
    const { rings } = parsePillars(`${header}\n${row}\nTotal,76.43,241.0`);
    expect(rings.flat().map(formatPosition)).toEqual([BANDA]);
  });

  test('names a row with an empty cell', () => {
    expect(parsePillars('No,Lat,Long\n1,,80.33')).toMatchObject({ badLine: 2 });
  });

  test.each([
    'B,#DIV/0!,80.33',
    'B,#REF!,#REF!',
    '2,#N/A,80.33',
    '2\t#####\t#####',
  ])(
    "names a spreadsheet's error in %j, unless it is beside the point",
    row => {
      const above = 'A,25.47,80.33,#N/A\nTotal,#VALUE!,#VALUE!';
      expect(parsePillars(`${above}\n${row}`)).toEqual({
        badLine: 3,
        text: row,
      });
    }
  );

  test('starts another piece after coming back to the first pillar', () => {
    const ring = [...triangle, triangle[0]].map(formatPosition).join('\n');
    expect(parsePillars(`${ring}\n${ring}`)).toEqual({
      rings: [triangle, triangle],
    });
  });

  test('names a broken line rather than dropping its pillar', () => {
    expect(parsePillars('A 25.47 80.33\nB 25.48\nC 25.48 80.34')).toEqual({
      badLine: 2,
      text: 'B 25.48',
    });
  });
});
