import type { IngredientText } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  hasCookingInstruction,
  hasLeadingQuantity,
  hasMeasure,
  isIngredientEnumeration,
  splitEnumeration,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import { stemWord } from '@tarelka/core/food/catalog/tokenizer';
import { computeWordOverlap, hasCommonWord, keepLettersAndDigits, listWords } from './parsePage';

const MAX_ALIGNED_LINE_COUNT = 100;
const MIN_LINE_OVERLAP = 0.7;
const MIN_TEXT_OVERLAP = 0.85;
/** One differing line is more often a misreading of the page than a fault of its markup. */
const MIN_FAULT_COUNT = 2;
const MIN_FAULTY_LINE_SHARE = 0.6;
const MIN_OMITTED_SHARE = 0.2;
const MIN_REORDERED_LINE_COUNT = 3;
const MAX_REMAINDER_OVERLAP = 0.6;
const MIN_STEPS_LENGTH = 12;
const MAX_SUMMARY_LENGTH = 160;

/** A line of the markup, and the visible line that names the same food. */
interface LinePair {
  line: string;
  counterpart: IngredientText | undefined;
}

export function joinLines(ingredients: readonly IngredientText[]): string {
  return ingredients.map(({ line }) => line).join(' ');
}

/** Markup and page differ in their amounts ("1/2", "½") and inflections ("egg", "2 eggs"). */
function listNameStems(line: string): string[] {
  return [
    ...new Set(
      listWords(line.slice(0, RECIPE_LIMITS.lineLength).replace(/\p{N}/gu, ' ')).map(stemWord),
    ),
  ];
}

/** Pairs each line of `markup` with the first unpaired line of `visible` that shares the most words with it. */
function alignLines(
  markup: readonly IngredientText[],
  visible: readonly IngredientText[],
): LinePair[] {
  const candidates = new Map(visible.map((entry) => [entry, listNameStems(entry.line)]));
  return markup.map(({ line }) => {
    const words = listNameStems(line);
    let counterpart: IngredientText | undefined;
    let maxSharedCount = 0;
    for (const [entry, entryWords] of candidates) {
      const sharedCount = words.filter((word) => entryWords.includes(word)).length;
      if (
        sharedCount > maxSharedCount &&
        sharedCount >= MIN_LINE_OVERLAP * Math.min(words.length, entryWords.length)
      )
        [counterpart, maxSharedCount] = [entry, sharedCount];
    }
    if (counterpart) candidates.delete(counterpart);
    return { line, counterpart };
  });
}

function hasNumber(line: string): boolean {
  return /\p{N}/u.test(line);
}

/** A bracketed measure is a conversion or a package size, so it does not stand for the unit. */
function hasMainMeasure(line: string): boolean {
  return hasMeasure(line.replace(/\([^()]*\)/g, ''));
}

/** A template's fault affects most lines that have the amount or the unit. */
function areAmountsMissing(pairs: readonly LinePair[]): boolean {
  return [hasLeadingQuantity, hasNumber, hasMainMeasure].some((hasAmount) => {
    const measuredPairs = pairs.filter(
      ({ counterpart }) => counterpart && hasAmount(counterpart.line),
    );
    const faultCount = measuredPairs.filter(({ line }) => !hasAmount(line)).length;
    return (
      faultCount >=
      Math.max(
        MIN_FAULT_COUNT,
        MIN_FAULTY_LINE_SHARE * measuredPairs.length,
        MIN_OMITTED_SHARE * pairs.length,
      )
    );
  });
}

/** True when the markup has the visible words in another order, that of its database fields. */
function isReordered({ line, counterpart }: LinePair): boolean {
  if (!counterpart || !hasLeadingQuantity(counterpart.line)) return false;
  const words = [...new Set(listWords(counterpart.line))];
  const sharedWords = [...new Set(listWords(line))].filter((word) => words.includes(word));
  return sharedWords.length === words.length && sharedWords.join() !== words.join();
}

/**
 * True when `visible` starts with `markup` and continues with other measured ingredients. `steps`
 * must name them or their group, which they do not for substitutes, products or another recipe.
 */
