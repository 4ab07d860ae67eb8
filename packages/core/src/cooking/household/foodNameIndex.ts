import type { Catalog, CatalogFood, FoodSet } from '../../food/catalog/catalogTypes';
import { isStopWord, stemWord, tokenizeText } from '../../food/catalog/tokenizer';
import { LANGUAGES } from '../../platform/common/language';
import type { NamedPreset } from './foodTerms';
import { PRESET_NAMES } from './presetNames';

/** A node of a trie over word stems. */
interface NameNode {
  children?: Map<string, NameNode>;
  meaning?: Omit<Mention, 'stems'>;
}

/** A name found in a text. Unlike search, it is never a prefix or a misspelling. */
export interface Mention {
  stems: string[];
  food?: CatalogFood;
  presets: NamedPreset[];
  /** Everything that a word such as "pasta" stands for. */
  kind?: FoodSet;
  /** The contents of an ingredient that only the taxonomy knows. */
  ingredient?: FoodSet;
}

const MAX_CACHED_WORD_COUNT = 50_000;

const stemsByWord = new Map<string, string>();
const nameStemsByFood = new WeakMap<CatalogFood, string[][]>();
const varietyKeysByCatalog = new WeakMap<Catalog, Set<string>>();
const triesByCatalog = new WeakMap<Catalog, { root: NameNode; loadedKeys: Set<string> }>();

/** Lists the stems of the words of `text`, without its numbers. */
export function listStems(text: string): string[] {
  if (stemsByWord.size > MAX_CACHED_WORD_COUNT) stemsByWord.clear();
  const stems: string[] = [];
  for (const word of tokenizeText(text)) {
    if (word < 'a') continue;
    let stem = stemsByWord.get(word);
    if (stem === undefined) stemsByWord.set(word, (stem = stemWord(word)));
    stems.push(stem);
  }
  return stems;
}

/** Lists the stems of each name and synonym of `food`, in both languages. */
export function listNameStems(food: CatalogFood): string[][] {
  const { name, synonyms } = food;
  const nameStems =
    nameStemsByFood.get(food) ?? [name.en, name.ru, ...synonyms.en, ...synonyms.ru].map(listStems);
  nameStemsByFood.set(food, nameStems);
  return nameStems;
}

/** Like `listNameStems`, without the varieties that only borrow its nutrients: coconut sugar. */
export function listOwnNameStems(food: CatalogFood, catalog: Catalog): string[][] {
  const varietyKeys =
    varietyKeysByCatalog.get(catalog) ??
    new Set(catalog.getTaxonomy().varieties.flatMap(({ phrases }) => phrases.map(String)));
  varietyKeysByCatalog.set(catalog, varietyKeys);
  return listNameStems(food).filter(
    (stems, index) => index < LANGUAGES.length || !varietyKeys.has(String(stems)),
  );
}

/** Lists the stems of the two names of `food`, without its synonyms. */
export function listPrimaryStems(food: CatalogFood): string[] {
  return listNameStems(food).slice(0, LANGUAGES.length).flat();
}

function insertName(root: NameNode, stems: readonly string[]): NonNullable<NameNode['meaning']> {
  let node = root;
  for (const stem of stems) {
    const children = (node.children ??= new Map<string, NameNode>());
    node = children.get(stem) ?? {};
    children.set(stem, node);
  }
  return (node.meaning ??= { presets: [] });
}

function insertFoodNames(
  root: NameNode,
  foods: readonly CatalogFood[],
  isMatch: (stems: readonly string[]) => boolean,
): void {
  const names = foods.flatMap((food) =>
    listNameStems(food)
      .filter(isMatch)
      .map((stems) => ({ food, stems })),
  );
  for (const { food, stems } of names) insertName(root, stems).food ??= food;
  // A Russian adjective may precede or follow its noun.
  for (const { food, stems } of names) {
    const [first = '', second, third] = stems;
    if (first >= 'а' && second && !third) insertName(root, [second, first]).food ??= food;
  }
}

