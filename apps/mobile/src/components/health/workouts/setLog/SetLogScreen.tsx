import type { DraftsTransform } from '@tarelka/core/health/workouts/exerciseDrafts';
import { isSetValid } from '@tarelka/core/health/workouts/loggedExercise';
import {
  countPendingSets,
  endSetLog,
  markSet,
  stopTimedSet,
  type SetLogState,
} from '@tarelka/core/health/workouts/setLog';
import { REST_SECONDS_RANGE } from '@tarelka/core/health/workouts/workout';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { confirmDiscard } from '../../../../hooks/health/workouts/workoutConfirmations';
import { navigateBack } from '../../../../hooks/platform/common/navigation';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { updateSetLog } from '../../../../stores/health/workouts/playerStore';
import { showErrorToast } from '../../../../stores/platform/common/toastStore';
import { ExactAlarmNotice } from '../../../platform/notifications/ExactAlarmNotice';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Stepper } from '../../../ui/Stepper';
import { CountdownBar } from './CountdownBar';
import { ExerciseListEditor } from './ExerciseListEditor';
import { REST_STEP_SECONDS, RestBar } from './RestBar';
import { SetLogTotals } from './SetLogTotals';

function changeDrafts(transform: DraftsTransform): void {
  updateSetLog((state) => ({ ...state, drafts: transform(state.drafts) })).catch(showErrorToast);
}

function handleMarkSet(draftId: string, setId: number, isDone: boolean): Promise<void> {
  Keyboard.dismiss();
  void impactAsync(ImpactFeedbackStyle.Light);
  return updateSetLog((state, timeMs) => markSet(state, draftId, setId, isDone, timeMs));
}

function stopTimer(): Promise<void> {
  return updateSetLog(stopTimedSet);
}

export function SetLogScreen({ state }: { state: SetLogState }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const [hasTriedToFinish, setHasTriedToFinish] = useState(false);
  const { workout, drafts, restEndMs, restSeconds, timedSet } = state;
  const setCount = sumBy(drafts, ({ sets }) => sets.length);
  const doneCount = setCount - countPendingSets(drafts);
  const invalidDraft = drafts.find(({ sets }) =>
    sets.some((set) => set.isDone && !isSetValid(set)),
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function finishWorkout(): Promise<void> {
    setHasTriedToFinish(true);
    if (setCount === 0) await confirmDiscard(navigateBack);
    else if (!invalidDraft) await updateSetLog(endSetLog);
  }

  return (
    <Screen
      title={workout.title[language]}
      actions={
        restEndMs !== null && (
          <IconButton icon="flag-outline" label={t('log.finish')} onPress={finishWorkout} />
        )
      }
      footer={
        <>
          {hasTriedToFinish && invalidDraft && (
            <Notice
              tone="error"
              message={t('log.invalidSet', { name: invalidDraft.name[language] })}
            />
          )}
          {timedSet && (
            <CountdownBar
              label={drafts.find(({ id }) => id === timedSet.draftId)?.name[language] ?? ''}
              endMs={timedSet.endMs}
              startMs={timedSet.startMs}
              onEnd={stopTimer}
            >
              <IconButton
                variant="primary"
                icon="stop"
                label={t('log.stopTimer')}
                onPress={stopTimer}
              />
            </CountdownBar>
          )}
          {restEndMs !== null && <RestBar endMs={restEndMs} startMs={state.creditedUntilMs} />}
          {!timedSet && restEndMs === null && (
            <Button
              variant={doneCount > 0 && doneCount === setCount ? 'primary' : 'secondary'}
              label={t('log.finish')}
              onPress={finishWorkout}
            />
          )}
        </>
      }
    >
      {setCount === 0 ? (
        <EmptyState
          icon="barbell-outline"
          title={t('log.emptyTitle')}
          message={t('log.emptyMessage')}
        />
      ) : (
        <SetLogTotals state={state} />
      )}
      <ExerciseListEditor drafts={drafts} onChange={changeDrafts} onMarkSet={handleMarkSet} />
      <Stepper
        label={t('builder.rest')}
        value={restSeconds}
        {...REST_SECONDS_RANGE}
        step={REST_STEP_SECONDS}
        onChange={(value) => updateSetLog((current) => ({ ...current, restSeconds: value }))}
      />
      <ExactAlarmNotice />
    </Screen>
  );
}
