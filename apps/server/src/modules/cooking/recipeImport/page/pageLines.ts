import {
  getSectionKind,
  getSectionKindByPrefix,
  type SectionKind,
} from '@tarelka/core/cooking/recipeImport/sectionHeadings';
import { collapseWhitespace, isBlockElement, type Page, type PageElement } from './parsePage';

const MAX_ROW_COUNT = 20_000;
const MAX_HEADING_LENGTH = 90;
const INGREDIENT_HINT = /ingr(?:[eé]d|\b|_)|zutat/i;
const STEP_HINT = /instruction|direction(?!-(?:x|row|col))|method|step|preparation|zubereit/i;
const BOILERPLATE_HINT =
  /(?:^|\s)(?:comments?(?:[-_]?(?:list|area|section|body))?|sr-only|screen-reader-text|(?:\w+-)?visually-?hidden|wp-caption-text|nutrition(?:[-_](?:facts|table|list|info))?)(?:\s|$)/i;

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
  startsInBold: boolean;
  /** True after an empty line, and at either end of a block of several lines. */
  startsParagraph: boolean;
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
      name === 'u' ||
      (name === 'th' && 'colspan' in attributes) ||
      Boolean(parent?.isBold),
    isControl: name === 'a' || name === 'button' || Boolean(parent?.isControl),
    isBoilerplate:
      name === 'footer' || BOILERPLATE_HINT.test(labels) || Boolean(parent?.isBoilerplate),
  };
}

export function describeElement(element: PageElement | null): string {
  const [className = ''] = element?.attributes.class?.trim().split(/\s+/, 1) ?? [];
  return `${element?.name}.${className.replace(/\d+|odd|even/g, '')}`;
}

export function buildSignature({ listItem, block }: Pick<Context, 'listItem' | 'block'>): string {
  if (listItem) return `${describeElement(listItem.parent)}>li`;
  return `${describeElement(block.parent)}>${block.name === 'p' ? 'p' : describeElement(block)}`;
}

/** `context` encloses the whole line, and `startContext` its first character. */
function createRow(text: string, offset: number, context: Context, startContext: Context): PageRow {
  const { block, listItem, hint, headingLevel, isControl } = context;
  const isHeading = (headingLevel !== null || context.isBold) && text.length <= MAX_HEADING_LENGTH;
  const isTableHeader = startContext.element.name === 'th' && !/\d/.test(text);
  return {
    text,
    offset,
    block,
    listItem,
    hint,
    headingLevel,
    isControl,
    isHeading,
    startsInBold: startContext.isBold,
    startsParagraph: false,
    sectionKind: isHeading || isTableHeader ? getSectionKindByPrefix(text) : getSectionKind(text),
    signature: buildSignature(context),
  };
}

function findEnclosingContext(start: Context | undefined, endOffset: number): Context | undefined {
  let context = start;
  while (context && context.element.endOffset < endOffset) context = context.parent;
  return context;
}

/** Lists the visible lines outside footers, comments and hidden labels. */
export function listPageLines(page: Page): PageRow[] {
  const rows: PageRow[] = [];
  const contexts = new Map<PageElement | null, Context>();
  let elementIndex = 0;
  let previousEndOffset = 0;
  let latestContext: Context | undefined;
  for (const { 0: rawText, index: offset } of page.text.matchAll(/[\p{L}\p{N}(][^\n]*/gu)) {
    for (; (page.elements[elementIndex]?.startOffset ?? Infinity) <= offset; elementIndex += 1) {
      const element = page.elements[elementIndex] as PageElement;
      latestContext = createContext(element, contexts.get(element.parent));
      contexts.set(element, latestContext);
    }
    const endOffset = offset + rawText.trimEnd().replace(/:$/, '').length;
    const startContext = findEnclosingContext(latestContext, offset + 1);
    const context = findEnclosingContext(startContext, endOffset);
    if (!startContext || !context || context.isBoilerplate) continue;
    const row = createRow(collapseWhitespace(rawText), offset, context, startContext);
    const previousBlock = rows.at(-1)?.block;
    // A `br` adds two line breaks to the text.
    const emptyLinePattern = row.block.name === 'pre' ? /\n\s*\n/ : /(?:\n[^\n]*){4}/;
    row.startsParagraph =
      previousBlock === row.block
        ? emptyLinePattern.test(page.text.slice(previousEndOffset, offset))
        : previousBlock !== undefined && previousBlock === rows.at(-2)?.block;
    const previousRow = rows.at(-1);
    if (previousRow?.block === row.block && rows.at(-2)?.block !== row.block)
      previousRow.startsParagraph = true;
    previousEndOffset = endOffset;
    if (rows.push(row) >= MAX_ROW_COUNT) break;
  }
  return rows;
}
