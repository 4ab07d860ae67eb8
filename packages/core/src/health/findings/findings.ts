import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { compareGroups, type GroupComparison } from './compareGroups';
import type { ObservedDay } from './observedDays';

export const FINDINGS_DAY_COUNT = 365;
export const MIN_GROUP_DAY_COUNT = 5;
/** The probability of any false finding; it is divided among the questions that have enough days. */
const FAMILY_ERROR_RATE = 0.04;
/** Smaller differences are not reported, in minutes asleep and kcal. */
const MIN_DIFFERENCES = { sleep: 15, intake: 100 };
const MIN_LATE_KCAL = 150;
/** Half a US standard drink. */
const MIN_ALCOHOL_G = 7;
const MIN_CAFFEINE_MG = 50;
const SHORT_SLEEP_MINUTES = 390;
const SATURDAY_INDEX = 5;

export type QuestionName = 'lateMeal' | 'alcohol' | 'caffeine' | 'shortSleep' | 'weekend';

interface Question {
  name: QuestionName;
  outcome: keyof typeof MIN_DIFFERENCES;
  /** Null when it is unknown, which excludes the day. */
  isExposed: (day: ObservedDay) => boolean | null;
}

function hasLateMeal({ lateKcal, untimedKcal }: ObservedDay): boolean | null {
  if (lateKcal >= MIN_LATE_KCAL) return true;
  return lateKcal + untimedKcal >= MIN_LATE_KCAL ? null : false;
}

const QUESTIONS: readonly Question[] = [
  { name: 'lateMeal', outcome: 'sleep', isExposed: hasLateMeal },
  { name: 'alcohol', outcome: 'sleep', isExposed: (day) => day.alcoholG >= MIN_ALCOHOL_G },
  { name: 'caffeine', outcome: 'sleep', isExposed: (day) => day.lateCaffeineMg >= MIN_CAFFEINE_MG },
  {
    name: 'shortSleep',
    outcome: 'intake',
    isExposed: ({ sleepBeforeMinutes }) =>
      sleepBeforeMinutes === null ? null : sleepBeforeMinutes < SHORT_SLEEP_MINUTES,
  },
  {
    name: 'weekend',
    outcome: 'intake',
    isExposed: ({ date }) => getWeekdayIndex(date) >= SATURDAY_INDEX,
  },
];

export interface Answer extends Pick<Question, 'name' | 'outcome'> {
  exposedDayCount: number;
  unexposedDayCount: number;
  hasEnoughDays: boolean;
  /** Null unless the difference is large enough and unlikely to be chance. */
  finding: GroupComparison | null;
}

/** Answers each of the fixed questions from `days`. */
export function answerQuestions(days: readonly ObservedDay[]): Answer[] {
  const samples = QUESTIONS.map(({ name, outcome, isExposed }) => {
    const exposed: number[] = [];
    const unexposed: number[] = [];
    for (const day of days) {
      const value = outcome === 'sleep' ? day.sleepAfterMinutes : day.kcal;
      const exposure = isExposed(day);
      if (value !== null && exposure !== null) (exposure ? exposed : unexposed).push(value);
    }
    const hasEnoughDays = Math.min(exposed.length, unexposed.length) >= MIN_GROUP_DAY_COUNT;
    return { name, outcome, exposed, unexposed, hasEnoughDays };
  });
  const maxPValue = FAMILY_ERROR_RATE / samples.filter(({ hasEnoughDays }) => hasEnoughDays).length;
  return samples.map(({ exposed, unexposed, ...answer }) => {
    const comparison = answer.hasEnoughDays ? compareGroups(exposed, unexposed) : null;
    const isFound =
      comparison !== null &&
      comparison.pValue <= maxPValue &&
      Math.abs(comparison.exposed.mean - comparison.unexposed.mean) >=
        MIN_DIFFERENCES[answer.outcome];
    return {
      ...answer,
      exposedDayCount: exposed.length,
      unexposedDayCount: unexposed.length,
      finding: isFound ? comparison : null,
    };
  });
}
