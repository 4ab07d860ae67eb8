import {
  endsSentence,
  hasCookingInstruction,
  hasLeadingQuantity,
  isProse,
  removeStepNumber,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { isFactLine } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { getSectionKindByPrefix } from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { IngredientList } from './ingredientList';
import type { PageRow } from './pageRows';

const MAX_HEADING_DISTANCE = 6;
/** Step numbers, subheadings and photo credits lie between the steps of one list. */
const MAX_GAP_ROW_COUNT = 4;
/** Inside a container of steps, each step may be followed by its ingredients. */
const MAX_CONTAINED_GAP_ROW_COUNT = 15;
const SATURATION_LENGTH = 1200;
const MIN_EVIDENCE = 2;
const MIN_SENTENCE_WORD_COUNT = 6;
/** Evidence of a step in any language: an oven temperature or a number of minutes. */
const COOKING_FIGURE = /\d ?(?:[°º⁰]|min|мин)/i;

interface StepRun {
  startIndex: number;
  endIndex: number;
  rows: [PageRow, ...PageRow[]];
  /** The steps heading just above the run. */
  heading: PageRow | undefined;
  /** True below a label such as "Step 1". */
  hasStepLabel: boolean;
  /** True below a heading such as "Notes" or "Comments". */
  isInOtherSection: boolean;
}

function listPrecedingRows(rows: readonly PageRow[], index: number): PageRow[] {
  return rows.slice(Math.max(0, index - MAX_HEADING_DISTANCE), index);
}

function findStepHeading(rows: readonly PageRow[], index: number): PageRow | undefined {
  const precedingRows = listPrecedingRows(rows, index);
  const heading =
    precedingRows.findLast(
      ({ sectionKind, listItem, text }) => sectionKind || (listItem && isProse(text)),
    ) ?? precedingRows.at(-1);
  if (!heading || getSectionKindByPrefix(heading.text) !== 'steps') return undefined;
  // "Preparation" may be a subheading of "Method".
  return (
    precedingRows.find(
      ({ sectionKind, headingLevel }) => sectionKind === 'steps' && headingLevel,
    ) ?? heading
  );
}

function isStepLabel({ text }: PageRow): boolean {
  return /\p{L}/u.test(text) && removeStepNumber(text) === '';
}

function continuesRun(rows: readonly PageRow[], run: StepRun, index: number): boolean {
  const list = rows[index]?.listItem?.parent;
  if (list && list === run.rows.at(-1)?.listItem?.parent) return true;
  const isInStepContainer = run.rows[0].hint === 'steps';
  if (index - run.endIndex > (isInStepContainer ? MAX_CONTAINED_GAP_ROW_COUNT : MAX_GAP_ROW_COUNT))
    return false;
  if (isInStepContainer && rows[index]?.hint !== 'steps') return false;
  return !rows.slice(run.endIndex, index).some(({ text, sectionKind, headingLevel }) => {
    if (sectionKind) return sectionKind !== 'steps' || !run.heading;
    const isStepTitle = isInStepContainer || removeStepNumber(text) !== text;
    return (
      !isStepTitle && headingLevel !== null && headingLevel <= (run.heading?.headingLevel ?? 2)
    );
  });
}

/** Finds the run that the list item at `index` continues below a label such as "Step 2", in other markup. */
function findLabelledRun(
  rows: readonly PageRow[],
  runs: readonly StepRun[],
  index: number,
): StepRun | undefined {
  if (!rows[index]?.listItem || !listPrecedingRows(rows, index).some(isStepLabel)) return undefined;
  return runs
    .slice(-MAX_GAP_ROW_COUNT)
    .findLast(({ hasStepLabel, rows: [firstRow] }) => hasStepLabel && firstRow.listItem);
}

function isStepSentence(text: string, { listItem }: PageRow, previousRow?: PageRow): boolean {
  if (endsSentence(text)) return true;
  // A list item may end with the ingredients of its step.
  if (listItem && listItem === previousRow?.listItem && hasLeadingQuantity(text)) return false;
  const isInStepList = previousRow?.sectionKind === 'steps' || text.endsWith(';');
  return isProse(text) || (isInStepList && text.split(' ').length >= MIN_SENTENCE_WORD_COUNT);
}

function listRuns(rows: readonly PageRow[], ingredientList: IngredientList | null): StepRun[] {
  const runs: StepRun[] = [];
  const latestRuns = new Map<string, StepRun>();
  rows.forEach((row, index) => {
    if (ingredientList && index >= ingredientList.startIndex && index < ingredientList.endIndex) {
      latestRuns.clear();
      return;
    }
    const text = removeStepNumber(row.text);
    const isLabel = row.sectionKind || row.isControl || (row.isHeading && !endsSentence(text));
    if (isLabel || !/\p{L}/u.test(text) || isFactLine(text)) return;
    const isSentence = isStepSentence(text, row, rows[index - 1]);
    const run = latestRuns.get(row.signature) ?? findLabelledRun(rows, runs, index);
    if (run && continuesRun(rows, run, index)) {
      if (!isSentence && (!row.listItem || row.listItem === run.rows.at(-1)?.listItem)) return;
      run.rows.push(row);
      run.endIndex = index + 1;
      latestRuns.set(row.signature, run);
    } else if (isSentence || row.listItem?.parent?.name === 'ol') {
      const heading = findStepHeading(rows, index);
      const isInOtherSection =
        listPrecedingRows(rows, index).findLast(
          ({ sectionKind, isControl }) => sectionKind && !isControl,
        )?.sectionKind === 'other';
      const newRun: StepRun = {
        startIndex: index,
        endIndex: index + 1,
        rows: [row],
        heading,
        hasStepLabel: listPrecedingRows(rows, index).some(isStepLabel),
        isInOtherSection,
      };
      runs.push(newRun);
      latestRuns.set(row.signature, newRun);
    }
  });
  return runs;
}

function isNumbered({ text, listItem }: PageRow): boolean {
  return listItem?.parent?.name === 'ol' || removeStepNumber(text) !== text;
}

function scoreRun(run: StepRun, ingredientList: IngredientList | null): number {
  const computeShare = (isMatch: (row: PageRow) => boolean): number =>
    run.rows.filter(isMatch).length / run.rows.length;
  const distance = run.startIndex - (ingredientList?.endIndex ?? Infinity);
  const evidence =
    (run.heading || run.hasStepLabel ? 3 : 0) -
    (run.isInOtherSection ? 2 : 0) +
    2 * computeShare(({ hint }) => hint === 'steps') +
    computeShare(isNumbered) +
    3 *
      computeShare(
        ({ text }) => hasCookingInstruction(removeStepNumber(text)) || COOKING_FIGURE.test(text),
      ) +
    (distance >= 0 ? 1 + 2 / (1 + distance / MAX_HEADING_DISTANCE) : 0);
  const textLength = sumBy(run.rows, ({ text }) => text.length);
  return evidence < MIN_EVIDENCE
    ? 0
    : evidence ** 1.5 * Math.min(textLength, SATURATION_LENGTH) ** 0.5;
}

/** Finds the run of rows that best resembles the steps. */
export function findSteps(
  rows: readonly PageRow[],
  ingredientList: IngredientList | null,
): string[] {
  const [best] = listRuns(rows, ingredientList)
    .map((run) => ({ run, score: scoreRun(run, ingredientList) }))
    .sort((first, second) => second.score - first.score);
  if (!best?.score) return [];
  const steps = best.run.rows.map(({ text }) => text);
  // Responsive layouts repeat the whole list.
  const repetitionIndex = steps.indexOf(best.run.rows[0].text, 1);
  return repetitionIndex > 0 ? steps.slice(0, repetitionIndex) : steps;
}
