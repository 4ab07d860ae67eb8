import type { Catalog } from '../../food/catalog/catalogTypes';
import { computeLineGrams } from '../../food/parsing/parseIngredientLine';
import { inferEatenPart } from './eatenParts/inferEatenPart';
import { createRecipeMethod, type IngredientUse } from './eatenParts/ingredientUse';
import { createFoodSnapshot } from './ingredientLines';
import { createMentionFinder } from './ingredientMentions';
import { EXTRA_AMOUNT } from './lineUncertainty';
import type { EatenPart, RecipeContent, RecipeIngredient } from './recipe';
import { splitSentences } from './sentences';

const STEP_INDEPENDENT_REASONS: readonly EatenPart['reason'][] = [
  'manual',
  'notFood',
  'alternative',
];
/** The verb of "do not drain" or «не чистить», which the rules for eaten parts must not see. */
const NEGATED_REMOVAL =
  /(\bnot|n['’]t|never|without|(no|n['’]t|not) need to) (peel|drain|discard|remov|skim|rins|trim)\w*|(?<![а-я])не (нужно |надо )?(о?чи[сщ]|сл[еи]|сн[ия]м|промы|удал|срез|выб?р[ао]с)[а-я]*/g;
const DRY_STAPLE_ID = /(beans|chickpeas|eyed-peas|lentils|rice)-dry$/;
const LEFTOVER_RICE = /(cold|leftover|day-old) (\w+ )?rice|(вчерашний|холодный) рис/;
const STATED_FORM =
  /\b(dry|dried|uncooked|raw|soak\w*|picked|cooked|boiled|cans?|canned|tins?|tinned|drained|dh?a?al)\b|сух|суш[её]|замоч|вар[её]н|отвар|консерв|банк/i;
const SOAKING = /soak|pressure|instant pot|замоч|замач|скороварк/;
const BOILING = /boil|simmer|\bcook|вар(и|ят|е)|туш[иа]|кип/;
/** Canned beans are also simmered, so only a long time or boiling them by name implies dry ones. */
const LONG_COOKING = /hours?\b|\b[4-9]\d min|час|[4-9]\d мин/;
const PULSE_BOILING =
  /\b(boil|cook) (the )?(\w+ )?(beans|chickpeas)|вар[а-я]+ (фасоль|нут)|(фасоль|нут) [а-я, ]{0,20}вар/;

/** True when `sentences`, which start at the first mention of rice or a pulse, cook it from dry. */
function isCookedFromDry(foodId: string, sentences: readonly string[]): boolean {
  const text = sentences.join('\n');
  if (foodId.includes('rice')) return !LEFTOVER_RICE.test(sentences[0] ?? '');
  if (/^(lentils|mung)/.test(foodId)) return SOAKING.test(text) || BOILING.test(text);
  return (
    SOAKING.test(sentences.slice(0, 2).join('\n')) ||
    PULSE_BOILING.test(text) ||
    sentences.some((sentence) => BOILING.test(sentence) && LONG_COOKING.test(sentence))
  );
}

/** Chooses the dry or cooked form of rice or a pulse whose line names neither, unless the user chose. */
function selectStapleForm(
  ingredient: RecipeIngredient,
  sentences: readonly string[],
  catalog: Catalog,
): RecipeIngredient {
  const { line, grams, isUncertain } = ingredient;
  const food = catalog.getFood(ingredient.food?.id ?? '');
  const dryFood = catalog.getFood(food?.rawFoodId ?? '') ?? food;
  if (!food || !dryFood || !DRY_STAPLE_ID.test(dryFood.id) || STATED_FORM.test(line))
    return ingredient;
  // Rice is dry by default, so a cooked form comes from the line or from the user.
  if (food.id !== dryFood.id && dryFood.id.includes('rice')) return ingredient;
  if (isUncertain === false || grams !== computeLineGrams(line, food, catalog)) return ingredient;
  const form = isCookedFromDry(dryFood.id, sentences)
    ? dryFood
    : (catalog.getFood(dryFood.cookedFoodId ?? '') ?? dryFood);
  return form.id === food.id
    ? ingredient
    : {
        ...ingredient,
        food: createFoodSnapshot(form),
        grams: computeLineGrams(line, form, catalog),
      };
}

/**
 * Returns the ingredients with what the rest of the recipe implies: the form of each staple and the
 * part of each mass that is eaten. It is idempotent and keeps the user's corrections.
 */
export function applyCookingMethod(
  { ingredients, steps }: Pick<RecipeContent, 'ingredients' | 'steps'>,
  catalog: Catalog,
): RecipeIngredient[] {
  const sentences = steps.flatMap(splitSentences).map((sentence) => sentence.toLowerCase());
  const findMentions = createMentionFinder(ingredients);
  const mentionedIndexes = sentences.map(
    (sentence) => new Set(findMentions(sentence).flatMap((mention) => mention.ingredientIndexes)),
  );
  const entries = ingredients.map((original, index) => {
    const sentenceIndexes = mentionedIndexes.flatMap((indexes, sentenceIndex) =>
      indexes.has(index) ? sentenceIndex : [],
    );
    const ingredient = selectStapleForm(original, sentences.slice(sentenceIndexes[0]), catalog);
    const { line, section, food, grams } = ingredient;
    const label = `${section ?? ''}|${grams ? line.replace(EXTRA_AMOUNT, '') : line}`.toLowerCase();
    const { aisle, cookedFoodId } = catalog.getFood(food?.id ?? '') ?? {};
    const use: IngredientUse | null = food && {
      line,
      label,
      food,
      grams: grams ?? 0,
      sentenceIndexes,
      aisle,
      isRaw: Boolean(cookedFoodId),
    };
    return { ingredient, use };
  });
  const uses = entries.flatMap(({ use }) => use ?? []);
  const method = createRecipeMethod(
    uses,
    sentences.map((text) => text.replace(NEGATED_REMOVAL, '')),
  );
  return entries.map(({ ingredient, use }) => {
    const { eaten: previousPart, ...wholeIngredient } = ingredient;
    if (previousPart && STEP_INDEPENDENT_REASONS.includes(previousPart.reason)) return ingredient;
    const eaten = use && inferEatenPart(use, method);
    return eaten ? { ...wholeIngredient, eaten } : wholeIngredient;
  });
}
