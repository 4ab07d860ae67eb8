import {
  createAvoidMatcher,
  type AvoidMatcher,
} from '@tarelka/core/cooking/household/avoidMatcher';
import { useMemo } from 'react';
import { findHousehold } from '../../../repositories/cooking/household/householdRepository';
import { getCatalog, useCatalog } from '../../food/catalog/catalogStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const HOUSEHOLD_TABLES = ['householdSettings', 'foodPreferences'];

export const useHousehold = defineLocalQuery({ topics: HOUSEHOLD_TABLES, load: findHousehold });

/** Null until the avoid list and the catalog are loaded. */
export function useAvoidMatcher(): AvoidMatcher | null {
  const avoidList = useHousehold().data?.terms.avoid;
  const catalog = useCatalog();
  return useMemo(
    () => (avoidList && catalog ? createAvoidMatcher(avoidList, catalog) : null),
    [avoidList, catalog],
  );
}

export async function readAvoidMatcher(): Promise<AvoidMatcher> {
  const [{ terms }, catalog] = await Promise.all([
    findHousehold(getSession().records),
    getCatalog(),
  ]);
  return createAvoidMatcher(terms.avoid, catalog);
}
