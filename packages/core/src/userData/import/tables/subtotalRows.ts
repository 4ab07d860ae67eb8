import { estimateNumber } from './numberCells';
import { isMealLabel } from './rowLabels';
import type { TableRow } from './rowValues';

const POSSIBLE_TOTAL =
  /total|\b(sum|all|overall|day)\b|eaten|intake|consumed|итог|всего|общ|день|сутки|съедено|^[σ∑=]/i;
/** A sheet rounds each row that it sums. */
const KCAL_ERROR_PER_ROW = 0.5;

interface RunningSum {
  rows: TableRow[];
  kcal: number;
}

function createSum(): RunningSum {
  return { rows: [], kcal: 0 };
}

function equalsSum({ cells }: TableRow, { rows, kcal }: RunningSum): boolean {
  const error = Math.abs(estimateNumber(cells.kcal ?? '') - kcal);
  return kcal > 0 && error <= KCAL_ERROR_PER_ROW * rows.length;
}

/**
 * Returns a function that visits rows in order and marks the totals that their name alone does not
 * prove: the sum of the day's or the meal's foods above, or a meal's name with the sum of those below.
 */
export function createSubtotalMarker(): (row: TableRow) => void {
  let daySum = createSum();
  let mealSum = createSum();
  let mealRow: TableRow | undefined;
  return (row) => {
    const { date, meal, name = '', kcal: kcalText = '' } = row.cells;
    if (!name || row.skipReason) return;
    const previousCells = (mealSum.rows.at(-1) ?? mealRow ?? daySum.rows.at(-1))?.cells;
    if (date !== previousCells?.date) daySum = createSum();
    const isPossibleTotal = daySum.rows.length > 1 && POSSIBLE_TOTAL.test(name);
    if (isPossibleTotal && (equalsSum(row, daySum) || equalsSum(row, mealSum))) {
      row.skipReason = 'total';
      return;
    }
    if (isMealLabel(name) || date !== previousCells?.date || meal !== previousCells?.meal) {
      mealSum = createSum();
      mealRow = isMealLabel(name) ? row : undefined;
    }
    if (row === mealRow) return;
    const kcal = estimateNumber(kcalText) || 0;
    for (const sum of [daySum, mealSum]) {
      sum.rows.push(row);
      sum.kcal += kcal;
    }
    if (!mealRow || !equalsSum(mealRow, mealSum)) return;
    mealRow.skipReason = 'total';
    for (const { cells } of mealSum.rows) cells.meal ??= mealRow.cells.name;
    mealRow = undefined;
  };
}
