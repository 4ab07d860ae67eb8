import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMealLogged } from '../../../hooks/cooking/planning/useIsMealLogged';
import { usePlannedMeals } from '../../../stores/cooking/planning/planStore';
import { useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { LoggableMealRow } from './LoggableMealRow';

function UnloggedMealRow({ meal }: { meal: PlannedMeal }): ReactElement | null {
  const { t } = useTranslation('planning');
  const hasEntries = useDiaryDay(meal.date).data?.entries.some((entry) => entry.meal === meal.meal);
  const isReplaced = meal.date < useToday() && hasEntries;
  return useIsMealLogged(meal) === false && !isReplaced ? (
    <LoggableMealRow meal={meal} caption={t('planned')} />
  ) : null;
}

/** The meal planned or served for a section of the diary, until it or, on a past day, any food is logged. */
export function PlannedMealRow({ section }: { section: DiarySection }): ReactNode {
  return usePlannedMeals(section.date)
    ?.filter(({ meal }) => meal === section.meal)
    .map((meal) => <UnloggedMealRow key={meal.recipe.id} meal={meal} />);
}
