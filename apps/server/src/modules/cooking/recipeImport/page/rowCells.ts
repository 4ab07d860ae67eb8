import { isAmountCell, isProse } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { buildSignature, describeElement, type PageRow } from './pageLines';
import type { PageElement } from './parsePage';

const MAX_CELL_COUNT = 4;
const MAX_CELL_DEPTH = 4;

function arePlainCells(cells: readonly PageRow[]): boolean {
  return (
    cells.length <= MAX_CELL_COUNT &&
    !cells.some(
      ({ text, sectionKind }) => sectionKind || isProse(text) || /\p{L}{5}\.$/u.test(text),
    )
  );
}

function isListEntry(cells: readonly PageRow[]): boolean {
  return cells.filter(({ text }) => isAmountCell(text)).length === 1 && arePlainCells(cells);
}

/** Returns the smallest element that starts with the row at `index` and holds more rows, and the first of them. */
function findCells(rows: readonly PageRow[], index: number): [PageElement, PageRow[]] | null {
  const [firstRow, secondRow] = [rows[index], rows[index + 1]];
  if (!firstRow || !secondRow) return null;
  let container: PageElement | null = firstRow.block;
  while (container && container.endOffset <= secondRow.offset) container = container.parent;
  if (!container || container.startOffset <= (rows[index - 1]?.offset ?? -1)) return null;
  const { endOffset } = container;
  const candidates = rows.slice(index, index + MAX_CELL_COUNT + 1);
  return [container, candidates.filter(({ offset }) => offset < endOffset)];
}

/**
 * Finds the elements whose rows are the amount and name cells of one entry, by their first row.
 * An amount in an unknown unit is recognized by the other entries of its list.
 */
function findEntryCells(rows: readonly PageRow[]): ([PageElement, PageRow[]] | null)[] {
  const candidates = rows.map((_, index) => findCells(rows, index));
  const describeCells = ([container, cells]: [PageElement, PageRow[]]): string =>
    [
      describeElement(container.parent),
      describeElement(container),
      ...cells.map(({ signature }) => signature),
    ].join();
  const entries = new Set(candidates.filter((candidate) => candidate && isListEntry(candidate[1])));
  const entryLayouts = new Set([...entries].map((entry) => entry && describeCells(entry)));
  const entryLists = new Set([...entries].map((entry) => entry?.[0].parent));
  return candidates.map((candidate) =>
    candidate &&
    (entries.has(candidate) ||
      (entryLists.has(candidate[0].parent) &&
        entryLayouts.has(describeCells(candidate)) &&
        arePlainCells(candidate[1])))
      ? candidate
      : null,
  );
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

/** Gives an entry without an amount cell the signature of the other entries of its list. */
function alignSingleCell(
  row: PageRow,
  nextRow: PageRow | undefined,
  entryLayouts: ReadonlyMap<PageElement | null, string>,
): PageRow {
  let block: PageElement | null = row.block;
  for (let depth = 0; block && depth < MAX_CELL_DEPTH; depth += 1, block = block.parent) {
    if (block.endOffset > (nextRow?.offset ?? Infinity)) break;
    if (entryLayouts.get(block.parent) === describeElement(block))
      return { ...row, signature: buildSignature({ listItem: row.listItem, block }) };
  }
  return row;
}

/** Joins the amount and name cells of each list entry into one row. */
export function joinCells(lines: readonly PageRow[]): PageRow[] {
  const entryCells = findEntryCells(lines);
  const entryLayouts = new Map(
    entryCells.flatMap((entry) =>
      entry ? [[entry[0].parent, describeElement(entry[0])] as const] : [],
    ),
  );
  const rows: PageRow[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] as PageRow;
    const [block, cells] = entryCells[index] ?? findSiblingCells(lines, index) ?? [];
    if (block && cells) {
      const text = cells.map((cell) => cell.text).join(' ');
      const signature = buildSignature({ listItem: line.listItem, block });
      rows.push({ ...line, text, block, signature, isHeading: false, isControl: false });
      index += cells.length - 1;
    } else rows.push(alignSingleCell(line, lines[index + 1], entryLayouts));
  }
  return rows;
}
