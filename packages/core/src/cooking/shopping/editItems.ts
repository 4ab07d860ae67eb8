import { sumBy } from '../../platform/common/numbers';
import {
  createEmptyMark,
  getCheckedQuantity,
  getOpenQuantity,
  getSettledQuantity,
  isLineVisible,
  type ListLine,
} from './listLines';
import type { ListAmount } from './purchaseAmounts';
import type { ShoppingItem } from './shoppingList';
import type { ShoppingMark, ShoppingSource } from './shoppingRecords';

// Each edit returns the marks to store.

/** Records the displayed amounts as bought, so that the rounding surplus covers a small increase. */
export function checkItem({ lines, amounts }: ShoppingItem): ShoppingMark[] {
  const openLines = lines.filter((line) => getOpenQuantity(line) > 0);
  return openLines.map((line) => {
    const group = openLines.filter(({ mark }) => mark.measure === line.mark.measure);
    const displayedQuantity =
      amounts.find(({ measure }) => measure === line.mark.measure)?.quantity ?? 0;
    const surplus =
      line === group[0] ? Math.max(0, displayedQuantity - sumBy(group, getOpenQuantity)) : 0;
    return {
      ...line.mark,
      boughtQuantity: getSettledQuantity(line) + getOpenQuantity(line) + surplus,
    };
  });
}

export function uncheckItem({ lines }: ShoppingItem): ShoppingMark[] {
  return lines.map(({ mark }) => ({ ...mark, boughtQuantity: 0 }));
}

export function dismissItem({ lines }: ShoppingItem): ShoppingMark[] {
  return lines.map((line) => ({
    ...line.mark,
    dismissedQuantity: getSettledQuantity(line) + getOpenQuantity(line),
  }));
}

export function clearCheckedItems(items: readonly ShoppingItem[]): ShoppingMark[] {
  return items
    .flatMap(({ lines }) => lines)
    .filter((line) => getCheckedQuantity(line) > 0)
    .map(({ mark }) => ({ ...mark, dismissedQuantity: mark.boughtQuantity }));
}

/** Makes `amount` the item's only displayed amount, shared among its sources in proportion. */
export function overrideAmount(
  { lines, isChecked }: ShoppingItem,
  amount: ListAmount,
): ShoppingMark[] {
  const { measure, unit } = amount;
  const getQuantity = isChecked ? getCheckedQuantity : getOpenQuantity;
  const displayedLines = lines.filter((line) => getQuantity(line) > 0);
  const total = sumBy(displayedLines, (line) =>
    line.mark.measure === measure ? getQuantity(line) : 0,
  );

  function setQuantity(line: ListLine, quantity: number): ShoppingMark {
    const lineTotal =
      quantity + (isChecked ? line.mark.dismissedQuantity : getSettledQuantity(line));
    return {
      ...line.mark,
      override: {
        difference: lineTotal - line.requiredQuantity,
        unit: line.mark.measure === measure ? unit : null,
      },
      boughtQuantity: isChecked ? lineTotal : line.mark.boughtQuantity,
    };
  }

  const marks = displayedLines.map((line) =>
    setQuantity(
      line,
      line.mark.measure === measure ? (amount.quantity * getQuantity(line)) / total : 0,
    ),
  );
  const [firstLine] = displayedLines;
  if (total > 0 || !firstLine) return marks;
  const { sourceId, product } = firstLine.mark;
  const targetLine = lines.find(
    ({ mark }) => mark.sourceId === sourceId && mark.measure === measure,
  ) ?? { ...firstLine, requiredQuantity: 0, mark: createEmptyMark(sourceId, { product, measure }) };
  return [...marks, setQuantity(targetLine, amount.quantity)];
}

/** Lists the recipes and typed items that no row shows any more. A week stays until it ends. */
export function listFinishedSourceIds(
  sources: readonly ShoppingSource[],
  items: readonly ShoppingItem[],
): string[] {
  const shownIds = new Set(
    items
      .flatMap(({ lines, isInPantry }) => (isInPantry ? [] : lines))
      .filter(isLineVisible)
      .map(({ mark }) => mark.sourceId),
  );
  return sources
    .filter(({ id, content }) => content.kind !== 'week' && !shownIds.has(id))
    .map(({ id }) => id);
}
