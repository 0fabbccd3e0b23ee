import {
  firstAxisNamed,
  readAngles,
  resemblesPosition,
  type Angle,
  type Axis,
} from './angles';
import { anglesInRow, columnsNamed, type PillarColumns } from './pillarColumns';
import type { LatLng } from './places';

/** A box around India, islands included. */
const INDIA = { south: 6, north: 37.5, west: 68, east: 97.5 };

export const inIndia = ({ lat, lng }: LatLng): boolean =>
  lat >= INDIA.south &&
  lat <= INDIA.north &&
  lng >= INDIA.west &&
  lng <= INDIA.east;

/** India's latitudes and longitudes share no value, so a swap shows. */
export const looksSwapped = ({ lat, lng }: LatLng): boolean =>
  inIndia({ lat: lng, lng: lat });

const isNear = (point: LatLng): boolean =>
  inIndia(point) || looksSwapped(point);

function pair([one, two]: Angle[], first: Axis): LatLng | null {
  if (!one || !two || (one.axis && one.axis === two.axis)) return null;
  const latFirst = one.axis
    ? one.axis === 'lat'
    : two.axis
      ? two.axis === 'lng'
      : first === 'lat';
  const [lat, lng] = latFirst ? [one, two] : [two, one];
  return Math.abs(lat.degrees) <= 90 && Math.abs(lng.degrees) <= 180
    ? { lat: lat.degrees, lng: lng.degrees }
    : null;
}

/** Longer than any row of a table of pillars. */
const MAX_LINE_LENGTH = 300;
const TOTAL_ROW = /^[\s,;"|]*(?:(?:grand )?total\b|कुल\s|योग(?![\p{L}\p{M}]))/iu;
/** What a spreadsheet leaves in a cell that it could not work out, or fit. */
const SHEET_ERROR =
  /#(?:DIV\/0!|N\/A|NAME\?|NU(?:LL|M)!|REF!|VALUE!)|[,;|\t]#{3}/;

function positionIn(line: string, first: Axis): LatLng | null {
  if (line.length > MAX_LINE_LENGTH) return null;
  const points = readAngles(line)
    .map(angles => pair(angles, first))
    .filter(point => point !== null);
  return points.find(isNear) ?? points[0] ?? null;
}

/** By its columns where the header named them, so that no remark confuses it. */
function pillarIn(
  row: string,
  first: Axis,
  columns: PillarColumns | null
): LatLng | null {
  if (!columns) return positionIn(row, first);
  const angles = anglesInRow(row, columns);
  const inColumns = angles ? positionIn(angles, 'lat') : null;
  if (inColumns && isNear(inColumns)) return inColumns;
  // A far point here is a serial number standing in for an empty cell.
  const point = positionIn(row, first);
  return point && isNear(point) ? point : inColumns;
}

/**
 * One typed or pasted position, in decimal degrees or in degrees, minutes and
 * seconds; null if it is not one. Latitude comes first unless letters or
 * labels say otherwise.
 */
export const parsePosition = (typed: string): LatLng | null =>
  positionIn(typed.trim().replace(/[\r\n]+/g, ' '), 'lat');

export type PillarReading =
  /** A ring of pillars for each piece of land. */
  | { rings: LatLng[][] }
  /** The first line, counted from 1, that could not be read. */
  | { badLine: number; text: string };

/**
 * A table of pillars, one to a line. Titles, headers, totals and empty lines
 * are passed over, but never a line that looks like a position: dropping a
 * pillar would silently change the land. Coming back to a ring's first pillar
 * closes it, and what follows is another piece.
 */
export function parsePillars(typed: string): PillarReading {
  const rings: LatLng[][] = [];
  let ring: LatLng[] = [];
  let first: Axis = 'lat';
  let columns: PillarColumns | null = null;
  for (const [index, line] of typed.split(/\r\n?|\n/).entries()) {
    const tooLong = line.length > MAX_LINE_LENGTH;
    const point = tooLong ? null : pillarIn(line, first, columns);
    if (TOTAL_ROW.test(line) && !(point && inIndia(point))) continue;
    const spoilt = SHEET_ERROR.test(line) && !(point && isNear(point));
    if (point && !spoilt) {
      const [start] = ring;
      if (
        ring.length > 2 &&
        start?.lat === point.lat &&
        start.lng === point.lng
      ) {
        rings.push(ring);
        ring = [];
      } else ring.push(point);
    } else if (tooLong || spoilt || resemblesPosition(line)) {
      return { badLine: index + 1, text: line.trim().slice(0, 60) };
    } else {
      const named = firstAxisNamed(line);
      if (named) [first, columns] = [named, columnsNamed(line)];
    }
  }
  return { rings: ring.length ? [...rings, ring] : rings };
}

/** To about 10 cm, in a form that `parsePosition` reads back. */
export const formatPosition = ({ lat, lng }: LatLng): string =>
  `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
