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
  /^((sub)?totals?|sum|average|avg|goal|target|budget|allowance|limit|left|remaining|balance|difference|deficit|surplus|net|tdee|bmr|лимит|разница|баланс|итог[ио]?|всего|сумма|средн[а-я]{2}|норма|цель|остаток|осталось|дефицит)$/;
const SUMMARY_COMPLEMENT = new RegExp(
  `^(${MEAL_WORDS}|grand|for|of|per|the|meal|day|daily|(week|month)(ly)?|calories?|k?cals?|за|на|в|день|дня|дневная|сутки|суточная|недел[июя]|месяца?|калори[ий]|ккал)$`,
);
const INTAKE_LABEL = /^(food|drink|еда|питание|напиток)$/i;
const EXERCISE_WORD =
  /^(exercises?|workout|training|activity|cardio|gym|hiit|burn(ed|t)|steps|run(ning)?|jog(ging)?|ride|bike|cycling|walk(ing)?|swim(ming)?|hike|hiking|rowing|yoga|pilates|treadmill|elliptical|упражнени[ея]|тренировка|активность|расход|сожжено|потрачено|кардио|фитнес|(спорт)?зал|шаг(и|ов)|бег|пробежка|ходьба|прогулка|плавание|бассейн|велосипед|йога|эллипс)$/;
const EXERCISE_COMPLEMENT =
  /^(morning|afternoon|evening|night|(in|out)door|long|short|easy|brisk|dog|strength|weight|class|session|km?|m|mi(les?)?|min(ute)?s?|h|hr|hours?|calories|k?cals?|(утренн|вечерн|силов|тренаж[её]рн)[а-я]{2}|км|мин(ут)?|ч|часа?|ккал)$/;
/** Cronometer appends the device, as in "Weight (Withings)". */
const WEIGHT_METRIC = /^((body ?)?weight|(HK\w+)?body ?mass|вес|масса тела)(\s?\(.*\)|\.)?$/i;

/** Returns the meal that `text` mentions. */
export function findNamedMeal(text: string): Meal | undefined {
  return MEAL_PATTERNS.find(([, pattern]) => pattern.test(text.normalize('NFKC')))?.[0];
}

/** True when `text` is the name of a meal and nothing else. */
export function isMealLabel(text: string): boolean {
  return MEAL_LABEL.test(text);
}

export function isIntakeLabel(text: string): boolean {
  return isMealLabel(text) || INTAKE_LABEL.test(text);
}

/** True when `text` has a word that matches `keyword`, and its other words match `complement`. */
function isPhrase(text: string, keyword: RegExp, complement: RegExp): boolean {
  const words = text.toLowerCase().match(/[a-zа-яё]+|%/g) ?? [];
  return (
    words.some((word) => keyword.test(word)) &&
    words.every((word) => keyword.test(word) || complement.test(word))
  );
}

/** True for "Lunch total" or "Daily goal", and false for a food such as "Total yogurt". */
export function isTotalLabel(text: string): boolean {
  return /^(итого|всего) /i.test(text) || isPhrase(text, SUMMARY_WORD, SUMMARY_COMPLEMENT);
}

/** True for "Morning run 5 km", and false for a food such as "Workout shake". */
export function isExerciseLabel(text: string): boolean {
  return isPhrase(text, EXERCISE_WORD, EXERCISE_COMPLEMENT);
}

export function isWeightMetric(text: string): boolean {
  return WEIGHT_METRIC.test(text);
}
