import type { Catalog, CatalogFood, FoodKind } from '../../food/catalog/catalogTypes';
import { stemWord, tokenizeText } from '../../food/catalog/tokenizer';
import type { NamedPreset } from './foodTerms';
import { NEUTRAL_PHRASES, PRESET_NAMES } from './presetNames';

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
  kind?: FoodKind;
  /** The kind of which the name is a variety. */
  parentKind?: FoodKind;
}

const MAX_CACHED_WORD_COUNT = 50_000;

const stemsByWord = new Map<string, string>();
const nameStemsByFood = new WeakMap<CatalogFood, string[][]>();
const triesByCatalog = new WeakMap<Catalog, { root: NameNode; loadedStems: Set<string> }>();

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

function insertName(root: NameNode, stems: readonly string[]): NonNullable<NameNode['meaning']> {
  let node = root;
  for (const stem of stems) {
    const children = (node.children ??= new Map<string, NameNode>());
    node = children.get(stem) ?? {};
    children.set(stem, node);
  }
  return (node.meaning ??= { presets: [] });
}

/** Inserts the food names that contain `stem`, so that only the foods of a text are decoded. */
function insertFoodNames(root: NameNode, stem: string, catalog: Catalog): void {
  const names = catalog.listFoodsByStem(stem).flatMap((food) =>
    listNameStems(food)
      .filter((stems) => stems.includes(stem))
      .map((stems) => ({ food, stems })),
  );
  for (const { food, stems } of names) insertName(root, stems).food ??= food;
  // A Russian adjective may precede or follow its noun.
  for (const { food, stems } of names) {
    const [first = '', second, third] = stems;
    if (first >= 'а' && second && !third) insertName(root, [second, first]).food ??= food;
  }
}

function buildGroupTrie(catalog: Catalog): NameNode {
  const root: NameNode = {};
  for (const [preset, names] of Object.entries(PRESET_NAMES)) {
    for (const name of names.split(','))
      insertName(root, listStems(name)).presets.push(preset as NamedPreset);
  }
  for (const kind of catalog.readTaxonomy()) {
    for (const name of kind.names) insertName(root, listStems(name)).kind = kind;
    for (const name of kind.varieties) insertName(root, listStems(name)).parentKind = kind;
  }
  for (const phrase of NEUTRAL_PHRASES.split(',')) insertName(root, listStems(phrase));
  return root;
}

/** Finds the food and group names in `stems`. The longest wins: "coconut milk" is not "milk". */
export function findMentions(stems: readonly string[], catalog: Catalog): Mention[] {
  const trie = triesByCatalog.get(catalog) ?? {
    root: buildGroupTrie(catalog),
    loadedStems: new Set<string>(),
  };
  triesByCatalog.set(catalog, trie);
  const { root, loadedStems } = trie;
  if (loadedStems.size > MAX_CACHED_WORD_COUNT) loadedStems.clear();
  for (const stem of stems) {
    if (!loadedStems.has(stem)) insertFoodNames(root, stem, catalog);
    loadedStems.add(stem);
  }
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
      const { food, presets, kind, parentKind } = meaning;
      mentions.push({ food, presets, kind, parentKind, stems: stems.slice(startIndex, endIndex) });
    }
    startIndex = endIndex;
  }
  return mentions;
}
