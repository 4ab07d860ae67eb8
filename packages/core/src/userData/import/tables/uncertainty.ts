import type { ColumnBlock } from './columnBlocks';
import { BODY_WEIGHT, EATEN_ENERGY, MAX_STEADY_CHANGE } from './detectColumns';
import {
  getMaxRelativeChange,
  listPositiveNumbers,
  type ColumnIndexes,
  type SampledColumn,
} from './sampledColumns';
import { BODY_HEADER, CONTEXT_HEADER } from './tableSubject';

/** A larger step between rows suggests lifted weights, several people or mixed units. */
const MAX_BODY_WEIGHT_CHANGE = 0.1;
/** Day totals that are mostly below this suggest burned energy. */
const MIN_DAY_KCAL = 900;
/** Values above this suggest kilojoules or weekly totals. */
const MAX_DAY_KCAL = 6000;

/** Lifted weights are multiples of this, in kilograms and in pounds. */
const MIN_PLATE_STEP = 0.25;

export type GuessedColumn = 'weight' | 'kcal';

export interface ColumnUncertainty {
  /** The columns that could equally hold lifted weights or burned energy. */
  guessedColumns: GuessedColumn[];
  /** The preview asks the user to check the columns. */
  isUncertain: boolean;
  /**
   * The columns with data that are not read, apart from notes and body composition. Any of them
   * may hold the actual date or value, or change the meaning of a column that is read.
   */
  unexplainedIndexes: number[];
}

export const NO_UNCERTAINTY: ColumnUncertainty = {
  guessedColumns: [],
  isUncertain: false,
  unexplainedIndexes: [],
};

function isContextColumn({ label, cells }: SampledColumn): boolean {
  const hasValues = cells.some((cell) => /^\d.{2}/.test(cell));
  return BODY_HEADER.test(label) || (CONTEXT_HEADER.test(label) && !hasValues);
}

function hasImplausibleValues(
  columns: readonly SampledColumn[],
  { columnIndexes: { weight = -1, kcal = -1, metric, name, meal }, mealName }: ColumnBlock,
): boolean {
  const energies = columns[kcal]?.unit === 'kj' ? [] : listPositiveNumbers(columns[kcal]);
  const isDayTotal = (name ?? meal ?? mealName) === undefined;
  return (
    (metric === undefined && getMaxRelativeChange(columns[weight]) > MAX_BODY_WEIGHT_CHANGE) ||
    energies.some((energy) => energy > MAX_DAY_KCAL) ||
    (isDayTotal && 2 * energies.filter((energy) => energy < MIN_DAY_KCAL).length > energies.length)
  );
}

function hasScaleReadings(column: SampledColumn): boolean {
  const values = listPositiveNumbers(column);
  const maxChange = getMaxRelativeChange(column);
  return (
    (maxChange > 0 || values.length === 1) &&
    maxChange < MAX_STEADY_CHANGE &&
    values.some((value) => value % MIN_PLATE_STEP !== 0)
  );
}

/** Indirect evidence, such as a meal's name or steady values, counts only in a certain table. */
function listGuessedColumns(
  columns: readonly SampledColumn[],
  { weight = -1, kcal = -1, metric, name }: ColumnIndexes,
  isFood: boolean,
  isUncertain: boolean,
): GuessedColumn[] {
  const [weightColumn, energyColumn] = [columns[weight], columns[kcal]].map((column) =>
    column?.cells.some(Boolean) ? column : undefined,
  );
  const isFoodDiary = isFood && (name !== undefined || !isUncertain);
  const isBodyWeight = (column: SampledColumn): boolean =>
    BODY_WEIGHT.test(column.label) ||
    column.unit === 'st' ||
    metric !== undefined ||
    columns.some((other) => BODY_HEADER.test(other.label) && listPositiveNumbers(other).length) ||
    (!isUncertain && hasScaleReadings(column));
  const guessedColumns: GuessedColumn[] = [];
  if (weightColumn && !isBodyWeight(weightColumn)) guessedColumns.push('weight');
  if (energyColumn && !EATEN_ENERGY.test(energyColumn.label)) guessedColumns.push('kcal');
  return isFoodDiary ? [] : guessedColumns;
}

/** A detected layout is certain only if it explains every column and its values are plausible. */
export function assessColumns(
  columns: readonly SampledColumn[],
  indexes: ColumnIndexes,
  blocks: readonly ColumnBlock[],
  isFood: boolean,
): ColumnUncertainty {
  const readIndexes = new Set(blocks.flatMap(({ columnIndexes }) => Object.values(columnIndexes)));
  const unexplainedIndexes = columns
    .filter(({ index, cells }) => !readIndexes.has(index) && cells.some(Boolean))
    .filter((column) => !isContextColumn(column))
    .map(({ index }) => index);
  // `Name` or `Description` can list activities as well as foods.
  const hasUnknownItems =
    !isFood &&
    blocks.some(({ columnIndexes: { name, kcal } }) => name !== undefined && kcal !== undefined);
  const isUncertain =
    unexplainedIndexes.length > 0 ||
    hasUnknownItems ||
    blocks.some((block) => hasImplausibleValues(columns, block));
  const guessedColumns = listGuessedColumns(columns, indexes, isFood, isUncertain);
  return { guessedColumns, isUncertain, unexplainedIndexes };
}
