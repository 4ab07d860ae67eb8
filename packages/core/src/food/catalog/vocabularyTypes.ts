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

type Entries<Value> = [term: string, value: Value][];

/** The parser's tables, compiled by the catalog build. Sequences are keyed by their first term. */
export interface Vocabulary {
  nameIndexes: Entries<number[]>;
  heads: string[];
  fixedNames: Entries<string[][]>;
  nouns: Entries<NounRow>;
  /** Abbreviations and slang with their standard word: "choc", "бутер". */
  standardWords: Entries<string>;
  senses: Entries<WordSense[]>;
  brandAliases: Entries<BrandAlias[]>;
}
