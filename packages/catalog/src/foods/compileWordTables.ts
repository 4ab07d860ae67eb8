import { stemWord } from '@tarelka/core/food/catalog/tokenizer';
import { CUES, type Vocabulary } from '@tarelka/core/food/catalog/vocabularyTypes';
import { buildRecord, groupBy } from '@tarelka/core/platform/common/collections';
import { cueRows, modifierRows, substituteRows, wordRows } from './vocabularyTables';

/**
 * Converts a cue phrase to a pattern over space-delimited words. `/` separates alternatives, `*`
 * matches any characters of a word, a final `?` makes the word optional, and `^` and `$` are anchors.
 */
function compileCuePhrase(phrase: string): string {
  const wordPatterns = phrase.split(' ').map((word) => {
    if (word === '^') return '^ ';
    if (word === '$') return word;
    const alternatives = word.replace(/\?$/, '').replaceAll('/', '|').replaceAll('*', '\\S*');
    return `(?:(?:${alternatives}) )${word.endsWith('?') ? '?' : ''}`;
  });
  return (phrase.startsWith('^') ? '' : ' ') + wordPatterns.join('');
}

function groupByTerm<Value>(pairs: readonly (readonly [string, Value])[]): [string, Value[]][] {
  return Array.from(
    groupBy(pairs, ([word]) => stemWord(word)),
    ([term, group]) => [term, group.map(([, value]) => value)],
  );
}

export function compileWordTables(): Pick<
  Vocabulary,
  'wordLists' | 'substitutes' | 'modifierRules' | 'cuePatterns'
> {
  return {
    wordLists: groupByTerm(
      wordRows.flatMap(({ list, words }) =>
        list === 'idiom' ? [] : words.map((word) => [word, list] as const),
      ),
    ),
    substitutes: groupByTerm(
      substituteRows.flatMap(({ words, substitutes }) =>
        words.flatMap((word) =>
          (substitutes.length > 0 ? substitutes : words).map(
            (substitute) => [word, stemWord(substitute)] as const,
          ),
        ),
      ),
    ),
    modifierRules: groupByTerm(
      modifierRows.flatMap(({ modifiers, categories, conditions, food, review }) => {
        const rule = {
          categories,
          rangesPer100g: conditions,
          foodId: food,
          isGuess: review === 'yes',
        };
        return modifiers.map((word) => [word, rule] as const);
      }),
    ),
    cuePatterns: buildRecord(CUES, (cue) => {
      const phrases = cueRows.flatMap((row) => (row.cue === cue ? row.phrases : []));
      return phrases.map(compileCuePhrase).join('|');
    }),
  };
}
