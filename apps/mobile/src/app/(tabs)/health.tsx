import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoresSection } from '../../components/health/scores/ScoresSection';
import { WorkoutsSection } from '../../components/health/workouts/WorkoutsSection';
import { IconButton } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const SECTIONS = ['scores', 'workouts'] as const;

export default function HealthRoute(): ReactElement {
  const { t } = useTranslation(['health', 'common']);
  const section = useLocalSearchParams().section === 'workouts' ? 'workouts' : 'scores';
  return (
    <Screen
      // The key resets the scroll position.
      key={section}
      title={t('common:tabs.health')}
      actions={
        <IconButton
          icon="watch-outline"
          label={t('connection.title')}
          onPress={() => router.push('/health/connection')}
        />
      }
      toolbar={
        <SegmentedControl
          label={t('common:tabs.health')}
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      }
    >
      {section === 'scores' ? <ScoresSection /> : <WorkoutsSection />}
    </Screen>
  );
}
