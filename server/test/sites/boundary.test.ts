import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { pointInside } from '../../src/sites/boundary/geometry';
import { readBoundary } from '../../src/sites/boundary/read';

// At 25.5° N, 0.01° is 1107.8 m of latitude and 1005.4 m of longitude.
const SQUARE_HA = 111.38;
const [A, B, C, D] = [
  [80.33, 25.495],
  [80.34, 25.495],
  [80.34, 25.505],
  [80.33, 25.505],
];

const coordinates = points =>
  `<coordinates>${points.map(point => `${point},0`).join('\n')}</coordinates>`;
const line = (...points) => `<LineString>${coordinates(points)}</LineString>`;
const polygon = (...points) =>
  `<Polygon><outerBoundaryIs><LinearRing>${coordinates([...points, points[0]])}</LinearRing></outerBoundaryIs></Polygon>`;
const pillars = [A, B, C, D].map(
  point => `<Point>${coordinates([point])}</Point>`
);
const kml = (...shapes) =>
  `\ufeff<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${shapes.map(shape => `<Placemark>${shape}</Placemark>`).join('')}</Document></kml>`;
const kmz = text => zipSync({ 'doc.kml': strToU8(text) });
const read = file => readBoundary(Buffer.from(file));

it.each([
  ['a polygon with pillars', kml(...pillars, polygon(A, B, C, D))],
  [
    'a closed line, pillars and a stray line',
    kml(line(A, [80.2, 25.4], [80.1, 25.45]), line(A, B, C, D, A), ...pillars),
  ],
  ['an open line', kml(line(A, B, C, D))],
  ['a line for each side', kml(line(A, B), line(D, C), line(B, C), line(D, A))],
  ['overlapping pieces', kml(polygon(A, B, C, D), polygon(A, B, C))],
  [
    'KML saved as Unicode text',
    Buffer.from(kml(polygon(A, B, C, D)), 'utf16le'),
  ],
  [
    'pillars saved as Unicode text',
    Buffer.from(
      `\ufeff${[A, B, C, D].map(([lng, lat]) => `${lat}\t${lng}`).join('\r\n')}`,
      'utf16le'
    ),
  ],
  ['a KMZ', kmz(kml(polygon(D, C, B, A)))],
  [
    'GeoJSON',
    JSON.stringify({
      type: 'Feature',
      geometry: { type: 'Polygon', coordinates: [[A, B, C, D, A]] },
    }),
  ],
  [
    'decimal pillars',
    'Lease 12\r\nPillar;Latitude;Longitude\r\nA;25.495;80.33\r\nB;25.495;80.34\r\nC;25.505;80.34\r\nD;25.505;80.33\r\n;;\r\n',
  ],
  [
    'degrees, minutes and seconds',
    `A 25°29'42"N 80°19'48"E\nB 25°29'42"N 80°20'24"E\nC 25°30'18"N 80°20'24"E\nD 25°30'18"N 80°19'48"E`,
  ],
])('reads %s', (_, file) => {
  expect(read(file).areaHa).toBeCloseTo(SQUARE_HA, 1);
});

const circle = count =>
  Array.from({ length: count }, (_, n) => [
    80 + Math.cos((2 * Math.PI * n) / count) / 50,
    25 + Math.sin((2 * Math.PI * n) / count) / 50,
  ]);

it.each([
  ['boundary_crosses_itself', kml(polygon(A, C, B, D))],
  [
    'coordinates_swapped',
    kml(polygon(...[A, B, C, D].map(point => point.toReversed()))),
  ],
  ['outside_india', kml(polygon([0, 51], [0.1, 51], [0, 51.1]))],
  [
    'boundary_too_small',
    kml(polygon(A, [80.33005, 25.495], [80.33, 25.49505])),
  ],
  ['boundary_missing', kml(line(A, B))],
  ['boundary_many_points', kml(polygon(...circle(10_001)))],
  ['boundary_file_large', kmz(' '.repeat(50_000_000))],
  ['boundary_unreadable', kmz(kml(polygon(A, B, C))).subarray(0, 60)],
  ['boundary_unreadable', Buffer.alloc(64)],
  ['boundary_syntax', '<kml><Document>'],
  ['boundary_syntax', `Lease 12\n${kml(polygon(A, B, C))}`],
  [
    'boundary_syntax',
    `// Lease 12\n${JSON.stringify({ type: 'Polygon', coordinates: [[A, B, C, A]] }, null, 2)}`,
  ],
  ['pillar_unreadable', '25.495 80.33\n25.495\n25.505 80.34\n25.505 80.33'],
])('refuses with %s', (code, file) => {
  expect(() => read(file)).toThrow(code);
});

it("takes 10,000 points, and loads inside a lease that follows a river's bend", () => {
  expect(read(kml(polygon(...circle(10_000)))).areaHa).toBeGreaterThan(1000);
  const bend = [A, B, [80.34, 25.496], [80.331, 25.496], [80.331, 25.505], D];
  expect(pointInside(read(kml(polygon(...bend))).boundary)).toEqual({
    lat: expect.closeTo(25.5, 4),
    lng: 80.3305,
  });
});
