import { createGramAmount, getAmountGrams, type Amount } from '../../food/foods/amount';
import {
  createPortionContent,
  ENTRY_RANGE_GRAMS,
  isValidEntryAmount,
  resizePortion,
} from '../../food/foods/entryContent';
import type { Food } from '../../food/foods/food';
import type { Nutrients } from '../../food/nutrition/nutrients';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { FoodChoice, MealSlot } from '../../food/parsing/parserTypes';
import { createPhraseName } from '../../food/parsing/phraseKey';
import { clampNumber, roundTo } from '../../platform/common/numbers';
import { createFoodDraft, type DiarySection, type EntryDraft } from '../entries/entry';

const MAX_ANSWER_COUNT = 3;
const AMOUNT_FACTORS = [0.5, 1, 1.5, 2];

interface BaseRow extends MealSlot {
  /** Stays the same when other parts of the text change. */
  id: string;
  /** The part of the input that gave the row; empty for a photo's food and an added one. */
  text: string;
  needsReview: boolean;
  /** A removed row stays in the list so that it can be restored. */
  isRemoved?: boolean;
}

export interface FoodRow extends BaseRow, FoodChoice {
  kind: 'food';
  /** `text` without the amount; empty when a correction of the row must not be remembered for it. */
  phrase: string;
  /** What chose `food`. */
  origin: 'parser' | 'correction' | 'product' | 'model' | 'user';
  alternatives: readonly FoodChoice[];
  /** The amount that the input gives; null when it gives none. */
  statedAmount: Amount | null;
  /** True when a mark asks only for the amount. */
  isFoodCertain?: boolean;
  /** True when the user set `amount`, now or in a remembered correction. */
  isAmountEdited?: boolean;
}

/** Stated figures, a menu item without a mass, or the copy of an entry. */
export interface DraftRow extends BaseRow {
  kind: 'draft';
  draft: EntryDraft;
  copiedSection?: DiarySection;
  /** For a menu item: the device's result that it replaced. */
  replacedRow?: FoodRow | UnresolvedRow;
}

export interface UnresolvedRow extends BaseRow {
  kind: 'unresolved';
  /** Set when `text` asks to copy a section that has no entries. */
  copiedSection?: DiarySection;
}

export type LoggableRow = FoodRow | DraftRow;
export type ReviewRow = LoggableRow | UnresolvedRow;

/** True when the mark of `row` asks for the amount of a food that is certain. */
export function isAmountQuestion(row: FoodRow): boolean {
  return row.needsReview && !!row.isFoodCertain;
}

export function createQuickDraft(name: EntryDraft['name'], nutrients: Nutrients): EntryDraft {
  const content = { portion: null, nutrients };
  return {
    name,
    foodId: null,
    content,
    inputMethod: 'quickAdd',
    isEstimate: false,
    photoMediaId: null,
  };
}

/** A doubtful food keeps the user's words as its name and supplies only the nutrients. */
export function createRowDraft(row: LoggableRow): EntryDraft {
  if (row.kind === 'draft')
    return { ...row.draft, isEstimate: row.draft.isEstimate || row.needsReview };
  const draft = createFoodDraft(row.food, row.amount);
  if (!row.needsReview) return draft;
  const name = row.isFoodCertain || !row.phrase ? draft.name : createPhraseName(row.phrase);
  return { ...draft, name, isEstimate: true };
}

export function getRowPhrase(row: FoodRow | UnresolvedRow): string {
  if (row.kind === 'food') return row.phrase;
  return row.copiedSection ? '' : parseIngredientLine(row.text).name;
}

/** Keeps the count of `amount` when `food` has the same unit, and its mass otherwise. */
function convertAmount(amount: Amount, food: Food): Amount {
  const unit = food.units.find(({ key }) => key === amount.unit.key);
  const countedAmount = unit && { quantity: amount.quantity, unit };
  return countedAmount && isValidEntryAmount(countedAmount)
    ? countedAmount
    : createGramAmount(getAmountGrams(amount));
}

