import {
  hasLeadingQuantity,
  isIngredientEnumeration,
  isProse,
  isQuantifiedIngredient,
  splitEnumeration,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { getSectionKind } from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import { listPageLines, type PageRow } from './pageLines';
import { isBlockElement, type Page, type PageElement } from './parsePage';
import { joinCells } from './rowCells';

const MIN_WRAPPED_LINE_LENGTH = 45;
const MAX_WRAPPER_DEPTH = 3;

function isPlainWrapper({ name, attributes }: PageElement): boolean {
  return (name === 'div' || name === 'p' || !isBlockElement(name)) && !attributes.class;
}

/** Rich-text editors wrap only some lines of a text in elements, which gives those no other role. */
function inheritSignatures(rows: readonly PageRow[]): PageRow[] {
  const signatures = new Map(rows.map(({ block, signature }) => [block, signature]));
  return rows.map((row) => {
    let { block, signature } = row;
    for (
      let depth = 0;
      depth < MAX_WRAPPER_DEPTH && isPlainWrapper(block) && block.parent;
      depth += 1
    ) {
      block = block.parent;
      signature = signatures.get(block) ?? signature;
    }
    return signature === row.signature ? row : { ...row, signature };
  });
}

/** Bold text is no heading among entries that start in bold, and an item that holds a list is one. */
function correctHeadings(rows: readonly PageRow[]): PageRow[] {
  const boldLists = new Set(
    rows
      .filter(({ text, startsInBold }) => startsInBold && hasLeadingQuantity(text))
      .map(({ block }) => block),
  );
  return rows.map((row, index) => {
    if (row.isHeading && !row.headingLevel && boldLists.has(row.block))
      return { ...row, isHeading: false };
    const holdsList = row.listItem && rows[index + 1]?.listItem?.parent?.parent === row.listItem;
    return holdsList && !isProse(row.text) && !isQuantifiedIngredient(row.text)
      ? { ...row, isHeading: true }
      : row;
  });
}

/** Joins the lines of a sentence that its author wrapped. */
function joinWrappedRows(rows: readonly PageRow[]): PageRow[] {
  const joinedRows: PageRow[] = [];
  rows.forEach((row, index) => {
    const [previousRow, joinedRow] = [rows[index - 1], joinedRows.at(-1)];
    const isContinuation =
      previousRow?.block === row.block &&
      (joinedRow?.text.length ?? 0) < RECIPE_LIMITS.stepLength &&
      !row.startsParagraph &&
      /^\p{Ll}/u.test(row.text) &&
      /[\p{L},]$/u.test(previousRow.text) &&
      /^\p{Lu}/u.test(joinedRow?.text ?? '') &&
      (previousRow.text.length >= MIN_WRAPPED_LINE_LENGTH || isProse(previousRow.text)) &&
      !isQuantifiedIngredient(previousRow.text);
    if (joinedRow && isContinuation) joinedRow.text += ` ${row.text}`;
    else joinedRows.push({ ...row });
  });
  return joinedRows;
}

/** Splits a paragraph that enumerates the ingredients below or after their heading into rows. */
function splitEnumerationRow(row: PageRow, previousRow: PageRow | undefined): PageRow[] {
  const [, label = '', text = row.text] = /^([^:]{1,40}): (.*)/.exec(row.text) ?? [];
  const labelRows = label
    ? [{ ...row, text: `${label}:`, sectionKind: getSectionKind(label) }]
    : [];
  const isLabelled = [previousRow, ...labelRows].some(
    (other) => other?.sectionKind === 'ingredients',
  );
  if (!isLabelled || row.listItem || !isIngredientEnumeration(text)) return [row];
  return [
    ...labelRows,
    ...splitEnumeration(text).map((entry) => ({ ...row, text: entry, startsParagraph: false })),
  ];
}

export function listPageRows(page: Page): PageRow[] {
  const rows = joinWrappedRows(correctHeadings(inheritSignatures(joinCells(listPageLines(page)))));
  return rows.flatMap((row, index) => splitEnumerationRow(row, rows[index - 1]));
}
