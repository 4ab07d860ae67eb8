import type { Lexicon } from '../matching/lexicon';
import { readQuantity } from '../measures/quantities';
import type { CopyRequest, MealSlot } from '../parserTypes';
import { scanTokens, type TextRange } from '../text/tokens';
import type { Word } from '../vocabulary/wordClasses';
import type { Statement } from './statements';

type Meal = NonNullable<MealSlot['meal']>;

const MEAL_PATTERNS: [Meal, RegExp][] = [
  ['breakfast', /^(breakfast|brunch|(по)?завтрак(|а|е|ом|ал[аи]?)|утром)$/],
  ['lunch', /^(lunch|lunchtime|(по)?обед(|а|е|ом|ал[аи]?)|ланч)$/],
  ['dinner', /^(dinner|dinnertime|supper|(по)?ужин(|а|е|ом|ал[аи]?)|вечером)$/],
  ['snack', /^(snack|snacks|snacked|перекус(|а|ил[аи]?)|полдник)$/],
];
/** In the order of `Date.getUTCDay`. */
const WEEKDAY_PATTERNS = [
  /^(sundays?|воскресенье)$/,
  /^(mondays?|понедельник)$/,
  /^(tuesdays?|вторник)$/,
  /^(wednesdays?|сред[ау])$/,
  /^(thursdays?|четверг)$/,
  /^(fridays?|пятниц[ау])$/,
  /^(saturdays?|суббот[ау])$/,
];
const MAX_DAY_COUNT = 365;
/** After these, a meal or day says when something else happened: "pizza from yesterday". */
const REFERENCE_WORD =
  /^(as|from|after|before|since|skipped|no|как|что|после|перед|до|от|без|вместо)$/;

interface Marker<Value> extends TextRange {
  value: Value;
  statement: Statement;
  isHeading: boolean;
}

