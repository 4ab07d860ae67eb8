import { DETAIL_NUTRIENT_KEYS, NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import { COLUMN_PATTERNS, type ColumnName, type ColumnUnit, type Header } from './headers';

export type ColumnIndexes = Partial<Record<ColumnName, number>>;

const BODY_WEIGHT =
  /^((body|scale|morning|my|current) ?(weight|mass)|(вес|масса) тела|(мой|утренний|текущий) вес|вес утром)$/;
const ANY_WEIGHT = /^(weight|mass|вес|масса)$/;
const PORTION_WEIGHT = /^((portion|food) (weight|mass)|(вес|масса) (порции|продукта|блюда))$/;
const EATEN_ENERGY =
  /^((calories?|k?cals?|energy) (in|eaten|consumed|intake)|(food|dietary)( energy)?|eaten|consumed|intake|(съедено|потреблено)( калорий)?)$/;
const ANY_ENERGY =
  /^(calories?|cals|energy|кал|калори[ий]|калорийность|энергия|энергетическая ценность)$/;
const UNIT_ONLY = /^$/;

/** Headers that show what a plain `Weight` or `Calories` column means. */
const STRENGTH_MARKER =
  /^(reps?|repetitions|sets?|rpe|1rm|lift)\b|^exercise( name| title)?$|^(повтор|подход|упражнени)/;
const ACTIVITY_MARKER =
  /^(exercise|workout|activity|sport|duration|distance|steps|minutes|pace|type$|упражнени|трениров|активност|длительност|дистанци|расстояни|шаг|тип$)|heart rate|пульс/;
const BODY_MARKER = /^(bmi|bmr|body ?fat|visceral|bone|muscle|имт|мышц|мышечн|костн)/;
const ACTIVITY_FILE_NAME = /exercise|workout|activit|burn|трениров|активност|расход/i;
const STRENGTH_FILE_NAME = /exercise|workout|lift|bench|squat|трениров|жим|присед/i;

/** Apps give these as a percentage of the daily value when the header names no unit. */
const UNIT_REQUIRED_KEYS = DETAIL_NUTRIENT_KEYS.filter((key) =>
  /^(vitamin|calcium|iron)/.test(key),
);

function findColumn(
  headers: readonly Header[],
  pattern: RegExp,
  units?: readonly (ColumnUnit | null)[],
): number | undefined {
  for (const expectedUnit of units ?? [undefined]) {
    const index = headers.findIndex(
      ({ label, unit }) =>
        (expectedUnit === undefined || unit === expectedUnit) && pattern.test(label),
    );
    if (index >= 0) return index;
  }
  return undefined;
}

function findLabeledColumns(headers: readonly Header[]): ColumnIndexes {
  const columns: ColumnIndexes = {};
  for (const [column, patterns] of COLUMN_PATTERNS) {
    const units: (ColumnUnit | null)[] = ['g', 'mg', 'mcg'];
    if (column === 'vitaminD') units.push('iu');
    if (!UNIT_REQUIRED_KEYS.some((key) => key === column)) units.push(null);
    if (!NUTRIENT_KEYS.some((key) => key === column)) units.push('oz');
    for (const pattern of patterns) columns[column] ??= findColumn(headers, pattern, units);
  }
  return columns;
}

interface ColumnDetection {
  columns: ColumnIndexes;
  /** A weight or energy column was left out because it describes exercise. */
  hasExerciseColumn: boolean;
}

/** Assigns columns by their headers. Lifted weights and burned energy get no column. */
export function detectColumns(headers: readonly Header[], filePath: string): ColumnDetection {
  const columns = findLabeledColumns(headers);
  const fileName = filePath.slice(filePath.lastIndexOf('/') + 1);
  const hasHeader = (pattern: RegExp): boolean => findColumn(headers, pattern) !== undefined;
  const isScaleTable = hasHeader(BODY_MARKER);
  const isFoodTable =
    columns.carbs !== undefined ||
    hasHeader(/^(meal|food|dish|прием пищи|продукт|блюдо|еда)/) ||
    (columns.protein !== undefined && !isScaleTable);
  const isActivityTable =
    !isFoodTable && (hasHeader(ACTIVITY_MARKER) || ACTIVITY_FILE_NAME.test(fileName));
  const isStrengthTable =
    !isScaleTable && (hasHeader(STRENGTH_MARKER) || STRENGTH_FILE_NAME.test(fileName));

  const findEnergy = (units: ColumnUnit[], hasDefaultUnit: boolean): number | undefined =>
    findColumn(headers, ANY_ENERGY, hasDefaultUnit ? [...units, null] : units) ??
    findColumn(headers, UNIT_ONLY, units);
  const anyEnergy = findEnergy(['kcal'], true) ?? findEnergy(['kj'], false);
  const isEaten = isFoodTable || !(isActivityTable || isStrengthTable || isScaleTable);
  const eatenEnergy = headers.findIndex(
    ({ label, unit }, index) =>
      index !== columns.name && EATEN_ENERGY.test(label) && ['kcal', 'kj', null].includes(unit),
  );
  if (eatenEnergy >= 0) columns.kcal = eatenEnergy;
  else if (isEaten) columns.kcal = anyEnergy;

  // Beside a food or a meal, `Weight` is the mass of the portion.
  const hasPortions = !isScaleTable && (columns.name ?? columns.meal) !== undefined;
  const bodyUnits = ['kg', 'st', 'lb'] as const;
  const anyWeight =
    findColumn(headers, ANY_WEIGHT, [...bodyUnits, null]) ??
    findColumn(headers, UNIT_ONLY, bodyUnits);
  columns.weight = findColumn(headers, BODY_WEIGHT, [...bodyUnits, null]);
  if (!hasPortions && !isStrengthTable) columns.weight ??= anyWeight;
  if (columns.metric !== undefined)
    columns.weight ??= columns.amount ?? findColumn(headers, /^(value|значение)$/);
  if (headers[columns.weight ?? -1]?.unit === 'st')
    columns.pounds = findColumn(headers, /^(weight)?$/, ['lb']);
  if (hasPortions)
    columns.grams ??=
      findColumn(headers, PORTION_WEIGHT) ??
      findColumn(headers, ANY_WEIGHT, ['g', 'oz', null]) ??
      findColumn(headers, UNIT_ONLY, ['g']);
  // Beside a body weight alone, `Fat` is body fat.
  if (columns.weight !== undefined && !isFoodTable) delete columns.fat;
  if (columns.name !== undefined) columns.meal ??= findColumn(headers, /^(type|тип)$/);

  const hasExerciseColumn =
    (isStrengthTable && anyWeight !== undefined) || (isActivityTable && anyEnergy !== undefined);
  return { columns, hasExerciseColumn };
}
