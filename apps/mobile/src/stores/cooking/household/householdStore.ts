import {
  createAvoidMatcher,
  type AvoidMatcher,
} from '@tarelka/core/cooking/household/avoidMatcher';
import { useMemo } from 'react';
import { findHousehold } from '../../../repositories/cooking/household/householdRepository';
import { useCatalog } from '../../food/catalog/catalogStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const HOUSEHOLD_TABLES = ['householdSettings', 'eaters', 'foodPreferences'];

export const useHousehold = defineLocalQuery({ topics: HOUSEHOLD_TABLES, load: findHousehold });

/** Matches what the user avoids. Null until the avoid list and the catalog are loaded. */
export function useAvoidMatcher(): AvoidMatcher | null {
  const avoidList = useHousehold().data?.ownAvoidList;
  const catalog = useCatalog();
  return useMemo(
    () => (avoidList && catalog ? createAvoidMatcher(avoidList, catalog) : null),
    [avoidList, catalog],
  );
}
