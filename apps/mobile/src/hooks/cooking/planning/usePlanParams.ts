import { getWeekStart, localDateSchema, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from '../../../stores/platform/common/clockStore';

export const PLAN_VIEWS = ['week', 'recipes', 'list'] as const;
type PlanView = (typeof PLAN_VIEWS)[number];

/** Reads `?view&week`. The tab bar navigates without parameters, which keeps the last view. */
export function usePlanParams(): { view: PlanView; weekStart: LocalDate } {
  const parameters = useLocalSearchParams<{ view?: string; week?: string }>();
  const today = useToday();
  const [lastView, setLastView] = useState<PlanView>('week');
  const view = PLAN_VIEWS.find((name) => name === parameters.view) ?? lastView;
  if (view !== lastView) setLastView(view);
  return {
    view,
    weekStart: getWeekStart(localDateSchema.safeParse(parameters.week).data ?? today),
  };
}
