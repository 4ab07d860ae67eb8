import { getSessionKcal, type TrainingSession } from '@tarelka/core/health/workouts/sessions';
import { groupBy } from '@tarelka/core/platform/common/collections';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup, ListRow } from '../../ui/List';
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
      subtitle={note ? `${facts}\n${note}` : facts}
      onPress={session.isImported ? undefined : () => router.push(`/activities/${session.id}`)}
    />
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
      renderItem={({ item: [date, daySessions] }) => (
        <View style={styles.day}>
          <Section title={formatDay(date, today)}>
            <ListGroup>
              {daySessions.map((session) => (
                <SessionRow key={session.id} session={session} />
              ))}
            </ListGroup>
          </Section>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  day: { paddingBottom: spacing.sm },
});
