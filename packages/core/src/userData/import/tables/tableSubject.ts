import { isExerciseLabel, isIntakeLabel, isMealLabel } from './rowLabels';
import type { ColumnIndexes, SampledColumn } from './sampledColumns';

const TEXT_CELL = new RegExp(String.raw`^\p{L}.{3}`, 'u');
const FOOD_HEADER =
  /^(meal|food|dish|прием пищи|продукт|блюдо|еда|what( i)? ate|что (я )?(съ)?ел)|(продукта|блюда)$/;
/** Only a table of intake compares it with expenditure. */
const BALANCE_HEADER = /\b(tdee|deficit|surplus|net|remaining)\b|дефицит|остаток/;
export const BODY_HEADER =
  /^(bmi|bmr|body ?fat|visceral|bone|muscle(?! group)|имт|мышц|мышечн(?!ая группа)|костн)/;
const SET_HEADER = /\b(reps?|repetitions|sets?|rpe|rir|1rm)\b|повтор|подход/;
const EXERCISE_HEADER =
  /^((exercise|workout|movement|lift|machine)( name| title)?|упражнени[ея]|тренажер|тренировка)$/;
const LIFT_NAME = /bench|squat|deadlift|press|curl|\brow\b|pull|lunge|жим|присед|тяга|выпад/i;
const FLAG_OR_NUMBER = /^(y|yes|n|no|true|false|x|да|нет|\d.*|[^a-zа-я]*)$/i;
const ACTIVITY_HEADER =
  /^(exercise|workout|activity|sport|type$|упражнени|трениров|активност|тип$)|\b(duration|distance|steps?|minutes|mins?|pace|speed|miles|km|met(er|re)s|strokes?|watts|cadence|laps|elevation|heart rate|hr|bpm)\b|(^| )(длительност|продолжительност|дистанци|расстояни|шаг|пульс|скорость|(км|мин|минуты|темп|спорта)$)/;
const PERSON_HEADER =
  /^((user|member|profile|person)( ?name)?|family members?|who|пользователь|имя|кто)$/;
export const CONTEXT_HEADER =
  /^$|day|week|zone|note|comment|mood|phase|source|device|день|недел|заметк|коммент|примечан|самочувств/;
const ACTIVITY_FILE_NAME = /exercise|workout|activit|burn|трениров|активност|расход/i;
const STRENGTH_FILE_NAME = /exercise|workout|lift|bench|squat|трениров|(^|[^а-я])жим|присед/i;

/** What a table is about, which decides the meaning of a plain `Weight` or `Calories` column. */
export interface TableSubject {
  isFood: boolean;
  isBodyComposition: boolean;
  isStrength: boolean;
  isActivity: boolean;
}

/** A weight diary can have an `Exercise` column too, after the weight or as a flag. */
function namesLifts({ label, cells, index }: SampledColumn, weightIndex = -1): boolean {
  const isBeforeWeight = index < weightIndex;
  const hasLiftName = cells.some((cell) => LIFT_NAME.test(cell));
  if (!EXERCISE_HEADER.test(label)) return isBeforeWeight && hasLiftName;
  return hasLiftName || (isBeforeWeight && !cells.every((cell) => FLAG_OR_NUMBER.test(cell)));
}

/** A food diary can list some exercise too, and only those rows are skipped. */
function namesActivities({ cells }: SampledColumn): boolean {
  const activityCount = cells.filter(isExerciseLabel).length;
  return 2 * activityCount > cells.filter(Boolean).length;
}

/** `weight` is the index of a weight column whose meaning is still open. */
export function detectTableSubject(
  columns: readonly SampledColumn[],
  { carbs, protein, weight }: ColumnIndexes,
  fileName: string,
): TableSubject {
  const hasHeader = (pattern: RegExp): boolean => columns.some(({ label }) => pattern.test(label));
  const cells = columns.flatMap((column) => column.cells);
  const isBodyComposition = hasHeader(BODY_HEADER);
  const isFood =
    carbs !== undefined ||
    (protein !== undefined && !isBodyComposition) ||
    hasHeader(FOOD_HEADER) ||
    columns.some(({ label }) => isMealLabel(label)) ||
    cells.some(isIntakeLabel);
  const isStrength =
    hasHeader(SET_HEADER) ||
    (!isFood && columns.some((column) => namesLifts(column, weight))) ||
    (!isBodyComposition && STRENGTH_FILE_NAME.test(fileName));
  const isActivity =
    !isFood &&
    !hasHeader(BALANCE_HEADER) &&
    (hasHeader(ACTIVITY_HEADER) ||
      ACTIVITY_FILE_NAME.test(fileName) ||
      columns.some((column) => column.index < (weight ?? Infinity) && namesActivities(column)));
  return { isFood, isBodyComposition, isStrength, isActivity };
}

/** A column of text with an unknown header, such as `Machine`, says what the value after it measures. */
export function followsUnknownLabel(
  columns: readonly SampledColumn[],
  indexes: ColumnIndexes,
  valueIndex = 0,
): boolean {
  if (indexes.name !== undefined) return false;
  const knownIndexes = Object.values(indexes);
  return columns
    .slice((indexes.date ?? valueIndex) + 1, valueIndex)
    .some(
      ({ index, label, cells }) =>
        !knownIndexes.includes(index) &&
        !CONTEXT_HEADER.test(label) &&
        !PERSON_HEADER.test(label) &&
        cells.some((cell) => TEXT_CELL.test(cell) && !FLAG_OR_NUMBER.test(cell)),
    );
}

export function hasSeveralPeople(columns: readonly SampledColumn[]): boolean {
  return columns.some(
    ({ label, cells }) => PERSON_HEADER.test(label) && new Set(cells.filter(Boolean)).size > 1,
  );
}
