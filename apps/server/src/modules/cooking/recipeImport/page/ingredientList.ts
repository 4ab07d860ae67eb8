import type { IngredientText } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  hasMeasure,
  isBareAmount,
  isNonIngredientFigure,
  isProse,
  isQuantifiedIngredient,
  isSubheading,
  removeStepNumber,
  removeTrailingColon,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { isFactLine } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { PageRow } from './pageRows';

/** Serving controls and unit switches often lie between a heading and its list. */
const MAX_HEADING_DISTANCE = 8;
const MAX_GAP_ROW_COUNT = 2;
const MIN_LIST_SCORE = 6;
const MIN_NUTRITION_ROW_COUNT = 3;
/** Meal kits list the staples that they do not deliver apart from the other ingredients. */
const PANTRY_HEADING =
  /^(?:(?:from|in) your (?:pantry|kitchen|cupboard)|pantry (?:staples|items)|not included(?: in your \w+)?|(?:должно быть|понадобится) дома|dans votre cuisine|aus deiner küche|zelf toevoegen):?$/i;

/** Adjacent entries with one signature. `endIndex` is exclusive. */
interface RowGroup {
  startIndex: number;
  endIndex: number;
  rows: [PageRow, ...PageRow[]];
}

export interface IngredientList {
  ingredients: IngredientText[];
  startIndex: number;
  endIndex: number;
}

function isListEntry({
  text,
  sectionKind,
  isHeading,
  isControl,
  listItem,
  hint,
}: PageRow): boolean {
  if (PANTRY_HEADING.test(text)) return false;
  if (sectionKind || isSubheading(text) || isFactLine(text) || isBareAmount(text)) return false;
  if (isHeading || (isControl && !listItem)) return hasMeasure(text) && !isProse(text);
  return (hint === 'ingredients' && listItem !== null) || !isProse(removeStepNumber(text));
}

function listGroups(rows: readonly PageRow[]): RowGroup[] {
  const groups: RowGroup[] = [];
  rows.forEach((row, index) => {
    const group = groups.at(-1);
    const isAdjacent = group?.endIndex === index && group.rows[0].signature === row.signature;
    // A wordy entry still belongs to the `ul` that holds the entries before it.
    const isSibling =
      isAdjacent &&
      row.listItem?.parent?.name === 'ul' &&
      row.listItem.parent === group.rows[0].listItem?.parent &&
      isProse(row.text);
    if (!isSibling && !isListEntry(row)) return;
    if (isAdjacent) {
      group.rows.push(row);
      group.endIndex += 1;
    } else groups.push({ startIndex: index, endIndex: index + 1, rows: [row] });
  });
  return groups;
}

function scoreEntry({ text }: PageRow): number {
  if (isNonIngredientFigure(text)) return -2;
  if (!isQuantifiedIngredient(removeStepNumber(text))) return isProse(text) ? -1 : 0;
  return hasMeasure(text) ? 2 : 0.7;
}

/** Pages repeat a list for another screen size or in other units. */
function hasSameFoodNames(first: RowGroup, second: RowGroup): boolean {
  const listLastWords = ({ rows }: RowGroup): string =>
    rows.map(({ text }) => text.match(/\p{L}{3,}/gu)?.at(-1)).join();
  return (
    second.rows.length > 1 &&
    first.rows.length === second.rows.length &&
    listLastWords(first) === listLastWords(second)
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
  if (gapRows.some(({ sectionKind }) => sectionKind && sectionKind !== 'ingredients')) return false;
  const isRepetition = list[0] !== undefined && hasSameFoodNames(list[0], group);
  const score = sumBy(group.rows, scoreEntry);
  const isLabelled =
    group.rows[0].hint === 'ingredients' || gapRows.some(({ text }) => isSubheading(text));
  return !isRepetition && (score > 0 || (score === 0 && isLabelled));
}

function scoreList(rows: readonly PageRow[], list: readonly RowGroup[]): number {
  const entries = list.flatMap((group) => group.rows);
  const startIndex = list[0]?.startIndex ?? 0;
  const heading = rows
    .slice(Math.max(0, startIndex - MAX_HEADING_DISTANCE), startIndex)
    .findLast(({ sectionKind, isControl }) => sectionKind && !isControl);
  const labelCount =
    Number(heading?.sectionKind === 'ingredients') + Number(entries[0]?.hint === 'ingredients');
  if (entries.length < 2 || (labelCount === 0 && !entries.some(({ text }) => hasMeasure(text))))
    return 0;
  if (entries.filter(({ text }) => isNonIngredientFigure(text)).length >= MIN_NUTRITION_ROW_COUNT)
    return 0;
  const plainEntryCount = entries.filter(({ isControl }) => !isControl).length;
  const isUnderHeading = rows[startIndex - 1]?.sectionKind === 'ingredients';
  return (
    sumBy(entries, scoreEntry) * (1 + labelCount) +
    Math.min(plainEntryCount, 3) * (labelCount + Number(isUnderHeading))
  );
}

function readGroup(
  rows: readonly PageRow[],
  group: RowGroup,
  isOnlyGroup: boolean,
): IngredientText[] {
  const label = rows[group.startIndex - 1];
  const isSectionName =
    label &&
    !label.sectionKind &&
    !isFactLine(label.text) &&
    (isSubheading(label.text) || (label.isHeading && label.headingLevel !== 1 && !isOnlyGroup));
  const section = isSectionName ? removeTrailingColon(label.text) : null;
  const ingredients: IngredientText[] = [];
  const hasSeveralItems = group.rows[0].listItem !== group.rows.at(-1)?.listItem;
  group.rows.forEach((row, index) => {
    const ingredient = ingredients.at(-1);
    if (ingredient && hasSeveralItems && row.listItem === group.rows[index - 1]?.listItem) {
      ingredient.line += ` ${row.text}`;
    } else ingredients.push({ line: row.text, section });
  });
  return ingredients;
}

/** Finds the run of rows that best resembles an ingredient list. */
export function findIngredientList(rows: readonly PageRow[]): IngredientList | null {
  const lists: RowGroup[][] = [];
  const latestLists = new Map<string, RowGroup[]>();
  const groups = listGroups(rows);
  for (const group of groups) {
    const list = latestLists.get(group.rows[0].signature);
    if (list && continuesList(rows, list, group)) list.push(group);
    else {
      const newList = [group];
      lists.push(newList);
      latestLists.set(group.rows[0].signature, newList);
    }
  }
  const [best] = lists
    .map((list) => ({ list, score: scoreList(rows, list) }))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_LIST_SCORE) return null;
  const endIndex = best.list.at(-1)?.endIndex ?? 0;
  const pantryGroup = groups.find(
    ({ startIndex }) =>
      startIndex > endIndex && PANTRY_HEADING.test(rows[startIndex - 1]?.text ?? ''),
  );
  return {
    ingredients: best.list
      .concat(pantryGroup ?? [])
      .flatMap((group) => readGroup(rows, group, best.list.length === 1)),
    startIndex: best.list[0]?.startIndex ?? 0,
    endIndex,
  };
}
