import type { Workout } from '@tarelka/core/health/workouts/workout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWorkoutText } from '../../../hooks/health/workouts/useWorkoutText';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { ListGroup, ListRow } from '../../ui/List';
import { ExerciseThumbnail } from './ExerciseIllustration';
import { CATEGORY_COLORS } from './workoutAppearance';

/** The second exercise represents a workout, because the first is usually a warm-up. */
export function getCoverExerciseId({ exercises }: Workout): string | null {
  return (exercises[1] ?? exercises[0])?.exerciseId ?? null;
}

export function WorkoutList({ workouts }: { workouts: readonly Workout[] }): ReactElement | null {
  const { language } = useFormatters();
  const { formatWorkoutFacts } = useWorkoutText();
  if (workouts.length === 0) return null;
  return (
    <ListGroup>
      {workouts.map((workout) => (
        <ListRow
          key={workout.id}
          testID="workout"
          leading={
            <ExerciseThumbnail
              exerciseId={getCoverExerciseId(workout)}
              color={CATEGORY_COLORS[workout.category]}
            />
          }
          title={workout.title[language]}
          subtitle={formatWorkoutFacts(workout)}
          onPress={() => router.push(`/workouts/${workout.id}`)}
        />
      ))}
    </ListGroup>
  );
}
