import type { DiaryEntryValues } from '../../diary/entries/entry';
import { findEntryTime, TYPICAL_MEAL_HOURS } from '../../diary/entries/entryTime';
import { DAY_MS } from '../../platform/common/clock';
import { addDays, type LocalDate } from '../../platform/common/dates';
import type { DailyValue } from '../metrics/samples';

const LATE_MEAL_HOUR = 21;
const LATE_CAFFEINE_HOUR = 14;
/** Food before this hour belongs to the previous evening. */
const NIGHT_END_HOUR = 4;
/** A day with less is taken to be partly logged. */
const MIN_LOGGED_DAY_KCAL = 800;

export interface ObservedEntry extends Pick<
  DiaryEntryValues,
  'date' | 'meal' | 'time' | 'createdAt'
> {
  kcal: number;
  alcoholG: number;
  caffeineMg: number;
}

interface DayIntake {
  kcal: number;
  lateKcal: number;
  /** Of dinners and snacks whose time is unknown. */
  untimedKcal: number;
  alcoholG: number;
  lateCaffeineMg: number;
}

/** A fully logged date, with the nights that end on it and follow it. */
export interface ObservedDay extends DayIntake {
  date: LocalDate;
  sleepBeforeMinutes: number | null;
  sleepAfterMinutes: number | null;
}

function sumIntakeByDate(
  entries: readonly ObservedEntry[],
  dayStartHour: number,
): Map<LocalDate, DayIntake> {
  const intakeByDate = new Map<LocalDate, DayIntake>();
  function getIntake(date: LocalDate): DayIntake {
    const intake = intakeByDate.get(date) ?? {
      kcal: 0,
      lateKcal: 0,
      untimedKcal: 0,
      alcoholG: 0,
      lateCaffeineMg: 0,
    };
    intakeByDate.set(date, intake);
    return intake;
  }

  // `findEntryTime` dominates the cost, and entries logged in one minute share its result.
  const timesByKey = new Map<string, string | null>();
  function findHour(entry: ObservedEntry): number | null {
    const key = `${entry.date}${entry.meal}${entry.time}${entry.createdAt.slice(0, 16)}`;
    if (!timesByKey.has(key)) timesByKey.set(key, findEntryTime(entry, dayStartHour));
    const time = timesByKey.get(key);
    return time ? Number(time.slice(0, 2)) : null;
  }

  for (const entry of entries) {
    const { date, meal, kcal } = entry;
    const isEveningMeal = meal === 'dinner' || meal === 'snack';
    const isTimeRelevant =
      isEveningMeal || entry.time || (meal === 'lunch' && entry.caffeineMg > 0);
    const knownHour = isTimeRelevant ? findHour(entry) : null;
    const hour = knownHour ?? TYPICAL_MEAL_HOURS[meal];
    const isNight = hour < Math.max(NIGHT_END_HOUR, dayStartHour);
    getIntake(date).kcal += kcal;
    const evening = getIntake(isNight && hour >= dayStartHour ? addDays(date, -1) : date);
    evening.alcoholG += entry.alcoholG;
    if (isNight || hour >= LATE_MEAL_HOUR) evening.lateKcal += kcal;
    if (isNight || hour >= LATE_CAFFEINE_HOUR) evening.lateCaffeineMg += entry.caffeineMg;
    if (isEveningMeal && knownHour === null) evening.untimedKcal += kcal;
  }
  return intakeByDate;
}

/** `sleepValues` are minutes asleep by the date of waking. */
export function buildObservedDays(
  entries: readonly ObservedEntry[],
  sleepValues: readonly DailyValue[],
  dayStartHour: number,
): ObservedDay[] {
  const sleepByDateMs = new Map(sleepValues.map(({ date, value }) => [Date.parse(date), value]));
  return [...sumIntakeByDate(entries, dayStartHour)]
    .filter(([, { kcal }]) => kcal >= MIN_LOGGED_DAY_KCAL)
    .map(([date, intake]) => ({
      ...intake,
      date,
      sleepBeforeMinutes: sleepByDateMs.get(Date.parse(date)) ?? null,
      sleepAfterMinutes: sleepByDateMs.get(Date.parse(date) + DAY_MS) ?? null,
    }));
}
