import { addDays, listDates } from '@tarelka/core/platform/common/dates';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { createSeededRandom } from '@tarelka/core/platform/common/random';
import { SEEDED_DAY_COUNT, type SeedContext } from './seedContext';

const FINAL_WEIGHT_KG = 69.7;
const DAILY_LOSS_KG = 0.045;
const NOISE_RANGE_KG = 0.7;

/** Five weigh-ins a week up to yesterday, so that a check-in is due; a goal and pinned nutrients. */
export async function seedProgress({ demoUser, today }: SeedContext): Promise<void> {
  const getRandom = createSeededRandom(SEEDED_DAY_COUNT);
  const readings = listDates(addDays(today, -SEEDED_DAY_COUNT), SEEDED_DAY_COUNT)
    .map((date, index) => {
      const trendKg = FINAL_WEIGHT_KG + (SEEDED_DAY_COUNT - index) * DAILY_LOSS_KG;
      return { date, weightKg: roundTo(trendKg + (getRandom() - 0.5) * NOISE_RANGE_KG, 1) };
    })
    .filter((_, index) => index % 7 < 5);
  await demoUser.saveRecords('weights', readings);
  const goalDate = addDays(today, -SEEDED_DAY_COUNT);
  await demoUser.saveRecords('targetChanges', [
    {
      date: goalDate,
      createdAt: `${goalDate}T08:00:00.000Z`,
      inputs: {
        goal: 'lose',
        weightGoal: { weightKg: 64, startWeightKg: 72 },
        paceKgPerWeek: 0.25,
        activityShare: 0.5,
        weekdayPlan: { higherDayIndexes: [5, 6], extraKcal: 150 },
      },
      overrides: {},
    },
  ]);
  await demoUser.saveRecords('trackedNutrients', [
    { nutrient: 'fiber', kind: 'minimum', amount: null, isPinned: true },
    { nutrient: 'sodium', kind: 'maximum', amount: 2000, isPinned: true },
    { nutrient: 'iron', kind: 'minimum', amount: null, isPinned: true },
  ]);
}
