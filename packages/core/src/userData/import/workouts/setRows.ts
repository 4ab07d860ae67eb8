import { METERS_PER_UNIT } from '../../../health/workouts/endurance';
import type { SetType } from '../../../health/workouts/loggedExercise';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../platform/common/clock';
import type { LocalDate } from '../../../platform/common/dates';
import { parseDateCell, parseTimeCell } from '../tables/dateCells';
import {
  findGramsPerUnit,
  readMeasurement,
  readRowDate,
  RowRejection,
  type CellFormat,
  type TableRow,
} from '../tables/rowValues';

const SET_TYPE_PATTERNS: readonly [RegExp, SetType][] = [
  [/^(\d|normal$|$)/, 'normal'],
  [/^w(arm.?up)?$/, 'warmup'],
  [/^d(rop.?set)?$/, 'drop'],
  [/^f(ailure)?$/, 'failure'],
];
const DISTANCE_UNIT_PATTERNS: readonly [RegExp, number][] = [
  [/^(km|км)\.?$/i, METERS_PER_UNIT.km],
  [/^mi(les?)?\.?$/i, METERS_PER_UNIT.mi],
  [/^(m|meters?|м)\.?$/i, METERS_PER_UNIT.m],
];
const UNIT_DURATION =
  /^(?:(\d+)\s?[hч]\.?\s*)?(?:(\d+)\s?(?:min|m|мин|м)\.?\s*)?(?:(\d+)\s?[sс])?$/i;
const CLOCK_DURATION = /^(\d+):(\d\d):(\d\d)$/;
const SERIAL_FRACTION = /^\d{5}[.,](\d+)$/;

interface SourceQuantity {
  value: number;
  /** Kilograms or meters per unit; null when the file does not name the unit. */
  unitFactor: number | null;
}

/** One row of a Strong or Hevy file. */
export interface SourceSet {
  rowNumber: number;
  date: LocalDate;
  /** Null when the file has no time of day. */
  startMs: number | null;
  workoutName: string;
  workoutMinutes: number | null;
  exerciseName: string;
  type: SetType;
  weight: SourceQuantity | null;
  distance: SourceQuantity | null;
  reps: number | null;
  seconds: number | null;
}

/** Both apps write 0 for a value that a set does not have. */
function readCount(text: string | undefined, { decimalMark }: CellFormat): number | null {
  const measurement = readMeasurement(text, decimalMark);
  if (measurement?.unit && !/^(s|sec|reps?)$/.test(measurement.unit))
    throw new RowRejection('invalidNumber', text);
  return measurement?.value || null;
}

/** Reads the first cell of `candidates` that has text. A unit inside the cell overrides its column's. */
function readQuantity(
  candidates: readonly [text: string | undefined, unit: string | undefined][],
  findUnitFactor: (unit: string) => number | null,
  { decimalMark }: CellFormat,
): SourceQuantity | null {
  const [text, columnUnit] = candidates.find(([candidate]) => candidate !== undefined) ?? [];
  const measurement = readMeasurement(text, decimalMark);
  if (!measurement?.value) return null;
  const unit = measurement.unit || columnUnit;
  const unitFactor = unit ? findUnitFactor(unit) : null;
  if (unit && !unitFactor) throw new RowRejection('unknownUnit', unit);
  return { value: measurement.value, unitFactor };
}

function findKilogramsPerUnit(unit: string): number | null {
  const grams = findGramsPerUnit(unit);
  return grams && grams / 1000;
}

function findMetersPerUnit(unit: string): number | null {
  return DISTANCE_UNIT_PATTERNS.find(([pattern]) => pattern.test(unit))?.[1] ?? null;
}

/** NaN without a date or a time of day. */
function parseInstantMs(text = '', { dateOrder }: CellFormat): number {
  const date = parseDateCell(text, dateOrder);
  const dayFraction = SERIAL_FRACTION.exec(text)?.[1];
  if (dayFraction) {
    const seconds = Math.round((Number(`0.${dayFraction}`) * DAY_MS) / SECOND_MS);
    return new Date(`${date}T12:00:00`).setHours(0, Math.floor(seconds / 60));
  }
  return new Date(`${date}T${parseTimeCell(text)}:00`).getTime();
}

function readWorkoutMinutes({ cells }: TableRow, format: CellFormat): number | null {
  if (cells.endTime)
    return (
      (parseInstantMs(cells.endTime, format) - parseInstantMs(cells.date, format)) / MINUTE_MS ||
      null
    );
  const text = cells.duration?.normalize('NFKC') ?? '';
  const [, hours = 0, minutes = 0, seconds = readCount(cells.durationSeconds, format)] =
    UNIT_DURATION.exec(text) ?? CLOCK_DURATION.exec(text) ?? [];
  return Number(hours) * 60 + Number(minutes) + Number(seconds) / 60 || null;
}

/** Returns no set for a row that holds a note or a rest timer. */
export function convertSetRow(row: TableRow, format: CellFormat): SourceSet[] {
  const { cells, rowNumber } = row;
  const label = (cells.setOrder ?? cells.setType ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.$/, '');
  const type = SET_TYPE_PATTERNS.find(([pattern]) => pattern.test(label))?.[1];
  // Strong marks a set type with one letter, and any other row with a translated word.
  if (!type && label.length > 1 && !readCount(cells.reps, format)) return [];
  const date = readRowDate(row, format);
  if (!type) throw new RowRejection('malformedRow', label);
  if (!cells.exerciseName) throw new RowRejection('missingValue');
  return [
    {
      rowNumber,
      date,
      type,
      startMs: parseInstantMs(cells.date, format) || null,
      workoutName: cells.workoutName ?? '',
      workoutMinutes: readWorkoutMinutes(row, format),
      exerciseName: cells.exerciseName,
      weight: readQuantity(
        [
          [cells.setWeightKg, 'kg'],
          [cells.setWeightLb, 'lb'],
          [cells.setWeight, cells.setWeightUnit],
        ],
        findKilogramsPerUnit,
        format,
      ),
      distance: readQuantity(
        [
          [cells.distanceMeters, 'm'],
          [cells.distanceKm, 'km'],
          [cells.distanceMiles, 'mi'],
          [cells.distance, cells.distanceUnit],
        ],
        findMetersPerUnit,
        format,
      ),
      reps: readCount(cells.reps, format),
      seconds: readCount(cells.setSeconds, format),
    },
  ];
}
