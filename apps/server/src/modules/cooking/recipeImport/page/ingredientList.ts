import type { IngredientText } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  hasCookingInstruction,
  hasMeasure,
  isSubheading,
  removeStepNumber,
  removeTrailingColon,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { isFactLine } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { PageRow } from './pageLines';
import { hasCommonWord } from './parsePage';
import {
  findListHeading,
  hasOtherFoods,
  isNutritionTable,
  joinGroups,
  listGroups,
  listRowTexts,
  PANTRY_HEADING,
  scoreEntry,
  type RowGroup,
} from './rowGroups';

const MAX_STEP_DISTANCE = 3;
const MAX_PART_DISTANCE = 30;
const MAX_PART_COUNT = 8;
const MIN_LIST_SCORE = 6;

export interface IngredientList {
  ingredients: IngredientText[];
  startIndex: number;
  endIndex: number;
}

/** True when an instruction just below `list` names one of its entries. */
function isUsedByNextSteps(rows: readonly PageRow[], list: readonly RowGroup[]): boolean {
  const endIndex = list.at(-1)?.endIndex ?? 0;
  const listText = list.flatMap(listRowTexts).join(' ');
  return rows
    .slice(endIndex, endIndex + MAX_STEP_DISTANCE)
    .some(
      ({ text }) => hasCookingInstruction(removeStepNumber(text)) && hasCommonWord(text, listText),
    );
}

function scoreList(rows: readonly PageRow[], list: readonly RowGroup[]): number {
  const entries = list.flatMap((group) => group.rows);
  const startIndex = list[0]?.startIndex ?? 0;
  const heading = findListHeading(rows, list);
  const labelCount =
    Number(heading?.sectionKind === 'ingredients') + Number(entries[0]?.hint === 'ingredients') ||
    Number(entries.some(({ text }) => hasMeasure(text)) && isUsedByNextSteps(rows, list));
  if (entries.length < 2 || (labelCount === 0 && !entries.some(({ text }) => hasMeasure(text))))
    return 0;
  if (isNutritionTable(entries)) return 0;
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
  { isOnlyGroup, isAmongParts }: { isOnlyGroup: boolean; isAmongParts: boolean },
): IngredientText[] {
  // The name of a part may precede its own "Ingredients".
  const isPart = isAmongParts && rows[group.startIndex - 1]?.sectionKind === 'ingredients';
  const label = rows[group.startIndex - (isPart ? 2 : 1)];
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
    } else ingredients.push({ line: row.text.replace(/;$/, ''), section });
  });
  return ingredients;
}

/** True when `next` lists a further part of the recipe, below the steps of `list`. Another recipe has its own yield. */
function isNextPart(
  rows: readonly PageRow[],
  list: readonly RowGroup[],
  next: readonly RowGroup[],
): boolean {
  const gapRows = rows.slice(list.at(-1)?.endIndex, next[0]?.startIndex);
  return (
    gapRows.length <= MAX_PART_DISTANCE &&
    gapRows.some(({ text }) => hasCookingInstruction(removeStepNumber(text))) &&
    gapRows.slice(-2).some(({ isHeading, text }) => isHeading || isSubheading(text)) &&
    !gapRows.some(
      ({ text, sectionKind, headingLevel }) =>
        sectionKind === 'other' || headingLevel === 1 || isFactLine(text),
    ) &&
    hasOtherFoods(list, next)
  );
}

/** Returns the lists that alternate with steps around `best`. */
function listParts(
  rows: readonly PageRow[],
  lists: readonly RowGroup[][],
  best: RowGroup[],
): RowGroup[][] {
  let parts: RowGroup[][] = [];
  for (const list of lists.filter(
    ([group]) => group?.rows[0].signature === best[0]?.rows[0].signature,
  )) {
    if (isNextPart(rows, parts.at(-1) ?? list, list)) parts.push(list);
    else if (parts.includes(best)) break;
    else parts = [list];
  }
  return parts.slice(0, MAX_PART_COUNT);
}

/** Finds the run of rows that best resembles an ingredient list, or one for each part of a recipe. */
export function findIngredientLists(rows: readonly PageRow[]): IngredientList[] {
  const groups = listGroups(rows);
  const candidates = joinGroups(rows, groups)
    .map((list) => ({ list, score: scoreList(rows, list) }))
    .filter(({ score }) => score >= MIN_LIST_SCORE);
  const [best] = candidates.toSorted((first, second) => second.score - first.score);
  if (!best) return [];
  const parts = listParts(
    rows,
    candidates.map(({ list }) => list),
    best.list,
  );
  return parts.map((list) => {
    const endIndex = list.at(-1)?.endIndex ?? 0;
    const pantryGroup = groups.find(
      ({ startIndex }) =>
        list === best.list &&
        startIndex > endIndex &&
        PANTRY_HEADING.test(rows[startIndex - 1]?.text ?? ''),
    );
    return {
      ingredients: list
        .concat(pantryGroup ?? [])
        .flatMap((group) =>
          readGroup(rows, group, {
            isOnlyGroup: parts.length === 1 && list.length === 1,
            isAmongParts: parts.length > 1,
          }),
        ),
      startIndex: list[0]?.startIndex ?? 0,
      endIndex,
    };
  });
}
