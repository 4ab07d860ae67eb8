import { answerQuestions, type QuestionName } from '@tarelka/core/health/findings/findings';
import type { ObservedDay } from '@tarelka/core/health/findings/observedDays';
import { listDates, type LocalDate } from '@tarelka/core/platform/common/dates';
import { createSeededRandom, type RandomSource } from '@tarelka/core/platform/common/random';

interface Simulation {
  userCount: number;
  dayCount: number;
  /** Sleep lost after a late meal, which occurs on every second day. */
  effectMinutes?: number;
  /** Draws outcomes from an exponential distribution in place of a normal one. */
  isSkewed?: boolean;
}

function simulateDays(
  dates: readonly LocalDate[],
  { effectMinutes = 0, isSkewed }: Simulation,
  random: RandomSource,
): ObservedDay[] {
  const drawDeviation = (): number =>
    isSkewed
      ? -Math.log(1 - random()) - 1
      : Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const sleepMinutes = dates.map(
    (_, index) => 430 - 45 * drawDeviation() - effectMinutes * (index % 2),
  );
  return dates.map((date, index) => ({
    date,
    kcal: 2100 + 350 * drawDeviation(),
    lateKcal: 400 * (index % 2),
    untimedKcal: 0,
    alcoholG: random() < 0.2 ? 20 : 0,
    lateCaffeineMg: random() < 0.4 ? 90 : 0,
    sleepBeforeMinutes: sleepMinutes[index - 1] ?? null,
    sleepAfterMinutes: sleepMinutes[index] ?? null,
  }));
}

/** Returns the percentage of simulated users with a finding for `question`, or for any without it. */
export function computeFindingRate(simulation: Simulation, question?: QuestionName): number {
  const random = createSeededRandom(simulation.dayCount);
  const dates = listDates('2026-01-01', simulation.dayCount);
  const results = Array.from({ length: simulation.userCount }, () =>
    answerQuestions(simulateDays(dates, simulation, random)).some(
      ({ name, finding }) => finding !== null && name === (question ?? name),
    ),
  );
  return (100 * results.filter(Boolean).length) / simulation.userCount;
}