function isListPrefix(
  markup: readonly IngredientText[],
  visible: readonly IngredientText[],
  steps: readonly string[],
): boolean {
  const remainder = visible.slice(markup.length);
  const markupWords = new Set(listWords(joinLines(markup)));
  const otherStepText = listWords(steps.join(' '))
    .filter((word) => !markupWords.has(word))
    .join(' ');
  const remainderText = remainder.map(({ line, section }) => `${section ?? ''} ${line}`).join(' ');
  return (
    keepLettersAndDigits(joinLines(markup)) ===
      keepLettersAndDigits(joinLines(visible.slice(0, markup.length))) &&
    remainder.filter(({ line }) => hasMeasure(line)).length > remainder.length / 2 &&
    computeWordOverlap(joinLines(remainder), joinLines(markup)) < MAX_REMAINDER_OVERLAP &&
    hasCommonWord(remainderText, otherStepText)
  );
}

/** Commas also occur inside a line, so the page divides a joined list better than they do. */
function splitJoinedList(text: string, visible: IngredientText[]): IngredientText[] {
  const lines = isIngredientEnumeration(text) ? splitEnumeration(text) : [text];
  const isSameList = computeWordOverlap(text, joinLines(visible)) >= MIN_LINE_OVERLAP;
  return (isSameList && visible.length !== lines.length) ||
    (lines.length === 1 && visible.length > 2 && !hasMeasure(text))
    ? visible
    : lines.map((line) => ({ line, section: null }));
}

/** Markup often omits amounts, units and later groups, or joins every ingredient into one string. */
export function completeIngredients(
  markup: IngredientText[],
  visible: IngredientText[],
  steps: readonly string[],
): IngredientText[] {
  const markupText = joinLines(markup);
  if (markup.length === 1) return splitJoinedList(markupText, visible);
  if (Math.max(markup.length, visible.length) > MAX_ALIGNED_LINE_COUNT) return markup;

  // Markup has no element for a subheading, so sites list it as an ingredient.
  const sectionKeys = new Set(
    visible.map(({ section }) => section && keepLettersAndDigits(section)),
  );
  for (const { line } of visible) sectionKeys.delete(keepLettersAndDigits(line));
  const pairs = alignLines(
    markup.filter(({ line }) => !sectionKeys.has(keepLettersAndDigits(line))),
    visible,
  );
  const alignedEntries = pairs.flatMap(({ counterpart }) => counterpart ?? []);
  const hasFaultyLines =
    areAmountsMissing(pairs) ||
    (pairs.length === visible.length &&
      pairs.filter(isReordered).length >= MIN_REORDERED_LINE_COUNT);
  const isVisibleComplete = alignedEntries.length >= MIN_TEXT_OVERLAP * pairs.length;
  if (isVisibleComplete && (hasFaultyLines || isListPrefix(markup, visible, steps))) return visible;

  let section: string | null = null;
  return pairs.map(({ line, counterpart }, index) => {
    const entry = pairs.length === visible.length ? visible[index] : counterpart;
    if (entry) section = entry.section;
    return { line: hasFaultyLines && counterpart ? counterpart.line : line, section };
  });
}

/** Markup sometimes holds only some of the steps, their first words, a summary or one string. */
export function completeSteps(markup: string[], visible: string[]): string[] {
  const [markupText, visibleText] = [markup.join(' '), visible.join(' ')];
  const isEllipsized =
    markup.filter((step) => /(?:\.{3}|…)$/.test(step)).length > markup.length / 2;
  const isSummary =
    markup.length === 1 &&
    markupText.length <= MAX_SUMMARY_LENGTH &&
    !hasCookingInstruction(markupText) &&
    visible.length > 2;
  const [markupKey = '', visibleKey = ''] = [markupText, visibleText].map(keepLettersAndDigits);
  const isTruncated = markupKey.length < MIN_STEPS_LENGTH || visibleKey.startsWith(markupKey);
  if ((isSummary || isTruncated) && visibleKey.length > 2 * markupKey.length) return visible;
  if (isEllipsized && visibleText.length > markupText.length) return visible;
  if (markup.length === 1 && markupKey === visibleKey) return visible;

  const omittedSteps = visible
    .slice(0, MAX_ALIGNED_LINE_COUNT)
    .filter((step) => computeWordOverlap(step, markupText) < MIN_TEXT_OVERLAP);
  const isPartial =
    visible.length > 1 &&
    computeWordOverlap(markupText, visibleText) >= MIN_TEXT_OVERLAP &&
    markupText.length < (1 - MIN_OMITTED_SHARE) * visibleText.length &&
    omittedSteps.filter(hasCookingInstruction).length >= omittedSteps.length / 2;
  return isPartial && omittedSteps.length > 0 ? visible : markup;
}
