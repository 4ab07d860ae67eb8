import { MAIN_NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import { estimateNumber } from './numberCells';
import type { ColumnIndexes, SampledColumn } from './sampledColumns';

/** A sheet rounds what it computes to whole numbers at most. */
const ROUNDING_ERROR = 0.5;
const RELATIVE_ERROR = 0.01;
/** Total rows are no products. */
const MIN_MATCHING_FRACTION = 0.5;

function readNumbers(column: SampledColumn | undefined): number[] {
  return (column?.cells ?? []).map(estimateNumber);
}

function isProduct(values: number[], factors: number[], products: number[]): boolean {
  const matches = values.flatMap((value, index) => {
    const factor = factors[index] ?? NaN;
    const expected = value * factor;
    if (!(expected > 0) || factor === 1) return [];
    const error = Math.abs((products[index] ?? NaN) - expected);
    return error <= ROUNDING_ERROR + RELATIVE_ERROR * expected;
  });
  return matches.filter(Boolean).length >= Math.max(1, MIN_MATCHING_FRACTION * matches.length);
}

/**
 * A sheet may list a nutrient per 100 g or per serving, and again for the amount eaten. Returns
 * the indexes of the latter columns, which it recognizes as the product of the other two.
 */
export function findPortionColumns(
  columns: readonly SampledColumn[],
  indexes: ColumnIndexes,
): ColumnIndexes {
  const factorLists = [indexes.grams, indexes.amount].flatMap((index = -1) => {
    const amounts = readNumbers(columns[index]);
    return [amounts, amounts.map((amount) => amount / 100)];
  });
  const assignedIndexes = Object.values(indexes);
  const portionIndexes: ColumnIndexes = {};
  for (const key of MAIN_NUTRIENT_KEYS) {
    const baseColumn = columns[indexes[key] ?? -1];
    const values = readNumbers(baseColumn);
    const portionColumn = columns.find(
      (column) =>
        !assignedIndexes.includes(column.index) &&
        (column.label === baseColumn?.label || (key === 'kcal' && column.label === '')) &&
        factorLists.some((factors) => isProduct(values, factors, readNumbers(column))),
    );
    if (portionColumn) portionIndexes[key] = portionColumn.index;
  }
  return portionIndexes;
}
