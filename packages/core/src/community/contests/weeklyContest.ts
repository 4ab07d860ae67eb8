import { addDays, type LocalDate } from '../../platform/common/dates';
import type { ContestDefinition } from './contest';

/** Runs for seven days from 00:00 UTC of `weekStart`. */
export function createWeeklyContest(weekStart: LocalDate): ContestDefinition {
  return {
    kind: 'recipeOfWeek',
    title: { en: 'Recipe of the week', ru: 'Рецепт недели' },
    description: {
      en: 'Share the best thing you cooked this week. Clear steps and your own photo help.',
      ru: 'Поделитесь лучшим, что вы приготовили на этой неделе. Понятные шаги и своё фото будут плюсом.',
    },
    prizeMonthCount: 1,
    startsAt: `${weekStart}T00:00:00.000Z`,
    endsAt: `${addDays(weekStart, 7)}T00:00:00.000Z`,
  };
}
