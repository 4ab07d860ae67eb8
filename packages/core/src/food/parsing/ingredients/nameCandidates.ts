import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { isCyrillic } from '../text/terms';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { hasTrait, listRules } from './ingredientRules';
import { splitWords, type LineStructure } from './lineStructure';

const ALTERNATIVE_SEPARATOR = /^(or|and|&|\+|\/|in|или|и|либо|в|с|со|из)$/;
const MAX_CANDIDATE_COUNT = 6;
/** A percentage in a note selects a food whose fat differs from it by less than this share. */
const FAT_TOLERANCE = 0.2;

function splitAlternatives(words: readonly Word[]): Word[][] {
  return splitWords(words, ({ kind, text }) => kind !== 'name' && ALTERNATIVE_SEPARATOR.test(text));
}

function isWholeName(words: readonly Word[], lexicon: Lexicon, needsConnector = false): boolean {
  const match = matchName(words, lexicon, needsConnector ? null : undefined);
  return (
    isCompleteMatch(match) &&
    !match.unexplainedWords.some(isContentWord) &&
    (match.name.connector !== undefined || !needsConnector)
  );
}

/** Finds the one name that `alternatives` form, if the first is no name by itself. */
function findSharedName(
  alternatives: readonly Word[][],
  isPacked: boolean,
  lexicon: Lexicon,
): Word[] | undefined {
  const [first = [], second] = alternatives;
  // "Vegan or regular butter" may be dairy.
  const isPlantOption = first.every(({ term }) => lexicon.isInList(term, 'plantQualifier'));
  if (!second || isPlantOption) return undefined;
  if (isWholeName([...first, ...second], lexicon, true)) return [...first, ...second];
  // The alternatives may share the last one's noun: "chicken or vegetable stock".
  const hasOwnNoun = second.some(
    ({ kind, term }) =>
      kind === 'number' || (term === first.at(-1)?.term && first.some(isContentWord)),
  );
  const names = [second.slice(1), second.slice(-1), second.slice(1, 2)].flatMap((nouns) =>
    second.length > 1 && !hasOwnNoun ? [[...first, ...nouns]] : [],
  );
  // They may also follow their noun: "tortillas flour or corn".
  if (!isWholeName(first, lexicon)) names.push([...first.slice(-1), ...first.slice(0, -1)]);
  // "Fresh or canned chicken or beef broth" has two pairs of alternatives.
  return (
    names.find((words) => isWholeName(words, lexicon, isPacked)) ??
    (first.some(isContentWord) ? undefined : findSharedName(alternatives.slice(1), false, lexicon))
  );
}

/** Lists the word groups that may name the ingredient, the most likely first. */
export function listNameCandidates(line: LineStructure, lexicon: Lexicon): Word[][] {
  const noteRuns = line.noteRuns.slice(0, MAX_CANDIDATE_COUNT);
  const alternatives = splitAlternatives(line.nameWords).slice(0, MAX_CANDIDATE_COUNT);
  // In "peanut, canola or olive oil" the first note continues the alternatives.
  const listEnd = splitAlternatives(noteRuns[0] ?? []).slice(-1);
  const isList = line.nameWords.length === 1 && noteRuns[0]?.some(({ text }) => text === 'or');
  // "Black beans in seasoned sauce" are no black bean sauce.
  const isPacked = alternatives.length === 2 && line.nameWords.some(({ text }) => text === 'in');
  const sharedName = findSharedName(
    [...alternatives, ...(isList ? listEnd : [])],
    isPacked,
    lexicon,
  );
  if (sharedName) return [sharedName];
  // The first alternative may only modify the noun of the second: "lamb or beef stock".
  const listModifiedNames = (words: readonly Word[] = []): Word[][] => {
    const [first = [], nameWords = []] = splitAlternatives(words);
    if (nameWords.length < 2 || !words.some(({ text }) => text === 'or')) return [];
    const match = matchName(first, lexicon);
    const isModifier =
      !isCompleteMatch(match) ||
      hasTrait(listRules({ ...line, nameWords }, match.name.food, lexicon), 'madeFrom');
    return isModifier ? [nameWords] : [];
  };
  // A note may select a kind of the food: "(reduced fat)", "(прессованные)", "(филе)".
  const isQualifier = ({ kind, text, term }: Word): boolean =>
    kind === 'label' || lexicon.isInList(term, 'kindWord') || isCyrillic(text);
  const qualifiedNames = noteRuns.flatMap((run) => {
    const words = [...run, ...(alternatives[0] ?? [])];
    const match = run.every(isQualifier) ? matchFood(words, lexicon) : null;
    const fatRatio = (match?.food.per100g.fat ?? 0) / parseFloat(run[0]?.text ?? '');
    return match?.confidence === 'high' || Math.abs(fatRatio - 1) < FAT_TOLERANCE ? [words] : [];
  });
  return [
    ...qualifiedNames,
    ...listModifiedNames(line.nameWords),
    ...alternatives,
    ...listModifiedNames(noteRuns[0]),
    ...noteRuns.flatMap(splitAlternatives).filter((words) => isWholeName(words, lexicon)),
  ].slice(0, MAX_CANDIDATE_COUNT);
}
