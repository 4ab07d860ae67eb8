import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { getWeekEnd, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { capitalizeText } from '@tarelka/core/platform/common/text';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../platform/common/useFormatters';

interface PlanFormatters {
  formatWeekday: (date: LocalDate) => string;
  formatShortWeekday: (date: LocalDate) => string;
  formatShortDate: (date: LocalDate) => string;
  /** From `startDate` to the end of the week at `weekStart`. */
  formatWeekRange: (weekStart: LocalDate, startDate?: LocalDate) => string;
  /** For example "Monday, dinner". */
  formatSlot: (key: SlotKey) => string;
  /** The user's portion and its energy. */
  formatPortion: (meal: PlannedMeal) => string;
}

export function usePlanFormatters(): PlanFormatters {
  const { t } = useTranslation(['planning', 'common']);
  const { formatDate, formatKcal, formatNumber, language } = useFormatters();
  const formatWeekday = (date: LocalDate): string => capitalizeText(formatDate(date, 'dddd'));
  const formatShortDate = (date: LocalDate): string =>
    formatDate(date, language === 'ru' ? 'D\u00a0MMM' : 'MMM\u00a0D');
  return {
    formatWeekday,
    formatShortDate,
    formatShortWeekday: (date) => capitalizeText(formatDate(date, 'dd')),
    formatWeekRange: (weekStart, startDate = weekStart) =>
      [...new Set([startDate, getWeekEnd(weekStart)])].map(formatShortDate).join(' – '),
    formatSlot: ({ date, meal }) =>
      `${formatWeekday(date)}, ${t(`common:meals.${meal}`).toLowerCase()}`,
    formatPortion: ({ portion, nutrients }) =>
      t('portion', {
        count: portion,
        portion: formatNumber(portion, 2),
        kcal: formatKcal(nutrients.kcal),
      }),
  };
}
