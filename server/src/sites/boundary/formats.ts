import type { Position } from '@mining-permits/contract/boundary';
import { parsePillars } from '@mining-permits/contract/coordinates';
import { toPosition } from '@mining-permits/contract/places';
import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';
import { Refusal } from '../../refusal';
import { checkPointCount, listOf, positionOf } from './check';
import type { Drawing } from './drawing';

/** Parsing takes time and memory by the element, whatever each holds. */
const MAX_KML_TAGS = 50_000;

function parsed<Result>(format: string, parse: () => Result): Result {
  try {
    return parse();
  } catch {
    throw new Refusal('boundary_syntax', { format, field: 'boundary' });
  }
}

/** People leave spaces around the commas, which KML forbids and viewers allow. */
const kmlPositions = (element: Element): Position[] =>
  ((element.textContent ?? '').match(/[^\s,]+|,/g) ?? [])
    .join(' ')
    .replace(/ ?, ?/g, ',')
    .split(' ')
    .filter(Boolean)
    .map(tuple => positionOf(tuple.split(',').map(Number)));

export function kmlDrawing(text: string): Drawing {
  if (text.split('<', MAX_KML_TAGS + 1).length > MAX_KML_TAGS) {
    throw new Refusal('boundary_file_large', { field: 'boundary' });
  }
  const kml = parsed('KML', () =>
    new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      text,
      'text/xml'
    )
  );
  const drawing: Drawing = { polygons: [], lines: [], points: [] };
  const polygons = new Map<unknown, Position[][]>();
  for (const element of kml.getElementsByTagNameNS('*', 'coordinates')) {
    const positions = kmlPositions(element);
    const shape = element.parentNode;
    const side = shape?.parentNode;
    if (!positions.length) continue;
    if (shape?.localName === 'Point') drawing.points.push(positions[0]!);
    else if (side?.localName?.endsWith('BoundaryIs')) {
      const rings = polygons.get(side.parentNode) ?? [];
      rings[side.localName === 'outerBoundaryIs' ? 'unshift' : 'push'](
        positions
      );
      polygons.set(side.parentNode, rings);
    } else if (shape?.localName?.startsWith('Line'))
      drawing.lines.push(positions);
  }
  return { ...drawing, polygons: [...polygons.values()] };
}

export function geoJsonDrawing(text: string): Drawing {
  const drawing: Drawing = { polygons: [], lines: [], points: [] };
  const line = (value: unknown): Position[] => listOf(value).map(positionOf);
  const queue: unknown[] = [parsed('GeoJSON', () => JSON.parse(text))];
  for (const node of queue) {
    const { type, coordinates, features, geometry, geometries } = Object(
      node
    ) as Record<string, unknown>;
    if (typeof type !== 'string') continue;
    for (const child of listOf(features ?? geometries ?? [geometry]))
      queue.push(child);
    for (const part of type.startsWith('Multi')
      ? listOf(coordinates)
      : [coordinates]) {
      if (type.endsWith('Polygon'))
        drawing.polygons.push(listOf(part).map(line));
      if (type.endsWith('LineString')) drawing.lines.push(line(part));
      if (type.endsWith('Point')) drawing.points.push(positionOf(part));
    }
  }
  return drawing;
}

export function pillarDrawing(text: string): Drawing {
  // Half, to leave room for headers and empty rows; the exact count follows.
  checkPointCount(text.split(/[\r\n]+/).length / 2);
  const reading = parsePillars(text);
  if ('badLine' in reading) {
    throw new Refusal('pillar_unreadable', {
      line: reading.badLine,
      text: reading.text,
      field: 'boundary',
    });
  }
  return {
    polygons: reading.rings.map(ring => [ring.map(toPosition)]),
    lines: [],
    points: [],
  };
}
