import { findMeasureUnit, findPortionSize } from '../measureUnits';
import { createTermLookup, splitWordList } from '../text/terms';
import type { Token } from '../text/tokens';
import measures from '../vocabulary/measures.json' with { type: 'json' };

export function parseFraction(text: string): number {
  const [numerator, denominator = 1] = text.normalize('NFKD').split(/[/⁄∕]/);
  return Number(numerator) / Number(denominator);
}

function createValueMap(wordsByValue: Record<string, string>): ReadonlyMap<string, number> {
  return new Map(
    Object.entries(wordsByValue).flatMap(([value, words]) =>
      splitWordList(words).map((word) => [word, parseFraction(value)] as const),
    ),
  );
}

export const CARDINAL_WORDS = createValueMap(measures.cardinals);
/** Words that stand alone or multiply a preceding number: "half", "two thirds", "2 dozen". */
export const FACTOR_WORDS = createValueMap(measures.factors);
const findMultiplierText = createTermLookup(measures.multipliers);

/** Returns the factor of "a double portion" or "тройной эспрессо". */
export function findMultiplier(term: string): number | undefined {
  const text = findMultiplierText(term);
  return text && Number(text);
}

export function isNumeral({ kind, text }: Token): boolean {
  return (
    kind === 'number' || (kind === 'word' && (CARDINAL_WORDS.has(text) || FACTOR_WORDS.has(text)))
  );
}

/** True for a number, a unit or a size. */
export function isAmountToken(token: Token): boolean {
  return isNumeral(token) || !!(findMeasureUnit(token.term) ?? findPortionSize(token.term));
}
