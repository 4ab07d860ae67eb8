import { sumPortions } from '@tarelka/core/cooking/planning/portions';
import { QUICK_DINNER_MINUTES } from '@tarelka/core/health/coach/coachOffers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setMealServings } from '../../../stores/cooking/planning/slotActions';
import type { CoachPlan } from '../../../stores/health/coach/coachStore';
import { planQuickDinner, startLighterWorkout } from '../../../stores/health/coach/offerActions';
import { usePlayerState } from '../../../stores/health/workouts/playerStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';

export function CoachOfferList({ plan: { day, offers } }: { plan: CoachPlan }): ReactElement {
  const { t } = useTranslation('coach');
  const isPlayerIdle = usePlayerState().data === null;
  const workout = isPlayerIdle ? offers.lighterWorkout : undefined;
  return (
    <>
      {(workout ?? offers.slowDinner) && (
        <Column gap="sm" testID="poor-night-offers">
          <AppText variant="small" color="secondary">
            {t(day.bodyState.isPoorNight ? 'offers.poorNight' : 'offers.restDay')}
          </AppText>
          {workout && (
            <Button
              variant="secondary"
              icon="play"
              label={t(day.plannedSession ? 'offers.replaceSession' : 'offers.startWorkout')}
              onPress={async () => {
                await startLighterWorkout(day.date, workout);
                router.push('/workouts/player');
              }}
            />
          )}
          {offers.slowDinner && (
            <Button
              variant="secondary"
              icon="swap-horizontal"
              label={t('offers.quickDinner', { minutes: QUICK_DINNER_MINUTES })}
              onPress={() => planQuickDinner(day.date)}
            />
          )}
        </Column>
      )}
      {offers.undersizedMeals.length > 0 && (
        <Button
          variant="secondary"
          icon="restaurant-outline"
          label={t('offers.cookMore')}
          onPress={async () => {
            for (const { date, meal, plates } of offers.undersizedMeals)
              await setMealServings({ date, meal }, sumPortions(plates));
            showToast({ message: t('offers.cookingMore') });
          }}
        />
      )}
    </>
  );
}
