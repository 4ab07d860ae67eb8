import { PERIOD_DAY_COUNTS } from '@tarelka/core/diary/progress/periods';
import { countDaysBetween, getYear, type DateRange } from '@tarelka/core/platform/common/dates';
import { SHORT_DATE_FORMATS } from '../../../i18n/formatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { useFormatters } from '../../platform/common/useFormatters';

const FULL_DATE_FORMATS = { en: 'MMM D, YYYY', ru: 'D MMM YYYY' };

/** Formats a range of one day as that day. Years are omitted from a short range that ends this year. */
export function useRangeFormatter(): (range: DateRange) => string {
  const { language, formatDate, formatDay } = useFormatters();
  const today = useToday();
  return ({ startDate, endDate }) => {
    if (startDate === endDate) return formatDay(startDate, today);
    if (countDaysBetween(startDate, endDate) > PERIOD_DAY_COUNTS.month)
      return [startDate, endDate].map((date) => formatDate(date, 'MMM YYYY')).join(' – ');
    const endFormats = getYear(endDate) === getYear(today) ? SHORT_DATE_FORMATS : FULL_DATE_FORMATS;
    return `${formatDate(startDate, SHORT_DATE_FORMATS[language])} – ${formatDate(endDate, endFormats[language])}`;
  };
}
