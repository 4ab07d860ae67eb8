import { isCatalogFood, isMeat } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import type { FoodMatch } from '../matching/foodMatch';
import { resolveHomonym } from '../matching/homonyms';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { isCyrillic } from '../text/terms';
import { isCookingMethod } from '../vocabulary/modifiers';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';

const ALTERNATIVE_SEPARATOR = /^(or|and|&|\+|\/|in|или|и|либо|в|с|со|из)$/;
const FAT_CONTENT =
  /^((reduced|low|non)[ -]?fat|fat[ -]free|(extra )?lean|skim(med)?|(lean )?[\d.]+%( (fat|lean|жирности))?|обезжиренн[а-я]+)$/;
const PRECOOKED_MEAT = /\b(shredded|pulled)\b/;
const PRECOOKED_FOOD = /\bleftover\b|\b(measured|weighed) (after cooking|cooked)/;
const MAX_CANDIDATE_COUNT = 6;

function joinWords(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Omits a substitute that follows the name, as in "2 pears (or 4 canned halves)". */
function omitSubstitute({ nameWords }: LineStructure, lineWords: readonly Word[]): readonly Word[] {
  const nameEndOffset = nameWords[nameWords.length - 1]?.end ?? Infinity;
  const index = lineWords.findIndex(
    ({ text, start }) => start >= nameEndOffset && /^(or|или)$/.test(text),
  );
  return index < 0 ? lineWords : lineWords.slice(0, index);
}

function splitAlternatives(words: readonly Word[]): Word[][] {
  const alternatives: Word[][] = [[]];
  for (const word of words) {
    if (word.kind !== 'name' && ALTERNATIVE_SEPARATOR.test(word.text)) alternatives.push([]);
    else if (word.kind !== 'symbol') alternatives[alternatives.length - 1]?.push(word);
  }
  return alternatives.filter((alternative) => alternative.length > 0);
}

function isWholeName(words: readonly Word[], lexicon: Lexicon, needsConnector: boolean): boolean {
  const match = matchName(words, lexicon, needsConnector ? null : undefined);
  return (
    isCompleteMatch(match) &&
    !match.unexplainedWords.some(isContentWord) &&
    (match.name.connector !== undefined || !needsConnector)
  );
}

/** False when `words` match only the food with the nearest percentage, which may be far off. */
function hasExactPercentage(words: readonly Word[], lexicon: Lexicon): boolean {
  const nameTerms = matchName(words, lexicon)?.name.words.map(({ term }) => term) ?? [];
  return words.every(({ term }) => !term.endsWith('%') || nameTerms.includes(term));
}

/** Rewrites "5% fat" as the catalog labels it: "5%", or the lean "95%" for ground meat. */
function normalizeFatPercentage(words: readonly Word[], lexicon: Lexicon): Word[] {
  const index = words.findIndex(
    ({ text }, wordIndex) => text.endsWith('%') && words[wordIndex + 1]?.text === 'fat',
  );
  const name = joinWords(words);
  // The catalog labels mince by its fat, as British shops do.
  if (index < 0 || name.includes('mince')) return [...words];
  const fatPercent = parseFloat(words[index]?.text ?? '');
  const percent = name.includes('ground') ? 100 - fatPercent : fatPercent;
  return [
    ...words.slice(0, index),
    ...scanWords(`${percent}%`, lexicon),
    ...words.slice(index + 2),
  ];
}

/** Lists the word groups that may name the ingredient, the most likely first. */
function listCandidates({ nameWords, noteRuns }: LineStructure, lexicon: Lexicon): Word[][] {
  const alternatives = splitAlternatives(normalizeFatPercentage(nameWords, lexicon));
  const [first = [], second] = alternatives;
  if (second) {
    if (isWholeName([...first, ...second], lexicon, true)) return [[...first, ...second]];
    // The alternatives may share the last one's noun: "chicken or vegetable stock".
    const sharedName = [second.slice(1), second.slice(-1), second.slice(1, 2)]
      .map((nouns) => [...first, ...nouns])
      .find((words) => second.length > 1 && isWholeName(words, lexicon, false));
    if (sharedName) return [sharedName];
    // The alternatives may follow their noun: "tortillas flour or corn".
    const invertedName = [...first.slice(-1), ...first.slice(0, -1)];
    if (!isWholeName(first, lexicon, false) && isWholeName(invertedName, lexicon, false))
      return [invertedName];
  }
  // A note may state the fat content: "sour cream (reduced fat)".
  const qualifiedNames = noteRuns
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter((run) => FAT_CONTENT.test(joinWords(run)))
    .map((run) => normalizeFatPercentage([...run, ...first], lexicon))
    .filter((words) => isWholeName(words, lexicon, false) && hasExactPercentage(words, lexicon));
  return [
    ...qualifiedNames,
    ...alternatives,
    ...noteRuns.flatMap(splitAlternatives).filter((words) => isWholeName(words, lexicon, false)),
  ].slice(0, MAX_CANDIDATE_COUNT);
}

/** Adds what the rest of the line implies: a can holds the canned food. */
function addImpliedWords(
  words: readonly Word[],
  lineWords: readonly Word[],
  lexicon: Lexicon,
): Word[] {
  const isCanned = lineWords.some(({ text }) => /^(cans?|tins?|canned|банк[аи]|банок)$/.test(text));
  const impliedText = words.some(({ text }) => isCyrillic(text)) ? 'консервированный' : 'canned';
  return isCanned
    ? [...scanWords(impliedText, lexicon), ...words.filter(({ text }) => text !== 'roasted')]
    : [...words];
}

/** USDA rows have no link to their raw form, so the search is repeated with the word "raw". */
function matchRawReference(
  match: FoodMatch | null,
  words: readonly Word[],
  lexicon: Lexicon,
): FoodMatch | null {
  const isReference =
    match !== null && isCatalogFood(match.food) && match.food.kind === 'reference';
  return isReference && !words.some(({ term }) => isCookingMethod(term))
    ? matchFood([...scanWords('raw', lexicon), ...words], lexicon)
    : match;
}

/** Matches the ingredient of a line, in its raw or dry form unless the name says otherwise. */
export function matchIngredient(
  structure: LineStructure,
  lineWords: readonly Word[],
  lexicon: Lexicon,
): FoodMatch | null {
  const primaryWords = omitSubstitute(structure, lineWords);
  let bestMatch: FoodMatch | null = null;
  for (const words of listCandidates(structure, lexicon)) {
    const impliedWords = addImpliedWords(
      resolveHomonym(words, structure.measure, lexicon),
      primaryWords,
      lexicon,
    );
    const match = matchRawReference(matchFood(impliedWords, lexicon), impliedWords, lexicon);
    if (!match) continue;
    const isPrecooked =
      PRECOOKED_FOOD.test(joinWords(primaryWords)) ||
      (isMeat(match.food) && PRECOOKED_MEAT.test(joinWords(words)));
    const food = selectFoodForm(match, impliedWords, isPrecooked ? 'cooked' : 'raw', lexicon);
    const formMatch = { ...match, food };
    if (match.confidence !== 'low') return formMatch;
    bestMatch ??= formMatch;
  }
  return bestMatch;
}
