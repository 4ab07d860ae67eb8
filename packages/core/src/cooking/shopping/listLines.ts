import type { FoodUnit } from '../../food/foods/amount';
import { getWeekStart, type LocalDate } from '../../platform/common/dates';
import type { LocalizedText } from '../../platform/common/language';
import { roundTo } from '../../platform/common/numbers';
import { getProductKey } from './products';
import type {
  Requirement,
  SentRecipe,
  ShoppingMark,
  ShoppingSource,
  SourceContent,
} from './shoppingRecords';

/** A line of a recipe that asks for a product. */
export interface LineOrigin extends Requirement {
  recipeName: LocalizedText;
}

/** One product of one source in one measure, with its mark. */
export interface ListLine {
  mark: ShoppingMark;
  requiredQuantity: number;
  origins: LineOrigin[];
  isManual: boolean;
  typedUnit: FoodUnit | null;
}

/** Key from which a mark's record id derives. */
export function getMarkKey({ sourceId, product, measure }: ShoppingMark): string {
  return `${sourceId}:${measure}:${getProductKey(product)}`;
}

export function createEmptyMark(
  sourceId: string,
  { product, measure }: Omit<Requirement, 'quantity'>,
): ShoppingMark {
  return { sourceId, product, measure, boughtQuantity: 0, dismissedQuantity: 0, override: null };
}

/** The part of a line that needs no buying, because it was bought or dismissed. */
export function getSettledQuantity({ mark }: ListLine): number {
  return Math.max(mark.boughtQuantity, mark.dismissedQuantity);
}

export function getOpenQuantity(line: ListLine): number {
  const quantity = line.requiredQuantity + (line.mark.override?.difference ?? 0);
  return Math.max(0, roundTo(quantity - getSettledQuantity(line), 6));
}

export function getCheckedQuantity({ mark }: Pick<ListLine, 'mark'>): number {
  return Math.max(0, roundTo(mark.boughtQuantity - mark.dismissedQuantity, 6));
}

export function isLineVisible(line: ListLine): boolean {
  return getOpenQuantity(line) + getCheckedQuantity(line) > 0;
}

/** True when a required line is off the list although it was not bought. */
export function isLineOmitted(line: ListLine): boolean {
  const { dismissedQuantity, boughtQuantity } = line.mark;
  return (
    line.requiredQuantity > 0 && dismissedQuantity > boughtQuantity && getOpenQuantity(line) === 0
  );
}

/** A week leaves the list when it ends. */
export function isSourceCurrent({ content }: ShoppingSource, today: LocalDate): boolean {
  return content.kind !== 'week' || content.startDate >= getWeekStart(today);
}

function listSourceRecipes(content: SourceContent): SentRecipe[] {
  if (content.kind === 'manual') return [];
  return content.kind === 'week' ? content.recipes : [content.recipe];
}

/** Joins the sources with their marks. A mark outlives its requirement, so checked items stay. */
export function listLines(
  sources: readonly ShoppingSource[],
  marks: readonly ShoppingMark[],
): ListLine[] {
  const contentsById = new Map(sources.map(({ id, content }) => [id, content]));
  const linesByKey = new Map<string, ListLine>();

  function getLine(mark: ShoppingMark, content: SourceContent): ListLine {
    const key = getMarkKey(mark);
    const isManual = content.kind === 'manual';
    const typedUnit = isManual ? content.unit : null;
    const line = linesByKey.get(key) ?? {
      mark,
      requiredQuantity: 0,
      origins: [],
      isManual,
      typedUnit,
    };
    linesByKey.set(key, line);
    return line;
  }

  for (const { id, content } of sources) {
    const addRequirement = (requirement: Requirement): ListLine => {
      const line = getLine(createEmptyMark(id, requirement), content);
      line.requiredQuantity = requirement.measure
        ? line.requiredQuantity + requirement.quantity
        : 1;
      return line;
    };
    if (content.kind === 'manual') addRequirement(content.requirement);
    for (const { name, requirements } of listSourceRecipes(content)) {
      for (const requirement of requirements)
        addRequirement(requirement).origins.push({ ...requirement, recipeName: name });
    }
  }
  for (const mark of marks) {
    const content = contentsById.get(mark.sourceId);
    if (content) getLine(mark, content).mark = mark;
  }
  return [...linesByKey.values()];
}
