import type { CatalogRecord } from '@tarelka/core/food/catalog/catalogFile';
import type { CatalogFood } from '@tarelka/core/food/catalog/catalogTypes';
import { stemWord } from '@tarelka/core/food/catalog/tokenizer';
import type { BrandAlias, Vocabulary } from '@tarelka/core/food/catalog/vocabularyTypes';
import {
  createNameEntry,
  WORD_CLASSES,
  type NameEntry,
  type NameRow,
} from '@tarelka/core/food/parsing/matching/foodNames';
import {
  addName,
  appendValue,
  createNameIndex,
  scanStandardTokens,
  type NameIndex,
} from '@tarelka/core/food/parsing/matching/nameIndex';
import { findMeasureUnit } from '@tarelka/core/food/parsing/measureUnits';
import { isCyrillic } from '@tarelka/core/food/parsing/text/terms';
import { skipTerms, type Token } from '@tarelka/core/food/parsing/text/tokens';
import {
  classifyToken,
  createBrandTerm,
  createProductTerm,
  type WordClass,
} from '@tarelka/core/food/parsing/vocabulary/wordClasses';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import { compileIngredientRules } from './compileIngredientRules';
import { compileRewrites } from './compileRewrites';
import { compileWordTables } from './compileWordTables';
import { brandRows, nounRows } from './vocabularyTables';

const standardWords = new Map(
  nounRows.flatMap(({ noun, aliases }) => aliases.map((alias) => [stemWord(alias), noun])),
);

const nounTerms = new Set(nounRows.map(({ noun }) => stemWord(noun)));
const breadDishTerms = new Set(
  nounRows
    .filter(({ classes }) => classes.includes('isBreadDish'))
    .map(({ noun }) => stemWord(noun)),
);

function scanName(text: string): Token[] {
  return scanStandardTokens(text, standardWords).filter((token) => token.text !== '-');
}

function listTerms(text: string): string[] {
  return text === '-' ? [text] : scanName(text).map(({ term }) => term);
}

function scanNames({ name, synonyms }: CatalogFood): Token[][] {
  return LANGUAGES.flatMap((language) => [name[language], ...synonyms[language]]).map(scanName);
}

/** Groups by first term, the longest sequence first. */
function groupSequences<Item extends { terms: string[] }>(
  items: readonly Item[],
): [string, Item[]][] {
  const sortedItems = [...items].sort((first, second) => second.terms.length - first.terms.length);
  return [...groupBy(sortedItems, ({ terms }) => terms[0] ?? '')];
}

const brandAliases = brandRows.flatMap(({ brand, aliases, traits }) =>
  [
    ...new Set(
      [brand, ...aliases].flatMap((text) => [
        text,
        text.replaceAll('.', ''),
        text.replace(' & ', ' and '),
      ]),
    ),
  ].map((text): BrandAlias => ({
    terms: listTerms(text),
    // A common word keeps its English ending: "Chili's" is not "chili".
    prefix:
      scanName(text)[0]?.text.replace(
        traits.includes('commonWord') ? /[аеиоуыюяйь]+$/ : /[аеиоуыюяйьesy]+$/,
        '',
      ) ?? '',
    brandTerm: createBrandTerm(brand),
    traits,
  })),
);

/** Returns `tokens` without the longest of `aliases`; all of them if they have none. */
function removeBrand(tokens: Token[], aliases: readonly BrandAlias[]): Token[] {
  return aliases
    .flatMap(({ terms }) =>
      tokens.map((_, index) => [
        ...tokens.slice(0, index),
        ...tokens.slice(skipTerms(tokens, index, terms)),
      ]),
    )
    .reduce((shortest, other) => (other.length < shortest.length ? other : shortest));
}

/** Words of a product's name that people leave out without meaning another product. */
const OPTIONAL_WORD =
  /^(original|classic|regular|dry|prepared|diluted|uk|us|inch|n|сша|британия|россия)$/;

/** Classifies a word of a product's name by what a text that lacks it leaves open. */
function classifyProductToken(token: Token, genericTerms: readonly string[]): WordClass {
  if (OPTIONAL_WORD.test(token.text) || token.kind === 'number') return 'filler';
  const { wordClass } = classifyToken(token);
  if (wordClass === 'variant') return wordClass;
  return genericTerms.includes(token.term) || findMeasureUnit(token.term) ? 'neutral' : 'content';
}

