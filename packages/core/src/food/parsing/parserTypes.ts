import type { Language } from '../../platform/common/language';
import type { Catalog } from '../catalog/catalogTypes';
import type { Amount } from '../foods/amount';
import type { Food } from '../foods/food';

/** Characters beyond this length are not parsed. */
export const MAX_PARSED_TEXT_LENGTH = 2000;

export interface ParserOptions {
  catalog: Catalog;
  /** The interface language. Each word is read in the language of its own script. */
  language: Language;
  /** Custom foods and products. Their name index is cached by the identity of the array. */
  userFoods?: readonly Food[];
  /** How often the user logged each food id; breaks ties between equally good names. */
  usageCounts?: ReadonlyMap<string, number>;
}

/**
 * `high`: a food name explains every significant word. `medium`: a modifier is unexplained or the
 * unit's mass is generic. `low`: only a similar name, a respelling or a limited amount was found,
 * or an omitted ingredient could not be removed exactly.
 */
export type MatchConfidence = 'high' | 'medium' | 'low';

export interface ParsedMealItem {
  /** The part of the input that describes this item. */
  text: string;
  /** For a dish "without" an ingredient, a copy with adjusted ingredients, nutrients and units. */
  food: Food;
  /** Always a valid entry amount. */
  amount: Amount;
  /** False when `amount` is a default portion. */
  isAmountStated: boolean;
  confidence: MatchConfidence;
}

export interface ParsedMeal {
  items: ParsedMealItem[];
  /** Parts of the input that may name a food but match none. */
  unrecognized: string[];
}
