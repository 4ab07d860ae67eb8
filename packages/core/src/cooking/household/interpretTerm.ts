import type { Catalog, CatalogFood, FoodGroup } from '../../food/catalog/catalogTypes';
import { isStopWord, stemWord, tokenizeText } from '../../food/catalog/tokenizer';
import { normalizeText } from '../../platform/common/text';
import {
  containsPhrase,
  findMentions,
  includesAll,
  listOwnNameStems,
  listPrimaryStems,
  listStems,
  type Mention,
} from './foodNameIndex';
import {
  GROUPS_BY_DIET,
  listPresetGroups,
  type FoodTerm,
  type NamedPreset,
  type PreferenceKind,
} from './foodTerms';
import { PRESET_NAMES, TERM_ALIASES } from './presetNames';
import { correctSpelling } from './termSpelling';

/** Words around a food in a typed term, as in "no onions" or "аллергия на арахис". */
const FILLER_WORDS =
  'no not any all without free allergy allergic intolerance intolerant to of i we hate dislike like love eat dont ' +
  'doesnt cant wont never avoid severe anything containing please my son daughter kid child ' +
  'без не нет нельзя на аллергия непереносимость все любой люблю любим любит ем ест едим у сын дочь дочка муж жена ребенок';

/** A name with one of these, such as "sugar-free syrup", mentions a food that is absent. */
const NEGATIONS = 'free without no vegan meatless без для';

/** "gluten-free", "without nuts" or "безлактозный"; group 1 or 2 is the absent food. */
export const NEGATED_WORD_PATTERN =
  /\b([a-z]{3,20})[- ]?free\b(?![- ]range)|(?:\bwithout |без ?)([a-zа-яё]{3,20})/gi;

export interface ResolvedTerm {
  groups: FoodGroup[];
  /** Foods of `groups` that the term does not cover. */
  exemptFoodIds?: string[];
  /** The foods of the term's kind, or whose name contains the term, the closest first. */
  foods: CatalogFood[];
  /** Word stems that must all occur in a text for it to match. */
  phrases: string[][];
}

/** Lists the stems of a food's `name`, without a qualifier that the typed `stems` lack. */
function listHeadStems(name: string, stems: readonly string[]): string[] {
  const headStems = listStems(name.replace(/[,(].*/, ''));
  return headStems.length >= stems.length ? headStems : listStems(name);
}

function listPhrases({ stems, food }: Mention): string[][] {
  const names = food ? [food.name.en, food.name.ru] : [];
  const phrases = [stems, ...names.map((name) => listHeadStems(name, stems))];
  return [...new Map(phrases.map((phrase) => [String(phrase), phrase])).values()];
}

/** True when the synonym `stems` adds one of `phrases` to the food's name: "garlic butter" for butter. */
function isQualifiedName(
  stems: readonly string[],
  phrases: readonly string[][],
  food: CatalogFood,
): boolean {
  const primaryStems = listPrimaryStems(food);
  return (
    !phrases.some((phrase) => includesAll(primaryStems, phrase)) &&
    stems.some((stem) => primaryStems.includes(stem) && !phrases.flat().includes(stem))
  );
}

function listNamedFoods(phrases: readonly string[][], catalog: Catalog): CatalogFood[] {
  if (phrases.length === 0) return [];
  const negationStems = listStems(NEGATIONS).filter((stem) => !phrases.flat().includes(stem));
  const candidates = new Set(
    phrases.flatMap((phrase) => {
      const [stem = '', otherStem] = phrase.filter((word) => !isStopWord(word));
      return catalog.listFoodsByStems(stem, otherStem);
    }),
  );
  return [...candidates].filter((food) =>
    listOwnNameStems(food, catalog).some(
      (stems) =>
        containsPhrase(stems, phrases, catalog) &&
        !negationStems.some((stem) => stems.includes(stem)) &&
        !isQualifiedName(stems, phrases, food),
    ),
  );
}

function listPresetPhrases(preset: NamedPreset): string[][] {
  return PRESET_NAMES[preset].split(',').map(listStems);
}

function findTermMentions(term: FoodTerm, catalog: Catalog): Mention[] {
  if ('preset' in term) return [{ stems: [], presets: [term.preset] }];
  const fillerStems = listStems(FILLER_WORDS);
  const text = TERM_ALIASES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(term.text).replace(NEGATED_WORD_PATTERN, '$1$2'),
  );
  const words = tokenizeText(text).filter(
    (word) => word >= 'a' && !fillerStems.includes(stemWord(word)),
  );
  const stems = words.map(stemWord);
  const isRecognized = stems.length === 0 || findMentions(stems, catalog).length > 0;
  const correctedStems = words.map((word) => correctSpelling(word, catalog));
  return [
    ...findMentions(correctedStems, catalog),
    ...(isRecognized ? [] : [{ stems, presets: [] }]),
  ];
}

/**
 * Resolves `term` to groups, to kinds of the taxonomy, and otherwise to foods by their names in both
 * languages. A diet means the groups that it excludes on the avoid list, and only its name, as in
 * a recipe's tag, among the likes.
 */
export function interpretTerm(
  term: FoodTerm,
  catalog: Catalog,
  kind: PreferenceKind = 'avoid',
): ResolvedTerm {
  const mentions = findTermMentions(term, catalog);
  const presets = mentions.flatMap((mention) => mention.presets);
  const likedDiets = presets.filter((preset) => kind === 'like' && preset in GROUPS_BY_DIET);
  const foodMentions = mentions.filter((mention) => mention.presets.length === 0);
  const foodKinds = foodMentions.flatMap((mention) => mention.kind ?? []);
  const phrases = foodMentions
    .filter((mention) => !mention.kind)
    .flatMap(listPhrases)
    .filter((phrase) => phrase.length > 0);
  return {
    groups: [
      ...new Set([
        ...presets.filter((preset) => !likedDiets.includes(preset)).flatMap(listPresetGroups),
        ...foodKinds.flatMap(({ groups }) => groups),
      ]),
    ],
    exemptFoodIds: mentions.length === 1 ? mentions[0]?.kind?.exemptFoodIds : undefined,
    foods: [
      ...new Set([
        ...foodMentions.flatMap(({ food }) => food ?? []),
        ...foodKinds.flatMap(({ foodIds }) => foodIds.flatMap((id) => catalog.getFood(id) ?? [])),
        ...listNamedFoods(phrases, catalog),
      ]),
    ],
    phrases: [...phrases, ...likedDiets.flatMap(listPresetPhrases)],
  };
}
