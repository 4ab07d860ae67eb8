import type { CardSource } from '../../../stores/community/feed/publishPost';
import { useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { useDefaultMeal } from '../../diary/entries/useDefaultMeal';

/** The meal of today's latest entry, which is the one that the user most likely wants to share. */
export function useLatestMealSource(): Extract<CardSource, { kind: 'meal' }> {
  const date = useToday();
  const defaultMeal = useDefaultMeal();
  return { kind: 'meal', date, meal: useDiaryDay(date).data?.entries.at(-1)?.meal ?? defaultMeal };
}
