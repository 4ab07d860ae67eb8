import type { LocalDate } from '../../../platform/common/dates';
import type { TableLayout } from './layouts';
import { isWeightMetric } from './rowLabels';
import {
  findGramsPerUnit,
  POUNDS_PER_STONE,
  readMeasurement,
  readRowDate,
  RowRejection,
  type CellFormat,
  type TableRow,
} from './rowValues';

/** "12 st 4 lb", or "12:4" in a column of stones. */
const STONES_AND_POUNDS =
  /^(\d{1,2})(?:\s?(st|stones?)\.?,?\s?|[\s:-])(\d{1,2}(?:[.,]\d{1,2})?)\s?(?:lbs?|pounds?)?\.?$/i;

export interface SourceWeight {
  rowNumber: number;
  date: LocalDate;
  value: number;
  /** Null when the file does not name the unit of `value`. */
  kilogramsPerUnit: number | null;
}

function readWeight(
  { units, headers, columnIndexes }: TableLayout,
  { cells }: TableRow,
  format: CellFormat,
): { value: number; unit: string | undefined } {
  const columnUnit = units.weight ?? cells.unit;
  // Under a header such as "st.lb", the digits after the point are pounds.
  const hasCompoundHeader =
    columnUnit === 'st' && /lb|pound/i.test(headers[columnIndexes.weight ?? -1] ?? '');
  const cellText = hasCompoundHeader ? cells.weight?.replace(/^(\d+)\./, '$1:') : cells.weight;
  const text = cellText?.replace(/ ?½/, '.5');
  // A body weight has no thousands, unless it is in grams.
  const ownMark = text?.includes(',') ? ',' : '.';
  const decimalMark = columnUnit === 'g' ? format.decimalMark : ownMark;
  const [, stones, stoneUnit, pounds] = STONES_AND_POUNDS.exec(text ?? '') ?? [];
  const isCompound = stones !== undefined && /^st/i.test(stoneUnit ?? columnUnit ?? '');
  const measurement = readMeasurement(isCompound ? `${stones} st` : text, decimalMark);
  // Scales write 0 for a missing reading.
  if (!measurement?.value) throw new RowRejection('missingValue');
  const { value, unit } = measurement;
  const poundCount = readMeasurement(isCompound ? pounds : cells.pounds, decimalMark)?.value ?? 0;
  if (isCompound && poundCount >= POUNDS_PER_STONE)
    throw new RowRejection('outOfRange', cells.weight);
  // A column of pounds beside the stones can also repeat the whole weight.
  const isRemainder = poundCount < POUNDS_PER_STONE && Number.isInteger(value);
  return {
    value: value + (isRemainder ? poundCount / POUNDS_PER_STONE : 0),
    unit: unit || columnUnit,
  };
}

export function convertWeightRow(
  table: TableLayout,
  row: TableRow,
  format: CellFormat,
): SourceWeight {
  const { cells, rowNumber } = row;
  const date = readRowDate(row, format);
  if (table.columnIndexes.metric !== undefined && !isWeightMetric(cells.metric ?? ''))
    throw new RowRejection('otherMetric', cells.metric);
  const { value, unit } = readWeight(table, row, format);
  const gramsPerUnit = unit ? findGramsPerUnit(unit) : null;
  if (unit && gramsPerUnit === null) throw new RowRejection('unknownUnit', unit);
  return { rowNumber, date, value, kilogramsPerUnit: gramsPerUnit && gramsPerUnit / 1000 };
}
