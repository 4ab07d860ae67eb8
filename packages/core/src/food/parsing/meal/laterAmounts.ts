import type { Lexicon } from '../matching/lexicon';
import { getTextAt } from '../text/tokens';
import { isSubjectOrMeal } from '../vocabulary/circumstances';
import { isConnectorWord, readConnector } from '../vocabulary/connectors';
import { isContentWord, isFoodWord, type Word } from '../vocabulary/wordClasses';
import { findIngredients } from './dishIngredients';
import { getPhraseRange, hasExplicitMeasure, type Mention } from './phrase';

const COPULA = /^(was|were|weighed|был[аои]?|весил[аои]?)$/;
const MAX_PREDICATE_LENGTH = 8;

export function isCopula({ text }: Word): boolean {
  return COPULA.test(text);
}

/** Reorders "the bread was 2 slices of rye" as "the was 2 slices of rye bread", which is one phrase. */
export function moveSubjects(sentenceWords: readonly Word[]): Word[] {
  const words = [...sentenceWords];
  sentenceWords.forEach((subject, index) => {
    if (
      getTextAt(words, index - 1) !== 'the' ||
      !isContentWord(subject) ||
      !COPULA.test(getTextAt(words, index + 1))
    )
      return;
    let endIndex = index + 2;
    while (
      endIndex < Math.min(words.length, index + MAX_PREDICATE_LENGTH) &&
      !readConnector(words, endIndex)
    )
      endIndex += 1;
    const predicate = words.slice(index + 1, endIndex);
    if (predicate.some(({ text }) => text === 'of'))
      words.splice(index, endIndex - index, ...predicate, subject);
  });
  return words;
}

/** True for "the rice was about 200 g" and "half of the fries". */
function isBackReference({ measure, words }: Mention, text: string): boolean {
  const precedingWords = text.slice(0, measure?.start).trimEnd().toLowerCase().split(' ').slice(-3);
  const hasCopula = precedingWords.some((word) => COPULA.test(word));
  return (
    words.some((word) => word.text === 'the') ||
    (hasCopula && !precedingWords.some((word) => isSubjectOrMeal(word) || isConnectorWord(word)))
  );
}

/**
 * Gives an amount that follows its food to that food: "pasta with pesto, the pasta was 200 g", or to
 * the dish that has it as an ingredient: "a turkey sandwich. The turkey was 60 g".
 */
export function applyLaterAmounts(
  mentions: readonly Mention[],
  text: string,
  lexicon: Lexicon,
): Mention[] {
  const results: Mention[] = [];
  for (const mention of mentions) {
    const { match, measure } = mention;
    // "scrambled eggs with cheese, 3 eggs".
    const isRepeated =
      mention.relation === 'comma' &&
      mention.words.filter(isFoodWord).length === 1 &&
      mention.words.every(({ text: word }) => !isSubjectOrMeal(word)) &&
      results.slice(-2).some((other) => !other.measure && other.match?.head === match?.head);
    if (!match || !hasExplicitMeasure(mention) || !(isRepeated || isBackReference(mention, text))) {
      results.push(mention);
      continue;
    }
    const sameIndex = results.findLastIndex((other) => other.match?.head === match.head);
    const dishIndex = results.findLastIndex(
      (other) => other.match && findIngredients(other.match.food, match, lexicon).length > 0,
    );
    const sameMention = results[sameIndex];
    if (sameMention) {
      const { start } = getPhraseRange(sameMention);
      const range = { start, end: start };
      const variants = mention.words.filter(({ wordClass }) => wordClass === 'variant');
      results[sameIndex] = {
        ...sameMention,
        measure: measure && { ...measure, ...range },
        words: [...sameMention.words, ...variants.map((word) => ({ ...word, ...range }))],
      };
    } else if (dishIndex >= 0) {
      results.splice(dishIndex + 1, 0, { ...mention, relation: 'with', isIngredientAmount: true });
    } else {
      results.push(mention);
    }
  }
  return results;
}
