import { isValidEntryAmount } from '../foods/entryContent';
import { scaleNutrients } from '../nutrition/nutrients';
import { createLexicon } from './matching/lexicon';
import { listMealParts, type MealPart } from './meal/mealParts';
import { listMentions, scanMealWords } from './meal/mentions';
import { getPhraseRange } from './meal/phrase';
import { MAX_PARSED_TEXT_LENGTH, type ParsedMeal, type ParserOptions } from './parserTypes';
import { applyFigures } from './statements/applyFigures';
import { listFigures } from './statements/figures';
import { listUneatenStatements, readEatenShare, type EatenShare } from './statements/intent';
import { createSlotLookup, readCopyRequest } from './statements/slots';
import { splitStatements } from './statements/statements';
import type { TextRange } from './text/tokens';

const MAX_EXCESS_PREVIEW_LENGTH = 100;

/** Scales the last dish before the end of the statement. */
function applyEatenShare(parts: MealPart[], { statement, share, doubt }: EatenShare): void {
  const last = parts.findLast(
    (part) => (part.item ?? part.quickItem) && part.start < statement.end,
  );
  const dish = parts.filter((part) => part === last || part.dishIndex === (last?.dishIndex ?? -1));
  for (const { item, quickItem, dishIndex } of dish) {
    const phrase = item ?? quickItem;
    // After several dishes, the share may be of them all.
    if (phrase) phrase.needsReview ||= (!!doubt && (!quickItem || share < 1)) || !!dishIndex;
    // The doubt is about other words, so an answer to it says nothing about the food's phrase.
    if (item?.isFoodCertain && doubt)
      Object.assign(item, { phrase: '', isFoodCertain: doubt === 'amount' });
    if (quickItem) quickItem.nutrients = scaleNutrients(quickItem.nutrients, share);
    // "Avocado, only half" is a share of the fruit, not of its usual half.
    const isFraction =
      item && share < 1 && !item.isAmountStated && item.amount.unit.key === 'piece';
    const amount = item && {
      ...item.amount,
      quantity: Math.max(item.amount.quantity, isFraction ? 1 : 0) * share,
    };
    if (amount && isValidEntryAmount(amount)) item.amount = amount;
  }
}

/** Parses an English or Russian description of a meal. Never throws. */
export function parseMeal(text: string, options: ParserOptions): ParsedMeal {
  const lexicon = createLexicon(options);
  const source = text.slice(0, MAX_PARSED_TEXT_LENGTH);
  const figures = listFigures(source);
  const foodText = figures.reduce(
    (result, { start, end }) => result.slice(0, start).padEnd(end) + result.slice(end),
    source,
  );

  const statements = splitStatements(scanMealWords(foodText, lexicon));
  const uneaten = listUneatenStatements(statements, lexicon);
  const eaten = statements.filter((statement) => !uneaten.includes(statement));
  const copies = eaten.map((statement) =>
    readCopyRequest(statement, source, lexicon, options.today),
  );
  const logged = eaten.filter((_, index) => !copies[index]);
  const shares = logged.map((statement) => readEatenShare(statement, lexicon));
  const words = logged.flatMap((statement, index) =>
    shares[index]?.doubt === null ? [] : statement.words,
  );
  const mentions = listMentions(words, foodText, lexicon).filter(
    ({ measure }) => (measure?.maxQuantity ?? measure?.quantity) !== 0,
  );

  const eatenMentions = mentions.filter(({ isSkipped }) => !isSkipped);
  let parts = listMealParts(eatenMentions, source, lexicon);
  for (const figure of figures) parts = applyFigures(parts, figure, source);
  for (const share of shares) if (share) applyEatenShare(parts, share);

  const getText = ({ start, end }: TextRange): string => source.slice(start, end).trim();
  const foodStatements = statements.filter((statement) => !copies[eaten.indexOf(statement)]);
  const findSlot = createSlotLookup(foodStatements, parts, options.today);
  const omitted = mentions
    .filter(({ relation, match, isSkipped }) => isSkipped ?? (relation === 'without' && match))
    .map(getPhraseRange)
    .filter(({ start }) => !parts.some((part) => part.start <= start && start < part.end));
  const meal = {
    items: parts.flatMap((part) => (part.item ? { ...part.item, ...findSlot(part) } : [])),
    quickItems: parts.flatMap((part) =>
      part.quickItem ? { ...part.quickItem, ...findSlot(part) } : [],
    ),
    copies: copies.flatMap((copy) => copy ?? []),
    unrecognized: parts.filter(({ item, quickItem }) => !item && !quickItem).map(getText),
    skipped: [...uneaten, ...omitted].map(getText),
  };
  const isEmpty = Object.values(meal).every(({ length }) => length === 0);
  const excess = text.slice(source.length, source.length + MAX_EXCESS_PREVIEW_LENGTH);
  const unrecognized = [...(isEmpty ? [source] : meal.unrecognized), excess];
  return { ...meal, unrecognized: unrecognized.map((part) => part.trim()).filter(Boolean) };
}
