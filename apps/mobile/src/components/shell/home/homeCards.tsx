import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ComponentType } from 'react';
import { HomeCommunityTiles } from '../../community/feed/HomeCommunityTiles';
import { HomePlannedMeals } from '../../cooking/planning/HomePlannedMeals';
import { WaterCard } from '../../diary/entries/WaterCard';
import { CheckInBanner } from '../../diary/progress/checkIn/CheckInBanner';
import { PinnedNutrientsCard } from '../../diary/review/PinnedNutrientsCard';
import { GoalCard } from '../../diary/targets/GoalCard';
import { HomeCoachCard } from '../../health/coach/HomeCoachCard';
import { HomeScoreRings } from '../../health/scores/HomeScoreRings';
import { CalorieCard } from './CalorieCard';
import { RecentFoodsStrip } from './RecentFoodsStrip';

interface HomeCard {
  name: string;
  /** Renders null while it has nothing to show. */
  Component: ComponentType<{ date: LocalDate }>;
}

/** Home's cards in their default order. */
export const HOME_CARDS: readonly HomeCard[] = [
  { name: 'calories', Component: CalorieCard },
  { name: 'recentFoods', Component: RecentFoodsStrip },
  { name: 'water', Component: WaterCard },
  { name: 'nextMeal', Component: HomePlannedMeals },
  { name: 'scores', Component: HomeScoreRings },
  { name: 'nutrients', Component: PinnedNutrientsCard },
  { name: 'checkIn', Component: CheckInBanner },
  { name: 'coach', Component: HomeCoachCard },
  { name: 'goal', Component: () => <GoalCard /> },
  { name: 'community', Component: HomeCommunityTiles },
];
