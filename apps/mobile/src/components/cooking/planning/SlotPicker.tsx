import { listPlannedDays, listShownMeals } from '@tarelka/core/cooking/planning/plannedMeals';
import type { SlotKey } from '@tarelka/core/cooking/planning/slots';
import { useMemo, type ReactElement } from 'react';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { MealChips } from '../../diary/entries/MealChips';
import { WeekGrid } from './WeekGrid';

interface SlotPickerProps {
  plan: WeekPlan;
  value: SlotKey;
  onChange: (key: SlotKey) => void;
}

/** Chooses a day in the grid of a week, and a meal. */
export function SlotPicker({ plan, value, onChange }: SlotPickerProps): ReactElement {
  const days = useMemo(() => listPlannedDays(plan.slots, plan.weekStart, plan), [plan]);
  return (
    <>
      <WeekGrid
        days={days}
        meals={listShownMeals(plan.slots, plan.settings)}
        targetKcal={plan.targets.kcal}
        selectedDate={value.date}
        onSelect={(date) => onChange({ date, meal: value.meal })}
      />
      <MealChips value={value.meal} onChange={(meal) => onChange({ date: value.date, meal })} />
    </>
  );
}
