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
}

export type EatenPartRule = (use: IngredientUse, method: RecipeMethod) => EatenPart | null;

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

/** True for poultry whose skin the steps remove, by itself or with the bones. */
export function isSkinDiscarded({ food }: IngredientUse, { text }: RecipeMethod): boolean {
  const hasSkin = (food.per100g.fat ?? 0) >= MIN_SKIN_ON_FAT_GRAMS;
  return POULTRY_ID.test(food.id) && hasSkin && SKIN_DISCARDING.test(text);
}

export function hasSentence(
  use: IngredientUse,
  { sentences }: RecipeMethod,
  pattern: RegExp,
): boolean {
  return use.sentenceIndexes.some((index) => pattern.test(sentences[index] ?? ''));
}
