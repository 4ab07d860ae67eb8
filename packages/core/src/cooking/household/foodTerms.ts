import { z } from 'zod';
import { FOOD_GROUPS, type FoodGroup } from '../../food/catalog/catalogTypes';
import { createTextSchema, hasLetter, normalizeText } from '../../platform/common/text';

export const DIETS = ['vegetarian', 'vegan', 'pescatarian'] as const;
export type Preset = FoodGroup | (typeof DIETS)[number];

/** A preset, or a diet that can only be typed. */
export type NamedPreset = Preset | 'halal' | 'kosher';

/** The groups that each diet excludes. */
export const GROUPS_BY_DIET: Partial<Record<NamedPreset, FoodGroup[]>> = {
  vegetarian: ['meat', 'fish', 'shellfish'],
  vegan: ['meat', 'fish', 'shellfish', 'milk', 'egg', 'honey'],
  pescatarian: ['meat'],
  halal: ['pork', 'alcohol'],
  kosher: ['pork', 'shellfish'],
};

export const PREFERENCE_KINDS = ['avoid', 'like'] as const;
export type PreferenceKind = (typeof PREFERENCE_KINDS)[number];

export const EATER_PREFERENCE_KINDS = ['avoid', 'dislike'] as const;
export type EaterPreferenceKind = (typeof EATER_PREFERENCE_KINDS)[number];

export const STORED_PREFERENCE_KINDS = [...PREFERENCE_KINDS, 'dislike'] as const;
export type StoredPreferenceKind = (typeof STORED_PREFERENCE_KINDS)[number];

export const MAX_TERM_LENGTH = 60;
export const MAX_TERM_COUNT = 100;

/** One element of the avoid list or of the likes: a chip, or text as it was typed. */
export const foodTermSchema = z.union([
  z.object({ preset: z.enum([...FOOD_GROUPS, ...DIETS]) }),
  z.object({ text: createTextSchema(MAX_TERM_LENGTH) }),
]);
export type FoodTerm = z.infer<typeof foodTermSchema>;

export function listPresetGroups(preset: NamedPreset): FoodGroup[] {
  return GROUPS_BY_DIET[preset] ?? [preset as FoodGroup];
}

function getTermKey(term: FoodTerm): string {
  return 'preset' in term ? `preset:${term.preset}` : `text:${normalizeText(term.text)}`;
}

/** Key from which the record id derives, so that two members who add one term share a record. */
export function getPreferenceKey(kind: StoredPreferenceKind, term: FoodTerm): string {
  return `${kind}:${getTermKey(term)}`;
}

/** Lists the distinct `terms` that `excludedTerms` lacks. */
export function subtractTerms(
  terms: readonly FoodTerm[],
  excludedTerms: readonly FoodTerm[],
): FoodTerm[] {
  const termsByKey = new Map(terms.map((term) => [getTermKey(term), term]));
  for (const term of excludedTerms) termsByKey.delete(getTermKey(term));
  return [...termsByKey.values()];
}

/** Splits a typed enumeration, such as "onions, olives and liver", into its elements. */
export function splitTermText(text: string): string[] {
  return text
    .replace(/[^\S\n]+/g, ' ')
    .split(/[,;/\n&+]|\.(?: |$)| (?:and|or|и|или) /i)
    .map((part) => part.trim())
    .filter(hasLetter);
}
