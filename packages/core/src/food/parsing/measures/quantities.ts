import { isAmbiguousDecimal } from '../../../platform/common/numbers';
import { findMeasureUnit } from '../measureUnits';
import { getTextAt, skipToken, type Token } from '../text/tokens';
import { CARDINAL_WORDS, FACTOR_WORDS, parseFraction } from './numberWords';

interface NumberReading {
  value: number;
  /** Index of the first token after the number. */
  endIndex: number;
}

export interface QuantityReading extends NumberReading {
  /** The upper bound of a range. */
  maxValue: number | null;
}

const RANGE_SEPARATORS = ['-', 'to', 'or', 'или', 'до'];

function isFraction(token: Token | undefined): token is Token {
  return token?.kind === 'number' && /[^\d.,]/.test(token.text);
}

function readDigits(tokens: readonly Token[], index: number): NumberReading {
  const text = getTextAt(tokens, index);
  if (isFraction(tokens[index])) return { value: parseFraction(text), endIndex: index + 1 };

  const isSmallUnitAt = (unitIndex: number): boolean =>
    ['g', 'ml'].includes(findMeasureUnit(tokens[unitIndex]?.term ?? '') ?? '');
  // "1,500 g", "1.500 g" and "1 500 г" group thousands; "1,500 кг" has a decimal comma.
  if (isAmbiguousDecimal(text.replace('.', ',')) && isSmallUnitAt(index + 1))
    return { value: Number(text.replace(/[.,]/, '')), endIndex: index + 1 };
  const nextText = getTextAt(tokens, index + 1);
  if (/^\d$/.test(text) && /^0\d\d$/.test(nextText) && isSmallUnitAt(index + 2))
    return { value: Number(text + nextText), endIndex: index + 2 };
  return { value: Number(text.replace(',', '.')), endIndex: index + 1 };
}

/** Reads "twenty-five", "two hundred and fifty" or "сто пятьдесят". */
function readCardinalWords(tokens: readonly Token[], index: number): NumberReading | null {
  let value = CARDINAL_WORDS.get(getTextAt(tokens, index));
  if (value === undefined) return null;
  let endIndex = index + 1;
  const scale = getTextAt(tokens, endIndex);
  if (value < 20 && /^(hundred|thousand)$/.test(scale)) {
    value *= CARDINAL_WORDS.get(scale) ?? 1;
    endIndex += 1;
  }
  for (const magnitude of [1000, 100, 10]) {
    const addendIndex = skipToken(tokens, endIndex, magnitude === 10 ? '-' : 'and');
    const addend = CARDINAL_WORDS.get(getTextAt(tokens, addendIndex));
    if (addend && addend < magnitude && value >= 20 && value % magnitude === 0) {
      value += addend;
      endIndex = addendIndex + 1;
    }
  }
  return { value, endIndex };
}

/** Reads the fraction that completes a whole number: "and a half", "с половиной", "and 1/2". */
export function readFractionSuffix(tokens: readonly Token[], index: number): NumberReading | null {
  const conjunction = getTextAt(tokens, index);
  if (conjunction === 'с' && getTextAt(tokens, index + 1) === 'половиной')
    return { value: 0.5, endIndex: index + 2 };
  if (conjunction !== 'and' && conjunction !== '&' && conjunction !== 'и') return null;
  const fraction = readSimpleNumber(tokens, skipToken(tokens, index + 1, 'a'));
  return fraction && fraction.value < 1 ? fraction : null;
}

function readSimpleNumber(tokens: readonly Token[], index: number): NumberReading | null {
  const base =
    tokens[index]?.kind === 'number' ? readDigits(tokens, index) : readCardinalWords(tokens, index);
  if (base) {
    const factorIndex = skipToken(tokens, base.endIndex, '-');
    const factor = FACTOR_WORDS.get(getTextAt(tokens, factorIndex));
    return factor ? { value: base.value * factor, endIndex: factorIndex + 1 } : base;
  }
  const value = FACTOR_WORDS.get(getTextAt(tokens, index));
  if (value === undefined) return null;
  // "Half a dozen", «полторы тысячи».
  const scaleIndex = skipToken(tokens, index + 1, 'a', '-');
  const scale = FACTOR_WORDS.get(getTextAt(tokens, scaleIndex)) ?? 0;
  return scale >= 10
    ? { value: value * scale, endIndex: scaleIndex + 1 }
    : { value, endIndex: index + 1 };
}

function readMixedNumber(tokens: readonly Token[], index: number): NumberReading | null {
  const whole = readSimpleNumber(tokens, index);
  if (!whole || !Number.isInteger(whole.value)) return whole;
  const fractionIndex = skipToken(tokens, whole.endIndex, '-', '+');
  const fractionToken = tokens[fractionIndex];
  const fraction =
    isFraction(fractionToken) && tokens[index]?.kind === 'number'
      ? { value: parseFraction(fractionToken.text), endIndex: fractionIndex + 1 }
      : readFractionSuffix(tokens, whole.endIndex);
  return fraction && fraction.value < 1
    ? { value: whole.value + fraction.value, endIndex: fraction.endIndex }
    : whole;
}

/** Reads a finite number or range at `index`, written in digits, fractions or words. */
export function readQuantity(tokens: readonly Token[], index: number): QuantityReading | null {
  const lower = readMixedNumber(tokens, index);
  if (!lower || !Number.isFinite(lower.value)) return null;
  const separatorEndIndex = skipToken(tokens, lower.endIndex, ...RANGE_SEPARATORS);
  // A suspended hyphen, as in "6- to 8-ounce".
  const upperIndex = skipToken(tokens, skipToken(tokens, separatorEndIndex, 'to'), '-');
  const upper = separatorEndIndex > lower.endIndex ? readMixedNumber(tokens, upperIndex) : null;
  return upper && upper.value > lower.value && Number.isFinite(upper.value)
    ? { value: lower.value, maxValue: upper.value, endIndex: upper.endIndex }
    : { value: lower.value, maxValue: null, endIndex: lower.endIndex };
}
