import { DETAIL_NUTRIENT_KEYS, NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import { isDateCell, isDateText } from './dateCells';
import { COLUMN_PATTERNS, type ColumnUnit } from './headers';
import { findPortionColumns } from './portionColumns';
import { isExerciseLabel, isIntakeLabel, isMealLabel, isWeightMetric } from './rowLabels';
import {
  findColumn,
  getMaxRelativeChange,
  type ColumnIndexes,
  type SampledColumn,
} from './sampledColumns';
import { detectTableSubject, followsUnknownLabel, type TableSubject } from './tableSubject';

export const BODY_WEIGHT =
  /^((weight & |what is )?(body|scale|morning|am|my|your|current) ?(weight|mass)( today)?|weight (morning|am|today)|weigh( in)?|bw|(вес|масса) (тела|утро|утром|с утра|натощак|сегодня)|(мой|ваш|утренний|текущий) вес|взвешивание)$/;
const ANY_WEIGHT = /^(weight|wt|mass|вес|масса|)$/;
const PORTION_WEIGHT = /^((portion|food) (weight|mass)|(вес|масса) (порции|продукта|блюда))$/;
export const EATEN_ENERGY =
  /^((calories?|caloric|k?cals?|energy) (in|eaten|consumed|intake)|(food|dietary)( energy| calories)?|eaten|consumed|intake|((ккал|калори[ий]) )?(съедено|съел[аи]?|потреблено|потребление|приход)( калорий)?)$/;
const ANY_ENERGY =
  /^(calories?|(no|number) of|cals|energy|к|кал|((кол во|количество) )?калори[ий]|калорийность( порции)?|энергия|энерг(етическая)? ценность|)$/;
const SECONDARY_DATE = /birth|dob|creat|updat|modif|edit|sync|export|\bend\b|рожден|создан|изменен/;
const BODY_WEIGHT_UNITS = ['kg', 'st', 'lb', null] as const;
/** No portion weighs this many kilograms or pounds. */
const MIN_BODY_WEIGHT = 20;
/** Only a body weight always changes by less than this fraction from one row to the next. */
export const MAX_STEADY_CHANGE = 0.03;

/** Apps give these as a percentage of the daily value when the header names no unit. */
const UNIT_REQUIRED_KEYS = DETAIL_NUTRIENT_KEYS.filter((key) =>
  /^(vitamin|calcium|iron)/.test(key),
);

type Columns = readonly SampledColumn[];

function findLabeledColumns(columns: Columns): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  for (const [name, patterns] of COLUMN_PATTERNS) {
    const units: (ColumnUnit | null)[] = ['g', 'mg', 'mcg'];
    if (name === 'vitaminD') units.push('iu');
    if (!UNIT_REQUIRED_KEYS.some((key) => key === name)) units.push(null);
    if (!NUTRIENT_KEYS.some((key) => key === name)) units.push('oz');
    for (const pattern of patterns) indexes[name] ??= findColumn(columns, pattern, units);
  }
  const isNumeric = (index = -1): boolean =>
    /^[\d,. ]+$/.test(columns[index]?.cells.join('') ?? '');
  // A `Food` column of numbers is the energy eaten, and a `Units` column of numbers the amount.
  if (columns[indexes.name ?? -1]?.label === 'food' && isNumeric(indexes.name)) delete indexes.name;
  if (isNumeric(indexes.unit)) indexes.amount ??= indexes.unit;
  return { ...indexes, date: findDateColumn(columns, indexes) };
}

/** A `Day` column can hold weekdays or a counter, with the dates under another header. */
function findDateColumn(columns: Columns, { date, time }: ColumnIndexes): number | undefined {
  if (columns[date ?? -1]?.cells.some(isDateCell)) return date;
  const dateColumns = columns.filter(({ cells }) => isDateText(cells.find(Boolean) ?? ''));
  const dateColumn = dateColumns.find(({ label }) => !SECONDARY_DATE.test(label)) ?? dateColumns[0];
  return dateColumn?.index ?? date ?? time;
}

function isRating({ unit, cells }: SampledColumn): boolean {
  return !unit && cells.some(Boolean) && !cells.some((cell) => /\d[\d.,]{2}|[2-9]\d/.test(cell));
}

function findEnergyColumn(allColumns: Columns): number | undefined {
  // `Energy` can also be a score out of 10, or a word such as "low".
  const columns = allColumns.filter((column) => isMealLabel(column.label) || !isRating(column));
  // With one column for each meal, `Total` is the day's energy.
  const totalColumn = columns.some(({ label }) => isMealLabel(label))
    ? columns.find(({ label, unit, hasQualifier }) => hasQualifier && !label && !unit)
    : undefined;
  return (
    findColumn(columns, ANY_ENERGY, ['kcal', null]) ??
    findColumn(columns, ANY_ENERGY, ['kj']) ??
    totalColumn?.index ??
    columns.find(({ label, unit }) => unit === 'kcal' && isMealLabel(label))?.index
  );
}

