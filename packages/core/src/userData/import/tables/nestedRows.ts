import { insertYear, isDateCell, isPartOfDay, joinDayAndMonth, parseTimeCell } from './dateCells';
import type { TableLayout } from './layouts';
import { isMealLabel, isTotalLabel } from './rowLabels';
import { hasValue, type TableRow } from './rowValues';
import { createSubtotalMarker } from './subtotalRows';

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

/** Joins a date that is spread over day, month and year columns. */
function joinDateParts({ date = '', month, year }: TableRow['cells']): string {
  const text = month && /^\d{1,2}$/.test(date) ? joinDayAndMonth(date, month) : date;
  return (year && insertYear(text, parseInt(year, 10))) || text;
}

/**
 * People write a date or a meal once for all the rows that it covers: in a merged cell, or as a
 * heading on a row of its own.
 */
function createFillDownAppender({ columnIndexes }: TableLayout, rows: TableRow[]): RowAppender {
  const hasDatesAmongNames = columnIndexes.date === columnIndexes.name;
  const hasRowLabels = (columnIndexes.name ?? columnIndexes.meal) !== undefined;
  const current: TableRow['cells'] = {};
  let followsTotal = false;
  let areFoodsDetailed: boolean | undefined;
  const markSubtotal = createSubtotalMarker();
  function enterDate(date: string | undefined): void {
    if (date !== current.date) Object.assign(current, { date, meal: undefined });
  }

  return (row) => {
    const { cells } = row;
    if (!hasValue(cells.date)) delete cells.date;
    if (hasDatesAmongNames) delete cells[isDateCell(cells.date ?? '') ? 'name' : 'date'];
    if ([cells.date, cells.meal, cells.name].some((text) => text && isTotalLabel(text))) {
      if (isDateCell(cells.date ?? '')) enterDate(cells.date);
      rows.push({ ...row, skipReason: 'total' });
      followsTotal = true;
      return;
    }
    // Where each food has its own meal, time or portion, a row without them continues a summary.
    const isDetailed = Boolean(
      cells.date ?? cells.meal ?? cells.time ?? cells.grams ?? cells.amount,
    );
    followsTotal &&= areFoodsDetailed === true && !isDetailed && !isMealLabel(cells.name ?? '');
    if (followsTotal) row.skipReason ??= 'total';
    else if (cells.name && cells.kcal && !cells.date)
      areFoodsDetailed = (areFoodsDetailed ?? true) && isDetailed;
    const continuesDay = isPartOfDay(cells.date ?? '', current.date ?? '');
    if (continuesDay) cells.time ??= parseTimeCell(cells.date ?? '') ?? undefined;
    current.year = cells.year ?? current.year;
    current.month = cells.month ?? current.month;
    if (cells.date && !continuesDay) {
      cells.date = joinDateParts({ ...current, date: cells.date });
      enterDate(cells.date);
    } else if (cells.name ?? cells.meal ?? cells.time) cells.date = current.date ?? cells.date;
    else if (hasRowLabels && current.date) row.skipReason ??= 'total';

    const hasAmounts = [cells.kcal, cells.weight, cells.protein].some(hasValue);
    const isMealHeading = !hasAmounts && isMealLabel(cells.name ?? '');
    if (cells.name && !cells.time) cells.meal ??= current.meal;
    current.meal = isMealHeading ? cells.name : cells.meal;
    const isHeading = isMealHeading || (!hasAmounts && !cells.name && isDateCell(cells.date ?? ''));
    if (isHeading) return;
    markSubtotal(row);
    rows.push(row);
  };
}

/** Returns a function that appends a row to `rows` with the cells that it inherits from above. */
export function createRowAppender(layout: TableLayout, rows: TableRow[]): RowAppender {
  if (layout.isOutline) return createOutlineAppender(layout, rows);
  return layout.source === 'csv'
    ? createFillDownAppender(layout, rows)
    : (row) => void rows.push(row);
}
