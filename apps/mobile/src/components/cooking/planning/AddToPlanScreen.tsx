import { fillSlot } from '@tarelka/core/cooking/planning/editSlots';
import {
  findSlotTitle,
  findViolation,
  getSlotMatcher,
} from '@tarelka/core/cooking/planning/planContext';
import { findPlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { copyRecipe } from '@tarelka/core/cooking/planning/recipeCopy';
import { getSlot, mergeSlots, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import { RECIPE_SERVINGS_RANGE, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanContext } from '../../../hooks/cooking/planning/usePlanContext';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useWeekPlan, type WeekPlan } from '../../../stores/cooking/planning/planStore';
import { planRecipe } from '../../../stores/cooking/planning/slotActions';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListGroup } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { RecipeRow } from '../recipes/RecipeRow';
import { AutosaveStepper } from './AutosaveStepper';
import { SlotPicker } from './SlotPicker';
import { WeekStepper } from './WeekStepper';

function computeDefaultServings(recipe: Recipe, key: SlotKey, plan: WeekPlan): number {
  const slot = fillSlot(getSlot(plan.slots, key), { kind: 'copy', copy: copyRecipe(recipe) });
  return findPlannedMeal(mergeSlots(plan.slots, [slot]), key, plan)?.servings ?? recipe.servings;
}

export function AddToPlanScreen({
  recipe,
  initialServings,
}: {
  recipe: Recipe;
  /** Undefined follows the eaters' portions. */
  initialServings: number | undefined;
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
  const context = usePlanContext(query.data);
  const violation = context && findViolation(recipe, true, getSlotMatcher(slotKey, context));
  const ingredient = context && violation?.ingredientName?.[context.language];
  const title = context && findSlotTitle(getSlot(context.slots, slotKey), context);
  const addition = useAction(async () => {
    if (await planRecipe(slotKey, recipe, { servings })) navigateBack();
  });

  if (context && findViolation(recipe, true, context.getAvoidMatcher([]))) {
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
            color={ingredient ? 'warning' : 'secondary'}
            align="center"
            numberOfLines={3}
          >
            {ingredient
              ? t('add.avoidedByEater', { slot: formatSlot(slotKey), ingredient })
              : t(title ? 'add.replaces' : 'add.free', { slot: formatSlot(slotKey), title })}
          </AppText>
          <Button
            label={t('add.confirm')}
            isDisabled={!context || Boolean(violation)}
            isBusy={addition.isPending}
            onPress={addition.run}
          />
        </>
      }
    >
      <ListGroup>
        <RecipeRow recipe={recipe} />
      </ListGroup>
      <AutosaveStepper
        label={t('edit.servings')}
        value={servings ?? (context ? computeDefaultServings(recipe, slotKey, context) : 1)}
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
