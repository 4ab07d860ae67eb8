import { KILOJOULES_PER_KCAL } from '../../../food/nutrition/conversions';
import {
  buildMainNutrients,
  nutrientsSchema,
  type Nutrients,
} from '../../../food/nutrition/nutrients';
import type { LocalDate } from '../../../platform/common/dates';
import { roundTo } from '../../../platform/common/numbers';
import type { SourceApp } from '../importTypes';
import { parseTimeCell } from './dateCells';
import { parseNumberCell, resolveNumber, type DecimalMark } from './numberCells';
import type { Table, TableRow } from './readTable';
import {
  findGramsPerUnit,
  readMeasurement,
  readRowDate,
  RowRejection,
  type CellFormat,
} from './rowValues';

const UNIT_PATTERNS = {
  grams: /^(g|г)?$/,
  kcal: /^(k?cal|calories|ккал)?$/,
  kilojoules: /^(kj|кдж)?$/,
};

export interface SourceEntry {
  source: SourceApp;
  rowNumber: number;
  date: LocalDate;
  /** `hh:mm` */
  time: string | null;
  /** The source's own name of the meal. */
  mealName: string | null;
  /** Null for the total of a meal or of a day. */
  foodName: string | null;
  grams: number | null;
  nutrients: Nutrients;
}

function readNumber(
  text: string | undefined,
  unit: keyof typeof UNIT_PATTERNS,
  decimalMark: DecimalMark | null,
): number | null {
  const measurement = readMeasurement(text, decimalMark);
  if (measurement && !UNIT_PATTERNS[unit].test(measurement.unit))
    throw new RowRejection('unknownUnit', text);
  return measurement?.value ?? null;
}

/**
 * Lose It! writes 1120 kcal as the text `1,120`, which a spreadsheet with a decimal comma saves
 * unchanged. The energy of the macronutrients tells the two readings apart.
 */
function readKcal(
  { cells }: TableRow,
  macroKcal: number,
  decimalMark: DecimalMark | null,
): number | null {
  if (cells.kcal === undefined) {
    const kilojoules = readNumber(cells.kilojoules, 'kilojoules', decimalMark);
    return kilojoules === null ? null : roundTo(kilojoules / KILOJOULES_PER_KCAL, 1);
  }
  if (macroKcal === 0) return readNumber(cells.kcal, 'kcal', decimalMark);
  const [pointValue, commaValue] = [
    readNumber(cells.kcal, 'kcal', '.'),
    readNumber(cells.kcal, 'kcal', ','),
  ];
  if (pointValue === null || commaValue === null) return null;
  const getDistance = (value: number): number => Math.abs(Math.log(value / macroKcal));
  return getDistance(commaValue) < getDistance(pointValue) ? commaValue : pointValue;
}

function readNutrients(table: Table, row: TableRow, decimalMark: DecimalMark | null): Nutrients {
  const nutrients = buildMainNutrients((key) =>
    key === 'kcal' ? 0 : readNumber(row.cells[key], 'grams', decimalMark),
  );
  const macroKcal =
    4 * ((nutrients.protein ?? 0) + (nutrients.carbs ?? 0)) + 9 * (nutrients.fat ?? 0);
  const kcal = readKcal(row, macroKcal, decimalMark);
  // Cronometer leaves the energy of supplements empty.
  const isSupplement = table.source === 'cronometer' && table.kind === 'foods' && macroKcal === 0;
  if (kcal === null && !isSupplement) throw new RowRejection('missingValue');
  nutrients.kcal = kcal ?? 0;
  if (!nutrientsSchema.safeParse(nutrients).success) throw new RowRejection('outOfRange');
  return nutrients;
}

/** The mass is optional, so a portion that is not a plain mass gives null. */
function readGrams({ cells }: TableRow, decimalMark: DecimalMark | null): number | null {
  const parseFactor = (text: string | undefined, defaultUnit: string): number => {
    const cell = parseNumberCell(text ?? '');
    if (!cell) return 0;
    return (
      (resolveNumber(cell, decimalMark) ?? 0) * (findGramsPerUnit(cell.suffix || defaultUnit) ?? 0)
    );
  };
  // Cronometer writes a multiple of a portion as "2.00 x 30.0 g".
  const [count, portion] = cells.amount?.includes(' x ')
    ? cells.amount.split(' x ')
    : [cells.servingCount, cells.servingGrams];
  const grams = count
    ? parseFactor(count, 'g') * parseFactor(portion, cells.amount ? '' : 'g')
    : parseFactor(cells.amount ?? cells.quantity, cells.unit ?? '');
  return grams > 0 && Number.isFinite(grams) ? roundTo(grams, 2) : null;
}

export function convertEntryRow(table: Table, row: TableRow, format: CellFormat): SourceEntry {
  const { cells, rowNumber } = row;
  const date = readRowDate(row, format);
  if (table.source === 'loseit' && /^exercises?\.?$/i.test(cells.meal ?? ''))
    throw new RowRejection('exercise');
  if (table.kind === 'foods' && cells.name === undefined) throw new RowRejection('missingValue');
  return {
    source: table.source,
    rowNumber,
    date,
    time: parseTimeCell(cells.time ?? cells.date ?? ''),
    mealName: cells.meal ?? null,
    foodName: cells.name ?? null,
    grams: readGrams(row, format.decimalMark),
    nutrients: readNutrients(table, row, format.decimalMark),
  };
}
