import type { Food } from '../../foods/food';
import { hasRussianAdjectiveEnding, isCyrillic } from '../text/terms';
import type { Token } from '../text/tokens';
import { isConnectorWord, readConnector, type Relation } from '../vocabulary/connectors';
import { isUnderspecifiedNoun } from '../vocabulary/foodClasses';
import { classifyToken, isContentWord, negateWord, type Word } from '../vocabulary/wordClasses';

/** One name or synonym of a food. */
export interface FoodName {
  food: Food;
  /** Without connectors and articles. */
  words: Word[];
  /** The term of the noun that says what the food is: "juice" in "apple juice with pulp". */
  head: string;
  hasUnderspecifiedHead: boolean;
  /** The content terms of all of the food's names. */
  foodTerms: ReadonlySet<string>;
  /** The first connector of a name such as "macaroni and cheese" or "чай с сахаром". */
  connector: Relation | undefined;
  /** Lower ranks win ties. */
  rank: number;
}

export function isIgnoredInName(word: string): boolean {
  return /^(an?|the|of)$/.test(word) || isConnectorWord(word);
}

/** English puts the head noun last; Russian puts it first, adjectives aside. */
export function selectHeadWord(words: readonly Word[]): Word | undefined {
  const lastWord = words[words.length - 1];
  return words.some(({ text }) => isCyrillic(text))
    ? (words.find(({ text }) => !hasRussianAdjectiveEnding(text)) ?? lastWord)
    : lastWord;
}

export function createFoodName(
  food: Food,
  tokens: readonly Token[],
  rank: number,
  foodTerms: ReadonlySet<string>,
): FoodName {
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
  const head = headWord?.term ?? '';
  return {
    food,
    words,
    head,
    hasUnderspecifiedHead: isUnderspecifiedNoun(head),
    foodTerms,
    connector,
    rank,
  };
}
