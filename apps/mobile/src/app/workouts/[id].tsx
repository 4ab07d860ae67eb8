import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkoutDetails } from '../../components/health/workouts/WorkoutDetails';
import { QueryScreen } from '../../components/ui/QueryView';
import { useWorkout } from '../../stores/health/workouts/workoutStore';

export default function WorkoutRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('title')} query={useWorkout(id)}>
      {(workout) => <WorkoutDetails workout={workout} />}
    </QueryScreen>
  );
}
