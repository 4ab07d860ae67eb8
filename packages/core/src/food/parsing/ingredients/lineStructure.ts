import { readMeasure, type Measure, type MeasureReading } from '../measures/readMeasure';
import { skipDimension } from '../measures/readUnit';
import { findMeasureUnit, getUnitKind, isExactUnit } from '../measureUnits';
import { isCyrillic } from '../text/terms';
import { getTextAt, isAttached, joinWords, skipToken } from '../text/tokens';
import { isContentWord, type Word } from '../vocabulary/wordClasses';

export interface LineStructure {
  measure: Measure | null;
  /** A further amount of the same ingredient, negative after "minus": "1 cup plus 2 tbsp", "1 lb 2 oz". */
  addend: Measure | null;
  /** Symbols included. */
  nameWords: Word[];
  /** Runs of adjacent words that are in neither the measure nor the name. */
  noteRuns: Word[][];
  /** The line without the substitutes that follow the name. */
  contextWords: readonly Word[];
}

/** Units that English also puts after the food: "2 garlic cloves". */
const POSTPOSED_UNIT = /^(clove|stalk|sprig|rib|bulb|slice|head|bunch|ear)$/;
const NOTE_INTRODUCER =
  /^(for|to|plus|minus|as|if|at|such|like|cut|optional|divided|preferably|about|with|without|;|\*|для|по|на|без)$/;
/** Precedes the ingredient: "Optional toppings: 1 avocado". */
const LABEL = /^(optional|toppings?|garnish(es)?|for|to|для) [^:]*:/;
/** Modifiers in which "cut" belongs to the name: "steel cut oats". */
const CUT_MODIFIER = /^(steel|cent(er|re)|crinkle|french|cross) cut$/;

function listDepths(words: readonly Word[]): number[] {
  let depth = 0;
  return words.map(({ text }) => {
    if (text === '(') depth += 1;
    const wordDepth = depth;
    if (text === ')') depth = Math.max(0, depth - 1);
    return wordDepth;
  });
}

function isSeparator(words: readonly Word[], index: number): boolean {
  const text = getTextAt(words, index);
  return (
    text === ':' || (text === '-' && !(isAttached(words, index) && isAttached(words, index + 1)))
  );
}

function readLineMeasure(words: readonly Word[], index: number): MeasureReading | null {
  const reading = readMeasure(words, index);
  if (!reading) return null;
  const { measure, endIndex } = reading;
  const isFirst = !words.slice(0, index).some(isContentWord);
  const isLast = endIndex === words.length || [',', '('].includes(getTextAt(words, endIndex));
  // In "4 whole cloves" the unit is the ingredient.
  if (isFirst && measure.unit === 'clove' && !/garlic|чеснок/.test(joinWords(words))) {
    const unitIndex = words.findIndex(({ term }) => findMeasureUnit(term) === 'clove');
    return readMeasure(words.slice(0, unitIndex), index);
  }
  if (measure.quantity !== null) return reading;
  // In "листья базилика — 12 шт." the first unit is part of the name.
  if (words.some(({ kind }, wordIndex) => kind === 'number' && isSeparator(words, wordIndex - 1)))
    return null;
  const isAfterName = words[index - 1]?.kind === 'symbol' || isCyrillic(getTextAt(words, index));
  const isAbbreviation = measure.unit !== null && measure.end - measure.start < 2;
  return !isAbbreviation &&
    (isFirst || getTextAt(words, index - 1) === 'of' || (isLast && isAfterName && measure.unit))
    ? reading
    : null;
}

/** Finds the first measure outside parentheses and notes, else the first exact one anywhere. */
function findMeasure(
  words: readonly Word[],
  depths: readonly number[],
): (MeasureReading & { startIndex: number }) | null {
  let fallback = null;
  let isInNote = false;
  for (let index = 0; index < words.length;) {
    const reading = readLineMeasure(words, index);
    if (reading && depths[index] === 0 && (!isInNote || reading.endIndex === words.length))
      return { ...reading, startIndex: index };
    if (reading && getUnitKind(reading.measure.unit) !== 'count')
      fallback ??= { ...reading, startIndex: index };
    if (depths[index] === 0 && /^(,|for|plus|cut)$/.test(getTextAt(words, index))) isInNote = true;
    if (isSeparator(words, index)) isInNote = false;
    index = Math.max(index + 1, reading?.endIndex ?? skipDimension(words, index));
  }
  return fallback;
}

/** Selects the first run of `words` that has a content word and ends before a note. */
function selectNameWords(words: readonly Word[], isExcluded: (index: number) => boolean): Word[] {
  const nameWords: Word[] = [];
  let hasContent = false;
  for (const [index, word] of words.entries()) {
    if (isExcluded(index)) continue;
    const text = getTextAt(words, index);
    const startsNote =
      NOTE_INTRODUCER.test(text) && !CUT_MODIFIER.test(`${getTextAt(words, index - 1)} ${text}`);
    if (hasContent && (text === ',' || isSeparator(words, index) || startsNote)) break;
    if (nameWords.length > 0 || word.kind !== 'symbol') nameWords.push(word);
    hasContent ||= isContentWord(word);
  }
  return nameWords;
}

