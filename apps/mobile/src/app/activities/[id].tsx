import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityForm } from '../../components/health/workouts/ActivityForm';
import { QueryScreen } from '../../components/ui/QueryView';
import { useFirstResult } from '../../hooks/platform/common/useFirstResult';
import { useActivity } from '../../stores/health/workouts/activityStore';

export default function EditActivityRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('activity.title')} query={useFirstResult(useActivity(id))}>
      {(activity) => <ActivityForm activity={activity} />}
    </QueryScreen>
  );
}
