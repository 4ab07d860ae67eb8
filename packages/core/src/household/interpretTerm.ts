import type { Catalog, CatalogFood, FoodGroup } from '../catalog/catalogTypes';
import { findMentions, listNameStems, listStems, type Mention } from './foodNameIndex';
import { listPresetGroups, type FoodTerm } from './foodTerms';
import { NEUTRAL_PHRASES } from './presetNames';

/** Words around a food in a typed term, as in "no onions" or "аллергия на арахис". */
const FILLER_WORDS =
  'no not any all without free allergy allergic intolerance intolerant to of i we hate dislike like love eat dont ' +
  'без не нет нельзя на аллергия непереносимость все любой люблю любим ем едим';

/** A name with one of these, such as "sugar-free syrup", mentions a food that is absent. */
const NEGATIONS = 'free, without, no, без';

export interface TermMeaning {
  groups: FoodGroup[];
  /** The foods whose name contains the term, the closest first. */
  foods: CatalogFood[];
  /** Word stems that must all occur in a text for it to match. */
  phrases: string[][];
}

export function containsPhrase(stems: readonly string[], phrases: readonly string[][]): boolean {
  return phrases.some((phrase) => phrase.every((stem) => stems.includes(stem)));
}

/** Returns the name of `food` in the other language, without a qualifier that `stems` lacks. */
function translateName(stems: readonly string[], food: CatalogFood): string[] {
  const name = (stems[0] ?? '') >= 'а' ? food.name.en : food.name.ru;
  const headStems = listStems(name.replace(/[,(].*/, ''));
  return headStems.length >= stems.length ? headStems : listStems(name);
}

function listPhrases({ stems, food }: Mention): string[][] {
  return food ? [stems, translateName(stems, food)] : [stems];
}

function listNamedFoods(phrases: readonly string[][], catalog: Catalog): CatalogFood[] {
  if (phrases.length === 0) return [];
  const unrelatedPhrases = `${NEUTRAL_PHRASES}, ${NEGATIONS}`
    .split(',')
    .map(listStems)
    .filter((unrelated) => !phrases.some((phrase) => containsPhrase(phrase, [unrelated])));
  return catalog
    .listCuratedFoods()
    .filter((food) =>
      listNameStems(food).some(
        (stems) => containsPhrase(stems, phrases) && !containsPhrase(stems, unrelatedPhrases),
      ),
    );
}

/** Resolves `term` to allergen or diet groups, and to foods by their names in both languages. */
export function interpretTerm(term: FoodTerm, catalog: Catalog): TermMeaning {
  if ('preset' in term) return { groups: listPresetGroups(term.preset), foods: [], phrases: [] };
  const fillerStems = listStems(FILLER_WORDS);
  const stems = listStems(term.text).filter((stem) => !fillerStems.includes(stem));
  const mentions = findMentions(stems, catalog).flatMap(
    (mention) =>
      mention.members?.split(',').flatMap((name) => findMentions(listStems(name), catalog)) ??
      mention,
  );
  const foodMentions = mentions.filter(({ presets }) => presets.length === 0);
  const phrases = (mentions.length > 0 ? foodMentions.flatMap(listPhrases) : [stems]).filter(
    (phrase) => phrase.length > 0,
  );
  return {
    groups: [...new Set(mentions.flatMap(({ presets }) => presets.flatMap(listPresetGroups)))],
    foods: [
      ...new Set([
        ...foodMentions.flatMap(({ food }) => food ?? []),
        ...listNamedFoods(phrases, catalog),
      ]),
    ],
    phrases,
  };
}
