import { capitalizeText } from '../../platform/common/text';
import { EMPTY_RECIPE, type ExtractedRecipe, type IngredientText } from './extractedRecipe';
import { joinFactLines } from './factLines';
import {
  endsSentence,
  hasCookingInstruction,
  hasLeadingQuantity,
  isBareAmount,
  isIngredientEnumeration,
  isListSubheading,
  isNonIngredientFigure,
  isNonNumericAmount,
  isPromotion,
  isQuantifiedIngredient,
  isSubheading,
  removeTrailingColon,
  splitEnumeration,
} from './lineFeatures';
import { findPublishedNutrition } from './publishedNutrition';
import { findRecipeFacts, isFactLine } from './recipeFacts';
import { splitIntoTextLines, type TextLine } from './textLines';
import { assignSections } from './textSections';

const MAX_TITLE_LENGTH = 100;
const MAX_ABBREVIATION_LENGTH = 3;
const MIN_ENUMERATED_AMOUNT_COUNT = 3;
const MIN_WRAPPED_LINE_LENGTH = 45;
/** A hyphen after one of these belongs to the word; any other at a line end only wraps it. */
const COMPOUND_PREFIX =
  /^(?:all|bite|bone|dairy|extra|flat|free|full|gluten|half|long|low|medium|self|semi|skin|stir|sun|whole)-$/i;
