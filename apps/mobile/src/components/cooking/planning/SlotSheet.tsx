import { listPlannedMeals } from '@tarelka/core/cooking/planning/plannedMeals';
import { getSlot, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useState, type ReactElement } from 'react';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { planRecipe } from '../../../stores/cooking/planning/slotActions';
import { useCatalogQuery } from '../../../stores/food/catalog/catalogStore';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { AlternativeList } from './AlternativeList';
import { MoveMealForm } from './MoveMealForm';
import { RecipePicker } from './RecipePicker';
import { SlotEditor, type SlotSheetPage } from './SlotEditor';

interface SlotSheetProps {
  plan: WeekPlan;
  slotKey: SlotKey;
  initialPage: SlotSheetPage;
  onClose: () => void;
}

export function SlotSheet({ plan, slotKey, initialPage, onClose }: SlotSheetProps): ReactElement {
  const { formatSlot } = usePlanFormatters();
  const catalogQuery = useCatalogQuery();
  const [page, setPage] = useState(initialPage);
  const plannedMeal = listPlannedMeals(plan.slots, slotKey.date, plan).find(
    ({ meal }) => meal === slotKey.meal,
  );

  function selectRecipe(recipe: Recipe): Promise<boolean> {
    onClose();
    return planRecipe(slotKey, recipe);
  }

  function renderPage(): ReactElement {
    if (page === 'pick') return <RecipePicker meal={slotKey.meal} onSelect={selectRecipe} />;
    if (page === 'move' && plannedMeal)
      return <MoveMealForm plan={plan} source={plannedMeal} onClose={onClose} />;
    if (page === 'edit' && plannedMeal)
      return (
        <SlotEditor
          meal={plannedMeal}
          isLocked={getSlot(plan.slots, slotKey).isLocked}
          onOpenPage={setPage}
          onClose={onClose}
        />
      );
    return (
      <QueryView query={catalogQuery}>
        {(catalog) => (
          <AlternativeList
            plan={plan}
            catalog={catalog}
            slotKey={slotKey}
            isSwap={Boolean(plannedMeal)}
            onSelect={selectRecipe}
            onBrowse={() => setPage('pick')}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Sheet title={formatSlot(slotKey)} onClose={onClose}>
      {renderPage()}
    </Sheet>
  );
}
