import { listProgramWorkouts, type Program } from '@tarelka/core/health/workouts/program';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgramText } from '../../../../hooks/health/workouts/useProgramText';
import { useWorkoutStart } from '../../../../hooks/health/workouts/useWorkoutStart';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { usePlayerState } from '../../../../stores/health/workouts/playerStore';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card, Section } from '../../../ui/Card';
import { Column } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Screen } from '../../../ui/Screen';
import { ExerciseIllustration } from '../ExerciseIllustration';
import { WorkoutList } from '../WorkoutList';

export function ProgramScreen({
  program,
  completedCount,
}: {
  program: Program;
  completedCount: number;
}): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const { formatProgramFacts, formatPosition } = useProgramText();
  const start = useWorkoutStart('push');
  const workouts = listProgramWorkouts(program);
  const nextIndex = completedCount % workouts.length;
  const nextWorkout = workouts[nextIndex];
  const isInProgress = usePlayerState().data?.workout.id === nextWorkout?.id;
  const firstSessionLabel = t(completedCount === 0 ? 'programs.start' : 'programs.again');
  return (
    <Screen
      title={program.title[language]}
      footer={
        isInProgress ? (
          <Button
            icon="play"
            label={t('player.continue')}
            onPress={() => router.push('/workouts/player')}
          />
        ) : (
          <Button
            icon="play"
            label={nextIndex === 0 ? firstSessionLabel : t('programs.next')}
            isDisabled={!start.isReady}
            onPress={() => nextWorkout && start.run(nextWorkout)}
          />
        )
      }
    >
      <ExerciseIllustration exerciseId={nextWorkout?.exercises[0]?.exerciseId ?? null} />
      <Column gap="xs">
        <AppText variant="subtitle">{formatProgramFacts(program)}</AppText>
        <AppText color="secondary">{program.description[language]}</AppText>
      </Column>
      {completedCount > 0 && (
        <Card>
          <AppText variant="title">{formatPosition(program, completedCount)}</AppText>
          <ProgressBar value={completedCount} max={workouts.length} />
          <AppText variant="small" color="secondary">
            {t('programs.progress', { done: completedCount, total: workouts.length })}
          </AppText>
        </Card>
      )}
      <Section title={t('programs.upcoming')}>
        <WorkoutList workouts={workouts.slice(nextIndex, nextIndex + program.days.length)} />
      </Section>
      <AppText variant="caption" color="tertiary" align="center">
        {t('details.safety')}
      </AppText>
    </Screen>
  );
}
