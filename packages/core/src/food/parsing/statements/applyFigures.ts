import { createUntranslatedText } from '../../../platform/common/language';
import { sumBy } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams } from '../../foods/amount';
import { isValidEntryAmount } from '../../foods/entryContent';
import type { Food } from '../../foods/food';
import {
  buildMainNutrients,
  computeNutrients,
  MACRO_KEYS,
  nutrientsSchema,
  PURE_FAT_KCAL_PER_100G,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
} from '../../nutrition/nutrients';
import type { MealPart } from '../meal/mealParts';
import { isExactUnit } from '../measureUnits';
import { parseIngredientLine } from '../parseIngredientLine';
import type { Figures } from './figures';

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
const MAX_UNMARKED_KCAL = 3000;
const MAX_COVERED_PART_COUNT = 8;
const MAX_NAME_LENGTH = 80;
/** These patterns apply to the text between a food and the figures or the next food. */
const MEAL = 'breakfast|lunch|dinner|snack|dessert|завтрак|обед|ужин|перекус|десерт';
const NEW_SUBJECT = new RegExp(
  `[;\\n+]|(^| )(and|plus|then|и|плюс|еще|потом) |[.,].*(${MEAL})`,
  'i',
);
const MEAL_NAME = new RegExp(`^ *(for |на )?(${MEAL})`, 'i');
const ATTRIBUTE_GAP = new RegExp(`^[ )]*((worth )?of |(${MEAL})(:| of) *)?$`, 'i');
/** These patterns surround energy that was not eaten: "burned 300 kcal", "500 kcal left". */
const BALANCE_PREFIX =
  /(burn(ed|t)|goal|budget|сж[её]г|сожгла|потратил.?|осталось|норма)( \S+)? *$/i;
const BALANCE_SUFFIX = /^ *(left|remaining|over|under|burned|deficit|осталось)( |,|$)/i;
const TOTAL_WORD = /total|altogether|in all|всего|итого|вместе/i;

function estimateNutrients(parts: readonly MealPart[]): Nutrients {
  return sumNutrients(
    parts.flatMap(({ item }) =>
      item ? computeNutrients(item.food.per100g, getAmountGrams(item.amount)) : [],
    ),
  );
}

/** Selects the foods that `figures` describe: the nearest, or as many as their energy suggests. */
function selectParts(parts: readonly MealPart[], figures: Figures, text: string): MealPart[] {
  const before = parts.filter(({ start }) => start < figures.start).reverse();
  const after = parts.filter(({ start }) => start >= figures.start);
  const gap = before[0] && !before[0].quickItem ? text.slice(before[0].end, figures.start) : '\n';
  const isDetached =
    NEW_SUBJECT.test(gap) || (/[.,]/.test(gap) && MEAL_NAME.test(text.slice(figures.end)));
  const isAttribute =
    ATTRIBUTE_GAP.test(text.slice(figures.end, after[0]?.start)) &&
    after.length > 0 &&
    (isDetached || /[.,]|with /.test(gap));
  if (isDetached && !isAttribute) return [];
  const isTotal = TOTAL_WORD.test(gap + text.slice(figures.end, after[0]?.start));
  const computeError = (selection: MealPart[]): number =>
    Math.abs(Math.log(estimateNutrients(selection).kcal / (figures.values.kcal ?? NaN)));
  const selection: MealPart[] = [];
  for (const part of (isAttribute ? after : before).slice(0, MAX_COVERED_PART_COUNT)) {
    const last = selection[selection.length - 1];
    const isCovered =
      !last ||
      isTotal ||
      (figures.basis === 'total' &&
        !/[.,;\n]/.test(
          text.slice(Math.min(part.end, last.end), Math.max(part.start, last.start)),
        ) &&
        ((part.dishIndex === last.dishIndex && !isAttribute && !last.item?.isAmountStated) ||
          (!part.item?.isAmountStated &&
            !last.item?.isAmountStated &&
            computeError([...selection, part]) < computeError(selection))));
    if (part.quickItem || !isCovered) break;
    selection.push(part);
  }
  return selection.sort((first, second) => first.start - second.start);
}

