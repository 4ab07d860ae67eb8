import { listCourseRecipes } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { getSlot } from '@tarelka/core/cooking/planning/slots';
import { RECIPE_SERVINGS_RANGE } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPlannedRecipe, openServeScreen } from '../../../hooks/cooking/planning/navigation';
import { useIsMealLogged } from '../../../hooks/cooking/planning/useIsMealLogged';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { logPlannedMeal } from '../../../stores/cooking/planning/serveActions';
import {
  setMealLocked,
  setMealServings,
  skipMeal,
} from '../../../stores/cooking/planning/slotActions';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListGroup, ListRow, SwitchRow } from '../../ui/List';
import type { PressHandler } from '../../ui/Touchable';
import { AutosaveStepper } from './AutosaveStepper';
import { MealCover } from './MealCover';
import { MealRow } from './MealRow';
import { PotSummary } from './PotSummary';

export type SlotSheetPage = 'edit' | 'swap' | 'pick' | 'move' | 'side' | 'food' | 'note';

interface SlotEditorProps {
  meal: PlannedMeal;
  plan: WeekPlan;
  onOpenPage: (page: SlotSheetPage) => void;
  onClose: () => void;
}

export function SlotEditor({ meal, plan, onOpenPage, onClose }: SlotEditorProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatPortion, formatServings } = usePlanFormatters();
  const { dish, isLocked, servings: editedServings } = getSlot(plan.slots, meal);
  const { cookedServings } = meal;
  const isLogged = useIsMealLogged(meal);

  function closeAndRun(handler: PressHandler): unknown {
    onClose();
    return handler();
  }

  return (
    <>
      <ListGroup>
        {listCourseRecipes(meal).map((recipe, index) => (
          <MealRow
            key={index}
            testID="slot-recipe"
            leading={<MealCover recipe={recipe} />}
            captions={
              index > 0
                ? [t('edit.side')]
                : [
                    t(cookedServings > 0 ? 'slot.cook' : 'slot.reheat'),
                    formatServings(cookedServings || meal.servings),
                  ]
            }
            title={recipe.title}
            subtitle={index === 0 ? formatPortion(meal) : undefined}
            onPress={
              meal.hasRecipePage
                ? () => closeAndRun(() => openPlannedRecipe(meal, recipe.id))
                : undefined
            }
            trailing={
              meal.hasRecipePage && <Icon name="chevron-forward" size={18} color="tertiary" />
            }
          />
        ))}
      </ListGroup>
      <PotSummary meal={meal} plan={plan} />
      <AutosaveStepper
        label={t('edit.servings')}
        value={meal.servings}
        {...RECIPE_SERVINGS_RANGE}
        onChange={(servings) => setMealServings(meal, servings)}
      />
      {editedServings !== null && plan.eaters.length > 0 && (
        <Button
          variant="text"
          label={t('edit.resetServings')}
          onPress={() => setMealServings(meal, null)}
        />
      )}
      <ListGroup>
        {cookedServings > 0 && meal.date <= plan.today && (
          <ListRow
            icon="restaurant-outline"
            title={t('serve.title')}
            onPress={() => closeAndRun(() => openServeScreen(meal))}
          />
        )}
        <ListRow icon="swap-horizontal" title={t('edit.swap')} onPress={() => onOpenPage('swap')} />
        {dish.kind === 'recipe' && (
          <ListRow
            icon="leaf-outline"
            title={t(meal.side ? 'edit.changeSide' : 'edit.addSide')}
            onPress={() => onOpenPage('side')}
          />
        )}
        <ListRow
          icon="calendar-outline"
          title={t('edit.move')}
          onPress={() => onOpenPage('move')}
        />
        <SwitchRow
          icon="lock-closed-outline"
          title={t('edit.lock')}
          subtitle={t('edit.lockHint')}
          isOn={isLocked}
          onChange={(isOn) => setMealLocked(meal, isOn)}
        />
        {!isLogged && meal.portion > 0 && (
          <ListRow
            icon="add-circle-outline"
            title={t('edit.log')}
            trailing={null}
            onPress={() => closeAndRun(() => logPlannedMeal(meal))}
          />
        )}
        <ListRow
          icon="remove-circle-outline"
          title={t('edit.skip')}
          trailing={null}
          onPress={() => closeAndRun(() => skipMeal(meal))}
        />
      </ListGroup>
    </>
  );
}
