import { getUnitKind } from '../../food/parsing/measureUnits';
import { createMentionFinder, type IngredientMention } from './ingredientMentions';
import type { RecipeContent, RecipeIngredient } from './recipe';
import { scaleIngredient } from './scaleIngredient';
import { scaleTextAmounts } from './scaleText';
import { findStepAmounts, isShapedItemCount } from './stepAmounts';
import type { TextAmount } from './textAmounts';

/** What may separate an amount from its ingredient: up to two modifiers, as in "2 large ripe". */
const MODIFIER_GAP =
  /^ (?:of the )?(?:(?!(?:and|or|then|with|in|to|for|the|и|с|в|на) )[a-zа-яё-]+ ){0,2}$/i;

const UNLISTED_LIQUID = /^ (?:[а-яё]+ )?(?:воды|кипятка)/i;

/** Words by which a step refers to ingredients without naming them, and the ids of their foods. */
const GROUP_REFERENCES = [
  { words: /\bseason|salted|приправ|подсол/i, foodIds: /^(salt|black-pepper)$/ },
  {
    words: /spices|seasonings|специ|прянос/i,
    foodIds:
      /cumin|paprika|turmeric|coriander|cinnamon|nutmeg|cayenne|pepper-flakes|(chili|curry|garlic|onion)-powder/,
  },
  { words: /dry ingredients|сухие ингредиент/i, foodIds: /flour$|^baking-|^salt$|cocoa-powder/ },
  { words: /herbs|зелень/i, foodIds: /^(dill|parsley|cilantro|basil|thyme|oregano|chives)/ },
  { words: /berries|ягод/i, foodIds: /berries$/ },
  { words: /mushroom|гриб/i, foodIds: /mushroom/ },
  {
    words: /\bfish\b|рыб/i,
    foodIds: /\b(cod|pollock|salmon|trout|hake|haddock|tilapia|halibut|mackerel)\b/,
  },
  { words: /\bmeat\b|\bbeef\b|мяс[оаеу]/i, foodIds: /(beef|pork|lamb|veal|steak).*raw$/ },
];

export interface ScaledStep {
  text: string;
  /** The scaled ingredients that the step refers to, in the order of the recipe. */
  ingredients: RecipeIngredient[];
}

function isAmountOf(step: string, { end }: TextAmount, { start }: IngredientMention): boolean {
  return MODIFIER_GAP.test(step.slice(end, start));
}

/** A count or a number of pieces scales only when it counts an ingredient or shaped items. */
function isFoodAmount(
  step: string,
  amount: TextAmount,
  mentions: readonly IngredientMention[],
): boolean {
  // Without a number the unit may be a tool: "вырежьте стаканом кружки".
  const isMeasure = amount.numberEnd > amount.start || UNLISTED_LIQUID.test(step.slice(amount.end));
  return (
    (getUnitKind(amount.unit) !== 'count' && isMeasure) ||
    isShapedItemCount(step, amount) ||
    mentions.some(
      (mention) =>
        isAmountOf(step, amount, mention) ||
        (mention.start > amount.start && mention.start < amount.end),
    )
  );
}

function findGroupStepIndex({ food }: RecipeIngredient, steps: readonly string[]): number {
  const groups = GROUP_REFERENCES.filter(({ foodIds }) => foodIds.test(food?.id ?? ''));
  return steps.findIndex((step) => groups.some(({ words }) => words.test(step)));
}

/** Returns the steps for `servings`, each with its ingredients. Times and temperatures stay. */
export function scaleSteps(recipe: RecipeContent, servings: number): ScaledStep[] {
  const { ingredients, language } = recipe;
  const factor = servings / recipe.servings;
  const findMentions = createMentionFinder(ingredients);
  const scaledIngredients = ingredients.map((item) => scaleIngredient(item, factor, language));
  const usedIndexes = new Set<number>();
  const stepMentions = recipe.steps.map(findMentions);
  const namedIndexes = new Set(stepMentions.flat().flatMap((mention) => mention.ingredientIndexes));
  const groupStepIndexes = ingredients.map((item, index) =>
    namedIndexes.has(index) ? -1 : findGroupStepIndex(item, recipe.steps),
  );
  return recipe.steps.map((step, stepIndex) => {
    const mentions = stepMentions[stepIndex] ?? [];
    const amounts = findStepAmounts(step).filter((amount) => isFoodAmount(step, amount, mentions));
    // Of equally named lines, the step means the one with its amount, else the first unused one.
    const indexes = mentions.flatMap((mention) => {
      const quantity = amounts.find((amount) => isAmountOf(step, amount, mention))?.values[0];
      const candidates = mention.ingredientIndexes;
      return (
        candidates.find((index) => ingredients[index]?.quantity === quantity) ??
        candidates.find((index) => !usedIndexes.has(index)) ??
        candidates.slice(-1)
      );
    });
    for (const index of indexes) usedIndexes.add(index);
    return {
      text:
        factor === 1 ? step : scaleTextAmounts(step, amounts, factor, { language, isObject: true }),
      ingredients: scaledIngredients.filter(
        (_, index) => indexes.includes(index) || groupStepIndexes[index] === stepIndex,
      ),
    };
  });
}
