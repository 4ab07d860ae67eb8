import { normalizeText } from '../../../platform/common/text';
import { stemWord } from '../../catalog/tokenizer';
import { WORD_PATTERNS } from './terms';

export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /**
   * A `label` is a fat percentage or a diet claim, such as "2.5%" or "sugar-free". A `name` is part
   * of a food's name and hidden from the grammar. A `length` holds a number of inches.
   */
  kind: 'word' | 'label' | 'number' | 'symbol' | 'name' | 'length';
  /** The normalized spelling. */
  text: string;
  /** The key that all inflections of a word share; otherwise equal to `text`. */
  term: string;
}

const LETTER = 'A-Za-z\\u00C0-\\u00D6\\u00D8-\\u1FFF';
const DECIMAL = '\\d{1,9}(?:[.,]\\d{1,20})?';
/** Matches an emoji in the position of a noun, but not one that decorates a word. */
const FOOD_EMOJI = WORD_PATTERNS.foodEmoji.source;
const TOKEN_PATTERN = new RegExp(
  [
    `(${DECIMAL})(?:[-–]${DECIMAL})? ?(?:%|percent\\b|процент[а-я]*)`,
    `(\\d{1,3} ?[/⁄∕] ?\\d{1,2}(?![\\d.,]?\\d)|${DECIMAL}|(?<![^\\s(])\\.\\d{1,3}|[¼-¾⅐-⅞])`,
    `(\\bw/o\\b|\\bw/|\\b[a-z]&[a-z]['’]?s?\\b|[${LETTER}]+(?:['’][${LETTER}]+)?|[\\u3040-\\uD7FF]+|${FOOD_EMOJI})`,
    '[-‐-―−,.;:!?()[\\]+&/×*"”″=\\n]',
  ].join('|'),
  'gi',
);

/** The grade in "яйцо С1" is neither a preposition nor a quantity. */
const EGG_GRADE = /(я[йи]ц[а-я]*(?: кур[а-я]*)? )[cс][0-3](?!\d)/gi;

const LIST_MARKER = /^\d{1,2}[.)](?!\d)/gm;

const SYMBOL_SPELLINGS: Record<string, string> = { '[': '(', ']': ')', '”': '"', '″': '"' };

function createToken(kind: Token['kind'], text: string, start: number, end: number): Token {
  return { kind, text, term: kind === 'word' ? stemWord(text) : text, start, end };
}

/** True for "93/7", the percentages of lean and fat in ground meat. */
function isLeanRatio(text: string): boolean {
  const [lean = 0, fat = 0] = text.split('/').map(Number);
  return fat > 0 && lean > 2 * fat && lean + fat === 100;
}

function appendWord(tokens: Token[], source: string, start: number): void {
  const word = normalizeText(source.normalize('NFC')).replace(/['’]|[\u0300-\u036F]|\/$/g, '');
  const end = start + source.length;
  const previousIndex = tokens.length - (tokens[tokens.length - 1]?.text === '-' ? 2 : 1);
  const previous = tokens[previousIndex];
  if (previous && WORD_PATTERNS.dietClaim.test(`${previous.text} ${word}`)) {
    tokens.length = previousIndex;
    tokens.push(createToken('label', stemWord(previous.text + word), previous.start, end));
  } else if (source === 'T' && previous?.kind === 'number') {
    // Recipes abbreviate a tablespoon as "T" and a teaspoon as "t".
    tokens.push(createToken('word', 'tbsp', start, end));
  } else if (WORD_PATTERNS.halfPrefixedNoun.test(word)) {
    tokens.push(createToken('word', 'пол', start, start + 3));
    tokens.push(createToken('word', word.slice(3), start + 3, end));
  } else {
    tokens.push(createToken('word', word, start, end));
  }
}

/** Splits `text` into tokens with their offsets; other characters only separate tokens. */
export function scanTokens(text: string): Token[] {
  const tokens: Token[] = [];
  const blanked = text
    .replace(EGG_GRADE, '$1  ')
    .replace(LIST_MARKER, ({ length }) => ' '.repeat(length));
  for (const match of blanked.matchAll(TOKEN_PATTERN)) {
    const [source, percentage, number, word] = match;
    const start = match.index;
    const end = start + source.length;
    if (word) {
      appendWord(tokens, word, start);
    } else if (percentage) {
      tokens.push(createToken('label', `${Number(percentage.replace(',', '.'))}%`, start, end));
    } else if (number && isLeanRatio(number)) {
      tokens.push(createToken('label', `${parseInt(number, 10)}%`, start, end));
    } else if (number) {
      tokens.push(createToken('number', number, start, end));
    } else {
      const symbol = SYMBOL_SPELLINGS[source] ?? source.replace(/[‐-―−]/, '-');
      tokens.push(createToken('symbol', symbol, start, end));
    }
  }
  return tokens;
}

export function joinWords(words: readonly Token[]): string {
  return words.map(({ text }) => text).join(' ');
}

export function joinRanges(ranges: readonly TextRange[]): TextRange {
  const start = Math.min(...ranges.map((range) => range.start));
  return { start, end: Math.max(...ranges.map(({ end }) => end)) };
}

export function getTextAt(tokens: readonly Token[], index: number): string {
  const token = tokens[index];
  return token && token.kind !== 'name' ? token.text : '';
}

/** Returns the index after the token at `index` if it is one of `texts`, otherwise `index`. */
export function skipToken(tokens: readonly Token[], index: number, ...texts: string[]): number {
  return texts.includes(getTextAt(tokens, index)) ? index + 1 : index;
}

/** Returns the index after `terms` if they start at `index`, hyphens aside; otherwise `index`. */
export function skipTerms(
  tokens: readonly Token[],
  index: number,
  terms: readonly string[],
): number {
  let cursor = index;
  const isMatch = terms.every((term) => {
    cursor = skipToken(tokens, cursor, '-') + 1;
    return tokens[cursor - 1]?.term === term;
  });
  return isMatch ? cursor : index;
}

/** True when no space separates the token at `index` from the previous one. */
export function isAttached(tokens: readonly Token[], index: number): boolean {
  return index > 0 && tokens[index]?.start === tokens[index - 1]?.end;
}
