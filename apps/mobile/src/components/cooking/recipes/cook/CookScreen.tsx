import { findStepDurations } from '@tarelka/core/cooking/recipes/durations';
import { bindQuantitiesToUnits } from '@tarelka/core/cooking/recipes/formatQuantity';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { scaleSteps } from '@tarelka/core/cooking/recipes/scaleSteps';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeFormatters } from '../../../../hooks/cooking/recipes/useRecipeFormatters';
import { useServingsParameter } from '../../../../hooks/cooking/recipes/useServingsParameter';
import {
  startCookTimer,
  useCookTimerStore,
} from '../../../../stores/cooking/recipes/cookTimerStore';
import { ExactAlarmNotice } from '../../../platform/notifications/ExactAlarmNotice';
import { AppText } from '../../../ui/AppText';
import { Button, IconButton } from '../../../ui/Button';
import { Section } from '../../../ui/Card';
import { Column, Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { ScreenBody, ScreenFrame } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { IngredientLines } from '../RecipeText';
import { StepIngredients } from './StepIngredients';
import { TimerRow } from './TimerRow';

/** One step at a time, with its ingredients and a timer for each duration that it names. */
export function CookScreen({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  const { formatDuration } = useRecipeFormatters();
  const servings = useServingsParameter() ?? recipe.servings;
  const { timers: allTimers, isRestored } = useCookTimerStore();
  const timers = allTimers.filter((timer) => timer.recipe.id === recipe.id);
  const stepCount = recipe.steps.length;
  const [selectedStepNumber, setStepNumber] = useState<number | null>(null);
  const stepNumber = selectedStepNumber ?? Math.min(timers.at(-1)?.stepNumber ?? 1, stepCount);
  // The screen opens at the step of the latest stored timer, and then no longer follows timers.
  if (selectedStepNumber === null && isRestored) setStepNumber(stepNumber);
  const [isIngredientSheetOpen, setIsIngredientSheetOpen] = useState(false);
  const steps = useMemo(() => scaleSteps(recipe, servings), [recipe, servings]);
  const { text: step = '', ingredients = [] } = steps[stepNumber - 1] ?? {};
  const nextStep = steps[stepNumber];
  const isLastStep = stepNumber === stepCount;
  const unstartedDurations = findStepDurations(step).filter(
    (seconds) =>
      !timers.some((timer) => timer.stepNumber === stepNumber && timer.durationSeconds === seconds),
  );
  const openServeScreen = (): void =>
    router.replace(`/plan/serve?recipeId=${recipe.id}&servings=${servings}`);
  // A browser may refuse the wake lock, and releasing it would then reject.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <ScreenFrame
      title={recipe.title}
      actions={
        recipe.ingredients.length > 0 && (
          <IconButton
            icon="list-outline"
            label={t('ingredients')}
            onPress={() => setIsIngredientSheetOpen(true)}
          />
        )
      }
      toolbar={<ProgressBar value={stepNumber} max={stepCount} thickness={4} />}
    >
      {/* The key resets the scroll offset for each step. */}
      <ScreenBody
        key={stepNumber}
        footer={
          <Row>
            <Button
              variant="secondary"
              label={t('cook.previous')}
              isDisabled={stepNumber <= 1}
              isFlexible
              onPress={() => setStepNumber(stepNumber - 1)}
            />
            <Button
              label={t(isLastStep ? 'cook.finish' : 'cook.next')}
              isFlexible
              onPress={isLastStep ? openServeScreen : () => setStepNumber(stepNumber + 1)}
            />
          </Row>
        }
      >
        <AppText role="heading" variant="subtitle" color="accent">
          {t('cook.progress', { number: stepNumber, total: stepCount })}
        </AppText>
        <Column gap="xl">
          <AppText variant="heading">{bindQuantitiesToUnits(step)}</AppText>
          <Column gap="sm">
            {unstartedDurations.map((seconds) => (
              <Button
                key={seconds}
                variant="secondary"
                icon="timer-outline"
                label={t('cook.startTimer', { duration: formatDuration(seconds) })}
                onPress={() => startCookTimer(recipe, stepNumber, seconds)}
              />
            ))}
            {timers.map((timer) => (
              <TimerRow key={timer.id} timer={timer} />
            ))}
            {timers.length > 0 && <ExactAlarmNotice />}
          </Column>
        </Column>
        <StepIngredients ingredients={ingredients} />
        {nextStep && (
          <Section title={t('cook.nextStep')}>
            <AppText testID="next-step" variant="bodyLarge" color="secondary" numberOfLines={4}>
              {bindQuantitiesToUnits(nextStep.text)}
            </AppText>
          </Section>
        )}
      </ScreenBody>
      {isIngredientSheetOpen && (
        <Sheet
          title={`${t('ingredients')} · ${t('servingCount', { count: servings })}`}
          onClose={() => setIsIngredientSheetOpen(false)}
        >
          <IngredientLines recipe={recipe} servings={servings} />
        </Sheet>
      )}
    </ScreenFrame>
  );
}
