import { countDaysBetween, formatUtcDate, getYear } from '../../../platform/common/dates';
import type { Lexicon } from '../matching/lexicon';
import { readQuantity } from '../measures/quantities';
import type { CopyRequest, MealSlot } from '../parserTypes';
import { createTermLookup, WORD_PATTERNS } from '../text/terms';
import { scanTokens, type TextRange } from '../text/tokens';
import type { Word } from '../vocabulary/wordClasses';
import vocabulary from '../vocabulary/words.json' with { type: 'json' };
import type { Statement } from './statements';

const findMeal = createTermLookup(vocabulary.meals);
const findMealByTime = createTermLookup(vocabulary.mealTimes);
const findDayOffset = createTermLookup(vocabulary.dayOffsets);
/** Numbered as by `Date.getUTCDay`. */
const findWeekday = createTermLookup(vocabulary.weekdays);
/** Numbered as by `Date.getUTCMonth`. */
export const findMonth = createTermLookup(vocabulary.months);
const MAX_DAY_COUNT = 365;

/** Reads the last date up to `today` that has the month at `index`: "Sept 14", «14 сентября». */
function readDate(words: readonly Word[], index: number, today: string): number | undefined {
  const month = findMonth(words[index]?.term ?? '');
  const neighbors = month ? words.slice(Math.max(0, index - 3), index + 2) : [];
  const day = neighbors.findLast(({ kind, text }) => kind === 'name' && /^\d\d?$/.test(text));
  if (!day) return undefined;
  const dates = [0, 1].map((age) =>
    Date.UTC(getYear(today) - age, Number(month), Number(day.text)),
  );
  return dates
    .map((date) => countDaysBetween(today, formatUtcDate(date)))
    .find((count) => count <= 0);
}

function readDayOffset(words: readonly Word[], index: number, today?: string): number | undefined {
  const { text, term } = words[index] as Word;
  const previousText = words[index - 1]?.text ?? '';
  if (previousText === 'before' && text === 'yesterday') return -2;
  if (previousText === 'this' && text === 'morning') return 0;
  if (previousText === 'last' && term === 'night') return -1;
  if (/^(ago|назад)$/.test(text) && /^(day|дн|день)/.test(previousText)) {
    const dayCount = readQuantity(scanTokens(words[index - 2]?.text ?? ''), 0)?.value ?? 1;
    return Number.isInteger(dayCount) && dayCount <= MAX_DAY_COUNT ? -dayCount : undefined;
  }
  const [dayOffset, weekday] = [findDayOffset(term), findWeekday(term)];
  if (today && weekday) return (Number(weekday) - new Date(today).getUTCDay() - 7) % 7 || 0;
  if (dayOffset) return Number(dayOffset);
  return today ? readDate(words, index, today) : undefined;
}

/** True for a day word that describes the next word: "yesterday's", «вчерашний». */
function isAttribute(word: Word | undefined): boolean {
  return /(s|шн..?.)$/.test(word?.text ?? '');
}

/** True when the time word at `index` tells when the food was made: "yesterday's soup", "from last night". */
function isOriginTime(words: readonly Word[], index: number): boolean {
  return (
    (isAttribute(words[index]) && !findMeal(words[index + 1]?.term ?? '')) ||
    [1, 2].some((offset) => /^(as|from|как|что|со)$/.test(words[index - offset]?.text ?? ''))
  );
}

/** A time of day gives the meal only when `words` name none, unlike in "morning snack". */
function readMeal(words: readonly Word[], index: number): MealSlot['meal'] {
  const { kind, term } = words[index] as Word;
  const previousText = words[index - 1]?.text ?? '';
  if (kind === 'name' || WORD_PATTERNS.timeReference.test(previousText)) return undefined;
  const mealByTime = previousText === 'last' && term === 'night' ? 'dinner' : findMealByTime(term);
  if (!mealByTime) return findMeal(term);
  const hasMealName = words.some((word) => word.kind !== 'name' && findMeal(word.term));
  return hasMealName || isOriginTime(words, index) ? undefined : mealByTime;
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
  const meals = words.map(({ term }) => findMeal(term));
  const markerIndex =
    dayIndex >= 0
      ? dayIndex
      : words.findIndex((word) => WORD_PATTERNS.timeReference.test(word.text));
  const sourceMeal = meals.slice(markerIndex).find(Boolean) ?? meals.findLast(Boolean);
  if (markerIndex < 0 || (dayIndex < 0 && !sourceMeal)) return null;
  const meal =
    meals.find((other) => other && other !== sourceMeal) ??
    (dayIndex >= 0 && !isAttribute(words[dayIndex])
      ? sourceMeal
      : meals.slice(0, markerIndex).find(Boolean));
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
    statement.words.flatMap((word, index, words) => {
      const value = word.wordClass === 'filler' ? readValue(words, index) : undefined;
      const isHeading = /^(:|-|was)$/.test(words[index + 1]?.text ?? '');
      return value === undefined ? [] : { ...word, value, statement, isHeading };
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
  const findMealAt = createMarkerLookup(statements, foods, readMeal);
  const findDayOffsetAt = createMarkerLookup(statements, foods, (words, index) =>
    isOriginTime(words, index) ? undefined : readDayOffset(words, index, today),
  );
  return ({ start }) => {
    const [meal, dayOffset] = [findMealAt(start), findDayOffsetAt(start)];
    return { ...(meal && { meal }), ...(dayOffset !== undefined && { dayOffset }) };
  };
}
