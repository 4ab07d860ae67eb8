import type { Nutrients } from '../nutrition/nutrients';
import type { MeasureUnit } from '../parsing/measureUnits';

/** The markets whose words and brand recipes the catalog distinguishes. */
export const REGIONS = ['US', 'GB', 'RU'] as const;
export type Region = (typeof REGIONS)[number];

export const NOUN_CLASSES = [
  'isBread',
  /** A drink that has sugar of its own, even when none is added. */
  'isJuice',
  'isGenericVegetable',
  'isBrewedDrink',
  'isBreadDish',
  /** English names it after its fillings: "bean and cheese burrito". */
  'isFilledDish',
  /** "With X" names a filling rather than a side. */
  'isCompositeDish',
  /** "X with Y" is "Y X": pizza with ham is, cake with coffee is not. */
  'isNamedByFilling',
  /** People describe it by listing everything in it. */
  'isAssembledDish',
  /** May accompany a specific name: "cheddar cheese", "суп харчо". */
  'isCategoryNoun',
  /** Another food may modify it: "mango juice" is one food, "eggs toast" is two. */
  'isCompoundHead',
  /** Its foods have little in common: one powder cannot stand in for another. */
  'isUnderspecifiedNoun',
  /** Flavors the next noun: "garlic shrimp". */
  'isFlavoring',
  /** Served beside a composite dish, never inside it. */
  'isSideDish',
  /** Served over rice, pasta or potatoes rather than made with them. */
  'isSaucedDish',
  'isSauce',
  /** Baked or mixed into bread and snacks rather than added: "bagel with raisins". */
  'isInclusion',
  'isTortillaDish',
  'isTortillaFilling',
  'isMeatSpecies',
  /** A cake or pizza has it even when its row lists no ingredients. */
  'isStandardPart',
  'isDrinkAdditive',
  'isCookingMedium',
  /** May introduce a list: "fruit: an apple and a pear". */
  'isFoodCategory',
  'isBun',
  'isPizza',
  'isSlicedDish',
  /** Its kinds differ so much in energy that the noun alone is a guess: "a sandwich". */
  'isVagueDish',
] as const;
type NounClass = (typeof NOUN_CLASSES)[number];

interface NounProperties {
  /** The edible mass of one whole item whose usual portion is a small part of it. */
  wholeGrams?: number;
  /** An item of `inches` is one whole, or weighs `grams`; it grows with the power `exponent`. */
  length?: { inches: number; grams?: number; exponent: number };
  /** The food group that the noun names as a whole: "without meat". */
  group?: string;
  /** What the noun means beside its listed bun. */
  filling?: string;
  /** What the noun alone means in the plural or beside a count: "2 peppers". */
  counted?: string;
}

/** What all foods with one head noun share. */
export type FoodNoun = Record<NounClass, boolean> & NounProperties;
export type NounRow = NounProperties & { classes: NounClass[] };

/** A tag is a term, or `$` and a class of words. A negated element matches all other words. */
export type PatternElement = [
  tags: string[],
  minCount: number,
  maxCount: number,
  isNegated: boolean,
];

/** Replaces `words` between `before` (nearest element first) and `after`: "a glass of red". */
export interface Rewrite {
  before: PatternElement[];
  words: PatternElement[];
  after: PatternElement[];
  /** Set when `words` must be the whole name of a food. */
  isWholeName?: boolean;
  region?: Region;
  /** Text to scan, or the index of an element whose words to keep. Empty makes `words` filler. */
  replacement: (string | number)[];
}

/** A `commonWord` such as "Kind" is a brand only beside one of its products. A `store` sells any food. */
export const BRAND_TRAITS = ['chain', 'commonWord', 'store'] as const;

export interface BrandAlias {
  terms: string[];
  /** The start of the first word; stems alone confuse "корень" with "Корона". */
  prefix: string;
  /** The term under which the name index lists the brand's products. */
  brandTerm: string;
  traits: (typeof BRAND_TRAITS)[number][];
}

