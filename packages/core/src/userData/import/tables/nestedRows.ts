import type { TableLayout } from './layouts';
import { isTotalLabel, type TableRow } from './rowValues';

/** `values` are all cells of the row, untrimmed. */
type RowAppender = (row: TableRow, values: readonly string[]) => void;

const OUTLINE_DEPTHS = { meal: 1, food: 2 };

/** A day or a meal stays as a total only when no row with energy is nested in it. */
function createOutlineAppender(
  { columnIndexes, delimiter }: TableLayout,
  rows: TableRow[],
): RowAppender {
  let parents: TableRow[] = [];
  return (row, values) => {
    const depth = Math.max(0, values[columnIndexes.date ?? 0]?.search(/\S/) ?? 0);
    const { cells } = row;
    const lastRow = rows.at(-1);
    if (depth > OUTLINE_DEPTHS.food) {
      // The mass ends the serving, as in "1 cup, 234 g", which spans two cells if it is unquoted.
      const serving = [cells.date, values[columnIndexes.kcal ?? -1]]
        .filter(Boolean)
        .join(delimiter);
      if (lastRow?.cells.name) lastRow.cells.amount ??= serving.trim().split(/,\s+/).at(-1);
      return;
    }
    const parent = parents.slice(0, depth).at(-1);
    if (parent) {
      if (depth === OUTLINE_DEPTHS.meal) cells.meal = cells.date;
      else Object.assign(cells, { name: cells.date, meal: parent.cells.meal });
      cells.date = parent.cells.date;
    }
    parents = parents.slice(0, depth);
    const hasEnergy = depth === OUTLINE_DEPTHS.food || /[1-9]/.test(cells.kcal ?? '');
    if (hasEnergy && lastRow && parents.includes(lastRow)) rows.pop();
    if (hasEnergy) rows.push(row);
    if (depth < OUTLINE_DEPTHS.food) parents.push(row);
  };
}

/** People write a date or a meal once, in a merged cell, for all the rows that it covers. */
function createFillDownAppender(rows: TableRow[]): RowAppender {
  return (row) => {
    const { cells } = row;
    const { date, meal } = rows.at(-1)?.cells ?? {};
    if (date && !isTotalLabel(date) && (cells.name ?? cells.meal)) cells.date ??= date;
    if (meal && !isTotalLabel(meal) && cells.name && !cells.time && cells.date === date)
      cells.meal ??= meal;
    rows.push(row);
  };
}

/** Returns a function that appends a row to `rows` with the cells that it inherits from above. */
export function createRowAppender(layout: TableLayout, rows: TableRow[]): RowAppender {
  if (layout.isOutline) return createOutlineAppender(layout, rows);
  return layout.source === 'csv' ? createFillDownAppender(rows) : (row) => void rows.push(row);
}
