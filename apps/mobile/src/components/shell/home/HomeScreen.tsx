import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../stores/platform/common/clockStore';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { AccountButton } from '../settings/AccountButton';
import { SyncStatusButton } from '../settings/SyncStatusButton';
import { HOME_CARDS } from './homeCards';
import { LogShortcuts } from './LogShortcuts';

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
      {HOME_CARDS.map(({ name, Component }) => (
        <Component key={name} date={today} />
      ))}
    </Screen>
  );
}
