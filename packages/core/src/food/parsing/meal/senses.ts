import type { WordSense } from '../../catalog/vocabularyTypes';
import type { Lexicon } from '../matching/lexicon';
import { scanWords } from '../matching/scanWords';
import { hasNameWithTerms } from '../matching/spelling';
import { readQuantity } from '../measures/quantities';
import { skipTerms, skipToken, type TextRange } from '../text/tokens';
import { readConnector } from '../vocabulary/connectors';
import { isFoodWord, type Word } from '../vocabulary/wordClasses';

const CONTEXT_WORD_COUNT = 7;

/** Scans words that the text implies at `range`. */
export function scanImpliedWords(
  text: string,
  { start, end }: TextRange,
  lexicon: Lexicon,
): Word[] {
  return scanWords(text, lexicon).map((word) => ({ ...word, start, end }));
}

function hasSense(
  words: readonly Word[],
  index: number,
  sense: WordSense,
  lexicon: Lexicon,
): boolean {
  const { terms, contextTerms, region = lexicon.region } = sense;
  const endIndex = skipTerms(words, index, terms);
  const context = words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index).reverse();
  const [previous, firstConjunct] = context;
  const nextWords = words.slice(skipToken(words, endIndex, '-'), endIndex + CONTEXT_WORD_COUNT);
  return (
    endIndex > index &&
    region === lexicon.region &&
    !(isFoodWord(previous) && !readConnector(words, index) && !readQuantity(words, index - 1)) &&
    !isFoodWord(nextWords.find(({ wordClass }) => wordClass !== 'neutral')) &&
    (contextTerms.length === 0 ||
      (previous?.text !== ',' && context.some(({ term }) => contextTerms.includes(term)))) &&
    // "Fish and chips" is a name of its own.
    !(
      /^(and|&|n)$/.test(previous?.text ?? '') &&
      hasNameWithTerms(firstConjunct?.term ?? '', terms[0] ?? '', lexicon)
    )
  );
}

/** Replaces the phrases whose meaning depends on their context or the region: "a glass of red". */
export function expandSenses(words: readonly Word[], lexicon: Lexicon): Word[] {
  const results: Word[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] as Word;
    const sense = lexicon.senses
      .get(word.term)
      ?.find((candidate) => hasSense(words, index, candidate, lexicon));
    index = sense ? skipTerms(words, index, sense.terms) : index + 1;
    const range = { start: word.start, end: words[index - 1]?.end ?? word.end };
    results.push(...(sense ? scanImpliedWords(sense.meaning, range, lexicon) : [word]));
  }
  return results;
}
