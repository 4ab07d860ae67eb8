import { listCourseRecipes, type Course } from '@tarelka/core/cooking/planning/planContext';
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
  /** The main dish and its side. */
  formatCourse: (course: Course) => string;
  formatServings: (servings: number) => string;
  /** The mass of `portion` servings, such as "180 g + 150 g" with a side; empty if unknown. */
  formatPlateGrams: (servingGrams: readonly number[], portion: number) => string;
}

export function usePlanFormatters(): PlanFormatters {
  const { t } = useTranslation(['planning', 'common']);
  const { formatDate, formatGrams, formatKcal, formatNumber, language } = useFormatters();
  const formatWeekday = (date: LocalDate): string => capitalizeText(formatDate(date, 'dddd'));
  const formatShortDate = (date: LocalDate): string =>
    formatDate(date, language === 'ru' ? 'D\u00a0MMM' : 'MMM\u00a0D');
  const formatServings = (count: number): string =>
    t('servings', { count, value: formatNumber(count, 2) });
  const formatPlateGrams = (servingGrams: readonly number[], portion: number): string =>
    servingGrams
      .filter(Boolean)
      .map((grams) => formatGrams(Math.round(grams * portion)))
      .join(' + ');
  return {
    formatServings,
    formatPlateGrams,
    formatCourse: (course) =>
      listCourseRecipes(course)
        .map(({ title }) => title)
        .join(' + '),
    formatWeekday,
    formatShortDate,
    formatShortWeekday: (date) => capitalizeText(formatDate(date, 'dd')),
    formatWeekRange: (weekStart, startDate = weekStart) =>
      [...new Set([startDate, getWeekEnd(weekStart)])].map(formatShortDate).join(' – '),
    formatSlot: ({ date, meal }) =>
      `${formatWeekday(date)}, ${t(`common:meals.${meal}`).toLowerCase()}`,
    formatPortion({ recipe, portion, nutrients, servingGrams, isServed }) {
      if (portion === 0) return t('noPortion');
      const grams = isServed || recipe.isFood ? formatPlateGrams(servingGrams, portion) : '';
      return t('portion', {
        amount: grams || formatServings(portion),
        kcal: formatKcal(nutrients.kcal),
      });
    },
  };
}
