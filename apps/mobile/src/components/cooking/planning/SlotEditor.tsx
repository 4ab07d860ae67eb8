import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { RECIPE_SERVINGS_RANGE } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPlannedRecipe } from '../../../hooks/cooking/planning/navigation';
import { useIsMealLogged } from '../../../hooks/cooking/planning/useIsMealLogged';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import {
  setMealLocked,
  setMealServings,
  skipMeal,
} from '../../../stores/cooking/planning/slotActions';
import { logRecipeServings } from '../../../stores/cooking/recipes/recipeActions';
import { ListGroup, ListRow, SwitchRow } from '../../ui/List';
import type { PressHandler } from '../../ui/Touchable';
import { RecipeRow } from '../recipes/RecipeRow';
import { AutosaveStepper } from './AutosaveStepper';

export type SlotSheetPage = 'edit' | 'swap' | 'pick' | 'move';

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
