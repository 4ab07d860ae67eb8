import type { Profile } from '@tarelka/core/account/profile/profile';
import { bodyProfileSchema } from '@tarelka/core/diary/targets/targetInputs';
import { computeTargets } from '@tarelka/core/diary/targets/targets';
import type { SampleRecords } from '../sampleRecordTypes';

export const SAMPLE_PROFILE: Profile = {
  sex: 'female',
  birthYear: 1990,
  heightCm: 165,
  weightKg: 70,
  activity: 1.375,
  goal: 'maintain',
  language: 'en',
  unitSystem: 'metric',
};

export const sampleRecords = {
  profiles: SAMPLE_PROFILE,
  targetChanges: {
    date: '2026-01-02',
    createdAt: '2026-01-02T08:00:00.000Z',
    inputs: bodyProfileSchema.parse(SAMPLE_PROFILE),
    overrides: {},
  },
  trackedNutrients: { nutrient: 'sodium', kind: 'maximum', amount: 2000, isPinned: true },
  datedTargets: {
    date: '2026-01-01',
    targets: { values: computeTargets(SAMPLE_PROFILE, 2026), overrides: {} },
  },
} satisfies SampleRecords;
