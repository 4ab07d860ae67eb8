import type { Catalog } from '../../food/catalog/catalogTypes';
import { isWithinEditDistance } from '../../food/catalog/matchWords';
import { isStopWord, stemWord } from '../../food/catalog/tokenizer';
import { listNameStems, listStems } from './foodNameIndex';
import { PRESET_NAMES } from './presetNames';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
const SEARCH_RESULT_COUNT = 5;
/** Letters that sound alike at the start of a word. */
const CONFUSED_INITIALS = ['ао', 'еиэя', 'ck', 'cs', 'ao'];

function hasSameInitial(word: string, candidate: string): boolean {
  const initials = [word.charAt(0), candidate.charAt(0)];
  return (
    initials[0] === initials[1] ||
    CONFUSED_INITIALS.some((letters) => initials.every((letter) => letters.includes(letter)))
  );
}

function listCandidateStems(word: string, catalog: Catalog): string[] {
  const kindNames = [...catalog.getTaxonomy().namesByFirstStem.values()]
    .flat()
    .filter(({ type }) => type === 'kind');
  const foods = catalog.searchNames(word, {
    language: word >= 'а' ? 'ru' : 'en',
    limit: SEARCH_RESULT_COUNT,
  });
  return [...kindNames.map(({ stems }) => stems), ...foods.flatMap(listNameStems)].flat();
}

/**
 * Returns the stem of `word`, or if no name has it, of the word that it misspells. Groups take
 * precedence over kinds and foods, so that "diary" is dairy.
 */
export function correctSpelling(word: string, catalog: Catalog): string {
  const stem = stemWord(word);
  if (
    word.length < MIN_LENGTH_FOR_ONE_TYPO ||
    isStopWord(word) ||
    catalog.getTaxonomy().namesByFirstStem.has(stem) ||
    catalog.hasStem(stem)
  )
    return stem;
  const presetStems = listStems(Object.values(PRESET_NAMES).join());
  if (presetStems.includes(stem)) return stem;
  const candidates = [...presetStems, ...listCandidateStems(word, catalog)].filter((candidate) =>
    hasSameInitial(word, candidate),
  );
  // A typo in an ending, as in "egss", defeats the stemmer.
  const findCandidate = (editCount: number): string | undefined =>
    candidates.find(
      (candidate) =>
        isWithinEditDistance(stem, candidate, editCount, false) ||
        isWithinEditDistance(word, `${candidate}s`, editCount, false),
    );
  return (
    findCandidate(0) ??
    findCandidate(1) ??
    (word.length >= MIN_LENGTH_FOR_TWO_TYPOS ? findCandidate(2) : undefined) ??
    stem
  );
}
