import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../stores/platform/common/clockStore';
import { HomeCommunityTiles } from '../../community/feed/HomeCommunityTiles';
import { HomePlannedMeals } from '../../cooking/planning/HomePlannedMeals';
import { WaterCard } from '../../diary/entries/WaterCard';
import { CheckInBanner } from '../../diary/progress/checkIn/CheckInBanner';
import { PinnedNutrientsCard } from '../../diary/review/PinnedNutrientsCard';
import { GoalCard } from '../../diary/targets/GoalCard';
import { HomeCoachCard } from '../../health/coach/HomeCoachCard';
import { HomeScoreRings } from '../../health/scores/HomeScoreRings';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { AccountButton } from '../settings/AccountButton';
import { SyncStatusButton } from '../settings/SyncStatusButton';
import { CalorieCard } from './CalorieCard';
import { LogShortcuts } from './LogShortcuts';
import { RecentFoodsStrip } from './RecentFoodsStrip';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const today = useToday();
  return (
    <Screen
      title={t('common:dates.today')}
      actions={
        <>
          <SyncStatusButton />
          <IconButton
            icon="stats-chart-outline"
            label={t('progress')}
            onPress={() => router.push('/progress')}
          />
          <AccountButton />
        </>
      }
      footer={<LogShortcuts />}
    >
      <CalorieCard date={today} />
      <RecentFoodsStrip date={today} />
      <WaterCard date={today} />
      <PinnedNutrientsCard date={today} />
      <CheckInBanner />
      <HomePlannedMeals />
      <HomeScoreRings />
      <HomeCoachCard />
      <GoalCard />
      <HomeCommunityTiles />
    </Screen>
  );
}