/** Completes `values` with the proportions of `estimate`, scaled to the energy that they leave. */
function completeNutrients(values: Figures['values'], estimate: Nutrients | null): Nutrients {
  const statedKcal = sumBy(MACRO_KEYS, (key) => KCAL_PER_GRAM[key] * (values[key] ?? 0));
  const otherKcal = sumBy(MACRO_KEYS, (key) =>
    key in values ? 0 : KCAL_PER_GRAM[key] * (estimate?.[key] ?? 0),
  );
  const kcal = values.kcal ?? statedKcal + otherKcal;
  if (estimate?.kcal && MACRO_KEYS.every((key) => !(key in values)))
    return scaleNutrients(estimate, kcal / estimate.kcal);
  const nutrients = { ...buildMainNutrients(() => null), kcal };
  for (const key of MACRO_KEYS) {
    const grams = estimate?.[key] ?? null;
    nutrients[key] = values[key] ?? (grams && (grams * Math.max(0, kcal - statedKcal)) / otherKcal);
  }
  return nutrients;
}

function mergeParts(selection: readonly MealPart[], figures: Figures, source: string): MealPart {
  const { values, basis } = figures;
  const start = Math.min(figures.start, ...selection.map((part) => part.start));
  const end = Math.max(figures.end, ...selection.map((part) => part.end));
  const item = selection.length === 1 ? selection[0]?.item : undefined;
  const foodText = source.slice(
    selection[0]?.start ?? 0,
    Math.max(0, ...selection.map((part) => part.end)),
  );
  const figuresText = source.slice(figures.start, figures.end);
  const line = parseIngredientLine(foodText.replace(figuresText, ''));
  const phrase =
    (item?.phrase ?? (selection.length === 1 ? line.name : foodText))
      .split(figuresText)[0]
      ?.trim() ?? '';
  const description = {
    text: source.slice(start, end),
    phrase,
    needsReview: values.kcal === undefined && MACRO_KEYS.some((key) => !(key in values)),
  };
  const isKnown =
    selection.length > 0 && selection.every((part) => part.item && !part.item.needsReview);
  const estimate = basis === 'per100g' && item ? item.food.per100g : estimateNutrients(selection);
  const count = basis === 'each' ? (line.quantity ?? 1) : 1;
  const nutrients = scaleNutrients(completeNutrients(values, isKnown ? estimate : null), count);

  const amount = item?.amount ?? createGramAmount(line.grams ?? 100);
  const hasMass = isExactUnit(line.unit) && selection.length === 1;
  const per100g = scaleNutrients(
    nutrients,
    basis === 'per100g' ? 1 : 100 / getAmountGrams(amount),
    3,
  );
  if (
    (hasMass || basis === 'per100g') &&
    isValidEntryAmount(amount) &&
    per100g.kcal <= PURE_FAT_KCAL_PER_100G
  ) {
    const name = (phrase || description.text).slice(0, MAX_NAME_LENGTH);
    const food: Food = {
      id: `stated:${name}`,
      name: createUntranslatedText(name),
      source: 'user',
      per100g,
      units: item?.food.units ?? [],
      defaultAmount: amount,
      densityGPerMl: item?.food.densityGPerMl ?? null,
      ingredients: [],
    };
    const needsReview = description.needsReview || !(hasMass || isKnown);
    return {
      start,
      end,
      item: {
        ...description,
        food,
        amount,
        isAmountStated: hasMass,
        confidence: 'high',
        needsReview,
        alternatives: [],
      },
    };
  }
  if (!nutrientsSchema.safeParse(nutrients).success) return { start, end };
  // "2 bars 200 kcal" may give the energy of one bar.
  const isAmbiguous =
    basis === 'total' &&
    (line.quantity ?? 1) > 1 &&
    estimate.kcal > nutrients.kcal * Math.sqrt(line.quantity ?? 1);
  const needsReview =
    description.needsReview ||
    isAmbiguous ||
    basis === 'per100g' ||
    hasMass ||
    nutrients.kcal > MAX_UNMARKED_KCAL;
  return { start, end, quickItem: { ...description, nutrients, needsReview } };
}

/** Replaces the estimates of the foods that `figures` describe by the stated values. */
export function applyFigures(
  parts: readonly MealPart[],
  figures: Figures,
  text: string,
): MealPart[] {
  const { start, end } = figures;
  if (
    BALANCE_PREFIX.test(text.slice(Math.max(0, start - MAX_NAME_LENGTH), start)) ||
    BALANCE_SUFFIX.test(text.slice(end))
  )
    return [...parts, { start, end }];
  const selection = selectParts(parts, figures, text);
  return [
    ...parts.filter((part) => !selection.includes(part)),
    mergeParts(selection, figures, text),
  ].sort((first, second) => first.start - second.start);
}
