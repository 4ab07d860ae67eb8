import { readQuantity } from '../../food/parsing/measures/quantities';
import { readUnit, skipDimension } from '../../food/parsing/measures/readUnit';
import type { MeasureUnit } from '../../food/parsing/measureUnits';
import { scanTokens, skipToken } from '../../food/parsing/text/tokens';

/** What follows a number that measures no food: a time, a temperature, a size or a repetition. */
const NON_FOOD_SUFFIX =
  /^[ -]?(?:[°º˚℃℉]|(?:[x×х]|by)[ -]?\d+[ -]?(?:in|cm|см|["”]|pan|bak|dish)|(?:more |additional |further )?(?:sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|h|days?|weeks?|months?|deg(?:rees?)?|f|times|batches|w|watts?|сек[а-я]*|мин|минут[а-я]*|час|час(?:а|ов)|ч(?![. ]*л)|дн[яе]й?|сут[а-я]+|градус[а-я]*|раза?|вт)(?![a-zа-я]))/i;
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

/** Finds the numbers of `text` that may measure or count food. */
export function findTextAmounts(text: string): TextAmount[] {
  const tokens = scanTokens(text);
  const amounts: TextAmount[] = [];
  let nextIndex = 0;
  tokens.forEach(({ start, kind }, index) => {
    if (index < nextIndex) return;
    nextIndex = skipDimension(tokens, index);
    const reading = nextIndex === index ? readQuantity(tokens, index) : null;
    if (!reading) return;
    const { value, maxValue, endIndex } = reading;
    nextIndex = endIndex;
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
