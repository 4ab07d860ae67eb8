import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/ui/QueryView';
import { WorkoutDetails } from '../../components/workouts/WorkoutDetails';
import { useWorkout } from '../../stores/workouts/workoutStore';

export default function WorkoutRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('title')} query={useWorkout(id)}>
      {(workout) => <WorkoutDetails workout={workout} />}
    </QueryScreen>
  );
}
