import type { SourceApp } from '../importTypes';

/** Header texts, as `normalizeHeader` returns them. */
const COLUMN_HEADERS = {
  date: ['date', 'day'],
  time: ['time'],
  meal: ['meal', 'group', 'type'],
  name: ['food name', 'name', 'food'],
  amount: ['amount'],
  quantity: ['quantity'],
  unit: ['units', 'unit'],
  servingCount: ['serving qty'],
  servingGrams: ['serving weight g'],
  kcal: ['calories', 'calories kcal', 'energy kcal'],
  kilojoules: ['kilojoules', 'energy kj'],
  protein: ['protein g', 'protein'],
  fat: ['fat g', 'fat'],
  carbs: ['carbs g', 'carbohydrates g', 'carbs', 'carbohydrates'],
  sugar: ['sugars g', 'sugar g', 'sugars', 'sugar'],
  fiber: ['fiber g', 'fibre g', 'fiber', 'fibre'],
  deleted: ['deleted'],
  metric: ['metric'],
  weight: ['weight'],
  weightKg: ['weight kg'],
  weightLb: ['weight lb', 'weight lbs'],
};
export type ColumnName = keyof typeof COLUMN_HEADERS;

export interface TableLayout {
  source: SourceApp;
  /** A row of `totals` sums a meal or a day. */
  kind: 'foods' | 'totals' | 'weights';
  columnIndexes: Map<ColumnName, number>;
}

function normalizeHeader(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s()[\],_]+/g, ' ')
    .trim();
}

function identifyTable(
  columns: TableLayout['columnIndexes'],
  headers: readonly string[],
): Pick<TableLayout, 'source' | 'kind'> | null {
  if (columns.has('metric') && columns.has('amount'))
    return { source: 'cronometer', kind: 'weights' };
  if (columns.has('name')) {
    if (columns.has('amount')) return { source: 'cronometer', kind: 'foods' };
    if (columns.has('servingCount')) return { source: 'macrofactor', kind: 'foods' };
    return columns.has('quantity') ? { source: 'loseit', kind: 'foods' } : null;
  }
  if (columns.has('amount') || columns.has('servingCount') || columns.has('quantity')) return null;
  if (columns.has('kcal') || columns.has('kilojoules')) {
    if (headers.includes('meal')) return { source: 'myfitnesspal', kind: 'totals' };
    if (headers.includes('calories kcal')) return { source: 'macrofactor', kind: 'totals' };
    return headers.some((header) => header.startsWith('energy'))
      ? { source: 'cronometer', kind: 'totals' }
      : null;
  }
  if (columns.has('weightKg') || columns.has('weightLb'))
    return { source: 'macrofactor', kind: 'weights' };
  if (!columns.has('weight')) return null;
  const isLoseIt = columns.has('deleted') || headers.includes('last updated');
  return { source: isLoseIt ? 'loseit' : 'myfitnesspal', kind: 'weights' };
}

/** Returns null when `cells` is not the header row of a known export. */
export function matchLayout(cells: readonly string[]): TableLayout | null {
  const headers = cells.map(normalizeHeader);
  const columnIndexes: TableLayout['columnIndexes'] = new Map();
  for (const [column, aliases] of Object.entries(COLUMN_HEADERS)) {
    const header = aliases.find((alias) => headers.includes(alias));
    if (header) columnIndexes.set(column as ColumnName, headers.indexOf(header));
  }
  const identity = columnIndexes.has('date') ? identifyTable(columnIndexes, headers) : null;
  return identity && { ...identity, columnIndexes };
}
