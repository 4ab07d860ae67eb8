import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { mealSchema } from '@tarelka/core/diary/entries/meals';
import { localDateSchema } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useToday } from '../../../stores/platform/common/clockStore';
import { useDefaultMeal } from './useDefaultMeal';

/** Reads the route's `date` and `meal`; they default to today and the meal for the time of day. */
export function useSectionParameters(): DiarySection {
  const parameters = useLocalSearchParams();
  const [today, defaultMeal] = [useToday(), useDefaultMeal()];
  const date = localDateSchema.safeParse(parameters.date).data ?? today;
  const meal = mealSchema.safeParse(parameters.meal).data ?? defaultMeal;
  return useMemo(() => ({ date, meal }), [date, meal]);
}
