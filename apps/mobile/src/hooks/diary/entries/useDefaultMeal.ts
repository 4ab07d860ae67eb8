import { getDefaultMeal, type Meal } from '@tarelka/core/diary/entries/meals';
import { useClockStore } from '../../../stores/platform/common/clockStore';

export function useDefaultMeal(): Meal {
  return useClockStore((state) => getDefaultMeal(state.minuteTimeMs, state.dayStartHour));
}
