import type { Meal } from '../../diary/entries/meals';
import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { groupBy } from '../../platform/common/collections';
import { isCookingDay, type HouseholdSettings } from '../household/settings';
import type { SlotGroup } from './constraints';
import { getPotAge, MAX_POT_AGE_DAYS } from './pots';
import { WEEK_DAY_COUNT, type SlotKey } from './slots';

/** Distinct recipes in a week for the meals that rotate. */
const ROTATION_LENGTHS = { breakfast: 4, snack: 3 };
const BATCH_ROTATION_LENGTHS = { breakfast: 3, snack: 2 };
/** Days on which a batch is eaten, unless days off need it for longer. */
const BATCH_DAY_COUNT = 3;

export function isMainMeal(meal: Meal): meal is 'lunch' | 'dinner' {
  return meal === 'lunch' || meal === 'dinner';
}

function countFollowingDaysOff(settings: HouseholdSettings, dayIndex: number): number {
  let count = 0;
  while (count < MAX_POT_AGE_DAYS && !isCookingDay(settings, dayIndex + count + 1)) count++;
  return count;
}

/** Splits the rest of the week evenly. Lunch and dinner round apart, which staggers their cooking. */
function countBatchDays({ date, meal }: SlotKey): number {
  const remainingCount = WEEK_DAY_COUNT - getWeekdayIndex(date);
  const dayCount = remainingCount / Math.ceil(remainingCount / BATCH_DAY_COUNT);
  return meal === 'lunch' ? Math.ceil(dayCount) : Math.floor(dayCount);
}

/** Returns the one of `pots`, newest first, that `key` reheats. */
function findReheatedPot(
  key: SlotKey,
  pots: readonly SlotGroup[],
  settings: HouseholdSettings,
): SlotGroup | undefined {
  const dayIndex = getWeekdayIndex(key.date);
  const getAge = ({ keys }: SlotGroup): number => getPotAge(keys[0].date, key.date);
  const usablePots = pots.filter(
    (pot) =>
      getAge(pot) <= MAX_POT_AGE_DAYS && isCookingDay(settings, getWeekdayIndex(pot.keys[0].date)),
  );
  const sameMealPot = usablePots.find(({ keys }) => keys[0].meal === key.meal);
  if (!isCookingDay(settings, dayIndex)) return sameMealPot ?? usablePots[0];
  if (settings.isBatchCooking) {
    if (!sameMealPot) return undefined;
    const lastAge = getAge(sameMealPot) + countFollowingDaysOff(settings, dayIndex);
    return lastAge < countBatchDays(sameMealPot.keys[0]) ? sameMealPot : undefined;
  }
  return settings.hasLeftovers && key.meal === 'lunch'
    ? usablePots.find((pot) => pot.keys[0].meal === 'dinner' && getAge(pot) === 1)
    : undefined;
}

/** Decides which of one week's `keys`, in chronological order, share a recipe. */
export function groupSlots(keys: readonly SlotKey[], settings: HouseholdSettings): SlotGroup[] {
  const rotationLengths = settings.isBatchCooking ? BATCH_ROTATION_LENGTHS : ROTATION_LENGTHS;
  const pots: SlotGroup[] = [];
  for (const key of keys.filter(({ meal }) => isMainMeal(meal))) {
    const pot = findReheatedPot(key, pots, settings);
    if (pot) {
      pot.keys.push(key);
      pot.isPot = true;
      continue;
    }
    const dayIndex = getWeekdayIndex(key.date);
    const feedsNextWeek =
      isCookingDay(settings, dayIndex) &&
      dayIndex + countFollowingDaysOff(settings, dayIndex) >= WEEK_DAY_COUNT;
    pots.unshift({ keys: [key], isPot: feedsNextWeek });
  }
  const rotations = groupBy(keys, ({ date, meal }) =>
    isMainMeal(meal) ? null : `${meal}:${getWeekdayIndex(date) % rotationLengths[meal]}`,
  );
  rotations.delete(null);
  return [
    ...pots.reverse(),
    ...[...rotations.values()].map((group) => ({ keys: group as SlotGroup['keys'], isPot: false })),
  ];
}
