import type { Food } from '../../foods/food';
import { CARDINAL_WORDS, FACTOR_WORDS } from '../measures/numberWords';
import { findMeasureUnit, findPortionSize } from '../measureUnits';
import { scanTokens, type Token } from '../text/tokens';
import { standardizeToken } from '../vocabulary/colloquialisms';
import { readConnector } from '../vocabulary/connectors';
import { isFillerWord } from '../vocabulary/fillerWords';
import { classifyToken, isContentWord } from '../vocabulary/wordClasses';
import { createFoodName, type FoodName } from './foodNames';

export interface NameIndex {
  foodCount: number;
  /** By the term of each content word. */
  namesByTerm: Map<string, FoodName[]>;
  heads: Set<string>;
  /**
   * By first term: the term sequences of names that the grammar would otherwise break up, such as
   * "half and half", "pound cake" or "pigs in a blanket".
   */
  fixedNames: Map<string, string[][]>;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}

function isGrammarToken(token: Token, index: number, tokens: readonly Token[]): boolean {
  const relation = readConnector(tokens, index)?.relation;
  return (
    token.kind === 'number' ||
    token.text === 'a' ||
    token.text === 'of' ||
    relation === 'aside' ||
    relation === 'separate' ||
    CARDINAL_WORDS.has(token.text) ||
    FACTOR_WORDS.has(token.text) ||
    findMeasureUnit(token.term) !== undefined ||
    findPortionSize(token.term) !== undefined
  );
}

function isFixedName(tokens: readonly Token[]): boolean {
  if (tokens.length === 1 && tokens.some(({ text }) => isFillerWord(text))) return false;
  return (
    (tokens.length > 1 && tokens.some(isGrammarToken)) ||
    !tokens.some((token) => isContentWord(classifyToken(token)) || findMeasureUnit(token.term))
  );
}

export function createNameIndex(): NameIndex {
  return { foodCount: 0, namesByTerm: new Map(), heads: new Set(), fixedNames: new Map() };
}

export function addFood(
  index: NameIndex,
  food: Food,
  names: readonly string[],
  rank: number,
): void {
  index.foodCount += 1;
  const foodTerms = new Set<string>();
  names.forEach((text) => {
    const tokens = scanTokens(text)
      .map(standardizeToken)
      .filter((token) => token.text !== '-');
    const name = createFoodName(food, tokens, rank, foodTerms);
    index.heads.add(name.head);
    name.words.filter(isContentWord).forEach(({ term }) => {
      foodTerms.add(term);
      appendValue(index.namesByTerm, term, name);
    });
    if (tokens[0] && isFixedName(tokens))
      appendValue(
        index.fixedNames,
        tokens[0].term,
        tokens.map(({ term }) => term),
      );
  });
}
