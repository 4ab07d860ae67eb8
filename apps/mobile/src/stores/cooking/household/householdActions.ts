import {
  MAX_TERM_COUNT,
  type FoodTerm,
  type PreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import type { HouseholdSettings } from '@tarelka/core/cooking/household/settings';
import { CodedError } from '@tarelka/core/platform/api/errors';
import {
  deleteTerm,
  findHousehold,
  insertTerms,
  patchSettings,
} from '../../../repositories/cooking/household/householdRepository';
import { getSession } from '../../platform/sessions/sessionStore';
import { repairPlans } from '../planning/repairActions';

export function updateHouseholdSettings(patch: Partial<HouseholdSettings>): Promise<void> {
  return getSession().records.runWrite((writer) => patchSettings(writer, patch));
}

export function addTerms(kind: PreferenceKind, terms: readonly FoodTerm[]): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    if ((await findHousehold(writer)).terms[kind].length + terms.length > MAX_TERM_COUNT)
      throw new CodedError(
        'too_many_terms',
        `list "${kind}" holds at most ${MAX_TERM_COUNT} terms`,
      );
    await insertTerms(writer, kind, terms);
  });
}

/** Removing an avoided food also brings back the meals that it displaced. */
export async function removeTerm(kind: PreferenceKind, term: FoodTerm): Promise<void> {
  await getSession().records.runWrite((writer) => deleteTerm(writer, kind, term));
  if (kind === 'avoid') await repairPlans(true);
}
