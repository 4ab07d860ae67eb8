import {
  ACTIVITY_MINUTES_RANGE,
  estimateNetKcal,
  type Feeling,
} from '@tarelka/core/health/workouts/activity';
import { getActiveMinutes, type PlayerState } from '@tarelka/core/health/workouts/player';
import { ACTIVITY_TYPE_BY_CATEGORY } from '@tarelka/core/health/workouts/workout';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { discardWorkout, saveFinishedWorkout } from '../../../stores/health/workouts/playerStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { AppText } from '../../ui/AppText';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { FeelingRating } from './FeelingRating';

export function WorkoutSummary({ state }: { state: PlayerState }): ReactElement {
  const { t } = useTranslation('workouts');
  const { language, formatKcal } = useFormatters();
  const [minutes, setMinutes] = useState(getActiveMinutes(state));
  const [feeling, setFeeling] = useState<Feeling | null>(null);
  const kcal = estimateNetKcal(
    ACTIVITY_TYPE_BY_CATEGORY[state.workout.category],
    minutes,
    useProfile().data?.weightKg ?? 0,
  );
  const save = useAction(() => saveFinishedWorkout({ minutes, feeling }).then(navigateBack));

  async function confirmDiscard(): Promise<void> {
    if (
      await requestConfirmation({
        title: t('summary.discardTitle'),
        message: t('summary.discardMessage'),
        confirmLabel: t('summary.discard'),
        isDestructive: true,
      })
    )
      await discardWorkout().then(navigateBack);
  }

  return (
    <Screen
      title={state.workout.title[language]}
      actions={
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('summary.discard')}
          onPress={confirmDiscard}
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
      <FeelingRating value={feeling} onChange={setFeeling} />
      <Card>
        <Stepper
          label={t('summary.minutes')}
          value={minutes}
          {...ACTIVITY_MINUTES_RANGE}
          onChange={setMinutes}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.xl } });
