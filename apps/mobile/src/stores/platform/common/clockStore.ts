import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { getLocalDate, type LocalDate } from '@tarelka/core/platform/common/dates';
import { create } from 'zustand';
import { getServices } from './servicesStore';

interface ClockState {
  /** The start of the current minute. */
  minuteTimeMs: number;
  today: LocalDate;
}

/** Filled by `refreshClock` before the first screen renders. */
export const useClockStore = create<ClockState>(() => ({
  minuteTimeMs: 0,
  today: getLocalDate(0),
}));

export function getCurrentTime(): number {
  return getServices().clock.getTime();
}

export function getToday(): LocalDate {
  return getLocalDate(getCurrentTime());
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
