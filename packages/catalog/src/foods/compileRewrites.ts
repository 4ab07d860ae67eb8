import type {
  PatternElement,
  Rewrite,
  Vocabulary,
} from '@tarelka/core/food/catalog/vocabularyTypes';
import { WORD_TAGS } from '@tarelka/core/food/parsing/meal/rewrites';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { rewriteRows, senseRows, wordRows } from './vocabularyTables';

type ListTerms = (text: string) => string[];

const MAX_REPEAT_COUNT = 6;
const COUNT_RANGES: Record<string, [number, number]> = {
  '?': [0, 1],
  '*': [0, MAX_REPEAT_COUNT],
  '+': [1, MAX_REPEAT_COUNT],
};

/** Rows whose pattern is `@name` give a list of alternatives a name. */
const namedLists = new Map(
  rewriteRows.flatMap(({ pattern, replacement }) =>
    /^@\w+$/.test(pattern) ? [[pattern, replacement] as const] : [],
  ),
);

function compileTags(alternatives: string, listTerms: ListTerms): string[] {
  return alternatives.split('/').flatMap((text) => {
    const list = namedLists.get(text);
    if (list) return compileTags(list, listTerms);
    const tags =
      text in WORD_TAGS || text.startsWith('=') ? [text] : listTerms(text.replace(/^[$@].*/, ''));
    if (tags.length !== 1) throw new Error(`rewrites: "${text}" is no single word, tag or list`);
    return tags;
  });
}

/** Compiles elements such as `a/an?`, `$food+` and `!$number`. */
function compilePattern(pattern: string, listTerms: ListTerms): PatternElement[] {
  return Array.from(
    pattern.matchAll(/(!?)(\S+?)((?<!\/)[?*+])?(?= |$)/g),
    ([, negation, alternatives = '', repetition = '']) => [
      compileTags(alternatives, listTerms),
      ...(COUNT_RANGES[repetition] ?? [1, 1]),
      negation === '!',
    ],
  );
}

/** Compiles the rewrite rules, word senses and idioms, in this order of precedence. */
export function compileRewrites(
  listTerms: ListTerms,
): Pick<Vocabulary, 'rewrites' | 'rewriteIndexes'> {
  const compileText = (text: string): PatternElement[] =>
    listTerms(text).map((term) => [[term], 1, 1, false]);
  const rules = rewriteRows
    .filter(({ pattern }) => !namedLists.has(pattern))
    .map(({ pattern, replacement, region }): Rewrite => {
      const [, before = '', words = '', after = ''] =
        /^(?:(.*) < )?(.*?)(?: > (.*))?$/.exec(pattern) ?? [];
      return {
        before: compilePattern(before, listTerms).reverse(),
        words: compilePattern(words, listTerms),
        after: compilePattern(after, listTerms),
        region,
        replacement: replacement
          .split(/ ?(\$\d) ?/)
          .filter(Boolean)
          .map((part) => (part.startsWith('$') ? Number(part.slice(1)) - 1 : part)),
      };
    });
  const senses = senseRows.flatMap(({ words, after, region, meaning }) =>
    words.map((text): Rewrite => ({
      before: after.length > 0 ? compilePattern(`$any* ${after.join('/')}`, listTerms) : [],
      words: compileText(text),
      after: [],
      isWholeName: true,
      region,
      replacement: [meaning],
    })),
  );
  const idioms = wordRows
    .flatMap(({ list, words }) => (list === 'idiom' ? words : []))
    .map((text): Rewrite => ({ before: [], words: compileText(text), after: [], replacement: [] }));
  const rewrites = [
    ...rules,
    ...[...senses, ...idioms].sort((first, second) => second.words.length - first.words.length),
  ];
  const firstTags = rewrites.flatMap(({ words }, index) =>
    [...new Set(words[0]?.[0])].map((tag) => ({ tag, index })),
  );
  return {
    rewrites,
    rewriteIndexes: Array.from(
      groupBy(firstTags, ({ tag }) => tag),
      ([tag, group]) => [tag, group.map(({ index }) => index)],
    ),
  };
}
