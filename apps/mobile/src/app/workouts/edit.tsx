import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WorkoutBuilder } from '../../components/health/workouts/WorkoutBuilder';
import { QueryScreen } from '../../components/ui/QueryView';
import { useFirstResult } from '../../hooks/platform/common/useFirstResult';
import { useWorkout } from '../../stores/health/workouts/workoutStore';

/** `id` edits a custom workout, `templateId` copies any workout, and neither starts an empty one. */
export default function WorkoutBuilderRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const { id, templateId = id } = useLocalSearchParams<{ id?: string; templateId?: string }>();
  const template = useFirstResult(useWorkout(templateId ?? ''));
  if (!templateId) return <WorkoutBuilder />;
  return (
    <QueryScreen title={t('title')} query={template}>
      {(workout) => <WorkoutBuilder template={workout} isEditing={id === templateId} />}
    </QueryScreen>
  );
}
