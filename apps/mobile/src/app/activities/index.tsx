import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionHistory } from '../../components/health/workouts/SessionHistory';
import { Button } from '../../components/ui/Button';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useSessionHistory } from '../../stores/health/workouts/activityStore';

export default function ActivityHistoryRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const history = useSessionHistory();
  return (
    <Screen
      title={t('history.title')}
      isScrollable={!history.data?.length}
      footer={
        <Button
          icon="add"
          label={t('activity.log')}
          onPress={() => router.push('/activities/new')}
        />
      }
    >
      <QueryView query={history}>{(sessions) => <SessionHistory sessions={sessions} />}</QueryView>
    </Screen>
  );
}
