import {
  getPreferenceKey,
  type FoodTerm,
  type PreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import {
  DEFAULT_HOUSEHOLD_SETTINGS,
  type HouseholdSettings,
} from '@tarelka/core/cooking/household/settings';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export interface Household {
  settings: HouseholdSettings;
  terms: Record<PreferenceKind, FoodTerm[]>;
  /** False until a member has changed a setting or generated a plan. */
  isSetUp: boolean;
}

export async function findHousehold(reader: RecordReader): Promise<Household> {
  const [settings] = await reader.listRecords('householdSettings');
  const preferences = await reader.listRecords('foodPreferences');
  const listTerms = (kind: PreferenceKind): FoodTerm[] =>
    preferences.filter((preference) => preference.kind === kind).map(({ term }) => term);
  return {
    settings: settings ?? DEFAULT_HOUSEHOLD_SETTINGS,
    terms: { avoid: listTerms('avoid'), like: listTerms('like') },
    isSetUp: settings !== undefined,
  };
}

export async function patchSettings(
  writer: RecordWriter,
  patch: Partial<HouseholdSettings>,
): Promise<void> {
  await writer.upsertFields('householdSettings', DEFAULT_HOUSEHOLD_SETTINGS, patch);
}

export async function insertTerms(
  writer: RecordWriter,
  kind: PreferenceKind,
  terms: readonly FoodTerm[],
): Promise<void> {
  await writer.saveRecords(
    'foodPreferences',
    terms.map((term) => ({ kind, term })),
  );
}

export async function deleteTerm(
  writer: RecordWriter,
  kind: PreferenceKind,
  term: FoodTerm,
): Promise<void> {
  const key = getPreferenceKey(kind, term);
  const ids = (await writer.listRecords('foodPreferences'))
    .filter((preference) => getPreferenceKey(preference.kind, preference.term) === key)
    .map(({ id }) => id);
  await writer.deleteRecords('foodPreferences', ids);
}
