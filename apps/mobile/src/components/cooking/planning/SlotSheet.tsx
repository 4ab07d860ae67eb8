import type { SlotKey } from '@tarelka/core/cooking/planning/slots';
import { useState, type ReactElement } from 'react';
import { useDayMeals } from '../../../hooks/cooking/planning/useDayMeals';
import { usePlanContext } from '../../../hooks/cooking/planning/usePlanContext';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import type { LoadedPlan } from '../../../stores/cooking/planning/runPlanWrite';
import { useCatalogQuery } from '../../../stores/food/catalog/catalogStore';
import { QueryView } from '../../ui/QueryView';
import { Sheet } from '../../ui/Sheet';
import { AlternativeList } from './AlternativeList';
import { FoodPicker } from './FoodPicker';
import { MoveMealForm } from './MoveMealForm';
import { NoteForm } from './NoteForm';
import { RecipePicker } from './RecipePicker';
import { SidePicker } from './SidePicker';
import { SlotEditor, type SlotSheetPage } from './SlotEditor';

interface SlotSheetProps {
  plan: WeekPlan;
  slotKey: SlotKey;
  initialPage: SlotSheetPage;
  onClose: () => void;
}

export function SlotSheet({ plan, slotKey, initialPage, onClose }: SlotSheetProps): ReactElement {
  const { formatSlot } = usePlanFormatters();
  const contextQuery = { ...useCatalogQuery(), data: usePlanContext(plan) };
  const [page, setPage] = useState(initialPage);
  const plannedMeal = useDayMeals(plan, slotKey.date).find(({ meal }) => meal === slotKey.meal);

  function renderPicker(context: LoadedPlan): ReactElement {
    const props = { plan: context, slotKey, onClose };
    if (page === 'pick') return <RecipePicker {...props} />;
    if (page === 'food') return <FoodPicker {...props} />;
    if (page === 'side') return <SidePicker {...props} />;
    if (page === 'note') return <NoteForm {...props} />;
    return (
      <AlternativeList {...props} isSwap={Boolean(plannedMeal?.portion)} onOpenPage={setPage} />
    );
  }

  function renderPage(): ReactElement {
    if (page === 'move' && plannedMeal)
      return <MoveMealForm plan={plan} source={plannedMeal} onClose={onClose} />;
    if (page === 'edit' && plannedMeal)
      return <SlotEditor meal={plannedMeal} plan={plan} onOpenPage={setPage} onClose={onClose} />;
    return <QueryView query={contextQuery}>{renderPicker}</QueryView>;
  }

  return (
    <Sheet title={formatSlot(slotKey)} onClose={onClose}>
      {renderPage()}
    </Sheet>
  );
}
