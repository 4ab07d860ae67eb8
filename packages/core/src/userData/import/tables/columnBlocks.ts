import { isMealLabel } from './rowLabels';
import type { ColumnIndexes, SampledColumn } from './sampledColumns';

/** The columns of one record in a row that can hold several. */
export interface ColumnBlock {
  columnIndexes: ColumnIndexes;
  /** Set when the header of the energy column names the meal. */
  mealName?: string;
}

/** A sheet can have an energy column for each meal, or several tables side by side. */
export function findColumnBlocks(
  columns: readonly SampledColumn[],
  columnIndexes: ColumnIndexes,
): ColumnBlock[] {
  const { date = 0, kcal = -1 } = columnIndexes;
  if (isMealLabel(columns[kcal]?.label ?? ''))
    return columns
      .filter(({ label, unit }) => isMealLabel(label) && unit === columns[kcal]?.unit)
      .map(({ index, label }) => ({
        columnIndexes: index === kcal ? columnIndexes : { date, kcal: index },
        mealName: label,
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
