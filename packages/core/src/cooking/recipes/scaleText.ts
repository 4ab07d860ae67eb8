import type { MeasureUnit } from '../../food/parsing/measureUnits';
import type { Language, LocalizedText } from '../../platform/common/language';
import { inflectCountNoun } from './countNouns';
import { formatQuantity } from './formatQuantity';
import { convertToMeasurable, type AmountTerm } from './measurableAmounts';
import type { TextAmount } from './textAmounts';

interface TextContext {
  language: Language;
  /** True in a step, where an amount is the object of a verb. */
  isObject: boolean;
}

/** The units that `convertToMeasurable` can introduce. */
const UNIT_NAMES: Partial<Record<MeasureUnit, LocalizedText>> = {
  pinch: { en: 'pinch', ru: 'щепотка' },
  tsp: { en: 'tsp', ru: 'ч. л.' },
  tbsp: { en: 'tbsp', ru: 'ст. л.' },
  cup: { en: 'cup', ru: 'чашка' },
  glass: { en: 'glass', ru: 'стакан' },
  g: { en: 'g', ru: 'г' },
  ml: { en: 'ml', ru: 'мл' },
  oz: { en: 'oz', ru: 'унц.' },
};

/** Writes the number or range `values` before `remainder`, whose counted noun then agrees. */
function prependQuantity(
  values: readonly number[],
  unit: MeasureUnit | null,
  remainder: string,
  context: TextContext,
): string {
  const bounds = values.map((value) => formatQuantity(value, unit, context.language));
  return (
    [...new Set(bounds.map(({ text }) => text))].join('–') +
    inflectCountNoun(remainder, Math.max(...bounds.map(({ value }) => value)), context.isObject)
  );
}

function formatTerm(values: readonly number[], { unit }: AmountTerm, context: TextContext): string {
  return prependQuantity(
    values,
    unit,
    ` ${(unit && UNIT_NAMES[unit]?.[context.language]) ?? ''}`,
    context,
  );
}

/** Returns `text` from the start of `amount`, with that amount multiplied. */
function scaleTextSuffix(
  text: string,
  amount: TextAmount,
  factor: number,
  context: TextContext,
): string {
  const { start, numberEnd, end, unit } = amount;
  const exactValues = amount.values.map((value) => value * factor);
  const terms = exactValues.flatMap((value) =>
    convertToMeasurable({ value, unit }, context.language === 'ru' ? 'glass' : 'cup'),
  );
  const [firstTerm = { value: 0, unit }] = terms;
  const values = terms.map(({ value }) => value);
  const hasOneUnit = terms.every((term) => term.unit === firstTerm.unit);
  if (hasOneUnit ? firstTerm.unit === unit : exactValues.length > 1) {
    // "Полстакана" has no space after its number, and "Стакан" has no number.
    const remainder = /(?:^|пол)$/i.test(text.slice(start, numberEnd))
      ? text
          .slice(numberEnd)
          .replace(/^[ -]?(.)/, (_, letter: string) => ` ${letter.toLowerCase()}`)
      : text.slice(numberEnd).replace(/^ (?:of )?an? /, ' ');
    return prependQuantity(hasOneUnit ? values : exactValues, unit, remainder, context);
  }
  const converted = hasOneUnit
    ? formatTerm(values, firstTerm, context)
    : terms.map((term) => formatTerm([term.value], term, context)).join(' + ');
  return converted + text.slice(end).replace(converted.endsWith('.') ? /^\./ : /^$/, '');
}

/** Multiplies `amounts`, which are in the order of `text`, and writes them as a cook measures. */
export function scaleTextAmounts(
  text: string,
  amounts: readonly TextAmount[],
  factor: number,
  context: TextContext,
): string {
  return amounts.reduceRight(
    (result, amount) =>
      result.slice(0, amount.start).replace(/(?<=^| )(с)о $/i, '$1 ') +
      scaleTextSuffix(result, amount, factor, context),
    text,
  );
}