export const WORD_LISTS = [
  /** Says where, when or how a food was eaten. */
  'adverbialNoun',
  /** A Russian verb of having or preparing a whole portion. */
  'mealVerb',
  /** Adds nothing to a food, so that a name need not have it. */
  'plainState',
  /** Selects a food where the catalog has one, and otherwise changes little. */
  'minorVariant',
  /** A participle that names a form of its food even before a preposition: "canned in oil". */
  'preparation',
  'sugarFree',
  'raw',
  'spiceForm',
  /** A USDA row with such a word matches only a phrase that has it. */
  'nonDefaultForm',
  'dietVariant',
  /** May state only the shape of the food before it: "cardamom seeds". */
  'shapeNoun',
  /** Selects a kind of an ingredient even from the note of its line: "(lean)". */
  'kindWord',
  /** Names no food in "wooden skewers" or "muffin liners". */
  'equipmentWord',
  'plantQualifier',
  /** An ingredient whose match leaves such a word unexplained is a guess: "candied". */
  'energyModifier',
] as const;
export type WordList = (typeof WORD_LISTS)[number];

/** What a wording says about the foods of its statement. */
export const CUES = [
  'wish',
  'refusal',
  'purchase',
  /** Negates the statement before it. */
  'denial',
  'contrast',
  'leftover',
  'eatenPart',
  'halved',
  'vagueAmount',
  'vagueFood',
  /** Suggests more than a default portion: "at a restaurant". */
  'largePortion',
  'copy',
  /** The cues below apply to the words from one food through the next. */
  'newOccasion',
  /** The next food is the only one eaten. */
  'exclusive',
  /** The next food is made of those before it. */
  'summary',
  /** An amount without a noun adds to the food before it, or replaces its amount. */
  'addition',
  'finalAmount',
  'alias',
] as const;
export type Cue = (typeof CUES)[number];

/** What a word that a food's names lack means for the foods that meet the conditions. */
export interface ModifierRule {
  /** Food ids, aisles and catalog kinds, of which the food must have one; empty for any food. */
  categories: string[];
  rangesPer100g: [nutrient: keyof Nutrients, min: number, max: number][];
  /** The food that replaces the match. Without it, the word already holds for the match. */
  foodId?: string;
  isGuess: boolean;
}

export const INGREDIENT_TRAITS = [
  /** The food is a guess. */
  'review',
  /** The mass of the unit is a guess. */
  'estimated',
  'canned',
  'cooked',
  /** The food is raw whatever the other modifiers of its name. */
  'raw',
  /** A stated mass includes liquid that is not used. */
  'drained',
  /** A stated ounce is a fluid ounce. */
  'fluid',
  /** A stated mass is that of one piece, however large. */
  'perPiece',
  /** A stated mass that is too small for all the pieces is that of one. */
  'portioned',
  /** A large number without a unit is grams. */
  'bulk',
  /** A line without an amount adds nothing. */
  'negligible',
  /** The last word of the name is a part or a cut of the food, which its names need not have. */
  'partName',
  /** The name is a product of the food: stock of lamb. */
  'madeFrom',
  'equipment',
  /** The name is equipment unless it has a word outside the list `equipmentWord`. */
  'equipmentNoun',
] as const;
export type IngredientTrait = (typeof INGREDIENT_TRAITS)[number];

/** What a recipe's line means when it meets every condition. */
export interface IngredientRule {
  /** The scope must have one of the tags, or none of them if negated. */
  conditions: [scope: 'name' | 'line' | 'unit' | 'food', tags: string[], isNegated: boolean][];
  /** The id of the food that the line means. */
  meaning?: string;
  /** What one unit of the line amounts to. */
  amount?: { quantity: number; unit: MeasureUnit };
  traits: IngredientTrait[];
}

type Entries<Value> = [term: string, value: Value][];

/** The parser's tables, compiled by the catalog build. Sequences are keyed by their first term. */
export interface Vocabulary {
  nameIndexes: Entries<number[]>;
  heads: string[];
  fixedNames: Entries<string[][]>;
  nouns: Entries<NounRow>;
  /** Abbreviations and slang with their standard word: "choc", "бутер". */
  standardWords: Entries<string>;
  wordLists: Entries<WordList[]>;
  /** The terms that may stand in for a term; closer ones occur more than once. */
  substitutes: Entries<string[]>;
  modifierRules: Entries<ModifierRule[]>;
  /** The source of a regular expression over a statement's text. */
  cuePatterns: Record<Cue, string>;
  rewrites: Rewrite[];
  /** By each tag of a rewrite's first element. */
  rewriteIndexes: Entries<number[]>;
  brandAliases: Entries<BrandAlias[]>;
  ingredientRules: IngredientRule[];
}
