import type { Meal } from '../../../diary/entries/meals';

/** In order of precedence: "Morning Snacks" is a snack. */
const MEAL_PATTERNS: readonly [Meal, RegExp][] = [
  ['snack', /snack|перекус|полдник|закуск/i],
  ['breakfast', /breakfast|brunch|morning|завтрак/i],
  ['lunch', /lunch|обед|ланч/i],
  ['dinner', /dinner|supper|evening|ужин/i],
];
const MEAL_WORDS =
  'breakfast|brunch|lunch|dinner|supper|snacks?|завтрака?|обеда?|ужина?|полдника?|перекус[аы]?';
const MEAL_LABEL = new RegExp(
  `^((morning|afternoon|evening|second|второй|поздний) )?(${MEAL_WORDS})( \\d)?:?$`,
  'i',
);
const SUMMARY_WORD =
  /^((sub)?totals?|sum|average|avg|goal|target|budget|remaining|deficit|net|итог[ио]?|всего|сумма|средн[а-я]{2}|норма|цель|остаток|осталось|дефицит)$/;
const SUMMARY_COMPLEMENT = new RegExp(
  `^(${MEAL_WORDS}|grand|for|of|per|the|meal|day|daily|(week|month)(ly)?|calories?|k?cals?|за|на|в|день|дня|дневная|сутки|суточная|недел[июя]|месяца?|калори[ий]|ккал)$`,
);
const EXERCISE_LABEL =
  /^(exercises?|workout|activity|cardio|burned|упражнени[ея]|тренировка|активность|расход)\.?$/i;
/** Cronometer appends the device, as in "Weight (Withings)". */
const WEIGHT_METRIC = /^((body )?weight|(HK\w+)?body ?mass|вес|масса тела)(\s?\(.*\)|\.)?$/i;

/** Returns the meal that `text` mentions. */
export function findNamedMeal(text: string): Meal | undefined {
  return MEAL_PATTERNS.find(([, pattern]) => pattern.test(text.normalize('NFKC')))?.[0];
}

/** True when `text` is the name of a meal and nothing else. */
export function isMealLabel(text: string): boolean {
  return MEAL_LABEL.test(text);
}

/** True for "Lunch total" or "Daily goal", and false for a food such as "Total yogurt". */
export function isTotalLabel(text: string): boolean {
  const words = text.toLowerCase().match(/[a-zа-яё]+|%/g) ?? [];
  return (
    words.some((word) => SUMMARY_WORD.test(word)) &&
    words.every((word) => SUMMARY_WORD.test(word) || SUMMARY_COMPLEMENT.test(word))
  );
}

export function isExerciseLabel(text: string): boolean {
  return EXERCISE_LABEL.test(text);
}

export function isWeightMetric(text: string): boolean {
  return WEIGHT_METRIC.test(text);
}
