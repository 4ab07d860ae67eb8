import { isMeasureUnit } from '../../food/foods/foodUnits';
import { MAX_FOOD_QUERY_LENGTH } from '../../food/products/endpoints';
import type { ReviewChanges } from './mealReview';
import { MAX_PHRASE_COUNT, type PhraseMatch } from './mealTasks';
import {
  createQuickDraft,
  getRowPhrase,
  isAmountQuestion,
  type FoodRow,
  type ReviewRow,
  type UnresolvedRow,
} from './reviewRows';

const MAX_ALTERNATIVE_COUNT = 4;

export type DoubtfulRow = FoodRow | UnresolvedRow;

/** True when `row` is an unknown word inside the text of the marked row `parent`. */
function isNestedRow(row: ReviewRow, parent: ReviewRow): boolean {
  return (
    row.kind === 'unresolved' &&
    parent.kind === 'food' &&
    parent.needsReview &&
    parent.text.includes(row.text)
  );
}

function isDoubtfulRow(row: ReviewRow, rows: readonly ReviewRow[]): row is DoubtfulRow {
  if (row.kind === 'draft' || !row.needsReview || row.isRemoved) return false;
  if (!row.text.trim() || row.text.length > MAX_FOOD_QUERY_LENGTH) return false;
  if (row.kind === 'unresolved')
    return !row.copiedSection && !rows.some((parent) => isNestedRow(row, parent));
  // The server has no information about the amount that was eaten.
  if (isAmountQuestion(row)) return false;
  // A row without a phrase shares its text with others, which a match would count twice.
  return row.origin === 'parser' && !row.isAmountEdited && row.phrase !== '';
}

/** Lists the marked and unrecognized rows whose text the server may resolve. */
export function listDoubtfulRows(rows: readonly ReviewRow[]): DoubtfulRow[] {
  return rows.filter((row) => isDoubtfulRow(row, rows)).slice(0, MAX_PHRASE_COUNT);
}

function createMatchedRows(
  row: DoubtfulRow,
  matches: readonly PhraseMatch[],
  origin: 'product' | 'model',
): ReviewRow[] {
  const isOnlyMatch = matches.length === 1;
  const guess = isOnlyMatch && row.kind === 'food' ? row : null;
  const statedMass =
    guess?.statedAmount && isMeasureUnit(guess.statedAmount.unit) ? guess.statedAmount : null;
  const guesses = guess ? [{ food: guess.food, amount: guess.amount }, ...guess.alternatives] : [];
  return matches.map((match, index): ReviewRow => {
    const baseRow = {
      id: index === 0 ? row.id : `${row.id}/${index}`,
      text: row.text,
      needsReview: match.needsReview,
    };
    if ('nutrients' in match)
      return {
        ...baseRow,
        kind: 'draft',
        draft: createQuickDraft(match.name, match.nutrients),
        replacedRow: row,
      };
    const { food, amount, isAmountStated, alternatives } = match;
    const choices = new Map(
      [...guesses.slice(0, 1), ...alternatives, ...guesses.slice(1)].map((choice) => [
        choice.food.id,
        choice,
      ]),
    );
    choices.delete(food.id);
    return {
      ...baseRow,
      kind: 'food',
      // One of several foods is not what the phrase means, so its edits are not remembered.
      phrase: isOnlyMatch ? getRowPhrase(row) : '',
      food,
      amount: statedMass ?? amount,
      statedAmount: statedMass ?? (isAmountStated ? amount : null),
      origin,
      alternatives: [...choices.values()].slice(0, MAX_ALTERNATIVE_COUNT),
    };
  });
}

/** `matches` refer by `phraseIndex` to `listDoubtfulRows(rows)`. */
export function createRefinements(
  rows: readonly ReviewRow[],
  matches: readonly PhraseMatch[],
  origin: 'product' | 'model',
): ReviewChanges['refinements'] {
  const refinements: Record<string, ReviewRow[]> = {};
  for (const [index, row] of listDoubtfulRows(rows).entries()) {
    const rowMatches = matches.filter(({ phraseIndex }) => phraseIndex === index);
    if (rowMatches.length === 0) continue;
    refinements[row.id] = createMatchedRows(row, rowMatches, origin);
    for (const other of rows) if (isNestedRow(other, row)) refinements[other.id] = [];
  }
  return refinements;
}
