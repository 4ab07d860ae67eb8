import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseHistoryScreen } from '../../components/health/workouts/records/ExerciseHistoryScreen';
import { QueryScreen } from '../../components/ui/QueryView';
import { useExerciseHistory } from '../../stores/health/workouts/exerciseLogStore';

export default function ExerciseHistoryRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const { exerciseKey = '' } = useLocalSearchParams<{ exerciseKey?: string }>();
  return (
    <QueryScreen title={t('records.title')} query={useExerciseHistory(exerciseKey)}>
      {(history) => <ExerciseHistoryScreen history={history} />}
    </QueryScreen>
  );
}
