import { sumBy } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams, type Amount } from '../../foods/amount';
import { createFoodContent, isValidEntryAmount } from '../../foods/entryContent';
import type { Food } from '../../foods/food';
import {
  buildMainNutrients,
  MACRO_KEYS,
  nutrientsSchema,
  PURE_FAT_KCAL_PER_100G,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
} from '../../nutrition/nutrients';
import { MIN_BARE_GRAMS } from '../meal/mealAmounts';
import type { MealPart } from '../meal/mealParts';
import { isExactUnit } from '../measureUnits';
import { parseIngredientLine } from '../parseIngredientLine';
import { createPhraseName } from '../phraseKey';
import { joinRanges } from '../text/tokens';
import sources from '../vocabulary/figurePatterns.json' with { type: 'json' };
import { compilePattern, type Figures } from './figures';

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
const MAX_UNMARKED_KCAL = 3000;
const MAX_COVERED_PART_COUNT = 8;
const MAX_PREFIX_LENGTH = 80;
/** These patterns apply to the text between a food and the figures or the next food. */
const NEW_SUBJECT = compilePattern(sources.newSubject);
const MEAL_NAME = compilePattern(sources.mealName);
const ATTRIBUTE_GAP = compilePattern(sources.attributeGap);
const WHOLE_ITEM = compilePattern(sources.wholeItem);
const TOTAL_WORD = compilePattern(sources.total);
/** These patterns surround energy that was not eaten: "burned 300 kcal", "500 kcal left". */
const BALANCE_PREFIX = compilePattern(sources.balancePrefix);
const BALANCE_SUFFIX = compilePattern(sources.balanceSuffix);

const compareRanges = (first: MealPart, second: MealPart): number => first.start - second.start;

function estimateNutrients(parts: readonly MealPart[]): Nutrients {
  const items = parts.flatMap(({ item }) => item ?? []);
  return sumNutrients(items.map(({ food, amount }) => createFoodContent(food, amount).nutrients));
}

