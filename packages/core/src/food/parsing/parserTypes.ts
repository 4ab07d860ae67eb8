import type { Language } from '../../platform/common/language';
import type { Catalog } from '../catalog/catalogTypes';
import type { Amount } from '../foods/amount';
import type { Food } from '../foods/food';
import type { Nutrients } from '../nutrition/nutrients';

/** Characters beyond this length are not parsed. */
export const MAX_PARSED_TEXT_LENGTH = 2000;

/** What the user said that a phrase means. `amount` applies when the text states none. */
export interface PhraseCorrection {
  food: Food;
  amount: Amount | null;
}

export interface ParserOptions {
  catalog: Catalog;
  /** The interface language. Each word is read in the language of its own script. */
  language: Language;
  /** Custom foods and products. Their name index is cached by the identity of the array. */
  userFoods?: readonly Food[];
  /** How often the user logged each food id; breaks ties between equally good names. */
  usageCounts?: ReadonlyMap<string, number>;
  /** The device's ISO 3166 country code. Decides "chips", "biscuit", "pint" and brand recipes. */
  region?: string | null;
  /** The current ISO date. Without it, weekday names give no `dayOffset`. */
  today?: string;
  /** By `createPhraseKey` of an item's `phrase` or of an unrecognized part. They resolve first. */
  corrections?: ReadonlyMap<string, PhraseCorrection>;
}

/**
 * `high`: a food name explains every significant word. `medium`: a modifier is unexplained or the
 * unit's mass is generic. `low`: only a similar name, a respelling or a limited amount was found,
 * or an omitted ingredient could not be removed exactly.
 */
export type MatchConfidence = 'high' | 'medium' | 'low';

export interface FoodChoice {
  /** For a dish "without" an ingredient, a copy with adjusted ingredients, nutrients and units. */
  food: Food;
  /** Always a valid entry amount. */
  amount: Amount;
}

export interface MealItem extends FoodChoice {
  /** The part of the input that describes this item. */
  text: string;
  /** False when `amount` is a default portion. */
  isAmountStated: boolean;
  confidence: MatchConfidence;
}

/** The meal and date that the text gives an item. */
export interface MealSlot {
  meal?: 'breakfast' | 'lunch' | 'dinner' | 'snack';
  /** Days from today: -1 is yesterday. */
  dayOffset?: number;
}

interface ParsedPhrase extends MealSlot {
  text: string;
  /** The user's own words for the food, without the amount. Empty when only other words are doubtful. */
  phrase: string;
  /** True when a word that could change the nutrients is unexplained. */
  needsReview: boolean;
}

export interface ParsedMealItem extends MealItem, ParsedPhrase {
  /** True when the food is certain, so that a review mark asks only for the amount. */
  isFoodCertain: boolean;
  /** Other foods that the phrase may mean, best first. */
  alternatives: FoodChoice[];
}

/** Stated nutrients without a mass: "protein bar 200 kcal". `phrase` may be empty. */
export interface ParsedQuickItem extends ParsedPhrase {
  nutrients: Nutrients;
}

/** "Same as yesterday". The inherited slot is the destination. */
export interface CopyRequest extends MealSlot {
  text: string;
  sourceDayOffset: number;
  /** Absent when the text names no meal. */
  sourceMeal?: MealSlot['meal'];
}

export interface ParsedMeal {
  items: ParsedMealItem[];
  quickItems: ParsedQuickItem[];
  copies: CopyRequest[];
  /** Parts of the input that may name a food but match none. */
  unrecognized: string[];
  /** Parts of the input about food that was not eaten: "wanted pizza". */
  skipped: string[];
}
