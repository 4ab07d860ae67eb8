import { WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import { addDays, listDates } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { usePlannedSessions } from '../../../stores/health/coach/trainingStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { updateTargets, useTargets } from '../../../stores/diary/targets/targetStore';
import { ActivityShareControl } from '../../diary/targets/ActivityShareControl';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { ACTIVITY_ICONS } from '../workouts/workoutAppearance';

export function TrainingWeekScreen(): ReactElement {
  const { t } = useTranslation(['coach', 'workouts']);
  const { formatDay, formatDate } = useFormatters();
  const today = useToday();
  const query = usePlannedSessions(today, addDays(today, WEEK_DAY_COUNT - 1));
  const targetInputs = useTargets(today).data?.inputs;
  return (
    <Screen title={t('training.title')}>
      <AppText color="secondary">{t('training.explanation')}</AppText>
      <QueryView query={query} skeletonHeights={[420]}>
        {(sessions) => (
          <ListGroup>
            {listDates(today, WEEK_DAY_COUNT).map((date) => {
              const session = sessions.find((candidate) => candidate.date === date);
              return (
                <ListRow
                  key={date}
                  testID="training-day"
                  icon={session ? ACTIVITY_ICONS[session.type] : 'add'}
                  iconColor={session ? 'fat' : undefined}
                  title={formatDay(date, today)}
                  subtitle={
                    session &&
                    t('tasks.plannedSession', {
                      activity: t(`workouts:types.${session.type}`),
                      time: formatDate(`${date}T${session.time}`, 'LT'),
                      value: session.minutes,
                    })
                  }
                  onPress={() => router.push(`/health/training/${date}`)}
                />
              );
            })}
          </ListGroup>
        )}
      </QueryView>
      {targetInputs && (
        <Section title={t('training.share')}>
          <ActivityShareControl
            value={targetInputs.activityShare}
            onChange={(activityShare) => updateTargets({ inputs: { activityShare } })}
          />
        </Section>
      )}
    </Screen>
  );
}
