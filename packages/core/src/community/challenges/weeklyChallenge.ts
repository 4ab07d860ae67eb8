import { addDays, countDaysBetween, type LocalDate } from '../../platform/common/dates';
import {
  GOAL_TYPES,
  type Announcement,
  type ChallengeDefinition,
  type GoalType,
} from './challenge';

const ROTATION_START_DATE = '1900-01-01';

const TEMPLATES: Record<GoalType, Announcement & { goalValue: number }> = {
  loggedDays: {
    goalValue: 5,
    title: { en: 'Five days in the diary', ru: 'Пять дней с дневником' },
    description: {
      en: 'Log five days this week. They don’t have to be in a row, and they don’t have to be perfect.',
      ru: 'Заполните дневник за пять дней этой недели. Не обязательно подряд и не обязательно идеально.',
    },
  },
  water: {
    goalValue: 10_000,
    title: { en: 'Water week', ru: 'Неделя воды' },
    description: {
      en: 'About six glasses a day will get you there. Keep one within reach.',
      ru: 'Хватит примерно шести стаканов в день. Держите стакан под рукой.',
    },
  },
  protein: {
    goalValue: 450,
    title: { en: 'Protein on every plate', ru: 'Белок в каждой тарелке' },
    description: {
      en: 'Add eggs, fish, beans or dairy to each meal. The goal is about 65 g a day.',
      ru: 'Добавляйте яйца, рыбу, бобовые или творог в каждый приём пищи. Цель — около 65 г в день.',
    },
  },
  steps: {
    goalValue: 45_000,
    title: { en: 'The long way home', ru: 'Домой длинной дорогой' },
    description: {
      en: 'Walk a little further than usual: about 6,500 steps a day.',
      ru: 'Проходите чуть больше обычного: около 6500 шагов в день.',
    },
  },
  workouts: {
    goalValue: 3,
    title: { en: 'Three workouts', ru: 'Три тренировки' },
    description: {
      en: 'Any three sessions this week, from a short stretch to a long run.',
      ru: 'Любые три занятия за неделю: от короткой растяжки до долгой пробежки.',
    },
  },
  activeMinutes: {
    goalValue: 150,
    title: { en: '150 minutes of movement', ru: '150 минут движения' },
    description: {
      en: 'Half an hour on five days, or any split that suits your week.',
      ru: 'По полчаса пять раз в неделю или так, как вам удобнее.',
    },
  },
};

/** The goals rotate, one for each week from Monday to Sunday. */
export function createWeeklyChallenge(weekStart: LocalDate): ChallengeDefinition {
  const weekIndex = Math.floor(countDaysBetween(ROTATION_START_DATE, weekStart) / 7);
  const goalType = GOAL_TYPES[weekIndex % GOAL_TYPES.length] ?? 'water';
  return { ...TEMPLATES[goalType], goalType, startDate: weekStart, endDate: addDays(weekStart, 6) };
}
