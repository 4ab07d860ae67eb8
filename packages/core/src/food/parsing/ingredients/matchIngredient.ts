import { isCatalogFood } from '../foodTraits';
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
const MAX_CANDIDATE_COUNT = 6;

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

/** Lists the word groups that may name the ingredient, the most likely first. */
function listCandidates({ nameWords, noteRuns }: LineStructure, lexicon: Lexicon): Word[][] {
  const alternatives = splitAlternatives(nameWords);
  const [first = [], second] = alternatives;
  if (second) {
    if (isWholeName([...first, ...second], lexicon, true)) return [[...first, ...second]];
    // The alternatives may share the last one's noun: "chicken or vegetable stock".
    const sharedName = [second.slice(1), second.slice(-1), second.slice(1, 2)]
      .map((nouns) => [...first, ...nouns])
      .find((words) => second.length > 1 && isWholeName(words, lexicon, false));
    if (sharedName) return [sharedName];
  }
  return [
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
  let bestMatch: FoodMatch | null = null;
  for (const words of listCandidates(structure, lexicon)) {
    const impliedWords = addImpliedWords(
      resolveHomonym(words, structure.measure, lexicon),
      lineWords,
      lexicon,
    );
    const match = matchRawReference(matchFood(impliedWords, lexicon), impliedWords, lexicon);
    if (!match) continue;
    const formMatch = { ...match, food: selectFoodForm(match, impliedWords, 'raw', lexicon) };
    if (match.confidence !== 'low') return formMatch;
    bestMatch ??= formMatch;
  }
  return bestMatch;
}
