import { readLineStructure } from '../../food/parsing/ingredients/lineStructure';
import { isCyrillic } from '../../food/parsing/text/terms';
import { scanTokens } from '../../food/parsing/text/tokens';
import { classifyToken, isContentWord, type Word } from '../../food/parsing/vocabulary/wordClasses';
import type { RecipeIngredient } from './recipe';

/** Derived words whose stems differ, and the term that they share. */
const TERM_ALIASES: readonly (readonly [RegExp, string])[] = [
  [/^кури[нц]/, 'куриц'],
  [/^говя[жд]/, 'говядин'],
  [/^свин/, 'свинин'],
  [/^карто[фш]/, 'картофел'],
  [/^греч(к|нев)/, 'гречк'],
  [/^ман(к|н)/, 'манк'],
  [/^перлов/, 'перловк'],
  [/^луковиц/, 'лук'],
  [/^морков/, 'морков'],
  [/^я[ий]ц/, 'яйц'],
  [/^(по|под)сол[ия]/, 'сол'],
  [/^(поперч|пер[е]?ц)/, 'перец'],
];
const RUSSIAN_ADJECTIVE = /(ый|ий|ой|ая|яя|ое|ее|ые|ие|ого|его|ых|их)$/;
/** Nouns that name an ingredient only together with another word of its name. */
const GENERIC_TERM = /^(mix|blend|powder|extract|смес)$/;
const UTENSIL = /^(pan|tin|pot|tray|sheet|cup|cooker)s?$|^dish/;

interface IngredientName {
  terms: Set<string>;
  nounTerms: Set<string>;
  headTerm: string | undefined;
}

export interface IngredientMention {
  /** The offset of the first word in the text. */
  start: number;
  /** The ingredients that fit equally well, such as the butter of the dough and of the filling. */
  ingredientIndexes: number[];
}

export type MentionFinder = (text: string) => IngredientMention[];

function scanAliasedWords(text: string): Word[] {
  return scanTokens(text).map((token) => ({
    ...classifyToken(token),
    term: TERM_ALIASES.find(([pattern]) => pattern.test(token.text))?.[1] ?? token.term,
  }));
}

function readIngredientName({ line, food }: RecipeIngredient): IngredientName {
  const lineWords = scanAliasedWords(line);
  const words = readLineStructure(lineWords).nameWords.filter(
    ({ wordClass }) => wordClass !== 'filler',
  );
  // In "1 lb skinless, boneless chicken" only the matched food tells which word is the name.
  const foodTerms = scanAliasedWords(food?.name[isCyrillic(line) ? 'ru' : 'en'] ?? '').map(
    ({ term }) => term,
  );
  const contentWords = lineWords.filter(
    (word) => isContentWord(word) && (words.includes(word) || foodTerms.includes(word.term)),
  );
  const nouns = contentWords.length > 0 ? contentWords : words.slice(-1);
  const head = nouns.find(({ text }) => isCyrillic(text) && !RUSSIAN_ADJECTIVE.test(text));
  return {
    terms: new Set([...words, ...nouns].map(({ term }) => term)),
    nounTerms: new Set(nouns.map(({ term }) => term)),
    headTerm: (head ?? nouns.at(-1))?.term,
  };
}

function isEnglishNoun(word: Word): boolean {
  return UTENSIL.test(word.text) || (isContentWord(word) && !isCyrillic(word.text));
}

/** The whole part is the number of words of `name` from `startIndex`; the fraction breaks ties. */
function scoreMention(name: IngredientName, words: readonly Word[], startIndex: number): number {
  let endIndex = startIndex;
  while (endIndex - startIndex < name.terms.size && name.terms.has(words[endIndex]?.term ?? ''))
    endIndex += 1;
  if (endIndex === startIndex) return 0;
  const terms = words.slice(startIndex, endIndex).map(({ term }) => term);
  const nounCount = terms.filter((term) => name.nounTerms.has(term)).length;
  const hasHead = terms.includes(name.headTerm ?? '');
  const nextWord = words[endIndex];
  // "Cake pan" does not mention cake flour.
  const isAttribute = !hasHead && nextWord && isEnglishNoun(nextWord);
  if (nounCount === 0 || isAttribute || terms.every((term) => GENERIC_TERM.test(term))) return 0;
  return terms.length + Math.min(1, nounCount / name.nounTerms.size) / 2 + (hasHead ? 0.25 : 0);
}

/** Returns a function that finds where a text names one of `ingredients`. */
export function createMentionFinder(ingredients: readonly RecipeIngredient[]): MentionFinder {
  const names = ingredients.map(readIngredientName);
  const knownTerms = new Set(names.flatMap(({ terms }) => [...terms]));
  return (text) => {
    const words = scanAliasedWords(text).filter((word) => word.text !== '-');
    const mentions: IngredientMention[] = [];
    let nextIndex = 0;
    words.forEach(({ start, term }, wordIndex) => {
      if (wordIndex < nextIndex || !knownTerms.has(term)) return;
      const scores = names.map((name) => scoreMention(name, words, wordIndex));
      const bestScore = Math.max(...scores);
      if (bestScore === 0) return;
      nextIndex = wordIndex + Math.floor(bestScore);
      mentions.push({
        start,
        ingredientIndexes: scores.flatMap((score, index) => (score === bestScore ? index : [])),
      });
    });
    return mentions;
  };
}