/** Reads a mass, or a count of `food`'s portions, from an unrecognized `text`. */
export function readStatedAmount(text: string, food: Food): Amount | null {
  const { grams, quantity, unit } = parseIngredientLine(text);
  const foodUnit = food.units.find(({ key }) => key === unit);
  const portion = foodUnit ? { quantity: 1, unit: foodUnit } : food.defaultAmount;
  const count = foodUnit || !unit || unit === 'piece' ? (quantity ?? 0) : 0;
  const amount = grams
    ? createGramAmount(grams)
    : { ...portion, quantity: portion.quantity * count };
  return isValidEntryAmount(amount) ? amount : null;
}

/** Sets the food that the user picked, which removes the mark. */
export function selectRowFood(
  row: FoodRow | UnresolvedRow,
  { food, amount }: { food: Food; amount?: Amount },
): FoodRow {
  const selection = { kind: 'food', food, origin: 'user', needsReview: false } as const;
  if (row.kind === 'unresolved') {
    const statedAmount = readStatedAmount(row.text, food);
    const phrase = getRowPhrase(row);
    return {
      ...row,
      ...selection,
      phrase,
      alternatives: [],
      statedAmount,
      amount: statedAmount ?? food.defaultAmount,
    };
  }
  if (row.isAmountEdited) {
    const editedAmount = food === row.food ? row.amount : convertAmount(row.amount, food);
    return { ...row, ...selection, amount: editedAmount };
  }
  const newAmount =
    amount ?? (row.statedAmount ? convertAmount(row.amount, food) : food.defaultAmount);
  return { ...row, ...selection, amount: newAmount, statedAmount: row.statedAmount && newAmount };
}

export function setRowAmount<Row extends LoggableRow>(row: Row, amount: Amount): Row {
  if (row.kind === 'food')
    return {
      ...row,
      amount,
      isAmountEdited: true,
      needsReview: row.needsReview && !row.isFoodCertain,
    };
  const { portion } = row.draft.content;
  if (!portion) return row;
  const content = createPortionContent(resizePortion(portion, amount));
  return { ...row, draft: { ...row.draft, content } };
}

function scaleAmount(amount: Amount, factor: number): Amount {
  return { ...amount, quantity: roundTo(amount.quantity * factor, 3) };
}

/** Multiplies the amount of a food row by `factor`, within the range of an entry. */
export function scaleRow(row: ReviewRow, factor: number): ReviewRow {
  if (row.kind !== 'food') return row;
  const amount = scaleAmount(row.amount, factor);
  if (isValidEntryAmount(amount)) return { ...row, amount };
  const { min, max } = ENTRY_RANGE_GRAMS;
  return { ...row, amount: createGramAmount(clampNumber(getAmountGrams(amount), min, max)) };
}

/** Lists the rows with another food that answer the mark of `row` with one tap. */
export function listFoodAnswers(row: LoggableRow): FoodRow[] {
  if (row.kind === 'food')
    return row.alternatives.slice(0, MAX_ANSWER_COUNT).map((choice) => selectRowFood(row, choice));
  return row.replacedRow?.kind === 'food' ? [selectRowFood(row.replacedRow, row.replacedRow)] : [];
}

/** Lists the rows that answer an amount question in ascending order, including the current amount. */
export function listAmountAnswers(row: FoodRow): FoodRow[] {
  const { quantity, unit } = row.amount;
  const decimalCount = unit.key === 'g' || unit.key === 'ml' ? 0 : 2;
  const quantities = AMOUNT_FACTORS.map((factor) =>
    factor === 1 ? quantity : roundTo(quantity * factor, decimalCount),
  );
  return [...new Set(quantities)]
    .map((answerQuantity) => setRowAmount(row, { unit, quantity: answerQuantity }))
    .filter(({ amount }) => isValidEntryAmount(amount));
}

/** The inverse of `scaleRow`; the result may exceed the range of an entry. */
export function unscaleRow(row: ReviewRow, factor: number): ReviewRow {
  if (row.kind !== 'food') return row;
  return { ...row, amount: { ...row.amount, quantity: row.amount.quantity / factor } };
}
