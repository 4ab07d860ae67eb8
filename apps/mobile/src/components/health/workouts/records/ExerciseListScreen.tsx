import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { useExerciseUsages } from '../../../../stores/health/workouts/exerciseLogStore';
import { useToday } from '../../../../stores/platform/common/clockStore';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/List';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { ExerciseThumbnail } from '../ExerciseIllustration';

export function ExerciseListScreen(): ReactElement {
  const { t } = useTranslation('workouts');
  const { language, formatDay } = useFormatters();
  const today = useToday();
  const usages = useExerciseUsages();
  return (
    <Screen title={t('records.listTitle')} isScrollable={!usages.data}>
      <QueryView query={usages}>
        {(data) => (
          <FlatList
            data={data}
            keyExtractor={({ exerciseKey }) => exerciseKey}
            windowSize={5}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
              <EmptyState
                icon="trophy-outline"
                title={t('records.emptyTitle')}
                message={t('records.emptyMessage')}
              />
            }
            renderItem={({ item: { exerciseKey, name, lastDate, sessionCount } }) => (
              <ListRow
                testID="logged-exercise"
                leading={<ExerciseThumbnail exerciseId={exerciseKey} />}
                title={name[language]}
                subtitle={`${formatDay(lastDate, today)} · ${t('week.sessions', { count: sessionCount })}`}
                onPress={() =>
                  router.push({ pathname: '/workouts/exercise', params: { exerciseKey } })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xxl } });
