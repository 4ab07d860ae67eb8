import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { getLocalDate, type LocalDate } from '@tarelka/core/platform/common/dates';
import { getDayHour, getDiaryDate } from '@tarelka/core/platform/common/dayStart';
import { create } from 'zustand';
import { getServices } from './servicesStore';

interface ClockState {
  /** The start of the current minute. */
  minuteTimeMs: number;
  /** The diary date, which changes at `dayStartHour`. */
  today: LocalDate;
  dayStartHour: number;
}

/** Filled by `refreshClock` before the first screen renders. */
export const useClockStore = create<ClockState>(() => ({
  minuteTimeMs: 0,
  today: getLocalDate(0),
  dayStartHour: 0,
}));

export function getCurrentTime(): number {
  return getServices().clock.getTime();
}

export function getDayStartHour(): number {
  return useClockStore.getState().dayStartHour;
}

export function setDayStartHour(dayStartHour: number): void {
  useClockStore.setState({ dayStartHour, today: getDiaryDate(getCurrentTime(), dayStartHour) });
}

/** The diary date that contains `timeMs`. */
export function getDateAtTime(timeMs: number): LocalDate {
  return getDiaryDate(timeMs, getDayStartHour());
}

export function getToday(): LocalDate {
  return getDateAtTime(getCurrentTime());
}

export function refreshClock(): void {
  useClockStore.setState({
    minuteTimeMs: Math.floor(getCurrentTime() / MINUTE_MS) * MINUTE_MS,
    today: getToday(),
  });
}

/** Refreshes the store at the start of each minute. Returns the stop function. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    refreshClock();
    timer = setTimeout(handleTick, MINUTE_MS - (getCurrentTime() % MINUTE_MS));
  }
  handleTick();
  return () => clearTimeout(timer);
}

export function useToday(): LocalDate {
  return useClockStore((state) => state.today);
}

/** Today's date regardless of the day start, for labels of timestamps. */
export function useCalendarDate(): LocalDate {
  return useClockStore(({ minuteTimeMs }) => getLocalDate(minuteTimeMs));
}

export function useDayStartHour(): number {
  return useClockStore((state) => state.dayStartHour);
}

/** The current hour of `useToday()`, which exceeds 23 after midnight. */
export function useDayHour(): number {
  return useClockStore(({ minuteTimeMs, dayStartHour }) => getDayHour(minuteTimeMs, dayStartHour));
}
