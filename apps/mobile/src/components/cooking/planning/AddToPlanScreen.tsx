import { findSlotRecipe } from '@tarelka/core/cooking/planning/plannedMeals';
import type { SlotKey } from '@tarelka/core/cooking/planning/slots';
import { RECIPE_SERVINGS_RANGE, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAvoidedIngredient } from '../../../hooks/cooking/planning/useAvoidedIngredient';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useWeekPlan } from '../../../stores/cooking/planning/planStore';
import { planRecipe } from '../../../stores/cooking/planning/slotActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { RecipeRow } from '../recipes/RecipeRow';
import { SlotPicker } from './SlotPicker';
import { WeekStepper } from './WeekStepper';

export function AddToPlanScreen({
  recipe,
  initialServings,
}: {
  recipe: Recipe;
  initialServings: number;
}): ReactElement {
  const { t } = useTranslation('planning');
  const { formatSlot } = usePlanFormatters();
  const today = useToday();
  const [servings, setServings] = useState(initialServings);
  const [slotKey, setSlotKey] = useState<SlotKey>({
    date: today,
    meal: recipe.meals.includes('dinner') ? 'dinner' : (recipe.meals[0] ?? 'dinner'),
  });
  const weekStart = getWeekStart(slotKey.date);
  const query = useWeekPlan(weekStart);
  const findAvoidedName = useAvoidedIngredient();
  const ingredient = findAvoidedName?.(recipe);
  const title = query.data && findSlotRecipe(query.data.slots, slotKey, query.data)?.title;
  const addition = useAction(async () => {
    if (await planRecipe(slotKey, recipe, servings)) navigateBack();
  });

  if (ingredient) {
    return (
      <Screen title={t('add.title')}>
        <EmptyState
          icon="ban"
          title={t('add.refusedTitle')}
          message={t('add.refused', { title: recipe.title, ingredient })}
        >
          <Button
            variant="secondary"
            label={t('add.openAvoidList')}
            onPress={() => router.push('/household')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('add.title')}
      footer={
        <>
          <AppText
            aria-live="polite"
            variant="small"
            color="secondary"
            align="center"
            numberOfLines={3}
          >
            {t(title ? 'add.replaces' : 'add.free', { slot: formatSlot(slotKey), title })}
          </AppText>
          <Button
            label={t('add.confirm')}
            isDisabled={!findAvoidedName}
            isBusy={addition.isPending}
            onPress={addition.run}
          />
        </>
      }
    >
      <ListGroup>
        <RecipeRow recipe={recipe} />
      </ListGroup>
      <Stepper
        label={t('edit.servings')}
        value={servings}
        {...RECIPE_SERVINGS_RANGE}
        onChange={setServings}
      />
      <WeekStepper
        weekStart={weekStart}
        isPastDisabled
        onChange={(date) => setSlotKey({ ...slotKey, date: date < today ? today : date })}
      />
      <QueryView query={query} skeletonHeights={[220, 44]}>
        {(plan) => <SlotPicker plan={plan} value={slotKey} onChange={setSlotKey} />}
      </QueryView>
    </Screen>
  );
}
