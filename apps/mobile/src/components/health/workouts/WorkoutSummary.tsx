import {
  getActiveMinutes,
  isSetLog,
  type ActiveWorkout,
} from '@tarelka/core/health/workouts/activeWorkout';
import { ACTIVITY_MINUTES_RANGE, estimateNetKcal } from '@tarelka/core/health/workouts/activity';
import { ACTIVITY_TYPE_BY_CATEGORY } from '@tarelka/core/health/workouts/workout';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { confirmDiscard } from '../../../hooks/health/workouts/workoutConfirmations';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { saveFinishedWorkout, editSummary } from '../../../stores/health/workouts/playerStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { FeelingRating } from './FeelingRating';
import { SetLogResults } from './SetLogResults';

const MINUTES_STEP = 5;

/** Returns the first multiple of `MINUTES_STEP` on the way from `previous` to `value`. */
function snapMinutes(value: number, previous: number): number {
  const stepCount =
    value > previous
      ? Math.floor(previous / MINUTES_STEP) + 1
      : Math.ceil(previous / MINUTES_STEP) - 1;
  return Math.max(ACTIVITY_MINUTES_RANGE.min, stepCount * MINUTES_STEP);
}

export function WorkoutSummary({ state }: { state: ActiveWorkout }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language, formatKcal } = useFormatters();
  const minutes = getActiveMinutes(state);
  const kcal = estimateNetKcal(
    ACTIVITY_TYPE_BY_CATEGORY[state.workout.category],
    minutes,
    useProfile().data?.weightKg ?? 0,
  );
  const save = useAction(() => saveFinishedWorkout().then(navigateBack));

  return (
    <Screen
      title={state.workout.title[language]}
      actions={
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('summary.discard')}
          onPress={() => confirmDiscard(navigateBack)}
        />
      }
      footer={<Button label={t('summary.save')} isBusy={save.isPending} onPress={save.run} />}
    >
      <Column gap="sm" align="center" style={styles.header}>
        <IconTile name="checkmark" color="success" size={64} />
        <AppText role="heading" variant="heading" align="center">
          {t('summary.title')}
        </AppText>
        <AppText color="secondary" isNumeric>
          {t('aboutKcal', { kcal: formatKcal(kcal) })}
        </AppText>
      </Column>
      {isSetLog(state) && <SetLogResults state={state} />}
      <FeelingRating
        value={state.summaryEdits?.feeling ?? null}
        onChange={(feeling) => editSummary({ feeling })}
      />
      <Card>
        <Stepper
          label={t('summary.minutes')}
          value={minutes}
          {...ACTIVITY_MINUTES_RANGE}
          step={MINUTES_STEP}
          onChange={(value) => editSummary({ minutes: snapMinutes(value, minutes) })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
