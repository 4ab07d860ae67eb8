import { getWeekStatus, isSlotUsed } from '@tarelka/core/cooking/planning/slots';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWeekPlan } from '../../../stores/cooking/planning/planStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { QueryView } from '../../ui/QueryView';
import { ScreenBody } from '../../ui/Screen';
import { EmptyWeek } from './EmptyWeek';
import { WeekDays } from './WeekDays';
import { WeekFooter } from './WeekFooter';
import { WeekStepper } from './WeekStepper';

export function WeekScreen({ weekStart }: { weekStart: LocalDate }): ReactElement {
  const query = useWeekPlan(weekStart);
  const [manualWeekStart, setManualWeekStart] = useState<LocalDate | null>(null);
  const { data: plan } = query;
  const status = getWeekStatus(weekStart, plan?.storedStatus, useToday());
  const isArchived = status === 'archived';
  const hasSlots = plan?.slots.some(isSlotUsed) ?? false;
  return (
    <ScreenBody
      footer={plan && (hasSlots || !isArchived) && <WeekFooter plan={plan} status={status} />}
    >
      <WeekStepper
        weekStart={weekStart}
        status={hasSlots ? status : undefined}
        onChange={(week) => router.setParams({ week })}
      />
      <QueryView query={query} skeletonHeights={[220, 300]}>
        {(data) =>
          hasSlots || manualWeekStart === weekStart ? (
            <WeekDays key={weekStart} plan={data} isArchived={isArchived} />
          ) : (
            <EmptyWeek
              plan={data}
              isArchived={isArchived}
              onPlanManually={() => setManualWeekStart(weekStart)}
            />
          )
        }
      </QueryView>
    </ScreenBody>
  );
}
