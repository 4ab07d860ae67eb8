import {
  endsSentence,
  hasCookingInstruction,
  hasLeadingQuantity,
  isProse,
  removeStepNumber,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { isFactLine } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { getSectionKindByPrefix } from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import type { IngredientList } from './ingredientList';
import type { PageRow } from './pageLines';

const MAX_HEADING_DISTANCE = 6;
/** Step numbers, subheadings and photo credits lie between the steps of one list. */
const MAX_GAP_ROW_COUNT = 4;
/** Inside a container of steps, each step may be followed by its ingredients. */
const MAX_CONTAINED_GAP_ROW_COUNT = 15;
const MIN_SENTENCE_WORD_COUNT = 6;
/** What follows it in the same markup is no longer a step. */
const CLOSING_PHRASE = /(?:^enjoy|bon app[eé]tit|при[яе]тного аппетита|guten appetit)[!.) ]*$/i;

export interface StepRun {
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
  // The heading belongs to earlier steps, though an introduction may separate it from a list.
  const isEarlierStep = ({ listItem, text, isHeading }: PageRow): boolean =>
    listItem
      ? isProse(text)
      : !rows[index]?.listItem && !isHeading && endsSentence(text) && hasCookingInstruction(text);
  const heading =
    precedingRows.findLast((row) => row.sectionKind || isEarlierStep(row)) ?? precedingRows.at(-1);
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
  if (CLOSING_PHRASE.test(run.rows.at(-1)?.text ?? '')) return false;
  const isInStepContainer = run.rows[0].hint === 'steps';
  if (index - run.endIndex > (isInStepContainer ? MAX_CONTAINED_GAP_ROW_COUNT : MAX_GAP_ROW_COUNT))
    return false;
  if (isInStepContainer && rows[index]?.hint !== 'steps') return false;
  return !rows.slice(run.endIndex, index).some(({ text, sectionKind, headingLevel }) => {
    if (sectionKind) return sectionKind !== 'steps' || !run.heading;
    // Without a heading such as "Method", each stage has its own, as in "Day two".
    const isStageTitle =
      !run.heading &&
      list?.name === 'ol' &&
      headingLevel === rows[run.startIndex - 1]?.headingLevel &&
      rows[index - 1]?.text === text &&
      hasCookingInstruction(rows[index]?.text ?? '');
    const isStepTitle =
      isStageTitle ||
      isInStepContainer ||
      removeStepNumber(text) !== text ||
      (/^\d/.test(text) && /^\d/.test(rows[run.startIndex - 1]?.text ?? ''));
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

/** Lists the runs of sentences with one signature, outside `ingredientList`. */
export function listRuns(
  rows: readonly PageRow[],
  ingredientList: IngredientList | null,
): StepRun[] {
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