/** True when the plain weight column `weight` holds the mass of each food. */
function isPortionWeight(
  columns: Columns,
  { weight = -1, name, meal, kcal }: ColumnIndexes,
  isFood: boolean,
): boolean {
  const foodColumn = columns[name ?? meal ?? -1];
  if (!foodColumn) return false;
  // `Name` can also be the person who was weighed, and `Description` a note.
  if (!isFood && kcal === undefined)
    return foodColumn.index < weight && new Set(foodColumn.cells.filter(Boolean)).size > 1;
  const weightColumn = columns[weight];
  return weightColumn?.unit
    ? weightColumn.unit !== 'st' &&
        !weightColumn.cells.some((cell) => parseFloat(cell) >= MIN_BODY_WEIGHT)
    : foodColumn.index < weight;
}

/** A table of measurements has one row for each, with its name and its value. */
function findMetricColumns(columns: Columns, indexes: ColumnIndexes): ColumnIndexes {
  const metric = indexes.metric ?? columns.find(({ cells }) => cells.some(isWeightMetric))?.index;
  const weight = indexes.amount ?? findColumn(columns, /^(value|значение)$/);
  return metric === undefined || weight === undefined ? {} : { metric, weight };
}

interface ColumnDetection extends Pick<TableSubject, 'isFood'> {
  indexes: ColumnIndexes;
  /** A weight or energy column was left out because it describes exercise. */
  hasExerciseColumn: boolean;
}

/** Assigns columns by their headers and first cells. Lifted weights and burned energy get none. */
export function detectColumns(columns: Columns, fileName: string): ColumnDetection {
  const indexes = findLabeledColumns(columns);
  const anyEnergy = findEnergyColumn(columns);
  const anyWeight = findColumn(columns, ANY_WEIGHT, BODY_WEIGHT_UNITS);
  const candidates = { ...indexes, kcal: anyEnergy, weight: anyWeight };
  const subject = detectTableSubject(columns, candidates, fileName);
  const { isFood, isActivity, isStrength, isBodyComposition } = subject;
  const otherColumns = columns.filter(({ index }) => index !== indexes.name);

  indexes.kcal = findColumn(otherColumns, EATEN_ENERGY, ['kcal', null, 'kj']);
  const isOtherEnergy =
    isActivity ||
    isStrength ||
    isBodyComposition ||
    followsUnknownLabel(columns, candidates, anyEnergy);
  if (isFood || !isOtherEnergy) indexes.kcal ??= anyEnergy;

  indexes.weight = findColumn(columns, BODY_WEIGHT, BODY_WEIGHT_UNITS);
  const maxChange = getMaxRelativeChange(columns[anyWeight ?? -1]);
  const isBodyWeight = isBodyComposition || (maxChange > 0 && maxChange < MAX_STEADY_CHANGE);
  const isOtherWeight =
    isPortionWeight(columns, candidates, isFood) ||
    (!isFood && followsUnknownLabel(columns, candidates, anyWeight));
  if (!isStrength && (isBodyWeight || !isOtherWeight)) indexes.weight ??= anyWeight;
  if (indexes.weight === undefined) Object.assign(indexes, findMetricColumns(columns, indexes));
  if (columns[indexes.weight ?? -1]?.unit === 'st')
    indexes.pounds = findColumn(columns, ANY_WEIGHT, ['lb']);
  // Beside a body weight alone, `Fat` is body fat.
  if (indexes.weight !== undefined && !isFood) delete indexes.fat;

  if ((indexes.name ?? indexes.meal) !== undefined) {
    const massColumns = columns.filter(({ index }) => index !== indexes.weight);
    indexes.grams ??=
      findColumn(massColumns, PORTION_WEIGHT) ??
      findColumn(massColumns, ANY_WEIGHT, ['g', 'oz', null, 'kg', 'lb']);
    indexes.meal ??=
      findColumn(columns, /^(type|тип)$/) ??
      otherColumns.find(
        ({ cells }) =>
          cells.some(isIntakeLabel) &&
          cells.every((cell) => !cell || isIntakeLabel(cell) || isExerciseLabel(cell)),
      )?.index;
    Object.assign(indexes, findPortionColumns(columns, indexes));
  }

  const hasExerciseColumn =
    (isStrength && anyWeight !== undefined) || (isActivity && anyEnergy !== undefined);
  return { indexes, hasExerciseColumn, isFood };
}
