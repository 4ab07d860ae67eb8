import { GRAMS_PER_OUNCE, KILOGRAMS_PER_POUND } from '../../../food/nutrition/conversions';
import type { LocalDate } from '../../../platform/common/dates';
import type { SkipReason } from '../importTypes';
import { parseDateCell, type DateOrder } from './dateCells';
import { findUnit, type ColumnName, type ColumnUnit } from './headers';
import { parseNumberCell, resolveNumber, type DecimalMark } from './numberCells';
import { isTotalLabel } from './rowLabels';

export const POUNDS_PER_STONE = 14;
const GRAMS_PER_UNIT: Partial<Record<ColumnUnit, number>> = {
  mcg: 1e-6,
  mg: 1e-3,
  g: 1,
  kg: 1000,
  oz: GRAMS_PER_OUNCE,
  lb: KILOGRAMS_PER_POUND * 1000,
  st: POUNDS_PER_STONE * KILOGRAMS_PER_POUND * 1000,
};
const UNKNOWN_VALUE = /^(#?n\/?a|nan|null|none|[-–—?/"〃]+)$/i;
const FALSE_VALUE = /^(0([.,]0+)?(e\+?0+)?|false|falsch|no|ложь|нет)\.?$/i;
const TRUE_VALUE = /^(1([.,]0+)?(e\+?0+)?|true|wahr|yes|истина|да)\.?$/i;

export interface TableRow {
  rowNumber: number;
  /** The trimmed, non-empty cells of the known columns. */
  cells: Partial<Record<ColumnName, string>>;
  /** Set when the shape or position of the row rules it out. */
  skipReason?: SkipReason;
}

export interface CellFormat {
  dateOrder: DateOrder;
  /** Null when the table does not determine it. */
  decimalMark: DecimalMark | null;
}

/** Thrown by a row converter. It is not an Error, because a stack trace per row would be slow. */
export class RowRejection {
  constructor(
    readonly reason: SkipReason,
    /** The cell at fault, if there is one. */
    readonly cellText?: string,
  ) {}
}

export function findGramsPerUnit(unit: string): number | null {
  const knownUnit = findUnit(unit);
  return (knownUnit && GRAMS_PER_UNIT[knownUnit]) ?? null;
}

/** Returns the date of a data row, and rejects every other row. */
export function readRowDate({ cells, skipReason }: TableRow, format: CellFormat): LocalDate {
  const { date: dateText = '', meal = '', name = '', deleted } = cells;
  const date = parseDateCell(dateText, format.dateOrder);
  if ((date ? [meal] : [meal, dateText, name]).some(isTotalLabel)) throw new RowRejection('total');
  if (skipReason) throw new RowRejection(skipReason);
  if (!date) throw new RowRejection('invalidDate', cells.date);
  if (deleted !== undefined && !FALSE_VALUE.test(deleted))
    throw TRUE_VALUE.test(deleted)
      ? new RowRejection('deleted')
      : new RowRejection('malformedRow', deleted);
  return date;
}

export function hasValue(text: string | undefined): text is string {
  return text !== undefined && !UNKNOWN_VALUE.test(text);
}

/** Returns a number and its unit text, or null for an empty or unknown value. */
export function readMeasurement(
  text: string | undefined,
  decimalMark: DecimalMark | null,
): { value: number; unit: string } | null {
  if (!hasValue(text)) return null;
  const cell = parseNumberCell(text);
  if (!cell) throw new RowRejection('invalidNumber', text);
  const value = resolveNumber(cell, decimalMark);
  if (value === null) throw new RowRejection('ambiguousNumber', text);
  return { value, unit: cell.suffix };
}
