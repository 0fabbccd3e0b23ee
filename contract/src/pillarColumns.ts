import { axisNamed } from './angles';

/** Where a table's header puts the two angles. */
export interface PillarColumns {
  separator: string;
  lat: number;
  lng: number;
}

const SEPARATORS = ['\t', ';', '|', ','];

/** A quote that does not open its cell is a sign of seconds. */
const cellsOf = (line: string, separator: string): string[] =>
  [
    ...`${line}${separator}`.matchAll(
      new RegExp(`( *"(?:[^"]|"")*" *|[^${separator}]*)[${separator}]`, 'g')
    ),
  ].map(([, cell]) => cell!);

/** Null unless the line has exactly one cell for each angle. */
export function columnsNamed(header: string): PillarColumns | null {
  for (const separator of SEPARATORS) {
    const axes = cellsOf(header, separator).map(axisNamed);
    const [lat, lng] = [axes.indexOf('lat'), axes.indexOf('lng')];
    if (lat >= 0 && lng >= 0 && axes.filter(Boolean).length === 2)
      return { separator, lat, lng };
  }
  return null;
}

/** A whole number alone may be degrees whose minutes have their own column. */
const WHOLE_ANGLE = /\p{Nd}\P{Nd}+\p{Nd}/u;

/** A row's latitude and longitude without its other cells, if it has both. */
export function anglesInRow(
  row: string,
  { separator, lat, lng }: PillarColumns
): string | null {
  const cells = cellsOf(row, separator);
  const angles = [cells[lat] ?? '', cells[lng] ?? ''];
  return angles.every(cell => WHOLE_ANGLE.test(cell))
    ? angles.join('\t')
    : null;
}
