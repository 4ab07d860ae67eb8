import { listPlannedDays, type PlannedDay } from '@tarelka/core/cooking/planning/plannedMeals';
import { isSlotUsed, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import { useMemo, useState, type ReactElement } from 'react';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { Column } from '../../ui/Layout';
import { DayCard } from './DayCard';
import { DaySummary } from './DaySummary';
import { PortionFactorNotice } from './PortionFactorNotice';
import { ReplacementNotice } from './ReplacementNotice';
import type { SlotSheetPage } from './SlotEditor';
import { SlotSheet } from './SlotSheet';

/** The dishes of a week by name. A day expands to its portions and controls; today starts expanded. */
export function WeekDays({
  plan,
  isArchived,
}: {
  plan: WeekPlan;
  isArchived: boolean;
}): ReactElement {
  const [expandedDates, setExpandedDates] = useState([plan.today]);
  const [sheet, setSheet] = useState<{ slotKey: SlotKey; initialPage: SlotSheetPage } | null>(null);
  const days = useMemo(() => listPlannedDays(plan.slots, plan.weekStart, plan), [plan]);

  const isDayShown = ({ date }: PlannedDay): boolean =>
    isArchived ||
    date >= plan.today ||
    plan.slots.some((slot) => slot.date === date && isSlotUsed(slot));

  function renderDay(day: PlannedDay): ReactElement {
    const { date } = day;
    if (!expandedDates.includes(date))
      return (
        <DaySummary
          key={date}
          plan={plan}
          day={day}
          onExpand={() => setExpandedDates([...expandedDates, date])}
        />
      );
    return (
      <DayCard
        key={date}
        plan={plan}
        date={date}
        onCollapse={() => setExpandedDates(expandedDates.filter((other) => other !== date))}
        onEdit={
          isArchived ? undefined : (slotKey, initialPage) => setSheet({ slotKey, initialPage })
        }
      />
    );
  }

  return (
    <>
      {!isArchived && <ReplacementNotice plan={plan} />}
      {!isArchived && <PortionFactorNotice plan={plan} />}
      <Column testID="week-days" gap="sm">
        {days.filter(isDayShown).map(renderDay)}
      </Column>
      {sheet && <SlotSheet plan={plan} {...sheet} onClose={() => setSheet(null)} />}
    </>
  );
}
