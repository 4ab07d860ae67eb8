import {
  estimateWorkoutMinutes,
  type PlannedExercise,
  type WorkoutValues,
} from '@tarelka/core/health/workouts/workout';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../metrics/useHealthFormatters';

interface WorkoutText {
  /** For example "3 × 12 reps". */
  formatSets: (
    exercise: Pick<PlannedExercise, 'sets' | 'amount' | 'unit' | 'progression'>,
  ) => string;
  /** For example "20 min · Strength · Beginner". */
  formatWorkoutFacts: (workout: WorkoutValues) => string;
}

export function useWorkoutText(): WorkoutText {
  const { t } = useTranslation('workouts');
  const { formatDuration } = useHealthFormatters();
  return {
    formatSets({ sets, amount, unit, progression }) {
      const maxAmount = progression?.maxReps ?? amount;
      const rangeStart = maxAmount > amount ? `${amount}–` : '';
      return `${sets > 1 ? `${sets} × ` : ''}${rangeStart}${t(`amounts.${unit}`, { count: maxAmount })}`;
    },
    formatWorkoutFacts: (workout) =>
      [
        formatDuration(estimateWorkoutMinutes(workout)),
        t(`categories.${workout.category}`),
        t(`levels.${workout.level}`),
      ].join(' · '),
  };
}
