import type { WeightReading } from '@tarelka/core/diary/progress/weights';
import { addDays, listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { createSeededRandom, type RandomSource } from '@tarelka/core/platform/common/random';

const DATES = listDates('2026-03-02', 28);
const UNLOGGED_PROBABILITY = 0.15;
const INTAKE_STD_DEV_KCAL = 350;
const WEIGHT_STD_DEV_KG = 0.5;
const WEEKLY_WEIGH_IN_COUNT = 5;

interface SimulatedEnergyUser {
  expenditureKcal: number;
  targetKcal: number;
  today: LocalDate;
  days: { date: LocalDate; kcal: number }[];
  weights: WeightReading[];
}

/** A standard normal value (Box-Muller). */
function drawNormal(getRandom: RandomSource): number {
  return Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
}

function simulateUser(getRandom: RandomSource): SimulatedEnergyUser {
  const drawUniform = (min: number, max: number): number => min + (max - min) * getRandom();
  const expenditureKcal = drawUniform(1600, 3200);
  const targetKcal = Math.max(1200, expenditureKcal + drawUniform(-600, 400));
  // The energy density of the tissue varies, whereas the estimate assumes 7,700 kcal/kg.
  const kcalPerKg = drawUniform(6500, 8500);
  const user: SimulatedEnergyUser = {
    expenditureKcal,
    targetKcal,
    today: addDays(DATES.at(-1) ?? '', 1),
    days: [],
    weights: [],
  };
  let trueWeightKg = drawUniform(55, 110);
  let remainingWeighInCount = 0;
  for (const [index, date] of DATES.entries()) {
    if (index % 7 === 0) remainingWeighInCount = WEEKLY_WEIGH_IN_COUNT;
    if (getRandom() < remainingWeighInCount / (7 - (index % 7))) {
      remainingWeighInCount -= 1;
      user.weights.push({
        date,
        weightKg: roundTo(trueWeightKg + WEIGHT_STD_DEV_KG * drawNormal(getRandom), 1),
      });
    }
    const kcal = Math.max(0, targetKcal + INTAKE_STD_DEV_KCAL * drawNormal(getRandom));
    if (getRandom() >= UNLOGGED_PROBABILITY) user.days.push({ date, kcal });
    trueWeightKg += (kcal - expenditureKcal) / kcalPerKg;
  }
  return user;
}

/** Simulates 28 days of intake and morning weigh-ins for users with a known expenditure. */
export function simulateEnergyUsers(userCount: number, seed: number): SimulatedEnergyUser[] {
  const getRandom = createSeededRandom(seed);
  return Array.from({ length: userCount }, () => simulateUser(getRandom));
}
