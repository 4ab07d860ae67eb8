import { getAmountGrams, type Amount, type FoodUnit } from '@tarelka/core/food/foods/amount';
import { isMeasureUnit } from '@tarelka/core/food/foods/foodUnits';
import { countDaysBetween, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { Language } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { capitalizeText } from '@tarelka/core/platform/common/text';
import moment from 'moment';
import 'moment/locale/ru';
import { i18n } from '.';

// Importing a locale makes it the global one.
moment.locale('en');

const DAY_FORMATS = { en: 'ddd, MMM D', ru: 'dd, D MMMM' };
const RELATIVE_DAY_KEYS = {
  '-1': 'dates.yesterday',
  '0': 'dates.today',
  '1': 'dates.tomorrow',
} as const;

export interface Formatters {
  language: Language;
  /** Groups digits and keeps at most `maxDecimalCount` decimals (default 0). */
  formatNumber: (value: number, maxDecimalCount?: number) => string;
  /** Text for a number field: no grouping, the language's decimal mark, empty for null. */
  formatInputNumber: (value: number | null | undefined) => string;
  formatKcal: (kcal: number) => string;
  /** Null is shown as a dash. */
  formatGrams: (grams: number | null) => string;
  formatUnit: (unit: Pick<FoodUnit, 'key' | 'label'>, quantity?: number) => string;
  /** For example "2 slices". */
  formatQuantity: (amount: Amount) => string;
  /** For example "2 slices · 56 g" or "330 ml". */
  formatAmount: (amount: Amount) => string;
  /** `format` is a moment pattern; the default is the medium date. */
  formatDate: (date: LocalDate, format?: string) => string;
  /** "Today", "Yesterday", "Tomorrow", or the weekday and date. */
  formatDay: (date: LocalDate, today: LocalDate) => string;
  /** `instant` is ISO text or epoch milliseconds; the default `format` is the time of day. */
  formatTime: (instant: string | number, format?: string) => string;
}

function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
  // Adding 0 turns -0 into 0.
  const formatNumber: Formatters['formatNumber'] = (value, maxDecimalCount = 0) =>
    numberFormat.format(roundTo(value, maxDecimalCount) + 0);
  const formatUnit: Formatters['formatUnit'] = (unit, quantity = 1) =>
    unit.label ?? t(`units.${unit.key}`, { count: roundTo(quantity, 2) });
  const formatDate: Formatters['formatDate'] = (date, format = 'll') =>
    moment.utc(date).locale(language).format(format);
  const [gramSymbol, kcalSymbol] = [t('units.g'), t('units.kcal')];
  const formatGrams: Formatters['formatGrams'] = (grams) =>
    grams === null ? '—' : `${formatNumber(grams, 1)}\u00a0${gramSymbol}`;
  const formatQuantity: Formatters['formatQuantity'] = ({ quantity, unit }) =>
    `${formatNumber(quantity, 2)}${unit.label && quantity !== 1 ? ' × ' : '\u00a0'}${formatUnit(unit, quantity)}`;

  return {
    language,
    formatNumber,
    formatUnit,
    formatDate,
    formatGrams,
    formatInputNumber: (value) =>
      typeof value === 'number'
        ? String(roundTo(value, 2)).replace('.', language === 'ru' ? ',' : '.')
        : '',
    formatKcal: (kcal) => `${formatNumber(kcal)}\u00a0${kcalSymbol}`,
    formatQuantity,
    formatAmount(amount) {
      if (isMeasureUnit(amount.unit)) return formatQuantity(amount);
      const grams = getAmountGrams(amount);
      return `${formatQuantity(amount)} · ${formatGrams(grams < 100 ? grams : Math.round(grams))}`;
    },
    formatDay(date, today) {
      const relativeKey =
        RELATIVE_DAY_KEYS[String(countDaysBetween(today, date)) as keyof typeof RELATIVE_DAY_KEYS];
      if (relativeKey) return t(relativeKey);
      const text = formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? DAY_FORMATS[language] : 'll',
      );
      return capitalizeText(text);
    },
    formatTime: (instant, format = 'LT') => moment(instant).locale(language).format(format),
  };
}

export const formattersByLanguage: Record<Language, Formatters> = {
  en: createFormatters('en'),
  ru: createFormatters('ru'),
};

export const SHORT_DATE_FORMATS = { en: 'MMM D', ru: 'D MMM' };
