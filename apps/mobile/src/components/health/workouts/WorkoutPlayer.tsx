import {
  endWorkout,
  listPlayerSteps,
  moveToNextStep,
  moveToPreviousSet,
  pausePlayer,
  resumePlayer,
  type PlayerState,
  type PlayerStep,
} from '@tarelka/core/health/workouts/player';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlayerTimer } from '../../../hooks/health/workouts/usePlayerTimer';
import { formatMinutesAndSeconds } from '../../../hooks/health/workouts/useTrainingFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { updatePlayer } from '../../../stores/health/workouts/playerStore';
import { useExercise } from '../../../stores/health/workouts/workoutBundleStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { ProgressBar, ProgressRing } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { ExerciseDemonstration } from './ExerciseDemonstration';
import { CATEGORY_COLORS } from './workoutAppearance';

interface PlayerProps {
  state: PlayerState;
  step: PlayerStep;
}

/** Separate from the screen, so that a tick renders only the ring. */
function StepRing({ state, step }: PlayerProps): ReactElement {
  const { phase, durationMs, exercise } = step;
  const { t } = useTranslation('workouts');
  const remainingSeconds = usePlayerTimer(state, step);
  const caption =
    remainingSeconds === null
      ? t('player.reps', { count: exercise.amount })
      : t(`player.phases.${phase}`);
  return (
    <ProgressRing
      size={156}
      thickness={10}
      value={remainingSeconds ?? 1}
      max={durationMs === null ? 1 : durationMs / SECOND_MS}
      color={phase === 'work' ? CATEGORY_COLORS[state.workout.category] : 'secondary'}
    >
      <AppText role="timer" variant="metric" maxFontSizeMultiplier={1.2} isNumeric>
        {remainingSeconds === null ? exercise.amount : formatMinutesAndSeconds(remainingSeconds)}
      </AppText>
      <AppText
        aria-live="polite"
        testID="player-phase"
        variant="small"
        color="secondary"
        maxFontSizeMultiplier={1.2}
      >
        {state.pauseStartMs === null ? caption : t('player.paused')}
      </AppText>
    </ProgressRing>
  );
}

function PlayerControls({ state, step }: PlayerProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { stepIndex } = state;
  const isPaused = state.pauseStartMs !== null;

  function completeStep(): Promise<void> {
    void impactAsync(ImpactFeedbackStyle.Light);
    return updatePlayer(moveToNextStep, stepIndex);
  }

  return (
    <Row gap="md">
      <IconButton
        variant="secondary"
        icon="play-skip-back"
        label={t('player.previous')}
        isDisabled={stepIndex === 0}
        onPress={() => updatePlayer(moveToPreviousSet, stepIndex)}
      />
      <IconButton
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'player.resume' : 'player.pause')}
        onPress={() => updatePlayer(isPaused ? resumePlayer : pausePlayer)}
      />
      <Button
        variant={isPaused ? 'secondary' : 'primary'}
        label={t(step.durationMs === null ? 'player.setDone' : `player.next.${step.phase}`)}
        isFlexible
        onPress={completeStep}
      />
    </Row>
  );
}

export function WorkoutPlayer({ state, step }: PlayerProps): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const { workout } = state;
  const { exercise, exerciseIndex, setIndex, phase } = step;
  const color = CATEGORY_COLORS[workout.category];
  const instructions = useExercise(exercise.exerciseId)?.instructions[language];
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function confirmEarlyFinish(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('player.finishTitle'),
        message: t('player.finishMessage'),
        confirmLabel: t('player.finishConfirm'),
        cancelLabel: t('player.finishCancel'),
      })
    )
      await updatePlayer(endWorkout);
  }

  return (
    <Screen
      title={workout.title[language]}
      actions={
        <IconButton icon="flag-outline" label={t('player.finish')} onPress={confirmEarlyFinish} />
      }
      footer={<PlayerControls state={state} step={step} />}
    >
      <Column gap="xs">
        <ProgressBar
          value={state.stepIndex}
          max={listPlayerSteps(workout).length}
          color={color}
          thickness={4}
        />
        <AppText variant="caption" color="secondary" isNumeric>
          {t('player.exercise', { current: exerciseIndex + 1, total: workout.exercises.length })}
        </AppText>
      </Column>
      <ExerciseDemonstration key={exerciseIndex} exercise={exercise} color={color} />
      <Column gap="md" align="center" justify="space-evenly" style={styles.body}>
        <Column aria-live="polite">
          <AppText role="heading" variant="heading" align="center">
            {exercise.name[language]}
          </AppText>
          <AppText color="secondary" align="center">
            {t(phase === 'work' ? 'player.set' : 'player.nextSet', {
              current: setIndex + 1,
              total: exercise.sets,
            })}
          </AppText>
        </Column>
        <StepRing state={state} step={step} />
        {instructions ? (
          <AppText color="secondary" align="center">
            {instructions}
          </AppText>
        ) : null}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1 } });