function readMeal({ text }: Word): Meal | undefined {
  return MEAL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

function readDayOffset(words: readonly Word[], index: number, today?: string): number | undefined {
  const text = words[index]?.text ?? '';
  const previousText = words[index - 1]?.text;
  if (/^(today|tonight|сегодня)$/.test(text) || (previousText === 'this' && text === 'morning'))
    return 0;
  if (/^(tomorrow|завтра)$/.test(text)) return 1;
  if (text.startsWith('позавчера')) return -2;
  if (/^(yesterday|вчера)/.test(text)) return previousText === 'before' ? -2 : -1;
  if (previousText === 'last' && /^nights?$/.test(text)) return -1;
  if (/^(ago|назад)$/.test(text) && /^(days?|дня|дней|день)$/.test(previousText ?? '')) {
    const dayCount = readQuantity(scanTokens(words[index - 2]?.text ?? ''), 0)?.value ?? 1;
    return Number.isInteger(dayCount) && dayCount <= MAX_DAY_COUNT ? -dayCount : undefined;
  }
  const weekday = WEEKDAY_PATTERNS.findIndex((pattern) => pattern.test(text));
  return today && weekday >= 0 ? (weekday - new Date(today).getUTCDay() - 7) % 7 || 0 : undefined;
}

/** Reads "same as yesterday" and "повтори вчерашний ужин на обед". */
export function readCopyRequest(
  statement: Statement,
  text: string,
  lexicon: Lexicon,
  today?: string,
): CopyRequest | null {
  const { words, start, end } = statement;
  if (statement.hasFood || !lexicon.hasCue(statement.text, 'copy')) return null;
  const dayOffsets = words.map((_, index) => readDayOffset(words, index, today) ?? 0);
  const dayIndex = dayOffsets.findLastIndex((dayOffset) => dayOffset < 0);
  const meals = words.map(readMeal);
  const markerIndex =
    dayIndex >= 0 ? dayIndex : words.findIndex((word) => REFERENCE_WORD.test(word.text));
  const sourceMeal = meals.slice(markerIndex).find(Boolean) ?? meals.findLast(Boolean);
  if (markerIndex < 0 || (dayIndex < 0 && !sourceMeal)) return null;
  const meal =
    meals.find((other) => other && other !== sourceMeal) ??
    (dayIndex >= 0 ? sourceMeal : undefined);
  return {
    text: text.slice(start, end),
    sourceDayOffset: dayOffsets[dayIndex] ?? 0,
    ...(sourceMeal && { sourceMeal }),
    ...(meal && { meal }),
  };
}

/**
 * Returns the value that applies at an offset. A marker covers the foods after it; one that ends its
 * statement ("eggs for breakfast") also covers those before it that no earlier marker introduced.
 */
function createMarkerLookup<Value>(
  statements: readonly Statement[],
  foods: readonly TextRange[],
  readValue: (words: readonly Word[], index: number) => Value | undefined,
): (offset: number) => Value | undefined {
  const markers = statements.flatMap((statement) =>
    statement.words.flatMap((word, index, words): Marker<Value>[] => {
      const value = word.wordClass === 'filler' ? readValue(words, index) : undefined;
      const isHeading = /^(:|-|was)$/.test(words[index + 1]?.text ?? '');
      return value === undefined
        ? []
        : [{ start: word.start, end: word.end, value, statement, isHeading }];
    }),
  );
  let isPreviousLeading = false;
  const scopes = markers.map(({ start, value, statement, isHeading }, index) => {
    const previous = markers[index - 1];
    const sentenceStart =
      statements.find(({ sentenceIndex }) => sentenceIndex === statement.sentenceIndex)
        ?.previousEnd ?? 0;
    const isIntroduced = isPreviousLeading && (previous?.start ?? -1) >= sentenceStart;
    const hasFoodBetween = (from: number, to: number): boolean =>
      foods.some((food) => food.start >= from && food.start < to);
    const isTrailing =
      !hasFoodBetween(start, markers[index + 1]?.start ?? Infinity) ||
      (!isHeading &&
        hasFoodBetween(Math.max(statement.previousEnd, previous?.end ?? 0), start) &&
        !(isIntroduced && previous?.statement === statement));
    isPreviousLeading = !isTrailing;
    const trailingStart = Math.max(
      isIntroduced ? statement.previousEnd : sentenceStart,
      previous?.end ?? 0,
    );
    return { value, start: isTrailing ? trailingStart : start };
  });
  return (offset) => scopes.findLast(({ start }) => start <= offset)?.value;
}

/** Returns the meal and date that `statements` give each of the `foods`. */
export function createSlotLookup(
  statements: readonly Statement[],
  foods: readonly TextRange[],
  today?: string,
): (food: TextRange) => MealSlot {
  const isReference = (words: readonly Word[], index: number): boolean =>
    REFERENCE_WORD.test(words[index - 1]?.text ?? '');
  const findMeal = createMarkerLookup(statements, foods, (words, index) => {
    const word = words[index] as Word;
    return word.kind === 'name' || isReference(words, index) ? undefined : readMeal(word);
  });
  const findDayOffset = createMarkerLookup(statements, foods, (words, index) => {
    const dayOffset = readDayOffset(words, index, today);
    // "Yesterday's soup" is eaten today, unlike "yesterday's dinner".
    const isAttribute =
      /(s|шн..?.)$/.test(words[index]?.text ?? '') &&
      !words.slice(index + 1, index + 2).some(readMeal);
    const isOrigin = words
      .slice(Math.max(0, index - 2), index)
      .some(({ text }) => /^(as|from|как|что|со)$/.test(text));
    return isAttribute || isOrigin ? undefined : dayOffset;
  });
  return ({ start }) => {
    const [meal, dayOffset] = [findMeal(start), findDayOffset(start)];
    return { ...(meal && { meal }), ...(dayOffset !== undefined && { dayOffset }) };
  };
}