const LINE_CONTINUATION_SUFFIX =
  /(?:\([^()]*|[a-zа-яё]-| (?:and|or|of|into|for|plus|и|или|для|на|с))$/i;

/** An ingredient (egg whites, protein powder) unless other nutrition figures accompany it. */
const NUTRIENT_NAMED_FOOD = /^(?:белки|protein|fat)\D*[\d.,/]+\D*$/i;

function startsInLowerCase(text: string): boolean {
  return /^[a-zа-яё(]/.test(text);
}

function joinWrappedText(first: string, second: string): string {
  const lastWord = first.slice(first.lastIndexOf(' ') + 1);
  if (!/[a-zа-яё]-$/.test(lastWord) || !startsInLowerCase(second)) return `${first} ${second}`;
  return (COMPOUND_PREFIX.test(lastWord) ? first : first.slice(0, -1)) + second;
}

function mergeLines(
  lines: readonly TextLine[],
  isContinuation: (line: TextLine, previousLine: TextLine, entry: TextLine) => boolean,
): TextLine[] {
  const entries: TextLine[] = [];
  lines.forEach((line, index) => {
    const [previousLine, entry] = [lines[index - 1], entries.at(-1)];
    if (previousLine && entry && isContinuation(line, previousLine, entry)) {
      entry.text = joinWrappedText(entry.text, line.text);
    } else entries.push({ ...line });
  });
  return entries;
}

function readIngredients(lines: readonly TextLine[]): IngredientText[] {
  // A copied table puts each amount on its own line, before or after its food.
  const isAmountFirst = isBareAmount(lines.find(({ text }) => !isSubheading(text))?.text ?? '');
  const isTable = lines.some(({ text }) => isBareAmount(text));
  const isCapitalized =
    lines.filter(({ text }) => /^[A-ZА-ЯЁ]/.test(text)).length > 0.75 * lines.length;
  const entries = mergeLines(lines, (line, previousLine, entry) => {
    const [amountLine, foodLine] = isAmountFirst ? [previousLine, line] : [line, entry];
    if (
      isTable &&
      !isAmountFirst &&
      isNonNumericAmount(line.text) &&
      !isQuantifiedIngredient(entry.text)
    )
      return true;
    // After a line with its own amount, "4 cloves" is an ingredient.
    if (
      isBareAmount(amountLine.text) &&
      !hasLeadingQuantity(foodLine.text.replace(/^[\d.,]+%/, ''))
    )
      return true;
    if (line.marker || line.startsParagraph || isSubheading(line.text)) return false;
    const isListWrapped =
      (isCapitalized && !isQuantifiedIngredient(entry.text)) ||
      entry.marker !== null ||
      /[a-z],$/.test(previousLine.text);
    return (
      LINE_CONTINUATION_SUFFIX.test(previousLine.text) ||
      (isListWrapped && startsInLowerCase(line.text))
    );
  });

  const hasSingleFigure = entries.filter(({ text }) => isNonIngredientFigure(text)).length === 1;
  const isIngredient = (line: string): boolean =>
    !isNonIngredientFigure(line) || (hasSingleFigure && NUTRIENT_NAMED_FOOD.test(line));

  let section: string | null = null;
  return entries.flatMap(({ text, marker }, index) => {
    const nextEntry = entries[index + 1];
    const isUnmarkedHeading =
      nextEntry !== undefined &&
      !isQuantifiedIngredient(text) &&
      !/^\S? ?\d/.test(text) &&
      ((!marker && nextEntry.marker !== null) ||
        (text === text.toUpperCase() &&
          !/\.\s/.test(text) &&
          nextEntry.text !== nextEntry.text.toUpperCase()));
    if (isListSubheading(text, nextEntry !== undefined) || isUnmarkedHeading) {
      section = removeTrailingColon(capitalizeText(text));
      return [];
    }
    const isOnlyEntry = [entries[index - 1], nextEntry].every(
      (entry) => !entry || isSubheading(entry.text),
    );
    const isEnumeration =
      entries.length === 1 ||
      (isIngredientEnumeration(text) &&
        (isOnlyEntry ||
          splitEnumeration(text).filter(isQuantifiedIngredient).length >=
            MIN_ENUMERATED_AMOUNT_COUNT));
    return (isEnumeration ? splitEnumeration(text) : [text])
      .filter(isIngredient)
      .map((line) => ({ line: line.replace(/[,;]$|([^\s.]{3})\.$/, '$1'), section }));
  });
}

function readSteps(lines: readonly TextLine[]): string[] {
  const steps = mergeLines(
    lines.filter(({ text }) => !/^\d+$/.test(text)),
    (line, previousLine, step) => {
      if (isSubheading(step.text)) return true;
      if (line.marker || isSubheading(line.text)) return false;
      const isUnfinished = !endsSentence(previousLine.text);
      const isLong = previousLine.text.length >= MIN_WRAPPED_LINE_LENGTH;
      const isMidSentence = startsInLowerCase(line.text) || hasLeadingQuantity(line.text);
      if (isUnfinished && isMidSentence && (isLong || !startsInLowerCase(step.text))) return true;
      if (line.startsParagraph) return false;
      return step.marker !== null || (isUnfinished && isLong && !hasCookingInstruction(line.text));
    },
  );
  return steps.map(({ text }) => text);
}

function readTitle(lines: readonly TextLine[]): string {
  const titles = [...lines.filter(({ isMarkdownHeading }) => isMarkdownHeading), ...lines]
    .slice(0, 3)
    .map(({ text }) => text.replace(/^(?:recipe|title|рецепт|название): ?/i, ''))
    .map((text) =>
      text.replace(/ \(([^()]+)\)$/, (note, words: string) => (isFactLine(words) ? '' : note)),
    )
    .map((text) => removeTrailingColon(text.split(/[.!?](?:[ !?.]|$)/)[0] ?? '').trim());
  const title =
    titles.find((text) => /\p{L}{2}/u.test(text) && text.length <= MAX_TITLE_LENGTH) ?? '';
  return title.length > MAX_ABBREVIATION_LENGTH && title === title.toUpperCase()
    ? capitalizeText(title.toLowerCase())
    : title;
}

/** Splits typed, pasted or recognized text in English or Russian into the parts of a recipe. */
export function parseRecipeText(text: string): ExtractedRecipe {
  const lines = joinFactLines(splitIntoTextLines(text));
  const isNumbered = ({ marker }: TextLine): boolean => marker === 'number';
  const sections = assignSections(
    lines.filter((line) => (isNumbered(line) || !isFactLine(line.text)) && !isPromotion(line.text)),
  );
  return {
    ...EMPTY_RECIPE,
    ...findRecipeFacts(lines.flatMap((line) => (isNumbered(line) ? [] : line.text))),
    nutrition: findPublishedNutrition(text.split('\n')),
    title: sections.steps[0] === lines[0] ? '' : readTitle(sections.introduction),
    ingredients: readIngredients(sections.ingredients),
    steps: readSteps(sections.steps),
  };
}
