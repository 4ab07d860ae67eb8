import type { Aisle } from '../../catalog/catalogTypes';
import { getAisle } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { isCompleteMatch, matchName } from '../matching/matchName';
import { scanWords } from '../matching/scanWords';
import { WORD_PATTERNS } from '../text/terms';
import { joinWords } from '../text/tokens';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';
import { hasWord } from './lineWords';

const ALTERNATIVE_SEPARATOR = /^(or|and|&|\+|\/|in|или|и|либо|в|с|со|из)$/;
const QUALIFYING_NOTE =
  /^((reduced|low|non)[ -]?fat|fat[ -]free|(extra )?lean|skim(med)?|(lean )?[\d.]+%( (fat|lean|жирности))?|skin on|with skin)( and bone)?$/;
const MAX_CANDIDATE_COUNT = 6;
/** A stated fat percentage selects a food whose own is at most this far from it. */
const MAX_PERCENTAGE_DIFFERENCE = 3;

/** Products that are named after what they are made from, and the aisles of those sources. */
const SOURCE_AISLES: readonly (readonly [RegExp, readonly Aisle[]])[] = [
  [/^(stock|broth|bouillon|fat|gravy|sausages?)$/, ['meat', 'seafood', 'produce', 'frozen']],
  [/^(juice|zest|jam|preserves)$/, ['produce']],
  [/^(flour|meal|starch)$/, ['grains', 'snacks', 'produce']],
  [/^(oil|extract)$/, ['snacks', 'produce', 'spices']],
  [/^vinegar$/, ['drinks', 'grains']],
];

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

/** False when `words` match only a food whose percentage is far from theirs. */
function hasNearPercentage(words: readonly Word[], lexicon: Lexicon): boolean {
  const [statedPercent, namePercent] = [words, matchName(words, lexicon)?.name.words ?? []].map(
    (list) => parseFloat(list.find(({ term }) => term.endsWith('%'))?.term ?? ''),
  ) as [number, number];
  const tolerance = Math.min(MAX_PERCENTAGE_DIFFERENCE, statedPercent / 5);
  return Number.isNaN(statedPercent) || Math.abs(statedPercent - namePercent) <= tolerance;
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

/** True when `first` only modifies the noun of `last`: "lamb or beef stock", "French or Greek olives". */
function isModifierOf(first: readonly Word[], last: readonly Word[], lexicon: Lexicon): boolean {
  if (last.length < 2) return false;
  const match = matchName(first, lexicon);
  if (!isCompleteMatch(match)) return true;
  const noun = last.at(-1)?.text ?? '';
  const [nounPattern, aisles = []] = SOURCE_AISLES.find(([pattern]) => pattern.test(noun)) ?? [];
  return (
    aisles.includes(getAisle(match.name.food)) &&
    isCompleteMatch(matchName(last.slice(0, -1), lexicon)) &&
    !first.some(({ text }) => text === 'water' || text === 'juice' || nounPattern?.test(text))
  );
}

/** Lists the second alternative of `words` if the first is only a modifier of its noun. */
function listModifiedNames(words: readonly Word[], lexicon: Lexicon): Word[][] {
  const [first = [], second = []] = hasWord(words, /^or$/) ? splitAlternatives(words) : [];
  return isModifierOf(first, second, lexicon) ? [second] : [];
}

/** Finds the one name that several alternatives form, if the first is no name by itself. */
function findSharedName(alternatives: readonly Word[][], lexicon: Lexicon): Word[] | undefined {
  const [first = [], second] = alternatives;
  if (!second) return undefined;
  if (isWholeName([...first, ...second], lexicon, true)) return [...first, ...second];
  // The alternatives may share the last one's noun: "chicken or vegetable stock".
  const sharedName = [second.slice(1), second.slice(-1), second.slice(1, 2)]
    .map((nouns) => [...first, ...nouns])
    .find((words) => second.length > 1 && isWholeName(words, lexicon, false));
  if (sharedName) return sharedName;
  // The alternatives may follow their noun: "tortillas flour or corn".
  const invertedName = [...first.slice(-1), ...first.slice(0, -1)];
  if (!isWholeName(first, lexicon, false) && isWholeName(invertedName, lexicon, false))
    return invertedName;
  // "Fresh or canned chicken or beef broth" has two pairs of alternatives.
  return first.some(isContentWord) ? undefined : findSharedName(alternatives.slice(1), lexicon);
}

/** True for a note that selects a kind of the food: "(reduced fat)", "(прессованные)". */
function isQualifyingNote(run: readonly Word[]): boolean {
  const note = joinWords(run);
  return (
    QUALIFYING_NOTE.test(note) || (run.length === 1 && WORD_PATTERNS.russianAdjective.test(note))
  );
}

/** Lists the word groups that may name the ingredient, the most likely first. */
export function listNameCandidates(
  { nameWords, noteRuns }: LineStructure,
  lexicon: Lexicon,
): Word[][] {
  const alternatives = splitAlternatives(normalizeFatPercentage(nameWords, lexicon)).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
  const sharedName = findSharedName(alternatives, lexicon);
  if (sharedName) return [sharedName];
  const [first = []] = alternatives;
  const qualifiedNames = noteRuns
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(isQualifyingNote)
    .map((run) => normalizeFatPercentage([...run, ...first], lexicon))
    .filter((words) => isWholeName(words, lexicon, false) && hasNearPercentage(words, lexicon));
  return [
    ...qualifiedNames,
    ...listModifiedNames(nameWords, lexicon),
    ...alternatives,
    // In "black, French or Greek olives" the noun ends the first note.
    ...listModifiedNames(noteRuns[0] ?? [], lexicon),
    ...noteRuns.flatMap(splitAlternatives).filter((words) => isWholeName(words, lexicon, false)),
  ].slice(0, MAX_CANDIDATE_COUNT);
}
