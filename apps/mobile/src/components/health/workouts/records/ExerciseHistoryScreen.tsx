import type { ExerciseLog } from '@tarelka/core/health/workouts/loggedExercise';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useTrainingFormatters } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import type { ExerciseHistory } from '../../../../stores/health/workouts/exerciseLogStore';
import { useExercise } from '../../../../stores/health/workouts/workoutBundleStore';
import { useToday } from '../../../../stores/platform/common/clockStore';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Column } from '../../../ui/Layout';
import { ListGroup, ListRow } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { ExerciseIllustration } from '../ExerciseIllustration';
import { ExerciseChart } from './ExerciseChart';

function HistoryHeader({ history }: { history: ExerciseHistory }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language, formatDate } = useFormatters();
  const { formatRecord } = useTrainingFormatters();
  const { exerciseKey, personalRecords, logs, weightKind } = history;
  const exercise = useExercise(exerciseKey);
  const chartKind = weightKind === 'total' ? personalRecords[0]?.kind : 'reps';
  if (logs.length === 0)
    return (
      <Column gap="md">
        <ExerciseIllustration exerciseId={exerciseKey} />
        {exercise && <AppText color="secondary">{exercise.instructions[language]}</AppText>}
        <EmptyState
          icon="trophy-outline"
          title={t('records.emptyTitle')}
          message={t('records.emptyMessage')}
        />
      </Column>
    );
  return (
    <Column gap="md">
      {logs.length === 1 && <ExerciseIllustration exerciseId={exerciseKey} />}
      {chartKind && <ExerciseChart history={history} kind={chartKind} />}
      {personalRecords.length > 0 && (
        <Section title={t('records.heading')}>
          <ListGroup testID="personal-records">
            {personalRecords.map(({ kind, value, date, activityId }) => (
              <ListRow
                key={kind}
                title={t(`records.kinds.${kind}`)}
                subtitle={formatDate(date)}
                value={formatRecord(kind, value)}
                onPress={() => router.push(`/activities/${activityId}`)}
              />
            ))}
          </ListGroup>
          {chartKind === 'oneRepMax' && (
            <AppText variant="caption" color="tertiary">
              {t('records.estimateNote')}
            </AppText>
          )}
        </Section>
      )}
      <AppText role="heading" variant="overline" color="secondary">
        {t('history.open')}
      </AppText>
    </Column>
  );
}

function LogRow({ log: { activityId, date, sets } }: { log: ExerciseLog }): ReactElement {
  const { t } = useTranslation('workouts');
  const { formatDay } = useFormatters();
  const { formatSet } = useTrainingFormatters();
  const lines = sets.map(
    (set) => formatSet(set) + (set.type === 'normal' ? '' : ` · ${t(`log.setTypes.${set.type}`)}`),
  );
  return (
    <ListGroup testID="exercise-log">
      <ListRow
        title={formatDay(date, useToday())}
        subtitle={lines.join('\n')}
        onPress={() => router.push(`/activities/${activityId}`)}
      />
    </ListGroup>
  );
}

export function ExerciseHistoryScreen({ history }: { history: ExerciseHistory }): ReactElement {
  const { language } = useFormatters();
  return (
    <Screen title={history.name[language]} isScrollable={false}>
      <FlatList
        data={history.logs}
        keyExtractor={({ activityId }) => activityId}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<HistoryHeader history={history} />}
        renderItem={({ item }) => (
          <View style={styles.log}>
            <LogRow log={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  log: { paddingTop: spacing.md },
});