/** Splits `words` into non-empty runs without symbols, omitting the delimiters. */
export function splitWords(
  words: readonly Word[],
  isDelimiter: (word: Word, index: number) => boolean,
): Word[][] {
  const runs: Word[][] = [[]];
  words.forEach((word, index) => {
    if (isDelimiter(word, index)) runs.push([]);
    else if (word.kind !== 'symbol') runs.at(-1)?.push(word);
  });
  return runs.filter((run) => run.length > 0);
}

/** Returns the words before the first one for which `isEnd` holds. */
export function takeWordsUntil(
  words: readonly Word[],
  isEnd: (word: Word, index: number) => boolean,
): readonly Word[] {
  const index = words.findIndex(isEnd);
  return index < 0 ? words : words.slice(0, index);
}

/** Completes `measure` from the rest of the line: "2 garlic cloves", "1 chicken (about 3 lb)". */
function completeMeasure(
  measure: Measure,
  nameWords: readonly Word[],
  laterWords: readonly Word[],
): Measure {
  const lastUnit = nameWords.slice(0, -1).some(isContentWord)
    ? findMeasureUnit(nameWords[nameWords.length - 1]?.term ?? '')
    : undefined;
  const unit = measure.unit ?? (lastUnit && POSTPOSED_UNIT.test(lastUnit) ? lastUnit : null);
  if (measure.equivalent || isExactUnit(unit)) return { ...measure, unit };
  // In "plain or bread flour (180 g)" both alternatives have the mass.
  const isInName = (word: Word): boolean =>
    nameWords.includes(word) && nameWords.every(({ kind }) => kind !== 'number');
  const words = takeWordsUntil(
    laterWords,
    (word) => /^(or|plus|from|или|из)$/.test(word.text) && !isInName(word),
  );
  const isPerUnit =
    getUnitKind(unit) === 'container' || words.some(({ text }) => /^(each|по)$/.test(text));
  const [equivalent = null] = words.flatMap(({ kind }, index) => {
    const { quantity, unit: massUnit } =
      (kind === 'number' && readMeasure(words, index)?.measure) || {};
    return quantity && massUnit && getUnitKind(massUnit) === 'mass'
      ? { quantity, unit: massUnit, isPerUnit }
      : [];
  });
  return { ...measure, unit, equivalent };
}

/** Omits each substitute after `nameEndOffset`, as in "2 pears (or 4 canned halves)". */
function omitSubstitutes(words: readonly Word[], nameEndOffset: number): Word[] {
  let isInSubstitute = false;
  return words.filter(({ text, start }) => {
    if (/^(or|или)$/.test(text)) isInSubstitute = start >= nameEndOffset;
    else if (/^(for|if|as|to|для|по)$/.test(text)) isInSubstitute = false;
    return !isInSubstitute;
  });
}

function applySign(signText: string, measure: Measure): Measure {
  return /minus|less/.test(signText) ? { ...measure, quantity: -(measure.quantity ?? 1) } : measure;
}

/** Reads the amount that ends "1 cup flour, minus 2 tbsp". */
function readClosingAddend(words: readonly Word[]): Measure | null {
  const signIndex = words.findLastIndex(({ text }) => /^(plus|minus|less)$/.test(text));
  const reading = signIndex > 0 ? readMeasure(words, signIndex + 1) : null;
  const isClosing = reading?.measure.unit && reading.endIndex === words.length;
  return isClosing ? applySign(getTextAt(words, signIndex), reading.measure) : null;
}

/** Divides the words of an ingredient line into measure, name and notes. */
export function readLineStructure(words: readonly Word[]): LineStructure {
  const depths = listDepths(words);
  const reading = findMeasure(words, depths);
  const startIndex = reading?.startIndex ?? 0;
  let endIndex = reading?.endIndex ?? 0;

  let addend: Measure | null = null;
  if (reading?.measure.unit) {
    const nextIndex = skipToken(words, endIndex, 'plus', 'minus', 'less', '+', 'and', '/');
    const next = readMeasure(words, nextIndex);
    const hasPlusSign = getTextAt(words, endIndex) === '+';
    if (next?.measure.unit && (hasPlusSign || words.slice(next.endIndex).some(isContentWord))) {
      // After "500 g/1 lb", "2 oz" continues the equivalent. In "14 oz can", the can adds nothing.
      const isSum =
        nextIndex > endIndex
          ? getTextAt(words, endIndex) !== '/'
          : reading.measure.unit === 'lb' && next.measure.unit === 'oz';
      if (isSum) addend = applySign(getTextAt(words, endIndex), next.measure);
      endIndex = next.endIndex;
    }
    addend ??= readClosingAddend(words);
  }

  const isInMeasure = (index: number): boolean => index >= startIndex && index < endIndex;
  const labelEndIndex = LABEL.test(joinWords(words.slice(0, 5)))
    ? words.findIndex(({ text }) => text === ':')
    : 0;
  const nameWords = selectNameWords(
    words,
    (index) => index < labelEndIndex || isInMeasure(index) || depths[index] !== 0,
  );
  const nameWordSet = new Set(nameWords);
  return {
    measure: reading && completeMeasure(reading.measure, nameWords, words.slice(endIndex)),
    addend,
    nameWords,
    noteRuns: splitWords(
      words,
      (word, index) => isInMeasure(index) || nameWordSet.has(word) || '()'.includes(word.text),
    ),
    contextWords: omitSubstitutes(words, nameWords.at(-1)?.end ?? Infinity),
  };
}
