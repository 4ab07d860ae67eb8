import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../stores/clockStore';
import { HomeCoachCard } from '../coach/HomeCoachCard';
import { HomeCommunityTiles } from '../community/HomeCommunityTiles';
import { WaterCard } from '../diary/WaterCard';
import { HomeScoreRings } from '../health/HomeScoreRings';
import { HomePlannedMeals } from '../planning/HomePlannedMeals';
import { CheckInBanner } from '../progress/checkIn/CheckInBanner';
import { AccountButton } from '../settings/AccountButton';
import { SyncStatusButton } from '../settings/SyncStatusButton';
import { IconButton } from '../ui/Button';
import { Screen } from '../ui/Screen';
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
      <CheckInBanner />
      <HomePlannedMeals />
      <HomeScoreRings />
      <HomeCoachCard />
      <HomeCommunityTiles />
    </Screen>
  );
}
