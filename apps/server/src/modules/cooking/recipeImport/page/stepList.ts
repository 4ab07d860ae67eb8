import {
  endsSentence,
  hasCookingInstruction,
  isPromotion,
  isSubheading,
  removeStepNumber,
  removeTrailingColon,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { isFactLine } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { getSectionKind } from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { IngredientList } from './ingredientList';
import { joinLines } from './markupCompletion';
import type { PageRow } from './pageLines';
import { hasCommonWord } from './parsePage';
import { listRuns, type StepRun } from './stepRuns';

/** The number of rows below the ingredients at which the evidence of being near them halves. */
const HALVING_DISTANCE = 6;
const SATURATION_LENGTH = 1200;
const MIN_EVIDENCE = 2;
const MAX_COMPARED_LIST_LENGTH = 2000;
/** Evidence of a step in any language: an oven temperature or a number of minutes. */
const COOKING_FIGURE = /\d ?(?:[°º⁰]|min|мин)/i;
const PERSONAL_REMARK = /\b(?:I|me|my|post)\b|(?:^| )(?:я|меня|мо[йяеиё]|спасибо|друзья)[ ,!]/i;

function isNumbered({ text, listItem }: PageRow): boolean {
  return listItem?.parent?.name === 'ol' || removeStepNumber(text) !== text;
}

function hasCookingEvidence({ text }: PageRow): boolean {
  return hasCookingInstruction(removeStepNumber(text)) || COOKING_FIGURE.test(text);
}

function scoreRun(
  run: StepRun,
  ingredientList: IngredientList | null,
  isNextToList: boolean,
): number {
  const computeShare = (isMatch: (row: PageRow) => boolean): number =>
    run.rows.filter(isMatch).length / run.rows.length;
  const distance = run.startIndex - (ingredientList?.endIndex ?? Infinity);
  const evidence =
    (run.heading || run.hasStepLabel ? 3 : 0) -
    (run.isInOtherSection ? 2 : 0) +
    2 * computeShare(({ hint }) => hint === 'steps') +
    computeShare(isNumbered) +
    3 * computeShare(hasCookingEvidence) +
    (isNextToList ? 2 : 0) +
    (distance >= 0 ? 1 + 2 / (1 + distance / HALVING_DISTANCE) : 0);
  const textLength = sumBy(run.rows, ({ text }) => text.length);
  return evidence < MIN_EVIDENCE
    ? 0
    : evidence ** 1.5 * Math.min(textLength, SATURATION_LENGTH) ** 0.5;
}

/** Removes a label that shares a paragraph with the first step: "Method. Boil the rice." */
function removeInlineHeading(text: string): string {
  const [label = '', words = ''] = /^([^.:]{1,30})[.:] /.exec(text) ?? [];
  return getSectionKind(words) === 'steps' ? text.slice(label.length) : text;
}

/** Returns the texts of `stepRows`, with the subheadings and the steps in other markup among them. */
function readSteps(
  rows: readonly PageRow[],
  stepRows: readonly PageRow[],
  heading: PageRow | undefined,
): string[] {
  const stepRowSet = new Set(stepRows);
  const isStepRow = (row: PageRow | undefined): boolean => row !== undefined && stepRowSet.has(row);
  const spannedRows = rows.slice(
    Math.max(0, rows.findIndex(isStepRow) - 1),
    rows.findLastIndex(isStepRow) + 1,
  );
  return spannedRows.flatMap((row, index) => {
    if (isStepRow(row)) return removeInlineHeading(row.text);
    const text = removeStepNumber(row.text).replace(/^\d{1,2} ?(?=\p{Lu})/u, '');
    if (row.sectionKind || row.isControl || row === heading || !/\p{L}/u.test(text)) return [];
    if (index > 0 && !row.isHeading && endsSentence(text) && hasCookingInstruction(text))
      return row.text;
    const isTitle =
      (row.isHeading || isSubheading(text)) &&
      isStepRow(spannedRows[index + 1]) &&
      (index > 0 || heading);
    return isTitle && !isFactLine(text) ? `${removeTrailingColon(text)}:` : [];
  });
}

/** Removes the paragraphs around the steps: an article's introduction, its tips and other news. */
function trimRun({ rows, heading }: StepRun, ingredientList: IngredientList | null): PageRow[] {
  if (rows.some(({ listItem, hint }) => listItem || hint === 'steps')) return rows;
  const listText = joinLines(ingredientList?.ingredients ?? []).slice(0, MAX_COMPARED_LIST_LENGTH);
  const isStep = (row: PageRow): boolean =>
    !isPromotion(row.text) &&
    getSectionKind(row.text.split(':', 1)[0] ?? '') !== 'other' &&
    (!PERSONAL_REMARK.test(row.text) ||
      isNumbered(row) ||
      hasCookingEvidence(row) ||
      hasCommonWord(row.text, listText));
  return rows.slice(heading ? 0 : rows.findIndex(isStep), rows.findLastIndex(isStep) + 1);
}

/** Reads the run of rows from `minIndex` that best resembles the steps. */
function readBestRun(
  rows: readonly PageRow[],
  ingredientList: IngredientList | null,
  minIndex = 0,
): string[] {
  const runs = listRuns(rows, ingredientList).filter(({ startIndex }) => startIndex >= minIndex);
  const nextRun = runs.find(
    (run) =>
      run.startIndex >= (ingredientList?.endIndex ?? Infinity) &&
      (run.rows.length > 1 || run.heading) &&
      run.rows.some((row) => isNumbered(row) || hasCookingEvidence(row)),
  );
  const [best] = runs
    .map((run) => ({ run, score: scoreRun(run, ingredientList, run === nextRun) }))
    .sort((first, second) => second.score - first.score);
  if (!best?.score) return [];
  const stepRows = trimRun(best.run, ingredientList);
  // Responsive layouts repeat the whole list.
  const repetitionIndex = stepRows.findIndex(
    ({ text }, index) => index > 0 && text === stepRows[0]?.text,
  );
  return readSteps(
    rows,
    repetitionIndex > 0 ? stepRows.slice(0, repetitionIndex) : stepRows,
    best.run.heading,
  );
}

/** Finds the steps. Those of each of several parts lie between its list and the next. */
export function findSteps(rows: readonly PageRow[], lists: readonly IngredientList[]): string[] {
  if (lists.length < 2) return readBestRun(rows, lists[0] ?? null);
  return lists.flatMap((list, index) =>
    readBestRun(rows.slice(0, lists[index + 1]?.startIndex), list, list.endIndex),
  );
}
