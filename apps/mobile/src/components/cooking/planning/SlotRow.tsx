import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import {
  getActiveReplacement,
  getDishId,
  type EmptyReason,
  type PlanSlot,
} from '@tarelka/core/cooking/planning/slots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPlannedRecipe } from '../../../hooks/cooking/planning/navigation';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { IconButton } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { LogMealButton } from './LogMealButton';
import { MealCover } from './MealCover';
import { MEAL_COVER_SIZE, MealRow } from './MealRow';
import type { SlotSheetPage } from './SlotEditor';

interface SlotRowProps {
  slot: PlanSlot;
  plannedMeal: PlannedMeal | undefined;
  /** Undefined in an archived week. */
  onEdit?: (page: SlotSheetPage) => void;
}

function getEmptyReason(slot: PlanSlot): EmptyReason | 'unavailable' | null {
  if (getDishId(slot.dish))
    return getActiveReplacement(slot)?.recipeId === null ? 'avoidList' : 'unavailable';
  return slot.dish.kind === 'empty' ? slot.dish.reason : null;
}

export function SlotRow({ slot, plannedMeal, onEdit }: SlotRowProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatCourse, formatPortion, formatServings, formatSlot } = usePlanFormatters();
  const isToday = slot.date === useToday();
  const mealName = t(`common:meals.${slot.meal}`);
  const testID = `plan-slot-${slot.meal}`;

  if (slot.dish.kind === 'note')
    return (
      <MealRow
        testID={testID}
        leading={<IconTile name="document-text-outline" color="secondary" size={MEAL_COVER_SIZE} />}
        captions={[mealName]}
        title={slot.dish.text}
        onPress={onEdit && (() => onEdit('swap'))}
      />
    );
  if (!plannedMeal) {
    const isSkipped = slot.dish.kind === 'skipped';
    const reason = getEmptyReason(slot);
    const emptyTitle = t(onEdit ? 'slot.add' : 'slot.empty');
    return (
      <MealRow
        testID={testID}
        leading={
          <IconTile
            name={isSkipped || !onEdit ? 'remove' : 'add'}
            color="secondary"
            size={MEAL_COVER_SIZE}
          />
        }
        captions={[mealName]}
        title={isSkipped ? t('slot.skipped') : emptyTitle}
        subtitle={reason ? t(`emptyReasons.${reason}`) : undefined}
        onPress={onEdit && (() => onEdit('swap'))}
      />
    );
  }

  const { recipe, servings, cookedServings } = plannedMeal;
  const swapButton = onEdit && (
    <IconButton
      icon="swap-horizontal"
      color="secondary"
      label={t('swap.label', { slot: formatSlot(slot) })}
      onPress={() => onEdit('swap')}
    />
  );
  return (
    <MealRow
      testID={testID}
      leading={<MealCover recipe={recipe} />}
      captions={[
        mealName,
        !recipe.isFood &&
          (plannedMeal.isServed
            ? t('slot.served')
            : t(cookedServings > 0 ? 'slot.cook' : 'slot.reheat')),
        formatServings(cookedServings || servings),
        slot.isLocked && t('slot.locked'),
      ]}
      title={formatCourse(plannedMeal)}
      subtitle={formatPortion(plannedMeal)}
      onPress={() => (onEdit ? onEdit('edit') : openPlannedRecipe(plannedMeal))}
      trailing={
        isToday && plannedMeal.portion > 0 ? <LogMealButton meal={plannedMeal} /> : swapButton
      }
    />
  );
}