/** Selects the foods that `figures` describe: the nearest, or as many as their energy suggests. */
function selectParts(parts: readonly MealPart[], figures: Figures, text: string): MealPart[] {
  const before = parts.filter(({ start }) => start < figures.start).reverse();
  const after = parts.filter(({ start }) => start >= figures.start);
  const gap = before[0] && !before[0].quickItem ? text.slice(before[0].end, figures.start) : '\n';
  const isDetached =
    NEW_SUBJECT.test(gap) || (/[.,]/.test(gap) && MEAL_NAME.test(text.slice(figures.end)));
  const nextGap = text.slice(figures.end, after[0]?.start);
  // "130 per serving, had two" gives the amount after the figures.
  const isAttribute =
    (ATTRIBUTE_GAP.test(nextGap) || (figures.basis !== 'total' && !before[0])) &&
    after[0] &&
    (isDetached || /[.,]|with /.test(gap));
  if (isDetached && !isAttribute) return [];
  const isTotal = TOTAL_WORD.test(gap + nextGap);
  const computeError = (selection: MealPart[]): number =>
    Math.abs(Math.log(estimateNutrients(selection).kcal / (figures.values.kcal ?? NaN)));
  const selection: MealPart[] = [];
  for (const part of (isAttribute ? after : before).slice(0, MAX_COVERED_PART_COUNT)) {
    const last = selection.at(-1) ?? part;
    const between = text.slice(Math.min(part.end, last.end), Math.max(part.start, last.start));
    const isSameDish = part.dishIndex === last.dishIndex && !isAttribute;
    const isCloser = computeError([...selection, part]) < computeError(selection);
    const isOpen =
      figures.basis === 'total' && !/[.,;\n]/.test(between) && !last.item?.isAmountStated;
    const isCovered =
      isTotal || (isOpen && (isSameDish || (isCloser && !part.item?.isAmountStated)));
    if (part.quickItem || (part !== last && !isCovered)) break;
    selection.push(part);
  }
  return selection.sort(compareRanges);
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

/** Creates a food with the stated values, which keeps the units of the `matched` food. */
function createStatedFood(
  phrase: string,
  per100g: Nutrients,
  defaultAmount: Amount,
  matched?: Food,
): Food {
  const name = createPhraseName(phrase);
  const { units = [], densityGPerMl = null } = matched ?? {};
  const content = { per100g, units, densityGPerMl, defaultAmount, ingredients: [] };
  return { ...content, id: `stated:${name.en}`, name, source: 'user' };
}

/** Gives `selection` the stated values: as a food if its mass is known, otherwise as a quick item. */
function mergeParts(selection: readonly MealPart[], figures: Figures, source: string): MealPart {
  const { values, basis } = figures;
  const { start, end } = joinRanges([figures, ...selection]);
  const isOneFood = selection.length === 1;
  const item = isOneFood ? selection[0]?.item : undefined;
  const foodText = source.slice(selection[0]?.start, joinRanges(selection).end);
  const [text, figuresText] = [source.slice(start, end), source.slice(figures.start, figures.end)];
  const line = parseIngredientLine(foodText.replace(figuresText, ''));
  const ownWords = item?.phrase ?? (isOneFood ? line.name : foodText);
  const phrase = ownWords.split(figuresText).find(Boolean)?.trim() ?? '';
  const isIncomplete = values.kcal === undefined && MACRO_KEYS.some((key) => !(key in values));
  const isKnown = selection[0] && selection.every((part) => part.item?.needsReview === false);
  const isPer100g = basis === 'per100g';
  const estimate = isPer100g && item ? item.food.per100g : estimateNutrients(selection);
  const count = (isOneFood ? selection[0]?.count : null) ?? line.quantity ?? 1;
  const stated = completeNutrients(values, isKnown ? estimate : null);
  // The figures of "half a 600 calorie muffin" are those of one whole item.
  const isOfItem = figures.end < end || WHOLE_ITEM.test(source.slice(start, figures.start));
  const isPerItem =
    (basis === 'each' || (isOfItem && isOneFood && count < MIN_BARE_GRAMS)) &&
    !isExactUnit(line.unit);
  const nutrients = scaleNutrients(stated, isPerItem ? count : 1);

  const amount = item?.amount ?? createGramAmount(line.grams ?? 100);
  const isAmountStated = isExactUnit(line.unit) && isOneFood;
  const hasMass = isAmountStated || isPer100g;
  const per100g = scaleNutrients(nutrients, isPer100g ? 1 : 100 / getAmountGrams(amount), 3);
  if (hasMass && isValidEntryAmount(amount) && per100g.kcal <= PURE_FAT_KCAL_PER_100G) {
    const food = createStatedFood(phrase || text, per100g, amount, item?.food);
    const needsReview = isIncomplete || !(isAmountStated || isKnown);
    const description = { text, phrase, isAmountStated, needsReview, alternatives: [] };
    const match = { food, confidence: 'high', isFoodCertain: !isIncomplete } as const;
    return { start, end, item: { ...description, ...match, amount } };
  }
  if (!nutrientsSchema.safeParse(nutrients).success) return { start, end };
  // "2 bars 200 kcal" may give the energy of one bar.
  const isAmbiguous = !isPerItem && count > 1 && estimate.kcal > stated.kcal * count ** 0.5;
  const needsReview = isIncomplete || isAmbiguous || hasMass || nutrients.kcal > MAX_UNMARKED_KCAL;
  return { start, end, quickItem: { text, phrase, nutrients, needsReview } };
}

/** Replaces the estimates of the foods that `figures` describe by the stated values. */
export function applyFigures(parts: MealPart[], figures: Figures, text: string): MealPart[] {
  const { start, end } = figures;
  const textBefore = text.slice(Math.max(0, start - MAX_PREFIX_LENGTH), start);
  if (BALANCE_PREFIX.test(textBefore) || BALANCE_SUFFIX.test(text.slice(end)))
    return [...parts, { start, end }];
  const selection = selectParts([...parts].sort(compareRanges), figures, text);
  const others = parts.filter((part) => !selection.includes(part));
  return [...others, mergeParts(selection, figures, text)].sort(compareRanges);
}
