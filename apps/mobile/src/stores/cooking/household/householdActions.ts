import {
  MAX_TERM_COUNT,
  type FoodTerm,
  type PreferenceKind,
  type StoredPreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import type { HouseholdSettings } from '@tarelka/core/cooking/household/settings';
import { CodedError } from '@tarelka/core/platform/api/errors';
import {
  deleteTerm,
  findHousehold,
  initializeSchedule,
  insertTerms,
  patchSettings,
} from '../../../repositories/cooking/household/householdRepository';
import { getSession } from '../../platform/sessions/sessionStore';
import { repairPlans } from '../planning/repairActions';

export function updateHouseholdSettings(patch: Partial<HouseholdSettings>): Promise<void> {
  return getSession().records.runWrite((writer) => patchSettings(writer, patch));
}

export function updateMealSchedule(
  patch: Partial<Pick<HouseholdSettings, 'meals' | 'weekendMeals'>>,
): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    await initializeSchedule(writer, 'weekendMeals');
    await patchSettings(writer, patch);
  });
}

export function enableCookingDays(): Promise<void> {
  return getSession().records.runWrite((writer) => initializeSchedule(writer, 'dayMinutes'));
}

/** Reads the stored days in the transaction, so that rapid edits of different days all count. */
export function setDayMinutes(dayIndex: number, minutes: number): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    const { settings } = await findHousehold(writer);
    const dayMinutes = settings.dayMinutes?.map((value, index) =>
      index === dayIndex ? minutes : value,
    );
    if (dayMinutes) await patchSettings(writer, { dayMinutes });
  });
}

export function assertTermCount(kind: StoredPreferenceKind, termCount: number): void {
  if (termCount > MAX_TERM_COUNT)
    throw new CodedError('too_many_terms', `list "${kind}" holds at most ${MAX_TERM_COUNT} terms`);
}

export function addTerms(kind: PreferenceKind, terms: readonly FoodTerm[]): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    assertTermCount(kind, (await findHousehold(writer)).terms[kind].length + terms.length);
    await insertTerms(writer, kind, terms);
  });
}

/** Removing an avoided food also brings back the meals that it displaced. */
export async function removeTerm(kind: PreferenceKind, term: FoodTerm): Promise<void> {
  await getSession().records.runWrite((writer) => deleteTerm(writer, kind, term));
  if (kind === 'avoid') await repairPlans(true);
}
