import {
  isAmountCell,
  isIngredientEnumeration,
  isProse,
  splitEnumeration,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import {
  getSectionKind,
  getSectionKindByPrefix,
  type SectionKind,
} from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { collapseWhitespace, isBlockElement, type Page, type PageElement } from './parsePage';

const MAX_ROW_COUNT = 20_000;
const MAX_CELL_COUNT = 4;
const MAX_HEADING_LENGTH = 90;
const INGREDIENT_HINT = /ingr(?:[eé]d|\b|_)|zutat/i;
const STEP_HINT = /instruction|direction(?!-(?:x|row|col))|method|step|preparation|zubereit/i;
const BOILERPLATE_HINT =
  /(?:^|\s)(?:comments?(?:[-_]?(?:list|area|section|body))?|sr-only|screen-reader-text|visually-?hidden|wp-caption-text|nutrition(?:[-_](?:facts|table|list|info))?)(?:\s|$)/i;

/** What an element inherits from its ancestors. */
interface Context {
  element: PageElement;
  parent: Context | undefined;
  block: PageElement;
  listItem: PageElement | null;
  /** The section that the nearest class name or id suggests. */
  hint: SectionKind | null;
  headingLevel: number | null;
  isBold: boolean;
  isControl: boolean;
  isBoilerplate: boolean;
}

/** One visible line of a page, or several cells that form one list entry. */
export interface PageRow extends Pick<Context, 'block' | 'listItem' | 'hint' | 'headingLevel'> {
  text: string;
  offset: number;
  /** Equal for the entries of one list. */
  signature: string;
  isHeading: boolean;
  /** True when the whole row is a link or a button. */
  isControl: boolean;
  sectionKind: SectionKind | null;
}

function createContext(element: PageElement, parent: Context | undefined): Context {
  const { name, attributes } = element;
  const isRoot = name === 'body' || name === 'html' || name === 'article';
  const labels = isRoot ? '' : `${attributes.class ?? ''} ${attributes.id ?? ''}`;
  const [hasIngredientHint, hasStepHint] = [INGREDIENT_HINT.test(labels), STEP_HINT.test(labels)];
  const ownHint = hasIngredientHint ? 'ingredients' : 'steps';
  return {
    element,
    parent,
    block: isBlockElement(name) || !parent ? element : parent.block,
    listItem: name === 'li' ? element : (parent?.listItem ?? null),
    hint: hasIngredientHint === hasStepHint ? (parent?.hint ?? null) : ownHint,
    headingLevel: /^h[1-6]$/.test(name) ? Number(name[1]) : (parent?.headingLevel ?? null),
    isBold:
      name === 'b' ||
      name === 'strong' ||
      (name === 'th' && 'colspan' in attributes) ||
      Boolean(parent?.isBold),
    isControl: name === 'a' || name === 'button' || Boolean(parent?.isControl),
    isBoilerplate:
      name === 'footer' || BOILERPLATE_HINT.test(labels) || Boolean(parent?.isBoilerplate),
  };
}

function describeElement(element: PageElement | null): string {
  const [className = ''] = element?.attributes.class?.trim().split(/\s+/, 1) ?? [];
  return `${element?.name}.${className.replace(/\d+|odd|even/g, '')}`;
}

function buildSignature({ listItem, block }: Pick<Context, 'listItem' | 'block'>): string {
  if (listItem) return `${describeElement(listItem.parent)}>li`;
  return `${describeElement(block.parent)}>${block.name === 'p' ? 'p' : describeElement(block)}`;
}

function createRow(text: string, offset: number, context: Context): PageRow {
  const { block, listItem, hint, headingLevel, isControl } = context;
  const isHeading = (headingLevel !== null || context.isBold) && text.length <= MAX_HEADING_LENGTH;
  const sectionKind = isHeading ? getSectionKindByPrefix(text) : getSectionKind(text);
  const signature = buildSignature(context);
  return {
    text,
    offset,
    block,
    listItem,
    hint,
    headingLevel,
    isControl,
    isHeading,
    sectionKind,
    signature,
  };
}

function listLines(page: Page): PageRow[] {
  const rows: PageRow[] = [];
  const contexts = new Map<PageElement | null, Context>();
  let elementIndex = 0;
  let latestContext: Context | undefined;
  for (const { 0: rawText, index: offset } of page.text.matchAll(/[\p{L}\p{N}(][^\n]*/gu)) {
    for (; (page.elements[elementIndex]?.startOffset ?? Infinity) <= offset; elementIndex += 1) {
      const element = page.elements[elementIndex] as PageElement;
      latestContext = createContext(element, contexts.get(element.parent));
      contexts.set(element, latestContext);
    }
    const endOffset = offset + rawText.trimEnd().replace(/:$/, '').length;
    let context = latestContext;
    while (context && context.element.endOffset < endOffset) context = context.parent;
    if (!context || context.isBoilerplate) continue;
    if (rows.push(createRow(collapseWhitespace(rawText), offset, context)) >= MAX_ROW_COUNT) break;
  }
  return rows;
}

function isListEntry(cells: readonly PageRow[]): boolean {
  return (
    cells.length <= MAX_CELL_COUNT &&
    cells.filter(({ text }) => isAmountCell(text)).length === 1 &&
    !cells.some(
      ({ text, sectionKind }) => sectionKind || isProse(text) || /\p{L}{5}\.$/u.test(text),
    )
  );
}

/** Returns the rows from `index` that are the amount and name cells of one small element. */
function findCells(rows: readonly PageRow[], index: number): [PageElement, PageRow[]] | null {
  const candidates = rows.slice(index, index + MAX_CELL_COUNT + 1);
  const [firstRow, secondRow] = candidates;
  if (!firstRow || !secondRow || !candidates.some(({ text }) => isAmountCell(text))) return null;
  let container: PageElement | null = firstRow.block;
  while (container && container.endOffset <= secondRow.offset) container = container.parent;
  if (!container || container.startOffset <= (rows[index - 1]?.offset ?? -1)) return null;
  const { endOffset } = container;
  const cells = candidates.filter(({ offset }) => offset < endOffset);
  return isListEntry(cells) ? [container, cells] : null;
}

/** Returns the two rows from `index` if names and amounts alternate as siblings, as in a `dl`. */
function findSiblingCells(
  rows: readonly PageRow[],
  index: number,
): [PageElement, PageRow[]] | null {
  const [firstRow, secondRow] = [rows[index], rows[index + 1]];
  if (!firstRow || !secondRow || firstRow.block.parent !== secondRow.block.parent) return null;
  const isAlternating =
    firstRow.signature !== secondRow.signature &&
    [index - 2, index + 2].some(
      (otherIndex) =>
        rows[otherIndex]?.signature === firstRow.signature &&
        rows[otherIndex + 1]?.signature === secondRow.signature,
    );
  const cells = [firstRow, secondRow];
  return isAlternating && isListEntry(cells) ? [firstRow.block, cells] : null;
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
  return [...labelRows, ...splitEnumeration(text).map((entry) => ({ ...row, text: entry }))];
}

export function listPageRows(page: Page): PageRow[] {
  const lines = listLines(page);
  const rows: PageRow[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] as PageRow;
    const [block, cells] = findCells(lines, index) ?? findSiblingCells(lines, index) ?? [];
    if (block && cells) {
      const text = cells.map((cell) => cell.text).join(' ');
      const signature = buildSignature({ listItem: line.listItem, block });
      rows.push({ ...line, text, block, signature, isHeading: false, isControl: false });
      index += cells.length - 1;
    } else rows.push(line);
  }
  return rows.flatMap((row, index) => splitEnumerationRow(row, rows[index - 1]));
}
