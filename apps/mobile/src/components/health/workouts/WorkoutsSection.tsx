import {
  WORKOUT_CATEGORIES,
  WORKOUT_LEVELS,
  type WorkoutCategory,
  type WorkoutLevel,
} from '@tarelka/core/health/workouts/workout';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useWorkoutStart } from '../../../hooks/health/workouts/useWorkoutStart';
import { useWeekSessions } from '../../../stores/health/workouts/activityStore';
import { useExerciseUsages } from '../../../stores/health/workouts/exerciseLogStore';
import { createAdHocWorkout } from '../../../stores/health/workouts/playerStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { useCustomWorkouts } from '../../../stores/health/workouts/workoutStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { Section } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { ActiveWorkoutRow } from './ActiveWorkoutRow';
import { ProgramList } from './programs/ProgramList';
import { WeekTotalsCard } from './WeekTotalsCard';
import { WorkoutList } from './WorkoutList';

function WorkoutLibrary(): ReactElement {
  const { t } = useTranslation('workouts');
  const [category, setCategory] = useState<WorkoutCategory | null>(null);
  const [level, setLevel] = useState<WorkoutLevel | null>(null);
  const scrollProps = {
    horizontal: true,
    showsHorizontalScrollIndicator: false,
    style: styles.filters,
    contentContainerStyle: styles.filterContent,
  };
  return (
    <Section title={t('library')}>
      <ScrollView {...scrollProps}>
        {WORKOUT_CATEGORIES.map((value) => (
          <Chip
            key={value}
            label={t(`categories.${value}`)}
            isSelected={value === category}
            onPress={() => setCategory(value === category ? null : value)}
          />
        ))}
      </ScrollView>
      <ScrollView {...scrollProps}>
        {WORKOUT_LEVELS.map((value) => (
          <Chip
            key={value}
            label={t(`levels.${value}`)}
            isSelected={value === level}
            onPress={() => setLevel(value === level ? null : value)}
          />
        ))}
      </ScrollView>
      <QueryView query={useWorkoutBundle()}>
        {({ workouts }) => (
          <WorkoutList
            workouts={workouts.filter(
              (workout) =>
                (!category || workout.category === category) && (!level || workout.level === level),
            )}
          />
        )}
      </QueryView>
    </Section>
  );
}

export function WorkoutsSection(): ReactElement {
  const { t } = useTranslation('workouts');
  const start = useWorkoutStart('push');
  const hasExerciseLogs = Boolean(useExerciseUsages().data?.length);
  return (
    <>
      <ActiveWorkoutRow />
      <QueryView query={useWeekSessions(useToday())} skeletonHeights={[226]}>
        {(sessions) => <WeekTotalsCard sessions={sessions} />}
      </QueryView>
      <Section title={t('yourWorkouts')}>
        <QueryView query={useCustomWorkouts()} skeletonHeights={[80]}>
          {(workouts) => <WorkoutList workouts={workouts} />}
        </QueryView>
        <ListGroup>
          <ListRow
            icon="play-outline"
            title={t('log.startEmpty')}
            onPress={() => start.run(createAdHocWorkout())}
          />
          <ListRow
            icon="add"
            title={t('builder.create')}
            onPress={() => router.push('/workouts/edit')}
          />
          {hasExerciseLogs && (
            <ListRow
              icon="trophy-outline"
              title={t('records.listTitle')}
              onPress={() => router.push('/workouts/records')}
            />
          )}
        </ListGroup>
      </Section>
      <ProgramList />
      <WorkoutLibrary />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexGrow: 0, marginHorizontal: -spacing.lg },
  filterContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
