import { DAY_MS } from '../../../platform/common/clock';
import { sumBy } from '../../../platform/common/numbers';
import { visitInBatches, type ProgressReporter } from '../progress';
import {
  DateOrderDetector,
  insertYear,
  LEAP_YEAR,
  parseDateCell,
  type DateOrder,
} from './dateCells';
import type { TableRow } from './rowValues';

/** A smaller step against the order of the rows is a late entry, not a new year. */
const MIN_YEAR_CHANGE_DAYS = 90;
const HALF_YEAR_DAYS = 183;

/** Each is called only when the file does not answer it. */
export interface DateQuestions {
  askDateOrder(example: string): Promise<DateOrder>;
  /** `example` is the first date that lacks a year. */
  askYear(example: string): Promise<number>;
}

/** Counts years from `firstYear`, forward or backward as the rows are sorted. */
function insertYears(rows: readonly TableRow[], firstYear: number, order: DateOrder): void {
  const days = rows.map(({ cells }) => {
    const date = parseDateCell(insertYear(cells.date ?? '', LEAP_YEAR) ?? '', order);
    return Date.parse(date ?? '') / DAY_MS;
  });
  const steps = days.map((day, index) => day - (days[index - 1] ?? day));
  const trend = sumBy(steps, (step) => (Math.abs(step) < HALF_YEAR_DAYS ? Math.sign(step) : 0));
  const direction = trend < 0 ? -1 : 1;
  let year = firstYear;
  for (const [index, { cells }] of rows.entries()) {
    if ((steps[index] ?? 0) * direction < -MIN_YEAR_CHANGE_DAYS) year += direction;
    cells.date = insertYear(cells.date ?? '', year) ?? cells.date;
  }
}

/** Adds the year to each date cell of `rows` that lacks one, and returns the order of day and month. */
export async function resolveDates(
  rows: readonly TableRow[],
  questions: DateQuestions,
  reportProgress: ProgressReporter,
): Promise<DateOrder> {
  const detector = new DateOrderDetector();
  const yearlessRows: TableRow[] = [];
  await visitInBatches(rows, reportProgress, (row) => {
    const { date } = row.cells;
    if (!date || row.skipReason) return;
    if (insertYear(date, LEAP_YEAR)) yearlessRows.push(row);
    else detector.addCell(date);
  });
  const example = yearlessRows[0]?.cells.date;
  const firstYear = example ? await questions.askYear(example) : LEAP_YEAR;
  for (const { cells } of yearlessRows)
    detector.addCell(insertYear(cells.date ?? '', firstYear) ?? '');
  const detection = detector.getResult();
  const order =
    'order' in detection ? detection.order : await questions.askDateOrder(detection.ambiguousText);
  insertYears(yearlessRows, firstYear, order);
  return order;
}
