import {
  hasLeadingQuantity,
  hasMeasure,
  isBareAmount,
  isNonIngredientFigure,
  isProse,
  isQuantifiedIngredient,
  isSubheading,
  removeStepNumber,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { isFactLine } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { isRepeatedList } from './listRepetition';
import type { PageRow } from './pageLines';
import { computeWordOverlap } from './parsePage';

/** Serving controls and unit switches often lie between a heading and its list. */
const MAX_HEADING_DISTANCE = 8;
const MAX_GAP_ROW_COUNT = 2;
const MAX_COMPARED_GROUP_COUNT = 8;
const MAX_NAME_OVERLAP = 0.6;
const MIN_NUTRITION_ROW_COUNT = 3;
const ENERGY_FIGURE = /\d ?(?:kcal|kj)\b/i;
const NUTRIENT_MASS = /\d ?m?g\b/i;
/** Meal kits list the staples that they do not deliver apart from the other ingredients. */
export const PANTRY_HEADING =
  /^(?:(?:from|in) your (?:pantry|kitchen|cupboard)|pantry (?:staples|items)|not included(?: in your \w+)?|(?:должно быть|понадобится) дома|dans votre cuisine|aus deiner küche|zelf toevoegen):?$/i;

/** Adjacent entries with one signature. `endIndex` is exclusive. */
export interface RowGroup {
  startIndex: number;
  endIndex: number;
  rows: [PageRow, ...PageRow[]];
}

function isListEntry({
  text,
  sectionKind,
  isHeading,
  isControl,
  listItem,
  hint,
}: PageRow): boolean {
  if (PANTRY_HEADING.test(text) || !/\p{L}/u.test(text)) return false;
  if (sectionKind || isSubheading(text) || isFactLine(text) || isBareAmount(text)) return false;
  if (isHeading || (isControl && !listItem)) return hasMeasure(text) && !isProse(text);
  return (hint === 'ingredients' && listItem !== null) || !isProse(removeStepNumber(text));
}

export function listGroups(rows: readonly PageRow[]): RowGroup[] {
  const groups: RowGroup[] = [];
  rows.forEach((row, index) => {
    const group = groups.at(-1);
    const isAdjacent =
      group?.endIndex === index &&
      (row.listItem !== null || !row.startsParagraph) &&
      group.rows[0].signature === row.signature &&
      group.rows[0].listItem?.parent === row.listItem?.parent;
    // A wordy entry still belongs to the `ul` that holds the entries before it.
    const isSibling = isAdjacent && row.listItem?.parent?.name === 'ul' && isProse(row.text);
    if (!isSibling && !isListEntry(row)) return;
    if (isAdjacent) {
      group.rows.push(row);
      group.endIndex += 1;
    } else groups.push({ startIndex: index, endIndex: index + 1, rows: [row] });
  });
  return groups;
}

export function scoreEntry({ text }: PageRow): number {
  if (isNonIngredientFigure(text)) return -2;
  if (!isQuantifiedIngredient(removeStepNumber(text))) return isProse(text) ? -1 : 0;
  return hasMeasure(text) ? 2 : 0.7;
}

export function listRowTexts({ rows }: RowGroup): string[] {
  return rows.map(({ text }) => text);
}

export function findListHeading(
  rows: readonly PageRow[],
  list: readonly RowGroup[],
): PageRow | undefined {
  const startIndex = list[0]?.startIndex ?? 0;
  return rows
    .slice(Math.max(0, startIndex - MAX_HEADING_DISTANCE), startIndex)
    .findLast(({ sectionKind, isControl }) => sectionKind && !isControl);
}

/** In any language, a nutrition table has an energy figure and otherwise masses. */
export function isNutritionTable(entries: readonly PageRow[]): boolean {
  const countEntries = (isMatch: (text: string) => boolean): number =>
    entries.filter(({ text }) => isMatch(text)).length;
  return (
    countEntries(isNonIngredientFigure) >= MIN_NUTRITION_ROW_COUNT ||
    (countEntries((text) => ENERGY_FIGURE.test(text)) > 0 &&
      countEntries((text) => NUTRIENT_MASS.test(text)) >= entries.length - 2)
  );
}

/** True when `group` is a further part of `list`, typically under a subheading. */
function continuesList(
  rows: readonly PageRow[],
  list: readonly RowGroup[],
  group: RowGroup,
): boolean {
  const previousGroup = list.at(-1);
  if (!previousGroup || group.startIndex - previousGroup.endIndex > MAX_GAP_ROW_COUNT) return false;
  const gapRows = rows.slice(previousGroup.endIndex, group.startIndex);
  const heading = findListHeading(rows, list);
  // "Ingredients" may follow a list of equipment, or repeat above each group.
  const endsList = ({ sectionKind, headingLevel }: PageRow): boolean =>
    headingLevel === 1 ||
    (sectionKind !== null && (sectionKind !== 'ingredients' || heading?.sectionKind === 'other'));
  if (gapRows.some(endsList)) return false;
  const isRepetition =
    list[0] !== undefined && isRepeatedList(listRowTexts(list[0]), listRowTexts(group));
  const score = sumBy(group.rows, scoreEntry);
  const listLevel = heading?.headingLevel ?? Infinity;
  const isLabelled =
    group.rows[0].hint === 'ingredients' ||
    gapRows.some(({ text, headingLevel }) => isSubheading(text) || (headingLevel ?? 0) > listLevel);
  const isAdjacentList =
    gapRows.length === 0 &&
    previousGroup.rows[0].listItem?.parent !== group.rows[0].listItem?.parent;
  return !isRepetition && (score > 0 || (score === 0 && (isLabelled || isAdjacentList)));
}

/** True for lines above the list, such as a credit, that have no amounts and no label. */
function isPreamble(rows: readonly PageRow[], list: readonly RowGroup[]): boolean {
  const [group] = list;
  return (
    list.length === 1 &&
    group !== undefined &&
    group.rows.every(
      (row) => !row.listItem && !row.hint && !hasMeasure(row.text) && !hasLeadingQuantity(row.text),
    ) &&
    !isSubheading(rows[group.startIndex - 1]?.text ?? '') &&
    findListHeading(rows, list)?.sectionKind !== 'ingredients'
  );
}

export function hasOtherFoods(first: readonly RowGroup[], second: readonly RowGroup[]): boolean {
  const [firstNames = '', secondNames = ''] = [first, second].map((groups) =>
    groups.flatMap(listRowTexts).join(' ').replace(/\d/g, ''),
  );
  return (
    Math.max(
      computeWordOverlap(firstNames, secondNames),
      computeWordOverlap(secondNames, firstNames),
    ) < MAX_NAME_OVERLAP
  );
}

/** A list that is set in columns may have other class names in each. */
function isNextColumn(list: readonly RowGroup[] | undefined, group: RowGroup): boolean {
  const previousGroup = list?.at(-1);
  return (
    previousGroup?.endIndex === group.startIndex &&
    [previousGroup, group].every(
      ({ rows }) => rows[0].listItem && rows.some(({ text }) => hasMeasure(text)),
    ) &&
    !isNutritionTable(group.rows) &&
    hasOtherFoods(list?.slice(0, MAX_COMPARED_GROUP_COUNT) ?? [], [group])
  );
}

/** Joins the groups that form one list, across its subheadings and columns. */
export function joinGroups(rows: readonly PageRow[], groups: readonly RowGroup[]): RowGroup[][] {
  const lists: RowGroup[][] = [];
  const latestLists = new Map<string, RowGroup[]>();
  for (const group of groups) {
    const list = isNextColumn(lists.at(-1), group)
      ? lists.at(-1)
      : latestLists.get(group.rows[0].signature);
    if (list && !isPreamble(rows, list) && continuesList(rows, list, group)) list.push(group);
    else {
      const newList = [group];
      lists.push(newList);
      latestLists.set(group.rows[0].signature, newList);
    }
  }
  return lists;
}
