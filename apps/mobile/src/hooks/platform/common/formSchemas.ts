import { isAmbiguousDecimal, parseDecimal } from '@tarelka/core/platform/common/numbers';
import { z } from 'zod';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';

export interface NumberRule {
  min: number;
  max: number;
  isInteger?: boolean;
}

/** Returns the translated reason why `text` is not a number within `rule`, or null if it is. */
export function getNumberError(text: string, rule: NumberRule): string | null {
  if (text.trim() === '') return i18n.t('validation.required');
  if (isAmbiguousDecimal(text)) {
    return i18n.t('validation.ambiguousNumber', {
      whole: text.replace(',', ''),
      decimal: text.replace(',', '.'),
    });
  }
  const value = parseDecimal(text);
  if (value === null) return i18n.t('validation.number');
  if (rule.isInteger && !Number.isInteger(value)) return i18n.t('validation.wholeNumber');
  if (value >= rule.min && value <= rule.max) return null;
  const { formatInputNumber } = formattersByLanguage[getLanguage()];
  return i18n.t('validation.range', {
    min: formatInputNumber(rule.min),
    max: formatInputNumber(rule.max),
  });
}

function convertToNumber(text: string, rule: NumberRule, context: z.RefinementCtx): number {
  const message = getNumberError(text, rule);
  if (message) context.addIssue({ code: 'custom', message });
  return parseDecimal(text) ?? NaN;
}

/** Form field schema from typed text to a number, with translated messages. */
export function createNumberFieldSchema(rule: NumberRule): z.ZodType<number, string> {
  return z.string().transform((text, context) => convertToNumber(text, rule, context));
}

/** Like `createNumberFieldSchema`, but an empty field gives null. */
export function createOptionalNumberFieldSchema(
  rule: NumberRule,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? null : convertToNumber(text, rule, context),
    );
}

/** Applies a text schema from `core` to a form field, with translated messages. */
export function createTextFieldSchema(schema: z.ZodString): z.ZodType<string, string> {
  return z.string().transform((text, context) => {
    const { data, error } = schema.safeParse(text);
    const code = error?.issues[0]?.code;
    if (code === 'too_small') context.addIssue(i18n.t('validation.required'));
    else if (code === 'too_big')
      context.addIssue(i18n.t('validation.tooLong', { max: schema.maxLength }));
    else if (code) context.addIssue(i18n.t('errors.invalid_record'));
    return data ?? text;
  });
}
