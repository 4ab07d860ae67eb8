import {
  createWeekContent,
  summarizeWeekContent,
} from '@tarelka/core/cooking/shopping/requirements';
import { buildShoppingList, type ShoppingItem } from '@tarelka/core/cooking/shopping/shoppingList';
import type { ShoppingSource, WeekContent } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { getWeekStart } from '@tarelka/core/platform/common/dates';
import type { Language } from '@tarelka/core/platform/common/language';
import isDeepEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { findShoppingRecords } from '../../../repositories/cooking/shopping/shoppingRepository';
import { useCatalog, useCatalogQuery } from '../../food/catalog/catalogStore';
import { useToday } from '../../platform/common/clockStore';
import { defineLocalQuery, type QueryResult } from '../../platform/sync/defineLocalQuery';
import { useWeekPlan } from '../planning/planStore';

export interface ShoppingList {
  items: ShoppingItem[];
  sources: readonly ShoppingSource[];
}

const useShoppingRecords = defineLocalQuery({
  topics: ['shoppingSources', 'shoppingMarks', 'shoppingProducts'],
  load: findShoppingRecords,
});

export function useShoppingList(language: Language): QueryResult<ShoppingList> {
  const records = useShoppingRecords(useToday());
  const catalog = useCatalogQuery();
  return useMemo(
    () => ({
      data: records.data &&
        catalog.data && {
          items: buildShoppingList(records.data, catalog.data, language),
          sources: records.data.sources,
        },
      error: records.error ?? catalog.error,
      refetch: () => Promise.all([records.refetch(), catalog.refetch()]),
    }),
    [records, catalog, language],
  );
}

/** True when the plan has changed since `content` was sent to the list. */
export function useIsWeekOutdated(content: WeekContent): boolean {
  const { data: plan } = useWeekPlan(getWeekStart(content.startDate));
  const catalog = useCatalog();
  const currentContent = useMemo(
    () => plan && catalog && createWeekContent(plan.slots, content.startDate, plan, catalog),
    [plan, catalog, content.startDate],
  );
  return currentContent
    ? !isDeepEqual(summarizeWeekContent(currentContent), summarizeWeekContent(content))
    : false;
}
