import type { Lexicon } from '../matching/lexicon';
import { isNumeral } from '../measures/numberWords';
import { readQuantity } from '../measures/quantities';
import { findMeasureUnit, isExactUnit } from '../measureUnits';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import { FILLER_WORDS, type Word } from '../vocabulary/wordClasses';
import type { Statement } from './statements';

/** The share of the foods in `statement`, or else of the food before it, that the user ate. */
export interface EatenShare {
  statement: Statement;
  share: number;
  doubt: 'amount' | 'food' | null;
}

function hasEatingVerb({ words }: Statement): boolean {
  return words.some(({ text }) => WORD_PATTERNS.eatingVerb.test(text));
}

/** Lists the statements about food that the user did not eat: "wanted pizza but had a salad". */
export function listUneatenStatements(
  statements: readonly Statement[],
  { hasCue }: Lexicon,
): Statement[] {
  const lastFoodIndex = statements.findLastIndex(({ hasFood }) => hasFood);
  const lastContrastIndex = statements.findLastIndex(
    (statement, index) =>
      index <= lastFoodIndex && (hasCue(statement.text, 'contrast') || hasEatingVerb(statement)),
  );
  let isUneaten = false;
  return statements.filter((statement, index) => {
    const { text, hasFood } = statement;
    const isContinued =
      isUneaten && /^ (and|и) /.test(text) && !hasEatingVerb(statement) && !/ (i|я) /.test(text);
    const isDenied = hasCue(statements[index + 1]?.text ?? '', 'denial');
    isUneaten =
      hasFood &&
      (isContinued ||
        hasCue(text, 'refusal') ||
        (isDenied && hasCue(text, 'purchase')) ||
        ((isDenied || index < lastContrastIndex) && hasCue(text, 'wish')));
    return isUneaten;
  });
}

/** True for a Russian verb that may mean something other than eating a portion: "откусила". */
function isUnknownVerb({ text, term, wordClass }: Word, { isInList }: Lexicon): boolean {
  const isVerb = wordClass === 'filler' && isCyrillic(text) && WORD_PATTERNS.proseEnding.test(text);
  if (!isVerb || FILLER_WORDS.has(text) || WORD_PATTERNS.eatingVerb.test(text)) return false;
  return !isInList(term, 'mealVerb') && !isInList(term, 'adverbialNoun');
}

/** Reads "only ate half", "shared a pizza" and the wishes and vague amounts that need a review. */
export function readEatenShare(statement: Statement, lexicon: Lexicon): EatenShare | null {
  const { words, text, hasFood } = statement;
  const { hasCue } = lexicon;
  const isLeftover = hasCue(text, 'leftover');
  const hasOnlyProse = words.every((word) => word.wordClass === 'filler' || isNumeral(word));
  if (hasOnlyProse && (isLeftover || hasEatingVerb(statement) || hasCue(text, 'eatenPart'))) {
    const fraction = words.map((_, index) => readQuantity(words, index)?.value).find(Boolean) ?? 1;
    if (fraction < 1)
      return { statement, share: isLeftover ? 1 - fraction : fraction, doubt: null };
  }
  if (hasCue(text, 'halved')) return { statement, share: 0.5, doubt: 'amount' };
  const units = words.flatMap(({ term }) => findMeasureUnit(term) ?? []);
  const mayBeUneaten = hasCue(text, 'wish') || words.some((word) => isUnknownVerb(word, lexicon));
  if (hasCue(text, 'vagueFood') || (hasFood && mayBeUneaten))
    return { statement, share: 1, doubt: 'food' };
  const isVague =
    (hasCue(text, 'vagueAmount') && !units.some(isExactUnit)) ||
    (hasCue(text, 'largePortion') && units.length === 0 && !words.some(isNumeral)) ||
    (hasFood && isLeftover);
  return isVague ? { statement, share: 1, doubt: 'amount' } : null;
}