/**
 * Lists a product's names under its brand, without the brand's words, so that they compete only where
 * the text names the brand. The staple also has the empty name. Names without the brand are ordinary.
 */
function addProduct(
  index: NameIndex,
  { food, isStaple }: CatalogRecord,
  rank: number,
  generic: CatalogFood | undefined,
  genericHead = '',
): void {
  const brandTerm = createBrandTerm(food.product?.brand ?? '');
  const aliases = brandAliases.filter((alias) => alias.brandTerm === brandTerm);
  if (aliases.length === 0)
    throw new Error(`${food.id}: brand "${food.product?.brand}" is not in data/brands`);
  const genericTerms = generic
    ? scanNames(generic).flatMap((name) => name.map(({ term }) => term))
    : [];
  for (const tokens of [
    ...scanNames(food),
    ...(isStaple ? [scanName(food.product?.brand ?? '')] : []),
  ]) {
    const ownTokens = removeBrand(tokens, aliases);
    if (ownTokens.length === tokens.length)
      Object.assign(addName(index, food.id, tokens, rank), { genericHead, isBranded: true });
    const name = createNameEntry(food.id, ownTokens, rank);
    const words = name.words.map((word) => {
      const token = ownTokens.find(({ term }) => term === word.term);
      return token ? { ...word, wordClass: classifyProductToken(token, genericTerms) } : word;
    });
    appendValue(index.namesByTerm, brandTerm, { ...name, words });
  }
  const term = createProductTerm(food.id);
  Object.assign(
    addName(index, food.id, [{ kind: 'word', text: term, term, start: 0, end: 0 }], rank),
    { genericHead, isBranded: true },
  );
}

/** Keeps the spelling of Russian words only, whose endings the grammar reads. */
function encodeName({
  rank,
  words,
  head,
  connector,
  genericHead,
  isBranded = false,
}: NameEntry): NameRow {
  const wordRows = words.map(({ text, term, wordClass }): NameRow[1][number] => {
    const classIndex = WORD_CLASSES.indexOf(wordClass);
    return isCyrillic(text) && text !== term ? [term, classIndex, text] : [term, classIndex];
  });
  return connector || genericHead !== undefined
    ? [rank, wordRows, head, connector ?? '', genericHead ?? head, isBranded]
    : [rank, wordRows, head];
}

/** Builds the parser's name index and tables. Earlier `records` win ties. */
export function compileVocabulary(records: readonly CatalogRecord[]): {
  vocabulary: Vocabulary;
  nameRows: NameRow[];
} {
  const index = createNameIndex();
  const foodsById = new Map(records.map(({ food }) => [food.id, food]));
  const headsByFoodId = new Map<string, string | undefined>();
  records.forEach((record, rank) => {
    const { id, product } = record.food;
    const genericId = product?.genericFoodId ?? '';
    if (product)
      return addProduct(
        index,
        record,
        rank,
        foodsById.get(genericId),
        headsByFoodId.get(genericId),
      );
    const names = scanNames(record.food).map((tokens) => addName(index, id, tokens, rank));
    const breadDishHead = names.find(({ head }) => breadDishTerms.has(head))?.head;
    const genericHead = record.food.aisle === 'other' ? breadDishHead : undefined;
    for (const name of names) if (!nounTerms.has(name.head)) name.genericHead = genericHead;
    headsByFoodId.set(id, names[0]?.genericHead ?? names[0]?.head);
  });
  const names = [...new Set([...index.namesByTerm.values()].flat())];
  const indexesByName = new Map(names.map((name, nameIndex) => [name, nameIndex]));
  return {
    nameRows: names.map(encodeName),
    vocabulary: {
      nameIndexes: Array.from(index.namesByTerm, ([term, termNames]) => [
        term,
        termNames.map((name) => indexesByName.get(name) ?? 0),
      ]),
      heads: [...index.heads],
      fixedNames: [...index.fixedNames],
      nouns: nounRows.map(({ noun, classes, wholeGrams, length, group, filling, counted }) => [
        stemWord(noun),
        { classes, wholeGrams, length, group, filling, counted },
      ]),
      standardWords: [...standardWords],
      ...compileWordTables(),
      ...compileRewrites(listTerms),
      brandAliases: groupSequences(brandAliases),
      ingredientRules: compileIngredientRules(
        listTerms,
        new Set(records.map(({ food }) => food.id)),
      ),
    },
  };
}
