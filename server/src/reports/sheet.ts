import type {
  AlertKind,
  Language,
  Mineral,
} from '@mining-permits/contract/enums';
import { ALERT_KIND_NAMES } from '@mining-permits/contract/phrases/alertKinds';
import { MINERAL_NAMES } from '@mining-permits/contract/phrases/minerals';
import { REPORT_COLUMNS } from '@mining-permits/contract/phrases/reports';
import type { CsvRow } from '../http/csv';
import { districtIn } from '../words';

type Column = keyof typeof REPORT_COLUMNS;
type Cells = Partial<Record<Column, CsvRow[number]>>;

function cell(
  column: Column,
  value: CsvRow[number],
  language: Language
): CsvRow[number] {
  if (column === 'district') return districtIn(value as string, language);
  if (column === 'mineral') return MINERAL_NAMES[value as Mineral][language];
  if (column === 'kind') return ALERT_KIND_NAMES[value as AlertKind][language];
  return value;
}

/** A heading and a row for each item, in the reader's language. */
export const sheetOf = (
  { items, year }: { items: Cells[]; year?: number },
  columns: readonly Column[],
  language: Language
): CsvRow[] => [
  columns.map(column => REPORT_COLUMNS[column][language]),
  ...items.map(item => {
    const cells = { year, ...item };
    return columns.map(column => cell(column, cells[column] ?? null, language));
  }),
];
