import { listHomeCards } from '@tarelka/core/shell/home/homeLayout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiarySettings } from '../../../stores/diary/entries/diarySettingsStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { WelcomeBackCard } from '../../diary/progress/WelcomeBackCard';
import { ActiveWorkoutRow } from '../../health/workouts/ActiveWorkoutRow';
import { Button, IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { AccountButton } from '../settings/AccountButton';
import { SyncStatusButton } from '../settings/SyncStatusButton';
import { AfterFirstLoad } from './AfterFirstLoad';
import { HOME_CARDS } from './homeCards';
import { LogShortcuts } from './LogShortcuts';

const IMMEDIATE_CARD_COUNT = 4;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const today = useToday();
  const cards = listHomeCards(useDiarySettings().data?.homeCards ?? [])
    .filter(({ isVisible }) => isVisible)
    .map(({ name }) => {
      const Component = HOME_CARDS[name];
      return <Component key={name} date={today} />;
    });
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
      <ActiveWorkoutRow />
      <WelcomeBackCard date={today} />
      {cards.slice(0, IMMEDIATE_CARD_COUNT)}
      <AfterFirstLoad>
        {cards.slice(IMMEDIATE_CARD_COUNT)}
        <Button
          variant="text"
          icon="options-outline"
          label={t('layout.title')}
          onPress={() => router.push('/settings/home')}
        />
      </AfterFirstLoad>
    </Screen>
  );
}
