import type { PatternElement, Rewrite } from '../../catalog/vocabularyTypes';
import type { Lexicon } from '../matching/lexicon';
import { scanWords } from '../matching/scanWords';
import { hasNameWithTerms } from '../matching/spelling';
import { isNumeral } from '../measures/numberWords';
import { findMeasureUnit, findPortionSize, isExactUnit } from '../measureUnits';
import { findMonth } from '../statements/slots';
import { WORD_PATTERNS } from '../text/terms';
import { isAttached, joinWords } from '../text/tokens';
import { readConnector } from '../vocabulary/connectors';
import { isContentWord, isFoodWord, type Word } from '../vocabulary/wordClasses';

/** Stands for the positions before and after the text. */
const EDGE: Word = { kind: 'symbol', wordClass: 'filler', text: '.', term: '.', start: 0, end: 0 };

export const WORD_TAGS: Record<string, (word: Word, lexicon: Lexicon) => boolean> = {
  $any: ({ text }) => text !== '.',
  $end: (word) => readConnector([word], 0) !== null,
  $number: isNumeral,
  $unit: ({ kind, term }) => kind === 'word' && findMeasureUnit(term) !== undefined,
  $exactUnit: ({ term }) => isExactUnit(findMeasureUnit(term)),
  $size: ({ term }) => findPortionSize(term) !== undefined,
  $month: ({ term }) => findMonth(term) !== undefined,
  $ate: ({ text }) => WORD_PATTERNS.eatingVerb.test(text),
  $filler: (word) =>
    word.wordClass === 'filler' && word.kind === 'word' && !readConnector([word], 0),
  $modifier: ({ wordClass }) => wordClass === 'neutral' || wordClass === 'variant',
  $content: (word) => isContentWord(word) && !isNumeral(word),
  $dish: ({ term }, lexicon) => lexicon.getNoun(term).isCompositeDish,
};

/** Matches `pattern` greedily from `index`; returns the index at which each element ends. */
function matchPattern(
  pattern: readonly PatternElement[],
  words: readonly Word[],
  index: number,
  step: 1 | -1,
  lexicon: Lexicon,
): number[] | null {
  if (!pattern[0]) return [];
  const [tags, minCount, maxCount, isNegated] = pattern[0];
  const isMatch = (word = EDGE): boolean =>
    isNegated !==
    tags.some(
      (tag) =>
        tag === word.term ||
        (tag[0] === '=' && tag.slice(1) === word.text) ||
        (tag[0] === '$' && WORD_TAGS[tag]?.(word, lexicon)),
    );
  let count = 0;
  while (count < maxCount && isMatch(words[index + count * step])) count += 1;
  for (; count >= minCount; count -= 1) {
    const endIndexes = matchPattern(pattern.slice(1), words, index + count * step, step, lexicon);
    if (endIndexes) return [index + count * step, ...endIndexes];
  }
  return null;
}

/** False when a neighbor extends the name, as in "tortilla chips" and "fish and chips". */
function isWholeName(words: Word[], index: number, endIndex: number, lexicon: Lexicon): boolean {
  const [conjunct, previous = EDGE, first] = [words[index - 2], words[index - 1], words[index]];
  if (isFoodWord(words.slice(endIndex).find(({ wordClass }) => wordClass !== 'neutral')))
    return false;
  return /^(and|&|n)$/.test(previous.text)
    ? !hasNameWithTerms(conjunct?.term ?? '', first?.term ?? '', lexicon)
    : !isFoodWord(previous) || isNumeral(previous) || readConnector(words, index) !== null;
}

/** Returns the words that replace those from `index` to `endIndex`, if `rewrite` matches. */
function applyRewrite(
  rewrite: Rewrite,
  words: Word[],
  index: number,
  lexicon: Lexicon,
): { replacement: Word[]; endIndex: number } | null {
  const endIndexes = matchPattern(rewrite.words, words, index, 1, lexicon) ?? [];
  const endIndex = endIndexes.at(-1);
  if (
    !endIndex ||
    (rewrite.region ?? lexicon.region) !== lexicon.region ||
    !matchPattern(rewrite.before, words, index - 1, -1, lexicon) ||
    !matchPattern(rewrite.after, words, endIndex, 1, lexicon) ||
    (rewrite.isWholeName && !isWholeName(words, index, endIndex, lexicon))
  )
    return null;
  const matched = words.slice(index, endIndex);
  const hideWord = (word: Word): Word => ({ ...word, kind: 'name', wordClass: 'filler' });
  if (rewrite.replacement.length === 0) return { endIndex, replacement: matched.map(hideWord) };
  const getElement = (elementIndex: number): Word[] =>
    words.slice(endIndexes[elementIndex - 1] ?? index, endIndexes[elementIndex]);
  const getText = (_: string, position: string): string =>
    joinWords(getElement(Number(position) - 1)).trim();
  const parts = rewrite.replacement.map((part) =>
    typeof part === 'string' ? part.replace(/#(\d)/g, getText) : getElement(part),
  );
  // New words take the range of the words that they replace.
  const removed = matched.filter((word) => !parts.flat().includes(word));
  const { start } = removed[0] ?? matched[0] ?? EDGE;
  const end = removed.at(-1)?.end ?? matched[0]?.end ?? start;
  const replacement = parts.flatMap((part) =>
    typeof part === 'string'
      ? scanWords(part, lexicon).map((word) => ({ ...word, start, end }))
      : part,
  );
  return { replacement, endIndex };
}

/** Applies the catalog's rewrites in one pass, after removing the hyphens inside compounds. */
export function rewriteWords(sentenceWords: readonly Word[], lexicon: Lexicon): Word[] {
  const words = sentenceWords.filter(
    ({ text }, index) =>
      text !== '-' ||
      !isAttached(sentenceWords, index + 1) ||
      isNumeral(sentenceWords[index + 1] ?? EDGE),
  );
  const results: Word[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] as Word;
    let result: ReturnType<typeof applyRewrite> = null;
    const tags = [
      `=${word.text}`,
      word.term,
      isNumeral(word) ? '$number' : '',
      findMonth(word.term) ? '$month' : '',
    ];
    for (const rewrite of tags.flatMap(lexicon.listRewrites))
      result ??= applyRewrite(rewrite, words, index, lexicon);
    results.push(...(result?.replacement ?? [word]));
    index = result?.endIndex ?? index + 1;
  }
  return results;
}
