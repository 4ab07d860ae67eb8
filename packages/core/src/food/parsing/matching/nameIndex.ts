import { stemWord } from '../../catalog/tokenizer';
import { isAmountToken } from '../measures/numberWords';
import { findMeasureUnit } from '../measureUnits';
import { scanTokens, type Token } from '../text/tokens';
import { readConnector } from '../vocabulary/connectors';
import { classifyToken, FILLER_WORDS, isContentWord } from '../vocabulary/wordClasses';
import { createNameEntry, type NameEntry } from './foodNames';

export interface NameIndex {
  /** By the term of each content word. */
  namesByTerm: Map<string, NameEntry[]>;
  heads: Set<string>;
  /**
   * By first term: the term sequences of names that the grammar would otherwise break up, such as
   * "half and half", "pound cake" or "pigs in a blanket".
   */
  fixedNames: Map<string, string[][]>;
}

export function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  if (!map.get(key)?.push(value)) map.set(key, [value]);
}

function isGrammarToken(token: Token, index: number, tokens: readonly Token[]): boolean {
  const relation = readConnector(tokens, index)?.relation;
  return (
    isAmountToken(token) || /^(a|of)$/.test(token.text) || /aside|separate/.test(relation ?? '')
  );
}

function isFixedName(tokens: readonly Token[]): boolean {
  if (tokens.length === 1 && tokens.some(({ text }) => FILLER_WORDS.has(text))) return false;
  return (
    (tokens.length > 1 && tokens.some(isGrammarToken)) ||
    !tokens.some((token) => isContentWord(classifyToken(token)) || findMeasureUnit(token.term))
  );
}

export function createNameIndex(): NameIndex {
  return { namesByTerm: new Map(), heads: new Set(), fixedNames: new Map() };
}

/** Tokenizes `text` and replaces abbreviations and slang: "choc milk", "bacon sarnie". */
export function scanStandardTokens(
  text: string,
  standardWords: ReadonlyMap<string, string>,
): Token[] {
  return scanTokens(text).map((token) => {
    const word = token.kind === 'word' && standardWords.get(token.term);
    if (!word) return token;
    const pluralEnding = /[^s]s$/.test(token.text) ? 's' : '';
    return { ...token, text: word + pluralEnding, term: stemWord(word) };
  });
}

export function addName(
  index: NameIndex,
  foodId: string,
  nameTokens: readonly Token[],
  rank: number,
): NameEntry {
  const tokens = nameTokens.filter(({ text }) => text !== '-');
  const name = createNameEntry(foodId, tokens, rank);
  index.heads.add(name.head);
  for (const { term } of name.words.filter(isContentWord))
    appendValue(index.namesByTerm, term, name);
  const terms = tokens.map(({ term }) => term);
  if (terms[0] && isFixedName(tokens)) appendValue(index.fixedNames, terms[0], terms);
  return name;
}
