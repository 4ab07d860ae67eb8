import { parseHeader, type ColumnName, type ColumnUnit, type Header } from './headers';
import { estimateNumber } from './numberCells';

export type ColumnIndexes = Partial<Record<ColumnName, number>>;

export interface SampledColumn extends Header {
  index: number;
  /** The cells of the first rows, empty ones included. */
  cells: string[];
}

export function sampleColumns(
  headers: readonly string[],
  rows: readonly (readonly string[])[],
): SampledColumn[] {
  return headers.map((text, index) => ({
    ...parseHeader(text),
    index,
    cells: rows.map((row) => row[index] ?? ''),
  }));
}

/** Prefers a plain header to one with a qualifier or a basis, and then the earlier of `units`. */
export function findColumn(
  columns: readonly SampledColumn[],
  pattern: RegExp,
  units?: readonly (ColumnUnit | null)[],
): number | undefined {
  const getRank = ({ hasQualifier, basis, unit }: Header): number =>
    Number(hasQualifier) +
    Number(basis !== null) +
    (units ? units.indexOf(unit) / units.length : 0);
  return columns
    .filter(
      ({ label, unit }) =>
        (label || unit) && pattern.test(label) && (!units || units.includes(unit)),
    )
    .sort((first, second) => getRank(first) - getRank(second) || first.index - second.index)[0]
    ?.index;
}

export function hasRequiredColumns({ date, weight, kcal }: ColumnIndexes): boolean {
  return date !== undefined && (weight ?? kcal) !== undefined;
}

export function listPositiveNumbers(column: SampledColumn | undefined): number[] {
  return (column?.cells ?? []).map(estimateNumber).filter((value) => value > 0);
}

/** Returns the largest relative difference between consecutive numbers of `column`. */
export function getMaxRelativeChange(column: SampledColumn | undefined): number {
  const values = listPositiveNumbers(column);
  return Math.max(
    0,
    ...values.map((value, index) => Math.abs(value / (values[index - 1] ?? value) - 1)),
  );
}
