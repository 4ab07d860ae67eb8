import { readQuantity, type QuantityReading } from '../../food/parsing/measures/quantities';
import { readUnit, skipDimension } from '../../food/parsing/measures/readUnit';
import type { MeasureUnit } from '../../food/parsing/measureUnits';
import { splitWordList } from '../../food/parsing/text/terms';
import { getTextAt, scanTokens, skipToken, type Token } from '../../food/parsing/text/tokens';

/** What follows a number that measures no food: a time, a temperature, a size or a repetition. */
const NON_FOOD_SUFFIX =
  /^[ -]?(?:[°º˚℃℉]|(?:[x×х]|by)[ -]?\d+[ -]?(?:in|cm|см|["”]|pan|bak|dish)|(?:more |additional |further )?(?:sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|h|days?|weeks?|months?|deg(?:rees?)?|f|times|batches|w|watts?|сек[а-я]*|мин|минут[а-я]*|час|час(?:а|ов)|ч(?![. ]*л)|дн[яе]й?|сут[а-я]+|градус[а-я]*|раза?|вт)(?![a-zа-я]))/i;
const ARTICLE_UNITS = splitWordList('cup tbsp tsp pint lb oz can stick clove pinch handful bunch');
const MIN_CELSIUS = 30;
const MAX_SUFFIX_LENGTH = 30;

export interface TextAmount {
  start: number;
  /** The offset after the number. */
  numberEnd: number;
  /** The offset after the unit; `numberEnd` without one. */
  end: number;
  /** The number, or both bounds of a range. */
  values: number[];
  /** The unit directly after the number. */
  unit: MeasureUnit | null;
  /** False for "two" and "half". */
  isNumeral: boolean;
}

/** Reads the article of "a cup of water" as 1. In "melt it in a cup" the cup is no measure. */
function readArticle(tokens: readonly Token[], index: number): QuantityReading | null {
  const reading = /^an?$/.test(getTextAt(tokens, index)) && readUnit(tokens, index + 1);
  const isMeasure =
    reading && ARTICLE_UNITS.includes(reading.unit) && getTextAt(tokens, reading.endIndex) === 'of';
  return isMeasure ? { value: 1, maxValue: null, endIndex: index + 1 } : null;
}

/** Finds the numbers of `text` that may measure or count food. */
export function findTextAmounts(text: string): TextAmount[] {
  const tokens = scanTokens(text);
  const amounts: TextAmount[] = [];
  let nextIndex = 0;
  tokens.forEach(({ start, kind }, index) => {
    if (index < nextIndex) return;
    nextIndex = skipDimension(tokens, index);
    const reading =
      nextIndex === index && (readQuantity(tokens, index) ?? readArticle(tokens, index));
    if (!reading) return;
    const { value, maxValue, endIndex } = reading;
    nextIndex =
      value < 1 ? skipToken(tokens, skipToken(tokens, endIndex, 'of'), 'a', 'an') : endIndex;
    const numberEnd = tokens[endIndex - 1]?.end ?? start;
    const suffix = text.slice(numberEnd, numberEnd + MAX_SUFFIX_LENGTH);
    // "180 C" is a temperature and "2 C" are cups.
    const isCelsius = value >= MIN_CELSIUS && /^ ?[cс](?![a-zа-я])/i.test(suffix);
    if (value <= 0 || isCelsius || NON_FOOD_SUFFIX.test(suffix)) return;
    const unit = readUnit(
      tokens,
      skipToken(tokens, endIndex, '-', ...(value < 1 ? ['a', 'an'] : [])),
    );
    amounts.push({
      start,
      numberEnd,
      end: (unit && tokens[unit.endIndex - 1]?.end) ?? numberEnd,
      values: maxValue === null ? [value] : [value, maxValue],
      unit: unit?.unit ?? null,
      isNumeral: kind === 'number',
    });
  });
  return amounts;
}
