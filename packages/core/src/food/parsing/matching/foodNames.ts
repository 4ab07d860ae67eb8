import type { Catalog } from '../../catalog/catalogTypes';
import type { FoodNoun } from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import type { Token } from '../text/tokens';
import { isConnectorWord, readConnector, type Relation } from '../vocabulary/connectors';
import {
  classifyToken,
  isContentWord,
  negateWord,
  type Word,
  type WordClass,
} from '../vocabulary/wordClasses';

export type NameWord = Pick<Word, 'text' | 'term' | 'wordClass'>;

/** One name or synonym of a food. */
export interface NameEntry {
  foodId: string;
  /** Without connectors and articles. */
  words: NameWord[];
  /** The term of the noun that says what the food is: "juice" in "apple juice with pulp". */
  head: string;
  /** The first connector of a name such as "macaroni and cheese" or "чай с сахаром". */
  connector: Relation | undefined;
  /** Lower ranks win ties. */
  rank: number;
  /** The noun that describes the food where `head` does not: "sandwich" for "BLT". */
  genericHead?: string;
  /** A branded food's name matches only in full. */
  isBranded?: boolean;
}

export interface FoodName extends NameEntry {
  readonly food: Food;
  noun: FoodNoun;
}

export const WORD_CLASSES: readonly WordClass[] = ['content', 'variant', 'neutral', 'filler'];

export type NameRow = [
  foodIndex: number,
  words: [term: string, classIndex: number, text?: string][],
  head: string,
  connector?: Relation | '',
  genericHead?: string,
  isBranded?: boolean,
];

/** Decodes its food on first use, because most candidate names are only scored. */
export class CatalogName implements FoodName {
  readonly foodId: string;
  readonly rank: number;
  readonly words: NameWord[];
  readonly head: string;
  readonly connector: Relation | undefined;
  readonly noun: FoodNoun;
  readonly isBranded: boolean;
  private readonly catalog: Catalog;

  constructor(row: NameRow, catalog: Catalog, getNoun: (term: string) => FoodNoun) {
    this.foodId = catalog.getFoodId(row[0]);
    this.rank = row[0];
    this.words = row[1].map((word) => ({
      text: word[2] ?? word[0],
      term: word[0],
      wordClass: WORD_CLASSES[word[1]] as WordClass,
    }));
    this.head = row[2];
    this.connector = row[3] === '' ? undefined : row[3];
    this.noun = getNoun(row[4] ?? row[2]);
    this.isBranded = row[5] ?? false;
    this.catalog = catalog;
  }

  get food(): Food {
    return this.catalog.getFood(this.foodId) as Food;
  }
}

export function isIgnoredInName(word: string): boolean {
  return /^(an?|the|of)$/.test(word) || isConnectorWord(word);
}

/** English puts the head noun last; Russian puts it first, adjectives aside. */
export function selectHeadWord(words: readonly Word[]): Word | undefined {
  const lastWord = words[words.length - 1];
  return words.some(({ text }) => isCyrillic(text))
    ? (words.find(({ text }) => !WORD_PATTERNS.russianAdjective.test(text)) ?? lastWord)
    : lastWord;
}

export function createNameEntry(foodId: string, tokens: readonly Token[], rank: number): NameEntry {
  let words: Word[] = [];
  let headWord: Word | undefined;
  let connector: Relation | undefined;
  let isNegated = false;
  tokens.forEach((token, index) => {
    const relation = readConnector(tokens, index)?.relation;
    if (relation) {
      headWord ??= selectHeadWord(words.filter(isContentWord));
      if (relation !== 'comma' && relation !== 'detail') connector ??= relation;
      isNegated ||= relation === 'without';
    } else if (token.kind !== 'symbol' && !isIgnoredInName(token.text)) {
      const word = classifyToken(token);
      words.push(isNegated ? negateWord(word) : word);
    }
  });
  if (!words.some(isContentWord)) words = words.map((word) => ({ ...word, wordClass: 'content' }));
  // In "ham and cheese sandwich" the conjunction joins two modifiers.
  const hasJoinedModifiers =
    tokens.slice(1, -2).some(({ text }) => text === 'and') &&
    !tokens.some(({ text }) => text === 'with');
  if (!headWord || hasJoinedModifiers) headWord = selectHeadWord(words.filter(isContentWord));
  return { foodId, words, head: headWord?.term ?? '', connector, rank };
}
