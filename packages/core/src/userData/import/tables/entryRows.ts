import { KILOJOULES_PER_KCAL } from '../../../food/nutrition/conversions';
import {
  DETAIL_NUTRIENT_KEYS,
  NUTRIENT_KEYS,
  NUTRIENTS,
  type NutrientKey,
} from '../../../food/nutrition/nutrientRegistry';
import {
  buildMainNutrients,
  convertGramsToNutrientUnit,
  nutrientsSchema,
  type Nutrients,
} from '../../../food/nutrition/nutrients';
import type { LocalDate } from '../../../platform/common/dates';
import { roundTo } from '../../../platform/common/numbers';
import { unescapeCsvText } from '../../export/spreadsheetCsv';
import type { SourceApp } from '../importTypes';
import { parseTimeCell } from './dateCells';
import { findUnit } from './headers';
import type { TableLayout } from './layouts';
import { parseNumberCell, resolveNumber, type DecimalMark } from './numberCells';
import { isExerciseLabel } from './rowLabels';
import {
  findGramsPerUnit,
  readMeasurement,
  readRowDate,
  RowRejection,
  type CellFormat,
  type TableRow,
} from './rowValues';

const TYPICAL_TOTAL_KCAL = 1000;
const VITAMIN_D_IU_PER_MICROGRAM = 40;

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

/** Converts the cell from its own unit, or else the header's, to the unit of nutrient `key`. */
function readMass(
  table: TableLayout,
  { cells }: TableRow,
  key: NutrientKey,
  decimalMark: DecimalMark | null,
): number | null {
  const measurement = readMeasurement(cells[key], decimalMark);
  if (!measurement) return null;
  const { value } = measurement;
  const unit = measurement.unit || table.units[key];
  if (!unit || unit === NUTRIENTS[key].unit) return value;
  if (key === 'vitaminD' && findUnit(unit) === 'iu') return value / VITAMIN_D_IU_PER_MICROGRAM;
  const gramsPerUnit = findGramsPerUnit(unit);
  if (gramsPerUnit === null) throw new RowRejection('unknownUnit', cells[key]);
  return roundTo(convertGramsToNutrientUnit(key, value * gramsPerUnit), 6);
}

function readEnergy(
  table: TableLayout,
  { cells }: TableRow,
  decimalMark: DecimalMark | null,
): number | null {
  const measurement = readMeasurement(cells.kcal, decimalMark);
  if (!measurement) return null;
  const unit = measurement.unit ? findUnit(measurement.unit) : (table.units.kcal ?? 'kcal');
  if ((unit !== 'kcal' && unit !== 'kj') || unit !== (table.units.kcal ?? unit))
    throw new RowRejection('unknownUnit', cells.kcal);
  return unit === 'kj' ? roundTo(measurement.value / KILOJOULES_PER_KCAL, 1) : measurement.value;
}

/**
 * Lose It! writes 1120 kcal as the text `1,120`, which a spreadsheet with a decimal comma saves
 * unchanged. The energy of the macronutrients, or of a typical total, tells the two readings apart.
 */
function readKcal(
  table: TableLayout,
  row: TableRow,
  macroKcal: number,
  decimalMark: DecimalMark | null,
): number | null {
  const expectedKcal = macroKcal || (row.cells.name === undefined ? TYPICAL_TOTAL_KCAL : 0);
  if (expectedKcal === 0) return readEnergy(table, row, decimalMark);
  const [pointValue, commaValue] = [readEnergy(table, row, '.'), readEnergy(table, row, ',')];
  if (pointValue === null || commaValue === null) return null;
  const getDistance = (value: number): number => Math.abs(Math.log(value / expectedKcal));
  return getDistance(commaValue) < getDistance(pointValue) ? commaValue : pointValue;
}

