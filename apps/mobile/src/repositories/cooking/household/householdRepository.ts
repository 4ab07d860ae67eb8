import type { Eater } from '@tarelka/core/cooking/household/eaters';
import {
  getPreferenceKey,
  type FoodTerm,
  type PreferenceKind,
  type StoredPreferenceKind,
} from '@tarelka/core/cooking/household/foodTerms';
import {
  DEFAULT_HOUSEHOLD_SETTINGS,
  type HouseholdSettings,
} from '@tarelka/core/cooking/household/settings';
import { WEEK_DAY_COUNT } from '@tarelka/core/cooking/planning/slots';
import type { RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export interface Household {
  settings: HouseholdSettings;
  terms: Record<PreferenceKind, FoodTerm[]>;
  eaters: readonly Eater[];
  /** What the household and the user's own eater avoid. */
  ownAvoidList: FoodTerm[];
  /** False until a member has changed a setting or generated a plan. */
  isSetUp: boolean;
}

export async function findHousehold(reader: RecordReader): Promise<Household> {
  const [settings] = await reader.listRecords('householdSettings');
  const preferences = await reader.listRecords('foodPreferences');
  const listTerms = (kind: StoredPreferenceKind, eaterId: string | null = null): FoodTerm[] =>
    preferences
      .filter((preference) => preference.kind === kind && preference.eaterId === eaterId)
      .map(({ term }) => term);
  const eaterRecords = await reader.listRecords('eaters', { orderBy: 'createdAt, id' });
  const eaters = eaterRecords.map(({ scope, isOwn, ...eater }) => ({
    ...eater,
    isSelf: eater.userId === reader.userId,
    terms: { avoid: listTerms('avoid', eater.id), dislike: listTerms('dislike', eater.id) },
  }));
  const terms = { avoid: listTerms('avoid'), like: listTerms('like') };
  return {
    settings: settings ?? DEFAULT_HOUSEHOLD_SETTINGS,
    terms,
    eaters,
    ownAvoidList: [
      ...terms.avoid,
      ...eaters.flatMap((eater) => (eater.isSelf ? eater.terms.avoid : [])),
    ],
    isSetUp: settings !== undefined,
  };
}

export async function patchSettings(
  writer: RecordWriter,
  patch: Partial<HouseholdSettings>,
): Promise<void> {
  await writer.upsertFields('householdSettings', DEFAULT_HOUSEHOLD_SETTINGS, patch);
}

/**
 * Gives a null `field` its starting value as a generated one, so that it overwrites no day or meal
 * that another member edited meanwhile.
 */
export async function initializeSchedule(
  writer: RecordWriter,
  field: 'weekendMeals' | 'dayMinutes',
): Promise<void> {
  await writer.saveDefaults('householdSettings', [DEFAULT_HOUSEHOLD_SETTINGS]);
  const { settings } = await findHousehold(writer);
  const initialValue =
    field === 'weekendMeals'
      ? settings.meals
      : new Array<number>(WEEK_DAY_COUNT).fill(settings.maxMinutes);
  if (settings[field] === null)
    await writer.saveGenerated('householdSettings', [{ ...settings, [field]: initialValue }]);
}

export async function insertTerms(
  writer: RecordWriter,
  kind: StoredPreferenceKind,
  terms: readonly FoodTerm[],
  eaterId: string | null = null,
): Promise<void> {
  await writer.saveRecords(
    'foodPreferences',
    terms.map((term) => ({ kind, term, eaterId })),
  );
}

export async function deleteTerm(
  writer: RecordWriter,
  kind: StoredPreferenceKind,
  term: FoodTerm,
  eaterId: string | null = null,
): Promise<void> {
  const key = getPreferenceKey(kind, term);
  const ids = (await writer.listRecords('foodPreferences'))
    .filter(
      (preference) =>
        preference.eaterId === eaterId &&
        getPreferenceKey(preference.kind, preference.term) === key,
    )
    .map(({ id }) => id);
  await writer.deleteRecords('foodPreferences', ids);
}
