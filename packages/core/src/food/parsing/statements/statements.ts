import { WORD_PATTERNS } from '../text/terms';
import { joinWords, type TextRange } from '../text/tokens';
import { isContentWord, type Word } from '../vocabulary/wordClasses';

/** The words between two punctuation marks or conjunctions. */
export interface Statement extends TextRange {
  /** Includes the mark or conjunction that opens the statement. */
  words: Word[];
  text: string;
  sentenceIndex: number;
  /** The offset at which the previous statement ends. */
  previousEnd: number;
  hasFood: boolean;
}

const SENTENCE_END = /^[.;!?\n]$/;

function isBoundary({ kind, text }: Word): boolean {
  return kind !== 'name' && (SENTENCE_END.test(text) || WORD_PATTERNS.conjunction.test(text));
}

/** Returns the normalized words with a space before and after each, as cues read them. */
export function formatCueText(words: readonly Word[]): string {
  return ` ${joinWords(words)} `;
}

export function splitStatements(sentenceWords: readonly Word[]): Statement[] {
  const groups: Word[][] = [];
  for (const word of sentenceWords) {
    if (isBoundary(word) || groups.length === 0) groups.push([]);
    groups.at(-1)?.push(word);
  }
  let sentenceIndex = 0;
  return groups.map((words, index) => {
    if (SENTENCE_END.test(words[0]?.text ?? '')) sentenceIndex += 1;
    const end = Math.max(...words.map((word) => word.end));
    return {
      words,
      text: formatCueText(words),
      sentenceIndex,
      previousEnd: index === 0 ? 0 : (words[0]?.start ?? 0),
      hasFood: words.some(isContentWord),
      start: words.find((word) => !isBoundary(word))?.start ?? end,
      end,
    };
  });
}
