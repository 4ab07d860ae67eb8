import type { Aisle } from '../../../food/catalog/catalogTypes';
import type { EatenPart, RecipeFood } from '../recipe';

/** A matched ingredient, and where the steps use it. */
export interface IngredientUse {
  line: string;
  /** The section and the line, in lower case and without a clause such as "plus more for dusting". */
  label: string;
  food: RecipeFood;
  aisle: Aisle | undefined;
  isRaw: boolean;
  /** 0 when the line states no amount. */
  grams: number;
  /** Indexes into `RecipeMethod.sentences`, ascending. */
  sentenceIndexes: number[];
}

export interface RecipeMethod {
  uses: readonly IngredientUse[];
  /** The sentences of the steps, in lower case. */
  sentences: readonly string[];
  /** `sentences`, one per line. */
  text: string;
  /** The indexes of the sentences that name a vegetable, a fruit, a grain or a bread. */
  plantSentenceIndexes: ReadonlySet<number>;
}

export type EatenPartRule = (use: IngredientUse, method: RecipeMethod) => EatenPart | null;

const PLANT_AISLES: readonly (Aisle | undefined)[] = ['produce', 'grains', 'bakery'];
const MIN_OIL_FAT_GRAMS = 95;
const MIN_SKIN_ON_FAT_GRAMS = 9;
const POULTRY_ID = /^(chicken|duck|goose|turkey)/;
const SKIN_DISCARDING =
  /\b(remov|discard)\w* (the )?(bones and )?skin\b|\b(meat|chicken) (off|from) (of )?(the )?(bones|carcass)|\bshred the (chicken|meat)|(сним|снять|удал)[а-я]* кожу|мясо (от|с) костей/;

export function isMeat({ aisle }: IngredientUse): boolean {
  return aisle === 'meat' || aisle === 'seafood';
}

export function isOil({ food }: IngredientUse): boolean {
  return (food.per100g.fat ?? 0) >= MIN_OIL_FAT_GRAMS;
}

export function createRecipeMethod(
  uses: readonly IngredientUse[],
  sentences: readonly string[],
): RecipeMethod {
  const plantSentenceIndexes = new Set(
    uses.flatMap((use) => (PLANT_AISLES.includes(use.aisle) ? use.sentenceIndexes : [])),
  );
  return { uses, sentences, text: sentences.join('\n'), plantSentenceIndexes };
}

/**
 * Finds the last sentence that matches `pattern` and may concern `use`; -1 without one. A sentence
 * that names only a plant food concerns that food: "Blanch the tomatoes and remove the skin".
 */
export function findActionIndex(use: IngredientUse, method: RecipeMethod, pattern: RegExp): number {
  return method.sentences.findLastIndex(
    (sentence, index) =>
      pattern.test(sentence) &&
      (!method.plantSentenceIndexes.has(index) || use.sentenceIndexes.includes(index)),
  );
}

/** True for poultry whose skin the steps remove, by itself or with the bones. */
export function isSkinDiscarded(use: IngredientUse, method: RecipeMethod): boolean {
  const { food } = use;
  const hasSkin = (food.per100g.fat ?? 0) >= MIN_SKIN_ON_FAT_GRAMS;
  return POULTRY_ID.test(food.id) && hasSkin && findActionIndex(use, method, SKIN_DISCARDING) >= 0;
}

export function hasSentence(
  use: IngredientUse,
  { sentences }: RecipeMethod,
  pattern: RegExp,
): boolean {
  return use.sentenceIndexes.some((index) => pattern.test(sentences[index] ?? ''));
}
