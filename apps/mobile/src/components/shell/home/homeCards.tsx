import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { HomeCardName } from '@tarelka/core/shell/home/homeLayout';
import type { ComponentType } from 'react';
import { HomeCommunityTiles } from '../../community/feed/HomeCommunityTiles';
import { WaterCard } from '../../diary/entries/WaterCard';
import { CheckInBanner } from '../../diary/progress/checkIn/CheckInBanner';
import { FastingCard } from '../../diary/progress/fasting/FastingCard';
import { WeeklyRecapCard } from '../../diary/progress/WeeklyRecapCard';
import { PinnedNutrientsCard } from '../../diary/review/PinnedNutrientsCard';
import { GoalCard } from '../../diary/targets/GoalCard';
import { HomeCoachCard } from '../../health/coach/HomeCoachCard';
import { HomeScoreRings } from '../../health/scores/HomeScoreRings';
import { CalorieCard } from './CalorieCard';
import { NextMealCard } from './NextMealCard';
import { RecentFoodsStrip } from './RecentFoodsStrip';
import { WeekStrip } from './WeekStrip';

/** Each component renders null while it has nothing to show. */
export const HOME_CARDS: Record<HomeCardName, ComponentType<{ date: LocalDate }>> = {
  week: WeekStrip,
  calories: CalorieCard,
  recentFoods: RecentFoodsStrip,
  water: WaterCard,
  nextMeal: NextMealCard,
  scores: HomeScoreRings,
  fasting: FastingCard,
  nutrients: PinnedNutrientsCard,
  checkIn: CheckInBanner,
  recap: WeeklyRecapCard,
  coach: HomeCoachCard,
  goal: () => <GoalCard />,
  community: HomeCommunityTiles,
};
