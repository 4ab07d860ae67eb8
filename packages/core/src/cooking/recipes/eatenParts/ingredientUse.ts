import type { Aisle } from '../../../food/catalog/catalogTypes';
import type { EatenPart, RecipeFood } from '../recipe';

/** A matched ingredient, and where the steps use it. */
export interface IngredientUse {
  line: string;
  /** The section and the line, in lower case. */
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

export function isMeat({ aisle }: IngredientUse): boolean {
  return aisle === 'meat' || aisle === 'seafood';
}

export function isOil({ food }: IngredientUse): boolean {
  return (food.per100g.fat ?? 0) >= MIN_OIL_FAT_GRAMS;
}

export function hasSentence(
  use: IngredientUse,
  { sentences }: RecipeMethod,
  pattern: RegExp,
): boolean {
  return use.sentenceIndexes.some((index) => pattern.test(sentences[index] ?? ''));
}
