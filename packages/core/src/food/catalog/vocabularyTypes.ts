/** The markets whose words and brand recipes the catalog distinguishes. */
export const REGIONS = ['US', 'GB', 'RU'] as const;
export type Region = (typeof REGIONS)[number];

export const NOUN_CLASSES = [
  'isBread',
  /** A drink that has sugar of its own, even when none is added. */
  'isJuice',
  'isGenericVegetable',
  'isBrewedDrink',
  'isPatty',
  'isBurger',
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
  'isGarnish',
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
  /** An item of `inches` is `quantity` of `unit`; the amount grows with the power `exponent`. */
  length?: { inches: number; quantity: number; unit: 'g' | 'slice' | 'piece'; exponent: number };
  /** The food group that the noun names as a whole: "without meat". */
  group?: string;
  /** What the noun means beside its listed bun. */
  filling?: string;
}

/** What all foods with one head noun share. */
export type FoodNoun = Record<NounClass, boolean> & NounProperties;
export type NounRow = NounProperties & { classes: NounClass[] };

/** A phrase that consists of `terms` means `meaning`: "a glass of red", British "chips". */
export interface WordSense {
  terms: string[];
  /** One of these must precede the phrase, unless the list is empty. */
  contextTerms: string[];
  region?: Region;
  meaning: string;
}

export interface BrandAlias {
  terms: string[];
  /** The first word without a final vowel; stems alone confuse "корень" with "Корона". */
  prefix: string;
  /** The term under which the name index lists the brand's products. */
  brandTerm: string;
  isChain: boolean;
  /** True for a name such as "Kind", which is a brand only beside one of its products. */
  isCommonWord: boolean;
}

export const WORD_LISTS = [
  /** Says where, when or how a food was eaten. */
  'adverbialNoun',
  /** A Russian verb of having or preparing a whole portion. */
  'mealVerb',
  /** Several words that are neither foods nor grammar: "sweet tooth". */
  'idiom',
  /** Adds nothing to a food, so that a name need not have it. */
  'plainState',
  /** Selects a food where the catalog has one, and otherwise changes little. */
  'minorVariant',
  /** A participle that names a form of its food even before a preposition: "canned in oil". */
  'preparation',
  'lowFat',
  'sugarFree',
  'raw',
  'preserved',
  /** A USDA row with such a word matches only a phrase that has it. */
  'nonDefaultForm',
  'dietVariant',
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
  'halved',
  'vagueAmount',
  'vagueFood',
  'copy',
] as const;
export type Cue = (typeof CUES)[number];

export const FOOD_KINDS = ['softDrink', 'leanFish', 'fruit', 'vegetable', 'meat', 'solid'] as const;

/** Replaces a food of `kind` whose names lack a modifier: any diet soda is like diet cola. */
export interface GenericFood {
  kind: (typeof FOOD_KINDS)[number];
  foodId: string;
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
  idioms: Entries<{ terms: string[] }[]>;
  /** The terms that may stand in for a term; closer ones occur more than once. */
  substitutes: Entries<string[]>;
  genericFoods: Entries<GenericFood>;
  /** The source of a regular expression over a statement's text. */
  cuePatterns: Record<Cue, string>;
  senses: Entries<WordSense[]>;
  brandAliases: Entries<BrandAlias[]>;
}
