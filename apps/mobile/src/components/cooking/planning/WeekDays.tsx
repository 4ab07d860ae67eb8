import { listPlannedDays, listShownMeals } from '@tarelka/core/cooking/planning/plannedMeals';
import { getSlot, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import { useMemo, useState, type ReactElement } from 'react';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { DayCard } from './DayCard';
import { ReplacementNotice } from './ReplacementNotice';
import type { SlotSheetPage } from './SlotEditor';
import { SlotRow } from './SlotRow';
import { SlotSheet } from './SlotSheet';
import { WeekGrid } from './WeekGrid';

/** The grid of a week, then its days in detail from the selected one on. */
export function WeekDays({
  plan,
  isArchived,
}: {
  plan: WeekPlan;
  isArchived: boolean;
}): ReactElement {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(
    getWeekStart(today) === plan.weekStart ? today : plan.weekStart,
  );
  const [sheet, setSheet] = useState<{ slotKey: SlotKey; initialPage: SlotSheetPage } | null>(null);
  const days = useMemo(() => listPlannedDays(plan.slots, plan.weekStart, plan), [plan]);
  const shownMeals = listShownMeals(plan.slots, plan.settings);
  return (
    <>
      {!isArchived && <ReplacementNotice plan={plan} />}
      <WeekGrid
        days={days}
        meals={shownMeals}
        targetKcal={plan.targets.kcal}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
      {days
        .filter(({ date }) => date >= selectedDate)
        .map((day) => (
          <DayCard key={day.date} day={day} targets={plan.targets}>
            {shownMeals.map((meal) => (
              <SlotRow
                key={meal}
                slot={getSlot(plan.slots, { date: day.date, meal })}
                plannedMeal={day.meals.find((plannedMeal) => plannedMeal.meal === meal)}
                onEdit={
                  isArchived
                    ? undefined
                    : (initialPage) => setSheet({ slotKey: { date: day.date, meal }, initialPage })
                }
              />
            ))}
          </DayCard>
        ))}
      {sheet && <SlotSheet plan={plan} {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
