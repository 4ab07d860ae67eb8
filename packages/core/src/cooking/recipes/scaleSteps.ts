import { getUnitKind } from '../../food/parsing/measureUnits';
import { createMentionFinder, type IngredientMention } from './ingredientMentions';
import type { RecipeContent, RecipeIngredient } from './recipe';
import { scaleIngredient } from './scaleIngredient';
import { scaleTextAmounts } from './scaleText';
import { findStepAmounts } from './stepAmounts';
import type { TextAmount } from './textAmounts';

/** What may separate an amount from its ingredient: up to two modifiers, as in "2 large ripe". */
const MODIFIER_GAP = /^ (?:(?!(?:and|or|then|with|in|to|for|the|и|с|в|на) )[a-zа-яё-]+ ){0,2}$/i;

export interface ScaledStep {
  text: string;
  /** The scaled ingredients that the step names, in the order of the recipe. */
  ingredients: RecipeIngredient[];
}

function isAmountOf(step: string, { end }: TextAmount, { start }: IngredientMention): boolean {
  return MODIFIER_GAP.test(step.slice(end, start));
}

/** A count or a number of pieces scales only when it counts an ingredient. */
function isFoodAmount(
  step: string,
  amount: TextAmount,
  mentions: readonly IngredientMention[],
): boolean {
  return (
    getUnitKind(amount.unit) !== 'count' ||
    mentions.some(
      (mention) =>
        isAmountOf(step, amount, mention) ||
        (mention.start > amount.start && mention.start < amount.end),
    )
  );
}

/** Returns the steps for `servings`, each with its ingredients. Times and temperatures stay. */
export function scaleSteps(recipe: RecipeContent, servings: number): ScaledStep[] {
  const { ingredients, language } = recipe;
  const factor = servings / recipe.servings;
  const findMentions = createMentionFinder(ingredients);
  const scaledIngredients = ingredients.map((item) => scaleIngredient(item, factor, language));
  const usedIndexes = new Set<number>();
  return recipe.steps.map((step) => {
    const mentions = findMentions(step);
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
      ingredients: scaledIngredients.filter((_, index) => indexes.includes(index)),
    };
  });
}
