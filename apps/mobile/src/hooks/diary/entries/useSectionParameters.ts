import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { mealSchema } from '@tarelka/core/diary/entries/meals';
import { localDateSchema } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useToday } from '../../../stores/platform/common/clockStore';
import { useDefaultMeal } from './useDefaultMeal';

/** Reads the route's `date` and `meal`; they default to those at which the screen opened. */
export function useSectionParameters(): DiarySection {
  const parameters = useLocalSearchParams();
  const [defaults] = useState({ date: useToday(), meal: useDefaultMeal() });
  const date = localDateSchema.safeParse(parameters.date).data ?? defaults.date;
  const meal = mealSchema.safeParse(parameters.meal).data ?? defaults.meal;
  return useMemo(() => ({ date, meal }), [date, meal]);
}