function insertTaxonomyNames(root: NameNode, firstStem: string, catalog: Catalog): void {
  const { namesByFirstStem, foodSets } = catalog.getTaxonomy();
  for (const { stems, type, setIndex } of namesByFirstStem.get(firstStem) ?? [])
    insertName(root, stems)[type] = foodSets[setIndex];
}

function buildPresetTrie(): NameNode {
  const root: NameNode = {};
  for (const [preset, names] of Object.entries(PRESET_NAMES)) {
    for (const name of names.split(','))
      insertName(root, listStems(name)).presets.push(preset as NamedPreset);
  }
  return root;
}

/** True when `stems` has every stem of one of `phrases`, other than as "crab" is in "crab apple". */
export function containsPhrase(
  stems: readonly string[],
  phrases: readonly string[][],
  catalog: Catalog,
): boolean {
  const { namesByFirstStem } = catalog.getTaxonomy();
  const isMisleading = (phrase: readonly string[]): boolean =>
    stems.some((firstStem, startIndex) =>
      namesByFirstStem
        .get(firstStem)
        ?.some(
          (name) =>
            includesAll(name.misleadingStems ?? [], phrase) &&
            name.stems.every((stem, offset) => stem === stems[startIndex + offset]),
        ),
    );
  return phrases.some((phrase) => includesAll(stems, phrase) && !isMisleading(phrase));
}

/** True for a name that the taxonomy declares to be none of the catalog's foods: "vanilla pod". */
export function isNeutralMention({ ingredient }: Mention): boolean {
  return ingredient?.foodIds.length === 0 && ingredient.groups.length === 0;
}

export function includesAll(stems: readonly string[], requiredStems: readonly string[]): boolean {
  return requiredStems.every((stem) => stems.includes(stem));
}

/** Returns a trie with every name that `stems` can contain. Only the foods of those are decoded. */
function loadNames(stems: readonly string[], catalog: Catalog): NameNode {
  const trie = triesByCatalog.get(catalog) ?? {
    root: buildPresetTrie(),
    loadedKeys: new Set<string>(),
  };
  triesByCatalog.set(catalog, trie);
  const { root, loadedKeys } = trie;
  if (loadedKeys.size > MAX_CACHED_WORD_COUNT) loadedKeys.clear();
  const contentStems = stems.filter((stem) => !isStopWord(stem));
  contentStems.forEach((stem, index) => {
    if (!loadedKeys.has(stem)) {
      loadedKeys.add(stem);
      insertFoodNames(
        root,
        catalog.listFoodsByWord(stem),
        (name) => name.includes(stem) && name.every((word) => word === stem || isStopWord(word)),
      );
      insertTaxonomyNames(root, stem, catalog);
    }
    const nextStem = contentStems[index + 1];
    if (nextStem && !loadedKeys.has(`${stem} ${nextStem}`)) {
      loadedKeys.add(`${stem} ${nextStem}`);
      insertFoodNames(root, catalog.listFoodsByStems(stem, nextStem), (name) =>
        includesAll(name, [stem, nextStem]),
      );
    }
  });
  return root;
}

/** Finds the food and group names in `stems`. The longest wins: "coconut milk" is not "milk". */
export function findMentions(stems: readonly string[], catalog: Catalog): Mention[] {
  const root = loadNames(stems, catalog);
  const mentions: Mention[] = [];
  for (let startIndex = 0; startIndex < stems.length;) {
    let node: NameNode | undefined = root;
    let meaning: NameNode['meaning'];
    let endIndex = startIndex + 1;
    for (let index = startIndex; node && index < stems.length; index++) {
      node = node.children?.get(stems[index] ?? '');
      if (!node?.meaning) continue;
      meaning = node.meaning;
      endIndex = index + 1;
    }
    if (meaning) {
      const { food, presets, kind, ingredient } = meaning;
      mentions.push({ food, presets, kind, ingredient, stems: stems.slice(startIndex, endIndex) });
    }
    startIndex = endIndex;
  }
  return mentions;
}