/** The mass is optional, so a portion that is not a plain mass gives null. */
function readGrams(
  { units }: TableLayout,
  { cells }: TableRow,
  decimalMark: DecimalMark | null,
): number | null {
  const parseFactor = (text: string | undefined, defaultUnit: string): number => {
    const cell = parseNumberCell(text ?? '');
    if (!cell) return 0;
    return (
      (resolveNumber(cell, decimalMark) ?? 0) * (findGramsPerUnit(cell.suffix || defaultUnit) ?? 0)
    );
  };
  // Cronometer writes a multiple of a portion as "2.00 x 30.0 g".
  const multiple = cells.amount?.includes(' x ') ? cells.amount.split(' x ') : null;
  const [count, portion] = multiple ?? [cells.servingCount, cells.servingGrams];
  const amountGrams = count
    ? parseFactor(count, 'g') * parseFactor(portion, multiple ? '' : 'g')
    : parseFactor(cells.amount, cells.unit ?? units.amount ?? '');
  const grams = parseFactor(cells.grams, units.grams ?? 'g') || amountGrams;
  return grams > 0 && Number.isFinite(grams) ? roundTo(grams, 2) : null;
}

/** Converts the nutrients whose header says "per 100 g" or "per serving" to the amount eaten. */
function scaleToPortion(
  table: TableLayout,
  row: TableRow,
  nutrients: Nutrients,
  decimalMark: DecimalMark | null,
): void {
  for (const key of NUTRIENT_KEYS) {
    const [basis, value] = [table.bases[key], nutrients[key]];
    if (!basis || typeof value !== 'number') continue;
    const grams = readGrams(table, row, decimalMark);
    const amount = basis === 'perServing' ? readMeasurement(row.cells.amount, decimalMark) : null;
    const isMass = findGramsPerUnit(amount?.unit || (row.cells.unit ?? table.units.amount ?? ''));
    const servingCount = amount && !isMass ? amount.value : 1;
    const factor = basis === 'per100Grams' ? grams && grams / 100 : servingCount;
    if (factor === null) throw new RowRejection('missingValue');
    nutrients[key] = roundTo(value * factor, 6);
  }
}

function readNutrients(
  table: TableLayout,
  row: TableRow,
  decimalMark: DecimalMark | null,
): Nutrients {
  const nutrients = buildMainNutrients((key) =>
    key === 'kcal' ? 0 : readMass(table, row, key, decimalMark),
  );
  for (const key of DETAIL_NUTRIENT_KEYS) {
    try {
      const value = readMass(table, row, key, decimalMark);
      if (value !== null && value >= 0) nutrients[key] = value;
    } catch (error) {
      // A cell such as "trace" leaves the nutrient unknown and keeps the food.
      if (!(error instanceof RowRejection)) throw error;
    }
  }
  const macroKcal =
    4 * ((nutrients.protein ?? 0) + (nutrients.carbs ?? 0)) + 9 * (nutrients.fat ?? 0);
  const kcal = readKcal(table, row, macroKcal, decimalMark);
  // Cronometer leaves the energy of supplements empty.
  const isSupplement =
    table.source === 'cronometer' && row.cells.name !== undefined && macroKcal === 0;
  if (kcal === null && !isSupplement) throw new RowRejection('missingValue');
  nutrients.kcal = kcal ?? 0;
  scaleToPortion(table, row, nutrients, decimalMark);
  if (!nutrientsSchema.safeParse(nutrients).success) throw new RowRejection('outOfRange');
  return nutrients;
}

export function convertEntryRow(
  table: TableLayout,
  row: TableRow,
  format: CellFormat,
): SourceEntry {
  const { cells, rowNumber } = row;
  const date = readRowDate(row, format);
  // MyFitnessPal's users name their own meals, and it exports exercise separately.
  if (table.source !== 'myfitnesspal' && isExerciseLabel(cells.meal ?? ''))
    throw new RowRejection('exercise');
  if (table.source === 'csv' && isExerciseLabel(cells.name ?? ''))
    throw new RowRejection('exercise');
  if (table.columnIndexes.name !== undefined && cells.name === undefined)
    throw new RowRejection('missingValue');
  const nutrients = readNutrients(table, row, format.decimalMark);
  // A sheet's formula gives 0 for a day that was not filled in.
  if (table.source === 'csv' && cells.name === undefined && nutrients.kcal === 0)
    throw new RowRejection('missingValue');
  return {
    source: table.source,
    rowNumber,
    date,
    time: parseTimeCell(cells.time ?? cells.date ?? ''),
    mealName: cells.meal ?? null,
    foodName:
      cells.name && table.source === 'tarelka' ? unescapeCsvText(cells.name) : (cells.name ?? null),
    grams: cells.name === undefined ? null : readGrams(table, row, format.decimalMark),
    nutrients,
  };
}
