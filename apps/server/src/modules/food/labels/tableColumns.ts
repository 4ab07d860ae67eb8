import { KILOJOULES_PER_KCAL } from '@tarelka/core/food/nutrition/conversions';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { computeHorizontalOverlap, type TextBox, type TextLine } from '../../platform/ocr/textLine';
import { findMinimum } from './findMinimum';
import {
  isNumberToken,
  isNutrientName,
  type LabelLayout,
  type NumberToken,
  type TermToken,
} from './labelTokens';

/** Vertical shifts of a column against its names to try, in line heights. Packages bend. */
const COLUMN_SHIFTS = [0, -0.7, 0.7, -1.4, 1.4];
const MAX_ROW_OFFSET = 2.2;
const MAX_SEED_COUNT = 24;

/** One number, or the same energy in kJ and kcal. */
interface Cell extends TextBox {
  numbers: NumberToken[];
}

interface RowMatch {
  name: TermToken | undefined;
  line: TextLine;
  cell: Cell;
  /** Of the cell below its row, in line heights. */
  offset: number;
  /** Of the best alignment that ends with this match. */
  score: number;
  previous?: RowMatch;
}

export interface AlignedColumn {
  cells: { name: TermToken | undefined; numbers: NumberToken[] }[];
  /** How much worse the alignment fits than the best one of the same column. */
  cost: number;
}

export function hasEnergyUnit({ unit }: NumberToken): boolean {
  return unit === 'kcal' || unit === 'kj';
}

function isEnergyPair(first: NumberToken, second: NumberToken): boolean {
  if (first.line !== second.line) return false;
  if (hasEnergyUnit(first) && hasEnergyUnit(second)) return first.unit !== second.unit;
  const ratio = Number(first.digits) / Number(second.digits);
  return (
    /[/(]/.test(first.suffix) && Math.abs(Math.max(ratio, 1 / ratio) - KILOJOULES_PER_KCAL) < 0.2
  );
}

function listCells({ tokens }: LabelLayout): Cell[] {
  const cells: Cell[] = [];
  for (const number of tokens.filter(isNumberToken)) {
    const cell = cells.at(-1);
    if (cell?.numbers.length === 1 && cell.numbers.every((first) => isEnergyPair(first, number))) {
      cell.numbers.push(number);
      cell.x = (cell.x + number.x) / 2;
      cell.width += number.width;
    } else cells.push({ ...number, numbers: [number] });
  }
  return cells.filter(({ numbers }) => numbers[0]?.unit !== 'percent');
}

/** Follows overlapping cells up (`direction` -1) or down (1), so that a column may slant. */
function traceColumn(cell: Cell, cells: readonly Cell[], direction: number): Cell[] {
  const getDistance = (other: Cell): number => (other.y - cell.y) * direction;
  const nextCell = findMinimum(
    cells.filter(
      (other) =>
        getDistance(other) > 0.4 * cell.height && computeHorizontalOverlap(cell, other) > 0,
    ),
    (other) => getDistance(other) + Math.abs(other.x - cell.x) / 4,
  );
  return nextCell ? [nextCell, ...traceColumn(nextCell, cells, direction)] : [];
}

/** Averages the slopes of the long lines near `line`; the slope of a short one is noisy. */
function estimateSlope(line: TextLine, lines: readonly TextLine[]): number {
  const getWeight = (other: TextLine): number =>
    Math.max(0.01, other.width / other.height - 2) /
    (1 + ((other.y - line.y) / line.height / 2) ** 2);
  return Math.tan(
    sumBy(lines, (other) => other.angle * getWeight(other)) / sumBy(lines, getWeight),
  );
}

function computeMatchGain({ name, line, cell }: RowMatch): number {
  if (!name) return 0.7;
  const isUnitWrong = cell.numbers.some(
    (number) => number.unit && hasEnergyUnit(number) !== (name.term === 'energy'),
  );
  return (isUnitWrong ? -0.5 : 1.6) + (cell.numbers[0]?.line === line ? 1 : 0);
}

function listRowMatches(column: readonly Cell[], { lines, tokens }: LabelLayout): RowMatch[] {
  const names = tokens.filter(isNutrientName);
  return column.flatMap((cell) =>
    lines.flatMap((line) => {
      if (Math.abs(cell.y - line.y) > 4 * line.height) return [];
      const name = names.findLast((token) => token.line === line && token.x < cell.x);
      if (!name && (line.x + line.width / 2 > cell.x || !/\p{L}{5}/u.test(line.text))) return [];
      const rowY = line.y + (cell.x - line.x) * estimateSlope(line, lines);
      const offset = (2 * (cell.y - rowY)) / (line.height + cell.height);
      return Math.abs(offset) > MAX_ROW_OFFSET ? [] : { name, line, cell, offset, score: 0 };
    }),
  );
}

/** Finds the order-preserving pairing of rows and cells whose offsets vary least from `shift`. */
function alignRows(candidates: readonly RowMatch[], shift: number): RowMatch[] {
  const matches: RowMatch[] = [];
  for (const candidate of candidates) {
    const getChainScore = (other: RowMatch): number =>
      other.score - Math.min(1, 1.2 * Math.abs(other.offset - candidate.offset));
    const previous = findMinimum(
      matches.filter(
        (other) =>
          other.cell.y < candidate.cell.y &&
          candidate.line.y - other.line.y > 0.3 * other.line.height &&
          getChainScore(other) > 0,
      ),
      (other) => -getChainScore(other),
    );
    const gain = computeMatchGain(candidate) - 0.8 * Math.abs(candidate.offset - shift);
    matches.push({
      ...candidate,
      previous,
      score: gain + (previous ? getChainScore(previous) : 0),
    });
  }
  const alignment = [];
  for (let match = findMinimum(matches, ({ score }) => -score); match; match = match.previous)
    alignment.push(match);
  return alignment;
}

/** Lists each column of numbers with its plausible assignments to the names at its left. */
export function listAlignedColumns(layout: LabelLayout): AlignedColumn[] {
  const cells = listCells(layout);
  const names = layout.tokens
    .filter(isNutrientName)
    .filter(({ term }) => term === 'protein' || term === 'carbs');
  const columns = cells
    .filter((cell) =>
      names.some(
        ({ x, y, height }) => cell.x > x && Math.abs(cell.y - y) < MAX_ROW_OFFSET * height,
      ),
    )
    .slice(0, MAX_SEED_COUNT)
    .map((seed) => [
      ...traceColumn(seed, cells, -1).reverse(),
      seed,
      ...traceColumn(seed, cells, 1),
    ]);
  const uniqueColumns = new Map(
    columns.map((column) => [column.map((cell) => cells.indexOf(cell)).join(), column]),
  );
  return [...uniqueColumns.values()].flatMap((column) => {
    const candidates = listRowMatches(column, layout);
    const alignments = COLUMN_SHIFTS.map((shift) => {
      const matches = alignRows(candidates, shift);
      return { matches, score: (matches[0]?.score ?? 0) - Math.abs(shift) };
    });
    const bestScore = Math.max(...alignments.map(({ score }) => score));
    return alignments.map(({ matches, score }) => ({
      cost: Math.min(3, (bestScore - score) / 2),
      cells: column.map((cell) => ({
        numbers: cell.numbers,
        name: matches.find((match) => match.cell === cell)?.name,
      })),
    }));
  });
}
