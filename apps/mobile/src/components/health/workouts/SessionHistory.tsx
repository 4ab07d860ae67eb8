import { getSessionEffort, isSpeedPlausible } from '@tarelka/core/health/workouts/endurance';
import { getSessionKcal, type TrainingSession } from '@tarelka/core/health/workouts/sessions';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useTrainingFormatters } from '../../../hooks/health/workouts/useTrainingFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { SportTotals } from './SportTotals';
import { ACTIVITY_ICONS } from './workoutAppearance';

function SessionRow({ session }: { session: TrainingSession }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language, formatKcal, formatTime } = useFormatters();
  const { formatDuration } = useHealthFormatters();
  const kcal = formatKcal(getSessionKcal(session, useProfile().data?.weightKg ?? 0));
  const facts = [
    formatTime(session.startMs),
    formatDuration(session.minutes),
    session.kcal === null ? `≈${kcal}` : kcal,
  ].join(' · ');
  const { formatEffort, formatSetTotals } = useTrainingFormatters();
  const effort = getSessionEffort(session);
  const { averageHeartRate, maxHeartRate } = session.measurements ?? {};
  const results = [
    session.exercises?.length && formatSetTotals(session.exercises),
    effort && formatEffort(effort),
    effort && !isSpeedPlausible(effort) && t('endurance.doubtful'),
    averageHeartRate && t('endurance.averageHeartRate', { value: averageHeartRate }),
    maxHeartRate && t('endurance.maxHeartRate', { value: maxHeartRate }),
  ]
    .filter(Boolean)
    .join(' · ');
  const note = session.isImported
    ? t('history.imported')
    : session.feeling &&
      t('history.feeling', { feeling: t(`feeling.${session.feeling}`).toLowerCase() });
  return (
    <ListRow
      testID="session"
      icon={ACTIVITY_ICONS[session.type]}
      iconColor={session.isImported ? 'secondary' : 'accent'}
      title={session.title?.[language] ?? t(`types.${session.type}`)}
      subtitle={[facts, results, note].filter(Boolean).join('\n')}
      onPress={session.isImported ? undefined : () => router.push(`/activities/${session.id}`)}
    />
  );
}

function WeekSummary({
  startDate,
  sessions,
}: {
  startDate: string;
  sessions: readonly TrainingSession[];
}): ReactElement {
  const { t } = useTranslation('workouts');
  const { formatDate } = useFormatters();
  const { formatDuration } = useHealthFormatters();
  const duration = formatDuration(sumBy(sessions, ({ minutes }) => minutes));
  return (
    <Column gap="xs" testID="week-summary" style={styles.week}>
      <AppText role="heading" variant="title">
        {t('history.week', { date: formatDate(startDate) })}
      </AppText>
      <AppText
        variant="small"
        color="secondary"
      >{`${t('week.sessions', { count: sessions.length })} · ${duration}`}</AppText>
      <SportTotals sessions={sessions} />
    </Column>
  );
}

export function SessionHistory({
  sessions,
}: {
  sessions: readonly TrainingSession[];
}): ReactElement {
  const { t } = useTranslation('workouts');
  const { formatDay } = useFormatters();
  const today = useToday();
  const days = useMemo(() => [...groupBy(sessions, (session) => session.date)], [sessions]);
  const daysByWeek = useMemo(() => groupBy(days, ([date]) => getWeekStart(date)), [days]);
  if (days.length === 0)
    return (
      <EmptyState
        icon="walk-outline"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  return (
    <FlatList
      data={days}
      keyExtractor={([date]) => date}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item: [date, daySessions] }) => {
        const startDate = getWeekStart(date);
        const weekDays = daysByWeek.get(startDate) ?? [];
        return (
          <View style={styles.day}>
            {weekDays[0]?.[0] === date && (
              <WeekSummary startDate={startDate} sessions={weekDays.flatMap((day) => day[1])} />
            )}
            <Section title={formatDay(date, today)}>
              <ListGroup>
                {daySessions.map((session) => (
                  <SessionRow key={session.id} session={session} />
                ))}
              </ListGroup>
            </Section>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  week: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  day: { paddingBottom: spacing.sm },
});
