import type { TextRange } from '../text/tokens';
import { isContentWord, type Word } from '../vocabulary/wordClasses';

/** The words between two punctuation marks or conjunctions. */
export interface Statement extends TextRange {
  /** Includes the mark or conjunction that opens the statement. */
  words: Word[];
  /** The normalized words, with a space before and after each. */
  text: string;
  sentenceIndex: number;
  /** The offset at which the previous statement ends. */
  previousEnd: number;
  hasFood: boolean;
}

const SENTENCE_END = /^[.;!?\n]$/;
const CONJUNCTION = /^(,|and|but|so|then|plus|и|но|а|потом|плюс|поэтому)$/;

function isBoundary({ kind, text }: Word): boolean {
  return kind !== 'name' && (SENTENCE_END.test(text) || CONJUNCTION.test(text));
}

export function splitStatements(sentenceWords: readonly Word[]): Statement[] {
  const groups: Word[][] = [];
  for (const [index, word] of sentenceWords.entries()) {
    // "То же, что вчера" is one statement.
    const isComparison = /^(что|как)$/.test(sentenceWords[index + 1]?.text ?? '');
    // Dictation has no commas: "wanted cake ate an apple".
    const isNewPredicate =
      /^(ate|съел[аи]?)$/.test(word.text) && sentenceWords[index - 1]?.wordClass === 'content';
    // A comma and the conjunction after it open one statement.
    const isOpened = sentenceWords[index - 1]?.text === ',' && /^(but|но)$/.test(word.text);
    if ((isBoundary(word) && !isComparison && !isOpened) || isNewPredicate || groups.length === 0)
      groups.push([]);
    groups[groups.length - 1]?.push(word);
  }
  let sentenceIndex = 0;
  return groups.map((words, index) => {
    if (SENTENCE_END.test(words[0]?.text ?? '')) sentenceIndex += 1;
    const end = Math.max(...words.map((word) => word.end));
    return {
      words,
      text: ` ${words.map(({ text }) => text).join(' ')} `,
      sentenceIndex,
      previousEnd: index === 0 ? 0 : (words[0]?.start ?? 0),
      hasFood: words.some(isContentWord),
      start: words.find((word) => !isBoundary(word))?.start ?? end,
      end,
    };
  });
}
