import type { LocalizedText } from '../../platform/common/language';
import { stemWord, tokenizeText } from '../catalog/tokenizer';
import { ICON_KEYWORDS } from './iconKeywords';

export const DEFAULT_FOOD_ICON = 'forkAndKnifeWithPlate';
export type FoodIconName = keyof typeof ICON_KEYWORDS | typeof DEFAULT_FOOD_ICON;

/** What follows a separator is a filling, a side or a qualifier. */
const CLAUSE_SEPARATOR = /[,(]|\s(?:with|in|on|and|без|в|и|на|с|со)\s/i;
const CYRILLIC_PATTERN = /[а-я]/i;

let iconsByKeyword: Map<string, FoodIconName> | undefined;

function listStems(text: string): string[] {
  return tokenizeText(text).map(stemWord);
}

function findKeywordIcon(keyword: string): FoodIconName | undefined {
  iconsByKeyword ??= new Map(
    Object.entries(ICON_KEYWORDS).flatMap(([icon, keywords]) =>
      keywords.split(' ').map((text) => [listStems(text).join(' '), icon as FoodIconName] as const),
    ),
  );
  return iconsByKeyword.get(keyword);
}

/** The head noun is the last keyword of an English clause and the first of a Russian one. */
function findClauseIcon(clause: string): FoodIconName | undefined {
  const icons = listStems(clause).flatMap(
    (stem, index, stems) =>
      findKeywordIcon(`${stems[index - 1]} ${stem}`) ??
      findKeywordIcon(`${stem} ${stems[index + 1]}`) ??
      findKeywordIcon(stem) ??
      [],
  );
  return icons.at(CYRILLIC_PATTERN.test(clause) ? 0 : -1);
}

/** Uses only `name`, so that products, custom foods and entries need no catalog lookup. */
export function selectFoodIcon(name: LocalizedText): FoodIconName {
  for (const clause of `${name.en},${name.ru}`.split(CLAUSE_SEPARATOR)) {
    const icon = findClauseIcon(clause);
    if (icon) return icon;
  }
  return DEFAULT_FOOD_ICON;
}
