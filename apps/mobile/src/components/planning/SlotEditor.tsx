import type { PlannedMeal } from '@tarelka/core/planning/plannedMeals';
import { RECIPE_SERVINGS_RANGE } from '@tarelka/core/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPlannedRecipe } from '../../hooks/planning/navigation';
import { useIsMealLogged } from '../../hooks/planning/useIsMealLogged';
import { usePlanFormatters } from '../../hooks/planning/usePlanFormatters';
import { setMealLocked, setMealServings, skipMeal } from '../../stores/planning/slotActions';
import { logRecipeServings } from '../../stores/recipes/recipeActions';
import { RecipeRow } from '../recipes/RecipeRow';
import { ListGroup, ListRow, SwitchRow } from '../ui/List';
import { AutosaveStepper } from './AutosaveStepper';
import type { PressHandler } from '../ui/Touchable';
import type { SlotSheetPage } from './SlotSheet';

interface SlotEditorProps {
  meal: PlannedMeal;
  isLocked: boolean;
  onOpenPage: (page: SlotSheetPage) => void;
  onClose: () => void;
}

export function SlotEditor({ meal, isLocked, onOpenPage, onClose }: SlotEditorProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatPortion } = usePlanFormatters();
  const isLogged = useIsMealLogged(meal);

  function closeAndRun(handler: PressHandler): unknown {
    onClose();
    return handler();
  }

  return (
    <>
      <ListGroup>
        <RecipeRow
          recipe={meal.recipe}
          subtitle={formatPortion(meal)}
          onPress={() => closeAndRun(() => openPlannedRecipe(meal))}
        />
      </ListGroup>
      <AutosaveStepper
        label={t('edit.servings')}
        value={meal.servings}
        {...RECIPE_SERVINGS_RANGE}
        onChange={(servings) => setMealServings(meal, servings)}
      />
      <ListGroup>
        <ListRow icon="swap-horizontal" title={t('edit.swap')} onPress={() => onOpenPage('swap')} />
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
        {!isLogged && (
          <ListRow
            icon="add-circle-outline"
            title={t('edit.log')}
            trailing={null}
            onPress={() => closeAndRun(() => logRecipeServings(meal.recipe, meal.portion, meal))}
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
