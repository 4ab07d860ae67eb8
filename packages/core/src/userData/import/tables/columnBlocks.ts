import { isMealLabel } from './rowLabels';
import type { ColumnIndexes, SampledColumn } from './sampledColumns';

/** The columns of one record in a row that can hold several. */
export interface ColumnBlock {
  columnIndexes: ColumnIndexes;
  /** Set when a header names the meal. */
  mealName?: string;
}

/** Finds headers such as `Lunch kcal`, or else the repetitions of a pair such as `Lunch`, `kcal`. */
function findMealColumns(
  columns: readonly SampledColumn[],
  energyIndex: number,
): { index: number; mealName: string }[] {
  const { label: energyLabel = '', unit: energyUnit } = columns[energyIndex] ?? {};
  const isPaired = !isMealLabel(energyLabel);
  const mealColumns = columns
    .filter(({ label, unit }) => unit === energyUnit && (!isPaired || label === energyLabel))
    .map(({ index }) => ({ index, mealName: columns[index - Number(isPaired)]?.label ?? '' }))
    .filter(({ mealName }) => isMealLabel(mealName));
  return isPaired && mealColumns.length === 1 ? [] : mealColumns;
}

/** A sheet can have an energy column for each meal, or several tables side by side. */
export function findColumnBlocks(
  columns: readonly SampledColumn[],
  columnIndexes: ColumnIndexes,
): ColumnBlock[] {
  const { date = 0, kcal = -1 } = columnIndexes;
  const mealColumns = findMealColumns(columns, kcal);
  if (mealColumns.some(({ index }) => index === kcal))
    return mealColumns.map(({ index, mealName }) => ({
      columnIndexes: index === kcal ? columnIndexes : { date, kcal: index },
      mealName,
    }));
  const { weight = -1, ...foodIndexes } = columnIndexes;
  const [foodDate, weightDate] = [kcal, weight].map(
    (valueIndex) =>
      columns
        .filter(({ index, label }) => index < valueIndex && label && label === columns[date]?.label)
        .at(-1)?.index ?? date,
  );
  if (kcal >= 0 && weight >= 0 && foodDate !== weightDate)
    return [
      { columnIndexes: { ...foodIndexes, date: foodDate } },
      { columnIndexes: { weight, date: weightDate } },
    ];
  const entries = Object.entries(columnIndexes);
  const isCopy = (index: number, offset: number): boolean => {
    const [column, copy] = [columns[index], columns[index + offset]];
    return (
      Boolean(column?.label || column?.unit) &&
      column?.label === copy?.label &&
      column?.unit === copy?.unit
    );
  };
  return [...columns.keys()]
    .filter((offset) => offset === 0 || entries.every(([, index]) => isCopy(index, offset)))
    .map((offset) => ({
      columnIndexes: Object.fromEntries(entries.map(([name, index]) => [name, index + offset])),
    }));
}
