import { createNameSearch } from '@tarelka/core/food/catalog/nameSearch';
import type { EquipmentKind, Exercise, MuscleGroup } from '@tarelka/core/health/workouts/exercise';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseUsages } from '../../../stores/health/workouts/exerciseLogStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { useFormatters } from '../../platform/common/useFormatters';

const ABBREVIATIONS: Partial<Record<EquipmentKind | MuscleGroup, string>> = {
  barbell: 'bb',
  dumbbells: 'db',
  kettlebell: 'kb',
  core: 'abs',
};

interface ExerciseMatch {
  key: string | null;
  name: LocalizedText;
  /** Undefined for an exercise that the user named. */
  exercise: Exercise | undefined;
  isLogged: boolean;
}

/** Lists logged exercises by recency, then those whose name starts with `query`, then other matches. */
export function useExerciseSearch(query: string): ExerciseMatch[] {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const exercisesById = useWorkoutBundle().data?.exercisesById;
  const usages = useExerciseUsages().data;
  const searchExercises = useMemo(() => {
    const namesByKey = new Map<string | null, LocalizedText>(
      usages?.map(({ exerciseKey, name }) => [exerciseKey, name]),
    );
    const loggedCount = namesByKey.size;
    exercisesById?.forEach(({ name }, id) => namesByKey.set(id, name));
    return createNameSearch(
      [...namesByKey].map(([key, name], index) => ({
        key,
        name,
        exercise: exercisesById?.get(key),
        isLogged: index < loggedCount,
      })),
      ({ name, exercise }) => {
        // The stemmer does not reduce a plural as short as the one in "push ups".
        const names = [name.en, `${name.en}s`, name.ru];
        if (!exercise) return names;
        const { synonyms, muscleGroup, equipment } = exercise;
        return [
          ...names,
          ...synonyms.en,
          ...synonyms.ru,
          t(`muscleGroups.${muscleGroup}`),
          ...[muscleGroup, equipment].flatMap((term) => ABBREVIATIONS[term] ?? []),
        ];
      },
    );
  }, [exercisesById, usages, t]);

  const getRank = ({ name, isLogged }: ExerciseMatch): number =>
    Number(isLogged || name[language].toLowerCase().startsWith(query.toLowerCase()));
  return searchExercises(query).sort((first, second) => getRank(second) - getRank(first));
}
