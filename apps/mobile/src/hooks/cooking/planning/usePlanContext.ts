import { createPlanContext } from '@tarelka/core/cooking/planning/planContext';
import { useMemo } from 'react';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import type { LoadedPlan } from '../../../stores/cooking/planning/runPlanWrite';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';

/** Adds the catalog and the avoid matchers to `plan`. Undefined until both are loaded. */
export function usePlanContext(plan: WeekPlan | undefined): LoadedPlan | undefined {
  const catalog = useCatalog();
  return useMemo(
    () => (plan && catalog ? { ...plan, ...createPlanContext(plan, catalog) } : undefined),
    [plan, catalog],
  );
}
