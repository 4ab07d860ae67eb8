import { createGramAmount, getAmountGrams } from '../../food/foods/amount';
import type { Food } from '../../food/foods/food';
import { sumNutrients } from '../../food/nutrition/nutrients';
import { parseMeal } from '../../food/parsing/parseMeal';
import type {
  ParsedMeal,
  ParsedMealItem,
  ParsedQuickItem,
  ParserOptions,
} from '../../food/parsing/parserTypes';
import { createPhraseKey, createPhraseName } from '../../food/parsing/phraseKey';
import { findQuickEntryWarning } from '../entries/quickEntryChecks';
import { applyCopiedMeals, createCopyRows, type CopyContext } from './copyRows';
import { createQuickDraft, type ReviewRow } from './reviewRows';

const ARTICLE_PATTERN = /^an?\s+(.+)/i;

export type ReviewContext = ParserOptions & CopyContext;

export interface ParsedReview {
  rows: readonly ReviewRow[];
  /** Parts of the text about food that was not eaten. */
  skipped: readonly string[];
}

function createFoodRow(item: ParsedMealItem, { corrections }: ParserOptions): ReviewRow {
  const { text, phrase, food, needsReview, isFoodCertain, alternatives, meal, dayOffset } = item;
  const phraseKey = createPhraseKey(phrase);
  const correction = corrections?.get(phraseKey);
  const isCorrected = correction?.food.id === food.id;
  // "A latte" means the user's usual latte, so a remembered amount applies to it.
  const isStated = item.isAmountStated && ARTICLE_PATTERN.exec(text)?.[1] !== phrase;
  const rememberedAmount = isCorrected && !isStated ? correction.amount : null;
  return {
    kind: 'food',
    id: `food:${phraseKey}:${food.id}:${getAmountGrams(item.amount)}`,
    text,
    phrase,
    food,
    amount: rememberedAmount ?? item.amount,
    statedAmount: isStated ? item.amount : null,
    isAmountEdited: rememberedAmount !== null,
    origin: isCorrected ? 'correction' : 'parser',
    needsReview,
    isFoodCertain,
    alternatives,
    meal,
    dayOffset,
  };
}

function createQuickRow({ phrase, nutrients, ...item }: ParsedQuickItem): ReviewRow {
  return {
    ...item,
    kind: 'draft',
    id: `quick:${item.text}`,
    needsReview: item.needsReview || findQuickEntryWarning(nutrients) !== null,
    draft: createQuickDraft(createPhraseName(phrase || item.text), nutrients),
  };
}

function createPlaceholderFood(phrase: string): Food {
  return {
    id: `unresolved:${createPhraseKey(phrase)}`,
    name: createPhraseName(phrase),
    source: 'user',
    per100g: sumNutrients([]),
    units: [],
    defaultAmount: createGramAmount(100),
    densityGPerMl: null,
    ingredients: [],
  };
}

/** Finds the meal and date of each of `phrases` by parsing `text` as if they were known foods. */
function createUnresolvedRows(
  text: string,
  phrases: readonly string[],
  options: ParserOptions,
): ReviewRow[] {
  if (phrases.length === 0) return [];
  const corrections = new Map(
    phrases.map((phrase) => [
      createPhraseKey(phrase),
      { food: createPlaceholderFood(phrase), amount: null },
    ]),
  );
  const { items } = parseMeal(text, { ...options, corrections });
  return phrases.map((phrase) => {
    const foodId = corrections.get(createPhraseKey(phrase))?.food.id;
    const itemIndex = items.findIndex(({ food }) => food.id === foodId);
    const [item] = itemIndex < 0 ? [] : items.splice(itemIndex, 1);
    const { meal, dayOffset } = item ?? {};
    return {
      kind: 'unresolved',
      id: `unresolved:${phrase}`,
      text: phrase,
      needsReview: true,
      meal,
      dayOffset,
    };
  });
}

/** Sorts `rows` by their position in `text` and numbers the repeats of an id. */
function arrangeRows(text: string, rows: readonly ReviewRow[]): ReviewRow[] {
  const lastOffsets = new Map<string, number>();
  const idCounts = new Map<string, number>();
  return rows
    .map((row) => {
      const nextOffset = text.indexOf(row.text, lastOffsets.get(row.kind));
      const offset = nextOffset < 0 ? text.indexOf(row.text) : nextOffset;
      const repeatIndex = idCounts.get(row.id) ?? 0;
      lastOffsets.set(row.kind, offset);
      idCounts.set(row.id, repeatIndex + 1);
      return { offset, row: { ...row, id: `${row.id}#${repeatIndex}` } };
    })
    .sort((first, second) => first.offset - second.offset)
    .map(({ row }) => row);
}

/** Converts the items and the unrecognized parts of `meal`, and merges `otherRows` among them. */
export function createParsedRows(
  text: string,
  meal: ParsedMeal,
  options: ParserOptions,
  otherRows: readonly ReviewRow[] = [],
): ReviewRow[] {
  // One of several foods from the same words, as in a combo meal, is not what those words mean.
  const items = meal.items.map((item) =>
    meal.items.some((other) => other.text === item.text && other.food.id !== item.food.id)
      ? { ...item, phrase: '' }
      : item,
  );
  return arrangeRows(text, [
    ...items.map((item) => createFoodRow(item, options)),
    ...createUnresolvedRows(text, meal.unrecognized, options),
    ...otherRows,
  ]);
}

/** Gives every part of `text` that the parser reports a row, or lists it as skipped. */
export function parseReview(text: string, context: ReviewContext): ParsedReview {
  const meal = parseMeal(text, context);
  const draftRows = [
    ...meal.quickItems.map(createQuickRow),
    ...meal.copies.flatMap((request) => createCopyRows(request, meal.skipped, context)),
  ];
  return {
    rows: applyCopiedMeals(createParsedRows(text, meal, context, draftRows)),
    skipped: meal.skipped,
  };
}
