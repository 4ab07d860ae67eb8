import { readQuantity, type QuantityReading } from '../../food/parsing/measures/quantities';
import { readUnit, skipDimension } from '../../food/parsing/measures/readUnit';
import type { MeasureUnit } from '../../food/parsing/measureUnits';
import { splitWordList } from '../../food/parsing/text/terms';
import { getTextAt, scanTokens, skipToken, type Token } from '../../food/parsing/text/tokens';

/** What follows a number that measures no food: a time, a temperature, a size or a repetition. */
const NON_FOOD_SUFFIX =
  /^[ -]?(?:[°º˚℃℉]|(?:[x×х]|by)[ -]?\d+[ -]?(?:in|cm|см|["”]|pan|bak|dish)|(?:more |additional |further )?(?:sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|h|days?|weeks?|months?|deg(?:rees?)?|f|times|batches|w|watts?|сек[а-я]*|мин|минут[а-я]*|час|час(?:а|ов)|ч(?![. ]*л)|дн[яе]й?|сут[а-я]+|градус[а-я]*|раза?|вт)(?![a-zа-я]))/i;
const ARTICLE_UNITS = splitWordList('cup tbsp tsp pint lb oz can stick clove pinch handful bunch');
/** A singular unit before a genitive, which implies 1: "стакан молока", "столовую ложку муки". */
const RUSSIAN_SINGLE_UNIT =
  /^(?:(?:столов|чайн|десертн)(?:ая|ую|ой) ложк(?:[ауе]|ой)|ложк[ау]|(?:щепотк|пачк|банк|чашк)(?:[ауе]|ой)|(?:стакан|литр|зубчик|пакетик)(?:е|ом)?|пуч(?:ок|ком)|горстью?) (?!для |пока )[а-яё]{2,}(?:[аяыи]|[ое](?:в|й|го)|[ыи]х|ок)(?![а-яё])/i;
const MAX_UNIT_PHRASE_LENGTH = 50;
const MIN_CELSIUS = 30;
const MAX_SUFFIX_LENGTH = 30;

export interface TextAmount {
  start: number;
  /** The offset after the number; `start` when the number is implied. */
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

/** Reads the article of "a cup of water" or "an egg" as 1. In "melt it in a cup" the cup is no measure. */
function readArticle(tokens: readonly Token[], index: number): QuantityReading | null {
  if (!/^an?$/.test(getTextAt(tokens, index))) return null;
  const phrase = `${getTextAt(tokens, index + 1)} ${getTextAt(tokens, index + 2)}`;
  if (phrase.startsWith('couple '))
    return { value: 2, maxValue: null, endIndex: skipToken(tokens, index + 2, 'of') };
  const reading = readUnit(tokens, index + 1);
  const isMeasure = reading
    ? ARTICLE_UNITS.includes(reading.unit) && getTextAt(tokens, reading.endIndex) === 'of'
    : /^egg (?:and|with|into|to|yolk|\W?)$/.test(phrase);
  return isMeasure ? { value: 1, maxValue: null, endIndex: index + 1 } : null;
}

/** Reads an empty quantity of 1 before a Russian unit that has no modifier or number. */
function readImpliedQuantity(
  text: string,
  tokens: readonly Token[],
  index: number,
): QuantityReading | null {
  const start = tokens[index]?.start ?? 0;
  const isImplied =
    RUSSIAN_SINGLE_UNIT.test(text.slice(start, start + MAX_UNIT_PHRASE_LENGTH)) &&
    !/(?:ый|ий|ую|ая|[нлш]ой|[^а-яё](?:ст|ч)\.|\)) ?$/i.test(
      text.slice(Math.max(0, start - 5), start),
    );
  return isImplied ? { value: 1, maxValue: null, endIndex: index } : null;
}

/** Finds the numbers of `text` that may measure or count food. */
export function findTextAmounts(text: string): TextAmount[] {
  const tokens = scanTokens(text);
  const amounts: TextAmount[] = [];
  let nextIndex = 0;
  tokens.forEach(({ start, kind }, index) => {
    if (index < nextIndex || start < (amounts.at(-1)?.end ?? 0)) return;
    nextIndex = skipDimension(tokens, index);
    const reading =
      nextIndex === index &&
      (readQuantity(tokens, index) ??
        readArticle(tokens, index) ??
        readImpliedQuantity(text, tokens, index));
    if (!reading) return;
    const { value, maxValue, endIndex } = reading;
    nextIndex =
      value < 1 ? skipToken(tokens, skipToken(tokens, endIndex, 'of'), 'a', 'an') : endIndex;
    const numberEnd = Math.max(start, tokens[endIndex - 1]?.end ?? 0);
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
