import type { LocalDate } from '../../../platform/common/dates';
import type { TableRow } from './readTable';
import {
  findGramsPerUnit,
  readMeasurement,
  readRowDate,
  RowRejection,
  type CellFormat,
} from './rowValues';

/** Cronometer appends the device, as in "Weight (Withings)". */
const WEIGHT_METRIC = /^weight(\s?\(.*\)|\.)?$/i;

export interface SourceWeight {
  rowNumber: number;
  date: LocalDate;
  value: number;
  /** Null when the file does not name the unit of `value`. */
  kilogramsPerUnit: number | null;
}

export function convertWeightRow(row: TableRow, format: CellFormat): SourceWeight {
  const { cells, rowNumber } = row;
  const date = readRowDate(row, format);
  if ((cells.metric ?? cells.amount) !== undefined && !WEIGHT_METRIC.test(cells.metric ?? ''))
    throw new RowRejection('otherMetric', cells.metric);
  const measurement = readMeasurement(
    cells.weightKg ?? cells.weightLb ?? cells.weight ?? cells.amount,
    format.decimalMark,
  );
  if (!measurement) throw new RowRejection('missingValue');
  const unit =
    measurement.unit || (cells.weightKg && 'kg') || (cells.weightLb && 'lb') || cells.unit;
  const gramsPerUnit = unit ? findGramsPerUnit(unit) : null;
  if (unit && gramsPerUnit === null) throw new RowRejection('unknownUnit', unit);
  return {
    rowNumber,
    date,
    value: measurement.value,
    kilogramsPerUnit: gramsPerUnit && gramsPerUnit / 1000,
  };
}
